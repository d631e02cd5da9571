import { formatDueDate, formatInstant, formatTime, getIndiaDate, shiftDate, toTimestamp } from './dates';

test.each([
  ['2027-03-31T18:29:59Z', '2027-03-31'],
  ['2027-03-31T18:30:00Z', '2027-04-01'],
])('getIndiaDate of %s is %s', (instant, expected) => {
  expect(getIndiaDate(instant)).toBe(expected);
});

test('toTimestamp uses the offset of India', () => {
  expect(toTimestamp('2027-01-10T01:00:00-05:00')).toBe('2027-01-10T11:30:00.000+05:30');
});

test('formatInstant shows India time', () => {
  expect(formatInstant('2027-01-14T06:00:00Z')).toBe('Thu, 14 Jan, 11:30 am');
});

test.each([
  ['00:05', '12:05 am'],
  ['12:00', '12:00 pm'],
  ['14:30', '2:30 pm'],
])('formatTime shows %s as %s', (time, expected) => {
  expect(formatTime(time)).toBe(expected);
});

test('shiftDate crosses the end of a leap February', () => {
  expect(shiftDate('2028-02-28', 2)).toBe('2028-03-01');
});

test.each([
  ['2027-01-08', '2 days late'],
  ['2027-01-09', '1 day late'],
  ['2027-01-10', 'Due today'],
  ['2027-01-11', 'Due tomorrow'],
  ['2027-01-14', 'Due Thu, 14 Jan'],
])('formatDueDate shows %s as %j on 10 January', (dueDate, expected) => {
  expect(formatDueDate(dueDate, '2027-01-10')).toBe(expected);
});
