import type { Page } from '@playwright/test';

import { expect, getDemoLogin, signIn, test } from '../support';
import { captureScreen } from './capture';
import { captureLoadingAndError } from './requestStates';
import { getButton, getTextbox, getVisibleText } from '../support/elements';
import { chooseMenuAction, openOrder } from '../support/orderSteps';

async function captureSheet(page: Page, name: string) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, name);
  await getButton(page, 'Close').click();
}

function chooseFilter(page: Page, name: string) {
  return page.getByRole('radiogroup', { name: 'Filter orders' }).getByRole('radio', { name }).click();
}

test('order list', async ({ page, context }) => {
  await signIn(page, getDemoLogin('frontdesk'));
  await page.getByRole('tab', { name: 'Orders' }).click();
  await captureScreen(page, 'orders-list');
  await chooseFilter(page, 'Delivered');
  await captureScreen(page, 'orders-delivered');
  await getButton(page, 'Search orders').click();
  await getTextbox(page, 'Client, garment or number').fill('Lakshmi');
  await captureScreen(page, 'orders-search');
  await getTextbox(page, 'Client, garment or number').fill('Tuxedo');
  await captureScreen(page, 'orders-no-matches');
  await context.setOffline(true);
  await chooseFilter(page, 'Cancelled');
  await captureScreen(page, 'orders-offline');
});

test('order in production', async ({ page }) => {
  await signIn(page, getDemoLogin('owner'));
  await openOrder(page, 'Ananya Rao');
  await captureScreen(page, 'order-detail');
  await captureScreen(page, 'order-detail-lines', page.getByRole('heading', { name: 'Items and services' }));
  await captureScreen(page, 'order-detail-end', page.getByRole('heading', { name: 'Appointments' }));
  await getButton(page, 'More actions').click();
  await captureSheet(page, 'order-menu');
  await getButton(page, 'Customer link').click();
  await captureSheet(page, 'order-link');
  await chooseMenuAction(page, /^Deliver/);
  await captureSheet(page, 'order-deliver');
  await chooseMenuAction(page, /^Cancel order/);
  await page.getByRole('radio', { name: 'Refund it' }).click();
  await captureSheet(page, 'order-cancel');
});

test('ready and cancelled orders', async ({ page, context }) => {
  await signIn(page, getDemoLogin('frontdesk'));
  await openOrder(page, 'Kavya Patel');
  await captureScreen(page, 'order-ready');
  await getButton(page, /it’s ready$/).click();
  await captureSheet(page, 'order-message');
  await getButton(page, 'Back').click();
  await context.setOffline(true);
  await openOrder(page, 'Divya Reddy');
  await chooseMenuAction(page, /^Cancel order/);
  await getButton(page, 'Cancel order').click();
  await expect(getVisibleText(page, 'A manager or the owner will decide.')).toBeVisible();
  await captureScreen(page, 'order-cancelled-offline');
});

test('a tailor’s order', async ({ page }) => {
  await signIn(page, getDemoLogin('tailor'));
  await page.goto('/orders');
  await getButton(page, /Ananya Rao/).click({ timeout: 60_000 });
  await captureScreen(page, 'order-tailor');
  await getButton(page, 'View sketches').click();
  await captureSheet(page, 'sketch-viewer');
});

test('empty, loading and error states of orders', async ({ api, page }) => {
  await signIn(page, await api.createBoutique());
  await page.getByRole('tab', { name: 'Orders' }).click();
  await captureScreen(page, 'orders-empty');
  await captureLoadingAndError(page, 'order');
});
