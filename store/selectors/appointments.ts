import { createSelector } from '@reduxjs/toolkit';

import type { Appointment, Member } from '@/types';
import { listCoveredDates } from '@/utils/appointments';
import { groupByKey, sortByKey } from '@/utils/collections';
import { toEpochMs } from '@/utils/dates';
import { getFirstName } from '@/utils/text';

import type { RootState } from '../types';
import { selectActiveMembers } from './membership';
import { selectRefusedRecordIds } from './queue';
import { selectAll } from './tables';

const NO_APPOINTMENTS: Appointment[] = [];

const selectSortedAppointments = createSelector([selectAll.appointments], (appointments) =>
  sortByKey(appointments, (appointment) => toEpochMs(appointment.start)),
);

/** An appointment that crosses midnight is listed under both dates. */
export const selectAppointmentsByDate = createSelector([selectSortedAppointments], (appointments) => {
  const appointmentsByDate: Partial<Record<string, Appointment[]>> = {};
  for (const appointment of appointments) {
    for (const date of listCoveredDates(appointment)) (appointmentsByDate[date] ??= []).push(appointment);
  }
  return appointmentsByDate;
});

/** Returns the appointments of every status that touch `date`, earliest first. */
export function selectAppointmentsOn(state: RootState, date: string): Appointment[] {
  return selectAppointmentsByDate(state)[date] ?? NO_APPOINTMENTS;
}

const selectAppointmentsByClient = createSelector([selectSortedAppointments], (appointments) =>
  groupByKey(appointments, (appointment) => appointment.clientId),
);

/** Returns the client's appointments of every status, earliest first. */
export function selectClientAppointments(state: RootState, clientId: string): Appointment[] {
  return selectAppointmentsByClient(state).get(clientId) ?? NO_APPOINTMENTS;
}

/** The appointments that block a slot: the scheduled ones, except those that the server refused to create. */
export const selectBlockingAppointments = createSelector(
  [selectSortedAppointments, selectRefusedRecordIds],
  (appointments, refusedIds) => appointments.filter(({ id, status }) => status === 'scheduled' && !refusedIds.has(id)),
);

/** The members who can be booked: those who can see the calendar. */
export const selectBookableStaff: (state: RootState) => Member[] = createSelector([selectActiveMembers], (members) =>
  members.filter((member) => member.permissions.includes('appointments.read')),
);

/** Each member's first name, or the full name where two members share a first name. */
export const selectStaffNames = createSelector([selectAll.members], (members): Partial<Record<string, string>> => {
  const membersByFirstName = groupByKey(members, (member) => getFirstName(member.name));
  return Object.fromEntries(
    [...membersByFirstName].flatMap(([firstName, group]) =>
      group.map(({ id, name, userId }) => [id, group.length > 1 || !userId ? name : firstName]),
    ),
  );
});

export function selectStaffName(state: RootState, staffId: string): string {
  return selectStaffNames(state)[staffId] ?? 'Former member';
}

export function selectIsStaffBookable(state: RootState, staffId: string): boolean {
  return selectBookableStaff(state).some((member) => member.id === staffId);
}

/** The bookable members, then the others who still have a scheduled appointment. */
export const selectCalendarStaff: (state: RootState) => Member[] = createSelector(
  [selectBookableStaff, selectAll.members, selectBlockingAppointments],
  (bookableStaff, members, appointments) => {
    const bookedIds = new Set(appointments.map((appointment) => appointment.staffId));
    return [...new Set([...bookableStaff, ...members.filter(({ id }) => bookedIds.has(id))])];
  },
);
