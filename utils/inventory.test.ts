import { buildClient, buildOrder, buildOrderLine } from '@/tests/records';
import { buildItem, buildStockMove } from '@/tests/stockRecords';

import {
  calculateAvailableFraction,
  describeItem,
  describeStockMove,
  isLowOnStock,
  listRemovalShortfalls,
  listReservations,
} from './inventory';

test.each([
  ['2.001', false],
  ['2.000', true],
  ['0.000', true],
])('isLowOnStock with available=%s and lowStockAt=2 is %s', (available, expected) => {
  expect(isLowOnStock(buildItem({ available, lowStockAt: '2.000' }))).toBe(expected);
});

test.each([
  ['5.000', '1.000', 0.2],
  ['0.000', '0.000', 0],
])('calculateAvailableFraction with onHand=%s and available=%s is %s', (onHand, available, expected) => {
  expect(calculateAvailableFraction(buildItem({ onHand, available }))).toBe(expected);
});

describe('describeItem', () => {
  test('gives the price per unit', () => {
    expect(describeItem(buildItem({ category: 'trim', unit: 'pc' }))).toBe('Trim · ₹850 a piece');
  });

  test('omits a price that the role cannot read', () => {
    expect(describeItem(buildItem({ costPrice: undefined }), 'costPrice')).toBe('Fabric');
  });
});

describe('listReservations', () => {
  const item = buildItem();
  const line = buildOrderLine({ kind: 'item', itemId: item.id, qty: '1.100' });

  test('sums an order’s lines for the item, except client-supplied ones', () => {
    const lines = [line, { ...line, qty: '2.200' }, { ...line, clientSupplied: true }, buildOrderLine()];

    const reservations = listReservations([buildOrder(buildClient(), { lines })], item.id);

    expect(reservations.map(({ quantity }) => quantity.toFixed())).toEqual(['3.3']);
  });

  test.each([
    ['draft', 0],
    ['confirmed', 1],
    ['in_production', 1],
    ['ready', 1],
    ['delivered', 0],
    ['cancelled', 0],
  ] as const)('an order with status=%s has %d reservations', (status, expectedCount) => {
    const order = buildOrder(buildClient(), { status, lines: [line] });

    expect(listReservations([order], item.id)).toHaveLength(expectedCount);
  });
});

describe('listRemovalShortfalls', () => {
  const item = buildItem({ available: '3.300' });
  const buildLines = (...quantities: string[]) =>
    quantities.map((qty) => ({ itemId: item.id, qty, unitCost: '1.00', gstRate: 0 as const }));

  test('accepts lines that sum to exactly the available quantity', () => {
    expect(listRemovalShortfalls([item], buildLines('1.1', '2.2'))).toEqual([]);
  });

  test('reports lines that exceed it only when summed', () => {
    const shortfalls = listRemovalShortfalls([buildItem(), item], buildLines('2', '2'));

    expect(shortfalls.map((shortfall) => [shortfall.item, shortfall.quantity.toFixed()])).toEqual([[item, '4']]);
  });
});

test.each([
  ['purchase', '10', 'Purchased'],
  ['purchase', '-10', 'Purchase voided'],
  ['reserve', '2', 'Reserved for #142'],
  ['release', '-2', 'Released from #142'],
  ['consume', '-2', 'Used for #142'],
  ['adjust', '1', 'Added'],
  ['adjust', '-1', 'Removed'],
] as const)('describeStockMove with reason=%s and qty=%s is "%s"', (reason, qty, expected) => {
  expect(describeStockMove(buildStockMove(buildItem(), { reason, qty, orderNumber: 142 }))).toBe(expected);
});
