/**
 * Dates and times in India, whatever the phone's time zone.
 *
 * A date is "YYYY-MM-DD", a time is "HH:mm", and an instant is an ISO string or epoch milliseconds. India's offset is
 * fixed, so conversion is one addition and needs no Intl, whose time zone support on Hermes varies by OS.
 */
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export type Instant = string | number;

export const MINUTE_MS = 60_000;
const INDIA_OFFSET_MS = 330 * MINUTE_MS;

export function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

function toIndiaIsoString(instant: Instant): string {
  return new Date(toEpochMs(instant) + INDIA_OFFSET_MS).toISOString();
}

export function getIndiaDate(instant: Instant = Date.now()): string {
  return toIndiaIsoString(instant).slice(0, 10);
}

export function getIndiaTime(instant: Instant): string {
  return toIndiaIsoString(instant).slice(11, 16);
}

/** Returns the instant in the server's notation, so that instants from both sides sort as strings. */
export function toTimestamp(instant: Instant): string {
  return toIndiaIsoString(instant).replace('Z', '+05:30');
}

export function buildInstant(date: string, time: string): string {
  return `${date}T${time}:00+05:30`;
}

/** Applies a date-fns calendar function, such as `startOfMonth`, to a date. */
export function transformDate(date: string, transform: (value: Date) => Date): string {
  return format(transform(parseISO(date)), 'yyyy-MM-dd');
}

export function shiftDate(date: string, dayCount: number): string {
  return transformDate(date, (value) => addDays(value, dayCount));
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

/** Returns the year in which the financial year of `date` starts, on 1 April. */
export function getFinancialStartYear(date: string): number {
  return Number(date.slice(0, 4)) - (date.slice(5) < '04-01' ? 1 : 0);
}

/** Returns "26-27" for 2026. */
export function formatFinancialYear(startYear: number): string {
  return `${String(startYear).slice(2)}-${String(startYear + 1).slice(2)}`;
}

const DATE_PATTERNS = {
  weekday: 'EEE, d MMM',
  long: 'EEEE, d MMMM',
  short: 'd MMM',
  withYear: 'd MMM yyyy',
  month: 'MMMM yyyy',
  monthName: 'MMM',
  weekdayName: 'EEE',
  dayNumber: 'd',
};

/** Returns "Thu, 14 Jan" by default. */
export function formatDate(date: string, style: keyof typeof DATE_PATTERNS = 'weekday'): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

/** Returns "14 Jan", with the year if it differs from today's. */
export function formatPastDate(date: string, today: string): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');
}

/** Returns "11:30 am" for "11:30". */
export function formatTime(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3, 5)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** Returns "Thu, 14 Jan, 11:30 am". */
export function formatInstant(instant: Instant): string {
  return `${formatDate(getIndiaDate(instant))}, ${formatTime(getIndiaTime(instant))}`;
}

/** Returns "2 days late", "Due today", "Due tomorrow" or "Due Thu, 14 Jan". */
export function formatDueDate(dueDate: string, today: string): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return `${-dayCount} ${dayCount === -1 ? 'day' : 'days'} late`;
  return ['Due today', 'Due tomorrow'][dayCount] ?? `Due ${formatDate(dueDate)}`;
}
