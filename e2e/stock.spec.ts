import type { Page } from '@playwright/test';

import type { Item, Purchase, Vendor } from '@/types';

import { type Account, API_URL, buildItemLine, expect, getIndiaDate, signIn, test } from './support';
import { getButton, getTextbox, getVisibleText } from './support/elements';
import { openCorrection } from './support/forms';

async function expectFigure(page: Page, label: string) {
  await expect(page.getByLabel(label, { exact: true }).filter({ visible: true })).toBeVisible();
}

async function reserveItem(account: Account, item: Item, qty: string) {
  return account.createConfirmedOrder(await account.createClient(), { lines: [buildItemLine(item, qty)] });
}

async function submitRemoval(page: Page, quantity: string) {
  await getButton(page, 'Adjust stock').click();
  await page.getByRole('radio', { name: 'Remove' }).click();
  await getTextbox(page, 'Quantity').fill(quantity);
  await getTextbox(page, 'Reason').fill('Water damage');
  await getButton(page, 'Remove from stock').click();
}

test('acceptance check 12: a purchase raises on hand, the vendor total and the report', async ({ page, api }) => {
  const owner = await api.createBoutique();
  await owner.createItem({ openingQty: '5' });
  await owner.createVendor();
  await signIn(page, owner);
  await page.goto('/purchases');

  await getButton(page, 'New purchase').click();
  await getButton(page, 'Vendor: Choose a vendor').click();
  await getButton(page, /Laxmi Silk House/).click();
  await getButton(page, 'Add item').click();
  await getButton(page, /Chanderi silk/).click();
  await getTextbox(page, 'Quantity').fill('10');
  await getTextbox(page, 'Unit cost').fill('200');
  await getButton(page, 'Save purchase · ₹2,000').click();

  await getButton(page, /Chanderi silk 10 m × ₹200/).click();
  await expectFigure(page, 'On hand: 15 m');
  await expect(getButton(page, /Purchased Meera Kapoor.*\+10 m/)).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, /Laxmi Silk House/).click();
  await expectFigure(page, 'Total spent: ₹2,000');
  await page.goto('/reports?view=purchases');
  await expectFigure(page, 'Spent: ₹2,000');
  await expect(getButton(page, /Laxmi Silk House.*₹2,000/)).toBeVisible();
});

test('refuses to remove reserved stock and accepts the available quantity', async ({ page, api }) => {
  const owner = await api.createBoutique();
  const item = await owner.createItem({ openingQty: '3.3' });
  await reserveItem(owner, item, '1.1');
  await signIn(page, owner);
  await page.goto(`/inventory/${item.id}`);

  await submitRemoval(page, '2.3');

  await expect(page.getByText('You can remove up to 2.2 m.')).toBeVisible();
  await expect(page.getByText('#1 · Ananya Rao · 1.1 m')).toBeVisible();
  expect(await owner.get<Item>(`/items/${item.id}`)).toMatchObject({ onHand: '3.300' });

  await getTextbox(page, 'Quantity').fill('2.2');
  await getButton(page, 'Remove from stock').click();

  await expect(page.getByText(/Water damage\s+Meera Kapoor/)).toBeVisible();
  await expectFigure(page, 'Available: 0 m');
});

test('corrects an offline adjustment after another phone reserves the stock', async ({ page, context, api }) => {
  const owner = await api.createBoutique();
  const item = await owner.createItem();
  await signIn(page, owner);
  await page.goto(`/inventory/${item.id}`);
  await expect(page.getByText('Opening stock')).toBeVisible();
  await context.setOffline(true);
  await submitRemoval(page, '8');
  await expectFigure(page, 'On hand: 2 m');

  await reserveItem(owner, item, '6');
  await context.setOffline(false);

  await expect(page.getByText('There isn’t enough stock for that. See #1.')).toBeVisible();
  await expectFigure(page, 'On hand: 10 m');
  await openCorrection(page);
  await expect(getTextbox(page, 'Reason')).toHaveValue('Water damage');
  await getTextbox(page, 'Quantity').fill('4');
  await getButton(page, 'Remove from stock').click();
  await expect.poll(() => owner.get<Item>(`/items/${item.id}`)).toMatchObject({ onHand: '6.000', available: '0.000' });
});

