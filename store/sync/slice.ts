import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { Failure } from '@/types/failure';
import { getIndiaDate } from '@/utils/dates';

import { pullCompleted } from '../records/slice';
import { sessionClosed, sessionOpened } from '../session/slice';

export interface SyncState {
  /** What the device reports. */
  isConnected: boolean;
  /** Why the last synchronization stopped, and how many in a row have. */
  failure: Failure | null;
  failureCount: number;
  /** The loaded fraction of a snapshot that has several pages. */
  snapshotProgress: number | null;
  /** The date in India. It is state so that selectors recompute at midnight. */
  today: string;
}

const IDLE = { failure: null, failureCount: 0, snapshotProgress: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState: (): SyncState => ({ ...IDLE, isConnected: true, today: getIndiaDate() }),
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      // A failure from before a reconnection says nothing about the new connection.
      if (payload && !state.isConnected) Object.assign(state, IDLE);
      state.isConnected = payload;
    },
    syncFailed(state, { payload }: PayloadAction<Failure>) {
      state.failure = payload;
      state.failureCount += 1;
    },
    snapshotProgressed(state, { payload }: PayloadAction<number>) {
      state.snapshotProgress = payload;
    },
    clockTicked(state, { payload }: PayloadAction<number>) {
      state.today = getIndiaDate(payload);
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(pullCompleted, sessionOpened, sessionClosed), (state) => {
      Object.assign(state, IDLE);
    }),
});

export const { connectivityChanged, syncFailed, snapshotProgressed, clockTicked } = syncSlice.actions;

export function selectIsOnline({ sync }: { sync: SyncState }): boolean {
  return sync.isConnected && sync.failure?.status !== 0;
}
