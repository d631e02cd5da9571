import { Big } from 'big.js';

import { STATE_NAMES, UTGST_STATE_CODES } from '@/constants/gst';
import type { Invoice, Order, StateCode } from '@/types';

import { groupByKey, sortByKey } from './collections';
import { formatDecimal, formatQuantity, formatRupees, sumDecimals } from './numbers';
import { isOrderBillable } from './orders';
import { joinParts } from './text';
import { calculateLineValue, calculateTotals } from './totals';

/** From this taxable value, GST rules require the buyer's address on the invoice. */
export const BUYER_ADDRESS_THRESHOLD = '50000';

const SERVICE_CODE_PREFIX = '99';

type InvoiceLine = Invoice['lines'][number];

/** What an issued invoice and its preview have in common. */
export type InvoiceFigures = Pick<
  Invoice,
  'lines' | 'taxes' | 'discount' | 'pricesIncludeGst' | 'taxable' | 'roundOff' | 'total' | 'placeOfSupplyState'
> & { seller: Pick<Invoice['seller'], 'stateCode'> };

export interface BreakdownRow {
  label: string;
  value: string;
}

/** Returns 87 for "SB/26-27/0087". The sequence continues across prefixes and financial years. */
export function getInvoiceSequence(invoice: Invoice): number {
  return Number(invoice.number.split('/').at(-1));
}

export function hasChargedLines(order: Order): boolean {
  return order.lines.some((line) => !line.clientSupplied);
}

export function isOrderInvoiceable(order: Order): boolean {
  return isOrderBillable(order) && !order.invoiceId && hasChargedLines(order);
}

/** Returns the figures that issuing the order's invoice would store. */
export function previewInvoice(order: Order, sellerState: StateCode, placeOfSupplyState: StateCode): InvoiceFigures {
  const { discount = '0.00', pricesIncludeGst = false } = order;
  const isInterstate = placeOfSupplyState !== sellerState;
  const chargedLines = order.lines.filter((line) => !line.clientSupplied);
  const totals = calculateTotals(chargedLines, { discount, pricesIncludeGst, isInterstate });
  const lines = chargedLines.map(
    ({ description, qty, unit, unitPrice = '0.00', hsnSac = '', gstRate = 0 }, index): InvoiceLine => {
      const taxable = new Big(totals.lineTaxables[index] ?? 0).toFixed(2);
      return { description, qty, unit, unitPrice, hsnSac, gstRate, taxable };
    },
  );
  const taxes = [...groupByKey(lines, (line) => line.gstRate)].map(([gstRate, rateLines]) => {
    const taxable = sumDecimals(rateLines.map((line) => line.taxable)).toFixed(2);
    const { cgst, igst } = calculateTotals([{ qty: 1, unitPrice: taxable, gstRate }], { isInterstate });
    return { gstRate, taxable, cgst: cgst.toFixed(2), sgst: cgst.toFixed(2), igst: igst.toFixed(2) };
  });
  return {
    lines,
    taxes: sortByKey(taxes, (tax) => tax.gstRate),
    discount,
    pricesIncludeGst,
    taxable: totals.taxable.toFixed(2),
    roundOff: totals.roundOff.toFixed(2),
    total: totals.total.toFixed(2),
    placeOfSupplyState,
    seller: { stateCode: sellerState },
  };
}

export function isTaxCharged({ taxes }: InvoiceFigures): boolean {
  return taxes.some((tax) => tax.gstRate > 0);
}

/** Returns the rows between an invoice's lines and its total. */
export function listBreakdownRows(figures: InvoiceFigures): BreakdownRow[] {
  const discount = new Big(figures.discount);
  const roundOff = new Big(figures.roundOff);
  const rows: BreakdownRow[] = [];
  if (discount.gt(0)) {
    rows.push(buildRow('Subtotal', sumDecimals(figures.lines.map(calculateLineValue))));
    rows.push(buildRow('Discount', discount.neg()));
  }
  if (isTaxCharged(figures)) rows.push(buildRow('Taxable value', figures.taxable), ...listTaxRows(figures));
  if (!roundOff.eq(0)) {
    rows.push({ label: 'Round off', value: `${roundOff.gt(0) ? '+' : ''}${formatInvoiceAmount(roundOff)}` });
  }
  return rows;
}

function listTaxRows({ taxes, placeOfSupplyState, seller }: InvoiceFigures): BreakdownRow[] {
  const stateTaxLabel = UTGST_STATE_CODES.includes(placeOfSupplyState) ? 'UTGST' : 'SGST';
  return taxes
    .filter((tax) => tax.gstRate > 0)
    .flatMap(({ gstRate, cgst, sgst, igst }) =>
      placeOfSupplyState === seller.stateCode
        ? [buildRow(`CGST ${gstRate / 2}%`, cgst), buildRow(`${stateTaxLabel} ${gstRate / 2}%`, sgst)]
        : [buildRow(`IGST ${gstRate}%`, igst)],
    );
}

function buildRow(label: string, amount: Big | string): BreakdownRow {
  return { label, value: formatInvoiceAmount(amount) };
}

export function formatInvoiceAmount(amount: Big | string): string {
  return formatRupees(amount, { showPaise: true });
}

/** Returns "SAC 998822 · 1 × ₹1,000" or "HSN 5007 · 2.5 m × ₹850 · GST 12%". */
export function describeInvoiceLine(line: InvoiceLine, { showRate }: { showRate: boolean }): string {
  const quantity = line.unit === 'pc' ? formatDecimal(line.qty) : formatQuantity(line.qty, line.unit);
  return joinParts(
    line.hsnSac && `${line.hsnSac.startsWith(SERVICE_CODE_PREFIX) ? 'SAC' : 'HSN'} ${line.hsnSac}`,
    `${quantity} × ${formatRupees(line.unitPrice)}`,
    showRate && `GST ${line.gstRate}%`,
  );
}

/** Returns "Maharashtra (27)". */
export function formatPlaceOfSupply(stateCode: StateCode): string {
  return `${STATE_NAMES[stateCode]} (${stateCode})`;
}

/** Whether a `upi://pay` link requests exactly `amount` for `upiId`. */
export function isUpiRequestCurrent(request: { upiId: string; uri: string }, upiId: string, amount: string): boolean {
  return request.upiId === upiId && request.uri.split(/[?&]/).includes(`am=${new Big(amount).toFixed(2)}`);
}
