import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormFooter } from '@/components/forms/FormFooter';
import { FormSheet } from '@/components/forms/FormScreen';
import { FailedEntryNotice } from '@/components/sync/SyncBadge';
import { useDevice } from '@/contexts/ServicesContext';
import { useAppSelector } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { useSubmitWrites } from '@/hooks/useWrites';
import type { QueueEntry } from '@/store/queue/entry';
import { selectClientName } from '@/store/selectors/clients';
import type { Order, Payment } from '@/types';
import type { Write } from '@/types/writes';
import { formatDecimal, formatRupees } from '@/utils/numbers';
import { formatOrderNumber } from '@/utils/orders';
import { checkAmount, getMaxAmount, getRefundDue, suggestAmount } from '@/utils/payments';
import { joinParts } from '@/utils/text';

import { PaymentFormFields } from './PaymentFormFields';
import { buildPaymentFormInput, paymentSchema } from './paymentSchema';
import { useFrozenValue } from './useFrozenValue';

const WORDING = {
  payment: { title: 'Record payment', submitLabel: 'Save payment', verb: 'received' },
  refund: { title: 'Record refund', submitLabel: 'Save refund', verb: 'refunded' },
};

interface PaymentSheetProps {
  order: Order;
  /** Replaces the suggested amount. */
  initialAmount?: string;
  kind?: Payment['kind'];
  /** A refused payment or refund of this order, to correct. */
  failedEntry?: QueueEntry;
  onClose(): void;
}

/** The order's balance drops before the server answers, so mounting this sheet must not depend on the balance. */
export function PaymentSheet({ order, failedEntry, onClose, ...props }: PaymentSheetProps): ReactElement {
  const { generateId } = useDevice();
  const submitWrites = useSubmitWrites();
  const clientName = useAppSelector((state) => selectClientName(state, order.clientId));
  const failedBody = failedEntry?.resource === 'payments' && failedEntry.action === 'create' ? failedEntry.body : null;
  const [kind] = useState(failedBody?.kind ?? props.kind ?? 'payment');
  const [recordId] = useState(() => failedEntry?.recordId ?? generateId());
  const { title, submitLabel, verb } = WORDING[kind];

  const form = useForm({
    resolver: zodResolver(paymentSchema),
    defaultValues: failedBody
      ? { amount: formatDecimal(failedBody.amount), method: failedBody.method, at: failedBody.at }
      : buildPaymentFormInput(props.initialAmount ?? suggestAmount(order, kind)),
  });
  const { control, formState } = form;
  const frozenOrder = useFrozenValue(order, formState.isSubmitting);
  const maxAmount = getMaxAmount(frozenOrder, kind);
  const refundDue = kind === 'refund' ? getRefundDue(frozenOrder) : null;

  const submit = useSubmit(form, {
    async save(fields) {
      const failure = checkAmount(fields.amount, maxAmount, kind);
      if (failure) return { failure };
      const write: Write = {
        resource: 'payments',
        action: 'create',
        recordId,
        replaces: failedEntry?.idempotencyKey,
        body: { ...fields, kind, orderId: order.id },
      };
      return submitWrites([write], `${formatRupees(fields.amount)} ${verb}`);
    },
    fieldsByError: { overpayment: 'amount', refund_exceeds_paid: 'amount' },
    onSaved: onClose,
  });

  return (
    <FormSheet
      control={control}
      title={title}
      subtitle={joinParts(clientName, order.garmentType, formatOrderNumber(order))}
      onClose={onClose}
      footer={<FormFooter control={control} label={submitLabel} onPress={submit} />}
    >
      <FailedEntryNotice entry={failedEntry} />
      <PaymentFormFields form={form} kind={kind} maxAmount={maxAmount} refundDue={refundDue} />
    </FormSheet>
  );
}
