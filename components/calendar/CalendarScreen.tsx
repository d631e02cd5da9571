import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';

import { BookingSheet } from '@/components/appointments/BookingSheet';
import { RemindersNotice } from '@/components/appointments/RemindersNotice';
import type { BookingPrefill } from '@/components/appointments/useBookingForm';
import { PagesFooter } from '@/components/layout/PagesFooter';
import { ScreenFrame } from '@/components/layout/Screen';
import { Chip } from '@/components/ui/Chips';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useToday } from '@/hooks/useClock';
import { usePermission } from '@/hooks/useMembership';
import { useAppSelector } from '@/hooks/useStore';
import { selectStaffName } from '@/store/selectors/appointments';
import { DAYS_PER_WEEK } from '@/utils/calendarLayout';
import { formatDate, shiftDate } from '@/utils/dates';
import { joinParts } from '@/utils/text';

import { GoToDateButton, StaffFilterButton } from './CalendarActions';
import { DayView } from './DayView';
import { useCalendarWeek } from './useCalendarWeek';
import { WeekStrip } from './WeekStrip';
import { WeekView } from './WeekView';

type CalendarView = 'day' | 'week';

const VIEW_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;

export function CalendarScreen(): ReactElement {
  const today = useToday();
  const canBook = usePermission('appointments.write');
  const [view, setView] = useState<CalendarView>('day');
  // Null follows today, so a calendar that stays open overnight moves on.
  const [pinnedDate, setPinnedDate] = useState<string | null>(null);
  const [staffId, setStaffId] = useState<string | null>(null);
  const [prefill, setPrefill] = useState<BookingPrefill | null>(null);
  const staffName = useAppSelector((state) => staffId && selectStaffName(state, staffId));

  // The tab stays mounted, so the parameter is cleared once applied and a later link applies it again.
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  useFocusEffect(
    useCallback(() => {
      if (filter !== 'today') return;
      setView('day');
      setPinnedDate(null);
      setStaffId(null);
      router.setParams({ filter: undefined });
    }, [filter]),
  );

  const date = pinnedDate ?? today;
  const { days, pages } = useCalendarWeek(date, staffId);
  const day = days.find((weekDay) => weekDay.date === date);
  const isComplete = !pages.isLoading && !pages.failure;
  const selectDate = (selectedDate: string) => setPinnedDate(selectedDate === today ? null : selectedDate);
  const openDay = (selectedDate: string) => {
    selectDate(selectedDate);
    setView('day');
  };
  const openBooking = useCallback(
    (fields: BookingPrefill) => setPrefill({ staffId: staffId ?? undefined, ...fields }),
    [staffId],
  );

  return (
    <ScreenFrame
      title="Calendar"
      subtitle={joinParts(staffName, formatDate(date, 'month'))}
      actions={
        <>
          <StaffFilterButton staffId={staffId} onChange={setStaffId} />
          <GoToDateButton date={date} onChange={selectDate} />
        </>
      }
      toolbar={
        <>
          <Row gap="sm">
            <Column fill>
              <SegmentedTabs<CalendarView> label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
            </Column>
            {date !== today && <Chip label="Today" onPress={() => selectDate(today)} />}
            <Row gap="none">
              <IconButton
                icon="chevron-back"
                label="Previous week"
                onPress={() => selectDate(shiftDate(date, -DAYS_PER_WEEK))}
              />
              <IconButton
                icon="chevron-forward"
                label="Next week"
                onPress={() => selectDate(shiftDate(date, DAYS_PER_WEEK))}
              />
            </Row>
          </Row>
          {view === 'day' && <WeekStrip days={days} selectedDate={date} onSelect={selectDate} />}
          <RemindersNotice />
          <PagesFooter pages={pages} />
        </>
      }
      fab={canBook && { label: 'Book', onPress: () => openBooking({ date: date > today ? date : today }) }}
    >
      {view === 'day' && day ? (
        <DayView
          key={`${date}/${staffId}`}
          day={day}
          staffId={staffId}
          isComplete={isComplete}
          onBook={canBook ? openBooking : undefined}
        />
      ) : (
        <WeekView key={date} days={days} isComplete={isComplete} onOpenDay={openDay} />
      )}
      {prefill && (
        <BookingSheet
          prefill={prefill}
          onSaved={(booking) => selectDate(booking.date)}
          onClose={() => setPrefill(null)}
        />
      )}
    </ScreenFrame>
  );
}
