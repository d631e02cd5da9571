/** Opens and closes sessions. The cache and the queue belong to one membership and are loaded only under it. */
import type { Repositories } from '@/repositories';
import { settleRequest } from '@/services/apiError';
import type { Schemas } from '@/types';
import type { Result } from '@/types/failure';

import { deleteQueues, readQueue } from '../queue/persistence';
import type { QueueState } from '../queue/slice';
import { deleteSketchFiles } from '../queue/updates';
import { readCache } from '../records/persistence';
import { buildEmptyRecords, type RecordsState } from '../records/slice';
import { sendRequest } from '../sync/requests';
import type { Thunk } from '../types';
import { type Identity, queueFoundUnreadable, sessionClosed, sessionOpened } from './slice';

const IDENTITY_KEY = 'identity';

/** Opens the stored session without the network. */
export function restoreSession(): Thunk {
  return async (dispatch, _, { apiClient, device }) => {
    let identity: Identity | null = null;
    try {
      const [hasTokens, json] = await Promise.all([
        apiClient.restoreTokens(),
        device.storages.preferences.read(IDENTITY_KEY),
      ]);
      // The iOS keychain outlives a reinstall, so tokens without an identity are a stale session.
      if (hasTokens && json) identity = JSON.parse(json);
    } catch (error) {
      device.crashReporter.captureError(error);
    }
    if (identity) await dispatch(openSession(identity));
    else dispatch(sessionClosed({ expiredEmail: null }));
  };
}

/** Signs in through any call that returns tokens: sign-in, sign-up or a password reset. */
export function authenticate(
  send: (repositories: Repositories) => Promise<Schemas['AuthResult']>,
): Thunk<Promise<Result<unknown>>> {
  return async (dispatch, _, { apiClient }) => {
    const result = await dispatch(sendRequest(send));
    if (!result.ok) return result;
    const { accessToken, refreshToken, ...account } = result.value;
    await apiClient.setTokens({ accessToken, refreshToken });
    await dispatch(openAccount(account));
    return result;
  };
}

/** Reloads the account through `send` and, if its membership has changed, reopens the session under the new one. */
export function updateAccount(
  send: (repositories: Repositories) => Promise<Schemas['Account']> = ({ account }) => account.get(),
): Thunk<Promise<Result<unknown>>> {
  return async (dispatch, getState) => {
    const result = await dispatch(sendRequest(send));
    if (result.ok && (result.value.member?.id ?? null) !== getState().session.identity?.memberId) {
      await dispatch(openAccount(result.value));
    }
    return result;
  };
}

/** Keeps the cache and the queue on disk, for when the same member signs in again. */
export function expireSession(): Thunk<void> {
  return (dispatch, getState) => {
    dispatch(sessionClosed({ expiredEmail: getState().session.identity?.user.email ?? null }));
  };
}

/** Erases the user's data from the phone, unsent writes included. */
export function signOut(): Thunk {
  return async (dispatch, getState, { apiClient, device, repositories, runtime }) => {
    const userId = getState().session.identity?.user.id ?? '';
    const tokens = apiClient.getTokens();
    dispatch(sessionClosed({ expiredEmail: null }));
    const eraseQueues = async () =>
      dispatch(deleteSketchFiles(await deleteQueues(device.storages.queue, userId, null)));
    await Promise.all([
      apiClient.setTokens(null),
      device.storages.preferences.write({ remove: [IDENTITY_KEY] }),
      dispatch(eraseCaches()),
      runtime.queueMutex(eraseQueues),
    ]).catch(device.crashReporter.captureError);
    // Offline, the server's session expires by itself, and no token for it remains on the phone.
    if (tokens) void settleRequest(repositories.account.signOut(tokens.refreshToken));
  };
}

/** Deletes a queue database that cannot be read, after the user has agreed to lose it. */
export function eraseUnreadableQueue(): Thunk {
  return async (dispatch, _, { device }) => {
    await Promise.all([device.storages.queue.reset(), device.sketchFiles.removeAll()]);
    await dispatch(restoreSession());
  };
}

function openAccount({ user, member }: Schemas['Account']): Thunk {
  return async (dispatch, _, { device }) => {
    const identity: Identity = { user, memberId: member?.id ?? null };
    await device.storages.preferences
      .write({ set: [[IDENTITY_KEY, JSON.stringify(identity)]] })
      .catch(device.crashReporter.captureError);
    await dispatch(openSession(identity));
  };
}

function openSession(identity: Identity): Thunk {
  return async (dispatch, _, { device, runtime }) => {
    let queue: QueueState;
    try {
      queue = await runtime.queueMutex(() => readQueue(device.storages.queue, identity));
    } catch (error) {
      device.crashReporter.captureError(error);
      dispatch(queueFoundUnreadable(identity));
      return;
    }
    const records: RecordsState | null = await readCache(device.storages.cache, identity.memberId).catch((error) => {
      device.crashReporter.captureError(error);
      return null;
    });
    if (!records) await dispatch(eraseCaches()).catch(device.crashReporter.captureError);

    runtime.persistedRecords = records;
    runtime.partialPull = null;
    runtime.commandKeys.clear();
    dispatch(sessionOpened({ identity, queue, records: records ?? buildEmptyRecords() }));
  };
}

function eraseCaches(): Thunk {
  return async (_, __, { device: { storages, sketchFiles } }) => {
    await Promise.all([storages.cache.reset(), storages.responses.reset(), sketchFiles.clearImageCache()]);
  };
}
