import { type ReactElement, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/forms/TextFields';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { TextButton } from '@/components/ui/TextButton';
import { listOptions } from '@/constants/labels';
import { useToday } from '@/hooks/useClock';
import type { MeasurementSet } from '@/types';
import { listTemplateKeys } from '@/utils/garments';
import {
  convertValues,
  formatFieldName,
  formatMeasurement,
  formatSetDate,
  MEASUREMENT_UNITS,
  type MeasurementUnit,
  parseMeasurement,
} from '@/utils/measurements';

import { AddFieldSheet } from './AddFieldSheet';
import { GarmentChoice } from './GarmentChoice';
import { MeasurementRow } from './MeasurementRow';
import { applyTemplate, buildField, convertField, type MeasurementForm } from './measurementSchema';
import type { Keypad } from './useKeypad';

const UNIT_OPTIONS = listOptions(MEASUREMENT_UNITS);

interface MeasurementFieldsProps {
  form: MeasurementForm;
  keypad: Keypad;
  /** The set whose values show as "was 30". */
  reference: MeasurementSet | undefined;
  /** Whether the form creates a set, whose values can then be copied from `reference`. */
  isNew?: boolean;
}

export function MeasurementFields({ form, keypad, reference, isNew }: MeasurementFieldsProps): ReactElement {
  const { control, getValues, setValue } = form;
  const today = useToday();
  const { fields: rows, append, replace } = useFieldArray({ control, name: 'fields' });
  const [unit, fields] = useWatch({ control, name: ['unit', 'fields'] });
  const [isAddingField, setIsAddingField] = useState(false);
  const referenceValues = convertValues(reference, unit);

  function replaceFields(nextFields: typeof fields): void {
    keypad.deactivate();
    form.clearErrors('fields');
    replace(nextFields);
  }

  /** Keeps every typed value. Copied values stay only if the new garment's template has them. */
  function changeGarment(garmentType: string): void {
    const templateKeys = listTemplateKeys(garmentType);
    const keptFields = fields.filter(({ key, text }) => {
      const isCopied = isNew && parseMeasurement(text) === referenceValues.get(key);
      return templateKeys.includes(key) || (text !== '' && !isCopied);
    });
    setValue('garmentType', garmentType, { shouldDirty: true });
    replaceFields(applyTemplate(garmentType, keptFields));
  }

  function changeUnit(nextUnit: MeasurementUnit): void {
    if (nextUnit === unit) return;
    setValue('unit', nextUnit, { shouldDirty: true });
    replaceFields(fields.map((field) => convertField(field, unit, nextUnit)));
  }

  function copyReference(): void {
    const copiedFields = [...referenceValues].map(([key, value]) => buildField(key, formatMeasurement(value, unit)));
    replaceFields(applyTemplate(getValues('garmentType'), copiedFields));
  }

  return (
    <>
      <GarmentChoice control={control} onChange={changeGarment} onTextFocus={keypad.deactivate} />
      <SegmentedTabs label="Unit" options={UNIT_OPTIONS} value={unit} onChange={changeUnit} />
      {isNew && reference && keypad.activeIndex === null && fields.every((field) => !field.text) && (
        <Button
          label={`Copy from ${formatSetDate(reference, today)}`}
          icon="copy-outline"
          variant="tinted"
          onPress={copyReference}
        />
      )}
      <RowsCard>
        {rows.map(({ id, key }, index) => (
          <MeasurementRow
            key={id}
            {...{ control, keypad, index, unit }}
            label={formatFieldName(key)}
            previousValue={referenceValues.get(key)}
          />
        ))}
      </RowsCard>
      <TextButton icon="add" label="Add a measurement" onPress={() => setIsAddingField(true)} />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Posture, ease, anything the tailor should know"
        multiline
        isRaised
        onFocus={keypad.deactivate}
      />
      {isAddingField && (
        <AddFieldSheet
          existingKeys={fields.map((field) => field.key)}
          onAdd={(key) => {
            append(buildField(key));
            keypad.activateField(fields.length);
          }}
          onClose={() => setIsAddingField(false)}
        />
      )}
    </>
  );
}
