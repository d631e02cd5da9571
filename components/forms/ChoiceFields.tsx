import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ChipGroup, type Option } from '@/components/ui/Chips';
import { DateField, type DateFieldProps } from '@/components/ui/DateField';
import { FieldFrame, type FieldFrameProps } from '@/components/ui/FieldFrame';
import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import { PickerField, type PickerFieldProps } from '@/components/ui/PickerField';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { SwitchRow, type SwitchRowProps } from '@/components/ui/SwitchRow';

import { type FieldBinding, usePickedField } from './usePickedField';

type ChoiceFieldProps<Values extends FieldValues, Value> = FieldBinding<Values, Value | null> &
  Omit<FieldFrameProps, 'error'> & { options: readonly Option<Value>[] };

export function FormChipsField<Values extends FieldValues, Value extends string | number>({
  control,
  name,
  options,
  ...frameProps
}: ChoiceFieldProps<Values, Value>): ReactElement {
  const { value, onChange, error, ref } = usePickedField<Values, Value | null>({ control, name });
  return (
    <FieldFrame {...frameProps} ref={ref} error={error}>
      <ChipGroup<Value> wrap label={frameProps.label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

export function FormSegmentedField<Values extends FieldValues, Value extends string>({
  control,
  name,
  options,
  ...frameProps
}: ChoiceFieldProps<Values, Value>): ReactElement {
  const { value, onChange, error, ref } = usePickedField<Values, Value | null>({ control, name });
  return (
    <FieldFrame {...frameProps} ref={ref} error={error}>
      <SegmentedTabs<Value> label={frameProps.label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

type FormSelectFieldProps<Values extends FieldValues, Value> = FieldBinding<Values, Value | null> &
  Omit<PickerFieldProps, 'text' | 'onPress' | 'error' | 'ref'> & { options: readonly SheetOption<Value>[] };

/** To let the user clear the field, include an option whose value is null. */
export function FormSelectField<Values extends FieldValues, Value extends string | number | null>({
  control,
  name,
  options,
  ...fieldProps
}: FormSelectFieldProps<Values, Value>): ReactElement {
  const { value, onChange, error, ref } = usePickedField<Values, Value | null>({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label;
  return (
    <>
      <PickerField {...fieldProps} ref={ref} error={error} text={text} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet<Value | null>
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function FormDateField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FieldBinding<Values, string | null> & Omit<DateFieldProps, 'value' | 'onChange' | 'ref'>): ReactElement {
  const field = usePickedField<Values, string | null>({ control, name });
  return <DateField {...fieldProps} {...field} error={field.error ?? fieldProps.error} />;
}

export function FormSwitchField<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: FieldBinding<Values, boolean> & Omit<SwitchRowProps, 'value' | 'onChange'>): ReactElement {
  const { value, onChange } = usePickedField<Values, boolean>({ control, name });
  return <SwitchRow {...rowProps} value={value} onChange={onChange} />;
}
