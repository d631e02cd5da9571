import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { useDevice } from '@/contexts/ServicesContext';
import { useEditedRecord } from '@/hooks/useRecord';
import { useSubmit } from '@/hooks/useSubmit';
import { useSubmitWrites } from '@/hooks/useWrites';
import type { QueueEntry } from '@/store/queue/entry';
import type { Vendor } from '@/types';
import type { Write } from '@/types/writes';
import { pickChangedFields } from '@/utils/collections';

import { buildVendorFormInput, type VendorFormInput, vendorSchema } from './vendorSchema';

export type VendorFormControl = Control<VendorFormInput, unknown, z.output<typeof vendorSchema>>;

interface VendorFormOptions {
  /** The vendor to edit. Without one the form creates a vendor. */
  vendor?: Vendor;
  prefill?: Partial<Vendor>;
  onSaved(vendorId: string): void;
}

interface VendorFormState {
  vendorId: string;
  control: VendorFormControl;
  failedEntry: QueueEntry | undefined;
  submit(): Promise<void>;
}

export function useVendorForm({ vendor, prefill, onSaved }: VendorFormOptions): VendorFormState {
  const { generateId } = useDevice();
  const submitWrites = useSubmitWrites();
  const { original, draft, failedEntry } = useEditedRecord('vendors', vendor?.id);
  const [vendorId] = useState(() => vendor?.id ?? generateId());
  const form = useForm({ resolver: zodResolver(vendorSchema), defaultValues: buildVendorFormInput(draft ?? prefill) });

  const submit = useSubmit(form, {
    save(fields) {
      const target = { resource: 'vendors', recordId: vendorId, replaces: failedEntry?.idempotencyKey } as const;
      const write: Write = original
        ? { ...target, action: 'update', body: pickChangedFields(original, fields) }
        : { ...target, action: 'create', body: fields };
      return submitWrites([write], 'Vendor saved');
    },
    onSaved: () => onSaved(vendorId),
  });
  return { vendorId, control: form.control, failedEntry, submit };
}
