import { APPOINTMENT_DATE, buildAppointment, buildStart } from '@/tests/appointmentRecords';
import type { Appointment } from '@/types';

import {
  buildTimeScale,
  findHourRange,
  findInitialScrollMs,
  layOutBlocks,
  listFreeSlots,
  listWeekDates,
} from './calendarLayout';
import { getIndiaTime, toEpochMs } from './dates';

function layOutDay(appointments: Appointment[], date = APPOINTMENT_DATE) {
  return layOutBlocks(appointments, buildTimeScale(date, appointments));
}

test('listWeekDates ends the week on Sunday', () => {
  const dates = listWeekDates('2027-01-03');

  expect([dates[0], dates[6]]).toEqual(['2026-12-28', '2027-01-03']);
});

describe('layOutBlocks', () => {
  test('gives consecutive 15-minute appointments a full-width touch target each', () => {
    const appointments = ['10:00', '10:15'].map((time) => buildAppointment(time, { durationMin: 15 }));

    expect(layOutDay(appointments)).toMatchObject([
      { top: 960, height: 44, laneCount: 1 },
      { top: 1004, height: 44, laneCount: 1 },
    ]);
  });

  test('splits only the overlapping appointments into lanes', () => {
    const completed = buildAppointment('10:00', { status: 'completed', durationMin: 60 });

    expect(layOutDay([completed, ...['10:00', '10:30', '11:00'].map((time) => buildAppointment(time))])).toMatchObject([
      { laneIndex: 0, laneCount: 2 },
      { laneIndex: 1, laneCount: 2 },
      { laneIndex: 1, laneCount: 2 },
      { laneIndex: 0, laneCount: 1 },
    ]);
  });

  test('leaves an empty lane beside a cancelled appointment', () => {
    expect(layOutDay([buildAppointment('10:00', { status: 'cancelled' })])).toMatchObject([{ laneCount: 2 }]);
  });

  test.each([
    ['2099-01-14', { top: 2256, height: 48 }],
    ['2099-01-15', { top: 0, height: 96 }],
  ])('clips an appointment that crosses midnight to %s', (date, expectedBlock) => {
    expect(layOutDay([buildAppointment('23:30', { durationMin: 90 })], date)).toMatchObject([expectedBlock]);
  });
});

test('listFreeSlots fits the slots around a booking', () => {
  const slots = listFreeSlots(APPOINTMENT_DATE, 'staff-a', [buildAppointment('00:15', { durationMin: 60 })]);

  expect(slots.slice(0, 3).map(({ start, durationMin }) => [getIndiaTime(start), durationMin])).toEqual([
    ['00:00', 15],
    ['01:15', 30],
    ['01:30', 30],
  ]);
});

test.each([
  ['an hour ago during today', buildStart('15:20'), ['11:00'], '14:20'],
  ['opening time early today', buildStart('05:00'), ['11:00'], '10:00'],
  ['just before the first appointment of another day', '2099-01-01T12:00:00Z', ['16:00', '07:00'], '06:30'],
  ['opening time on another, empty day', '2099-01-01T12:00:00Z', [], '10:00'],
])('findInitialScrollMs returns %s', (_, now, times, expectedTime) => {
  const appointments = times.map((time) => buildAppointment(time));

  expect(getIndiaTime(findInitialScrollMs(APPOINTMENT_DATE, appointments, toEpochMs(now)))).toBe(expectedTime);
});

test('findHourRange widens the opening hours, up to midnight', () => {
  const appointments = [buildAppointment('06:30'), buildAppointment('23:30', { durationMin: 90 })];

  expect(findHourRange([{ date: APPOINTMENT_DATE, appointments }])).toEqual({ startHour: 6, endHour: 24 });
});
