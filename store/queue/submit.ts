import type { Failure } from '@/types/failure';
import type { Write } from '@/types/writes';
import { toTimestamp } from '@/utils/dates';

import { applyEntries } from '../overlay';
import { mergeMeasurementValues } from '../overlay/clients';
import { selectMemberId, selectTables } from '../selectors/tables';
import { selectIsOnline } from '../sync/slice';
import { flushQueue, synchronize } from '../sync/synchronize';
import type { Thunk } from '../types';
import { findHeldEntries, listReferencedIds, type QueueEntry } from './entry';
import { summarizeWrite } from './summary';
import { setEntryStatus, updateQueue } from './updates';

export type SubmitResult =
  /** `queued` means that the writes are safe on the phone and have not reached the server yet. */
  | { status: 'saved' | 'queued' }
  /** The writes before `refusedWrite` were saved. It and the later ones are not in the queue. */
  | { status: 'refused'; failure: Failure; refusedWrite: Write | undefined };

const STORAGE_FAILURE: Failure = {
  status: 507,
  code: 'storage_failed',
  message: 'the write queue could not be persisted',
};

/** Persists writes and starts sending them, without waiting. A refusal later shows as a failed write. */
export function enqueueWrites(writes: Write[]): Thunk<Promise<SubmitResult>> {
  return async (dispatch) => {
    const entries = await dispatch(appendEntries(writes));
    if (!entries) return { status: 'refused', failure: STORAGE_FAILURE, refusedWrite: writes[0] };
    void dispatch(synchronize());
    return { status: 'queued' };
  };
}

/** Persists writes and, when online, waits for their first attempt, so that a form can show a refusal. */
export function submitWrites(writes: Write[]): Thunk<Promise<SubmitResult>> {
  return async (dispatch, getState, { runtime }) => {
    const entries = await dispatch(appendEntries(writes));
    if (!entries) return { status: 'refused', failure: STORAGE_FAILURE, refusedWrite: writes[0] };
    const keys = entries.map((entry) => entry.idempotencyKey);
    runtime.awaitedBatches.add(keys);
    if (selectIsOnline(getState())) await dispatch(flushQueue());

    const unsentEntries = getState().queue.entries.filter(
      (entry) => keys.includes(entry.idempotencyKey) && entry.status !== 'sent',
    );
    const refusedEntry = unsentEntries.find((entry) => entry.status === 'failed');
    if (refusedEntry) {
      // The form still has this input. A correction stays queued, because it replaced the only stored copy.
      const returnedKeys = unsentEntries.filter((entry) => !entry.replaces).map((entry) => entry.idempotencyKey);
      await dispatch(
        updateQueue((all) => all.filter((entry) => !returnedKeys.includes(entry.idempotencyKey)), 'optional'),
      );
    }
    runtime.awaitedBatches.delete(keys);
    void dispatch(synchronize());

    if (!refusedEntry?.failure) return { status: unsentEntries.length > 0 ? 'queued' : 'saved' };
    return {
      status: 'refused',
      failure: refusedEntry.failure,
      refusedWrite: writes[keys.indexOf(refusedEntry.idempotencyKey)],
    };
  };
}

export function retryEntry({ idempotencyKey }: QueueEntry): Thunk {
  return async (dispatch) => {
    await dispatch(setEntryStatus(idempotencyKey, { status: 'pending', failure: undefined }));
    await dispatch(synchronize());
  };
}

/** Returns the new entries, or null if they could not be persisted. */
function appendEntries(writes: Write[]): Thunk<Promise<QueueEntry[] | null>> {
  return async (dispatch, getState, { device }) => {
    const state = getState();
    let tables = selectTables(state);
    const newEntries = writes.map((submittedWrite): QueueEntry => {
      const replaced = state.queue.entries.find((entry) => entry.idempotencyKey === submittedWrite.replaces);
      const write = replaced?.action === 'create' ? mergeIntoCreate(replaced, submittedWrite) : submittedWrite;
      const entry: QueueEntry = {
        ...write,
        // The server stores no key for a refused write, so a correction keeps the key and can be corrected again.
        idempotencyKey: replaced?.idempotencyKey ?? device.generateId(),
        dependsOn: listReferencedIds(write),
        status: 'pending',
        createdAt: toTimestamp(Date.now()),
        summary: summarizeWrite(write, tables),
      };
      tables = applyEntries(tables, [entry], selectMemberId(state));
      return entry;
    });
    const isPersisted = await dispatch(updateQueue((entries) => insertEntries(entries, newEntries), 'required'));
    return isPersisted ? newEntries : null;
  };
}

/** An edit of a record that the server refused to create becomes the corrected create. */
function mergeIntoCreate(create: QueueEntry, write: Write): Write {
  if (write.action !== 'update') return write;
  const body: Record<string, unknown> = { ...create.body, ...write.body };
  if (create.resource === 'measurementSets' && create.action === 'create' && write.resource === 'measurementSets') {
    body.values = mergeMeasurementValues(create.body.values, write.body.values);
  }
  return { ...write, action: 'create', body } as Write;
}

/** Appends `newEntries`. The entries that waited for a replaced one move behind them, to keep their order. */
function insertEntries(entries: QueueEntry[], newEntries: QueueEntry[]): QueueEntry[] {
  const keptEntries = entries.filter((entry) => !newEntries.some(({ replaces }) => replaces === entry.idempotencyKey));
  const stillHeldEntries = findHeldEntries(keptEntries);
  const releasedEntries = findHeldEntries(entries).filter((entry) => !stillHeldEntries.includes(entry));
  return [...keptEntries.filter((entry) => !releasedEntries.includes(entry)), ...newEntries, ...releasedEntries];
}
