import { Big } from 'big.js';

import { buildOrderLine } from '@/tests/records';
import { buildItem } from '@/tests/stockRecords';

import { buildServiceLine, findShortfalls, fitLinesToStock, needsMoreStock, normalizeLine } from './orderLines';

const item = buildItem();

function buildItemLines(...quantities: string[]) {
  return quantities.map((qty) => normalizeLine(buildOrderLine({ kind: 'item', itemId: item.id, qty })));
}

function buildStock(availableQty: string) {
  return { item, availableQty: new Big(availableQty) };
}

test('sums the lines of one item and reports the shortfall on the last', () => {
  const shortfalls = findShortfalls(buildItemLines('2', '1.5'), () => buildStock('3'));

  expect(shortfalls.map(({ lineIndex, missingQty }) => [lineIndex, missingQty.toFixed()])).toEqual([[1, '0.5']]);
});

test('finds no shortfall when decimal quantities sum to exactly the stock', () => {
  expect(findShortfalls(buildItemLines('1.1', '2.2'), () => buildStock('3.3'))).toEqual([]);
});

test('takes no stock for a client-supplied line', () => {
  const lines = buildItemLines('9').map((line) => ({ ...line, clientSupplied: true }));

  expect(findShortfalls(lines, () => buildStock('0'))).toEqual([]);
  expect(needsMoreStock(lines, [])).toBe(false);
});

test('fits lines to the stock in order and drops the one left without any', () => {
  const lines = fitLinesToStock(buildItemLines('2', '2', '1'), buildStock('3'));

  expect(lines.map((line) => line.qty)).toEqual(['2.000', '1.000']);
});

test.each([
  ['1', false],
  ['2', false],
  ['2.001', true],
])('needsMoreStock for %s with 2 held is %s', (qty, expected) => {
  expect(needsMoreStock(buildItemLines(qty), buildItemLines('2'))).toBe(expected);
});

test.each([
  ['27AAPFU0939F1ZV', { gstRate: 5, hsnSac: '998822' }],
  [null, { gstRate: 0, hsnSac: '' }],
])('starts a service line for GSTIN %s with %j', (gstin, expected) => {
  expect(buildServiceLine({ gstin })).toMatchObject(expected);
});
