import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { useRevealView } from '@/components/ui/ScrollArea';
import { APPOINTMENT_TYPES } from '@/constants/labels';
import { useAppSelector } from '@/hooks/useStore';
import { selectBookableStaff, selectStaffName, selectStaffNames } from '@/store/selectors/appointments';
import { selectClientName } from '@/store/selectors/clients';
import type { Appointment } from '@/types';
import { findConflict, findFreeStartMs, formatClockTime, formatTimeRange, type Slot } from '@/utils/appointments';
import { formatInstant, getIndiaDate } from '@/utils/dates';

interface ConflictNoticeProps {
  conflict: Appointment;
  slot: Slot;
  bookedSlots: readonly Appointment[];
  onSelectStart(startMs: number): void;
  onSelectStaff(staffId: string): void;
}

/** Names the appointment that blocks `slot`, and offers the next free time and a free colleague. */
export function ConflictNotice({
  conflict,
  slot,
  bookedSlots,
  onSelectStart,
  onSelectStaff,
}: ConflictNoticeProps): ReactElement {
  const viewRef = useRef<View>(null);
  const revealView = useRevealView();
  const staffNames = useAppSelector(selectStaffNames);
  const clientName = useAppSelector((state) => selectClientName(state, conflict.clientId));
  const colleague = useAppSelector(selectBookableStaff).find(
    ({ id }) => !findConflict(bookedSlots, { ...slot, staffId: id }),
  );
  const freeStartMs = findFreeStartMs(bookedSlots, slot);
  const isSameDate = getIndiaDate(freeStartMs) === getIndiaDate(slot.start);

  return (
    // On a small phone the notice appears below the fold, while the disabled button is in sight.
    <View ref={viewRef} collapsable={false} onLayout={() => viewRef.current && revealView?.(viewRef.current)}>
      <Notice
        tone="danger"
        title={`${staffNames[conflict.staffId]} is busy then`}
        message={`${APPOINTMENT_TYPES[conflict.type].label} with ${clientName}, ${formatTimeRange(conflict)}`}
      >
        <Chip
          label={isSameDate ? `Free at ${formatClockTime(freeStartMs)}` : `Free on ${formatInstant(freeStartMs)}`}
          onPress={() => onSelectStart(freeStartMs)}
        />
        {colleague && (
          <Chip label={`Book ${staffNames[colleague.id]} instead`} onPress={() => onSelectStaff(colleague.id)} />
        )}
      </Notice>
    </View>
  );
}

/** Points out that the client has `appointment` with another staff member at the same time. */
export function ClientOverlapNotice({ appointment }: { appointment: Appointment }): ReactElement {
  const clientName = useAppSelector((state) => selectClientName(state, appointment.clientId));
  const staffName = useAppSelector((state) => selectStaffName(state, appointment.staffId));
  return (
    <Notice
      tone="warning"
      title={`${clientName} has another appointment then`}
      message={`${APPOINTMENT_TYPES[appointment.type].label} with ${staffName}, ${formatTimeRange(appointment)}. You can still book.`}
    />
  );
}
