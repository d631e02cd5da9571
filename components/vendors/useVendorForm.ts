import type { z } from 'zod';

import { type RecordForm, useRecordForm } from '@/hooks/useRecordForm';
import type { Vendor } from '@/types';

import { buildVendorFormInput, type VendorFormInput, vendorSchema } from './vendorSchema';

type VendorForm = RecordForm<VendorFormInput, z.output<typeof vendorSchema>>;
export type VendorFormControl = VendorForm['control'];

interface VendorFormOptions {
  /** The vendor to edit. Without one the form creates a vendor. */
  vendor?: Vendor;
  prefill?: Partial<Vendor>;
  onSaved(vendorId: string): void;
}

export function useVendorForm({ vendor, prefill, onSaved }: VendorFormOptions): VendorForm {
  return useRecordForm({
    resource: 'vendors',
    editedId: vendor?.id,
    schema: vendorSchema,
    buildInput: (draft) => buildVendorFormInput(draft ?? prefill),
    successMessage: 'Vendor saved',
    onSaved,
  });
}
