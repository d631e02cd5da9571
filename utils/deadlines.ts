import { nextSaturday } from 'date-fns/nextSaturday';

import { sortByKey } from './collections';
import { countDaysBetween, shiftDate, transformDate } from './dates';

const MIN_LEAD_DAY_COUNT = 3;
/** Days after the first Saturday: that day, the Wednesday after it, and the next two Saturdays. */
const QUICK_DAY_OFFSETS = [0, 4, 7, 14];

/** Returns the dates of the deadline tiles, in order. A `selected` date that is not among them replaces the nearest. */
export function listQuickDeadlines(today: string, selected: string): string[] {
  const firstSaturday = transformDate(shiftDate(today, MIN_LEAD_DAY_COUNT - 1), nextSaturday);
  const dates = QUICK_DAY_OFFSETS.map((dayCount) => shiftDate(firstSaturday, dayCount));
  if (!selected) return dates;
  const [nearest] = sortByKey(dates, (date) => Math.abs(countDaysBetween(date, selected)));
  return dates.map((date) => (date === nearest ? selected : date));
}

export function formatDueCount(orderCount: number): string {
  return orderCount === 0 ? 'Free' : `${orderCount} due`;
}
