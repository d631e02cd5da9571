import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { QueueEntry } from './entry';
import { pullCompleted } from '../records/slice';
import { sessionClosed, sessionOpened } from '../session/slice';

export interface QueueState {
  entries: QueueEntry[];
  /** This user's unsent writes from a membership that has ended. They are shown once and never sent. */
  orphanedEntries: QueueEntry[];
}

const initialState: QueueState = { entries: [], orphanedEntries: [] };

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    entriesReplaced(state, { payload }: PayloadAction<QueueEntry[]>) {
      state.entries = payload;
    },
    orphanedEntriesErased(state) {
      state.orphanedEntries = [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (_, { payload }) => payload.queue)
      .addCase(sessionClosed, () => initialState)
      .addCase(pullCompleted, (state, { payload: { sentKeys } }) => {
        if (sentKeys.length > 0)
          state.entries = state.entries.filter((entry) => !sentKeys.includes(entry.idempotencyKey));
      }),
});

export const { entriesReplaced, orphanedEntriesErased } = queueSlice.actions;
