import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { enqueueWrites } from '@/store/queue/submit';
import { APPOINTMENT_DATE, buildAppointment, buildStart } from '@/tests/appointmentRecords';
import { fillField, pressControl } from '@/tests/interactions';
import { buildClient, buildMember, buildOrder } from '@/tests/records';
import { renderApp } from '@/tests/renderApp';
import { buildErrorResponse } from '@/tests/stubApi';
import type { Appointment } from '@/types';

const owner = buildMember('owner');
const farida = buildMember('tailor', { name: 'Farida Ansari' });
const removedMember = buildMember('tailor', { name: 'Imran Shaikh', active: false });
const members = [farida, removedMember, buildMember('accountant', { name: 'Suresh Iyer' })];
const ananya = buildClient();
const kavya = buildClient({ name: 'Kavya Patel' });
const clients = [ananya, kavya];
const orders = [buildOrder(ananya, { garmentType: 'Lehenga' }), buildOrder(kavya, { garmentType: 'Kurti' })];

function buildTrial(time: string, fields: Partial<Appointment> = {}) {
  return buildAppointment(time, { clientId: ananya.id, staffId: farida.id, ...fields });
}

async function pickValue(buttonName: string | RegExp, label: string, value: string) {
  await pressControl('button', buttonName);
  fillField(`${label} picker`, value);
  await pressControl('button', /^Done$/i);
}

async function renderCalendar(appointments: Appointment[], member = owner) {
  const phone = await renderApp('/calendar', { member, records: { appointments, clients, members, orders } });
  await pickValue('Go to date', 'Date', APPOINTMENT_DATE);
  return phone;
}

function renderDetail(appointment: Appointment, otherAppointments: Appointment[] = [], member = owner) {
  const appointments = [appointment, ...otherAppointments];
  return renderApp(`/appointments/${appointment.id}`, { member, records: { appointments, clients, members } });
}

async function startBooking(slotName: string, clientName: string) {
  await pressControl('button', slotName);
  await pressControl('button', /^Client:/);
  await act(async () => fireEvent.press(within(screen.getByLabelText('Choose a client')).getByText(clientName)));
}

describe('calendar', () => {
  test('offers a tailor no way to book', async () => {
    await renderCalendar([buildTrial('11:00')], farida);

    expect(screen.getByLabelText('Ananya Rao, Trial, 11:00 am to 11:30 am, with Farida')).toBeVisible();
    expect(screen.queryByLabelText(/^Book/)).toBeNull();
  });

  test('shows the appointments of a removed member, without free slots', async () => {
    await renderCalendar([buildTrial('11:00', { staffId: removedMember.id })]);

    expect(screen.getByLabelText('Ananya Rao, Trial, 11:00 am to 11:30 am, with Imran')).toBeVisible();
    expect(screen.queryByLabelText(/^Book Imran/)).toBeNull();
  });

  test('puts the column of the signed-in member first', async () => {
    await renderCalendar([buildTrial('11:00'), buildTrial('12:00', { staffId: owner.id })]);

    expect(screen.getAllByText(/^(Meera|Farida)$/)[0]).toHaveTextContent('Meera');
  });

  test('does not count a booking that the server refused', async () => {
    const { api, store } = await renderCalendar([buildTrial('11:00')]);
    api.setResponse('POST /appointments', buildErrorResponse(409, 'appointment_conflict'));
    const { id, clientId, staffId, type, start, durationMin } = buildTrial('12:00');
    const body = { clientId, staffId, type, start, durationMin };

    await act(() =>
      store.dispatch(enqueueWrites([{ resource: 'appointments', action: 'create', recordId: id, body }])),
    );
    await waitFor(() => expect(store.getState().queue.entries[0]?.status).toBe('failed'));

    expect(screen.getByText('1 booked')).toBeVisible();
  });

  test('prompts to book on an empty day', async () => {
    await renderCalendar([]);

    expect(screen.getByText('Nothing booked. Tap a time to book it.')).toBeVisible();
  });

  test('does not call staff free in a week that failed to load', async () => {
    const { api } = await renderCalendar([]);
    api.setResponse('GET /appointments', buildErrorResponse(500, 'server_error'));

    await pickValue('Go to date', 'Date', '2020-03-04');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
    expect(screen.queryByText(/^Free$|Nothing booked/)).toBeNull();
  });

  test('filters the week by staff member', async () => {
    await renderCalendar([buildTrial('11:00'), buildTrial('12:00', { clientId: kavya.id, staffId: owner.id })]);

    await pressControl('radio', 'Week');
    await pressControl('button', 'Filter by staff');
    await pressControl('button', /Farida Ansari/);

    expect(screen.getByText('Ananya Rao')).toBeVisible();
    expect(screen.queryByText('Kavya Patel')).toBeNull();
  });

  test('leaves a cancelled appointment out of the count of its day', async () => {
    await renderCalendar([buildTrial('11:00'), buildTrial('12:00', { status: 'cancelled' })]);

    await pressControl('radio', 'Week');

    expect(screen.getByText('1 appointment')).toBeVisible();
  });

  test('fetches every page of a week outside the working set', async () => {
    const { api } = await renderCalendar([]);
    const lastPage = { results: [buildTrial('11:00', { start: '2020-03-04T11:00:00+05:30' })], next: null };
    api.setResponse('GET /appointments', ({ params }) => ({
      data: params.cursor ? lastPage : { results: [], next: 'https://api.taanka.example/appointments?cursor=2' },
    }));

    await pickValue('Go to date', 'Date', '2020-03-04');

    expect(await screen.findByText('Ananya Rao')).toBeVisible();
    expect(api.requests.at(-1)?.params).toEqual({ from: '2020-03-02', to: '2020-03-08', cursor: '2' });
  });
});

