import type { Page } from '@playwright/test';

import type { Payment } from '@/types';

import { type Account, API_URL, expect, signIn, test } from './support';
import { openClient } from './support/clientNavigation';
import { getButton, getTextbox } from './support/elements';

/** Records the payment on the client's profile and returns to Home. */
async function takePayment(page: Page, amount: string) {
  await openClient(page, 'Ananya Rao');
  await getButton(page, 'Take payment').click();
  await getTextbox(page, 'Amount').fill(amount);
  await getButton(page, /^Save/).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();
}

/** Takes 800 offline on an order of 1,050 while another phone takes 500, and opens the refused payment from Home. */
async function openRefusedPayment(page: Page, owner: Account) {
  const order = await owner.createConfirmedOrder(await owner.createClient());
  await signIn(page, owner);
  await page.context().setOffline(true);
  await takePayment(page, '800');
  await expect(page.getByText('1 change waiting to sync')).toBeVisible();

  await owner.recordPayment(order, '500');
  await page.context().setOffline(false);
  await expect(page.getByText('1 change couldn’t be saved')).toBeVisible();
  await getButton(page, 'Fix or discard').click();
  await expect(page.getByRole('group', { name: 'Payment of ₹800' })).toContainText('more than the ₹550 still due');
}

async function listAmounts(owner: Account) {
  return (await owner.list<Payment>('/payments')).map((payment) => payment.amount).sort();
}

test('a refused payment is fixed with a smaller amount', async ({ page, api }) => {
  const owner = await api.createBoutique();
  await openRefusedPayment(page, owner);

  await getButton(page, 'Fix').click();
  await expect(getTextbox(page, 'Amount')).toHaveValue('800');
  await getTextbox(page, 'Amount').fill('550');
  await getButton(page, 'Save payment').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: 'Everything is saved' })).toBeVisible();
  expect(await listAmounts(owner)).toEqual(['500.00', '550.00']);
});

test('a refused payment is discarded after a question that names the amount', async ({ page, api }) => {
  const owner = await api.createBoutique();
  await openRefusedPayment(page, owner);

  await getButton(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toContainText('₹800 was taken from the client.');
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('heading', { name: 'Everything is saved' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: 'Unpaid balance: ₹550' })).toBeVisible();
  expect(await listAmounts(owner)).toEqual(['500.00']);
});

test('a discarded payment whose response was lost returns with the next sync', async ({ page, api }) => {
  const owner = await api.createBoutique();
  await owner.createConfirmedOrder(await owner.createClient());
  await signIn(page, owner);
  await page.route(`${API_URL}/payments`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await takePayment(page, '800');
  await getButton(page, 'See unsent changes').click();

  await getButton(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toContainText('it will come back with the next sync');
  await getButton(page.getByRole('dialog'), 'Discard').click();

  await getButton(page, 'Back').click();
  await expect(page.getByRole('status')).toHaveCount(0);
  await expect(getButton(page, 'Unpaid balance: ₹250')).toBeVisible();
  expect(await listAmounts(owner)).toEqual(['800.00']);
});
