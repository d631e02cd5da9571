import { z } from 'zod';

import { MAX_PASSWORD_LENGTH } from '@/constants/limits';
import type { StateCode } from '@/types';
import { buildNameSchema, emailSchema, gstinSchema } from '@/utils/fieldSchemas';
import { INVOICE_PREFIX_PATTERN } from '@/utils/invoiceNumbers';

export const passwordSchema = z.string().min(1, 'Enter your password.');

export const newPasswordSchema = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const inviteCodeSchema = z.string().trim().min(1, 'Enter the code from your invite.');

export const invoicePrefixSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(INVOICE_PREFIX_PATTERN, 'Use 1 to 4 letters or digits.');

export const newUserSchema = z.object({
  name: buildNameSchema('Enter your name.'),
  email: emailSchema,
  password: newPasswordSchema,
});

export const NEW_USER_DEFAULTS: z.input<typeof newUserSchema> = { name: '', email: '', password: '' };

export const boutiqueIdentitySchema = z.object({
  name: buildNameSchema('Enter the boutique’s name.'),
  stateCode: z.custom<StateCode | null>().pipe(z.custom<StateCode>(Boolean, 'Choose the state.')),
  gstin: gstinSchema,
});

export const newBoutiqueSchema = z.object({
  boutique: boutiqueIdentitySchema.extend({ invoicePrefix: invoicePrefixSchema }),
});

export const NEW_BOUTIQUE_DEFAULTS: z.input<typeof newBoutiqueSchema> = {
  boutique: { name: '', stateCode: null, invoicePrefix: '', gstin: '' },
};
