import type { Repositories } from '@/repositories';
import { buildNetworkFailure, isTransientFailure } from '@/services/apiError';
import type { Result } from '@/types/failure';

import type { Thunk } from '../types';
import { sendRequest } from './requests';
import { flushQueue, synchronize } from './synchronize';

/** A write that needs a connection, such as issuing an invoice. */
export interface Command<Value> {
  /** Identifies the operation and its input. A retry with the same name reuses the idempotency key. */
  name: string;
  /** Ids of records whose queued writes must reach the server first. */
  dependsOn?: string[];
  send(repositories: Repositories, idempotencyKey: string): Promise<Value>;
}

/** Runs a command and then pulls, so the cache shows its effect when the promise resolves. */
export function runCommand<Value>({ name, dependsOn = [], send }: Command<Value>): Thunk<Promise<Result<Value>>> {
  return async (dispatch, getState, { device, runtime }) => {
    await dispatch(flushQueue());
    const unsentEntries = getState().queue.entries.filter(
      (entry) => entry.status !== 'sent' && dependsOn.includes(entry.recordId) && entry.action !== 'add-sketch',
    );
    if (unsentEntries.some((entry) => entry.status === 'failed')) {
      return {
        ok: false,
        failure: { status: 409, code: 'failed_dependency', message: `${name} depends on a failed write` },
      };
    }
    if (unsentEntries.length > 0)
      return { ok: false, failure: buildNetworkFailure(`${name} depends on an unsent write`) };

    const idempotencyKey = runtime.commandKeys.get(name) ?? device.generateId();
    runtime.commandKeys.set(name, idempotencyKey);
    const result = await dispatch(sendRequest((repositories) => send(repositories, idempotencyKey)));
    if (result.ok || !isTransientFailure(result.failure)) {
      runtime.commandKeys.delete(name);
      await dispatch(synchronize());
    } else {
      void dispatch(synchronize());
    }
    return result;
  };
}
