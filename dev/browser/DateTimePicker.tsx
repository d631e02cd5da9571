import { useRef } from 'react';

import { PickerDialog } from '@/services/device/PickerDialog';
import type { DateTimePickerProps } from '@/services/types';

const INPUT_STYLE = { height: 50, padding: '0 12px', font: '17px system-ui', colorScheme: 'light dark' };

export function DateTimePicker({ mode, value, minDate, maxDate, label, onSelect, onDismiss }: DateTimePickerProps) {
  const inputRef = useRef<HTMLInputElement>(null);

  function submitValue(): void {
    if (inputRef.current?.reportValidity()) onSelect(inputRef.current.value);
  }

  return (
    <PickerDialog title={label} onConfirm={submitValue} onDismiss={onDismiss}>
      <input
        ref={inputRef}
        type={mode}
        aria-label={label}
        defaultValue={value}
        min={minDate}
        max={maxDate}
        required
        style={INPUT_STYLE}
      />
    </PickerDialog>
  );
}
