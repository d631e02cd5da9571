import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildInvoice, buildPartPaidSale } from '@/tests/billingRecords';
import { createPhone } from '@/tests/createPhone';
import { fillField, pressControl } from '@/tests/interactions';
import { buildBoutique, buildClient, buildMember, buildOrder, buildOrderLine, buildPayment } from '@/tests/records';
import { renderApp, renderPhone } from '@/tests/renderApp';
import { buildErrorResponse } from '@/tests/stubApi';
import type { Boutique, Order } from '@/types';

async function pressMenuAction(name: RegExp) {
  await pressControl('button', 'More actions');
  await pressControl('button', name);
  // iOS opens the next sheet after the menu's dismissal.
  await act(async () => jest.advanceTimersByTimeAsync(100));
}

async function savePayment(amount: string, buttonName = 'Save payment') {
  fillField('Amount', amount);
  await pressControl('button', buttonName);
}

describe('invoices list', () => {
  test('offers to issue the first invoice', async () => {
    await renderApp('/invoices');

    expect(await screen.findByText('No invoices yet')).toBeVisible();
    expect(screen.getByRole('button', { name: 'New invoice' })).toBeEnabled();
  });

  test('refuses a deep link from a tailor', async () => {
    await renderApp('/invoices', { member: buildMember('tailor') });

    expect(screen.getByText('Not part of your role')).toBeVisible();
  });

  describe('with a paid and a part-paid invoice', () => {
    beforeEach(async () => {
      const { invoice, records } = buildPartPaidSale();
      const client = buildClient({ name: 'Kavya Patel' });
      const paidFields = { number: 'SB/25-26/0088', status: 'paid', balance: '0.00' } as const;
      const invoices = [invoice, buildInvoice(client, buildOrder(client), paidFields)];
      await renderApp('/invoices', { records: { ...records, invoices } });
    });

    test('filters by status', async () => {
      await pressControl('radio', 'Paid 1');

      expect(screen.getByText('Kavya Patel')).toBeVisible();
      expect(screen.queryByText('Ananya Rao')).toBeNull();
    });

    test.each(['0087', 'ananya'])('finds an invoice by %p', async (query) => {
      await act(async () => fillField('Search by number or client', query));

      expect(screen.getByText('Ananya Rao')).toBeVisible();
      expect(screen.queryByText('Kavya Patel')).toBeNull();
    });
  });

  test('shows the refund due on an overpaid invoice', async () => {
    const { invoice, records } = buildPartPaidSale();
    const invoices = [{ ...invoice, status: 'paid' as const, balance: '-210.00' }];
    await renderApp('/invoices', { records: { ...records, invoices } });

    expect(screen.getByText('Refund ₹210')).toBeVisible();
  });

  test('finds an invoice from outside the cache by its client’s name', async () => {
    const { client, invoice } = buildPartPaidSale();
    const olderInvoice = { ...invoice, number: 'SB/23-24/0004', status: 'paid', balance: '0.00' };
    const otherClient = buildClient({ name: 'Kavya Patel' });
    const records = { clients: [client, otherClient], invoices: [buildInvoice(otherClient, buildOrder(otherClient))] };
    const { api } = await renderApp('/invoices', { records });
    api.setResponse('GET /invoices', ({ params }) => ({
      data: { results: params.clientId === client.id ? [olderInvoice] : [], next: null },
    }));

    await act(async () => fillField('Search by number or client', 'ananya'));

    expect(await screen.findByText(/^SB\/23-24\/0004/)).toBeVisible();
  });

  test('lists an order from outside the cache that was delivered without an invoice', async () => {
    const client = buildClient();
    const phone = createPhone({ records: { clients: [client] } });
    phone.api.setResponse('GET /orders', {
      data: { results: [buildOrder(client, { status: 'delivered' })], next: null },
    });
    await phone.signIn();
    await renderPhone(phone, '/invoices');

    await screen.findByText('1 order delivered without an invoice');
    await pressControl('button', 'Show it');

    expect(screen.getByText('Blouse · #142 · Delivered')).toBeVisible();
  });
});

