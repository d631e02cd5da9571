import { buildAppointment, buildStart } from '@/tests/appointmentRecords';

import { toEpochMs } from './dates';
import { describeAppointmentDay, getGreeting, pickNearestAppointments } from './home';

const getEpochMs = (time: string) => toEpochMs(buildStart(time));

test.each([
  ['11:59', 'Good morning'],
  ['12:00', 'Good afternoon'],
  ['17:00', 'Good evening'],
])('getGreeting at %s India time is %s', (time, expected) => {
  expect(getGreeting(getEpochMs(time))).toBe(expected);
});

test('describeAppointmentDay counts no cancelled appointment and names the next scheduled one', () => {
  const appointments = [
    buildAppointment('10:00', { status: 'completed' }),
    buildAppointment('11:30', { status: 'cancelled' }),
    buildAppointment('14:00'),
  ];

  expect(describeAppointmentDay(appointments, getEpochMs('11:00'))).toBe('2 appointments today · next at 2:00\u00a0pm');
});

test.each([
  ['09:00', ['10:00', '12:00']],
  ['11:00', ['12:00', '14:00']],
  ['18:00', ['14:00', '16:00']],
])('pickNearestAppointments at %s picks %j', (time, expectedTimes) => {
  const appointments = ['10:00', '12:00', '14:00', '16:00'].map((start) => buildAppointment(start));

  const picked = pickNearestAppointments(appointments, getEpochMs(time), 2);

  expect(picked.map(({ start }) => start.slice(11, 16))).toEqual(expectedTimes);
});
