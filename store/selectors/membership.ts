import { createSelector } from '@reduxjs/toolkit';

import type { Boutique, Member, Permission } from '@/types';
import { sortByKey } from '@/utils/collections';

import type { RootState } from '../types';
import { selectAll, selectById, selectMemberId } from './tables';

export function selectMember(state: RootState): Member | undefined {
  return selectById.members(state)[selectMemberId(state)];
}

export function selectBoutique(state: RootState): Boutique | undefined {
  return selectAll.boutiques(state)[0];
}

export function selectHasPermission(state: RootState, permission: Permission): boolean {
  return selectMember(state)?.permissions.includes(permission) ?? false;
}

export const selectActiveMembers = createSelector([selectAll.members], (members) =>
  sortByKey(
    members.filter((member) => member.active),
    (member) => member.name.toLowerCase(),
  ),
);
