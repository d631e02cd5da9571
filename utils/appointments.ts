import type { Appointment } from '@/types';

import {
  buildInstant,
  formatTime,
  getIndiaDate,
  getIndiaTime,
  type Instant,
  MINUTE_MS,
  shiftDate,
  toEpochMs,
} from './dates';
import { formatCount } from './numbers';

export const MIN_DURATION_MIN = 15;
export const DEFAULT_DURATION_MIN = 30;
export const MAX_DURATION_MIN = 240;

/** The hours within which a start time is suggested. Any other time can still be booked. */
export const OPENING_HOUR = 10;
export const CLOSING_HOUR = 20;
export const HOUR_MS = 60 * MINUTE_MS;
const START_STEP_MS = 15 * MINUTE_MS;

export interface Interval {
  start: Instant;
  durationMin: number;
}

/** An interval of one staff member's time. */
export interface Slot extends Interval {
  staffId: string;
}

function roundUp(instantMs: number, stepMs: number): number {
  return Math.ceil(instantMs / stepMs) * stepMs;
}

export function getEndMs({ start, durationMin }: Interval): number {
  return toEpochMs(start) + durationMin * MINUTE_MS;
}

export function getMidnightMs(date: string): number {
  return toEpochMs(buildInstant(date, '00:00'));
}

export function hasOverlap(left: Interval, right: Interval): boolean {
  return toEpochMs(left.start) < getEndMs(right) && toEpochMs(right.start) < getEndMs(left);
}

/** Returns the interval's date, and the next one if it continues past midnight. */
export function listCoveredDates(interval: Interval): string[] {
  return [...new Set([getIndiaDate(interval.start), getIndiaDate(getEndMs(interval) - 1)])];
}

export function findConflict<Booked extends Slot>(bookedSlots: readonly Booked[], slot: Slot): Booked | undefined {
  return bookedSlots.find((booked) => booked.staffId === slot.staffId && hasOverlap(booked, slot));
}

/** Returns the earliest start, from `slot.start` on, at which the whole slot is free. */
export function findFreeStartMs(bookedSlots: readonly Slot[], slot: Slot): number {
  const conflict = findConflict(bookedSlots, slot);
  if (!conflict) return toEpochMs(slot.start);
  // The API accepts a start with seconds, which the booking form cannot hold.
  return findFreeStartMs(bookedSlots, { ...slot, start: roundUp(getEndMs(conflict), MINUTE_MS) });
}

/** Like `findFreeStartMs`, but rounds up to a quarter hour and stays within opening hours. */
export function suggestStartMs(bookedSlots: readonly Slot[], slot: Slot): number {
  const date = getIndiaDate(slot.start);
  const midnightMs = getMidnightMs(date);
  const roundedMs = roundUp(toEpochMs(slot.start), START_STEP_MS);
  const start = findFreeStartMs(bookedSlots, {
    ...slot,
    start: Math.max(roundedMs, midnightMs + OPENING_HOUR * HOUR_MS),
  });
  if (start < midnightMs + CLOSING_HOUR * HOUR_MS) return start;
  return suggestStartMs(bookedSlots, { ...slot, start: getMidnightMs(shiftDate(date, 1)) });
}

/** Whether the visit took place or is still expected to. */
export function isAppointmentActive({ status }: Appointment): boolean {
  return status === 'scheduled' || status === 'completed';
}

/** Returns "11:30 am". */
export function formatClockTime(instant: Instant): string {
  return formatTime(getIndiaTime(instant));
}

/** Returns "11:30 am to 12:30 pm". */
export function formatTimeRange(interval: Interval): string {
  return `${formatClockTime(interval.start)} to ${formatClockTime(getEndMs(interval))}`;
}

/** Returns "45 min", "1 hour" or "2 hours 15 min". */
export function formatDuration(durationMin: number): string {
  const hourCount = Math.floor(durationMin / 60);
  const minuteCount = durationMin % 60;
  return [hourCount > 0 && formatCount(hourCount, 'hour'), minuteCount > 0 && `${minuteCount} min`]
    .filter(Boolean)
    .join(' ');
}
