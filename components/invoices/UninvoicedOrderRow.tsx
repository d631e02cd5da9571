import type { ReactElement } from 'react';

import { OrderThumbnail } from '@/components/sketches/OrderThumbnail';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { ORDER_STATUSES } from '@/constants/labels';
import { useAppSelector } from '@/hooks/useStore';
import { selectClientName } from '@/store/selectors/clients';
import type { Order } from '@/types';
import { formatRupees } from '@/utils/numbers';
import { formatOrderNumber } from '@/utils/orders';
import { joinParts } from '@/utils/text';

export function UninvoicedOrderRow({ order, onPress }: { order: Order; onPress(): void }): ReactElement {
  const clientName = useAppSelector((state) => selectClientName(state, order.clientId));
  return (
    <ListRow
      leading={<OrderThumbnail order={order} size={44} />}
      title={clientName}
      subtitle={joinParts(order.garmentType, formatOrderNumber(order), ORDER_STATUSES[order.status].label)}
      subtitleLineCount={2}
      trailing={<Text variant="strong">{formatRupees(order.total ?? 0)}</Text>}
      onPress={onPress}
    />
  );
}
