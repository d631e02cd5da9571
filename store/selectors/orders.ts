import { createSelector } from '@reduxjs/toolkit';
import type { Big } from 'big.js';

import type { Invoice, Order } from '@/types';
import { sortByKey } from '@/utils/collections';
import { sumDecimals } from '@/utils/numbers';
import { buildOrderPredicate, isHistoryFilter, ORDER_FILTERS, type OrderFilter } from '@/utils/orderFilters';
import { formatOrderNumber, isOrderOpen, UNASSIGNED_ORDER_NUMBER } from '@/utils/orders';
import { buildMatcher, normalizeSearchText } from '@/utils/search';

import type { RootState } from '../types';
import { selectAll, selectById, selectToday } from './tables';

function sortByDeadline(orders: readonly Order[]): Order[] {
  return sortByKey(orders, (order) => `${order.deadline} ${order.createdAt}`);
}

/** The order of the server's `newestFirst` pages, so that a fetched page extends the list at its end. */
function sortNewestFirst(orders: readonly Order[]): Order[] {
  return sortByKey(orders, ({ number }) => (number === UNASSIGNED_ORDER_NUMBER ? Infinity : number), 'descending');
}

export const selectOrdersByFilter: (state: RootState) => Record<OrderFilter, Order[]> = createSelector(
  [selectAll.orders, selectToday],
  (orders, today) =>
    Object.fromEntries(
      ORDER_FILTERS.map((filter) => {
        const sortOrders = isHistoryFilter(filter) ? sortNewestFirst : sortByDeadline;
        return [filter, sortOrders(orders.filter(buildOrderPredicate(filter, today)))];
      }),
    ) as Record<OrderFilter, Order[]>,
);

export function selectLateOrders(state: RootState): Order[] {
  return selectOrdersByFilter(state).late;
}

/** The sum of the positive balances of orders that are neither draft nor cancelled. */
export const selectUnpaidBalance: (state: RootState) => Big = createSelector([selectOrdersByFilter], ({ unpaid }) =>
  sumDecimals(unpaid.map((order) => order.balance ?? 0)),
);

/** Returns the client's open orders by deadline, then her past ones, newest first. */
export const selectClientOrders: (state: RootState, clientId: string) => Order[] = createSelector(
  [selectAll.orders, (_: RootState, clientId: string) => clientId],
  (orders, clientId) => {
    const clientOrders = orders.filter((order) => order.clientId === clientId);
    return [
      ...sortByDeadline(clientOrders.filter(isOrderOpen)),
      ...sortNewestFirst(clientOrders.filter((order) => !isOrderOpen(order))),
    ];
  },
);

const selectOrderIndex = createSelector([selectAll.orders, selectById.clients], (orders, clients) =>
  sortNewestFirst(orders).map((order) => ({
    order,
    searchText: normalizeSearchText(
      [clients[order.clientId]?.name, order.garmentType, formatOrderNumber(order)].join(' '),
    ),
  })),
);

/** Returns the orders of any status that match a client's name, a garment or a number, newest first. */
export const selectMatchingOrders: (state: RootState, query: string) => Order[] = createSelector(
  [selectOrderIndex, (_: RootState, query: string) => query],
  (index, query) => {
    const isMatch = buildMatcher(query);
    return index.filter((row) => isMatch(row.searchText)).map((row) => row.order);
  },
);

/** Returns the order's invoices, void ones included, newest first. */
export const selectOrderInvoices: (state: RootState, orderId: string) => Invoice[] = createSelector(
  [selectAll.invoices, (_: RootState, orderId: string) => orderId],
  (invoices, orderId) =>
    sortByKey(
      invoices.filter((invoice) => invoice.orderId === orderId),
      (invoice) => invoice.issuedAt,
      'descending',
    ),
);

/** Whether the order is older than the working set, so that its tasks, payments and invoices are not cached. */
export function selectIsOrderFetched(state: RootState, orderId: string): boolean {
  return orderId in state.records.fetchedIds;
}
