import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { applyKeypadKey } from '@/utils/measurements';

import type { MeasurementForm } from './measurementSchema';

export interface Keypad {
  /** The index of the field that receives the keys, or null while the keypad is closed. */
  activeIndex: number | null;
  activateField(index: number): void;
  pressKey(key: string): void;
  /** Closes the keypad after the last field. */
  moveToNextField(): void;
  /** Hides the keypad and leaves the focus alone, for when another input has taken it. */
  deactivate(): void;
  close(): void;
  /** What Android's back button does while the keypad is open, as it would for the system keyboard. */
  onBack?(): void;
}

/** Connects the fraction keypad to the form's measurement fields. */
export function useKeypad(form: MeasurementForm): Keypad {
  const [activeIndex, setActiveIndex] = useState<number | null>(null);
  const isFirstKey = useRef(true);

  function activateField(index: number): void {
    isFirstKey.current = true;
    setActiveIndex(index);
  }

  function close(): void {
    setActiveIndex(null);
    Keyboard.dismiss();
  }

  return {
    activeIndex,
    activateField,
    close,
    onBack: activeIndex === null ? undefined : close,
    deactivate: () => setActiveIndex(null),
    pressKey(key) {
      if (activeIndex === null) return;
      const name = `fields.${activeIndex}.text` as const;
      form.setValue(name, applyKeypadKey(form.getValues(name), key, isFirstKey.current), { shouldDirty: true });
      form.clearErrors(name);
      isFirstKey.current = false;
    },
    moveToNextField() {
      const nextIndex = (activeIndex ?? -1) + 1;
      if (nextIndex >= form.getValues('fields').length) return close();
      activateField(nextIndex);
      form.setFocus(`fields.${nextIndex}.text`);
    },
  };
}
