import { type RefCallback, useCallback } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import type { View } from 'react-native';

import { useRevealView } from '@/components/ui/ScrollArea';

/** The props that bind a field to the form value at `name`, whose type is `Value`. */
export interface FieldBinding<Values extends FieldValues, Value> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, Value>;
}

interface PickedField<Value> {
  value: Value;
  onChange(value: Value): void;
  error: string | undefined;
  /** Attach it to the field's frame. A failed submit then scrolls the field into sight. */
  ref: RefCallback<View>;
}

/** Binds a field that has no text input to focus. */
export function usePickedField<Values extends FieldValues, Value>({
  control,
  name,
}: FieldBinding<Values, Value>): PickedField<Value> {
  const { field, fieldState } = useController({ control, name });
  const revealView = useRevealView();
  const registerRef = field.ref;
  const ref = useCallback<RefCallback<View>>(
    (view) => {
      if (view) registerRef({ focus: () => revealView?.(view) });
    },
    [registerRef, revealView],
  );
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message, ref };
}
