import type { SyncPage } from '@/types';
import type { Failure } from '@/types/failure';

import { forgetSentEntries } from '../queue/updates';
import { persistCache } from '../records/persistence';
import { pullCompleted, recordsCleared } from '../records/slice';
import { selectMember } from '../selectors/membership';
import type { Thunk } from '../types';
import { sendRequest } from './requests';
import { snapshotProgressed } from './slice';

export type PullRoute = '/sync' | '/tasks';

/** Changes add records to the cache and only a snapshot drops old ones, so this interval bounds its size. */
const SNAPSHOT_INTERVAL_MS = 30 * 24 * 60 * 60_000;

/** Reads every page since the cursor, then applies them in one step. Returns the failure that stopped it, if any. */
export function pullChanges(route: PullRoute): Thunk<Promise<Failure | null>> {
  return async (dispatch, getState, { runtime }) => {
    const { records, queue } = getState();
    const startCursor = Date.now() - records.snapshotAtMs > SNAPSHOT_INTERVAL_MS ? null : records.cursor;
    const pull = (runtime.partialPull ??= {
      pages: [],
      sentKeys: queue.entries.filter((entry) => entry.status === 'sent').map((entry) => entry.idempotencyKey),
    });

    while (pull.pages.at(-1)?.hasMore !== false) {
      const cursor = pull.pages.at(-1)?.cursor ?? startCursor;
      const result = await dispatch(sendRequest((repositories) => repositories.records.readSyncPage(route, cursor)));
      if (!result.ok) {
        if (pull.pages.length === 0) runtime.partialPull = null;
        return result.failure;
      }
      pull.pages = result.value.reset ? [result.value] : [...pull.pages, result.value];
      if (result.value.reset && result.value.hasMore) await dispatch(eraseCacheOfPreviousRole(result.value));
      const snapshotSize = pull.pages[0]?.snapshotSize;
      if (snapshotSize) dispatch(snapshotProgressed(Math.min(countRecords(pull.pages) / snapshotSize, 1)));
    }

    runtime.partialPull = null;
    const sentEntries = getState().queue.entries.filter((entry) => pull.sentKeys.includes(entry.idempotencyKey));
    const isVisibilityReduced = pull.pages.some((page) => (page.reset && records.cursor) || page.deleted.clients);
    dispatch(pullCompleted({ ...pull, nowMs: Date.now() }));
    await dispatch(persistCache());
    await dispatch(forgetSentEntries(sentEntries));
    if (isVisibilityReduced) await dispatch(eraseSavedCopies());
    return null;
  };
}

/** A snapshot normally replaces the cache after its last page, which can be long after the role has changed. */
function eraseCacheOfPreviousRole(firstPage: SyncPage): Thunk {
  return async (dispatch, getState) => {
    const cachedMember = selectMember(getState());
    const member = firstPage.records.members?.find(({ id }) => id === cachedMember?.id);
    if (!member || member.role === cachedMember?.role) return;
    dispatch(recordsCleared());
    await dispatch(persistCache());
    await dispatch(eraseSavedCopies());
  };
}

/** Saved documents, reports and images may show what a deletion or role change has just removed. */
function eraseSavedCopies(): Thunk {
  return async (_, __, { device }) => {
    await Promise.all([device.storages.responses.reset(), device.sketchFiles.clearImageCache()]).catch(
      device.crashReporter.captureError,
    );
  };
}

function countRecords(pages: SyncPage[]): number {
  return pages.flatMap((page) => Object.values(page.records)).reduce((count, records) => count + records.length, 0);
}
