import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { usePermission } from '@/hooks/useMembership';
import { useRecord } from '@/hooks/useRecord';
import type { Invoice, Order } from '@/types';
import { formatDate, getIndiaDate } from '@/utils/dates';
import { isOrderOpen } from '@/utils/orders';

export function VoidInvoiceNotice({ invoice, order }: { invoice: Invoice; order: Order | undefined }): ReactElement {
  const voider = useRecord('members', invoice.voidedBy);
  const hasClient = Boolean(useRecord('clients', invoice.clientId));
  const canEditOrder = usePermission('orders.write') && order && isOrderOpen(order);
  const canCorrectPrices = usePermission('invoices.void') && order?.status === 'delivered' && hasClient;
  const byline = voider ? ` by ${voider.name}` : '';
  const dateline = invoice.voidedAt ? ` on ${formatDate(getIndiaDate(invoice.voidedAt), 'withYear')}` : '';
  return (
    <Notice
      tone="danger"
      icon="ban-outline"
      title="This invoice is void"
      message={`${invoice.voidReason}\nVoided${byline}${dateline}. Any payments stay on the order.`}
    >
      {order?.invoiceId ? (
        <Chip label="Open the new invoice" onPress={() => router.push(`/invoices/${order.invoiceId}`)} />
      ) : (
        (canEditOrder || canCorrectPrices) && (
          <Chip
            label={canEditOrder ? 'Edit order' : 'Correct prices'}
            onPress={() => router.push(`/orders/${invoice.orderId}/edit`)}
          />
        )
      )}
    </Notice>
  );
}
