import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ResourceName, SyncPage } from '@/types';

import { type AnyRecord, buildTables, RESOURCE_NAMES, tableAdapter, type Tables, type UntypedTables } from './tables';
import { sessionClosed, sessionOpened } from '../session/slice';

export interface RecordsState {
  tables: Tables;
  /** Records from outside the working set that a screen fetched. They are never persisted. */
  fetchedIds: Record<string, true>;
  /** Null until the first snapshot is complete. */
  cursor: string | null;
  snapshotAtMs: number;
}

export function buildEmptyRecords(): RecordsState {
  return { tables: buildTables(), fetchedIds: {}, cursor: null, snapshotAtMs: 0 };
}

/** The queue drops the entries in `sentKeys` on the same action, so no write is counted twice or not at all. */
export const pullCompleted = createAction<{ pages: SyncPage[]; sentKeys: string[]; nowMs: number }>(
  'records/pullCompleted',
);

export const recordsSlice = createSlice({
  name: 'records',
  initialState: buildEmptyRecords,
  reducers: {
    recordsCleared: buildEmptyRecords,
    recordsFetched(state, { payload }: PayloadAction<{ resource: ResourceName; records: AnyRecord[] }>) {
      const table = (state.tables as UntypedTables)[payload.resource];
      // Only sync changes a cached record, because it is ordered with the writes.
      const records = payload.records.filter(({ id }) => !table.entities[id] || state.fetchedIds[id]);
      tableAdapter.setMany(table, records);
      for (const { id } of records) state.fetchedIds[id] = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (_, { payload }) => payload.records)
      .addCase(sessionClosed, buildEmptyRecords)
      .addCase(pullCompleted, (state, { payload: { pages, nowMs } }) => {
        const cursor = pages.at(-1)?.cursor ?? state.cursor;
        if (pages[0]?.reset) {
          const tables = buildTables((name) => pages.flatMap((page): AnyRecord[] => page.records[name] ?? []));
          return { tables, fetchedIds: {}, cursor, snapshotAtMs: nowMs };
        }
        state.cursor = cursor;
        for (const page of pages) applyChanges(state, page);
        return state;
      }),
});

function applyChanges(state: RecordsState, page: SyncPage): void {
  for (const name of RESOURCE_NAMES) {
    const table = (state.tables as UntypedTables)[name];
    const records: AnyRecord[] = page.records[name] ?? [];
    // An order arrives with its related records. Skipping the unchanged ones spares their renders and disk writes.
    const changedRecords = records.filter(
      (record) => state.fetchedIds[record.id] || JSON.stringify(record) !== JSON.stringify(table.entities[record.id]),
    );
    if (changedRecords.length > 0) tableAdapter.setMany(table, changedRecords);
    for (const { id } of changedRecords) delete state.fetchedIds[id];
    if (page.deleted[name]) tableAdapter.removeMany(table, page.deleted[name]);
  }
}

export const { recordsCleared, recordsFetched } = recordsSlice.actions;
