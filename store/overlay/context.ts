import type { EntityState } from '@reduxjs/toolkit';

import type { Tables } from '../records/tables';

export interface OverlayContext {
  /** A draft that the write mutates. */
  tables: Tables;
  memberId: string;
  createdAt: string;
  isFailed: boolean;
}

export function insertRecord<Row extends { id: string }>(table: EntityState<Row, string>, record: NoInfer<Row>): void {
  table.ids.push(record.id);
  table.entities[record.id] = record;
}

/** Does nothing if the record has left the cache. The server then refuses the write. */
export function patchRecord<Row>(table: EntityState<Row, string>, id: string, changes: Partial<NoInfer<Row>>): void {
  const record = table.entities[id];
  if (record) Object.assign(record, changes);
}
