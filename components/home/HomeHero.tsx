import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { BookingSheet } from '@/components/appointments/BookingSheet';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { useNowMs, useToday } from '@/hooks/useClock';
import { useMembership, usePermission } from '@/hooks/useMembership';
import { useAppSelector } from '@/hooks/useStore';
import { selectAppointmentsOn } from '@/store/selectors/appointments';
import { selectOrdersByFilter } from '@/store/selectors/orders';
import { selectTaskLists } from '@/store/selectors/tasks';
import { heroColors } from '@/theme/tokens';
import { describeAppointmentDay, getGreeting } from '@/utils/home';
import { formatCount } from '@/utils/numbers';
import { hasPersonalTaskList } from '@/utils/tasks';
import { getFirstName } from '@/utils/text';

/** Returns the subtitle: the member's task count, today's appointments or the unpaid order count, by role. */
function useDaySummary(nowMs: number): string {
  const { member } = useMembership();
  const today = useToday();
  const canReadAppointments = usePermission('appointments.read');
  const appointments = useAppSelector((state) => selectAppointmentsOn(state, today));
  const taskCount = useAppSelector((state) => (hasPersonalTaskList(member) ? selectTaskLists(state).todo.length : 0));
  const unpaidCount = useAppSelector((state) => selectOrdersByFilter(state).unpaid.length);
  if (hasPersonalTaskList(member)) return taskCount > 0 ? `${formatCount(taskCount, 'task')} to do` : 'No tasks to do';
  if (canReadAppointments) return describeAppointmentDay(appointments, nowMs);
  return unpaidCount > 0 ? `${formatCount(unpaidCount, 'order')} with a balance to collect` : 'Nothing to collect';
}

export function HomeHero(): ReactElement {
  const { member } = useMembership();
  const nowMs = useNowMs();
  const summary = useDaySummary(nowMs);
  const canOrder = usePermission('orders.write');
  const canBook = usePermission('appointments.write');
  const [isBooking, setIsBooking] = useState(false);

  return (
    <>
      <Hero>
        <Column gap="none">
          <Text role="heading" variant="title" color={heroColors.text}>
            {`${getGreeting(nowMs)}, ${getFirstName(member.name)}`}
          </Text>
          <Text color={heroColors.text}>{summary}</Text>
        </Column>
        {(canOrder || canBook) && (
          <Row wrap gap="sm">
            {canOrder && (
              <Button compact label="New order" icon="add" variant="hero" onPress={() => router.push('/orders/new')} />
            )}
            {canBook && (
              <Button
                compact
                label="Book"
                icon="calendar-outline"
                variant="heroTinted"
                onPress={() => setIsBooking(true)}
              />
            )}
          </Row>
        )}
      </Hero>
      {isBooking && <BookingSheet onClose={() => setIsBooking(false)} />}
    </>
  );
}
