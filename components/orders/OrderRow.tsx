import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { OrderThumbnail } from '@/components/sketches/OrderThumbnail';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { useAppSelector } from '@/hooks/useStore';
import { selectClientName } from '@/store/selectors/clients';
import type { Order } from '@/types';
import { describeOrderBalance, describeOrderDate, getProgressLabel } from '@/utils/orderLabels';
import { formatOrderNumber, isOrderLate } from '@/utils/orders';
import { joinParts } from '@/utils/text';

/** An order in a `RowsCard`. A list that is already about one client passes `hideClient`. */
export const OrderRow = memo(function OrderRow({
  order,
  hideClient,
}: {
  order: Order;
  hideClient?: boolean;
}): ReactElement {
  const today = useToday();
  const clientName = useAppSelector((state) => selectClientName(state, order.clientId));
  const names = joinParts(!hideClient && clientName, formatOrderNumber(order));
  const balance = describeOrderBalance(order);

  return (
    <ListRow
      leading={<OrderThumbnail order={order} size={44} />}
      title={order.garmentType}
      subtitle={
        <>
          {names ? `${names}${hideClient ? ' · ' : '\n'}` : null}
          <Text variant="caption" tone={isOrderLate(order, today) ? 'danger' : 'secondary'}>
            {describeOrderDate(order, today)}
          </Text>
        </>
      }
      subtitleLineCount={8}
      trailing={
        <Column align="flex-end" gap="xs">
          <SyncBadge recordId={order.id}>
            <Badge {...getProgressLabel(order)} />
          </SyncBadge>
          {balance && (
            <Text variant="label" tone={balance.tone}>
              {balance.label}
            </Text>
          )}
        </Column>
      }
      onPress={() => router.push(`/orders/${order.id}`)}
    />
  );
});
