import { buildClient, buildOrder } from '@/tests/records';

import { describeDeadline, describeOrderBalance } from './orderLabels';

test.each([
  [{ deadline: '2026-03-14' }, 'Due Sat, 14 Mar · in 4 days'],
  [{ deadline: '2026-03-10' }, 'Due Tue, 10 Mar · today'],
  [{ deadline: '2026-03-08' }, 'Due Sun, 8 Mar · 2 days late'],
  [{ deadline: '2026-03-08', status: 'ready' }, 'Was due Sun, 8 Mar'],
  [{ status: 'delivered', deliveredAt: '2026-03-08T19:00:00Z' }, 'Delivered 9 Mar'],
] as const)('describeDeadline of %j returns %j', (fields, expected) => {
  expect(describeDeadline(buildOrder(buildClient(), fields), '2026-03-10')).toBe(expected);
});

test.each([
  [{}, '₹1,050 due'],
  [{ balance: '0.00' }, 'Paid'],
  [{ balance: '-200.00' }, '₹200 refund due'],
  [{ status: 'draft' }, '₹1,050'],
  [{ status: 'cancelled', paidTotal: '500.00', advanceDecision: 'pending' }, '₹500 to settle'],
  [{ status: 'cancelled' }, undefined],
  [{ total: undefined, balance: undefined }, undefined],
] as const)('describeOrderBalance of %j has the label %j', (fields, expected) => {
  expect(describeOrderBalance(buildOrder(buildClient(), fields))?.label).toBe(expected);
});
