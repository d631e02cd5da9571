import { Big, type BigSource } from 'big.js';

import { roundToPaise, sumDecimals } from './numbers';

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
