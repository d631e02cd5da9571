import { buildLine, expect, getDemoLogin, signIn, test } from '../support';
import { captureScreen } from './capture';
import { getButton, getTextbox, getVisibleText } from '../support/elements';
import { openCorrection } from '../support/forms';
import {
  addService,
  changePrice,
  chooseMenuAction,
  getDeadlineTile,
  openOrder,
  saveOrder,
} from '../support/orderSteps';

test('new order', async ({ page, context }) => {
  await signIn(page, getDemoLogin('frontdesk'));
  await getButton(page, 'New order').click();
  await getButton(page.getByRole('dialog'), /Ananya Rao/).click();
  await captureScreen(page, 'order-form');
  await getButton(page, 'Confirm order').click();
  await captureScreen(page, 'order-form-invalid');
  await page.getByRole('radio', { name: 'Anarkali', exact: true }).click();
  await getButton(page, 'Pick a date').click();
  await captureScreen(page, 'order-form-deadline');
  await getButton(page, 'Close').click();
  await getDeadlineTile(page).click();
  await getButton(page, 'Add service').click();
  await captureScreen(page, 'order-form-service');
  await getButton(page.getByRole('dialog'), /stitching/)
    .first()
    .click();
  await getButton(page, 'Add to order').click();
  await getButton(page, 'Add stock item').click();
  await getButton(page, /Chanderi silk/).click();
  await getTextbox(page, 'Quantity').fill('2');
  await captureScreen(page, 'order-form-item');
  await getButton(page, 'Add to order').click();
  await captureScreen(page, 'order-form-shortfall', page.getByRole('heading', { name: 'Deadline', exact: true }));

  await context.setOffline(true);
  await getButton(page, /^Use /).click();
  await getButton(page, /^Discount/).click();
  await getTextbox(page, 'Discount').fill('200');
  await getTextbox(page, 'Advance').fill('2000');
  await captureScreen(page, 'order-form-end-offline', page.getByRole('radio', { name: 'UPI' }));
  await getButton(page, 'Save draft').click();
  await expect(getVisibleText(page, 'Saved as a draft')).toBeVisible();
  await captureScreen(page, 'order-draft-offline');
});

test('invoiced and delivered orders', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const client = await owner.createClient();
  await owner.issueInvoice(await owner.createConfirmedOrder(client));
  const deliveredOrder = await owner.createConfirmedOrder(client);
  await owner.post(`/orders/${deliveredOrder.id}/deliver`);
  await signIn(page, owner);
  await openOrder(page, '#1');
  await chooseMenuAction(page, /^Edit order/);
  await captureScreen(page, 'order-form-locked', page.getByRole('heading', { name: 'Deadline', exact: true }));
  await page.goto(`/orders/${deliveredOrder.id}`);
  await expect(getButton(page, 'Repeat order')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'order-delivered');
  await chooseMenuAction(page, /^Correct prices/);
  await captureScreen(page, 'order-form-prices');
});

test('saved order and refused edit', async ({ api, page, context }) => {
  const owner = await api.createBoutique();
  await owner.createClient();
  await signIn(page, owner);
  await getButton(page, 'New order').click();
  await getButton(page, /Ananya Rao/).click();
  await getTextbox(page, 'Garment').fill('Blouse');
  await getDeadlineTile(page).click();
  await addService(page, '1000');
  await getButton(page, 'Confirm order').click();
  await expect(getButton(page, 'Send confirmation')).toBeVisible();
  await captureScreen(page, 'order-taken');

  const orderPath = new URL(page.url()).pathname;
  await context.setOffline(true);
  await chooseMenuAction(page, /^Edit order/);
  await changePrice(page, '1500');
  await saveOrder(page, 'Save changes');
  await owner.patch(orderPath, { lines: [buildLine({ unitPrice: '1200' })], baseVersion: 1 });
  await context.setOffline(false);
  await expect(getButton(page, 'Fix or discard')).toBeVisible();
  await captureScreen(page, 'order-failed-write');
  await openCorrection(page);
  await captureScreen(page, 'order-form-conflict');
});
