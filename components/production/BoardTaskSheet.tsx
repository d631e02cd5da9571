import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { OrderThumbnail } from '@/components/sketches/OrderThumbnail';
import { RowsCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ORDER_STATUSES } from '@/constants/labels';
import { useRecord } from '@/hooks/useRecord';
import { joinParts } from '@/utils/text';

import { TaskSheet } from './TaskSheet';

/** The task's sheet with a row that opens its order. */
export function BoardTaskSheet({ taskId, onClose }: { taskId: string; onClose(): void }): ReactElement | null {
  const task = useRecord('tasks', taskId);
  const order = useRecord('orders', task?.orderId);
  const client = useRecord('clients', order?.clientId);
  if (!task || !order) return null;

  const openOrder = () => {
    onClose();
    router.push(`/orders/${order.id}`);
  };
  return (
    <TaskSheet task={task} order={order} onClose={onClose}>
      <RowsCard>
        <ListRow
          leading={<OrderThumbnail order={order} size={44} />}
          title="Open order"
          subtitle={joinParts(client?.name, ORDER_STATUSES[order.status].label)}
          onPress={openOrder}
        />
      </RowsCard>
    </TaskSheet>
  );
}