test('syncs an offline purchase with a new vendor and a new item', async ({ page, context, api }) => {
  const owner = await api.createBoutique();
  await signIn(page, await owner.addMember('accountant'));
  await page.goto('/purchases');
  await getButton(page, 'New purchase').click();
  await context.setOffline(true);

  await getButton(page, 'Vendor: Choose a vendor').click();
  await getTextbox(page, 'Search vendors').fill('Surat Textiles');
  await getButton(page, 'New vendor').click();
  await getButton(page, 'Save vendor').click();
  await getTextbox(page, 'Bill number').fill('S-17');
  await getButton(page, 'Add item').click();
  await getButton(page, 'New item').click();
  await getTextbox(page, 'Name').fill('Organza, blush');
  await getButton(page, 'Save item').click();
  await getTextbox(page, 'Quantity').fill('12.5');
  await getTextbox(page, 'Unit cost').fill('₹ 1,200');
  await page.getByRole('radio', { name: '5%', exact: true }).click();
  await getButton(page, 'Save purchase · ₹15,750').click();

  await expect(getVisibleText(page, 'Pending sync')).toBeVisible();
  await getButton(page, /Organza, blush 12.5 m/).click();
  await expectFigure(page, 'On hand: 12.5 m');
  expect(await owner.list<Purchase>('/purchases')).toEqual([]);

  await context.setOffline(false);

  await expect(getButton(page, /Purchased Test accountant.*\+12.5 m/)).toBeVisible();
  await expectFigure(page, 'On hand: 12.5 m');
  await expect(getVisibleText(page, 'Pending sync')).toHaveCount(0);
  expect(await owner.list<Purchase>('/purchases')).toMatchObject([{ billNumber: 'S-17', total: '15750.00' }]);
  expect(await owner.list<Vendor>('/vendors')).toMatchObject([
    { name: 'Surat Textiles', totalSpent: '15750.00', totalCost: '15000.00' },
  ]);
});

