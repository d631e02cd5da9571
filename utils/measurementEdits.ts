/** Patches of a measurement set, and their reconciliation with an edit from another phone. */
import type { MeasurementSet, Schemas } from '@/types';

import { pickChangedFields } from './collections';
import { convertValues, formatFieldName, formatMeasurement, MEASUREMENT_UNITS } from './measurements';

export type MeasurementContent = Pick<MeasurementSet, 'garmentType' | 'unit' | 'values' | 'notes'>;

/** Returns the keys that differ, each with its value in `edited` or null if it was removed. */
function diffValues(base: Map<string, number>, edited: Map<string, number>): [key: string, value: number | null][] {
  return [...new Set([...base.keys(), ...edited.keys()])]
    .filter((key) => base.get(key) !== edited.get(key))
    .map((key) => [key, edited.get(key) ?? null]);
}

export function buildMeasurementPatch(
  base: MeasurementContent,
  { values, ...fields }: MeasurementContent,
): Schemas['MeasurementSetPatch'] {
  return {
    ...pickChangedFields(base, fields),
    values: Object.fromEntries(diffValues(new Map(Object.entries(base.values)), new Map(Object.entries(values)))),
    base: { unit: base.unit, values: base.values, notes: base.notes },
  };
}

/** Applies the changes from `base` to `edited` on top of `current`. The result is in the unit of `edited`. */
export function rebaseMeasurementEdit(
  base: MeasurementContent,
  edited: MeasurementContent,
  current: MeasurementContent,
): MeasurementContent {
  const { unit } = edited;
  const values = convertValues(current, unit);
  for (const [key, value] of diffValues(convertValues(base, unit), convertValues(edited, unit))) {
    if (value === null) values.delete(key);
    else values.set(key, value);
  }
  return {
    unit,
    values: Object.fromEntries(values),
    garmentType: (edited.garmentType === base.garmentType ? current : edited).garmentType,
    notes: (edited.notes === base.notes ? current : edited).notes,
  };
}

/** Tells the user what another phone changed between `base` and `current`, one change a line. */
export function describeRemoteChanges(base: MeasurementContent, current: MeasurementContent): string[] {
  const { unit } = current;
  const baseValues = convertValues(base, unit);
  const valueChanges = diffValues(baseValues, convertValues(current, unit)).map(([key, value]) => {
    const baseValue = baseValues.get(key);
    if (value === null) return `${formatFieldName(key)} was removed.`;
    const previousText = baseValue === undefined ? '' : ` (was ${formatMeasurement(baseValue, unit)})`;
    return `${formatFieldName(key)} is now ${formatMeasurement(value, unit)}${previousText}.`;
  });
  const notesChange = current.notes ? `The notes now read “${current.notes}”.` : 'The notes were removed.';
  return [
    ...(base.unit === unit ? [] : [`The set is now in ${MEASUREMENT_UNITS[unit].label.toLowerCase()}.`]),
    ...valueChanges,
    ...(base.notes === current.notes ? [] : [notesChange]),
  ];
}
