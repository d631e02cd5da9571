import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppointmentRow } from '@/components/appointments/AppointmentRow';
import { OrderRow } from '@/components/orders/OrderRow';
import { TaskCard } from '@/components/production/TaskCard';
import { useTapLock } from '@/components/production/useTapLock';
import { Card, RowsCard } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import type { TextButtonProps } from '@/components/ui/TextButton';
import { useNowMs, useToday } from '@/hooks/useClock';
import { useAppSelector } from '@/hooks/useStore';
import { selectAppointmentsOn } from '@/store/selectors/appointments';
import { selectOrdersByFilter } from '@/store/selectors/orders';
import { selectById } from '@/store/selectors/tables';
import { selectTaskLists } from '@/store/selectors/tasks';
import type { Order } from '@/types';
import { pickNearestAppointments } from '@/utils/home';
import type { OrderFilter } from '@/utils/orderFilters';
import { isAdvanceUndecided } from '@/utils/orderLabels';

const MAX_APPOINTMENT_COUNT = 4;
const MAX_PREVIEW_COUNT = 3;

function buildListLink(rowCount: number, listName: string, href: Href): TextButtonProps {
  const label = rowCount > MAX_PREVIEW_COUNT ? `See all ${rowCount}` : 'See all';
  return { label, accessibilityLabel: `${label}: ${listName}`, onPress: () => router.navigate(href) };
}

function EmptyCard({ message }: { message: string }): ReactElement {
  return (
    <Card>
      <Text tone="secondary">{message}</Text>
    </Card>
  );
}

export function TodayAppointments(): ReactElement {
  const today = useToday();
  const nowMs = useNowMs();
  const appointments = useAppSelector((state) => selectAppointmentsOn(state, today));
  const scheduled = appointments.filter((appointment) => appointment.status === 'scheduled');
  const label = scheduled.length > MAX_APPOINTMENT_COUNT ? `See all ${scheduled.length}` : 'Calendar';
  return (
    <>
      <SectionTitle title="Today" action={{ label, onPress: () => router.navigate('/calendar?filter=today') }} />
      {scheduled.length === 0 ? (
        <EmptyCard message={appointments.length > 0 ? 'No more appointments today.' : 'Nothing booked for today.'} />
      ) : (
        <RowsCard>
          {pickNearestAppointments(scheduled, nowMs, MAX_APPOINTMENT_COUNT).map((appointment) => (
            <AppointmentRow key={appointment.id} appointment={appointment} />
          ))}
        </RowsCard>
      )}
    </>
  );
}

/** A tailor's own tasks, or the unassigned ones once none of those is left. */
export function NextTasks(): ReactElement {
  const { todo, unassigned } = useAppSelector(selectTaskLists);
  const tapLock = useTapLock();
  const isShowingUnassigned = todo.length === 0 && unassigned.length > 0;
  const rows = isShowingUnassigned ? unassigned : todo;
  const title = isShowingUnassigned ? 'Tasks you can take' : 'Your next tasks';
  const href = isShowingUnassigned ? '/tasks?filter=unassigned' : '/tasks?filter=todo';
  return (
    <>
      <SectionTitle title={title} action={buildListLink(rows.length, title, href)} />
      {rows.length === 0 && <EmptyCard message="You’re all caught up. New tasks appear here." />}
      {rows.slice(0, MAX_PREVIEW_COUNT).map(({ task }) => (
        <TaskCard key={task.id} task={task} tapLock={tapLock} />
      ))}
    </>
  );
}

/** The first orders of one filter of the Orders tab. */
export function OrderPreview({ title, filter }: { title: string; filter: OrderFilter }): ReactElement | null {
  const orders = useAppSelector((state) => selectOrdersByFilter(state)[filter]);
  if (orders.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} action={buildListLink(orders.length, title, `/orders?filter=${filter}`)} />
      <OrderRows orders={orders.slice(0, MAX_PREVIEW_COUNT)} />
    </>
  );
}

/** Cancelled orders whose advance is neither refunded nor kept yet. The server refuses both for a deleted client. */
export function UndecidedAdvances(): ReactElement | null {
  const clients = useAppSelector(selectById.clients);
  const cancelledOrders = useAppSelector((state) => selectOrdersByFilter(state).cancelled);
  const orders = cancelledOrders.filter((order) => isAdvanceUndecided(order) && order.clientId in clients);
  if (orders.length === 0) return null;
  return (
    <>
      <SectionTitle title="Refund or keep the advance?" />
      <OrderRows orders={orders} />
    </>
  );
}

function OrderRows({ orders }: { orders: Order[] }): ReactElement {
  return (
    <RowsCard>
      {orders.map((order) => (
        <OrderRow key={order.id} order={order} />
      ))}
    </RowsCard>
  );
}
