import type { Appointment } from '@/types';

import { formatClockTime, getEndMs, isAppointmentActive } from './appointments';
import { getIndiaTime, toEpochMs } from './dates';
import { formatCount } from './numbers';
import { joinParts } from './text';

const NO_BREAK_SPACE = '\u00a0';

export function getGreeting(nowMs: number): string {
  const time = getIndiaTime(nowMs);
  if (time < '12:00') return 'Good morning';
  return time < '17:00' ? 'Good afternoon' : 'Good evening';
}

/** Returns "4 appointments today · next at 11:30 am". `appointments` must be sorted by start. */
export function describeAppointmentDay(appointments: readonly Appointment[], nowMs: number): string {
  const activeCount = appointments.filter(isAppointmentActive).length;
  if (activeCount === 0) return 'No appointments today';
  const next = appointments.find(({ status, start }) => status === 'scheduled' && toEpochMs(start) >= nowMs);
  return joinParts(
    `${formatCount(activeCount, 'appointment')} today`,
    next && `next at ${formatClockTime(next.start).replace(' ', NO_BREAK_SPACE)}`,
  );
}

/** Returns up to `count` of the sorted `appointments`: the next ones, preceded by past ones if there is room. */
export function pickNearestAppointments(
  appointments: readonly Appointment[],
  nowMs: number,
  count: number,
): Appointment[] {
  const endedCount = appointments.filter((appointment) => getEndMs(appointment) <= nowMs).length;
  return appointments.slice(0, endedCount + count).slice(-count);
}
