import { randomUUID } from 'node:crypto';

import type { Item, Purchase, StockMove, Vendor } from '@/types';

import { buildIdentifiers, CREATED_AT } from './records';

/** 10 m of fabric with nothing reserved. */
export function buildItem(fields: Partial<Item> = {}): Item {
  return {
    ...buildIdentifiers(),
    name: 'Chanderi silk',
    category: 'fabric',
    unit: 'm',
    onHand: '10.000',
    reserved: '0.000',
    available: '10.000',
    lowStockAt: '2.000',
    costPrice: '560.00',
    sellPrice: '850.00',
    hsnSac: '5007',
    gstRate: 5,
    ...fields,
  };
}

export function buildStockMove(item: Item, fields: Partial<StockMove> = {}): StockMove {
  return {
    ...buildIdentifiers(),
    itemId: item.id,
    qty: '10.000',
    reason: 'adjust',
    refId: null,
    orderNumber: null,
    note: '',
    at: CREATED_AT,
    by: randomUUID(),
    ...fields,
  };
}

export function buildVendor(fields: Partial<Vendor> = {}): Vendor {
  return {
    ...buildIdentifiers(),
    name: 'Laxmi Silk House',
    phone: '+919822045510',
    gstin: null,
    notes: '',
    totalSpent: '0.00',
    totalCost: '0.00',
    ...fields,
  };
}

/** 10 of `item` at 200, without GST. */
export function buildPurchase(vendor: Vendor, item: Item, fields: Partial<Purchase> = {}): Purchase {
  return {
    ...buildIdentifiers(),
    vendorId: vendor.id,
    date: '2026-01-05',
    billNumber: '',
    lines: [{ itemId: item.id, qty: '10.000', unitCost: '200.00', gstRate: 0 }],
    cost: '2000.00',
    total: '2000.00',
    createdBy: randomUUID(),
    voidedAt: null,
    voidedBy: null,
    voidReason: '',
    ...fields,
  };
}
