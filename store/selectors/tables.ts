/** Records as screens see them: the cache with the queued writes applied. */
import { createSelector } from '@reduxjs/toolkit';

import type { RecordOf, ResourceName } from '@/types';

import { applyEntries } from '../overlay';
import { RESOURCE_NAMES, type Tables } from '../records/tables';
import type { RootState } from '../types';

/** Returns '' for a user without a membership. */
export function selectMemberId(state: RootState): string {
  return state.session.identity?.memberId ?? '';
}

export const selectTables: (state: RootState) => Tables = createSelector(
  [(state: RootState) => state.records.tables, (state: RootState) => state.queue.entries, selectMemberId],
  applyEntries,
);

type ListSelectors = { [Name in ResourceName]: (state: RootState) => RecordOf<Name>[] };
type IndexSelectors = { [Name in ResourceName]: (state: RootState) => Partial<Record<string, RecordOf<Name>>> };

/** `selectById.clients(state)[id]` */
export const selectById = Object.fromEntries(
  RESOURCE_NAMES.map((name) => [name, (state: RootState) => selectTables(state)[name].entities]),
) as IndexSelectors;

/** `selectAll.clients(state)`: every record of a resource, in no particular order. */
export const selectAll = Object.fromEntries(
  RESOURCE_NAMES.map((name) => [name, createSelector([selectById[name]], (entities) => Object.values(entities))]),
) as unknown as ListSelectors;

export function selectRecord<Name extends ResourceName>(
  state: RootState,
  resource: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  return id ? selectById[resource](state)[id] : undefined;
}

export function selectToday(state: RootState): string {
  return state.sync.today;
}
