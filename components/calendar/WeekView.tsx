import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppointmentRow } from '@/components/appointments/AppointmentRow';
import { useRefreshControl } from '@/components/layout/Screen';
import { RowsCard } from '@/components/ui/Card';
import { FAB_CLEARANCE } from '@/components/ui/Fab';
import { Column } from '@/components/ui/Flex';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useToday } from '@/hooks/useClock';
import { spacing } from '@/theme/tokens';
import type { Appointment } from '@/types';
import { isAppointmentActive } from '@/utils/appointments';
import { formatDate, getIndiaDate } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

import type { CalendarDay } from './useCalendarWeek';
import { WeekOverview } from './WeekOverview';

interface WeekViewProps {
  days: readonly CalendarDay[];
  /** False while an older week is loading or could not be fetched, when an empty day proves nothing. */
  isComplete: boolean;
  onOpenDay(date: string): void;
}

/** The week's overview above its agenda, which stays readable however many appointments overlap. */
export function WeekView({ days, isComplete, onOpenDay }: WeekViewProps): ReactElement {
  const today = useToday();
  const describeDay = (appointments: Appointment[]) => {
    if (appointments.length === 0) return isComplete ? 'Nothing booked' : 'Not loaded yet';
    const activeCount = appointments.filter(isAppointmentActive).length;
    return activeCount > 0 ? formatCount(activeCount, 'appointment') : undefined;
  };
  const renderDay = ({ item: { date, appointments } }: { item: CalendarDay }) => (
    <Column style={styles.day}>
      <SectionTitle title={joinParts(date === today && 'Today', formatDate(date))} note={describeDay(appointments)} />
      {appointments.length > 0 && (
        <RowsCard>
          {appointments.map((row) => (
            <AppointmentRow key={row.id} appointment={row} showDate={getIndiaDate(row.start) !== date} />
          ))}
        </RowsCard>
      )}
    </Column>
  );

  return (
    <RecyclingList
      data={days}
      keyExtractor={(day) => day.date}
      renderItem={renderDay}
      ListHeaderComponent={<WeekOverview days={days} onSelect={onOpenDay} />}
      refreshControl={useRefreshControl()}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: FAB_CLEARANCE },
  day: { paddingTop: spacing.lg },
});
