import { buildAmountSchema, buildQuantitySchema, gstinSchema, optionalEmailSchema } from './fieldSchemas';
import { findGstinWarning } from './gstin';

test('an amount is sent with two decimal places', () => {
  expect(buildAmountSchema('positive').parse('₹ 1,250.5')).toBe('1250.50');
});

test('an empty optional amount is zero', () => {
  expect(buildAmountSchema('optional').parse(' ')).toBe('0.00');
});

test.each([
  ['', 'Enter an amount, like 1,250 or 1250.50.'],
  ['0', 'Enter more than 0.'],
  ['10.005', 'Use at most 2 decimal places.'],
  ['1000000000', 'The limit is ₹99,99,99,999.99.'],
])('the amount %j is refused with %j', (text, expected) => {
  expect(buildAmountSchema('positive').safeParse(text).error?.issues[0]?.message).toBe(expected);
});

test('a quantity above the limit names the limit', () => {
  expect(buildQuantitySchema('positive').safeParse('1,00,000').error?.issues[0]?.message).toBe(
    'The limit is 99,999.999.',
  );
});

test.each([
  [' Meera@Example.com ', 'meera@example.com'],
  ['  ', null],
])('the optional email %j becomes %j', (text, expected) => {
  expect(optionalEmailSchema.parse(text)).toBe(expected);
});

test('a GSTIN is trimmed and upper-cased', () => {
  expect(gstinSchema.parse(' 27aapfu0939f1zv ')).toBe('27AAPFU0939F1ZV');
});

test.each([
  ['27AAPFU0939F1ZV', '27', undefined],
  ['27AAPFU0939F1ZW', '27', 'The last character doesn’t match the rest. Check for a typing mistake.'],
  ['27AAPFU0939F1ZV', '29', 'GSTINs from Karnataka start with 29. Check the state.'],
] as const)('the GSTIN %s in state %s has the warning %j', (gstin, stateCode, expected) => {
  expect(findGstinWarning(gstin, stateCode)).toBe(expected);
});
