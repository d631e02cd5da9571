import type { Page } from '@playwright/test';

import type { Appointment, Client, Order } from '@/types';
import { HOUR_MS } from '@/utils/appointments';
import { buildInstant, getIndiaDate as getDateOfInstant, getIndiaTime, shiftDate } from '@/utils/dates';

import { buildUniqueEmail, expect, getIndiaDate, signIn, test } from './support';
import { chooseClient, openCalendar } from './support/calendarSteps';
import { addClient } from './support/clientSteps';
import { listOpenedUrls } from './support/device';
import { getButton, getTextbox } from './support/elements';
import { pickValue } from './support/forms';
import { getDeadlineTile } from './support/orderSteps';

/** Far enough ahead that no reminder is due. */
const BOOKING_DATE = getIndiaDate(5);

async function saveBooking(page: Page): Promise<void> {
  await getButton(page, 'Book appointment').click();
  await expect(page.getByRole('heading', { name: 'New appointment' })).toBeHidden();
}

test('acceptance check 2: an overlap blocks saving, and a colleague can take the same time', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const farida = await owner.addMember('tailor', 'Farida Ansari');
  await owner.createAppointment(await owner.createClient(), { start: buildInstant(BOOKING_DATE, '10:00') });
  await owner.createClient({ name: 'Kavya Patel' });
  await signIn(page, owner);
  await openCalendar(page, BOOKING_DATE);

  await getButton(page, 'Book Meera at 10:30 am').click();
  await chooseClient(page, 'Kavya Patel');
  await pickValue(page, /^Starts:/, 'Starts', '10:15');

  await expect(page.getByText('Meera is busy then')).toBeVisible();
  await expect(page.getByText('Trial with Ananya Rao, 10:00 am to 10:30 am')).toBeVisible();
  await expect(getButton(page, 'Book appointment')).toBeDisabled();

  await getButton(page, 'Book Farida instead').click();
  await saveBooking(page);

  await expect(getButton(page, 'Kavya Patel, Fitting, 10:15 am to 10:45 am, with Farida')).toBeVisible();
  expect(await owner.list<Appointment>('/appointments')).toMatchObject([
    { staffId: owner.member.id },
    { staffId: farida.member.id, start: `${BOOKING_DATE}T10:15:00+05:30`, durationMin: 30 },
  ]);
});

test('acceptance check 3: a booking two hours ahead sends the reminder email', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const email = buildUniqueEmail('client');
  await owner.createClient({ email });
  const startMs = Date.now() + 2 * HOUR_MS;
  await signIn(page, owner);
  await page.getByRole('tab', { name: 'Calendar' }).click();

  await getButton(page, 'Book').click();
  await chooseClient(page, 'Ananya Rao');
  await pickValue(page, /^Date:/, 'Date', getDateOfInstant(startMs));
  await pickValue(page, /^Starts:/, 'Starts', getIndiaTime(startMs));
  await saveBooking(page);

  expect((await api.waitForMail(email, /^Your fitting at Test Boutique/)).body).toContain('India time');
  await expect
    .poll(() => owner.list<Appointment>('/appointments'))
    .toMatchObject([{ reminderSentAt: expect.any(String) }]);
  await page.reload();
  await openCalendar(page, getDateOfInstant(startMs));
  await getButton(page, /^Ananya Rao, Fitting/).click();
  await expect(page.getByText('Reminder sent')).toBeVisible();
});

test('an offline booking that overlaps stays as failed while later writes sync', async ({ api, context, page }) => {
  const owner = await api.createBoutique();
  const ananya = await owner.createClient();
  await owner.createClient({ name: 'Kavya Patel' });
  await signIn(page, owner);
  await openCalendar(page, BOOKING_DATE);
  await context.setOffline(true);
  await owner.createAppointment(ananya, { start: buildInstant(BOOKING_DATE, '10:45') });

  await getButton(page, 'Book Meera at 11:00 am').click();
  await chooseClient(page, 'Kavya Patel');
  await saveBooking(page);
  await expect(getButton(page, /^Kavya Patel, Fitting, .*, Pending sync$/)).toBeVisible();

  await page.getByRole('tab', { name: 'Home' }).click();
  await getButton(page, 'New order').click();
  await addClient(page, 'Divya Reddy', '98200 12345');
  await page.getByRole('radio', { name: 'Blouse', exact: true }).click();
  await getDeadlineTile(page).click();
  await getButton(page, 'Save draft').click();
  await expect(page).toHaveURL(/\/orders\/[\da-f-]{36}/);
  await context.setOffline(false);

  await expect.poll(() => owner.list<Order>('/orders')).toMatchObject([{ status: 'draft' }]);
  const [order] = await owner.list<Order>('/orders');
  expect(await owner.get<Client>(`/clients/${order?.clientId}`)).toMatchObject({ name: 'Divya Reddy' });
  expect(await owner.list<Appointment>('/appointments')).toMatchObject([{ clientId: ananya.id }]);

  await getButton(page, 'Back').click();
  await openCalendar(page, BOOKING_DATE);
  // The failed booking, from 11:00 to 11:30, does not block this slot.
  await expect(getButton(page, 'Book Meera at 11:15 am')).toBeVisible();
  await getButton(page, /^Kavya Patel, Fitting, .*, Not saved$/).click();
  await getButton(page, 'Fix appointment').click();
  await expect(page.getByText('Trial with Ananya Rao, 10:45 am to 11:15 am')).toBeVisible();
  await getButton(page, 'Free at 11:15 am').click();
  await saveBooking(page);

  expect(await owner.list<Appointment>('/appointments')).toMatchObject([
    { clientId: ananya.id },
    { start: `${BOOKING_DATE}T11:15:00+05:30` },
  ]);
});

