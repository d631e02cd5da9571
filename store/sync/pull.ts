import type { SyncPage } from '@/types';
import type { Failure } from '@/types/failure';

import { forgetSentEntries } from '../queue/updates';
import { persistCache } from '../records/persistence';
import { pullCompleted } from '../records/slice';
import type { Thunk } from '../types';
import { sendRequest } from './requests';
import { snapshotProgressed } from './slice';

export type PullRoute = '/sync' | '/tasks';

/** Changes add records to the cache and only a snapshot drops old ones, so this interval bounds its size. */
const SNAPSHOT_INTERVAL_MS = 30 * 24 * 60 * 60_000;

/** Reads every page since the cursor, then applies them in one step. Returns the failure that stopped it, if any. */
export function pullChanges(route: PullRoute): Thunk<Promise<Failure | null>> {
  return async (dispatch, getState, { device, runtime }) => {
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
      const snapshotSize = pull.pages[0]?.snapshotSize;
      if (snapshotSize) dispatch(snapshotProgressed(Math.min(countRecords(pull.pages) / snapshotSize, 1)));
    }

    runtime.partialPull = null;
    const sentEntries = getState().queue.entries.filter((entry) => pull.sentKeys.includes(entry.idempotencyKey));
    const isVisibilityReduced = pull.pages.some((page) => (page.reset && records.cursor) || page.deleted.clients);
    dispatch(pullCompleted({ ...pull, nowMs: Date.now() }));
    await dispatch(persistCache());
    await dispatch(forgetSentEntries(sentEntries));
    if (isVisibilityReduced) {
      // Saved documents, reports and images may show what a deletion or role change has just removed.
      await Promise.all([device.storages.responses.reset(), device.sketchFiles.clearImageCache()]).catch(
        device.crashReporter.captureError,
      );
    }
    return null;
  };
}

function countRecords(pages: SyncPage[]): number {
  return pages.flatMap((page) => Object.values(page.records)).reduce((count, records) => count + records.length, 0);
}
