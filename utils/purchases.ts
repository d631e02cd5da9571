import { Big, type BigSource } from 'big.js';

import type { Purchase } from '@/types';

import { roundToPaise, sumDecimals } from './numbers';

/** A queued purchase can refer to a vendor or item whose failed create was discarded. */
export const MISSING_VENDOR_NAME = 'Vendor not saved';
export const MISSING_ITEM_NAME = 'Item not saved';

interface PurchaseLineAmounts {
  qty: BigSource;
  unitCost: BigSource;
  gstRate?: number;
}

/** Returns the cost before GST and the amount spent. Each line's cost and GST are rounded to paise. */
export function calculatePurchaseTotals(lines: readonly PurchaseLineAmounts[]): { cost: Big; total: Big } {
  const amounts = lines.map((line) => {
    const cost = roundToPaise(new Big(line.qty).times(line.unitCost));
    return { cost, tax: roundToPaise(cost.times(line.gstRate ?? 0).div(100)) };
  });
  const cost = sumDecimals(amounts.map((amount) => amount.cost));
  return { cost, total: cost.plus(sumDecimals(amounts.map((amount) => amount.tax))) };
}

/** Returns the non-void purchase with `billNumber`, ignoring case and whitespace. A blank number matches none. */
export function findPurchaseByBillNumber(purchases: readonly Purchase[], billNumber: string): Purchase | undefined {
  const normalizeBillNumber = (text: string) => text.replace(/\s/g, '').toUpperCase();
  const normalized = normalizeBillNumber(billNumber);
  if (!normalized) return undefined;
  return purchases.find((purchase) => !purchase.voidedAt && normalizeBillNumber(purchase.billNumber) === normalized);
}
