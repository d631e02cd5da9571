import type { Schemas } from '@/types';

import type { Thunk } from '../types';
import { listReferencedIds, type QueueEntry } from './entry';
import { updateQueue } from './updates';

/** Returns the order's failed create or update followed by the updates that wait for it, or [] if none has failed. */
export function listBlockedOrderEdits(entries: readonly QueueEntry[], orderId: string): QueueEntry[] {
  const edits = entries.filter(
    (entry) =>
      entry.resource === 'orders' &&
      entry.recordId === orderId &&
      (entry.action === 'create' || (entry.action === 'update' && !entry.body.advanceDecision)),
  );
  const failedIndex = edits.findIndex((entry) => entry.status === 'failed');
  return failedIndex < 0 ? [] : edits.slice(failedIndex);
}

/**
 * Merges the updates that wait for an order's failed write into that write, so that the form corrects all of them.
 * Left in the queue, they would overwrite the correction, and their `baseVersion` would be stale.
 */
export function mergeOrderEdits(orderId: string): Thunk<Promise<boolean>> {
  return updateQueue((entries) => {
    const edits = listBlockedOrderEdits(entries, orderId);
    const [failedEdit] = edits;
    if (!failedEdit) return entries;
    const bodies = edits.map((edit) => edit.body as Schemas['OrderPatch']);
    const body = Object.assign({}, ...bodies, {
      enteredOn: bodies[0]?.enteredOn,
      baseVersion: failedEdit.action === 'update' ? bodies.find((patch) => patch.baseVersion)?.baseVersion : undefined,
    });
    const mergedEdit = { ...failedEdit, body };
    return entries.flatMap((entry) => {
      if (entry === failedEdit) return [{ ...mergedEdit, dependsOn: listReferencedIds(mergedEdit) }];
      return edits.includes(entry) ? [] : [entry];
    });
  }, 'optional');
}
