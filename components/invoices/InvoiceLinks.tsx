import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { OrderThumbnail } from '@/components/sketches/OrderThumbnail';
import { RowsCard } from '@/components/ui/Card';
import { Avatar, IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ORDER_STATUSES } from '@/constants/labels';
import { useRecord } from '@/hooks/useRecord';
import { DELETED_CLIENT_NAME } from '@/store/selectors/clients';
import type { Invoice, Order } from '@/types';
import { formatPhone } from '@/utils/phones';
import { joinParts } from '@/utils/text';

/** Opens the invoice's order and client. `order` is undefined while an older one is loading. */
export function InvoiceLinks({ invoice, order }: { invoice: Invoice; order: Order | undefined }): ReactElement {
  const client = useRecord('clients', invoice.clientId);
  const { name, phone, gstin } = invoice.buyer;
  return (
    <RowsCard>
      <ListRow
        leading={order ? <OrderThumbnail order={order} size={40} /> : <IconTile icon="shirt-outline" />}
        title={order ? `Order #${order.number}` : 'Order'}
        subtitle={order && joinParts(order.garmentType, ORDER_STATUSES[order.status].label)}
        onPress={() => router.push(`/orders/${invoice.orderId}`)}
      />
      <ListRow
        leading={<Avatar name={name} size={40} />}
        title={name}
        subtitle={client ? joinParts(phone && formatPhone(phone), gstin && `GSTIN ${gstin}`) : DELETED_CLIENT_NAME}
        subtitleLineCount={2}
        onPress={client && (() => router.push(`/clients/${client.id}`))}
      />
    </RowsCard>
  );
}
