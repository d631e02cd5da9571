import { createSelector } from '@reduxjs/toolkit';

import type { Item } from '@/types';
import { sortByKey } from '@/utils/collections';
import { isLowOnStock, listReservations, type Reservation } from '@/utils/inventory';
import { buildMatcher, normalizeSearchText } from '@/utils/search';

import type { RootState } from '../types';
import { selectAll } from './tables';

const selectItemIndex = createSelector([selectAll.items], (items) =>
  sortByKey(
    items.map((item) => ({ item, searchText: normalizeSearchText(item.name) })),
    (row) => row.searchText,
  ),
);

/** Returns the items whose name matches `query`, sorted by name. An empty query matches all. */
export const selectMatchingItems: (state: RootState, query: string) => Item[] = createSelector(
  [selectItemIndex, (_: RootState, query: string) => query],
  (index, query) => {
    const isMatch = buildMatcher(query);
    return index.filter((row) => isMatch(row.searchText)).map((row) => row.item);
  },
);

/** The items with available ≤ lowStockAt, sorted by name. */
export const selectLowStockItems: (state: RootState) => Item[] = createSelector([selectItemIndex], (index) =>
  index.map((row) => row.item).filter(isLowOnStock),
);

/** Returns the orders that reserve the item, earliest deadline first. */
export const selectItemReservations: (state: RootState, itemId: string) => Reservation[] = createSelector(
  [selectAll.orders, (_: RootState, itemId: string) => itemId],
  (orders, itemId) => sortByKey(listReservations(orders, itemId), ({ order }) => order.deadline),
);

/** Returns the item as the server last sent it, without queued writes. */
export function selectSyncedItem(state: RootState, itemId: string): Item | undefined {
  return state.records.tables.items.entities[itemId];
}
