import { type ReactElement, useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';

import { ItemPickerSheet } from '@/components/inventory/ItemPickerSheet';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { MAX_LINE_COUNT } from '@/constants/limits';

import { PurchaseLineCard } from './PurchaseLineCard';
import { buildLineInput, calculateInputTotals, type PurchaseFormControl } from './purchaseSchema';
import { PurchaseTotals } from './PurchaseTotals';

export function PurchaseLinesField({ control }: { control: PurchaseFormControl }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const lines = useWatch({ control, name: 'lines' });
  const errors = useFormState({ control, name: 'lines' }).errors.lines;
  const [isPicking, setIsPicking] = useState(false);
  const isAtLimit = fields.length >= MAX_LINE_COUNT;

  return (
    <>
      <SectionTitle title="Items" />
      {fields.map((field, index) => (
        <PurchaseLineCard key={field.id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      <FieldFrame
        label="Items"
        hideLabel
        error={errors?.message ?? errors?.root?.message}
        hint={isAtLimit ? `A purchase can have up to ${MAX_LINE_COUNT} items.` : undefined}
      >
        <Button label="Add item" icon="add" variant="tinted" disabled={isAtLimit} onPress={() => setIsPicking(true)} />
      </FieldFrame>
      {fields.length > 0 && <PurchaseTotals {...calculateInputTotals(lines)} />}
      {isPicking && (
        <ItemPickerSheet
          canCreate
          isForPurchase
          onSelect={(item) => append(buildLineInput(item), { focusName: `lines.${fields.length}.qty` })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
