import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { synchronize } from '@/store/sync/synchronize';
import { fillField, pressControl } from '@/tests/interactions';
import { buildClient, buildMember, buildOrder, buildPayment, buildTask } from '@/tests/records';
import { renderApp } from '@/tests/renderApp';
import { buildErrorResponse } from '@/tests/stubApi';
import type { Order, Role } from '@/types';

const client = buildClient();

async function renderOrder(fields: Partial<Order>, { role = 'owner' as Role, query = '' } = {}) {
  const order = buildOrder(client, fields);
  const records = { clients: [client], orders: [order] };
  return { order, ...(await renderApp(`/orders/${order.id}${query}`, { member: buildMember(role), records })) };
}

describe('orders list', () => {
  const orders = [
    buildOrder(client, { number: 1, garmentType: 'Kurti', deadline: '2099-02-01' }),
    buildOrder(client, { number: 2, garmentType: 'Gown', deadline: '2099-01-01', balance: '-50.00' }),
    buildOrder(client, { number: 3, garmentType: 'Lehenga', status: 'delivered', balance: '200.00' }),
    buildOrder(client, { number: 4, garmentType: 'Shirt', deadline: '2099-03-01', status: 'draft' }),
  ];
  const records = { clients: [client], orders };
  const listGarments = () => screen.getAllByText(/^(Kurti|Gown|Lehenga|Shirt)$/).map((text) => text.props.children);

  test('lists the open orders by deadline', async () => {
    await renderApp('/orders', { records });

    expect(listGarments()).toEqual(['Gown', 'Kurti', 'Shirt']);
  });

  test('applies the filter of a later link and sums the unpaid orders', async () => {
    await renderApp('/orders', { records });

    await act(async () => router.navigate('/orders?filter=unpaid'));

    expect(screen.getByText('₹1,250 due on 2 orders')).toBeVisible();
  });

  test('fetches an older order by its number', async () => {
    const { api } = await renderApp('/orders', { records });
    const olderOrder = buildOrder(client, { number: 77, garmentType: 'Sherwani', status: 'delivered' });
    api.setResponse('GET /orders', ({ params }) => ({
      data: { results: params.number === 77 ? [olderOrder] : [], next: null },
    }));

    await pressControl('button', 'Search orders');
    fillField('Client, garment or number', '#77');

    expect(await screen.findByText('Sherwani')).toBeVisible();
    expect(screen.queryByText('Kurti')).toBeNull();
  });

  test('reports a partial search while older orders remain', async () => {
    const { api } = await renderApp('/orders', { records });
    api.setResponse('GET /orders', { data: { results: [], next: 'https://api.taanka.example/orders?cursor=2' } });

    await pressControl('button', 'Search orders');
    fillField('Client, garment or number', 'sherwani');

    expect(await screen.findByText('Not in recent orders')).toBeVisible();
  });

  test('gives a tailor no unpaid filter, even by link', async () => {
    await renderApp('/orders?filter=unpaid', { member: buildMember('tailor') });

    expect(screen.getByRole('radio', { name: 'Open 0' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: /Unpaid/ })).toBeNull();
  });
});

