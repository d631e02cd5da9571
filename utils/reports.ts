import { Big, type BigSource } from 'big.js';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { subMonths } from 'date-fns/subMonths';

import type { CsvExportName, DateRange } from '@/types/reports';

import {
  formatDate,
  formatFinancialYear,
  getFinancialStartYear,
  formatPastDate,
  shiftDate,
  transformDate,
} from './dates';

export type RangePreset = 'today' | 'thisWeek' | 'thisMonth' | 'lastMonth' | 'sixMonths' | 'thisYear' | 'lastYear';

function getMonthStart(today: string, monthsBack: number): string {
  return transformDate(today, (date) => subMonths(startOfMonth(date), monthsBack));
}

/** A period that is still running ends today. */
export function buildRangePresets(today: string): Record<RangePreset, { label: string; range: DateRange }> {
  const startYear = getFinancialStartYear(today);
  const weekStart = transformDate(today, (date) => startOfWeek(date, { weekStartsOn: 1 }));
  const monthStart = getMonthStart(today, 0);
  return {
    today: { label: 'Today', range: { from: today, to: today } },
    thisWeek: { label: 'This week', range: { from: weekStart, to: today } },
    thisMonth: { label: 'This month', range: { from: monthStart, to: today } },
    lastMonth: { label: 'Last month', range: { from: getMonthStart(today, 1), to: shiftDate(monthStart, -1) } },
    sixMonths: { label: '6 months', range: { from: getMonthStart(today, 5), to: today } },
    thisYear: { label: `FY ${formatFinancialYear(startYear)}`, range: { from: `${startYear}-04-01`, to: today } },
    lastYear: {
      label: `FY ${formatFinancialYear(startYear - 1)}`,
      range: { from: `${startYear - 1}-04-01`, to: `${startYear}-03-31` },
    },
  };
}

/** Returns "1 Aug 2026 to 10 Jan 2027", "1 Jan to 10 Jan 2027" or "10 Jan 2027". */
export function formatDateRange({ from, to }: DateRange): string {
  const lastDay = formatDate(to, 'withYear');
  return from === to ? lastDay : `${formatPastDate(from, to)} to ${lastDay}`;
}

const COMPACT_UNITS = [
  { suffix: 'Cr', size: 10_000_000 },
  { suffix: 'L', size: 100_000 },
  { suffix: 'K', size: 1000 },
];

/** Returns "₹850", "₹12.5K", "₹4.8L" or "₹1.2Cr". */
export function formatCompactRupees(amount: BigSource): string {
  const value = new Big(amount);
  // Rounding first makes 99,990 read as 1L rather than 100K.
  const magnitude = value.abs().round(0).prec(3);
  const unit = COMPACT_UNITS.find(({ size }) => magnitude.gte(size));
  const figure = unit ? `${value.abs().div(unit.size).round(1).toFixed()}${unit.suffix}` : magnitude.toFixed();
  return `${value.lt(0) ? '−' : ''}₹${figure}`;
}

/** Returns a function that gives a value's share of the largest of `values`, from 0 to 1. */
export function buildBarScale(values: readonly BigSource[]): (value: BigSource) => number {
  const maximum = values.reduce<Big>((largest, value) => (largest.lt(value) ? new Big(value) : largest), new Big(0));
  return (value) => (maximum.gt(0) ? Math.max(new Big(value).div(maximum).toNumber(), 0) : 0);
}

/** The client list is not limited to a range, so its name carries `today`. */
export function buildExportFileName(name: CsvExportName, { from, to }: DateRange, today: string): string {
  if (name === 'clients') return `${name}-${today}.csv`;
  return `${name}-${from === to ? to : `${from}-to-${to}`}.csv`;
}
