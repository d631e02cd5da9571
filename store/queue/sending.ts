import { isTransientFailure } from '@/services/apiError';
import type { Failure, Result } from '@/types/failure';
import { qualifyPaymentFailure } from '@/utils/payments';

import { sendRequest } from '../sync/requests';
import type { Thunk } from '../types';
import { findHeldEntries, type QueueEntry } from './entry';
import { setEntryStatus } from './updates';

/** Sends the pending entries in order, one at a time. Returns the failure that stopped it, if any. */
export function sendPendingEntries(): Thunk<Promise<Failure | null>> {
  return async (dispatch, getState, { runtime }) => {
    const findNextEntry = () => {
      const { entries } = getState().queue;
      const heldEntries = new Set(findHeldEntries(entries));
      const failedKeys = entries.filter((entry) => entry.status === 'failed').map((entry) => entry.idempotencyKey);
      const stoppedKeys = [...runtime.awaitedBatches]
        .filter((keys) => keys.some((key) => failedKeys.includes(key)))
        .flat();
      return entries.find(
        (entry) => entry.status === 'pending' && !heldEntries.has(entry) && !stoppedKeys.includes(entry.idempotencyKey),
      );
    };

    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      const result = await dispatch(sendEntry(entry));
      if (!result.ok && (isTransientFailure(result.failure) || result.failure.code === 'no_membership')) {
        return result.failure;
      }
      await dispatch(
        setEntryStatus(
          entry.idempotencyKey,
          result.ok || isReplayOfDeletedRecord(entry, result.failure)
            ? { status: 'sent' }
            : { status: 'failed', failure: qualifyFailure(entry, result.failure) },
        ),
      );
    }
    return null;
  };
}

/** A missing reference is a 422, so a create gets a 404 only if an earlier attempt succeeded and its record is gone. */
function isReplayOfDeletedRecord(entry: QueueEntry, failure: Failure): boolean {
  return entry.action === 'create' && failure.code === 'not_found';
}

function qualifyFailure(entry: QueueEntry, failure: Failure): Failure {
  const isPayment = entry.resource === 'payments' && entry.action === 'create';
  return isPayment ? qualifyPaymentFailure(failure, entry.body.kind) : failure;
}

/** A 500 gets a second attempt before it counts as a refusal. */
function sendEntry(entry: QueueEntry): Thunk<Promise<Result<void>>> {
  return async (dispatch) => {
    const send = () => dispatch(sendRequest(({ writes }) => writes.send(entry, entry.idempotencyKey)));
    const result = await send();
    return !result.ok && result.failure.status === 500 ? send() : result;
  };
}
