import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

import type { FieldBinding } from './usePickedField';

type FormTextFieldProps<Values extends FieldValues> = FieldBinding<Values, string> &
  Omit<TextFieldProps, 'value' | 'error' | 'ref'>;

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  onChangeText,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const handleChange = (text: string) => {
    onChange(text);
    onChangeText?.(text);
  };
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={handleChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormAmountField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactElement {
  return <FormTextField prefix="₹" inputMode="decimal" selectTextOnFocus {...props} />;
}

export function FormQuantityField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactElement {
  return <FormTextField inputMode="decimal" selectTextOnFocus {...props} />;
}

export function FormEmailField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactElement {
  return <FormTextField icon="mail-outline" inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function FormPasswordField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactElement {
  return (
    <FormTextField icon="lock-closed-outline" secureTextEntry autoCapitalize="none" autoCorrect={false} {...props} />
  );
}
