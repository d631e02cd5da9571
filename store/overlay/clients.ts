import type { MeasurementSet, Schemas } from '@/types';
import type { WriteOf } from '@/types/writes';

import { insertRecord, type OverlayContext, patchRecord } from './context';

export function applyClientWrite(write: WriteOf<'clients'>, { tables, createdAt }: OverlayContext): void {
  if (write.action === 'update') return patchRecord(tables.clients, write.recordId, write.body);
  const defaults = { email: null, stateCode: null, address: '', gstin: null, preferences: '', notes: '' };
  insertRecord(tables.clients, { ...defaults, ...write.body, id: write.recordId, createdAt });
}

export function applyMeasurementSetWrite(
  write: WriteOf<'measurementSets'>,
  { tables, createdAt }: OverlayContext,
): void {
  const id = write.recordId;
  if (write.action === 'create') {
    const defaults = { garmentType: '', takenAt: createdAt, notes: '' };
    return insertRecord(tables.measurementSets, { ...defaults, ...write.body, id, createdAt });
  }
  const { base: _base, values, ...changes } = write.body;
  const currentValues = tables.measurementSets.entities[id]?.values ?? {};
  patchRecord(tables.measurementSets, id, { ...changes, values: mergeMeasurementValues(currentValues, values) });
}

/** Merges by key, as the server does. A null value removes its key. */
export function mergeMeasurementValues(
  values: MeasurementSet['values'],
  changes: Schemas['MeasurementSetPatch']['values'],
): MeasurementSet['values'] {
  const entries = Object.entries({ ...values, ...changes });
  return Object.fromEntries(entries.filter((entry): entry is [string, number] => entry[1] !== null));
}
