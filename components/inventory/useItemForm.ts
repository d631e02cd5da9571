import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { DEFAULT_GST_RATE } from '@/constants/gst';
import { useDevice } from '@/contexts/ServicesContext';
import { useMembership, usePermission } from '@/hooks/useMembership';
import { useEditedRecord } from '@/hooks/useRecord';
import { useSubmit } from '@/hooks/useSubmit';
import { useSubmitWrites } from '@/hooks/useWrites';
import type { QueueEntry } from '@/store/queue/entry';
import type { Item } from '@/types';
import type { Write } from '@/types/writes';
import { pickChangedFields } from '@/utils/collections';

import { buildItemFormInput, type ItemFormInput, itemSchema } from './itemSchema';

export type ItemFormControl = Control<ItemFormInput, unknown, z.output<typeof itemSchema>>;

interface ItemFormOptions {
  /** The item to edit. Without one the form creates an item. */
  item?: Item;
  initialName?: string;
  onSaved(itemId: string): void;
}

interface ItemFormState {
  itemId: string;
  control: ItemFormControl;
  failedEntry: QueueEntry | undefined;
  submit(): Promise<void>;
}

export function useItemForm({ item, initialName, onSaved }: ItemFormOptions): ItemFormState {
  const { generateId } = useDevice();
  const { boutique } = useMembership();
  const canReadCost = usePermission('inventory.read_cost');
  const submitWrites = useSubmitWrites();
  const { original, draft, failedEntry } = useEditedRecord('items', item?.id);
  const [itemId] = useState(() => item?.id ?? generateId());
  const form = useForm({
    resolver: zodResolver(itemSchema),
    defaultValues: buildItemFormInput(draft ?? { name: initialName, gstRate: boutique.gstin ? DEFAULT_GST_RATE : 0 }),
  });

  const submit = useSubmit(form, {
    save({ openingQty, costPrice, ...commonFields }) {
      const fields = canReadCost ? { ...commonFields, costPrice } : commonFields;
      const target = { resource: 'items', recordId: itemId, replaces: failedEntry?.idempotencyKey } as const;
      const write: Write = original
        ? { ...target, action: 'update', body: pickChangedFields(original, fields) }
        : { ...target, action: 'create', body: { ...fields, openingQty } };
      return submitWrites([write], 'Item saved');
    },
    onSaved: () => onSaved(itemId),
  });
  return { itemId, control: form.control, failedEntry, submit };
}
