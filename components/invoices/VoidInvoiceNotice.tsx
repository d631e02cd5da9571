import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { useRecord } from '@/hooks/useRecord';
import type { Invoice, Order } from '@/types';
import { formatDate, getIndiaDate } from '@/utils/dates';

export function VoidInvoiceNotice({ invoice, order }: { invoice: Invoice; order: Order | undefined }): ReactElement {
  const voider = useRecord('members', invoice.voidedBy);
  const byline = voider ? ` by ${voider.name}` : '';
  const dateline = invoice.voidedAt ? ` on ${formatDate(getIndiaDate(invoice.voidedAt), 'withYear')}` : '';
  return (
    <Notice
      tone="danger"
      icon="ban-outline"
      title="This invoice is void"
      message={`Voided${byline}${dateline}: ${invoice.voidReason}\nAny payments stay on the order.`}
    >
      {order?.invoiceId && (
        <Chip label="Open the new invoice" onPress={() => router.push(`/invoices/${order.invoiceId}`)} />
      )}
    </Notice>
  );
}
