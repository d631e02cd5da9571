import { z } from 'zod';

import type { Client, StateCode } from '@/types';
import { buildNameSchema, gstinSchema, notesSchema, optionalEmailSchema, phoneSchema } from '@/utils/fieldSchemas';
import { splitPhone } from '@/utils/phones';

export const clientSchema = z.object({
  name: buildNameSchema('Enter the client’s name.'),
  phone: phoneSchema,
  email: optionalEmailSchema,
  preferences: notesSchema,
  notes: notesSchema,
  stateCode: z.custom<StateCode | null>(),
  address: notesSchema,
  gstin: gstinSchema,
});

export type ClientFormInput = z.input<typeof clientSchema>;

export function buildClientFormInput(client: Partial<Client> = {}): ClientFormInput {
  return {
    name: client.name ?? '',
    phone: splitPhone(client.phone),
    email: client.email ?? '',
    preferences: client.preferences ?? '',
    notes: client.notes ?? '',
    stateCode: client.stateCode ?? null,
    address: client.address ?? '',
    gstin: client.gstin ?? '',
  };
}

/** Turns a search that found nobody into the start of a new client. */
export function buildClientPrefill(query: string): Partial<Client> {
  return /\d/.test(query) ? { phone: query } : { name: query };
}
