import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enqueueWrites } from '@/store/queue/submit';
import { synchronize } from '@/store/sync/synchronize';
import { buildAppointment } from '@/tests/appointmentRecords';
import { createSignedInPhone, type PhoneOptions } from '@/tests/createPhone';
import { buildBoutique, buildClient, buildMember, buildOrder, buildTask } from '@/tests/records';
import { renderApp, renderPhone } from '@/tests/renderApp';
import { buildItem } from '@/tests/stockRecords';
import { buildErrorResponse, type StubResponse } from '@/tests/stubApi';
import { buildClientWrite, buildOrderWrite } from '@/tests/writes';
import type { Write } from '@/types/writes';

const client = buildClient();
const order = buildOrder(client);
const records = { clients: [client], orders: [order] };

const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });
const tapButton = (name: string) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

describe('Home', () => {
  test('shows zero figures and the first steps to a new boutique', async () => {
    await renderApp('/');

    for (const name of ['Overdue orders: 0', 'Tasks due today: 0', 'Unpaid balance: ₹0', 'Low on stock: 0']) {
      expect(queryButton(name)).toBeVisible();
    }
    expect(screen.getByText('Add your first client')).toBeVisible();
  });

  test('counts late orders and sums the balances of billable ones', async () => {
    const orders = [order, buildOrder(client, { deadline: '2020-01-01' }), buildOrder(client, { status: 'draft' })];
    await renderApp('/', { records: { ...records, orders } });

    expect(queryButton('Overdue orders: 1')).toBeVisible();
    expect(queryButton('Unpaid balance: ₹2,100')).toBeVisible();
    expect(screen.queryByText('First steps')).toBeNull();
  });

  test('lets a tailor finish a task in one tap and shows no money', async () => {
    const member = buildMember('tailor');
    const task = buildTask(order, 'cutting', { assigneeId: member.id });
    const { api } = await renderApp('/', { member, records: { ...records, tasks: [task] } });
    expect(screen.queryByText(/₹/)).toBeNull();
    expect(queryButton('Reports')).toBeNull();

    await tapButton('Mark done');

    await waitFor(() => expect(api.listWrites()).toEqual([{ route: `POST /tasks/${task.id}/complete`, body: {} }]));
  });

  test.each([
    ['owner', 1],
    ['manager', 0],
  ] as const)('shows the %s %d notices of held invoicing', async (role, expectedCount) => {
    await renderApp('/', { member: buildMember(role), boutique: buildBoutique({ isInvoicingHeld: true }) });

    expect(screen.queryAllByText('Invoicing is on hold')).toHaveLength(expectedCount);
  });

  test.each([
    ['manager', 1],
    ['frontdesk', 0],
  ] as const)('shows the %s %d undecided advances', async (role, expectedCount) => {
    const orders = [buildOrder(client, { status: 'cancelled', paidTotal: '500.00', advanceDecision: 'pending' })];
    await renderApp('/', { member: buildMember(role), records: { ...records, orders } });

    expect(screen.queryAllByText('₹500 to settle')).toHaveLength(expectedCount);
  });
});

describe('search', () => {
  const typeQuery = (query: string) => fireEvent.changeText(screen.getByLabelText('Client, order or invoice'), query);

  test('fetches an order that is older than the cache by its number', async () => {
    const { api } = await renderApp('/search', { records });
    const oldOrder = buildOrder(client, { number: 7, garmentType: 'Wedding sherwani', status: 'delivered' });
    api.setResponse('GET /orders', ({ params }) => ({
      data: { results: params.number === 7 ? [oldOrder] : [], next: null },
    }));

    typeQuery('7');

    expect(await screen.findByText('Wedding sherwani')).toBeVisible();
  });

  test('lists the order with exactly that number first', async () => {
    const orders = [order, buildOrder(client, { number: 14, garmentType: 'Kurti' })];
    await renderApp('/search', { records: { ...records, orders } });

    typeQuery('# 14');

    expect(screen.getAllByText(/^(Kurti|Blouse)$/).map((text) => text.props.children)).toEqual(['Kurti', 'Blouse']);
  });
});

