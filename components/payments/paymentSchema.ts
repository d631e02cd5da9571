import { z } from 'zod';

import { FIELD_ERROR_MESSAGES } from '@/constants/errorMessages';
import type { Payment } from '@/types';
import { getIndiaDate } from '@/utils/dates';
import { buildAmountSchema } from '@/utils/fieldSchemas';

export const paymentSchema = z.object({
  amount: buildAmountSchema('positive'),
  method: z.custom<Payment['method']>(),
  at: z.string().refine((date) => date <= getIndiaDate(), FIELD_ERROR_MESSAGES.future_date),
});

export type PaymentFormInput = z.input<typeof paymentSchema>;
export type PaymentFields = z.output<typeof paymentSchema>;

export function buildPaymentFormInput(amount: string): PaymentFormInput {
  return { amount, method: 'cash', at: getIndiaDate() };
}