test('corrects an offline purchase that the server refuses', async ({ page, context, api }) => {
  const owner = await api.createBoutique();
  const item = await owner.createItem();
  const vendor = await owner.createVendor();
  await signIn(page, owner);
  await page.goto(`/purchases/new?vendorId=${vendor.id}&itemId=${item.id}`);
  await getTextbox(page, 'Quantity').fill('99999');
  await getTextbox(page, 'Unit cost').fill('200');
  await context.setOffline(true);
  await getButton(page, /^Save purchase/).click();
  await expect(getVisibleText(page, 'Pending sync')).toBeVisible();
  await context.setOffline(false);

  await openCorrection(page);
  await expect(getTextbox(page, 'Quantity')).toHaveValue('99999');
  await getTextbox(page, 'Quantity').fill('9');
  await getButton(page, 'Save purchase · ₹1,800').click();

  await expect(page.getByText('Purchase saved')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Unsent changes' })).toBeVisible();
  expect(await owner.list<Purchase>('/purchases')).toMatchObject([{ total: '1800.00' }]);
});

test('corrects an offline item edit that the server refuses', async ({ page, context, api }) => {
  const owner = await api.createBoutique();
  const item = await owner.createItem({ openingQty: '0' });
  await signIn(page, owner);
  await page.goto(`/inventory/${item.id}`);
  await getButton(page, 'Edit item').click();
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Pieces' }).click();
  await getTextbox(page, 'Selling price').fill('900');
  await getButton(page, 'Save item').click();
  await expect(getVisibleText(page, 'Pending sync')).toBeVisible();
  await owner.post(`/items/${item.id}/adjust`, { qty: '3', note: 'Found' });
  await context.setOffline(false);

  await openCorrection(page);
  await page.getByRole('radio', { name: 'Metres' }).click();
  await getButton(page, 'Save item').click();

  await expect(getVisibleText(page, 'Item saved')).toBeVisible();
  expect(await owner.get<Item>(`/items/${item.id}`)).toMatchObject({ unit: 'm', sellPrice: '900.00', onHand: '3.000' });
});

/** Saves the open form offline, then reconnects with the first POST to `path` refused, and opens its correction. */
async function openRefusedCreate(page: Page, path: string, saveLabel: string) {
  await page.context().setOffline(true);
  await getButton(page, saveLabel).click();
  await expect(getVisibleText(page, 'Pending sync')).toBeVisible();
  // The forms apply every rule of these routes, so the request is made invalid on its way to the server.
  await page.route(
    `${API_URL}${path}`,
    (route) => route.continue({ postData: { ...route.request().postDataJSON(), name: '' } }),
    { times: 1 },
  );
  await page.context().setOffline(false);
  await openCorrection(page);
}

test('an accountant corrects a refused new item and its opening stock', async ({ page, api }) => {
  const owner = await api.createBoutique();
  await signIn(page, await owner.addMember('accountant'));
  await page.goto('/inventory/new');
  await getTextbox(page, 'Name').fill('Organza');
  await getTextbox(page, 'Opening stock').fill('12');
  await openRefusedCreate(page, '/items', 'Save item');

  await expect(getTextbox(page, 'Opening stock')).toHaveValue('12');
  await getTextbox(page, 'Opening stock').fill('14');
  await getButton(page, 'Save item').click();

  await expect.poll(() => owner.list<Item>('/items')).toMatchObject([{ name: 'Organza', onHand: '14.000' }]);
});

test('corrects a refused new vendor', async ({ page, api }) => {
  const owner = await api.createBoutique();
  await signIn(page, owner);
  await page.goto('/vendors/new');
  await getTextbox(page, 'Name').fill('Surat');
  await getTextbox(page, 'Notes').fill('30 days’ credit');
  await openRefusedCreate(page, '/vendors', 'Save vendor');

  await getTextbox(page, 'Name').fill('Surat Textiles');
  await getButton(page, 'Save vendor').click();

  await expect(page.getByRole('heading', { name: 'Unsent changes' })).toBeVisible();
  expect(await owner.list<Vendor>('/vendors')).toMatchObject([{ name: 'Surat Textiles', notes: '30 days’ credit' }]);
});

test('voiding a purchase reverses its stock and the vendor total', async ({ page, api }) => {
  const owner = await api.createBoutique();
  const item = await owner.createItem({ openingQty: '5' });
  const purchase = await owner.createPurchase(await owner.createVendor(), item);
  await signIn(page, owner);
  await page.goto(`/purchases/${purchase.id}`);

  await getButton(page, 'Void purchase').click();
  await getTextbox(page, 'Reason').fill('Entered twice');
  await page.getByRole('dialog').getByRole('button', { name: 'Void purchase' }).click();

  await expect(page.getByText('This purchase is void')).toBeVisible();
  await expect(getButton(page, 'Void purchase')).toBeHidden();
  await getButton(page, /Chanderi silk/).click();
  await expect(getButton(page, /Purchase voided Entered twice.*−10 m/)).toBeVisible();
  await expectFigure(page, 'On hand: 5 m');
  await getButton(page, 'Back').click();
  await getButton(page, /Laxmi Silk House/).click();
  await expectFigure(page, 'Total spent: ₹0');
});

test('shows a vendor’s purchases from before the working set', async ({ page, api }) => {
  const owner = await api.createBoutique();
  const vendor = await owner.createVendor();
  const item = await owner.createItem();
  await owner.createPurchase(vendor, item, { date: getIndiaDate(-400), billNumber: 'L-1' });
  await owner.createPurchase(vendor, item, { lines: [{ itemId: item.id, qty: '5', unitCost: '200', gstRate: 5 }] });
  await signIn(page, owner);

  await page.goto(`/vendors/${vendor.id}`);

  await expect(getButton(page, /Bill L-1 ₹2,000/)).toBeVisible();
  await expectFigure(page, 'Total spent: ₹3,050');
  await expectFigure(page, 'Before GST: ₹3,000');
});
