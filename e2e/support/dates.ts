import { buildInstant, getIndiaDate as getCurrentIndiaDate, shiftDate } from '@/utils/dates';

/** Returns the date dayOffset days from today in India, as YYYY-MM-DD. */
export function getIndiaDate(dayOffset = 0): string {
  return shiftDate(getCurrentIndiaDate(), dayOffset);
}

/** Returns the ISO datetime of time (HH:mm, India time) on the day dayOffset days from today. */
export function getIndiaDateTime(dayOffset: number, time: string): string {
  return buildInstant(getIndiaDate(dayOffset), time);
}
