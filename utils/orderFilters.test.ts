import { buildClient, buildOrder } from '@/tests/records';

import { buildOrderPredicate, parseOrderNumber } from './orderFilters';

const TODAY = '2026-03-10';

describe('buildOrderPredicate', () => {
  test.each([
    ['open', { status: 'draft' }, true],
    ['open', { status: 'delivered' }, false],
    ['late', { deadline: '2026-03-09' }, true],
    ['late', { deadline: '2026-03-10' }, false],
    ['late', { deadline: '2026-03-09', status: 'ready' }, false],
    ['week', { deadline: '2026-03-10' }, true],
    ['week', { deadline: '2026-03-16' }, true],
    ['week', { deadline: '2026-03-17' }, false],
    ['week', { deadline: '2026-03-12', status: 'draft' }, false],
    ['unpaid', { status: 'delivered' }, true],
    ['unpaid', { status: 'draft' }, false],
    ['unpaid', { status: 'cancelled' }, false],
    ['unpaid', { balance: '-50.00' }, false],
  ] as const)('the %s filter applied to %j returns %s', (filter, fields, expected) => {
    expect(buildOrderPredicate(filter, TODAY)(buildOrder(buildClient(), fields))).toBe(expected);
  });
});

test.each([
  ['142', 142],
  [' #142 ', 142],
  ['१४२', 142],
  ['9845022314', null],
  ['blouse 2', null],
])('parseOrderNumber(%j) returns %s', (text, expected) => {
  expect(parseOrderNumber(text)).toBe(expected);
});
