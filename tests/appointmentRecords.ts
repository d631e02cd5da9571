import { randomUUID } from 'node:crypto';

import type { Appointment } from '@/types';

import { buildIdentifiers } from './records';

/** A Wednesday that is always in the future. */
export const APPOINTMENT_DATE = '2099-01-14';

export function buildStart(time: string): string {
  return `${APPOINTMENT_DATE}T${time}:00+05:30`;
}

/** A scheduled 30-minute trial at `time` on `APPOINTMENT_DATE`. */
export function buildAppointment(time: string, fields: Partial<Appointment> = {}): Appointment {
  return {
    ...buildIdentifiers(),
    clientId: randomUUID(),
    orderId: null,
    type: 'trial',
    start: buildStart(time),
    durationMin: 30,
    staffId: 'staff-a',
    status: 'scheduled',
    notes: '',
    reminderSentAt: null,
    isReminderRejected: false,
    ...fields,
  };
}
