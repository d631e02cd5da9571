import { createSelector } from '@reduxjs/toolkit';

import type { Member } from '@/types';
import { groupByKey, sortByKey } from '@/utils/collections';
import { toEpochMs } from '@/utils/dates';

import type { RootState } from '../types';
import { selectBookableStaff } from './appointments';
import { selectActiveMembers } from './membership';
import { selectAll } from './tables';

export const selectInvites = createSelector([selectAll.invites], (invites) =>
  sortByKey(invites, (invite) => invite.createdAt, 'descending'),
);

export function selectIsLastOwner(state: RootState, member: Member | undefined): boolean {
  const owners = selectActiveMembers(state).filter(({ role }) => role === 'owner');
  return owners.length === 1 && owners[0]?.id === member?.id;
}

/** The scheduled appointments that start after `nowMs`, earliest first, by member id. */
export const selectFutureAppointmentsByStaff = createSelector(
  [selectAll.appointments, (_: RootState, nowMs: number) => nowMs],
  (appointments, nowMs) => {
    const futureAppointments = appointments.filter(
      ({ status, start }) => status === 'scheduled' && toEpochMs(start) > nowMs,
    );
    return groupByKey(
      sortByKey(futureAppointments, ({ start }) => toEpochMs(start)),
      ({ staffId }) => staffId,
    );
  },
);

/** The members who have future appointments but can no longer be booked, after a removal or a role change. */
export const selectMembersToReassign = createSelector(
  [selectAll.members, selectBookableStaff, selectFutureAppointmentsByStaff],
  (members, bookableStaff, appointmentsByStaff): Member[] =>
    members.filter(({ id }) => appointmentsByStaff.has(id) && !bookableStaff.some((staff) => staff.id === id)),
);
