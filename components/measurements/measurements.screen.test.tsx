import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMeasurementSet } from '@/tests/measurementRecords';
import { buildClient, buildMember, buildOrder } from '@/tests/records';
import { renderApp } from '@/tests/renderApp';

const client = buildClient();
const measurementSet = buildMeasurementSet(client);
const records = { clients: [client], measurementSets: [measurementSet] };
const NEW_SET_URL = `/measurements/new?clientId=${client.id}`;
const EDIT_URL = `/measurements/${measurementSet.id}/edit`;

async function pressControl(name: string, role = 'button') {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

function typeValue(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('new measurement set', () => {
  test('suggests the template of a free-text garment', async () => {
    await renderApp(`${NEW_SET_URL}&garmentType=Bridal%20lehenga`, { records });

    expect(screen.getByRole('radio', { name: 'Lehenga' })).toBeChecked();
    expect(screen.getByLabelText('Skirt length')).toBeVisible();
  });

  test('copies the latest set of the garment', async () => {
    await renderApp(NEW_SET_URL, { records });

    await act(async () => fireEvent.press(screen.getByRole('button', { name: /^Copy from 5 Jan/ })));

    expect(screen.getByLabelText('Bust')).toHaveDisplayValue('36');
  });

  test('restores the typed value after switching the unit and back', async () => {
    await renderApp(NEW_SET_URL, { records });
    typeValue('Length', '14.3');

    await pressControl('Centimetres', 'radio');
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('36.3');
    await pressControl('Inches', 'radio');

    expect(screen.getByLabelText('Length')).toHaveDisplayValue('14.3');
  });

  test('keeps typed values and drops unrelated copied ones when the garment changes', async () => {
    await renderApp(`${NEW_SET_URL}&copyFrom=${measurementSet.id}`, { records });
    typeValue('Apex', '9');

    await pressControl('Salwar', 'radio');

    expect(screen.getByLabelText('Waist')).toHaveDisplayValue('30');
    expect(screen.getByLabelText('Apex')).toHaveDisplayValue('9');
    expect(screen.queryByLabelText('Bust')).toBeNull();
  });

  test('refuses inches that convert to 300 cm or more', async () => {
    const { api } = await renderApp(NEW_SET_URL, { records });
    typeValue('Length', '119');

    await pressControl('Save measurements');

    expect(screen.getByText('Enter more than 0 and less than 300 cm (about 118 inches).')).toBeVisible();
    expect(api.listWrites()).toEqual([]);
  });

  test('refuses an empty set until a value is entered', async () => {
    const { api } = await renderApp(NEW_SET_URL, { records });

    await pressControl('Save measurements');
    expect(screen.getByText('Enter at least one measurement.')).toBeVisible();
    typeValue('Length', '15');
    await pressControl('Save measurements');

    await waitFor(() => expect(api.listWrites()).toMatchObject([{ body: { values: { length: 15 } } }]));
  });

  test('asks before leaving with a value from the keypad', async () => {
    await renderApp(NEW_SET_URL, { records });
    fireEvent(screen.getByLabelText('Length'), 'focus');
    await pressControl('9');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

describe('editing a measurement set', () => {
  test('sends only the changed keys and the base', async () => {
    const { api } = await renderApp(EDIT_URL, { records });
    typeValue('Waist', '30½');

    await pressControl('Save changes');

    const body = { values: { waist: 30.5 }, base: { unit: 'in', values: { bust: 36, waist: 30 }, notes: '' } };
    await waitFor(() =>
      expect(api.listWrites()).toEqual([{ route: `PATCH /measurement-sets/${measurementSet.id}`, body }]),
    );
  });

  test('names the open orders that use it and can save a new set instead', async () => {
    const orders = [
      buildOrder(client, { measurementSetId: measurementSet.id }),
      buildOrder(client, { measurementSetId: measurementSet.id, number: 90, status: 'delivered' }),
    ];
    const { api } = await renderApp(EDIT_URL, { records: { ...records, orders } });
    expect(screen.getByText(/^Blouse · #142\sYour changes apply there too/)).toBeVisible();
    typeValue('Waist', '31');

    await pressControl('Save as a new set');

    await waitFor(() =>
      expect(api.listWrites()).toMatchObject([
        { route: 'POST /measurement-sets', body: { clientId: client.id, values: { bust: 36, waist: 31 } } },
      ]),
    );
  });
});

describe('client profile', () => {
  const profileUrl = `/clients/${client.id}`;

  test('dials the client', async () => {
    const { device } = await renderApp(profileUrl, { records });

    await pressControl('Call');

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

    await pressControl('Orders', 'radio');

    expect(await screen.findByText('Wedding sherwani')).toBeVisible();
  });

  test('says that deletion needs a connection', async () => {
    const { device } = await renderApp(profileUrl, { records });
    await act(async () => device.setOnline(false));

    await pressControl('More actions');

    expect(screen.getByText('Connect to delete a client.')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Delete client/ })).toBeNull();
  });
});
