import { type ReactElement, useState } from 'react';

import { useDevice } from '@/contexts/ServicesContext';
import { useToday } from '@/hooks/useClock';
import type { DateTimePickerProps } from '@/services/types';
import { formatDate, formatTime } from '@/utils/dates';

import { PickerField, type PickerFieldProps } from './PickerField';

export interface DateFieldProps
  extends Omit<PickerFieldProps, 'text' | 'onPress'>, Pick<DateTimePickerProps, 'minDate' | 'maxDate'> {
  mode?: DateTimePickerProps['mode'];
  /** "YYYY-MM-DD" or "HH:mm". */
  value: string | null;
  onChange(value: string): void;
}

/** Opens the phone's own date or time picker. */
export function DateField({
  mode = 'date',
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DateTimePicker } = useDevice();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = (text: string) =>
    mode === 'time'
      ? formatTime(text)
      : formatDate(text, text.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'withYear');

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        text={value ? formatValue(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          {...{ mode, minDate, maxDate }}
          label={fieldProps.label}
          value={value || (mode === 'date' ? today : '11:00')}
          onSelect={(selected) => {
            setIsOpen(false);
            onChange(selected);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
