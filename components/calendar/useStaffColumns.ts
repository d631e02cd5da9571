import { useMemo } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { selectBookableStaff } from '@/store/selectors/appointments';
import { selectMemberId } from '@/store/selectors/tables';
import { type Block, layOutBlocks, type TimeScale } from '@/utils/calendarLayout';
import { groupByKey } from '@/utils/collections';

import type { CalendarDay } from './useCalendarWeek';

const MIN_COLUMN_WIDTH = 124;
const MIN_LANE_WIDTH = 92;

export interface StaffColumnLayout {
  staffId: string;
  /** False for a removed member, whose column shows only while they have appointments on the day. */
  isBookable: boolean;
  blocks: Block[];
  width: number;
}

interface StaffColumnOptions {
  day: CalendarDay;
  /** The staff filter. */
  staffId: string | null;
  getOffset: TimeScale;
  availableWidth: number;
}

/** Returns the day's columns. Members with appointments come first, led by the user, to save horizontal scrolling. */
export function useStaffColumns({ day, staffId, getOffset, availableWidth }: StaffColumnOptions): StaffColumnLayout[] {
  const bookableStaff = useAppSelector(selectBookableStaff);
  const ownId = useAppSelector(selectMemberId);
  return useMemo(() => {
    const appointmentsByStaff = groupByKey(day.appointments, (appointment) => appointment.staffId);
    const bookableIds = bookableStaff.map(({ id }) => id);
    const busyIds = [ownId, ...bookableIds].filter((id) => appointmentsByStaff.has(id));
    const staffIds = staffId ? [staffId] : [...new Set([...busyIds, ...appointmentsByStaff.keys(), ...bookableIds])];

    return staffIds.map((id) => {
      const blocks = layOutBlocks(appointmentsByStaff.get(id) ?? [], getOffset);
      const laneWidths = blocks.map((block) => block.laneCount * MIN_LANE_WIDTH);
      const width = Math.floor(Math.max(availableWidth / staffIds.length, MIN_COLUMN_WIDTH, ...laneWidths));
      return { staffId: id, isBookable: bookableIds.includes(id), blocks, width };
    });
  }, [availableWidth, bookableStaff, day, getOffset, ownId, staffId]);
}
