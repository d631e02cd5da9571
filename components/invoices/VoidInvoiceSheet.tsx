import type { ReactElement } from 'react';

import { ReasonSheet } from '@/components/forms/ReasonSheet';
import { useAppDispatch } from '@/hooks/useStore';
import type { SubmitOutcome } from '@/hooks/useSubmit';
import { runCommand } from '@/store/sync/commands';
import type { Invoice } from '@/types';

export function VoidInvoiceSheet({ invoice, onClose }: { invoice: Invoice; onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const voidInvoice = (reason: string): Promise<SubmitOutcome> =>
    dispatch(
      runCommand({
        name: `void-invoice/${invoice.id}/${reason}`,
        send: ({ invoices }, idempotencyKey) => invoices.void(invoice.id, { reason }, idempotencyKey),
      }),
    );
  return (
    <ReasonSheet
      title="Void this invoice?"
      message={`${invoice.number} stays in your records as void, and this can’t be undone. Payments stay on the order and count towards its next invoice.`}
      confirmLabel="Void invoice"
      placeholder="Wrong price, wrong state…"
      onSubmit={voidInvoice}
      onClose={onClose}
    />
  );
}
