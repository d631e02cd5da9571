import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/forms/TextFields';
import { ChipGroup } from '@/components/ui/Chips';
import { GARMENT_TYPES } from '@/constants/garments';

import type { MeasurementForm } from './measurementSchema';

const OTHER = 'Other';
const CHOICES: readonly string[] = [...GARMENT_TYPES, OTHER];
const OPTIONS = CHOICES.map((value) => ({ value, label: value }));

interface GarmentChoiceProps {
  control: MeasurementForm['control'];
  onChange(garmentType: string): void;
  onTextFocus(): void;
}

/** Chips for the garment types, and a text field for any other garment. */
export function GarmentChoice({ control, onChange, onTextFocus }: GarmentChoiceProps): ReactElement {
  const garmentType = useWatch({ control, name: 'garmentType' });
  const [choice, setChoice] = useState(CHOICES.includes(garmentType) ? garmentType : OTHER);

  function selectChoice(value: string): void {
    if (value === choice) return;
    setChoice(value);
    onChange(value === OTHER ? '' : value);
  }

  return (
    <>
      <ChipGroup label="Garment to measure" options={OPTIONS} value={choice} onChange={selectChoice} />
      {choice === OTHER && (
        <FormTextField
          control={control}
          name="garmentType"
          label="Garment name"
          placeholder="Jacket, skirt, frock"
          isRaised
          onChangeText={onChange}
          onFocus={onTextFocus}
        />
      )}
    </>
  );
}
