import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { enqueueWrites } from '@/store/queue/submit';
import { synchronize } from '@/store/sync/synchronize';
import { createPhone } from '@/tests/createPhone';
import { fillField, pressControl } from '@/tests/interactions';
import { buildPhoneOptions, client, editLine, item, itemLine } from '@/tests/orderFormSetup';
import { buildIdentifiers, buildMember, buildOrder } from '@/tests/records';
import { renderApp, renderPhone } from '@/tests/renderApp';
import { buildErrorResponse } from '@/tests/stubApi';
import { pickOrderFields } from '@/utils/orderWrites';

describe('editing', () => {
  test('keeps a late order editable and sends only what changed', async () => {
    const order = buildOrder(client, { deadline: '2020-01-14' });
    const { api } = await renderApp(`/orders/${order.id}/edit`, buildPhoneOptions(order));

    fillField('Design notes', 'Add lining');
    await pressControl('button', 'Save changes');

    await waitFor(() =>
      expect(api.listWrites()).toEqual([
        { route: `PATCH /orders/${order.id}`, body: { designNotes: 'Add lining', enteredOn: expect.any(String) } },
      ]),
    );
  });

  test('counts what the order holds as available', async () => {
    const order = buildOrder(client, { lines: [itemLine] });
    await renderApp(`/orders/${order.id}/edit`, buildPhoneOptions(order));

    await pressControl('button', /^Silk/);
    fillField('Quantity', '5.5');

    expect(screen.getByText('0.5 m short, 5 m available')).toBeVisible();
  });

  test('blocks offline only the edit that needs more stock', async () => {
    const order = buildOrder(client, { lines: [itemLine] });
    const { device } = await renderApp(`/orders/${order.id}/edit`, buildPhoneOptions(order));
    await act(async () => device.setOnline(false));

    await editLine(/^Silk/, 'Quantity', '5');
    expect(screen.getByText('Connect to issue invoice or reserve stock')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();

    await editLine(/^Silk/, 'Quantity', '3');
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeEnabled();
  });

  test('shows the figures of a 409 while the cache is behind', async () => {
    const order = buildOrder(client, { lines: [itemLine] });
    const { api } = await renderApp(`/orders/${order.id}/edit`, buildPhoneOptions(order));
    const shortfalls = [{ itemId: item.id, requiredQty: '5.000', availableQty: '4.500' }];
    api.setResponse(`PATCH /orders/${order.id}`, buildErrorResponse(409, 'stock_shortfall', { shortfalls }));

    await editLine(/^Silk/, 'Quantity', '5');
    await pressControl('button', 'Save changes');

    expect(await screen.findByRole('button', { name: 'Use 4.5 m' })).toBeVisible();
  });

  test.each([
    ['Discount', '1,001', 'That’s more than the order’s value of ₹1,000.'],
    ['Discount', 'ten', 'Enter an amount, like 1,250 or 1250.50.'],
    ['Further advance', '851', 'That’s more than the ₹850 due.'],
  ])('refuses %s of %s on a draft with ₹200 paid', async (label, text, expectedMessage) => {
    const order = buildOrder(client, { status: 'draft', paidTotal: '200.00' });
    await renderApp(`/orders/${order.id}/edit`, buildPhoneOptions(order));
    await pressControl('button', /^Discount/);

    fillField(label, text);
    await pressControl('button', 'Save draft');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('states the method of a new advance apart from what was paid before', async () => {
    const order = buildOrder(client, { status: 'draft', paidTotal: '200.00' });
    await renderApp(`/orders/${order.id}/edit`, buildPhoneOptions(order));

    fillField('Further advance', '300');

    expect(screen.getByText('₹200 paid · ₹300 now (Cash) · ₹550 balance')).toBeVisible();
  });

  test('locks the lines of an invoiced order', async () => {
    const order = buildOrder(client, { invoiceId: buildIdentifiers().id });
    await renderApp(`/orders/${order.id}/edit`, buildPhoneOptions(order));

    expect(screen.getByText(/locked by the invoice/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /Blouse stitching|Add service/ })).toBeNull();
  });

  test('reports an invoice issued during the edit instead of dropping the new price', async () => {
    const order = buildOrder(client);
    const { api, store } = await renderApp(`/orders/${order.id}/edit`, buildPhoneOptions(order));
    await editLine(/^Blouse stitching/, 'Price', '1500');
    api.addChange({ orders: [{ ...order, invoiceId: buildIdentifiers().id }] });
    api.setResponse(`PATCH /orders/${order.id}`, buildErrorResponse(409, 'invoice_exists'));
    await act(() => store.dispatch(synchronize()));

    await pressControl('button', 'Save changes');

    expect(await screen.findByText('This order already has an invoice. Void the invoice first.')).toBeVisible();
    expect(screen.getByText(/locked by the invoice/)).toBeVisible();
  });

  test('shows the invalid price that blocks a line marked client-supplied', async () => {
    const order = buildOrder(client, { lines: [itemLine] });
    await renderApp(`/orders/${order.id}/edit`, buildPhoneOptions(order));
    await pressControl('button', /^Silk/);
    fillField('Price', '8..5');
    fireEvent(screen.getByLabelText('Client-supplied'), 'valueChange', true);
    expect(screen.queryByLabelText('Price')).toBeNull();

    await pressControl('button', 'Done');

    expect(screen.getByText('Enter an amount, like 1,250 or 1250.50.')).toBeOnTheScreen();
  });

  test('lets an accountant correct only the prices of a delivered order', async () => {
    const order = buildOrder(client, { status: 'delivered', version: 3 });
    const options = { ...buildPhoneOptions(order), member: buildMember('accountant') };
    const { api } = await renderApp(`/orders/${order.id}/edit`, options);
    expect(screen.queryByLabelText('Design notes')).toBeNull();

    await pressControl('button', /^Blouse stitching/);
    expect(screen.queryByLabelText('Quantity')).toBeNull();
    fillField('Price', '900');
    await pressControl('button', 'Done');
    await pressControl('button', 'Save changes');

    await waitFor(() =>
      expect(api.listWrites()).toMatchObject([{ body: { baseVersion: 3, lines: [{ unitPrice: '900.00' }] } }]),
    );
  });

  test.each([
    ['accountant', 'confirmed', 'Not part of your role'],
    ['frontdesk', 'delivered', 'This order is delivered'],
    ['owner', 'cancelled', 'This order is cancelled'],
  ])('gives the %s no form for a %s order', async (role, status, expectedTitle) => {
    const order = buildOrder(client, { status });
    await renderApp(`/orders/${order.id}/edit`, { ...buildPhoneOptions(order), member: buildMember(role) });

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });
});

describe('correcting a failed write', () => {
  async function renderFailedWrite(orders, write, route, response) {
    const phone = createPhone(buildPhoneOptions(...orders));
    await phone.signIn();
    phone.api.setResponse(route, response);
    await phone.store.dispatch(enqueueWrites([write]));
    await phone.store.dispatch(synchronize());
    phone.api.setResponse(route, { data: {} });
    return renderPhone(phone, `/orders/${write.recordId}/edit`);
  }

  test('resends a refused create with the day it was entered', async () => {
    const order = buildOrder(client, { deadline: '2020-01-14' });
    const body = { ...pickOrderFields(order), enteredOn: '2020-01-10' };
    const write = { resource: 'orders', action: 'create', recordId: order.id, body };
    const { api } = await renderFailedWrite([], write, 'POST /orders', buildErrorResponse(422, 'validation_error'));

    fillField('Garment', 'Silk blouse');
    await pressControl('button', 'Save draft');

    await waitFor(() =>
      expect(api.listWrites()[1]).toEqual({
        route: 'POST /orders',
        body: { ...body, id: order.id, garmentType: 'Silk blouse' },
      }),
    );
  });

  test('replaces a stale edit that reserves stock, on the other phone’s version', async () => {
    const order = buildOrder(client, { lines: [itemLine], version: 2 });
    const body = { lines: [{ ...itemLine, qty: '5.000' }], baseVersion: 1 };
    const write = { resource: 'orders', action: 'update', recordId: order.id, body };
    const refusal = buildErrorResponse(409, 'stale_version');
    const { api, store } = await renderFailedWrite([order], write, `PATCH /orders/${order.id}`, refusal);
    expect(within(screen.getByLabelText('Changed on another phone')).getByText(/^4 m ×/)).toBeOnTheScreen();

    await pressControl('button', 'Keep mine');
    await pressControl('button', 'Save changes');

    await waitFor(() => expect(store.getState().queue.entries).toEqual([]));
    expect(api.listWrites()[1]).toMatchObject({ body: { baseVersion: 2, lines: [{ qty: '5.000' }] } });
  });
});
