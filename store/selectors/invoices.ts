import { createSelector } from '@reduxjs/toolkit';
import { Big } from 'big.js';

import type { Invoice, Order } from '@/types';
import { groupByKey, sortByKey } from '@/utils/collections';
import { getInvoiceSequence, isOrderInvoiceable } from '@/utils/invoices';
import { sumDecimals } from '@/utils/numbers';
import { formatOrderNumber } from '@/utils/orders';
import { buildMatcher, filterByQuery, normalizeSearchText } from '@/utils/search';
import { joinParts } from '@/utils/text';

import type { RootState } from '../types';
import { selectAll, selectById } from './tables';

const selectQuery = (_: RootState, query: string) => query;

const selectInvoiceIndex = createSelector([selectAll.invoices], (invoices) =>
  sortByKey(invoices, getInvoiceSequence, 'descending').map((invoice) => ({
    invoice,
    searchText: normalizeSearchText(`${invoice.number} ${invoice.buyer.name}`),
  })),
);

/** Returns the invoices whose number or buyer matches the query, newest first. An empty query matches all. */
export const selectInvoicesByQuery: (state: RootState, query: string) => Invoice[] = createSelector(
  [selectInvoiceIndex, selectQuery],
  (index, query) => {
    const isMatch = buildMatcher(query);
    return index.filter((row) => isMatch(row.searchText)).map((row) => row.invoice);
  },
);

export const selectInvoicesByStatus = createSelector([selectAll.invoices], (invoices) =>
  groupByKey(invoices, (invoice) => invoice.status),
);

const ISSUE_PRIORITY: Partial<Record<Order['status'], number>> = { delivered: 0, ready: 1 };

/** Returns the matching orders that can be invoiced: delivered ones first, then ready ones, each by deadline. */
export const selectInvoiceableOrders: (state: RootState, query: string) => Order[] = createSelector(
  [selectAll.orders, selectById.clients, selectQuery],
  (orders, clients, query) =>
    sortByKey(
      filterByQuery(
        // The server refuses to invoice a deleted client's order.
        orders.filter((order) => isOrderInvoiceable(order) && clients[order.clientId]),
        query,
        (order) => joinParts(clients[order.clientId]?.name, order.garmentType, formatOrderNumber(order)),
      ),
      (order) => `${ISSUE_PRIORITY[order.status] ?? 2} ${order.deadline}`,
    ),
);

export const selectUninvoicedDeliveries: (state: RootState, query: string) => Order[] = createSelector(
  [selectInvoiceableOrders],
  (orders) => orders.filter((order) => order.status === 'delivered'),
);

/** Changes when the server's copy of the invoice does. A queued payment changes it only once it has synced. */
export function selectInvoiceRevision(state: RootState, invoiceId: string): string {
  const invoice = state.records.tables.invoices.entities[invoiceId];
  return `${invoice?.status}/${invoice?.balance}`;
}

/** Whether the invoice is older than the working set, so that its payments are not cached. */
export function selectIsInvoiceFetched(state: RootState, invoiceId: string): boolean {
  return invoiceId in state.records.fetchedIds;
}

/** Returns the sum of the invoices' positive balances. */
export const selectInvoicedBalance = createSelector([selectAll.invoices], (invoices) =>
  sumDecimals(invoices.map((invoice) => new Big(invoice.balance)).filter((balance) => balance.gt(0))),
);
