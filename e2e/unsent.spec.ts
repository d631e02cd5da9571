import type { Page } from '@playwright/test';

import { type Account, API_URL, expect, signIn, test } from './support';
import { getButton, getTextbox } from './support/elements';
import { takePayment } from './support/paymentSteps';

async function returnToHome(page: Page) {
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();
}

/** Takes 800 offline on an order of 1,050 while another phone takes 500, and opens the refused payment from Home. */
async function openRefusedPayment(page: Page, owner: Account) {
  const order = await owner.createConfirmedOrder(await owner.createClient());
  await signIn(page, owner);
  await page.context().setOffline(true);
  await takePayment(page, '800');
  await returnToHome(page);
  await expect(page.getByText('1 change waiting to sync')).toBeVisible();

  await owner.recordPayment(order, '500');
  await page.context().setOffline(false);
  await expect(page.getByText('1 change couldn’t be saved')).toBeVisible();
  await getButton(page, 'Fix or discard').click();
  await expect(page.getByRole('group', { name: 'Payment of ₹800' })).toContainText('more than the ₹550 still due');
  return order;
}

test('a refused payment is fixed with a smaller amount', async ({ page, api }) => {
  const owner = await api.createBoutique();
  const order = await openRefusedPayment(page, owner);

  await getButton(page, 'Fix').click();
  await expect(getTextbox(page, 'Amount')).toHaveValue('800');
  await getTextbox(page, 'Amount').fill('550');
  await getButton(page, 'Save payment').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: 'Everything is saved' })).toBeVisible();
  expect(await owner.listPaymentAmounts(order)).toEqual(['500.00', '550.00']);
});

test('a refused payment is discarded after a question that names the amount', async ({ page, api }) => {
  const owner = await api.createBoutique();
  const order = await openRefusedPayment(page, owner);

  await getButton(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toContainText('₹800 was taken from the client.');
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('heading', { name: 'Everything is saved' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: 'Unpaid balance: ₹550' })).toBeVisible();
  expect(await owner.listPaymentAmounts(order)).toEqual(['500.00']);
});

test('a discarded payment whose response was lost returns with the next sync', async ({ page, api }) => {
  const owner = await api.createBoutique();
  const order = await owner.createConfirmedOrder(await owner.createClient());
  await signIn(page, owner);
  await page.route(`${API_URL}/payments`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await takePayment(page, '800');
  await returnToHome(page);
  await getButton(page, 'See unsent changes').click();

  await getButton(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toContainText('it will come back with the next sync');
  await getButton(page.getByRole('dialog'), 'Discard').click();

  await getButton(page, 'Back').click();
  await expect(page.getByRole('status')).toHaveCount(0);
  await expect(getButton(page, 'Unpaid balance: ₹250')).toBeVisible();
  expect(await owner.listPaymentAmounts(order)).toEqual(['800.00']);
});
