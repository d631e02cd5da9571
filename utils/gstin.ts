import { STATE_NAMES } from '@/constants/gst';
import type { StateCode } from '@/types';

export const GSTIN_PATTERN = /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[0-9A-Z]$/;

export function normalizeGstin(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}

/** The last character is a Luhn checksum in base 36. */
function hasValidCheckDigit(gstin: string): boolean {
  const sum = [...gstin].reduce((total, character, index) => {
    const product = parseInt(character, 36) * (index % 2 === 0 ? 1 : 2);
    return total + Math.floor(product / 36) + (product % 36);
  }, 0);
  return sum % 36 === 0;
}

/** Returns a warning that does not block saving, for a GSTIN that fits the pattern but looks mistyped. */
export function findGstinWarning(text: string, stateCode: StateCode | null | undefined): string | undefined {
  const gstin = normalizeGstin(text);
  if (!GSTIN_PATTERN.test(gstin)) return undefined;
  if (!hasValidCheckDigit(gstin)) return 'The last character doesn’t match the rest. Check for a typing mistake.';
  if (stateCode && !gstin.startsWith(stateCode)) {
    return `GSTINs from ${STATE_NAMES[stateCode]} start with ${stateCode}. Check the state.`;
  }
  return undefined;
}