describe('unsent changes', () => {
  async function renderRefusedWrites(writes: Write[], route: string, refusal: StubResponse, options?: PhoneOptions) {
    const phone = await createSignedInPhone({ records, ...options });
    phone.api.setResponse(route, refusal);
    await phone.store.dispatch(enqueueWrites(writes));
    await phone.store.dispatch(synchronize());
    return renderPhone(phone, '/unsent');
  }

  test('names the conflicting appointment and fixes it in the booking sheet', async () => {
    const member = buildMember('owner');
    const conflict = buildAppointment('11:00', { clientId: client.id, staffId: member.id });
    const body = {
      clientId: client.id,
      staffId: member.id,
      type: 'fitting',
      start: conflict.start,
      durationMin: 15,
    } as const;
    const write: Write = { resource: 'appointments', action: 'create', recordId: 'refused', body };
    const refusal = buildErrorResponse(409, 'appointment_conflict', { conflict });
    await renderRefusedWrites([write], 'POST /appointments', refusal, { member });
    expect(screen.getByText('Meera has a trial with Ananya Rao on Wed, 14 Jan, 11:00 am to 11:30 am.')).toBeVisible();

    await tapButton('Fix');

    expect(queryButton('Book appointment')).toBeOnTheScreen();
  });

  test('names the item that is short', async () => {
    const item = buildItem({ name: 'Chanderi silk', unit: 'm' });
    const write: Write = { resource: 'items', action: 'adjust', recordId: item.id, body: { qty: '-3', note: 'Torn' } };
    const shortfalls = [{ itemId: item.id, requiredQty: '3.000', availableQty: '2.000' }];
    const refusal = buildErrorResponse(409, 'stock_shortfall', { shortfalls });

    await renderRefusedWrites([write], `POST /items/${item.id}/adjust`, refusal, { records: { items: [item] } });

    expect(screen.getByText(/Chanderi silk: 3 m needed, 2 m available\./)).toBeVisible();
  });

  test('fixes a refused client in the client form', async () => {
    const fields = { phone: [{ code: 'invalid_phone', message: 'invalid' }] };
    const refusal = buildErrorResponse(422, 'validation_failed', { fields });
    await renderRefusedWrites([buildClientWrite('Aditi Menon')], 'POST /clients', refusal);

    await tapButton('Fix');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aditi Menon');
  });

  test('drops a refused confirmation and opens the draft for editing', async () => {
    const draft = buildOrder(client, { status: 'draft' });
    const write: Write = { resource: 'orders', action: 'confirm', recordId: draft.id };
    const refusal = buildErrorResponse(409, 'stock_shortfall', { shortfalls: [] });
    const options = { records: { ...records, orders: [draft] } };
    const { store } = await renderRefusedWrites([write], `POST /orders/${draft.id}/confirm`, refusal, options);

    await tapButton('Fix');

    expect(await screen.findByRole('button', { name: 'Confirm order' })).toBeVisible();
    expect(store.getState().queue.entries).toEqual([]);
  });

  test('sends a write without input again', async () => {
    const route = `POST /orders/${order.id}/deliver`;
    const write: Write = { resource: 'orders', action: 'deliver', recordId: order.id };
    const { api } = await renderRefusedWrites([write], route, buildErrorResponse(500, 'server_error'));
    api.setResponse(route, { data: {} });

    await tapButton('Try again');

    expect(await screen.findByText('Everything is saved')).toBeVisible();
  });

  test('warns that discarding a new client affects her order', async () => {
    const clientWrite = buildClientWrite();
    const writes = [clientWrite, buildOrderWrite(clientWrite.recordId)];
    await renderRefusedWrites(writes, 'POST /clients', buildErrorResponse(500, 'server_error'));
    expect(screen.getByText('Waiting for an earlier change that couldn’t be saved.')).toBeVisible();

    await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Discard' })[0]!));

    expect(screen.getByText(/Without it, 1 later change can’t be saved either\./)).toBeVisible();
  });
});
