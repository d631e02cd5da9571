import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildClient, buildMember, buildOrder } from '@/tests/records';
import { renderApp } from '@/tests/renderApp';
import { buildErrorResponse } from '@/tests/stubApi';

function fillClientForm(name: string, phone: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.changeText(screen.getByLabelText('Phone'), phone);
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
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

    fireEvent.changeText(screen.getByLabelText('Search by name or phone'), '250 667');

    expect(screen.getByText('Kavya Patel')).toBeVisible();
    expect(screen.queryByText('Ananya Rao')).toBeNull();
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

    fireEvent.changeText(screen.getByLabelText('Name'), ' Ananya  Iyer ');
    pressButton('Save client');

    await waitFor(() =>
      expect(api.listWrites()).toEqual([{ route: `PATCH /clients/${client.id}`, body: { name: 'Ananya Iyer' } }]),
    );
    expect(await screen.findByText('Client saved')).toBeOnTheScreen();
  });

  test('shows an invalid phone number under its field', async () => {
    await renderApp('/clients/new');

    fillClientForm('Ananya Rao', '12345678');
    pressButton('Save client');

    expect(await screen.findByText('That isn’t a valid phone number for this country.')).toBeVisible();
  });

  test('keeps the input when the server answers 422', async () => {
    const { api } = await renderApp('/clients/new');
    const fields = { phone: [{ code: 'invalid_phone', message: 'invalid' }] };
    api.setResponse('POST /clients', buildErrorResponse(422, 'validation_failed', { fields }));

    fillClientForm('Ananya Rao', '98200 12345');
    pressButton('Save client');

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

    await act(async () => pressButton('Back'));

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});
