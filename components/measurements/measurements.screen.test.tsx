import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { fillField, pressControl } from '@/tests/interactions';
import { buildMeasurementSet } from '@/tests/measurementRecords';
import { buildClient, buildOrder } from '@/tests/records';
import { renderApp } from '@/tests/renderApp';

const client = buildClient();
const measurementSet = buildMeasurementSet(client);
const records = { clients: [client], measurementSets: [measurementSet] };
const NEW_SET_URL = `/measurements/new?clientId=${client.id}`;
const EDIT_URL = `/measurements/${measurementSet.id}/edit`;

describe('new measurement set', () => {
  test('suggests the template of a free-text garment', async () => {
    await renderApp(NEW_SET_URL, { records });

    await pressControl('radio', 'Other');
    fillField('Garment name', 'Bridal lehenga');

    expect(screen.getByLabelText('Skirt length')).toBeVisible();
  });

  test('copies the latest set of the garment', async () => {
    await renderApp(NEW_SET_URL, { records });

    await pressControl('button', /^Copy from 5 Jan/);

    expect(screen.getByLabelText('Bust')).toHaveDisplayValue('36');
  });

  test('restores the typed value after switching the unit and back', async () => {
    await renderApp(NEW_SET_URL, { records });
    fillField('Length', '14.3');

    await pressControl('radio', 'Centimetres');
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('36.3');
    await pressControl('radio', 'Inches');

    expect(screen.getByLabelText('Length')).toHaveDisplayValue('14.3');
  });

  test('keeps typed values and drops unrelated copied ones when the garment changes', async () => {
    await renderApp(`${NEW_SET_URL}&copyFrom=${measurementSet.id}`, { records });
    fillField('Apex', '9');

    await pressControl('radio', 'Salwar');

    expect(screen.getByLabelText('Waist')).toHaveDisplayValue('30');
    expect(screen.getByLabelText('Apex')).toHaveDisplayValue('9');
    expect(screen.queryByLabelText('Bust')).toBeNull();
  });

  test('refuses inches that convert to 300 cm or more', async () => {
    const { api } = await renderApp(NEW_SET_URL, { records });
    fillField('Length', '119');

    await pressControl('button', 'Save measurements');

    expect(screen.getByText('Enter more than 0 and less than 300 cm (about 118 inches).')).toBeVisible();
    expect(api.listWrites()).toEqual([]);
  });

  test('refuses an empty set until a value is entered', async () => {
    const { api } = await renderApp(NEW_SET_URL, { records });

    await pressControl('button', 'Save measurements');
    expect(screen.getByText('Enter at least one measurement.')).toBeVisible();
    fillField('Length', '15');
    await pressControl('button', 'Save measurements');

    await waitFor(() => expect(api.listWrites()).toMatchObject([{ body: { values: { length: 15 } } }]));
  });

  test('asks before leaving with a value from the keypad', async () => {
    await renderApp(NEW_SET_URL, { records });
    fireEvent(screen.getByLabelText('Length'), 'focus');
    await pressControl('button', '9');

    await pressControl('button', 'Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

describe('Android back with the keypad open', () => {
  if (Platform.OS === 'android') {
    test('closes the keypad and stays on the screen', async () => {
      await renderApp(NEW_SET_URL, { records });
      fireEvent(screen.getByLabelText('Length'), 'focus');

      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.getByRole('button', { name: 'Save measurements' })).toBeVisible();
    });
  }

  test('closes the keypad and keeps the order form’s sheet open', async () => {
    await renderApp(`/orders/new?clientId=${client.id}`, { records: { clients: [client] } });
    await pressControl('button', /^Measurements/);
    fireEvent(screen.getByLabelText('Length'), 'focus');

    fireEvent(screen.getByLabelText('New measurements'), 'requestClose');

    expect(screen.getByRole('button', { name: 'Save measurements' })).toBeVisible();
  });
});

describe('editing a measurement set', () => {
  test('sends only the changed keys and the base', async () => {
    const { api } = await renderApp(EDIT_URL, { records });
    fillField('Waist', '30½');

    await pressControl('button', 'Save changes');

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
    fillField('Waist', '31');

    await pressControl('button', 'Save as a new set');

    await waitFor(() =>
      expect(api.listWrites()).toMatchObject([
        { route: 'POST /measurement-sets', body: { clientId: client.id, values: { bust: 36, waist: 31 } } },
      ]),
    );
  });
});
