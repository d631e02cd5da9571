import { createListenerMiddleware, isAnyOf, type ListenerMiddlewareInstance } from '@reduxjs/toolkit';

import { hideConfirmationToast } from '@/services/toasts';

import { pullCompleted } from './records/slice';
import { selectMember } from './selectors/membership';
import { selectFailedEntries } from './selectors/queue';
import { sessionOpened } from './session/slice';
import { connectivityChanged, syncFailed } from './sync/slice';
import { synchronize } from './sync/synchronize';
import type { AppDispatch, RootState, ThunkExtra } from './types';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

function countUnsendableEntries(state: RootState): number {
  return selectFailedEntries(state).length + state.queue.orphanedEntries.length;
}

export function createListeners(extra: ThunkExtra): ListenerMiddlewareInstance<RootState, AppDispatch, ThunkExtra> {
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({
    extra,
    onError: extra.device.crashReporter.captureError,
  });

  listeners.startListening({
    matcher: isAnyOf(sessionOpened, connectivityChanged),
    effect: (_, { dispatch }) => dispatch(synchronize()),
  });

  listeners.startListening({
    actionCreator: syncFailed,
    effect: async (_, { cancelActiveListeners, condition, dispatch, getState }) => {
      cancelActiveListeners();
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (getState().sync.failureCount - 1), MAX_RETRY_DELAY_MS);
      const hasRecovered = await condition(pullCompleted.match, delayMs);
      if (!hasRecovered) await dispatch(synchronize());
    },
  });

  listeners.startListening({
    predicate: (_, state, previousState) => selectMember(state) !== selectMember(previousState),
    effect: (_, { getState }) => {
      const member = selectMember(getState());
      extra.device.crashReporter.setUser(member?.userId ? { id: member.userId, role: member.role } : null);
    },
  });

  listeners.startListening({
    predicate: (_, state, previousState) => countUnsendableEntries(state) > countUnsendableEntries(previousState),
    effect: hideConfirmationToast,
  });

  return listeners;
}
