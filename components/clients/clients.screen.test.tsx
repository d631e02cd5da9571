import { act, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl } from '@/tests/interactions';
import { buildMeasurementSet } from '@/tests/measurementRecords';
import { buildClient, buildMember, buildOrder } from '@/tests/records';
import { renderApp } from '@/tests/renderApp';
import { buildErrorResponse } from '@/tests/stubApi';

function fillClientForm(name: string, phone: string) {
  fillField('Name', name);
  fillField('Phone', phone);
}

describe('clients list', () => {
  test('offers to create the first client', async () => {
    await renderApp('/clients');

    expect(screen.getByText('No clients yet')).toBeVisible();
    expect(screen.getByRole('button', { name: 'New client' })).toBeVisible();
  });

  test('hides the create button from an accountant', async () => {
    await renderApp('/clients', { member: buildMember('accountant') });

    expect(screen.getByText('No clients yet')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'New client' })).toBeNull();
  });

  test('refuses a deep link from a tailor', async () => {
    await renderApp('/clients', { member: buildMember('tailor') });

    expect(screen.getByText('Not part of your role')).toBeVisible();
  });

  test('filters by part of a phone number', async () => {
    const clients = [buildClient(), buildClient({ name: 'Kavya Patel', phone: '+919825066718' })];
    await renderApp('/clients', { records: { clients } });

    fillField('Search by name or phone', '250 667');

    expect(screen.getByText('Kavya Patel')).toBeVisible();
    expect(screen.queryByText('Ananya Rao')).toBeNull();
  });

  test.each([
    ['Name', 'Lata Iyer'],
    ['Phone', '98200 12345'],
  ])('prefills the %s of a new client from a search without matches', async (label, query) => {
    await renderApp('/clients', { records: { clients: [buildClient()] } });
    fillField('Search by name or phone', query);

    await pressControl('button', 'New client');

    expect(screen.getByLabelText(label)).toHaveDisplayValue(query);
  });

  test('shows what a client owes', async () => {
    const client = buildClient();
    await renderApp('/clients', { records: { clients: [client], orders: [buildOrder(client)] } });

    expect(screen.getByText('₹1,050 due')).toBeVisible();
  });
});

describe('client form', () => {
  test('sends only the changed fields of an edit', async () => {
    const client = buildClient();
    const { api } = await renderApp(`/clients/${client.id}/edit`, { records: { clients: [client] } });

    fillField('Name', ' Ananya  Iyer ');
    await pressControl('button', 'Save client');

    await waitFor(() =>
      expect(api.listWrites()).toEqual([{ route: `PATCH /clients/${client.id}`, body: { name: 'Ananya Iyer' } }]),
    );
    expect(await screen.findByText('Client saved')).toBeOnTheScreen();
  });

  test('shows an invalid phone number under its field', async () => {
    await renderApp('/clients/new');

    fillClientForm('Ananya Rao', '12345678');
    await pressControl('button', 'Save client');

    expect(await screen.findByText('That isn’t a valid phone number for this country.')).toBeVisible();
  });

  test('keeps the input when the server answers 422', async () => {
    const { api } = await renderApp('/clients/new');
    const fields = { phone: [{ code: 'invalid_phone', message: 'invalid' }] };
    api.setResponse('POST /clients', buildErrorResponse(422, 'validation_failed', { fields }));

    fillClientForm('Ananya Rao', '98200 12345');
    await pressControl('button', 'Save client');

    expect(await screen.findByText('That isn’t a valid phone number.')).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ananya Rao');
  });

  test('names the client who already has the number', async () => {
    await renderApp('/clients/new', { records: { clients: [buildClient()] } });

    fillClientForm('Lata Rao', '098450 22314');

    expect(screen.getByRole('button', { name: 'Ananya Rao' })).toBeVisible();
  });

  test('asks before leaving with typed input', async () => {
    await renderApp('/clients/new');
    fillClientForm('Lata Rao', '');

    await pressControl('button', 'Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

describe('client profile', () => {
  const client = buildClient();
  const records = { clients: [client], measurementSets: [buildMeasurementSet(client)] };
  const profileUrl = `/clients/${client.id}`;

  test('dials the client', async () => {
    const { device } = await renderApp(profileUrl, { records });

    await pressControl('button', 'Call');

    expect(device.sharing.openUrl).toHaveBeenCalledWith('tel:+919845022314');
  });

  test('is read-only for an accountant', async () => {
    await renderApp(profileUrl, { records, member: buildMember('accountant') });

    expect(screen.getByLabelText('Bust: 36 in')).toBeVisible();
    expect(screen.queryAllByRole('button', { name: /Edit|New|Book|More actions/ })).toEqual([]);
  });

  test('lists an order that is older than the cache', async () => {
    const { api } = await renderApp(profileUrl, { records });
    const oldOrder = buildOrder(client, { garmentType: 'Wedding sherwani', status: 'delivered' });
    api.setResponse('GET /orders', { data: { results: [oldOrder], next: null } });

    await pressControl('radio', 'Orders');

    expect(await screen.findByText('Wedding sherwani')).toBeVisible();
  });

  test('says that deletion needs a connection', async () => {
    const { device } = await renderApp(profileUrl, { records });
    await act(async () => device.setOnline(false));

    await pressControl('button', 'More actions');

    expect(screen.getByText('Connect to delete a client.')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Delete client/ })).toBeNull();
  });

  test.each([
    [{ status: 'delivered' }, /Ananya Rao still owes ₹1,050\. After deleting, you can never record that payment/],
    [{ status: 'delivered', paidTotal: '1250.00', balance: '-200.00' }, /₹200 that .* never record a refund/],
    [{ status: 'cancelled', paidTotal: '500.00', advanceDecision: 'pending' }, /₹500 that .* never record a refund/],
  ] as const)('names the unsettled amount of an order with %j before deletion', async (fields, expectedMessage) => {
    await renderApp(profileUrl, { records: { ...records, orders: [buildOrder(client, fields)] } });

    await pressControl('button', 'More actions');
    await pressControl('button', /^Delete client/);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
