import { createSelector } from '@reduxjs/toolkit';
import type { Big } from 'big.js';

import type { Purchase, Vendor } from '@/types';
import { sortByKey } from '@/utils/collections';
import { sumDecimals } from '@/utils/numbers';
import { filterByQuery, normalizeSearchText } from '@/utils/search';

import type { RootState } from '../types';
import { selectFailedEntries } from './queue';
import { selectAll, selectById, selectToday } from './tables';

const selectSortedVendors = createSelector([selectAll.vendors], (vendors) =>
  sortByKey(vendors, (vendor) => normalizeSearchText(vendor.name)),
);

/** Returns the vendors that match a name or phone query, sorted by name. An empty query matches all. */
export const selectMatchingVendors: (state: RootState, query: string) => Vendor[] = createSelector(
  [selectSortedVendors, (_: RootState, query: string) => query],
  (vendors, query) => filterByQuery(vendors, query, (vendor) => `${vendor.name} ${vendor.phone ?? ''}`),
);

const selectSortedPurchases = createSelector([selectAll.purchases], (purchases) =>
  sortByKey(purchases, (purchase) => purchase.date + purchase.createdAt, 'descending'),
);

/** Returns the purchases whose vendor, bill number or items match `query`, newest first. */
export const selectMatchingPurchases: (state: RootState, query: string) => Purchase[] = createSelector(
  [selectSortedPurchases, selectById.vendors, selectById.items, (_: RootState, query: string) => query],
  (purchases, vendors, items, query) =>
    filterByQuery(purchases, query, ({ vendorId, billNumber, lines }) =>
      [vendors[vendorId]?.name, billNumber, ...lines.map((line) => items[line.itemId]?.name)].join(' '),
    ),
);

export const selectVendorPurchases: (state: RootState, vendorId: string) => Purchase[] = createSelector(
  [selectSortedPurchases, (_: RootState, vendorId: string) => vendorId],
  (purchases, vendorId) => purchases.filter((purchase) => purchase.vendorId === vendorId),
);

/** The total of this month's purchases that are not void. It omits failed creates. */
export const selectSpentThisMonth: (state: RootState) => Big = createSelector(
  [selectAll.purchases, selectFailedEntries, selectToday],
  (purchases, failedEntries, today) => {
    const failedIds = failedEntries.filter((entry) => entry.action === 'create').map((entry) => entry.recordId);
    const countedPurchases = purchases.filter(
      ({ id, date, voidedAt }) => date.startsWith(today.slice(0, 7)) && !voidedAt && !failedIds.includes(id),
    );
    return sumDecimals(countedPurchases.map((purchase) => purchase.total));
  },
);
