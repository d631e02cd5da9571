import {
  applyKeypadKey,
  convertMeasurement,
  formatMeasurement,
  formatMeasurementChange,
  isMeasurementInRange,
  parseMeasurement,
} from './measurements';

describe('parseMeasurement', () => {
  test.each(['14.5', '14 1/2', '14½', '14 ½', '14-1/2', ' 14.50 ', '14,5', '14½"', '१४.५'])(
    'reads %j as 14.5',
    (text) => {
      expect(parseMeasurement(text)).toBe(14.5);
    },
  );

  test.each([
    ['¾', 0.75],
    ['3/8', 0.375],
    ['.5', 0.5],
    ['14.', 14],
  ])('reads %j as %d', (text, expected) => {
    expect(parseMeasurement(text)).toBe(expected);
  });

  test.each(['', '.', 'abc', '-3', '141/2', '14 3/2', '14 1/0', '14.5½', '14½½', '1e2'])('refuses %j', (text) => {
    expect(parseMeasurement(text)).toBeNull();
  });
});

describe('formatMeasurement', () => {
  test.each([
    [14, 'in', '14'],
    [14.5, 'in', '14½'],
    [14.125, 'in', '14⅛'],
    [0.75, 'in', '¾'],
    [14.3, 'in', '14.3'],
    [36.5, 'cm', '36.5'],
  ] as const)('shows %d %s as %s', (value, unit, expected) => {
    expect(formatMeasurement(value, unit)).toBe(expected);
  });
});

describe('formatMeasurementChange', () => {
  test.each([
    [36.5, 36, 'in', '+½'],
    [16, 16.25, 'in', '−¼'],
    [76.3, 76.2, 'cm', '+0.1'],
    [30, 30, 'in', null],
  ] as const)('shows %d after %d %s as %s', (value, previousValue, unit, expected) => {
    expect(formatMeasurementChange(value, previousValue, unit)).toBe(expected);
  });
});

describe('convertMeasurement', () => {
  test('rounds centimetres to a millimetre', () => {
    expect(convertMeasurement(14.25, 'in', 'cm')).toBe(36.2);
  });

  test('rounds inches to an eighth', () => {
    expect(convertMeasurement(36, 'cm', 'in')).toBe(14.125);
  });
});

describe('isMeasurementInRange', () => {
  test.each([
    [0, 'cm', false],
    [299.9, 'cm', true],
    [300, 'cm', false],
    [118, 'in', true],
    [118.125, 'in', false],
  ] as const)('%d %s gives %s', (value, unit, expected) => {
    expect(isMeasurementInRange(value, unit)).toBe(expected);
  });
});

describe('applyKeypadKey', () => {
  test.each([
    ['30', '2', true, '2'],
    ['3', '2', false, '32'],
    ['30', '½', true, '30½'],
    ['30¼', '¾', false, '30¾'],
    ['30.2', '½', false, '30½'],
    ['30½', '4', false, '4'],
    ['30.', '.', false, '30.'],
    ['30½', 'backspace', true, '30'],
  ])('turns %j with key %j and isFirstKey=%s into %j', (text, key, isFirstKey, expected) => {
    expect(applyKeypadKey(text, key, isFirstKey)).toBe(expected);
  });
});
