import { formatFinancialYear, getFinancialStartYear } from './dates';
import { normalizeSearchText } from './search';

export const INVOICE_PREFIX_PATTERN = /^[A-Z0-9]{1,4}$/;

/** Returns the initials, or the first letters of a single word. A name without Latin letters gives "INV". */
export function suggestInvoicePrefix(boutiqueName: string): string {
  if (!boutiqueName.trim()) return '';
  const words = normalizeSearchText(boutiqueName.replace(/['’]/g, ''))
    .toUpperCase()
    .match(/[A-Z0-9]+/g);
  if (!words) return 'INV';
  return words.length === 1
    ? words[0].slice(0, 3)
    : words
        .map((word) => word[0])
        .join('')
        .slice(0, 4);
}

/** Returns the number of an invoice issued on `date`, such as "SB/26-27/0007". The server assigns the real one. */
export function previewInvoiceNumber(prefix: string, sequence: number, date: string): string {
  const financialYear = formatFinancialYear(getFinancialStartYear(date));
  return `${prefix}/${financialYear}/${String(sequence).padStart(4, '0')}`;
}
