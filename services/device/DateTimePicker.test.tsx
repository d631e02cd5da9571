import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const onSelect = jest.fn();
const onDismiss = jest.fn();

function buildPicker(props = {}) {
  return (
    <DateTimePicker
      mode="date"
      value="2027-01-14"
      label="Deadline"
      onSelect={onSelect}
      onDismiss={onDismiss}
      {...props}
    />
  );
}

function getNativeProps() {
  return jest.mocked(Platform.OS === 'android' ? DateTimePickerAndroid.open : NativePicker).mock.lastCall[0];
}

function confirmDate(date) {
  act(() => getNativeProps().onValueChange({}, date));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test.each([
  [{ value: '2027-01-14' }, new Date(2027, 0, 14, 12)],
  [{ value: '2027-01-14', minDate: '2027-01-20' }, new Date(2027, 0, 20, 12)],
  [{ value: '2027-01-14', maxDate: '2027-01-10' }, new Date(2027, 0, 10, 12)],
  [{ mode: 'time', value: '23:30' }, new Date(2001, 0, 17, 23, 30)],
])('displays %j without a time zone conversion', (props, expectedDate) => {
  render(buildPicker(props));

  expect(getNativeProps().value).toEqual(expectedDate);
});

test.each([
  ['date', '2027-01-14', '2027-02-01'],
  ['time', '11:30', '00:05'],
])('returns the displayed %s', (mode, value, expectedValue) => {
  render(buildPicker({ mode, value }));

  confirmDate(new Date(2027, 1, 1, 0, 5));

  expect(onSelect.mock.calls).toEqual([[expectedValue]]);
});

test('selects nothing when cancelled', () => {
  render(buildPicker());

  if (Platform.OS === 'android') getNativeProps().onDismiss();
  else fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onSelect).not.toHaveBeenCalled();
});

test('calls the latest onSelect after a re-render', () => {
  const latestOnSelect = jest.fn();
  render(buildPicker());

  screen.rerender(buildPicker({ onSelect: latestOnSelect }));
  confirmDate(new Date(2027, 1, 1));

  expect(latestOnSelect).toHaveBeenCalledWith('2027-02-01');
  expect(DateTimePickerAndroid.dismiss).not.toHaveBeenCalled();
});
