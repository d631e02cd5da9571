import { buildAppointment, buildStart } from '@/tests/appointmentRecords';

import { findConflict, findFreeStartMs, formatDuration, listCoveredDates, suggestStartMs } from './appointments';
import { formatInstant } from './dates';

describe('findConflict', () => {
  const booked = buildAppointment('10:00');

  test.each(['09:45', '10:00', '10:15'])('returns the appointment that a slot at %s overlaps', (time) => {
    expect(findConflict([booked], buildAppointment(time))).toBe(booked);
  });

  test.each(['09:30', '10:30'])('allows an adjacent slot at %s', (time) => {
    expect(findConflict([booked], buildAppointment(time))).toBeUndefined();
  });

  test('ignores the appointments of other staff', () => {
    expect(findConflict([booked], buildAppointment('10:00', { staffId: 'staff-b' }))).toBeUndefined();
  });

  test('detects an overlap across midnight and UTC offsets', () => {
    const late = buildAppointment('23:30', { durationMin: 60 });

    expect(findConflict([late], { staffId: 'staff-a', start: '2099-01-14T18:45:00Z', durationMin: 15 })).toBe(late);
  });
});

test('findFreeStartMs skips a gap that is shorter than the slot', () => {
  const bookedSlots = [buildAppointment('10:00'), buildAppointment('10:45')];

  expect(formatInstant(findFreeStartMs(bookedSlots, buildAppointment('10:15')))).toBe('Wed, 14 Jan, 11:15 am');
});

test('findFreeStartMs rounds up an end that has seconds', () => {
  const booked = buildAppointment('10:00', { start: '2099-01-14T10:00:20+05:30' });

  expect(formatInstant(findFreeStartMs([booked], buildAppointment('10:15')))).toBe('Wed, 14 Jan, 10:31 am');
});

test.each([
  ['06:10', 'Wed, 14 Jan, 10:30 am'],
  ['14:01', 'Wed, 14 Jan, 2:15 pm'],
  ['19:45', 'Wed, 14 Jan, 7:45 pm'],
  ['19:46', 'Thu, 15 Jan, 10:00 am'],
  ['23:59', 'Thu, 15 Jan, 10:00 am'],
])('suggestStartMs at %s returns %s when 10:00 is booked', (time, expectedStart) => {
  const slot = { staffId: 'staff-a', start: buildStart(time), durationMin: 30 };

  expect(formatInstant(suggestStartMs([buildAppointment('10:00')], slot))).toBe(expectedStart);
});

test.each([
  [30, ['2099-01-14']],
  [31, ['2099-01-14', '2099-01-15']],
])('listCoveredDates of %i minutes from 23:30 returns %j', (durationMin, expectedDates) => {
  expect(listCoveredDates(buildAppointment('23:30', { durationMin }))).toEqual(expectedDates);
});

test.each([
  [45, '45 min'],
  [60, '1 hour'],
  [135, '2 hours 15 min'],
])('formatDuration(%i) returns %s', (durationMin, expectedText) => {
  expect(formatDuration(durationMin)).toBe(expectedText);
});
