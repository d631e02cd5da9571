import type { SyncPage } from '@/types';
import { createMutex, type Mutex } from '@/utils/mutex';

import type { RecordsState } from './records/slice';

/** The pages of a pull that has not reached its last page. A later attempt continues from them. */
export interface PartialPull {
  pages: SyncPage[];
  /** The queue entries that the server had accepted when the pull began, so the pull contains their effects. */
  sentKeys: string[];
}

/** State of one store that is not data for screens: locks and work in progress. */
export interface StoreRuntime {
  /** Serializes sends and pulls, so that an older pull never overwrites a newer write. */
  networkMutex: Mutex;
  queueMutex: Mutex;
  /** The idempotency keys of each batch that a form waits for. A refusal stops the rest of its batch. */
  awaitedBatches: Set<string[]>;
  /** A synchronization that has not started yet. Further requests share it. */
  waitingSync: Promise<void> | null;
  partialPull: PartialPull | null;
  /** What the cache database holds, or null if the next write must replace all of it. */
  persistedRecords: RecordsState | null;
  /** The idempotency keys of commands whose outcome is unknown, by command name. */
  commandKeys: Map<string, string>;
}

export function createStoreRuntime(): StoreRuntime {
  return {
    networkMutex: createMutex(),
    queueMutex: createMutex(),
    awaitedBatches: new Set(),
    waitingSync: null,
    partialPull: null,
    persistedRecords: null,
    commandKeys: new Map(),
  };
}
