import { z } from 'zod';

import type { Vendor } from '@/types';
import { buildNameSchema, gstinSchema, notesSchema, optionalPhoneSchema } from '@/utils/fieldSchemas';
import { splitPhone } from '@/utils/phones';

export const vendorSchema = z.object({
  name: buildNameSchema('Enter the vendor’s name.'),
  phone: optionalPhoneSchema,
  gstin: gstinSchema,
  notes: notesSchema,
});

export type VendorFormInput = z.input<typeof vendorSchema>;

export function buildVendorFormInput(vendor: Partial<Vendor> = {}): VendorFormInput {
  return {
    name: vendor.name ?? '',
    phone: splitPhone(vendor.phone),
    gstin: vendor.gstin ?? '',
    notes: vendor.notes ?? '',
  };
}
