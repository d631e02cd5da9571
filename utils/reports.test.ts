import { buildBarScale, buildExportFileName, buildRangePresets, formatCompactRupees, formatDateRange } from './reports';

describe('buildRangePresets', () => {
  test.each([
    ['today', '2027-01-10', '2027-01-10'],
    ['thisWeek', '2027-01-04', '2027-01-10'],
    ['thisMonth', '2027-01-01', '2027-01-10'],
    ['lastMonth', '2026-12-01', '2026-12-31'],
    ['sixMonths', '2026-08-01', '2027-01-10'],
    ['thisYear', '2026-04-01', '2027-01-10'],
    ['lastYear', '2025-04-01', '2026-03-31'],
  ] as const)('%s runs from %s to %s on Sunday 10 January 2027', (preset, from, to) => {
    expect(buildRangePresets('2027-01-10')[preset].range).toEqual({ from, to });
  });

  test.each([
    ['2027-03-31', 'FY 26-27'],
    ['2027-04-01', 'FY 27-28'],
  ])('%s belongs to %s', (today, expectedLabel) => {
    expect(buildRangePresets(today).thisYear.label).toBe(expectedLabel);
  });

  test('ends last month on a leap day', () => {
    expect(buildRangePresets('2028-03-31').lastMonth.range).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  });
});

test.each([
  ['2027-01-10', '10 Jan 2027'],
  ['2027-01-01', '1 Jan to 10 Jan 2027'],
  ['2026-08-01', '1 Aug 2026 to 10 Jan 2027'],
])('formatDateRange formats the range from %s as %s', (from, expected) => {
  expect(formatDateRange({ from, to: '2027-01-10' })).toBe(expected);
});

test.each([
  ['0.00', '₹0'],
  ['849.60', '₹850'],
  ['999.50', '₹1K'],
  ['12500.00', '₹12.5K'],
  ['99990.00', '₹1L'],
  ['482000.00', '₹4.8L'],
  ['12000000.00', '₹1.2Cr'],
  ['-1500.00', '−₹1.5K'],
])('formatCompactRupees formats %s as %s', (amount, expected) => {
  expect(formatCompactRupees(amount)).toBe(expected);
});

describe('buildBarScale', () => {
  test('scales to the largest value and clamps a negative one to 0', () => {
    const values = ['200.00', '50.00', '-700.00'];
    expect(values.map(buildBarScale(values))).toEqual([1, 0.25, 0]);
  });

  test('returns 0 when no value is positive', () => {
    expect(buildBarScale(['0.00'])('0.00')).toBe(0);
  });
});

test.each([
  ['payments', '2026-12-01', 'payments-2026-12-01-to-2026-12-31.csv'],
  ['payments', '2026-12-31', 'payments-2026-12-31.csv'],
  ['clients', '2026-12-01', 'clients-2027-01-10.csv'],
] as const)('buildExportFileName names %s from %s as %s', (name, from, expected) => {
  expect(buildExportFileName(name, { from, to: '2026-12-31' }, '2027-01-10')).toBe(expected);
});
