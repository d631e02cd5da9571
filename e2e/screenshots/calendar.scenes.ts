import { expect, getDemoLogin, getIndiaDate, getIndiaDateTime, signIn, test } from '../support';
import { captureScreen } from './capture';
import { captureLoadingAndError } from './requestStates';
import { chooseClient, openCalendar } from '../support/calendarSteps';
import { getButton, getTextbox, getVisibleText } from '../support/elements';
import { pickValue } from '../support/forms';

test('calendar and booking', async ({ page }) => {
  await signIn(page, getDemoLogin('frontdesk'));
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await captureScreen(page, 'calendar-day');
  await page.getByRole('radio', { name: 'Week', exact: true }).click();
  await captureScreen(page, 'calendar-week');
  await getButton(page, 'Filter by staff').click();
  await captureScreen(page, 'calendar-staff-filter');
  await getButton(page, 'Close').click();
  await page.getByRole('radio', { name: 'Day', exact: true }).click();

  await openCalendar(page, getIndiaDate(2));
  await getButton(page, 'Book Farida at 12:00 pm').click();
  await captureScreen(page, 'booking-new');
  await chooseClient(page, 'Ananya Rao');
  await pickValue(page, /^Starts:/, 'Starts', '11:15');
  await captureScreen(page, 'booking-conflict');
  await getButton(page, /^Free at/).click();
  await page.getByRole('radio', { name: 'Other' }).click();
  await getButton(page, 'Add a note').click();
  await getButton(page, 'Link an order').click();
  await captureScreen(page, 'booking-link-order');
  await getButton(page.getByRole('dialog', { name: 'Link an order' }), /#\d/)
    .first()
    .click();
  await getTextbox(page, 'Notes').fill('Bring the dupatta for matching.');
  await captureScreen(page, 'booking-end', getTextbox(page, 'Notes'));

  await page.context().setOffline(true);
  await getButton(page, 'Book appointment').click();
  await expect(getButton(page, /Pending sync$/)).toBeVisible();
  await captureScreen(page, 'calendar-offline');
  await openCalendar(page, getIndiaDate(-120));
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'calendar-older-offline');
});

test('appointment', async ({ page }) => {
  await signIn(page, getDemoLogin('owner'));
  await openCalendar(page, getIndiaDate(2));
  await getButton(page, /^Sneha Kulkarni, Trial/).click();
  await captureScreen(page, 'appointment');
  await getButton(page, 'Send the time on WhatsApp').click();
  await captureScreen(page, 'appointment-message');
  await getButton(page, 'Close').click();
  await getButton(page, 'Reschedule').click();
  await captureScreen(page, 'booking-edit');
  await getButton(page, 'Close').click();
  await page.getByRole('radio', { name: 'Cancelled' }).click();
  await captureScreen(page, 'appointment-cancel');
});

test('a tailor’s calendar', async ({ page }) => {
  await signIn(page, getDemoLogin('secondTailor'));
  await openCalendar(page, getIndiaDate(2));
  await captureScreen(page, 'calendar-tailor');
  await getButton(page, /^Sneha Kulkarni, Trial/).click();
  await captureScreen(page, 'appointment-tailor');
});

test('empty calendar, reminders and a refused booking', async ({ api, page }) => {
  const owner = await api.createBoutique();
  await owner.patch('/boutique', { reminderLeadHours: 72 });
  const client = await owner.createClient({ name: 'Lakshmi Narayanan Venkatasubramanian' });
  await owner.createClient({ name: 'Kavya Patel' });
  await signIn(page, owner);
  await page.goto('/reminders');
  await expect(getVisibleText(page, 'No reminders to send')).toBeVisible();
  await captureScreen(page, 'reminders-empty');
  await getButton(page, 'Back').click();
  await openCalendar(page, getIndiaDate(2));
  await captureScreen(page, 'calendar-empty');

  await page.context().setOffline(true);
  await owner.createAppointment(client, { start: getIndiaDateTime(2, '10:45'), notes: 'Check the sleeve length.' });
  await getButton(page, 'Book Meera at 11:00 am').click();
  await chooseClient(page, 'Kavya Patel');
  await getButton(page, 'Book appointment').click();
  await expect(getButton(page, /Pending sync$/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(getButton(page, /Not saved$/)).toBeVisible();
  await captureScreen(page, 'calendar-failed');
  await getButton(page, /Not saved$/).click();
  await captureScreen(page, 'appointment-failed');
  await getButton(page, 'Back').click();

  await getButton(page, '1 reminder to send').click();
  await captureScreen(page, 'reminders');
  await getButton(page, /^10:45/).click();
  await captureScreen(page, 'appointment-end', getVisibleText(page, 'Check the sleeve length.'));
});

test('an appointment that is loading, then fails to load', async ({ page }) => {
  await signIn(page, getDemoLogin('owner'));
  await captureLoadingAndError(page, 'appointment');
});
