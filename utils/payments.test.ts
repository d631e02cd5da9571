import { Big } from 'big.js';

import { buildClient, buildOrder, buildPayment } from '@/tests/records';
import type { Order, Payment } from '@/types';

import { describeFailure } from './failures';
import { checkAmount, checkVoid, splitPayment, suggestAmount } from './payments';

const client = buildClient();

describe('suggestAmount', () => {
  test.each<[string, Payment['kind'], Partial<Order>, string]>([
    ['nothing for an advance', 'payment', {}, ''],
    ['the balance of an invoiced order', 'payment', { invoiceId: 'invoice', balance: '550.50' }, '550.5'],
    ['the balance of a ready order', 'payment', { status: 'ready' }, '1050'],
    ['nothing for a goodwill refund', 'refund', { paidTotal: '500.00', balance: '550.00' }, ''],
    ['the excess of an overpaid order', 'refund', { paidTotal: '1250.00', balance: '-200.00' }, '200'],
    ['the advance of a cancelled order', 'refund', { status: 'cancelled', paidTotal: '500.00' }, '500'],
  ])('suggests %s', (_, kind, fields, expected) => {
    expect(suggestAmount(buildOrder(client, fields), kind)).toBe(expected);
  });
});

describe('checkAmount', () => {
  test('accepts the exact limit', () => {
    expect(checkAmount('550.00', new Big(550), 'payment')).toBeNull();
  });

  test.each([
    ['payment', 'That’s more than the ₹550 still due.'],
    ['refund', 'A refund can’t be more than the ₹550 paid.'],
  ] as const)('refuses a %s of one paisa over the limit', (kind, expected) => {
    const failure = checkAmount('550.01', new Big(550), kind);

    expect(failure && describeFailure(failure)).toBe(expected);
  });
});

describe('checkVoid', () => {
  test('accepts a payment that is still on the order', () => {
    const order = buildOrder(client, { paidTotal: '500.00', balance: '550.00' });

    expect(checkVoid(buildPayment(order), order)).toBeNull();
  });

  test('refuses a payment that was partly refunded', () => {
    const order = buildOrder(client, { paidTotal: '300.00', balance: '750.00' });

    expect(checkVoid(buildPayment(order), order)?.code).toBe('payment_refunded');
  });

  test('refuses a refund whose amount was paid again', () => {
    const order = buildOrder(client, { paidTotal: '1050.00', balance: '0.00' });

    expect(checkVoid(buildPayment(order, { kind: 'refund' }), order)?.code).toBe('overpayment');
  });
});

describe('splitPayment', () => {
  const orders = ['550.00', '1050.00', '200.00'].map((balance) => buildOrder(client, { balance }));

  test.each([
    ['100', ['100', '0', '0']],
    ['600.50', ['550', '50.5', '0']],
    ['1800', ['550', '1050', '200']],
    ['5000', ['550', '1050', '200']],
  ])('settles the orders in sequence with amount=%s', (amount, expected) => {
    expect(splitPayment(amount, orders).map((part) => part.amount.toFixed())).toEqual(expected);
  });
});
