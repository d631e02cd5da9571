import { useEffect, useMemo } from 'react';

import { useToday } from '@/hooks/useClock';
import { type Pages, useOlderRecords } from '@/hooks/usePages';
import { useAppSelector } from '@/hooks/useStore';
import { selectAppointmentsByDate } from '@/store/selectors/appointments';
import type { Appointment } from '@/types';
import { listWeekDates } from '@/utils/calendarLayout';
import { countDaysBetween } from '@/utils/dates';

/** `WORKING_SET_AGE` of server/sync/registry.py. */
const WORKING_SET_DAY_COUNT = 60;

export interface CalendarDay {
  date: string;
  appointments: Appointment[];
}

/** Returns the week around `date`, for one staff member or for all. A week outside the working set is fetched. */
export function useCalendarWeek(date: string, staffId: string | null): { days: CalendarDay[]; pages: Pages<unknown> } {
  const today = useToday();
  const appointmentsByDate = useAppSelector(selectAppointmentsByDate);
  const dates = useMemo(() => listWeekDates(date), [date]);

  const isOlder = dates.some((weekDate) => countDaysBetween(weekDate, today) >= WORKING_SET_DAY_COUNT);
  const pages = useOlderRecords('appointments', isOlder ? { from: dates[0], to: dates.at(-1) } : null);
  useEffect(() => {
    if (pages.hasMore && !pages.isLoading && !pages.failure) pages.loadMore();
  }, [pages]);

  const days = useMemo(
    () =>
      dates.map((weekDate) => ({
        date: weekDate,
        appointments: (appointmentsByDate[weekDate] ?? []).filter((row) => !staffId || row.staffId === staffId),
      })),
    [appointmentsByDate, dates, staffId],
  );
  return { days, pages };
}