describe('order detail', () => {
  test('fetches the tasks and payments of an order outside the working set', async () => {
    const order = buildOrder(client, { status: 'delivered' });
    const { api } = await renderApp('/orders', { records: { clients: [client] } });
    api.setResponse(`GET /orders/${order.id}`, { data: order });
    api.setResponse('GET /payments', { data: { results: [buildPayment(order)], next: null } });
    api.setResponse('GET /tasks', { data: { results: [buildTask(order, 'cutting', { status: 'done' })], next: null } });

    await act(async () => router.push(`/orders/${order.id}`));

    expect(await screen.findByText('Cash · advance')).toBeVisible();
    expect(await screen.findByRole('button', { name: /^Cutting: Done/ })).toBeVisible();
  });

  test('offers no invoice, payment, repeat or link for a deleted client', async () => {
    await renderOrder({ status: 'delivered', clientId: 'deleted-client', trackingUrl: null });

    expect(screen.getByText('Deleted client')).toBeVisible();
    expect(
      screen.queryByRole('button', { name: /Issue invoice|Record payment|Repeat order|Customer link/ }),
    ).toBeNull();
  });

  test('offers a refund when more was paid than the total', async () => {
    await renderOrder({ paidTotal: '1250.00', balance: '-200.00' });

    expect(screen.getByText('Refund due')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Record refund' })).toBeVisible();
  });

  test('withholds the slip and the message until a new order has synced', async () => {
    await renderOrder({ number: 0, trackingUrl: null }, { query: '?isNew=1' });

    expect(screen.getByText('Its number, slip and message will be ready once it has synced.')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Order slip|Send confirmation/ })).toBeNull();
  });

  test('opens the client’s chat with the edited message', async () => {
    const { device } = await renderOrder({ status: 'ready' });

    await pressControl('button', 'Tell Ananya it’s ready');
    fillField('Message', 'Ready & pressed');
    await pressControl('button', 'Open WhatsApp');

    expect(device.sharing.openUrl).toHaveBeenCalledWith('https://wa.me/919845022314?text=Ready%20%26%20pressed');
  });

  test('switches to the ready message when the chosen reminder no longer applies', async () => {
    const { api, store, order } = await renderOrder({ status: 'ready' });
    await pressControl('button', 'Tell Ananya it’s ready');
    await pressControl('radio', 'Balance due');

    api.addChange({ orders: [{ ...order, paidTotal: '1050.00', balance: '0.00' }] });
    await act(() => store.dispatch(synchronize()));

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(/is ready to collect/);
  });

  test('opens a tailor’s sketches from the thumbnail', async () => {
    await renderOrder({ sketchUrls: ['/orders/1/sketches/1', '/orders/1/sketches/2'] }, { role: 'tailor' });

    await pressControl('button', 'View sketches');

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  test('shares one slip after a double tap', async () => {
    const { api, device, order } = await renderOrder({}, { query: '?isNew=1' });
    api.setResponse(`GET /orders/${order.id}/slip`, { data: '<p>Slip</p>', contentType: 'text/html' });

    fireEvent.press(screen.getByRole('button', { name: 'Order slip' }));
    await pressControl('button', 'Order slip');

    expect(device.sharing.sharePdf).toHaveBeenCalledTimes(1);
  });

  test('suggests the whole balance when an unfinished order is handed over', async () => {
    await renderOrder({}, { role: 'frontdesk' });
    await pressControl('button', 'More actions');
    await pressControl('button', 'Deliver');
    const checklist = await screen.findByLabelText('Deliver order');

    fireEvent.press(within(checklist).getByRole('button', { name: 'Record payment' }));

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1050');
  });

  test('shares the job card with a tailor’s footer button', async () => {
    const { api, device, order } = await renderOrder({}, { role: 'tailor' });
    api.setResponse(`GET /orders/${order.id}/job-card`, { data: '<p>Job card</p>', contentType: 'text/html' });

    await pressControl('button', 'Job card');

    expect(device.sharing.sharePdf).toHaveBeenCalledWith({
      html: '<p>Job card</p>',
      fileName: 'Order-142-job-card.pdf',
      target: 'shareSheet',
    });
  });
});

describe('cancelling', () => {
  async function openCancelSheet() {
    const phone = await renderOrder({ paidTotal: '500.00', balance: '550.00' });
    await pressControl('button', 'More actions');
    await pressControl('button', 'Cancel order');
    await screen.findByText('Cancel this order?');
    return phone;
  }

  test('is unavailable while the order has an invoice', async () => {
    await renderOrder({ invoiceId: 'invoice-1' });

    await pressControl('button', 'More actions');

    expect(screen.getByText('Void its invoice first.')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Cancel order/ })).toBeNull();
  });

  test('requires a decision about the advance', async () => {
    const { api } = await openCancelSheet();

    await pressControl('button', 'Cancel order');

    expect(screen.getByText('Choose whether to refund or keep it.')).toBeVisible();
    expect(api.listWrites()).toEqual([]);
  });

  test('sends the decision to keep the advance', async () => {
    const { api, order } = await openCancelSheet();

    await pressControl('radio', 'Keep it');
    await pressControl('button', 'Cancel order');

    await waitFor(() =>
      expect(api.listWrites()).toEqual([
        { route: `POST /orders/${order.id}/cancel`, body: { advanceDecision: 'kept' } },
      ]),
    );
  });

  test('sends no refund when the server refuses the cancellation', async () => {
    const { api, order } = await openCancelSheet();
    api.setResponse(`POST /orders/${order.id}/cancel`, buildErrorResponse(409, 'invoice_exists'));

    await pressControl('radio', 'Refund it');
    await pressControl('button', 'Cancel order');

    expect(await screen.findByText('This order already has an invoice. Void the invoice first.')).toBeVisible();
    expect(api.listWrites()).toEqual([{ route: `POST /orders/${order.id}/cancel`, body: {} }]);
  });
});
