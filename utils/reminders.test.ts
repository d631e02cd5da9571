import { buildAppointment, buildStart } from '@/tests/appointmentRecords';
import { buildBoutique, buildClient, buildOrder } from '@/tests/records';

import { toEpochMs } from './dates';
import { buildAppointmentMessage, describeReminder, isManualReminderDue, type ReminderContext } from './reminders';

const DUE_AT_MS = toEpochMs('2099-01-13T11:30:00+05:30');
const START_MS = toEpochMs(buildStart('11:30'));
const emailClient = buildClient({ email: 'ananya@example.com' });

/** By default the client has no email address. */
function buildContext(fields: Partial<ReminderContext> = {}): ReminderContext {
  return { appointment: buildAppointment('11:30'), boutique: buildBoutique(), client: buildClient(), ...fields };
}

describe('isManualReminderDue', () => {
  test.each([
    ['the client has no email', {}],
    ['the channel is WhatsApp', { client: emailClient, boutique: buildBoutique({ reminderChannel: 'whatsapp' }) }],
    [
      'the address was rejected',
      { client: emailClient, appointment: buildAppointment('11:30', { isReminderRejected: true }) },
    ],
  ])('is true when %s', (_, fields) => {
    expect(isManualReminderDue(buildContext(fields), DUE_AT_MS)).toBe(true);
  });

  test.each([
    ['the server will email it', { client: emailClient }, DUE_AT_MS],
    ['the lead time has not begun', {}, DUE_AT_MS - 1],
    ['the appointment has started', {}, START_MS],
    ['the appointment is cancelled', { appointment: buildAppointment('11:30', { status: 'cancelled' }) }, DUE_AT_MS],
    ['it was sent', { appointment: buildAppointment('11:30', { reminderSentAt: buildStart('08:00') }) }, DUE_AT_MS],
  ])('is false when %s', (_, fields, nowMs) => {
    expect(isManualReminderDue(buildContext(fields), nowMs)).toBe(false);
  });
});

test.each([
  ['Email reminder planned', 'Tue, 13 Jan, 11:30 am, to ananya@example.com', { client: emailClient }, DUE_AT_MS - 1],
  ['Email reminder on its way', 'To ananya@example.com', { client: emailClient }, DUE_AT_MS],
  ['WhatsApp reminder planned', 'No email address is saved. Send it from Tue, 13 Jan, 11:30 am.', {}, DUE_AT_MS - 1],
  ['Reminder to send', 'No email address is saved.', {}, DUE_AT_MS],
  ['No reminder was sent', 'Reminders go only for upcoming, scheduled appointments.', {}, START_MS],
  [
    'Reminder sent',
    'Wed, 14 Jan, 8:00 am',
    { appointment: buildAppointment('11:30', { reminderSentAt: buildStart('08:00') }) },
    START_MS,
  ],
])('describeReminder returns "%s"', (title, detail, fields, nowMs) => {
  expect(describeReminder(buildContext(fields), nowMs)).toEqual({ title, detail });
});

test('a reminder message has the boutique, India time and the customer link', () => {
  const context = buildContext();

  expect(buildAppointmentMessage('reminder', context, buildOrder(context.client))).toBe(
    'Hello Ananya, this is a reminder of your trial at Saanjh Boutique on Wednesday, 14 January at 11:30 am ' +
      '(India time). Need another time? Just reply here.\n\nFollow your order: https://taanka.example/track/token',
  );
});
