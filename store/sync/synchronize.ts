import type { Failure } from '@/types/failure';

import { sendPendingEntries } from '../queue/sending';
import type { RootState, Thunk } from '../types';
import { pullChanges, type PullRoute } from './pull';
import { SESSION_CHANGED_CODE } from './requests';
import { syncFailed } from './slice';

function canSynchronize({ session, sync }: RootState): boolean {
  return session.status === 'signedIn' && Boolean(session.identity?.memberId) && sync.isConnected;
}

function reportFailure(failure: Failure | null): Thunk<void> {
  return (dispatch) => {
    if (failure && failure.code !== SESSION_CHANGED_CODE) dispatch(syncFailed(failure));
  };
}

/** Sends the queue without pulling. Resolves when every entry that can be sent has had an attempt. */
export function flushQueue(): Thunk {
  return (dispatch, getState, { runtime }) =>
    runtime.networkMutex(async () => {
      if (canSynchronize(getState())) dispatch(reportFailure(await dispatch(sendPendingEntries())));
    });
}

/** Sends the queue and then pulls. No pull follows a send with an unknown outcome, which it might double count. */
export function synchronize(route: PullRoute = '/sync'): Thunk {
  return (dispatch, getState, { runtime }) =>
    (runtime.waitingSync ??= runtime.networkMutex(async () => {
      runtime.waitingSync = null;
      if (!canSynchronize(getState())) return;
      const isResumingPull = runtime.partialPull !== null;
      let failure = (await dispatch(sendPendingEntries())) ?? (await dispatch(pullChanges(route)));
      // A resumed pull ends at the log position where it began, so later changes need another.
      if (!failure && isResumingPull) failure = await dispatch(pullChanges(route));
      dispatch(reportFailure(failure));
    }));
}
