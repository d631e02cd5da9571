import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { FormSegmentedField } from '@/components/forms/ChoiceFields';
import { FormFooter } from '@/components/forms/FormFooter';
import { FormSheet } from '@/components/forms/FormScreen';
import { FormQuantityField, FormTextField } from '@/components/forms/TextFields';
import { FailedEntryNotice } from '@/components/sync/SyncBadge';
import { listOptions } from '@/constants/labels';
import { useSubmit } from '@/hooks/useSubmit';
import { useSubmitWrites } from '@/hooks/useWrites';
import type { QueueEntry } from '@/store/queue/entry';
import type { Item } from '@/types';
import { formatQuantity } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

import { buildAdjustmentFormInput, buildAdjustmentSchema, parseStockChange } from './adjustmentSchema';
import { RemovalShortfallNotice } from './RemovalShortfallNotice';

const DIRECTION_OPTIONS = listOptions({ add: { label: 'Add' }, remove: { label: 'Remove' } });

interface AdjustStockSheetProps {
  item: Item;
  /** The failed adjustment to correct. */
  failedEntry?: QueueEntry;
  onClose(): void;
}

export function AdjustStockSheet({ item, failedEntry, onClose }: AdjustStockSheetProps): ReactElement {
  const submitWrites = useSubmitWrites();
  const form = useForm({
    resolver: zodResolver(buildAdjustmentSchema(item)),
    defaultValues: buildAdjustmentFormInput(failedEntry?.action === 'adjust' ? failedEntry.body : undefined),
  });
  const submit = useSubmit(form, {
    save: (body) =>
      submitWrites(
        [{ resource: 'items', action: 'adjust', recordId: item.id, body, replaces: failedEntry?.idempotencyKey }],
        'Stock adjusted',
      ),
    onSaved: onClose,
    fieldsByError: { stock_shortfall: 'qty' },
  });

  const { control } = form;
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const [direction, qty] = useWatch({ control, name: ['direction', 'qty'] });
  // Once the write is queued, item includes it, so a preview would apply the change twice.
  const change = isSubmitting || isSubmitSuccessful ? null : parseStockChange({ direction, qty });
  const resultingAvailable = change?.plus(item.available);
  const isAdding = direction === 'add';

  return (
    <FormSheet
      control={control}
      title="Adjust stock"
      subtitle={joinParts(item.name, `${formatQuantity(item.available, item.unit)} available`)}
      onClose={onClose}
      footer={<FormFooter control={control} label={isAdding ? 'Add to stock' : 'Remove from stock'} onPress={submit} />}
    >
      <FailedEntryNotice entry={failedEntry} />
      <FormSegmentedField
        control={control}
        name="direction"
        label="Add or remove"
        hideLabel
        options={DIRECTION_OPTIONS}
      />
      <FormQuantityField
        control={control}
        name="qty"
        label="Quantity"
        suffix={item.unit}
        hint={
          resultingAvailable?.gte(0)
            ? `${formatQuantity(resultingAvailable, item.unit)} will be available.`
            : 'How much to add or remove, not the new total.'
        }
      />
      {change && resultingAvailable?.lt(0) && <RemovalShortfallNotice item={item} quantity={change.abs()} />}
      <FormTextField
        control={control}
        name="note"
        label="Reason"
        placeholder={isAdding ? 'Found in the stock count' : 'Damaged, or used for a sample'}
      />
    </FormSheet>
  );
}
