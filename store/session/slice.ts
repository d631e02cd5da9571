import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Schemas } from '@/types';

import type { QueueState } from '../queue/slice';
import type { RecordsState } from '../records/slice';

export interface Identity {
  user: Schemas['User'];
  /** Null for a user without a boutique. */
  memberId: string | null;
}

export interface SessionState {
  status: 'loading' | 'queueUnreadable' | 'signedOut' | 'signedIn';
  identity: Identity | null;
  /** The email of a user whose session the server ended. The sign-in screen explains that and prefills it. */
  expiredEmail: string | null;
}

const initialState: SessionState = { status: 'loading', identity: null, expiredEmail: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** Every other slice resets on this action and on sessionClosed, so no data outlives its membership. */
    sessionOpened: (
      _,
      { payload }: PayloadAction<{ identity: Identity; records: RecordsState; queue: QueueState }>,
    ) => ({
      status: 'signedIn' as const,
      identity: payload.identity,
      expiredEmail: null,
    }),
    sessionClosed: (_, { payload }: PayloadAction<{ expiredEmail: string | null }>) => ({
      status: 'signedOut' as const,
      identity: null,
      expiredEmail: payload.expiredEmail,
    }),
    queueFoundUnreadable: (_, { payload }: PayloadAction<Identity>) => ({
      status: 'queueUnreadable' as const,
      identity: payload,
      expiredEmail: null,
    }),
  },
});

export const { sessionOpened, sessionClosed, queueFoundUnreadable } = sessionSlice.actions;
