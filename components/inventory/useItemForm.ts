import type { z } from 'zod';

import { DEFAULT_GST_RATE } from '@/constants/gst';
import { useMembership } from '@/hooks/useMembership';
import { type RecordForm, useRecordForm } from '@/hooks/useRecordForm';
import type { Item } from '@/types';

import { buildItemFormInput, type ItemFormInput, itemSchema } from './itemSchema';

type ItemForm = RecordForm<ItemFormInput, z.output<typeof itemSchema>>;
export type ItemFormControl = ItemForm['control'];

interface ItemFormOptions {
  /** The item to edit. Without one the form creates an item. */
  item?: Item;
  initialName?: string;
  onSaved(itemId: string): void;
}

export function useItemForm({ item, initialName, onSaved }: ItemFormOptions): ItemForm {
  const { boutique } = useMembership();
  return useRecordForm({
    resource: 'items',
    editedId: item?.id,
    schema: itemSchema,
    buildInput: (draft, failedEntry) =>
      buildItemFormInput(
        draft ?? { name: initialName, gstRate: boutique.gstin ? DEFAULT_GST_RATE : 0 },
        failedEntry?.resource === 'items' && failedEntry.action === 'create' ? failedEntry.body.openingQty : undefined,
      ),
    createOnlyField: 'openingQty',
    successMessage: 'Item saved',
    onSaved,
  });
}
