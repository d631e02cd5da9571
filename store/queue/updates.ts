/** Changes to the queue. Each is written to disk before the store shows it. */
import type { Thunk } from '../types';
import type { QueueEntry } from './entry';
import { deleteQueues, writeQueue } from './persistence';
import { entriesReplaced, orphanedEntriesErased } from './slice';

type QueueTransform = (entries: QueueEntry[]) => QueueEntry[];

/**
 * Applies `transform` and reports whether the disk write succeeded.
 *
 * With `durability: 'optional'` the change is applied in memory even if the disk is full. That suits status changes:
 * after a restart the entry is sent again, and its idempotency key makes that harmless.
 */
export function updateQueue(transform: QueueTransform, durability: 'required' | 'optional'): Thunk<Promise<boolean>> {
  return (dispatch, getState, { device, runtime }) => {
    const { identity } = getState().session;
    const isSameSession = () => getState().session.identity === identity;

    return runtime.queueMutex(async () => {
      if (!identity?.memberId || !isSameSession()) return false;
      let isPersisted = true;
      try {
        await writeQueue(
          device.storages.queue,
          identity.user.id,
          identity.memberId,
          transform(getState().queue.entries),
        );
      } catch (error) {
        device.crashReporter.captureError(error);
        isPersisted = false;
      }
      // A pull may have removed sent entries during the disk write, so the transform is applied again.
      if (isSameSession() && (isPersisted || durability === 'optional')) {
        dispatch(entriesReplaced(transform(getState().queue.entries)));
      }
      return isPersisted;
    });
  };
}

export function setEntryStatus(
  idempotencyKey: string,
  update: Pick<QueueEntry, 'status' | 'failure'>,
): Thunk<Promise<boolean>> {
  return updateQueue(
    (entries) => entries.map((entry) => (entry.idempotencyKey === idempotencyKey ? { ...entry, ...update } : entry)),
    'optional',
  );
}

/** Deletes what remains on disk of entries that a pull has removed from the store. */
export function forgetSentEntries(sentEntries: QueueEntry[]): Thunk {
  return async (dispatch) => {
    if (sentEntries.length === 0) return;
    if (await dispatch(updateQueue((entries) => entries, 'optional'))) await dispatch(deleteSketchFiles(sentEntries));
  };
}

export function discardEntry(discarded: QueueEntry): Thunk {
  // A later edit of the same order counted on the discarded one's version, which another phone may now hold.
  const isLaterEdit = (entry: QueueEntry) =>
    discarded.failure?.code === 'stale_version' &&
    entry.status === 'pending' &&
    entry.action === 'update' &&
    entry.recordId === discarded.recordId;

  return async (dispatch) => {
    const transform: QueueTransform = (entries) =>
      entries
        .filter((entry) => entry.idempotencyKey !== discarded.idempotencyKey)
        .map((entry) => (isLaterEdit(entry) ? { ...entry, status: 'failed', failure: discarded.failure } : entry));
    await dispatch(updateQueue(transform, 'optional'));
    await dispatch(deleteSketchFiles([discarded]));
  };
}

export function eraseOrphanedEntries(): Thunk {
  return async (dispatch, getState, { device }) => {
    const { identity } = getState().session;
    if (!identity) return;
    await dispatch(deleteSketchFiles(await deleteQueues(device.storages.queue, identity.user.id, identity.memberId)));
    dispatch(orphanedEntriesErased());
  };
}

export function deleteSketchFiles(entries: QueueEntry[]): Thunk {
  return async (_, __, { device }) => {
    const uris = entries.flatMap((entry) => (entry.action === 'add-sketch' ? [entry.body.uri] : []));
    await Promise.all(uris.map((uri) => device.sketchFiles.remove(uri))).catch(device.crashReporter.captureError);
  };
}
