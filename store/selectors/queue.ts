import { createSelector } from '@reduxjs/toolkit';

import { groupByKey } from '@/utils/collections';

import type { QueueEntry } from '../queue/entry';
import type { RootState } from '../types';

/** The entries that the server has not accepted: pending and failed ones. */
export const selectUnsentEntries = createSelector([(state: RootState) => state.queue.entries], (entries) =>
  entries.filter((entry) => entry.status !== 'sent'),
);

export const selectFailedEntries = createSelector([selectUnsentEntries], (entries) =>
  entries.filter((entry) => entry.status === 'failed'),
);

const selectUnsentEntriesByRecord = createSelector([selectUnsentEntries], (entries) =>
  groupByKey(entries, (entry) => entry.recordId),
);

export function selectSyncStatus(state: RootState, recordId: string): 'pending' | 'failed' | null {
  const entries = selectUnsentEntriesByRecord(state).get(recordId);
  if (!entries) return null;
  return entries.some((entry) => entry.status === 'failed') ? 'failed' : 'pending';
}

const CORRECTABLE_ACTIONS: readonly QueueEntry['action'][] = ['create', 'update', 'confirm'];

/** Returns the record's failed write that saving its form replaces. */
export function selectCorrectableEntry(state: RootState, recordId: string | undefined): QueueEntry | undefined {
  return selectUnsentEntriesByRecord(state)
    .get(recordId ?? '')
    ?.find((entry) => entry.status === 'failed' && CORRECTABLE_ACTIONS.includes(entry.action));
}

/** The ids of the records that the server refused to create. */
export const selectRefusedRecordIds = createSelector(
  [selectFailedEntries],
  (entries) => new Set(entries.filter(({ action }) => action === 'create').map((entry) => entry.recordId)),
);
