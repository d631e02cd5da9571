import {
  buildMeasurementPatch,
  describeRemoteChanges,
  type MeasurementContent,
  rebaseMeasurementEdit,
} from './measurementEdits';

const BASE: MeasurementContent = { garmentType: 'Blouse', unit: 'in', values: { bust: 36, waist: 30 }, notes: '' };

describe('buildMeasurementPatch', () => {
  test('holds only the changed keys and the base', () => {
    expect(buildMeasurementPatch(BASE, { ...BASE, values: { bust: 36, waist: 31 } })).toEqual({
      values: { waist: 31 },
      base: { unit: 'in', values: { bust: 36, waist: 30 }, notes: '' },
    });
  });

  test('removes a cleared key with null', () => {
    expect(buildMeasurementPatch(BASE, { ...BASE, values: { bust: 36 } }).values).toEqual({ waist: null });
  });
});

describe('rebaseMeasurementEdit', () => {
  test('keeps the local edit and adopts the remote changes to other keys', () => {
    const edited = { ...BASE, values: { bust: 36, waist: 32 } };
    const current = { ...BASE, values: { bust: 37, waist: 31, hip: 40 }, notes: 'Loose fit' };

    expect(rebaseMeasurementEdit(BASE, edited, current)).toEqual({
      garmentType: 'Blouse',
      unit: 'in',
      values: { bust: 37, waist: 32, hip: 40 },
      notes: 'Loose fit',
    });
  });

  test('does not count a local unit switch as an edit of every value', () => {
    const edited: MeasurementContent = { ...BASE, unit: 'cm', values: { bust: 91.4, waist: 76.2 } };
    const current = { ...BASE, values: { bust: 40, waist: 30 } };

    expect(rebaseMeasurementEdit(BASE, edited, current).values).toEqual({ bust: 101.6, waist: 76.2 });
  });
});

test('describeRemoteChanges lists removed and added values and the notes', () => {
  expect(describeRemoteChanges(BASE, { ...BASE, values: { bust: 36, hip: 39.5 }, notes: 'Loose fit' })).toEqual([
    'Waist was removed.',
    'Hip is now 39½.',
    'The notes now read “Loose fit”.',
  ]);
});
