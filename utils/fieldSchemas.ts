/** Form field rules. Each takes what the user typed and outputs the value that the API expects. */
import type { CountryCode } from 'libphonenumber-js/max';
import { z } from 'zod';

import { MAX_AMOUNT, MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_QUANTITY } from '@/constants/limits';

import { GSTIN_PATTERN, normalizeGstin } from './gstin';
import { formatRupees, parseDecimal } from './numbers';
import { parsePhone } from './phones';

function reject(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

export const optionalNameSchema = z
  .string()
  .overwrite((text) => text.trim().replace(/\s+/g, ' '))
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

export function buildNameSchema(requiredMessage: string): z.ZodString {
  return optionalNameSchema.min(1, requiredMessage);
}

export const notesSchema = z.string().trim().max(MAX_NOTES_LENGTH, 'Use at most 5,000 characters.');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(z.regexes.email, 'Enter an email like name@example.com.');

export const optionalEmailSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(emailSchema.nullable());

export const gstinSchema = z
  .string()
  .transform((text) => normalizeGstin(text) || null)
  .pipe(z.string().regex(GSTIN_PATTERN, 'A GSTIN has 15 characters, like 27AAPFU0939F1ZV.').nullable());

export const hsnSacSchema = z
  .string()
  .overwrite((text) => text.replace(/\s/g, ''))
  .regex(/^(\d{2,8})?$/, 'Use 2 to 8 digits.');

const phoneInputSchema = z.object({ country: z.custom<CountryCode>(), number: z.string() });
export type PhoneInput = z.input<typeof phoneInputSchema>;
const INVALID_PHONE_MESSAGE = 'That isn’t a valid phone number for this country.';

export const phoneSchema = phoneInputSchema.transform(
  ({ country, number }, context) =>
    parsePhone(number, country) ?? reject(context, number.trim() ? INVALID_PHONE_MESSAGE : 'Enter a phone number.'),
);

export const optionalPhoneSchema = phoneInputSchema.transform(({ country, number }, context) =>
  number.trim() ? (parsePhone(number, country) ?? reject(context, INVALID_PHONE_MESSAGE)) : null,
);

/** `required` refuses an empty field, `positive` also refuses zero, and `optional` reads an empty field as zero. */
type DecimalRule = 'required' | 'positive' | 'optional';

function buildDecimalSchema(
  rule: DecimalRule,
  format: { decimalPlaces: number; maximum: string; maximumLabel: string; invalidMessage: string },
): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const value = parseDecimal(rule === 'optional' && !text.trim() ? '0' : text);
    if (!value) return reject(context, format.invalidMessage);
    if (rule === 'positive' && value.eq(0)) return reject(context, 'Enter more than 0.');
    if (value.gt(format.maximum)) return reject(context, `The limit is ${format.maximumLabel}.`);
    if (!value.round(format.decimalPlaces).eq(value)) {
      return reject(context, `Use at most ${format.decimalPlaces} decimal places.`);
    }
    return value.toFixed(format.decimalPlaces);
  });
}

export function buildAmountSchema(rule: DecimalRule): z.ZodType<string, string> {
  return buildDecimalSchema(rule, {
    decimalPlaces: 2,
    maximum: MAX_AMOUNT,
    maximumLabel: formatRupees(MAX_AMOUNT),
    invalidMessage: 'Enter an amount, like 1,250 or 1250.50.',
  });
}

export function buildQuantitySchema(rule: DecimalRule): z.ZodType<string, string> {
  return buildDecimalSchema(rule, {
    decimalPlaces: 3,
    maximum: MAX_QUANTITY,
    maximumLabel: '99,999.999',
    invalidMessage: 'Enter a quantity, like 2 or 2.5.',
  });
}
