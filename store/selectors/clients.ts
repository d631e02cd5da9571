import { createSelector } from '@reduxjs/toolkit';
import { Big } from 'big.js';

import type { Client } from '@/types';
import { groupByKey, sortByKey } from '@/utils/collections';
import { normalizeDigits, sumDecimals } from '@/utils/numbers';
import { isAdvanceUndecided } from '@/utils/orderLabels';
import { isOrderBillable, isOrderOpen } from '@/utils/orders';
import { buildMatcher, normalizeSearchText } from '@/utils/search';

import type { RootState } from '../types';
import { selectAll, selectById } from './tables';

/** Orders and payments outlive their client. */
export const DELETED_CLIENT_NAME = 'Deleted client';

export function selectClientName(state: RootState, clientId: string): string {
  return selectById.clients(state)[clientId]?.name ?? DELETED_CLIENT_NAME;
}

const selectClientIndex = createSelector([selectAll.clients], (clients) =>
  sortByKey(
    clients.map((client) => ({ client, searchText: `${normalizeSearchText(client.name)} ${client.phone ?? ''}` })),
    (row) => row.searchText,
  ),
);

/** Returns the clients that match a name or phone query, sorted by name. An empty query matches all. */
export const selectMatchingClients: (state: RootState, query: string) => Client[] = createSelector(
  [selectClientIndex, (_: RootState, query: string) => query],
  (index, query) => {
    const isMatch = buildMatcher(query);
    return index.filter((row) => isMatch(row.searchText)).map((row) => row.client);
  },
);

/** The server searches only numbers, so older records are found by name once the name identifies one client. */
export function selectSearchedClientId(state: RootState, query: string): string | undefined {
  if (!query.trim() || /\d/.test(normalizeDigits(query))) return undefined;
  const clients = selectMatchingClients(state, query);
  return clients.length === 1 ? clients[0]?.id : undefined;
}

const selectOrdersByClient = createSelector([selectAll.orders], (orders) =>
  groupByKey(orders, (order) => order.clientId),
);

export interface ClientStanding {
  openOrderCount: number;
  /** The sum of her orders' positive balances. */
  dueAmount: Big;
  /** What she has overpaid, plus the undecided advances of her cancelled orders. */
  refundableAmount: Big;
}

export const selectClientStanding: (state: RootState, clientId: string) => ClientStanding = createSelector(
  [(state: RootState, clientId: string) => selectOrdersByClient(state).get(clientId)],
  (orders = []) => {
    const balances = orders.filter(isOrderBillable).map((order) => new Big(order.balance ?? 0));
    return {
      openOrderCount: orders.filter(isOrderOpen).length,
      dueAmount: sumDecimals(balances.filter((balance) => balance.gt(0))),
      refundableAmount: sumDecimals([
        ...balances.filter((balance) => balance.lt(0)).map((balance) => balance.abs()),
        ...orders.filter(isAdvanceUndecided).map((order) => order.paidTotal ?? 0),
      ]),
    };
  },
);
