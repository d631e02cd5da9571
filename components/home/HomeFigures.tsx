import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FigureTile } from '@/components/ui/FigureTile';
import { Row } from '@/components/ui/Flex';
import { usePermission } from '@/hooks/useMembership';
import { useAppSelector } from '@/hooks/useStore';
import { selectLowStockItems } from '@/store/selectors/inventory';
import { selectLateOrders, selectUnpaidBalance } from '@/store/selectors/orders';
import { selectTasksDueToday } from '@/store/selectors/tasks';
import { formatRupees } from '@/utils/numbers';

export function HomeFigures(): ReactElement {
  const canReadPrices = usePermission('prices.read');
  const canReadInventory = usePermission('inventory.read');
  const lateOrders = useAppSelector(selectLateOrders);
  const dueTasks = useAppSelector(selectTasksDueToday);
  const unpaidBalance = useAppSelector(selectUnpaidBalance);
  const lowStockItems = useAppSelector(selectLowStockItems);

  return (
    <Row wrap gap="sm" align="stretch">
      <FigureTile
        icon="alert-circle-outline"
        tone="danger"
        label="Overdue orders"
        value={String(lateOrders.length)}
        onPress={() => router.navigate('/orders?filter=late')}
      />
      <FigureTile
        icon="cut-outline"
        tone="info"
        label="Tasks due today"
        value={String(dueTasks.length)}
        onPress={() => router.navigate('/tasks?filter=today')}
      />
      {canReadPrices && (
        <FigureTile
          icon="wallet-outline"
          tone="success"
          label="Unpaid balance"
          value={formatRupees(unpaidBalance)}
          onPress={() => router.navigate('/orders?filter=unpaid')}
        />
      )}
      {canReadInventory && (
        <FigureTile
          icon="layers-outline"
          tone="warning"
          label="Low on stock"
          value={String(lowStockItems.length)}
          onPress={() => router.navigate('/inventory?filter=low')}
        />
      )}
    </Row>
  );
}
