import { zodResolver } from '@hookform/resolvers/zod';
import { Big } from 'big.js';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormChipsField, FormSegmentedField } from '@/components/forms/ChoiceFields';
import { FormFooter } from '@/components/forms/FormFooter';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { listOptions, PAYMENT_METHODS } from '@/constants/labels';
import { useDevice } from '@/contexts/ServicesContext';
import { useToday } from '@/hooks/useClock';
import { usePermission } from '@/hooks/useMembership';
import { useSubmit } from '@/hooks/useSubmit';
import { useSubmitWrites } from '@/hooks/useWrites';
import type { Payment } from '@/types';
import { formatRupees } from '@/utils/numbers';
import { needsMoreStock } from '@/utils/orderLines';
import { formatGarmentWithNumber } from '@/utils/tasks';

import type { OrderSheetProps } from './types';

const DECISION_OPTIONS = [
  { value: 'refunded', label: 'Refund it' },
  { value: 'kept', label: 'Keep it' },
] as const;

function buildCancelSchema(isDecisionRequired: boolean) {
  return z.object({
    decision: z
      .enum(['refunded', 'kept'])
      .nullable()
      .refine((decision) => !isDecisionRequired || decision !== null, 'Choose whether to refund or keep it.'),
    method: z.custom<Payment['method']>(),
  });
}

export function CancelOrderSheet({ order: currentOrder, onClose }: OrderSheetProps): ReactElement {
  // The queued writes change the order at once, while the sheet still waits for the server.
  const [order] = useState(currentOrder);
  const [refundId] = useState(useDevice().generateId);
  const today = useToday();
  const submitWrites = useSubmitWrites();
  const advance = new Big(order.paidTotal ?? 0);
  const canDecide = usePermission('payments.refund') && advance.gt(0);
  const form = useForm({
    resolver: zodResolver(buildCancelSchema(canDecide)),
    defaultValues: { decision: null, method: 'cash' },
  });
  const { control } = form;
  const isRefunded = useWatch({ control, name: 'decision' }) === 'refunded';

  const submit = useSubmit(form, {
    save: ({ decision, method }) => {
      const body = decision === 'kept' ? { advanceDecision: decision } : {};
      const cancellation = { resource: 'orders', action: 'cancel', recordId: order.id, body } as const;
      if (decision !== 'refunded') return submitWrites([cancellation], 'Order cancelled');
      const refund = { orderId: order.id, kind: 'refund', amount: advance.toFixed(2), method, at: today } as const;
      return submitWrites(
        [cancellation, { resource: 'payments', action: 'create', recordId: refundId, body: refund }],
        `Order cancelled and ${formatRupees(advance)} refunded`,
      );
    },
    onSaved: onClose,
  });

  const consequences = [
    order.status === 'draft' ? 'The draft closes.' : 'Work on it stops.',
    order.status !== 'draft' && needsMoreStock(order.lines, []) && 'Its reserved stock becomes available again.',
    'A cancelled order can’t be reopened.',
  ];
  return (
    <Sheet
      title="Cancel this order?"
      subtitle={formatGarmentWithNumber(order)}
      onClose={onClose}
      footer={
        <>
          <FormFooter control={control} label="Cancel order" variant="danger" onPress={submit} />
          <Button label="Keep order" variant="outline" onPress={onClose} />
        </>
      }
    >
      <Text tone="secondary">{consequences.filter(Boolean).join(' ')}</Text>
      {canDecide && (
        <FormChipsField
          control={control}
          name="decision"
          label={`What happens to the ${formatRupees(advance)} advance?`}
          options={DECISION_OPTIONS}
        />
      )}
      {isRefunded && (
        <FormSegmentedField control={control} name="method" label="Refund by" options={listOptions(PAYMENT_METHODS)} />
      )}
      {!canDecide && advance.gt(0) && (
        <Notice
          tone="warning"
          message={`A manager or the owner will decide whether the ${formatRupees(advance)} advance is refunded or kept.`}
        />
      )}
    </Sheet>
  );
}
