/** Parsing and display of decimals. Amounts and quantities are strings or Big values, never `number`. */
import { Big, type BigSource } from 'big.js';

import type { Item } from '@/types';

// The digits of the Indic scripts from Devanagari to Malayalam. Each script's zero is at an offset of 6 modulo 16.
const INDIC_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
const DECIMAL = /^(\d*|\d{1,3}(,\d{2,3})*,\d{3})(\.\d*)?$/;

export function normalizeDigits(text: string): string {
  return text.replace(INDIC_DIGIT, (digit) => String((digit.charCodeAt(0) % 16) - 6));
}

/** Reads "1,250", "₹ 1,250.50" or "Rs. 500/-". Returns null for anything else, such as "12,5" or "-3". */
export function parseDecimal(text: string): Big | null {
  const bare = normalizeDigits(text)
    .trim()
    .replace(/^(₹|rs\.?|inr)\s*|\s*\/-$/gi, '');
  return DECIMAL.test(bare) && /\d/.test(bare) ? new Big(bare.replace(/,/g, '')) : null;
}

export function sumDecimals(values: readonly BigSource[]): Big {
  return values.reduce<Big>((sum, value) => sum.plus(value), new Big(0));
}

export function roundToPaise(amount: Big): Big {
  return amount.round(2, Big.roundHalfUp);
}

/** Returns "₹1,24,350", or "₹1,250.50" when there are paise or `showPaise` is set. */
export function formatRupees(amount: BigSource, { showPaise = false } = {}): string {
  const value = roundToPaise(new Big(amount));
  const grouped = value
    .abs()
    .toFixed(2)
    .replace(/(\d)(?=(\d\d)*\d{3}\.)/g, '$1,');
  return `${value.lt(0) ? '−' : ''}₹${showPaise ? grouped : grouped.replace(/\.00$/, '')}`;
}

/** Returns the value without trailing zeros, as an input shows it: "1050.00" becomes "1050". */
export function formatDecimal(value: BigSource): string {
  return new Big(value).toFixed();
}

/** Returns "2.5 m" or "3 pc". */
export function formatQuantity(quantity: BigSource, unit: Item['unit']): string {
  return `${formatDecimal(quantity).replace('-', '−')} ${unit}`;
}

/** Returns "1 order" or "1,248 orders". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatRupees(count).slice(1)} ${count === 1 ? singular : plural}`;
}
