import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { FormQuantityField } from '@/components/forms/TextFields';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { formatDuration } from '@/utils/appointments';

import type { BookingForm } from './useBookingForm';

const PRESETS = [15, 30, 45, 60].map((durationMin) => ({
  value: String(durationMin),
  label: formatDuration(durationMin),
}));
const CUSTOM_OPTION = { value: 'custom', label: 'Other' };

export function DurationField({ form: { control, setValue } }: { form: BookingForm }): ReactElement {
  const duration = useWatch({ control, name: 'durationMin' });
  const [isCustom, setIsCustom] = useState(!PRESETS.some(({ value }) => value === duration));
  const selectOption = (value: string) => {
    setIsCustom(value === CUSTOM_OPTION.value);
    if (value !== CUSTOM_OPTION.value) setValue('durationMin', value, { shouldDirty: true, shouldValidate: true });
  };
  return (
    <>
      <SegmentedTabs
        label="Duration"
        options={[...PRESETS, CUSTOM_OPTION]}
        value={isCustom ? CUSTOM_OPTION.value : duration}
        onChange={selectOption}
      />
      {isCustom && (
        <FormQuantityField
          control={control}
          name="durationMin"
          label="Minutes"
          hint="From 15 minutes to 4 hours (240)"
          inputMode="numeric"
          suffix="min"
        />
      )}
    </>
  );
}
