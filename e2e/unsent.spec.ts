import type { Page } from '@playwright/test';

import type { Payment } from '@/types';

import { type Account, expect, signIn, test } from './support';
import { openClient } from './support/clientNavigation';

/** Takes 800 offline on an order of 1,050 while another phone takes 500, and opens the refused payment from Home. */
async function openRefusedPayment(page: Page, owner: Account) {
  const order = await owner.createConfirmedOrder(await owner.createClient());
  await signIn(page, owner);
  await openClient(page, 'Ananya Rao');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Take payment' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('800');
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByText('1 change waiting to sync')).toBeVisible();

  await owner.recordPayment(order, '500');
  await page.context().setOffline(false);
  await expect(page.getByText('1 change couldn’t be saved')).toBeVisible();
  await page.getByRole('button', { name: 'Fix or discard' }).click();
  await expect(page.getByRole('group', { name: 'Payment of ₹800' })).toContainText('more than the ₹550 still due');
}

async function listAmounts(owner: Account) {
  return (await owner.list<Payment>('/payments')).map((payment) => payment.amount).sort();
}

test('a refused payment is fixed with a smaller amount', async ({ page, api }) => {
  const owner = await api.createBoutique();
  await openRefusedPayment(page, owner);

  await page.getByRole('button', { name: 'Fix', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('800');
  await page.getByRole('textbox', { name: 'Amount' }).fill('550');
  await page.getByRole('button', { name: 'Save payment' }).click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: 'Everything is saved' })).toBeVisible();
  expect(await listAmounts(owner)).toEqual(['500.00', '550.00']);
});

test('a refused payment is discarded after a question that names the amount', async ({ page, api }) => {
  const owner = await api.createBoutique();
  await openRefusedPayment(page, owner);

  await page.getByRole('button', { name: 'Discard', exact: true }).click();
  await expect(page.getByRole('dialog')).toContainText('₹800 was taken from the client.');
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('heading', { name: 'Everything is saved' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Unpaid balance: ₹550' })).toBeVisible();
  expect(await listAmounts(owner)).toEqual(['500.00']);
});
