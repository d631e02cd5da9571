import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enqueueWrites } from '@/store/queue/submit';
import { synchronize } from '@/store/sync/synchronize';
import { createPhone, createSignedInPhone } from '@/tests/createPhone';
import { fillField, pressControl } from '@/tests/interactions';
import { buildPhoneOptions, client, listRoutes, NEW_ORDER_URL } from '@/tests/orderFormSetup';
import { buildIdentifiers, buildOrder, buildOrderLine, CREATED_AT } from '@/tests/records';
import { renderApp, renderPhone } from '@/tests/renderApp';
import { buildItem } from '@/tests/stockRecords';
import { buildErrorResponse } from '@/tests/stubApi';

describe('new order', () => {
  test('names the missing garment and deadline and sends nothing', async () => {
    const { api } = await renderApp(NEW_ORDER_URL, buildPhoneOptions());

    await pressControl('button', 'Confirm order');

    expect(screen.getByText('Choose a garment, or type its name.')).toBeVisible();
    expect(screen.getByText('Choose a deadline.')).toBeVisible();
    expect(api.listWrites()).toEqual([]);
  });

  test('preselects the measurement set of the chosen garment', async () => {
    const measurementSets = ['Kurti', 'Blouse'].map((garmentType) => ({
      ...buildIdentifiers(),
      clientId: client.id,
      garmentType,
      unit: 'in',
      values: { bust: 36 },
      takenAt: CREATED_AT,
    }));
    await renderApp(NEW_ORDER_URL, { records: { clients: [client], measurementSets } });

    await pressControl('radio', 'Kurti');
    await pressControl('radio', 'Blouse');

    expect(screen.getByRole('button', { name: /^Measurements: Blouse/ })).toBeVisible();
  });

  test('suggests a service at its last price', async () => {
    const lines = [buildOrderLine({ unitPrice: '1200.00' })];
    const newerOrder = buildOrder(client, { lines, createdAt: '2026-02-05T10:00:00+05:30' });
    await renderApp(NEW_ORDER_URL, buildPhoneOptions(buildOrder(client), newerOrder));

    await pressControl('button', 'Blouse stitching · ₹1,200');

    expect(screen.getByText('₹1,260')).toBeVisible();
    expect(screen.getByText(/Only a registered shop may charge GST/)).toBeVisible();
  });

  test('warns a shop without a GSTIN about the rate that a stock item prefills', async () => {
    const records = { clients: [client], items: [buildItem({ name: 'Lace', gstRate: 12 })] };
    await renderApp(NEW_ORDER_URL, { records });

    await pressControl('button', 'Add stock item');
    await pressControl('button', /Lace/);
    expect(await screen.findByText(/Only a registered shop may charge GST/)).toBeOnTheScreen();
    await pressControl('button', 'Add to order');

    expect(screen.getByText(/Only a registered shop may charge GST/)).toBeVisible();
  });

  test('prefills an alteration without the delivered lines', async () => {
    const order = buildOrder(client, { status: 'delivered' });
    await renderApp(`/orders/new?alterationOf=${order.id}`, buildPhoneOptions(order));

    expect(screen.getByLabelText('Garment')).toHaveDisplayValue('Blouse alteration');
    expect(screen.getByLabelText('Design notes')).toHaveDisplayValue('Alteration of order #142. ');
    expect(screen.getByText('Alteration')).toBeVisible();
    expect(screen.queryByText('Blouse stitching')).toBeNull();
  });

  test('sends the order and advance once when a refused sketch makes the user save again', async () => {
    const order = buildOrder(client);
    const { api, device } = await renderApp(`/orders/new?repeatOf=${order.id}`, buildPhoneOptions(order));
    device.sketchFiles.buildUploadPart.mockRejectedValueOnce(new Error('the file is missing'));
    // Without a pull the accepted writes stay in the queue, since the stub returns no records for them.
    api.setResponse('GET /sync', buildErrorResponse(500, 'server_error'));
    fireEvent.press(screen.getAllByRole('radio', { name: /Free$/ })[0]);
    await pressControl('button', 'Camera');
    fillField('Advance', '500');

    await pressControl('button', 'Confirm order');
    expect(await screen.findByText('The photo is no longer on this phone. Add it again.')).toBeVisible();
    await pressControl('button', 'Confirm order');

    await waitFor(() =>
      expect(listRoutes(api)).toEqual([
        'POST /orders',
        'POST /orders/:id/sketches',
        'POST /orders/:id/confirm',
        'POST /payments',
      ]),
    );
  });
});

