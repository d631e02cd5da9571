import { listQuickDeadlines } from './deadlines';

test.each([
  ['2027-01-13', ['2027-01-16', '2027-01-20', '2027-01-23', '2027-01-30']],
  ['2027-01-14', ['2027-01-23', '2027-01-27', '2027-01-30', '2027-02-06']],
])('starts the tiles of %s on the first Saturday at least three days away', (today, expected) => {
  expect(listQuickDeadlines(today, '')).toEqual(expected);
});

test.each([
  ['2027-01-02', ['2027-01-02', '2027-01-20', '2027-01-23', '2027-01-30']],
  ['2027-01-21', ['2027-01-16', '2027-01-21', '2027-01-23', '2027-01-30']],
  ['2027-03-01', ['2027-01-16', '2027-01-20', '2027-01-23', '2027-03-01']],
])('puts the selected date %s in place of the nearest tile', (selected, expected) => {
  expect(listQuickDeadlines('2027-01-10', selected)).toEqual(expected);
});