for (const timezoneId of ['Asia/Kolkata', 'America/New_York']) {
  test.describe(`with the phone set to ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the calendar shows and books India time', async ({ api, page }) => {
      const owner = await api.createBoutique();
      const start = buildInstant(shiftDate(BOOKING_DATE, -1), '23:30');
      await owner.createAppointment(await owner.createClient(), { start, durationMin: 90 });
      await signIn(page, owner);
      await openCalendar(page, BOOKING_DATE);

      await expect(getButton(page, 'Ananya Rao, Trial, 11:30 pm to 1:00 am, with Meera')).toBeVisible();
      await getButton(page, 'Book Meera at 9:00 am').click();
      await chooseClient(page, 'Ananya Rao');
      await saveBooking(page);

      await expect(getButton(page, 'Ananya Rao, Fitting, 9:00 am to 9:30 am, with Meera')).toBeVisible();
      expect(await owner.list<Appointment>('/appointments')).toMatchObject([
        { start },
        { start: `${BOOKING_DATE}T09:00:00+05:30` },
      ]);
    });
  });
}

test('booking a returning client a trial takes five taps from Home', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const client = await owner.createClient();
  await signIn(page, owner);

  await getButton(page, 'Book').tap();
  await getTextbox(page, 'Search by name or phone').tap();
  await page.keyboard.type('anan');
  await getButton(page.getByRole('dialog', { name: 'Choose a client' }), /^Ananya Rao/).tap();
  await page.getByRole('radio', { name: 'Trial' }).tap();
  await getButton(page, 'Book appointment').tap();

  await expect
    .poll(() => owner.list<Appointment>('/appointments'))
    .toMatchObject([{ clientId: client.id, type: 'trial' }]);
});

test('a WhatsApp reminder opens the chat and is marked sent only by the user', async ({ api, page }) => {
  const owner = await api.createBoutique();
  await owner.patch('/boutique', { reminderLeadHours: 72 });
  const client = await owner.createClient();
  const order = await owner.createConfirmedOrder(client);
  const start = buildInstant(getIndiaDate(2), '11:30');
  const appointment = await owner.createAppointment(client, { start, orderId: order.id });
  const getReminderSentAt = async () =>
    (await owner.get<Appointment>(`/appointments/${appointment.id}`)).reminderSentAt;
  await signIn(page, owner);

  await getButton(page, '1 reminder to send').click();
  await getButton(page, 'WhatsApp reminder to Ananya Rao').click();
  await getButton(page, 'Open WhatsApp').click();
  await expect(page.getByText('Did you send it?')).toBeVisible();

  const chatUrl = new URL((await listOpenedUrls(page)).join());
  expect(`${chatUrl.origin}${chatUrl.pathname}`).toBe('https://wa.me/919845022314');
  expect(chatUrl.searchParams.get('text')).toMatch(/your trial at Test Boutique on .+ at 11:30 am \(India time\)/);
  expect(chatUrl.searchParams.get('text')).toContain(order.trackingUrl);
  expect(await getReminderSentAt()).toBeNull();

  await getButton(page, 'Mark sent to Ananya Rao').click();

  await expect(page.getByText('No reminders to send')).toBeVisible();
  await expect.poll(getReminderSentAt).not.toBeNull();
});

test('Home’s link to the calendar shows today each time, while the tab keeps its date', async ({ api, page }) => {
  await signIn(page, await api.createBoutique());

  for (const date of [BOOKING_DATE, shiftDate(BOOKING_DATE, 30)]) {
    await openCalendar(page, date);
    await page.getByRole('tab', { name: 'Home' }).click();
    await page.getByRole('tab', { name: 'Calendar' }).click();
    await expect(getButton(page, 'Today')).toBeVisible();

    await page.getByRole('tab', { name: 'Home' }).click();
    await getButton(page, /^Calendar/).click();
    await expect(page.getByRole('radio', { name: /^Today,/ })).toBeChecked();
  }
});

test('each day of the week overview is a 44-point target on a 320-point screen', async ({ api, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await signIn(page, await api.createBoutique());
  await page.getByRole('tab', { name: 'Calendar' }).click();

  await page.getByRole('radio', { name: 'Week', exact: true }).click();

  expect((await getButton(page, /^Today,/).boundingBox())?.width).toBeGreaterThanOrEqual(44);
});
