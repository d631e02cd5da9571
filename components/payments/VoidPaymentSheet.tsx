import type { ReactElement } from 'react';

import { ReasonSheet } from '@/components/forms/ReasonSheet';
import { useRecord } from '@/hooks/useRecord';
import type { SubmitOutcome } from '@/hooks/useSubmit';
import { useSubmitWrites } from '@/hooks/useWrites';
import type { Payment } from '@/types';
import { formatRupees } from '@/utils/numbers';
import { checkVoid } from '@/utils/payments';

const WORDING = {
  payment: {
    consequence: 'will no longer count as paid. If you gave the money back, record a refund instead.',
    successMessage: 'Payment voided',
  },
  refund: { consequence: 'will count as paid again.', successMessage: 'Refund voided' },
};

export function VoidPaymentSheet({ payment, onClose }: { payment: Payment; onClose(): void }): ReactElement {
  const submitWrites = useSubmitWrites();
  const order = useRecord('orders', payment.orderId);
  const { consequence, successMessage } = WORDING[payment.kind];

  async function voidPayment(reason: string): Promise<SubmitOutcome> {
    const failure = order && checkVoid(payment, order);
    if (failure) return { failure };
    return submitWrites(
      [{ resource: 'payments', action: 'void', recordId: payment.id, body: { reason } }],
      successMessage,
    );
  }

  return (
    <ReasonSheet
      title={`Void this ${payment.kind}?`}
      message={`The entry stays in the history, but ${formatRupees(payment.amount)} ${consequence}`}
      confirmLabel={`Void ${payment.kind}`}
      placeholder="Entered twice, wrong order…"
      onSubmit={voidPayment}
      onClose={onClose}
    />
  );
}