describe('booking sheet', () => {
  test('does not offer the accountant or a removed member as staff', async () => {
    await renderCalendar([]);

    await pressControl('button', 'Book Farida at 11:00 am');

    expect(screen.getByRole('radio', { name: 'Farida', checked: true })).toBeVisible();
    expect(screen.queryByRole('radio', { name: /Suresh|Imran/ })).toBeNull();
  });

  test('shows the conflict of a 409 and offers the next free time', async () => {
    const { api } = await renderCalendar([]);
    const conflict = buildTrial('10:45', { durationMin: 60 });
    api.setResponse('POST /appointments', buildErrorResponse(409, 'appointment_conflict', { conflict }));
    await startBooking('Book Farida at 11:00 am', 'Kavya Patel');

    await pressControl('button', 'Book appointment');

    expect(await screen.findByText('Trial with Ananya Rao, 10:45 am to 11:45 am')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Free at 11:45 am' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Book appointment' })).toBeDisabled();
  });

  test('allows saving when the client is with other staff at that time', async () => {
    await renderCalendar([buildTrial('11:00')]);

    await startBooking('Book Meera at 11:00 am', 'Ananya Rao');

    expect(screen.getByText('Ananya Rao has another appointment then')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Book appointment' })).toBeEnabled();
  });

  test.each(['14', '241', '1.5', ''])('rejects a duration of "%s"', async (duration) => {
    const { api } = await renderCalendar([]);
    await startBooking('Book Meera at 11:00 am', 'Ananya Rao');

    await pressControl('radio', 'Other');
    fillField('Minutes', duration);
    await pressControl('button', 'Book appointment');

    expect(screen.getByText('Enter 15 to 240 minutes.')).toBeVisible();
    expect(api.listWrites()).toEqual([]);
  });

  test('offers only the orders of the client', async () => {
    await renderCalendar([]);
    await startBooking('Book Meera at 11:00 am', 'Ananya Rao');

    await pressControl('button', 'Link an order');

    expect(screen.getByText('Lehenga · #142')).toBeVisible();
    expect(screen.queryByText('Kurti · #142')).toBeNull();
  });

  test('unlinks the order when the client changes', async () => {
    const { api } = await renderCalendar([]);
    await startBooking('Book Meera at 11:00 am', 'Ananya Rao');
    await pressControl('button', 'Link an order');
    await pressControl('button', /Lehenga/);

    await pressControl('button', /^Client:/);
    await pressControl('button', /Kavya Patel/);
    await pressControl('button', 'Book appointment');

    expect(api.listWrites()).toMatchObject([{ body: { clientId: kavya.id, orderId: null } }]);
  });
});

describe('appointment detail', () => {
  test('offers a WhatsApp message after a reminded appointment moves', async () => {
    const appointment = buildTrial('11:00', { reminderSentAt: buildStart('08:00') });
    const { api } = await renderDetail(appointment);
    api.setResponse(`PATCH /appointments/${appointment.id}`, () => {
      api.addChange({ appointments: [{ ...appointment, start: buildStart('16:00') }] });
      return { data: {} };
    });

    await pressControl('button', 'Reschedule');
    await pickValue(/^Starts:/, 'Starts', '16:00');
    await pressControl('button', 'Save appointment');

    expect(await screen.findByDisplayValue(/has moved to Wednesday, 14 January at 4:00 pm/)).toBeVisible();
  });

  test('asks for another slot when a return to scheduled overlaps', async () => {
    const { api } = await renderDetail(buildTrial('11:00', { status: 'cancelled' }), [
      buildTrial('11:00', { clientId: kavya.id }),
    ]);

    await pressControl('radio', 'Scheduled');
    await pressControl('button', 'Free at 11:30 am');
    await pressControl('button', 'Save appointment');

    expect(api.listWrites()).toMatchObject([{ body: { status: 'scheduled', start: '2099-01-14T11:30:00+05:30' } }]);
  });

  test('cancels only after confirmation', async () => {
    const { api } = await renderDetail(buildTrial('11:00'));

    await pressControl('radio', 'Cancelled');
    expect(api.listWrites()).toEqual([]);
    await pressControl('button', 'Cancel appointment');

    await waitFor(() => expect(api.listWrites()).toMatchObject([{ body: { status: 'cancelled' } }]));
  });

  test('reassigns the appointment of a removed member', async () => {
    const appointment = buildTrial('11:00', { staffId: removedMember.id });
    const { api } = await renderDetail(appointment);

    await pressControl('button', 'Reassign');
    await pressControl('radio', 'Farida');
    await pressControl('button', 'Save appointment');

    expect(api.listWrites()).toEqual([
      { route: `PATCH /appointments/${appointment.id}`, body: { staffId: farida.id } },
    ]);
  });

  test('is read-only for a tailor', async () => {
    await renderDetail(buildTrial('11:00'), [], farida);

    expect(screen.getByText('11:00 am to 11:30 am')).toBeVisible();
    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.queryByRole('button', { name: /Reschedule|Edit appointment/ })).toBeNull();
  });
});
