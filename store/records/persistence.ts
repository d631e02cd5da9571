/** The cache database holds one row per record, keyed "resource/id", and one metadata row. */
import type { KeyValueStorage, StorageBatch } from '@/services/types';
import { groupByKey } from '@/utils/collections';

import type { Thunk } from '../types';
import type { RecordsState } from './slice';
import { buildTables, RESOURCE_NAMES } from './tables';

/** The cache is a copy of the server's data, so one in another format is replaced by a snapshot, not migrated. */
const CACHE_FORMAT_VERSION = 1;
const METADATA_KEY = 'metadata';

interface CacheMetadata extends Pick<RecordsState, 'cursor' | 'snapshotAtMs'> {
  formatVersion: number;
  memberId: string;
}

/** Returns null unless the storage holds a cache of this membership in this format. Throws if it is corrupt. */
export async function readCache(storage: KeyValueStorage, memberId: string | null): Promise<RecordsState | null> {
  const metadata: CacheMetadata | null = JSON.parse((await storage.read(METADATA_KEY)) ?? 'null');
  if (metadata?.formatVersion !== CACHE_FORMAT_VERSION || metadata.memberId !== memberId) return null;
  const rowsByResource = groupByKey(await storage.readAll(), ([key]) => key.slice(0, key.indexOf('/')));
  const tables = buildTables((name) => (rowsByResource.get(name) ?? []).map(([, json]) => JSON.parse(json)));
  return { tables, fetchedIds: {}, cursor: metadata.cursor, snapshotAtMs: metadata.snapshotAtMs };
}

/** Writes the records that differ from the last successful write, and the cursor, in one transaction. */
export function persistCache(): Thunk {
  return async (_, getState, { device, runtime }) => {
    const { records, session } = getState();
    const memberId = session.identity?.memberId;
    const persisted = runtime.persistedRecords;
    if (!memberId || (records.cursor === persisted?.cursor && records.snapshotAtMs === persisted.snapshotAtMs)) return;
    try {
      await device.storages.cache.write(buildBatch(persisted, records, memberId));
      if (getState().session.identity === session.identity) runtime.persistedRecords = records;
    } catch (error) {
      // The database still holds an older, consistent state, and the next write includes these changes.
      device.crashReporter.captureError(error);
    }
  };
}

function buildBatch(persisted: RecordsState | null, current: RecordsState, memberId: string): StorageBatch {
  const { cursor, snapshotAtMs } = current;
  const metadata: CacheMetadata = { formatVersion: CACHE_FORMAT_VERSION, memberId, cursor, snapshotAtMs };
  const previous = persisted?.snapshotAtMs === snapshotAtMs ? persisted : null;
  const set: [string, string][] = [[METADATA_KEY, JSON.stringify(metadata)]];
  const remove: string[] = [];

  for (const name of RESOURCE_NAMES) {
    const table = current.tables[name];
    const previousTable = previous?.tables[name];
    if (table === previousTable) continue;
    for (const id of table.ids) {
      const record = table.entities[id];
      if (record !== previousTable?.entities[id] && !current.fetchedIds[id])
        set.push([`${name}/${id}`, JSON.stringify(record)]);
    }
    for (const id of previousTable?.ids ?? []) {
      if (!table.entities[id]) remove.push(`${name}/${id}`);
    }
  }
  return { replaceAll: previous === null, set, remove };
}
