import { Big, type BigSource } from 'big.js';

import type { Purchase } from '@/types';
import type { WriteOf } from '@/types/writes';
import { calculatePurchaseTotals } from '@/utils/purchases';

import { insertRecord, type OverlayContext, patchRecord } from './context';
import type { Tables } from '../records/tables';

export function moveStock(tables: Tables, itemId: string, change: { onHand?: BigSource; reserved?: BigSource }): void {
  const item = tables.items.entities[itemId];
  if (!item) return;
  item.onHand = new Big(item.onHand).plus(change.onHand ?? 0).toFixed(3);
  item.reserved = new Big(item.reserved).plus(change.reserved ?? 0).toFixed(3);
  item.available = new Big(item.onHand).minus(item.reserved).toFixed(3);
}

export function applyItemWrite(write: WriteOf<'items'>, { tables, createdAt }: OverlayContext): void {
  const id = write.recordId;
  switch (write.action) {
    case 'create': {
      const { openingQty = '0', ...fields } = write.body;
      const defaults = { lowStockAt: '0', costPrice: '0', sellPrice: '0', hsnSac: '', gstRate: 0 as const };
      const quantities = { onHand: openingQty, reserved: '0', available: openingQty };
      return insertRecord(tables.items, { ...defaults, ...fields, ...quantities, id, createdAt });
    }
    case 'update':
      return patchRecord(tables.items, id, write.body);
    case 'adjust':
      return moveStock(tables, id, { onHand: write.body.qty });
  }
}

export function applyVendorWrite(write: WriteOf<'vendors'>, { tables, createdAt }: OverlayContext): void {
  if (write.action === 'update') return patchRecord(tables.vendors, write.recordId, write.body);
  const defaults = { phone: null, gstin: null, notes: '', totalSpent: '0', totalCost: '0' };
  insertRecord(tables.vendors, { ...defaults, ...write.body, id: write.recordId, createdAt });
}

export function applyPurchaseWrite(write: WriteOf<'purchases'>, context: OverlayContext): void {
  const { tables, memberId, createdAt } = context;
  if (write.action === 'void') {
    const purchase = tables.purchases.entities[write.recordId];
    if (!purchase || purchase.voidedAt) return;
    Object.assign(purchase, { voidedAt: createdAt, voidedBy: memberId, voidReason: write.body.reason });
    return movePurchasedStock(tables, purchase, -1);
  }
  const { cost, total } = calculatePurchaseTotals(write.body.lines);
  const purchase: Purchase = {
    billNumber: '',
    ...write.body,
    id: write.recordId,
    lines: write.body.lines.map((line) => ({ gstRate: 0, ...line })),
    cost: cost.toFixed(2),
    total: total.toFixed(2),
    createdAt,
    createdBy: memberId,
    voidedAt: null,
    voidedBy: null,
    voidReason: '',
  };
  insertRecord(tables.purchases, purchase);
  if (!context.isFailed) movePurchasedStock(tables, purchase, 1);
}

function movePurchasedStock(tables: Tables, purchase: Purchase, sign: 1 | -1): void {
  for (const line of purchase.lines) moveStock(tables, line.itemId, { onHand: new Big(line.qty).times(sign) });
}
