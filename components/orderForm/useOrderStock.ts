import { Big } from 'big.js';
import { useState } from 'react';

import { useRecord } from '@/hooks/useRecord';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { selectById } from '@/store/selectors/tables';
import type { Item, OrderLine, Schemas } from '@/types';
import { type FindStock, listHeldLines, sumStockQuantity } from '@/utils/orderLines';

export interface OrderStock {
  /** The lines that the saved order has reserved stock for. */
  heldLines: OrderLine[];
  findStock: FindStock;
  /** Makes the figures of a 409 override the cached ones, until a pull changes the item. */
  reportShortfalls(shortfalls: Schemas['Shortfall'][]): void;
}

export function useOrderStock(orderId: string): OrderStock {
  const store = useAppStore();
  const items = useAppSelector(selectById.items);
  const heldLines = listHeldLines(useRecord('orders', orderId));
  const [reports, setReports] = useState<{ cachedItem: Item | undefined; availableQty: string }[]>([]);

  return {
    heldLines,
    findStock(itemId) {
      const item = items[itemId];
      if (!item) return undefined;
      const report = reports.find(
        ({ cachedItem }) => cachedItem?.id === itemId && cachedItem.available === item.available,
      );
      const availableQty = report
        ? new Big(report.availableQty)
        : sumStockQuantity(heldLines, itemId).plus(item.available);
      return { item, availableQty };
    },
    reportShortfalls(shortfalls) {
      const cachedItems = selectById.items(store.getState());
      setReports(shortfalls.map(({ itemId, availableQty }) => ({ cachedItem: cachedItems[itemId], availableQty })));
    },
  };
}
