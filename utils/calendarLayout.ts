/** The geometry of the calendar, in points from the top of a day. */
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { ViewStyle } from 'react-native';

import { sizes } from '@/theme/tokens';
import type { Appointment } from '@/types';

import {
  CLOSING_HOUR,
  DEFAULT_DURATION_MIN,
  findConflict,
  findFreeStartMs,
  getEndMs,
  getMidnightMs,
  hasOverlap,
  HOUR_MS,
  type Interval,
  MIN_DURATION_MIN,
  OPENING_HOUR,
  type Slot,
} from './appointments';
import { sortByKey } from './collections';
import { getIndiaDate, type Instant, MINUTE_MS, shiftDate, toEpochMs, transformDate } from './dates';

export const DAYS_PER_WEEK = 7;
const ROW_DURATION_MIN = 30;
const ROW_DURATION_MS = ROW_DURATION_MIN * MINUTE_MS;
const ROW_COUNT = 48;
const ROW_HEIGHT = 48;
/** Gives the shortest appointment a full touch target. */
const STRETCHED_ROW_HEIGHT = (sizes.touchTarget * ROW_DURATION_MIN) / MIN_DURATION_MIN;

/** Maps an instant to its offset. An instant outside the day maps to the day's edge. */
export type TimeScale = (instant: Instant) => number;

export interface Block {
  appointment: Appointment;
  top: number;
  height: number;
  /** Blocks that overlap share their column's width as `laneCount` lanes. */
  laneIndex: number;
  laneCount: number;
}

/** Returns Monday to Sunday. */
export function listWeekDates(date: string): string[] {
  const monday = transformDate(date, startOfISOWeek);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDate(monday, index));
}

function listRowStarts(date: string): number[] {
  const midnightMs = getMidnightMs(date);
  return Array.from({ length: ROW_COUNT }, (_, index) => midnightMs + index * ROW_DURATION_MS);
}

/** Returns the scale of a day, on which each half hour that holds a shorter appointment is stretched. */
export function buildTimeScale(date: string, intervals: readonly Interval[]): TimeScale {
  const shortIntervals = intervals.filter(({ durationMin }) => durationMin < ROW_DURATION_MIN);
  const rows = listRowStarts(date).map((start) => {
    const isStretched = shortIntervals.some((short) => hasOverlap(short, { start, durationMin: ROW_DURATION_MIN }));
    return { start, height: isStretched ? STRETCHED_ROW_HEIGHT : ROW_HEIGHT };
  });
  return (instant) => {
    const instantMs = toEpochMs(instant);
    const getElapsedFraction = (start: number) => Math.min(Math.max((instantMs - start) / ROW_DURATION_MS, 0), 1);
    return Math.round(rows.reduce((offset, row) => offset + row.height * getElapsedFraction(row.start), 0));
  };
}

/** Positions the appointments of one column, side by side where they overlap. */
export function layOutBlocks(
  appointments: readonly Appointment[],
  getOffset: TimeScale,
  minHeight: number = sizes.touchTarget,
): Block[] {
  const clusters: { blocks: Omit<Block, 'laneCount'>[]; laneBottoms: number[] }[] = [];
  for (const appointment of sortByKey(appointments, ({ start }) => toEpochMs(start))) {
    const top = getOffset(appointment.start);
    const height = Math.max(getOffset(getEndMs(appointment)) - top, minHeight);
    let cluster = clusters.at(-1);
    if (!cluster?.laneBottoms.some((bottom) => bottom > top)) {
      cluster = { blocks: [], laneBottoms: [] };
      clusters.push(cluster);
    }
    const freeLaneIndex = cluster.laneBottoms.findIndex((bottom) => bottom <= top);
    const laneIndex = freeLaneIndex === -1 ? cluster.laneBottoms.length : freeLaneIndex;
    cluster.laneBottoms[laneIndex] = top + height;
    cluster.blocks.push({ appointment, top, height, laneIndex });
  }
  return clusters.flatMap(({ blocks, laneBottoms }) => {
    // A cancellation frees its slot, so an empty lane stays beside it to be tapped.
    const emptyLaneCount = blocks.every(({ appointment }) => appointment.status === 'cancelled') ? 1 : 0;
    return blocks.map((block) => ({ ...block, laneCount: laneBottoms.length + emptyLaneCount }));
  });
}

/** Returns the absolute position of a block within its column. */
export function getBlockFrame({ top, height, laneIndex, laneCount }: Block): ViewStyle {
  return { top, height, left: `${(100 * laneIndex) / laneCount}%`, width: `${100 / laneCount}%` };
}

export interface FreeSlot extends Slot {
  rowEndMs: number;
}

/** Returns the first booking that fits in each half hour of one staff member's day. */
export function listFreeSlots(date: string, staffId: string, bookedSlots: readonly Slot[]): FreeSlot[] {
  return listRowStarts(date).flatMap((rowStartMs) => {
    const rowEndMs = rowStartMs + ROW_DURATION_MS;
    const start = findFreeStartMs(bookedSlots, { staffId, start: rowStartMs, durationMin: MIN_DURATION_MIN });
    const isShortGap = findConflict(bookedSlots, { staffId, start, durationMin: DEFAULT_DURATION_MIN });
    const durationMin = isShortGap ? MIN_DURATION_MIN : DEFAULT_DURATION_MIN;
    return start < rowEndMs ? [{ staffId, start, durationMin, rowEndMs }] : [];
  });
}

/** Returns the instant that a day opens at: an hour ago today, otherwise its first appointment or opening time. */
export function findInitialScrollMs(date: string, intervals: readonly Interval[], nowMs: number): number {
  const openingMs = getMidnightMs(date) + OPENING_HOUR * HOUR_MS;
  const startsMs = intervals.map(({ start }) => toEpochMs(start)).filter((start) => getIndiaDate(start) === date);
  if (getIndiaDate(nowMs) === date) return Math.max(nowMs - HOUR_MS, Math.min(openingMs, ...startsMs));
  return startsMs.length > 0 ? Math.min(...startsMs) - ROW_DURATION_MS : openingMs;
}

/** Returns the opening hours, widened to the whole hours that `days` use. */
export function findHourRange(days: readonly { date: string; appointments: readonly Interval[] }[]): {
  startHour: number;
  endHour: number;
} {
  const hours = days.flatMap(({ date, appointments }) =>
    appointments
      .flatMap((interval) => [toEpochMs(interval.start), getEndMs(interval)])
      .map((instantMs) => (instantMs - getMidnightMs(date)) / HOUR_MS),
  );
  return {
    startHour: Math.max(Math.floor(Math.min(OPENING_HOUR, ...hours)), 0),
    endHour: Math.min(Math.ceil(Math.max(CLOSING_HOUR, ...hours)), 24),
  };
}

/** Returns "10 am" for 10, and "12 am" for 0 and 24. */
export function formatHour(hour: number): string {
  return `${hour % 12 || 12} ${hour % 24 < 12 ? 'am' : 'pm'}`;
}
