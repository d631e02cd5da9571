// The default metadata checks only a number's length.
import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/max';

import { normalizeDigits } from './numbers';

export const DEFAULT_COUNTRY: CountryCode = 'IN';

/** Returns the E.164 number, or null if `text` is not valid in `country`. A leading "+" overrides the country. */
export function parsePhone(text: string, country: CountryCode = DEFAULT_COUNTRY): string | null {
  const phone = parsePhoneNumberFromString(normalizeDigits(text), country);
  return phone?.isValid() ? phone.number : null;
}

/** Returns "98450 22314" for an Indian number and "+44 7400 123456" for any other. */
export function formatPhone(e164: string): string {
  return (parsePhoneNumberFromString(e164)?.formatInternational() ?? e164).replace(/^\+91 /, '');
}

/** Splits a stored number into the values of the phone field. */
export function splitPhone(e164: string | null | undefined): { country: CountryCode; number: string } {
  const phone = parsePhoneNumberFromString(e164 ?? '');
  if (!phone?.country) return { country: DEFAULT_COUNTRY, number: e164 ?? '' };
  return { country: phone.country, number: phone.formatInternational().replace(/^\+\d+ /, '') };
}

export function buildWhatsAppUrl(e164: string, message?: string): string {
  return `https://wa.me/${e164.slice(1)}${message ? `?text=${encodeURIComponent(message)}` : ''}`;
}
