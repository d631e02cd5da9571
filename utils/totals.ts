/** Order totals for offline display. server/core/totals.py is the authority; both are tested on cases/totals.json. */
import { Big, type BigSource } from 'big.js';

import { groupByKey } from './collections';
import { roundToPaise, sumDecimals } from './numbers';

export interface PricedLine {
  qty: BigSource;
  unitPrice?: BigSource;
  gstRate?: number;
  clientSupplied?: boolean;
}

export interface PricingOptions {
  discount?: BigSource;
  pricesIncludeGst?: boolean;
  isInterstate?: boolean;
}

export interface Totals {
  /** The sum of the line values before the discount. */
  subtotal: Big;
  lineTaxables: Big[];
  taxable: Big;
  /** SGST is always equal to it. */
  cgst: Big;
  igst: Big;
  roundOff: Big;
  total: Big;
}

const ZERO = new Big(0);

export function calculateLineValue(line: PricedLine): Big {
  return line.clientSupplied ? ZERO : roundToPaise(new Big(line.qty).times(line.unitPrice ?? 0));
}

/** A discount above the subtotal, which a form reports as an error, counts as the subtotal. */
export function calculateTotals(lines: readonly PricedLine[], options: PricingOptions): Totals {
  const subtotal = sumDecimals(lines.map(calculateLineValue));
  const discount = subtotal.lt(options.discount ?? 0) ? subtotal : new Big(options.discount ?? 0);
  const taxedLines = applyDiscount(lines, subtotal, discount).map(({ gstRate, value }) => ({
    gstRate,
    taxable: options.pricesIncludeGst ? roundToPaise(value.times(100).div(100 + gstRate)) : value,
  }));

  const rateGroups = [...groupByKey(taxedLines, (line) => line.gstRate)];
  const sumTax = (divisor: number): Big =>
    sumDecimals(
      rateGroups.map(([gstRate, group]) =>
        roundToPaise(
          sumDecimals(group.map((line) => line.taxable))
            .times(gstRate)
            .div(divisor),
        ),
      ),
    );
  const cgst = options.isInterstate ? ZERO : sumTax(200);
  const igst = options.isInterstate ? sumTax(100) : ZERO;

  const lineTaxables = taxedLines.map((line) => line.taxable);
  const taxable = sumDecimals(lineTaxables);
  const unroundedTotal = taxable.plus(cgst.times(2)).plus(igst);
  const total = (options.pricesIncludeGst ? subtotal.minus(discount) : unroundedTotal).round(0, Big.roundHalfUp);
  return { subtotal, lineTaxables, taxable, cgst, igst, roundOff: total.minus(unroundedTotal), total };
}

/** Spreads the discount by value. The largest lines take the rounding remainder, as far as their value allows. */
function applyDiscount(lines: readonly PricedLine[], subtotal: Big, discount: Big): { gstRate: number; value: Big }[] {
  const rows = lines.map((line) => {
    const value = calculateLineValue(line);
    const share = discount.eq(0) ? ZERO : roundToPaise(discount.times(value).div(subtotal));
    return { gstRate: line.gstRate ?? 0, value, share };
  });
  let remainder = discount.minus(sumDecimals(rows.map((row) => row.share)));
  for (const row of [...rows].sort((left, right) => right.value.cmp(left.value))) {
    const unclampedShare = row.share.plus(remainder);
    row.share = unclampedShare.lt(0) ? ZERO : unclampedShare.gt(row.value) ? row.value : unclampedShare;
    remainder = unclampedShare.minus(row.share);
  }
  return rows.map(({ gstRate, value, share }) => ({ gstRate, value: value.minus(share) }));
}
