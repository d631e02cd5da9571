import { expect, getDemoLogin, signIn, test } from '../support';
import { captureScreen } from './capture';
import { captureLoadingAndError } from './requestStates';
import { openClient } from '../support/clientSteps';
import { getButton, getTextbox, getVisibleText } from '../support/elements';

test('client list and form', async ({ page }) => {
  await signIn(page, getDemoLogin('manager'));
  await page.getByRole('tab', { name: 'Clients' }).click();
  await expect(getButton(page, /^Ananya Rao/)).toBeVisible();
  await captureScreen(page, 'clients-list');
  await getTextbox(page, 'Search by name or phone').fill('zardozi');
  await captureScreen(page, 'clients-no-matches');
  await getButton(page, 'Clear search').click();

  await getButton(page, 'New client').click();
  await getTextbox(page, 'Phone').fill('98450 22314');
  await getButton(page, 'Save client').click();
  await captureScreen(page, 'client-form-invalid');
  await getButton(page, 'Add state, address or GSTIN').click();
  await getTextbox(page, 'GSTIN').scrollIntoViewIfNeeded();
  await captureScreen(page, 'client-form-end');

  await page.context().setOffline(true);
  await getTextbox(page, 'Name').fill('Aarti Rao');
  await getButton(page, 'Save client').click();
  await expect(getVisibleText(page, 'No measurements yet')).toBeVisible();
  await captureScreen(page, 'client-profile-new');
  await page.getByRole('radio', { name: 'Orders' }).click();
  await captureScreen(page, 'client-orders-offline');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'clients-offline');
});

test('client profile', async ({ page }) => {
  await signIn(page, getDemoLogin('manager'));
  await openClient(page, 'Ananya Rao');
  await captureScreen(page, 'client-profile');
  await getVisibleText(page, 'Address').scrollIntoViewIfNeeded();
  await captureScreen(page, 'client-profile-end');
  await page.getByRole('radio', { name: 'Orders' }).click();
  await captureScreen(page, 'client-orders');
  await page.getByRole('radio', { name: 'Payments' }).click();
  await captureScreen(page, 'client-payments');
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'client-menu');
  await getButton(page, 'Close').click();
  await getButton(page, 'Edit client').click();
  await captureScreen(page, 'client-edit');
});

test('client picker', async ({ page }) => {
  await signIn(page, getDemoLogin('frontdesk'));
  await getButton(page, 'New order').click();
  await expect(getTextbox(page, 'Search by name or phone')).toBeVisible();
  await captureScreen(page, 'client-picker');
  await getTextbox(page, 'Search by name or phone').fill('Lata Rao');
  await getButton(page, 'New client').click();
  await captureScreen(page, 'client-picker-new');
});

test('client deletion and the empty list', async ({ page, api }) => {
  const owner = await api.createBoutique();
  const order = await owner.createConfirmedOrder(await owner.createClient());
  await owner.post(`/orders/${order.id}/deliver`);
  await signIn(page, owner);
  await openClient(page, 'Ananya Rao');
  await getButton(page, 'More actions').click();
  await getButton(page, /^Delete client/).click();
  await captureScreen(page, 'client-delete');
  await getButton(page, 'Delete for good').click();
  await expect(getVisibleText(page, 'No clients yet')).toBeVisible();
  await captureScreen(page, 'clients-empty');
});

test('client profile while loading and after a failed request', async ({ page }) => {
  await signIn(page, getDemoLogin('manager'));
  await captureLoadingAndError(page, 'client');
});
