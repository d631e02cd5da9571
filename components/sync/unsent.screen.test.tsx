import { act, fireEvent, screen } from '@testing-library/react-native';

import { enqueueWrites } from '@/store/queue/submit';
import { synchronize } from '@/store/sync/synchronize';
import { buildAppointment } from '@/tests/appointmentRecords';
import { createSignedInPhone, type PhoneOptions } from '@/tests/createPhone';
import { pressControl } from '@/tests/interactions';
import { buildClient, buildMember, buildOrder } from '@/tests/records';
import { renderPhone } from '@/tests/renderApp';
import { buildItem } from '@/tests/stockRecords';
import { buildErrorResponse, type StubResponse } from '@/tests/stubApi';
import { buildClientWrite, buildOrderWrite, buildPaymentWrite } from '@/tests/writes';
import type { Write } from '@/types/writes';

const client = buildClient();
const order = buildOrder(client);
const records = { clients: [client], orders: [order] };

describe('unsent changes', () => {
  async function renderUnsentWrites(writes: Write[], route: string, response: StubResponse, options?: PhoneOptions) {
    const phone = await createSignedInPhone({ records, ...options });
    phone.api.setResponse(route, response);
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
    await renderUnsentWrites([write], 'POST /appointments', refusal, { member });
    expect(screen.getByText('Meera has a trial with Ananya Rao on Wed, 14 Jan, 11:00 am to 11:30 am.')).toBeVisible();

    await pressControl('button', 'Fix');

    expect(screen.getByRole('button', { name: 'Book appointment' })).toBeOnTheScreen();
  });

  test('names the item that is short', async () => {
    const item = buildItem({ name: 'Chanderi silk', unit: 'm' });
    const write: Write = { resource: 'items', action: 'adjust', recordId: item.id, body: { qty: '-3', note: 'Torn' } };
    const shortfalls = [{ itemId: item.id, requiredQty: '3.000', availableQty: '2.000' }];
    const refusal = buildErrorResponse(409, 'stock_shortfall', { shortfalls });

    await renderUnsentWrites([write], `POST /items/${item.id}/adjust`, refusal, { records: { items: [item] } });

    expect(screen.getByText(/Chanderi silk: 3 m needed, 2 m available\./)).toBeVisible();
  });

  test('fixes a refused client in the client form', async () => {
    const fields = { phone: [{ code: 'invalid_phone', message: 'invalid' }] };
    const refusal = buildErrorResponse(422, 'validation_failed', { fields });
    await renderUnsentWrites([buildClientWrite('Aditi Menon')], 'POST /clients', refusal);

    await pressControl('button', 'Fix');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aditi Menon');
  });

  test('keeps a refused confirmation until the order form replaces it', async () => {
    const draft = buildOrder(client, { status: 'draft' });
    const route = `POST /orders/${draft.id}/confirm`;
    const write: Write = { resource: 'orders', action: 'confirm', recordId: draft.id };
    const refusal = buildErrorResponse(409, 'stock_shortfall', { shortfalls: [] });
    const options = { records: { ...records, orders: [draft] } };
    const { api, store } = await renderUnsentWrites([write], route, refusal, options);

    await pressControl('button', 'Fix');
    expect(store.getState().queue.entries).toMatchObject([{ action: 'confirm', status: 'failed' }]);
    api.setResponse(route, { data: {} });
    await pressControl('button', 'Confirm order');

    expect(await screen.findByText('Everything is saved')).toBeVisible();
    expect(api.listWrites().map((request) => request.route)).toEqual([route, `PATCH /orders/${draft.id}`, route]);
  });

  test('offers no retry for a write to a deleted client', async () => {
    const refusal = buildErrorResponse(409, 'client_deleted');
    await renderUnsentWrites([buildPaymentWrite(order.id)], 'POST /payments', refusal);

    expect(screen.getByText('This client has been deleted.')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^(Fix|Try again)$/ })).toBeNull();
  });

  test.each([
    ['payment', buildPaymentWrite(order.id), 'POST /payments'],
    ['client', buildClientWrite(), 'POST /clients'],
  ])('warns that a pending %s may have reached the server', async (_, write, route) => {
    await renderUnsentWrites([write], route, buildErrorResponse(504, 'server_error'));

    await pressControl('button', 'Discard');

    expect(screen.getByText(/If it reached the server before the connection dropped/)).toBeOnTheScreen();
  });

  test('sends a write without input again', async () => {
    const route = `POST /orders/${order.id}/deliver`;
    const write: Write = { resource: 'orders', action: 'deliver', recordId: order.id };
    const { api } = await renderUnsentWrites([write], route, buildErrorResponse(500, 'server_error'));
    api.setResponse(route, { data: {} });

    await pressControl('button', 'Try again');

    expect(await screen.findByText('Everything is saved')).toBeVisible();
  });

  test('warns that discarding a new client affects her order', async () => {
    const clientWrite = buildClientWrite();
    const writes = [clientWrite, buildOrderWrite(clientWrite.recordId)];
    await renderUnsentWrites(writes, 'POST /clients', buildErrorResponse(500, 'server_error'));
    expect(screen.getByText('Waiting for an earlier change that couldn’t be saved.')).toBeVisible();

    await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Discard' })[0]!));

    expect(screen.getByText(/Without it, 1 later change can’t be saved either\./)).toBeVisible();
  });
});
