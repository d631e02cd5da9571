import { createSelector } from '@reduxjs/toolkit';

import type { Order } from '@/types';
import { groupByKey, sortByKey } from '@/utils/collections';
import { toEpochMs } from '@/utils/dates';
import { isSameGarment } from '@/utils/garments';
import { type EditedLine, normalizeLine } from '@/utils/orderLines';
import { isInterstateSupply, isOrderInProgress } from '@/utils/orders';
import { normalizeSearchText } from '@/utils/search';
import { isUploadedSketch, type Sketch } from '@/utils/sketches';

import type { RootState } from '../types';
import { selectBoutique } from './membership';
import { selectAll, selectRecord } from './tables';

const MAX_REPEATABLE_ORDER_COUNT = 8;

export function selectIsInterstate(state: RootState, clientId: string): boolean {
  return isInterstateSupply(selectBoutique(state), selectRecord(state, 'clients', clientId));
}

/** Returns how many orders are to be finished by each date, leaving out the one being edited. */
export const selectDueCounts: (state: RootState, editedOrderId: string) => Map<string, number> = createSelector(
  [selectAll.orders, (_: RootState, editedOrderId: string) => editedOrderId],
  (orders, editedOrderId) => {
    const dueOrders = orders.filter((order) => order.id !== editedOrderId && isOrderInProgress(order));
    return new Map([...groupByKey(dueOrders, (order) => order.deadline)].map(([date, rows]) => [date, rows.length]));
  },
);

/** Newest first, without the cancelled ones. */
const selectPlacedOrders = createSelector([selectAll.orders], (orders) =>
  sortByKey(
    orders.filter((order) => order.status !== 'cancelled'),
    (order) => toEpochMs(order.createdAt),
    'descending',
  ),
);

export const selectRepeatableOrders: (state: RootState, clientId: string) => Order[] = createSelector(
  [selectPlacedOrders, (_: RootState, clientId: string) => clientId],
  (orders, clientId) => orders.filter((order) => order.clientId === clientId).slice(0, MAX_REPEATABLE_ORDER_COUNT),
);

const selectServiceHistory = createSelector([selectPlacedOrders], (orders) => {
  const uses = orders.flatMap(({ lines, garmentType }) =>
    lines.filter((line) => line.kind === 'service').map((line) => ({ line, garmentType })),
  );
  return [...groupByKey(uses, ({ line }) => normalizeSearchText(line.description)).values()].flatMap((group) => {
    const [latestUse] = group;
    if (!latestUse) return [];
    const garmentTypes = [...new Set(group.map((use) => use.garmentType))];
    return [{ line: normalizeLine({ ...latestUse.line, qty: '1' }), garmentTypes, useCount: group.length }];
  });
});

/** Returns each earlier service at its last price: those sold with the garment first, and then the most used. */
export const selectServiceSuggestions: (state: RootState, garmentType: string) => EditedLine[] = createSelector(
  [selectServiceHistory, (_: RootState, garmentType: string) => garmentType],
  (services, garmentType) => {
    const byUseCount = sortByKey(services, (service) => service.useCount, 'descending');
    return sortByKey(byUseCount, ({ garmentTypes }) =>
      garmentTypes.some((candidate) => isSameGarment(candidate, garmentType)) ? 0 : 1,
    ).map((service) => service.line);
  },
);

/** Returns the order's uploaded and queued sketches with their ids. */
export const selectOrderSketches: (state: RootState, orderId: string) => Sketch[] = createSelector(
  [
    (state: RootState, orderId: string) => selectRecord(state, 'orders', orderId)?.sketchUrls,
    (state: RootState) => state.queue.entries,
    (_: RootState, orderId: string) => orderId,
  ],
  (urls = [], entries, orderId) => [
    ...urls.filter(isUploadedSketch).map((url) => ({ id: url.slice(url.lastIndexOf('/') + 1), url })),
    ...entries.flatMap((entry) =>
      entry.action === 'add-sketch' && entry.recordId === orderId && urls.includes(entry.body.uri)
        ? [{ id: entry.body.id, url: entry.body.uri }]
        : [],
    ),
  ],
);
