import { buildBoutique, buildClient, buildOrder } from '@/tests/records';

import { buildOrderMessages } from './orderMessages';

const client = buildClient();

test.each([
  [{ status: 'in_production' }, ['Order confirmed', 'Balance due']],
  [{ status: 'ready' }, ['Ready', 'Balance due']],
  [{ status: 'ready', balance: '0.00' }, ['Ready']],
  [{ status: 'delivered' }, ['Balance due']],
  [{ status: 'draft' }, []],
  [{ status: 'cancelled' }, []],
] as const)('an order with %j has the messages %j', (fields, expectedLabels) => {
  const messages = buildOrderMessages(buildOrder(client, fields), client, buildBoutique());

  expect(messages.map(({ label }) => label)).toEqual(expectedLabels);
});

test('the confirmation names the deadline, advance, balance and customer link', () => {
  const order = buildOrder(client, { paidTotal: '500.00', balance: '550.00' });

  expect(buildOrderMessages(order, client, buildBoutique())[0]?.text).toBe(
    'Hello Ananya,\n\n' +
      'Thank you! Your order #142 (Blouse) is confirmed for Wed, 14 Jan. We have received ₹500. The balance is ₹550.\n\n' +
      'See your order here:\nhttps://taanka.example/track/token\n\nSaanjh Boutique',
  );
});

test('the balance reminder names the boutique’s UPI id', () => {
  const order = buildOrder(client, { status: 'delivered' });

  expect(buildOrderMessages(order, client, buildBoutique({ upiId: 'saanjh@okbank' }))[0]?.text).toContain(
    '₹1,050 is due on your order #142 (Blouse). You can pay by UPI to saanjh@okbank\n',
  );
});
