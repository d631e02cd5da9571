import { z } from 'zod';

import type { Appointment } from '@/types';
import { MAX_DURATION_MIN, MIN_DURATION_MIN } from '@/utils/appointments';
import { notesSchema } from '@/utils/fieldSchemas';
import { normalizeDigits } from '@/utils/numbers';

const DURATION_MESSAGE = `Enter ${MIN_DURATION_MIN} to ${MAX_DURATION_MIN} minutes.`;

export const durationSchema = z
  .string()
  .overwrite((text) => normalizeDigits(text).trim())
  .regex(/^\d+$/, DURATION_MESSAGE)
  .transform(Number)
  .pipe(z.number(DURATION_MESSAGE).min(MIN_DURATION_MIN, DURATION_MESSAGE).max(MAX_DURATION_MIN, DURATION_MESSAGE));

export const bookingSchema = z.object({
  clientId: z.string().min(1, 'Choose a client.'),
  type: z.custom<Appointment['type']>(),
  date: z.string(),
  time: z.string(),
  durationMin: durationSchema,
  staffId: z.string().min(1, 'Choose who takes this appointment.'),
  orderId: z.string().nullable(),
  notes: notesSchema,
});

export type BookingInput = z.input<typeof bookingSchema>;
export type BookingValues = z.output<typeof bookingSchema>;