describe('sketches', () => {
  test('explains a denied camera and opens the settings', async () => {
    const { device } = await renderApp(NEW_ORDER_URL, buildPhoneOptions());
    device.sketchFiles.pick.mockResolvedValueOnce({ status: 'denied' });

    await pressControl('button', 'Camera');
    await pressControl('button', 'Open settings');

    expect(screen.getByText('Taanka can’t use the camera')).toBeVisible();
    expect(device.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('recovers the photo of an interrupted pick', async () => {
    const phone = createPhone(buildPhoneOptions());
    phone.device.sketchFiles.recoverInterruptedPick.mockResolvedValueOnce(['file:///recovered.jpg']);
    await phone.signIn();

    await renderPhone(phone, NEW_ORDER_URL);

    expect(await screen.findByRole('button', { name: 'Sketch 1 of 1' })).toBeVisible();
  });

  test('copies a sketch that is still queued on the repeated order', async () => {
    const order = buildOrder(client);
    const sketchUrl = `/orders/${order.id}/sketches/sketch-1`;
    const phone = await createSignedInPhone(buildPhoneOptions(order));
    const { api, store } = phone;
    const body = { id: 'sketch-1', uri: 'file:///queued.jpg' };
    api.setResponse('GET /sync', buildErrorResponse(503, 'database_busy'));
    await store.dispatch(enqueueWrites([{ resource: 'orders', action: 'add-sketch', recordId: order.id, body }]));
    await store.dispatch(synchronize());
    // The pull that replaces the queued file with its URL completes only after the form has opened.
    let completePull = () => {};
    const pull = new Promise<void>((resolve) => (completePull = resolve));
    api.setResponse('GET /sync', (request) => pull.then(() => api.getDefaultResponse(request)));
    api.setResponse(`GET ${sketchUrl}`, { data: new ArrayBuffer(1), contentType: 'image/jpeg' });
    api.addChange({ orders: [{ ...order, sketchUrls: [sketchUrl] }] });

    await renderPhone(phone, `/orders/new?repeatOf=${order.id}`);
    await act(async () => completePull());

    expect(await screen.findByRole('button', { name: 'Sketch 1 of 1' })).toBeVisible();
  });

  test('deletes a picked file when the form is discarded', async () => {
    const { device } = await renderApp(NEW_ORDER_URL, buildPhoneOptions());
    device.sketchFiles.pick.mockResolvedValueOnce({ status: 'picked', uris: ['file:///picked.jpg'] });
    await pressControl('button', 'Gallery');

    await pressControl('button', 'Back');
    await pressControl('button', 'Discard');

    await waitFor(() => expect(device.sketchFiles.remove).toHaveBeenCalledWith('file:///picked.jpg'));
  });

  test('offers a thirteenth sketch only after one is removed, and sends the removal first', async () => {
    const order = buildOrder(client);
    order.sketchUrls = Array.from({ length: 12 }, (_, index) => `/orders/${order.id}/sketches/${index}`);
    const { api, device } = await renderApp(`/orders/${order.id}/edit`, buildPhoneOptions(order));
    expect(screen.queryByRole('button', { name: 'Gallery' })).toBeNull();

    await pressControl('button', 'Sketch 3 of 12');
    await pressControl('button', 'Remove sketch');
    await pressControl('button', 'Gallery');
    await pressControl('button', 'Save changes');

    expect(device.sketchFiles.pick).toHaveBeenCalledWith('gallery', 1);
    await waitFor(() =>
      expect(listRoutes(api)).toEqual(['DELETE /orders/:id/sketches/2', 'POST /orders/:id/sketches']),
    );
  });
});
