import type { Page } from '@playwright/test';

import { expect, signIn, test } from './support';
import { openClient } from './support/clientSteps';
import { getButton, getTextbox } from './support/elements';

async function searchFromHome(page: Page, query: string) {
  await getButton(page, 'Search').click();
  await getTextbox(page, 'Client, order or invoice').fill(query);
}

test('a client can be deleted once her order is closed, and the order stays without her name', async ({
  page,
  api,
}) => {
  const owner = await api.createBoutique();
  const client = await owner.createClient();
  await owner.createMeasurementSet(client);
  const order = await owner.createConfirmedOrder(client);
  await signIn(page, owner);
  await openClient(page, 'Ananya Rao');
  await getButton(page, 'More actions').click();
  await expect(page.getByText('Deliver or cancel 1 open order first.')).toBeVisible();

  await owner.post(`/orders/${order.id}/deliver`);
  await page.goto('/');
  await openClient(page, 'Ananya Rao');
  await getButton(page, 'More actions').click();
  await page.getByRole('button', { name: 'Delete client' }).click();
  await expect(page.getByText('Ananya Rao still owes ₹1,050. After deleting, you can never record')).toBeVisible();
  await getButton(page, 'Delete for good').click();

  await expect(page.getByRole('heading', { name: 'No clients yet' })).toBeVisible();
  expect(await owner.list('/measurement-sets')).toEqual([]);
  await page.getByRole('tab', { name: 'Home' }).click();
  await searchFromHome(page, '#1');
  await expect(page.getByRole('button', { name: 'Deleted client · #1' })).toBeVisible();
});

test('one search finds a client, an order number and an invoice number', async ({ page, api }) => {
  const owner = await api.createBoutique();
  await owner.createConfirmedOrder(await owner.createClient());
  const kavya = await owner.createClient({ name: 'Kavya Patel', phone: '+919825066718' });
  const invoice = await owner.issueInvoice(await owner.createConfirmedOrder(kavya, { garmentType: 'Lehenga' }));
  await signIn(page, owner);
  const searchField = getTextbox(page, 'Client, order or invoice');

  await searchFromHome(page, '#2');
  await expect(page.getByRole('button', { name: 'Lehenga Kavya Patel · #2' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Ananya Rao' })).toHaveCount(0);

  await searchField.fill(invoice.number.toLowerCase());
  await expect(page.getByRole('button', { name: invoice.number })).toBeVisible();

  await searchField.fill('zardozi');
  await expect(page.getByRole('heading', { name: 'No matches' })).toBeVisible();

  await searchField.fill('98450 223');
  await page.getByRole('button', { name: 'Ananya Rao' }).click();
  await expect(page.getByRole('heading', { name: 'Ananya Rao' })).toBeVisible();
});
