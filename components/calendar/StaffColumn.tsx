import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { BookingPrefill } from '@/components/appointments/useBookingForm';
import { Column, Row } from '@/components/ui/Flex';
import { Avatar } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/contexts/ThemeContext';
import { useRecord } from '@/hooks/useRecord';
import { useAppSelector } from '@/hooks/useStore';
import { selectBlockingAppointments, selectStaffName } from '@/store/selectors/appointments';
import { selectRefusedRecordIds } from '@/store/selectors/queue';
import { spacing } from '@/theme/tokens';
import { formatClockTime, isAppointmentActive } from '@/utils/appointments';
import { listFreeSlots, type TimeScale } from '@/utils/calendarLayout';
import { sortByKey } from '@/utils/collections';

import { AppointmentBlock } from './AppointmentBlock';
import type { StaffColumnLayout } from './useStaffColumns';

export function StaffHeading({ column, isComplete }: { column: StaffColumnLayout; isComplete: boolean }): ReactElement {
  const styles = useStyles();
  const member = useRecord('members', column.staffId);
  const staffName = useAppSelector((state) => selectStaffName(state, column.staffId));
  const refusedIds = useAppSelector(selectRefusedRecordIds);
  const bookedCount = column.blocks.filter(
    ({ appointment }) => isAppointmentActive(appointment) && !refusedIds.has(appointment.id),
  ).length;
  const emptyText = isComplete ? 'Free' : 'Not loaded';
  const loadText = bookedCount > 0 ? `${bookedCount} booked` : emptyText;
  const hasLeft = !member?.active;
  return (
    <Row accessible gap="sm" style={[styles.heading, { width: column.width }]}>
      <Avatar name={member?.name ?? staffName} size={30} />
      <Column fill gap="none">
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {staffName}
        </Text>
        <Text variant="caption" tone={hasLeft ? 'danger' : 'secondary'} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {hasLeft ? 'Has left' : loadText}
        </Text>
      </Column>
    </Row>
  );
}

interface StaffColumnProps {
  column: StaffColumnLayout;
  date: string;
  getOffset: TimeScale;
  /** Undefined for a read-only calendar. */
  onBook?(prefill: BookingPrefill): void;
}

/** One member's appointments and free slots. They render in time order, which is the order a screen reader follows. */
export const StaffColumn = memo(function StaffColumn({ column, date, getOffset, onBook }: StaffColumnProps) {
  const { staffId, blocks, isBookable, width } = column;
  const styles = useStyles();
  const staffName = useAppSelector((state) => selectStaffName(state, staffId));
  const blockingAppointments = useAppSelector(selectBlockingAppointments);
  const bookedSlots = blocks.map((block) => block.appointment).filter((row) => blockingAppointments.includes(row));
  const freeSlots = onBook && isBookable ? listFreeSlots(date, staffId, bookedSlots) : [];

  const blockCells = blocks.map((block) => ({
    top: block.top,
    element: <AppointmentBlock key={block.appointment.id} block={block} staffName={staffName} />,
  }));
  const slotCells = freeSlots.map(({ rowEndMs, ...slot }) => {
    const top = getOffset(slot.start);
    const element = (
      <Pressable
        key={rowEndMs}
        role="button"
        aria-label={`Book ${staffName} at ${formatClockTime(slot.start)}`}
        onPress={() => onBook?.(slot)}
        style={({ pressed }) => [styles.slot, pressed && styles.pressed, { top, height: getOffset(rowEndMs) - top }]}
      />
    );
    return { top, element };
  });

  return (
    <View style={[styles.column, { width }]}>
      {sortByKey([...blockCells, ...slotCells], (cell) => cell.top).map((cell) => cell.element)}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  heading: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  column: { borderLeftWidth: 1, borderLeftColor: colors.border },
  slot: { position: 'absolute', left: 0, right: 0, borderRadius: spacing.sm },
  pressed: { backgroundColor: colors.tints.brand },
}));
