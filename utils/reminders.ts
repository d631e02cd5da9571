import type { Appointment, Boutique, Client, Order } from '@/types';

import { formatClockTime, HOUR_MS } from './appointments';
import { formatDate, formatInstant, getIndiaDate, toEpochMs } from './dates';
import { getFirstName } from './text';

export type MessageKind = 'reminder' | 'moved';

export interface ReminderContext {
  appointment: Appointment;
  boutique: Boutique;
  client: Client;
}

function getDueAtMs({ appointment, boutique }: ReminderContext): number {
  return toEpochMs(appointment.start) - boutique.reminderLeadHours * HOUR_MS;
}

export function isUpcoming(appointment: Appointment, nowMs: number): boolean {
  return appointment.status === 'scheduled' && toEpochMs(appointment.start) > nowMs;
}

/** Returns why the server will not email this reminder, in the user's words, or null if it will. */
export function findManualReason({ appointment, boutique, client }: ReminderContext): string | null {
  if (boutique.reminderChannel === 'whatsapp') return 'Your boutique sends reminders on WhatsApp.';
  if (!client.email) return 'No email address is saved.';
  return appointment.isReminderRejected ? 'The email address was rejected.' : null;
}

/** Whether the reminder belongs under "Reminders to send". */
export function isManualReminderDue(context: ReminderContext, nowMs: number): boolean {
  return (
    !context.appointment.reminderSentAt &&
    isUpcoming(context.appointment, nowMs) &&
    getDueAtMs(context) <= nowMs &&
    findManualReason(context) !== null
  );
}

/** Says whether and when the reminder went or will go. */
export function describeReminder(context: ReminderContext, nowMs: number): { title: string; detail: string } {
  const { appointment, client } = context;
  if (appointment.reminderSentAt) return { title: 'Reminder sent', detail: formatInstant(appointment.reminderSentAt) };
  if (!isUpcoming(appointment, nowMs)) {
    return { title: 'No reminder was sent', detail: 'Reminders go only for upcoming, scheduled appointments.' };
  }
  const dueAtMs = getDueAtMs(context);
  const manualReason = findManualReason(context);
  if (manualReason) {
    return dueAtMs <= nowMs
      ? { title: 'Reminder to send', detail: manualReason }
      : { title: 'WhatsApp reminder planned', detail: `${manualReason} Send it from ${formatInstant(dueAtMs)}.` };
  }
  return dueAtMs <= nowMs
    ? { title: 'Email reminder on its way', detail: `To ${client.email}` }
    : { title: 'Email reminder planned', detail: `${formatInstant(dueAtMs)}, to ${client.email}` };
}

export function buildAppointmentMessage(
  kind: MessageKind,
  { appointment, boutique, client }: ReminderContext,
  order: Order | undefined,
): string {
  const visit = `your ${appointment.type} at ${boutique.name}`;
  const time = `${formatDate(getIndiaDate(appointment.start), 'long')} at ${formatClockTime(appointment.start)} (India time)`;
  const news = kind === 'moved' ? `${visit} has moved to ${time}` : `this is a reminder of ${visit} on ${time}`;
  return [
    `Hello ${getFirstName(client.name)}, ${news}. Need another time? Just reply here.`,
    order?.trackingUrl && `Follow your order: ${order.trackingUrl}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}
