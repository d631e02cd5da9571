import { formatCount, formatQuantity, formatRupees, parseDecimal } from './numbers';

test.each([
  ['1,250', '1250'],
  ['₹ 1,250.50', '1250.5'],
  ['1,25,000', '125000'],
  ['125,000', '125000'],
  ['Rs. 500/-', '500'],
  ['१२५०', '1250'],
  ['.5', '0.5'],
  [' 12. ', '12'],
])('parseDecimal reads %j as %s', (text, expected) => {
  expect(parseDecimal(text)?.toFixed()).toBe(expected);
});

test.each(['', '.', '12,5', '1.250,50', '-3', '1e3', '5k', '1.2.3', '2 5'])('parseDecimal refuses %j', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test.each([
  ['124350.00', '₹1,24,350'],
  ['1250.5', '₹1,250.50'],
  ['999', '₹999'],
  ['-0.06', '−₹0.06'],
  ['999999999.99', '₹99,99,99,999.99'],
])('formatRupees shows %s as %s', (amount, expected) => {
  expect(formatRupees(amount)).toBe(expected);
});

test('formatRupees keeps zero paise on request', () => {
  expect(formatRupees('125050', { showPaise: true })).toBe('₹1,25,050.00');
});

test('formatQuantity drops trailing zeros', () => {
  expect(formatQuantity('2.500', 'm')).toBe('2.5 m');
});

test.each([
  [1, '1 client'],
  [1248, '1,248 clients'],
])('formatCount shows %i as %s', (count, expected) => {
  expect(formatCount(count, 'client')).toBe(expected);
});
