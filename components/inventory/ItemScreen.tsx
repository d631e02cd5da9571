import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ListScreen } from '@/components/layout/ListScreen';
import { RecordGate } from '@/components/layout/RecordGate';
import { SyncNotice } from '@/components/sync/SyncBadge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { usePermission } from '@/hooks/useMembership';
import { type Pages, usePages } from '@/hooks/usePages';
import { useAppSelector } from '@/hooks/useStore';
import { selectSyncedItem } from '@/store/selectors/inventory';
import { sendRequest } from '@/store/sync/requests';
import type { Item, StockMove } from '@/types';

import { AdjustStockSheet } from './AdjustStockSheet';
import { ItemReservations } from './ItemReservations';
import { ItemSummary } from './ItemSummary';
import { StockMoveRow } from './StockMoveRow';

export function ItemScreen(): ReactElement {
  return (
    <RecordGate resource="items" title="Item">
      {(item) => <ItemDetail item={item} />}
    </RecordGate>
  );
}

/** Refetches when a sync changes the item's quantities. An item that has not synced has no moves to fetch. */
function useStockMoves(itemId: string): Pages<StockMove> {
  const syncedItem = useAppSelector((state) => selectSyncedItem(state, itemId));
  return usePages(syncedItem ? `${itemId}/${syncedItem.onHand}/${syncedItem.reserved}` : null, (cursor) =>
    sendRequest(({ stockMoves }) => stockMoves.list(itemId, cursor)),
  );
}

function ItemDetail({ item }: { item: Item }): ReactElement {
  const canWrite = usePermission('inventory.write');
  const canPurchase = usePermission('purchases.write');
  const moves = useStockMoves(item.id);
  const [isAdjusting, setIsAdjusting] = useState(false);
  const openEditForm = () => router.push(`/inventory/${item.id}/edit`);
  const openPurchaseForm = () => router.push(`/purchases/new?itemId=${item.id}`);

  return (
    <ListScreen
      title="Item"
      actions={canWrite && <IconButton icon="create-outline" label="Edit item" onPress={openEditForm} />}
      header={
        <>
          <SyncNotice recordId={item.id} />
          <ItemSummary item={item} />
          <ItemReservations item={item} />
          <SectionTitle title="Stock history" />
        </>
      }
      layout="rows"
      rows={moves.rows}
      pages={moves}
      renderRow={(move) => <StockMoveRow move={move} unit={item.unit} />}
      empty={
        <Card>
          <Text tone="secondary">
            {moves.failure
              ? 'The history couldn’t be loaded.'
              : 'Purchases, orders and adjustments show here once they have synced.'}
          </Text>
        </Card>
      }
      footer={
        (canWrite || canPurchase) && (
          <Row gap="sm">
            {canPurchase && <Button fill label="New purchase" variant="tinted" onPress={openPurchaseForm} />}
            {canWrite && <Button fill label="Adjust stock" onPress={() => setIsAdjusting(true)} />}
          </Row>
        )
      }
    >
      {isAdjusting && <AdjustStockSheet item={item} onClose={() => setIsAdjusting(false)} />}
    </ListScreen>
  );
}
