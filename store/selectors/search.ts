import { createSelector } from '@reduxjs/toolkit';

import type { Client, Invoice, Order } from '@/types';
import { sortByKey } from '@/utils/collections';
import { parseOrderNumber } from '@/utils/orderFilters';

import type { RootState } from '../types';
import { selectMatchingClients } from './clients';
import { selectInvoicesByQuery } from './invoices';
import { selectMember } from './membership';
import { selectMatchingOrders } from './orders';

export interface SearchResults {
  clients: Client[];
  orders: Order[];
  invoices: Invoice[];
}

/** Returns the loaded records that match `query`. The order with exactly that number comes first. */
export const selectSearchResults: (state: RootState, query: string) => SearchResults = createSelector(
  [
    selectMatchingClients,
    selectMatchingOrders,
    selectInvoicesByQuery,
    selectMember,
    (_: RootState, query: string) => query,
  ],
  (clients, orders, invoices, member, query) => {
    const orderNumber = parseOrderNumber(query);
    return {
      // A tailor's cache holds clients' names, but the role cannot open a profile.
      clients: member?.permissions.includes('clients.read') ? clients : [],
      orders: sortByKey(orders, (order) => Number(order.number !== orderNumber)),
      invoices,
    };
  },
);