describe('issuing', () => {
  async function openIssueSheet(boutiqueFields: Partial<Boutique>, orderFields: Partial<Order> = {}) {
    const client = buildClient();
    const records = { clients: [client], orders: [buildOrder(client, { status: 'delivered', ...orderFields })] };
    await renderApp('/invoices', { boutique: buildBoutique(boutiqueFields), records });
    await pressControl('button', 'Show it');
    await pressControl('button', /#142/);
  }

  test('warns without blocking about tax without a GSTIN and a missing boutique address', async () => {
    await openIssueSheet({});

    expect(screen.getByText(/Only a registered shop may charge GST/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Add boutique address' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Issue invoice' })).toBeEnabled();
  });

  test.each([
    ['49999.99', 0],
    ['50000.00', 1],
  ])('with a taxable value of %s shows %i prompts for the buyer’s address', async (unitPrice, expectedCount) => {
    await openIssueSheet({}, { lines: [buildOrderLine({ unitPrice })] });

    expect(screen.queryAllByRole('button', { name: 'Add her address' })).toHaveLength(expectedCount);
    expect(screen.getByRole('button', { name: 'Issue invoice' })).toBeEnabled();
  });

  test('closes the delivery sheet when a notice opens the settings', async () => {
    const client = buildClient();
    const order = buildOrder(client, { status: 'ready' });
    await renderApp(`/orders/${order.id}`, { records: { clients: [client], orders: [order] } });
    await pressControl('button', 'Deliver');
    const deliverySheet = within(screen.getByLabelText('Deliver order'));
    await act(async () => fireEvent.press(deliverySheet.getByRole('button', { name: 'Issue invoice' })));

    await pressControl('button', 'Add boutique address');
    await act(async () => jest.advanceTimersByTimeAsync(100));

    expect(screen.queryByText('Deliver order', { includeHiddenElements: true })).toBeNull();
  });

  test('is blocked while invoicing is held', async () => {
    await openIssueSheet({ isInvoicingHeld: true });

    expect(screen.getByText('Invoicing is on hold')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Issue invoice' })).toBeDisabled();
  });
});

describe('invoice screen', () => {
  test('offers a front desk neither void nor refund', async () => {
    const { invoice, records } = buildPartPaidSale();
    await renderApp(`/invoices/${invoice.id}`, { member: buildMember('frontdesk'), records });

    await pressControl('button', 'More actions');

    expect(screen.getByText('Share another way')).toBeVisible();
    expect(screen.queryByText('Void invoice')).toBeNull();
    expect(screen.queryByText('Record refund')).toBeNull();
  });

  test.each([
    ['accountant', 'delivered', ['Correct prices']],
    ['accountant', 'ready', []],
    ['frontdesk', 'delivered', []],
    ['frontdesk', 'ready', ['Edit order']],
  ] as const)('offers the %s on a void invoice of a %s order %j', async (role, status, expectedLabels) => {
    const client = buildClient();
    const order = buildOrder(client, { status });
    const invoice = buildInvoice(client, order, { status: 'void', balance: '0.00' });
    const records = { clients: [client], orders: [order], invoices: [invoice] };
    await renderApp(`/invoices/${invoice.id}`, { member: buildMember(role), records });

    expect(['Correct prices', 'Edit order'].filter((label) => screen.queryByText(label))).toEqual(expectedLabels);
  });

  test('says that voiding needs a connection', async () => {
    const { invoice, records } = buildPartPaidSale();
    const { device } = await renderApp(`/invoices/${invoice.id}`, { records });

    await act(async () => device.setOnline(false));
    await pressControl('button', 'More actions');

    expect(screen.getByText('Connect to void this invoice')).toBeVisible();
  });

  test('hides the QR code once a queued payment changes the balance', async () => {
    const { invoice, records } = buildPartPaidSale();
    const phone = createPhone({ boutique: buildBoutique({ upiId: 'saanjh@bank' }), records });
    phone.api.setResponse(`GET /invoices/${invoice.id}/upi-qr`, {
      data: { upiId: 'saanjh@bank', uri: 'upi://pay?pa=saanjh@bank&am=550.00', qrDataUri: 'data:image/png;base64,' },
    });
    await phone.signIn();
    await renderPhone(phone, `/invoices/${invoice.id}`);
    await screen.findByLabelText('UPI QR code for ₹550');

    await act(async () => phone.device.setOnline(false));
    await pressControl('button', 'Record payment');
    await savePayment('200');

    expect(await screen.findByText('Connect to get the QR code for ₹350.')).toBeVisible();
    expect(screen.queryByLabelText(/UPI QR code/)).toBeNull();
  });

  test('names who voided a payment and why', async () => {
    const { invoice, order, records } = buildPartPaidSale();
    const member = buildMember('owner');
    const voidFields = { voidedAt: '2026-01-06T10:00:00+05:30', voidedBy: member.id, voidReason: 'Entered twice' };
    await renderApp(`/invoices/${invoice.id}`, {
      member,
      records: { ...records, payments: [buildPayment(order, voidFields)] },
    });

    await pressControl('button', /voided by Meera · Entered twice/);

    expect(screen.getByText('Voided by Meera Kapoor')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Void this payment' })).toBeNull();
  });
});

describe('payment sheet', () => {
  async function renderPartPaidInvoice() {
    const { invoice, records } = buildPartPaidSale();
    return renderApp(`/invoices/${invoice.id}`, { records });
  }

  test('starts with the balance', async () => {
    await renderPartPaidInvoice();

    await pressControl('button', 'Record payment');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('550');
  });

  test('sends an amount typed with a rupee sign as a decimal', async () => {
    const { api } = await renderPartPaidInvoice();
    await pressControl('button', 'Record payment');

    await pressControl('radio', 'UPI');
    await savePayment('₹ 250.5');

    await waitFor(() =>
      expect(api.listWrites()).toMatchObject([{ route: 'POST /payments', body: { amount: '250.50', method: 'upi' } }]),
    );
  });

  test('fills only the overpaid amount for a refund in full', async () => {
    const { invoice, order, records } = buildPartPaidSale();
    const orders = [{ ...order, paidTotal: '1260.00', balance: '-210.00' }];
    const invoices = [{ ...invoice, status: 'paid' as const, balance: '-210.00' }];
    await renderApp(`/invoices/${invoice.id}`, { records: { ...records, orders, invoices } });
    await pressControl('button', 'Record refund');
    fillField('Amount', '');

    await pressControl('button', 'In full');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('210');
  });

  test('refuses an overpayment without a request', async () => {
    const { api } = await renderPartPaidInvoice();
    await pressControl('button', 'Record payment');

    await savePayment('600');

    expect(await screen.findByText('That’s more than the ₹550 still due.')).toBeVisible();
    expect(api.listWrites()).toEqual([]);
  });

  test('refuses a date in the future', async () => {
    await renderPartPaidInvoice();
    await pressControl('button', 'Record payment');

    await pressControl('button', /^Date: /);
    fillField('Date picker', '2999-01-01');
    await pressControl('button', /^done$/i);
    await pressControl('button', 'Save payment');

    expect(await screen.findByText('The date can’t be in the future.')).toBeVisible();
  });

  test('shows the server’s refusal of a refund in a refund’s wording', async () => {
    const { api } = await renderPartPaidInvoice();
    api.setResponse('POST /payments', buildErrorResponse(409, 'overpayment', { balance: '100.00' }));
    await pressMenuAction(/Record refund/);

    await savePayment('300', 'Save refund');

    expect(await screen.findByText('A refund can’t be more than the ₹100 paid.')).toBeVisible();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('300');
  });
});
