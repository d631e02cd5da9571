import { formatShortDueDate } from './tasks';

test.each([
  ['2027-01-08', '2 days late'],
  ['2027-01-10', 'due today'],
  ['2027-01-16', 'due Sat'],
  ['2027-01-17', 'due 17 Jan'],
])('formatShortDueDate formats %s as "%s" on Sunday 10 January 2027', (dueDate, expected) => {
  expect(formatShortDueDate(dueDate, '2027-01-10')).toBe(expected);
});
