import { createEntityAdapter, type EntityState, freeze } from '@reduxjs/toolkit';

import { RESOURCE_PATHS } from '@/repositories/resourcePaths';
import type { RecordOf, ResourceName } from '@/types';

export const RESOURCE_NAMES = ['boutiques', ...Object.keys(RESOURCE_PATHS)] as ResourceName[];

export type AnyRecord = RecordOf<ResourceName>;
export type Tables = { [Name in ResourceName]: EntityState<RecordOf<Name>, string> };
/** The same tables, for code that treats every resource alike. */
export type UntypedTables = Record<ResourceName, EntityState<AnyRecord, string>>;

export const tableAdapter = createEntityAdapter<AnyRecord>();

export function buildTables(getRecords: (name: ResourceName) => AnyRecord[] = () => []): Tables {
  const tables = RESOURCE_NAMES.map((name) => {
    const entities = Object.fromEntries(getRecords(name).map((record) => [record.id, record]));
    // Immer skips a frozen object. It would otherwise walk every record when the tables enter the state.
    return [name, freeze({ ids: Object.keys(entities), entities })];
  });
  return Object.fromEntries(tables);
}
