import { z } from 'zod';

import { boutiqueIdentitySchema, invoicePrefixSchema } from '@/components/auth/schemas';
import { MAX_REMINDER_LEAD_HOURS } from '@/constants/limits';
import type { Boutique } from '@/types';
import { notesSchema, optionalPhoneSchema } from '@/utils/fieldSchemas';
import { parseDecimal } from '@/utils/numbers';

/** With a one-character prefix, this is the last sequence number that fits GST's 16 characters. */
const MAX_INVOICE_SEQUENCE = 99_999_999;

function buildIntegerSchema(
  invalidMessage: string,
  refine: (schema: z.ZodNumber) => z.ZodNumber,
): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => parseDecimal(text)?.toNumber() ?? NaN)
    .pipe(refine(z.number(invalidMessage).int(invalidMessage)));
}

export const boutiqueDetailsSchema = boutiqueIdentitySchema.extend({
  address: notesSchema,
  phone: optionalPhoneSchema,
});

export const invoicingSchema = z.object({
  invoicePrefix: invoicePrefixSchema,
  pricesIncludeGst: z.boolean(),
  upiId: z
    .string()
    .transform((text) => text.replace(/\s/g, '').toLowerCase() || null)
    .pipe(
      z
        .string()
        .regex(/^[a-z0-9._-]{2,}@[a-z][a-z0-9]+$/, 'A UPI id looks like name@bank.')
        .nullable(),
    ),
});

export function buildNextNumberSchema(currentNumber: number): z.ZodType<number, string> {
  return buildIntegerSchema('Enter a whole number, like 214.', (schema) =>
    schema
      .min(currentNumber, `Enter ${currentNumber} or more. The number can go up, but never down.`)
      .max(MAX_INVOICE_SEQUENCE, 'That would make invoice numbers longer than 16 characters.'),
  );
}

const LEAD_TIME_MESSAGE = `Enter whole hours, from 1 to ${MAX_REMINDER_LEAD_HOURS}.`;

export const remindersSchema = z.object({
  reminderLeadHours: buildIntegerSchema(LEAD_TIME_MESSAGE, (schema) =>
    schema.min(1, LEAD_TIME_MESSAGE).max(MAX_REMINDER_LEAD_HOURS, LEAD_TIME_MESSAGE),
  ),
  reminderChannel: z.custom<Boutique['reminderChannel']>(),
});
