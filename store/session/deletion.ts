/** Deletions that end the session or the membership. */
import { isTransientFailure } from '@/services/apiError';
import type { Schemas } from '@/types';
import type { Result } from '@/types/failure';

import { deleteSketchFiles, updateQueue } from '../queue/updates';
import { sendRequest } from '../sync/requests';
import { flushQueue } from '../sync/synchronize';
import type { Thunk } from '../types';
import { signOut, updateAccount } from './lifecycle';

const POLL_INTERVAL_MS = 3000;
const MAX_POLL_COUNT = 20;

/** Sends what it can of the queue first, because those records belong to the boutique, which stays. */
export function deleteAccount(password: string): Thunk<Promise<Result<unknown>>> {
  return async (dispatch, _, { runtime }) => {
    await dispatch(flushQueue());
    // A concurrent sync would get a 401 and expire the session, which keeps the cache on disk.
    return runtime.networkMutex(async () => {
      const result = await dispatch(sendRequest(({ account }) => account.delete({ password })));
      if (result.ok) await dispatch(signOut());
      return result;
    });
  };
}

/** A large deletion can outlast the request timeout, so /me decides whether it happened. */
export function deleteBoutique(name: string): Thunk<Promise<Result<unknown>>> {
  // A concurrent sync would get a 403 and reopen the session before the queue is erased.
  return (dispatch, _, { runtime }) =>
    runtime.networkMutex(async () => {
      const result = await dispatch(sendRequest(({ boutique }) => boutique.delete({ name })));
      if (!result.ok && !isTransientFailure(result.failure)) return result;

      const account = await dispatch(waitUntilMembershipEnds());
      if (!result.ok && !account) return { ok: false, failure: { ...result.failure, code: 'deletion_unconfirmed' } };
      await dispatch(eraseQueue());
      // If /me was unreachable, the next sync ends the membership.
      if (account) await dispatch(updateAccount(async () => account));
      return { ok: true, value: undefined };
    });
}

/** Polls /me. Returns null if a request fails or the membership outlasts every attempt. */
function waitUntilMembershipEnds(): Thunk<Promise<Schemas['Account'] | null>> {
  return async (dispatch) => {
    for (let attemptCount = 0; attemptCount < MAX_POLL_COUNT; attemptCount++) {
      const result = await dispatch(sendRequest(({ account }) => account.get()));
      if (!result.ok) return null;
      if (!result.value.member) return result.value;
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    return null;
  };
}

function eraseQueue(): Thunk {
  return async (dispatch, getState) => {
    const { entries } = getState().queue;
    await dispatch(updateQueue(() => [], 'optional'));
    await dispatch(deleteSketchFiles(entries));
  };
}
