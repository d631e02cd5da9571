import { setTimeout } from 'node:timers/promises';

import { buildInstant, getIndiaDate as getCurrentIndiaDate, shiftDate, toEpochMs } from '@/utils/dates';

/** Returns the date dayOffset days from today in India, as YYYY-MM-DD. */
export function getIndiaDate(dayOffset = 0): string {
  return shiftDate(getCurrentIndiaDate(), dayOffset);
}

/** Returns the ISO datetime of time (HH:mm, India time) on the day dayOffset days from today. */
export function getIndiaDateTime(dayOffset: number, time: string): string {
  return buildInstant(getIndiaDate(dayOffset), time);
}

/** Waits for the next day in India if the current one ends within durationMs. */
export async function waitUntilDateIsStable(durationMs: number): Promise<void> {
  const midnightMs = toEpochMs(getIndiaDateTime(1, '00:00'));
  if (midnightMs - Date.now() > durationMs) return;
  while (Date.now() < midnightMs) await setTimeout(midnightMs - Date.now());
}
