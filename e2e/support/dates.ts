import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

const INDIA_OFFSET = '+05:30';

/** Returns the date dayOffset days from today in India, as YYYY-MM-DD. */
export function getIndiaDate(dayOffset = 0): string {
  return format(addDays(TZDate.tz(INDIA_OFFSET), dayOffset), 'yyyy-MM-dd');
}

/** Returns the ISO datetime of time (HH:mm, India time) on the day dayOffset days from today. */
export function getIndiaDateTime(dayOffset: number, time: string): string {
  return `${getIndiaDate(dayOffset)}T${time}:00${INDIA_OFFSET}`;
}
