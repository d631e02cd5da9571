import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet, useColorScheme } from 'react-native';

import { themes } from '@/theme/tokens';

import type { DateTimePickerProps } from '../types';
import { PickerDialog } from './PickerDialog';

// The picker displays a Date's local fields. India's date and time are copied into those fields and read back
// unconverted, so the phone's time zone has no effect. A time uses a mid-January date, clear of
// daylight-saving transitions.
const TIME_REFERENCE_DATE = '2001-01-17';

function buildNativeProps({ mode, value, minDate, maxDate }: DateTimePickerProps) {
  if (mode === 'time') return { mode, value: parseISO(`${TIME_REFERENCE_DATE}T${value}`) };

  // iOS displays an out-of-range value as the nearest limit without reporting a change, so it is clamped here.
  let date = value;
  if (minDate && date < minDate) date = minDate;
  if (maxDate && date > maxDate) date = maxDate;
  return {
    mode,
    value: parseISO(`${date}T12:00`),
    minimumDate: minDate ? parseISO(`${minDate}T00:00`) : undefined,
    maximumDate: maxDate ? parseISO(`${maxDate}T23:59`) : undefined,
  };
}

function formatSelection(date: Date, mode: DateTimePickerProps['mode']): string {
  return lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

function AndroidPicker(props: DateTimePickerProps) {
  const { mode } = props;
  const selectDate = useEffectEvent((date: Date) => props.onSelect(formatSelection(date, mode)));
  const dismissDialog = useEffectEvent(() => props.onDismiss());
  // Opening again on a re-render would reset the user's selection.
  const [nativeProps] = useState(() => buildNativeProps(props));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...nativeProps,
      is24Hour: false,
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => dismissDialog(),
      onError: () => dismissDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(nativeProps.mode);
  }, [nativeProps]);

  return null;
}

function IosPicker(props: DateTimePickerProps) {
  const { mode, label, onSelect, onDismiss } = props;
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const nativeProps = buildNativeProps(props);
  const [selection, setSelection] = useState(nativeProps.value);

  return (
    <PickerDialog title={label} onConfirm={() => onSelect(formatSelection(selection, mode))} onDismiss={onDismiss}>
      <NativePicker
        {...nativeProps}
        value={selection}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale="en-IN"
        themeVariant={themeName}
        accentColor={themes[themeName].brand}
        accessibilityLabel={label}
        style={styles.picker}
        onValueChange={(_event, date) => setSelection(date)}
      />
    </PickerDialog>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
