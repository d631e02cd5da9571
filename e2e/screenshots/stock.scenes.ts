import type { Page } from '@playwright/test';

import { API_URL, expect, getDemoLogin, signIn, test } from '../support';
import { captureScreen } from './capture';
import { keepPending, respondUnavailable } from './requestStates';
import { closeSheet, getButton, getTextbox, getVisibleText } from '../support/elements';
import { openCorrection } from '../support/forms';

async function openAsDemoOwner(page: Page, path: string, expectedText: string | RegExp): Promise<void> {
  await signIn(page, getDemoLogin('owner'));
  await page.goto(path);
  await expect(getVisibleText(page, expectedText)).toBeVisible();
}

test('inventory', async ({ page }) => {
  await openAsDemoOwner(page, '/inventory', 'Chanderi silk, ivory');
  await captureScreen(page, 'inventory-list');
  await getButton(page, 'Add item').click();
  await getButton(page, 'Save item').click();
  await captureScreen(page, 'item-new');
  await captureScreen(page, 'item-new-end', getTextbox(page, 'HSN code'));
  await getButton(page, 'Back').click();
  await getButton(page, /^Chanderi silk, ivory/).click();
  await captureScreen(page, 'item-detail');
  await captureScreen(page, 'item-detail-history', getVisibleText(page, 'Stock history'));
  await getButton(page, 'Edit item').click();
  await captureScreen(page, 'item-edit');
  await getButton(page, 'Back').click();
  await getButton(page, 'Adjust stock').click();
  await page.getByRole('radio', { name: 'Remove' }).click();
  await getTextbox(page, 'Quantity').fill('3');
  await captureScreen(page, 'item-adjust');
});

test('purchases', async ({ page }) => {
  await openAsDemoOwner(page, '/purchases', /this month$/);
  await captureScreen(page, 'purchases-list');
  await getButton(page, /Laxmi Silk House/)
    .first()
    .click();
  await captureScreen(page, 'purchase-detail');
  await getButton(page, 'Back').click();
  await getTextbox(page, 'Search vendor, item or bill').fill('zzz');
  await expect(getVisibleText(page, 'No matches')).toBeVisible();
  await captureScreen(page, 'purchases-no-matches');

  await getButton(page, 'New purchase').click();
  await captureScreen(page, 'purchase-new');
  await getButton(page, 'Vendor: Choose a vendor').click();
  await captureScreen(page, 'vendor-picker');
  await getButton(page, 'New vendor').click();
  await captureScreen(page, 'vendor-new-sheet');
  await closeSheet(page);
  await getButton(page, /Surat Textile Traders/).click();
  await getButton(page, 'Add item').click();
  await captureScreen(page, 'item-picker');
  await getButton(page, 'New item').click();
  await captureScreen(page, 'item-new-sheet');
  await closeSheet(page);
  await getButton(page, /Banarasi brocade/).click();
  await getTextbox(page, 'Quantity').fill('12.5');
  await captureScreen(page, 'purchase-new-end', getVisibleText(page, 'Total'));
  await page.context().setOffline(true);
  await getButton(page, /^Save purchase/).click();
  await expect(getVisibleText(page, 'Pending sync')).toBeVisible();
  await captureScreen(page, 'purchase-offline');
  await getButton(page, 'Void purchase').click();
  await captureScreen(page, 'purchase-void-sheet');
});

test('vendors', async ({ page }) => {
  await openAsDemoOwner(page, '/vendors', 'Laxmi Silk House');
  await captureScreen(page, 'vendors-list');
  await getButton(page, 'New vendor').click();
  await getButton(page, 'Save vendor').click();
  await captureScreen(page, 'vendor-new');
  await getButton(page, 'Back').click();
  await getButton(page, /Laxmi Silk House/).click();
  await captureScreen(page, 'vendor-detail');
  await captureScreen(page, 'vendor-detail-end', getButton(page, /Bill L-/).last());
  await getButton(page, 'Edit vendor').click();
  await captureScreen(page, 'vendor-edit');
});

test('empty, loading and error states', async ({ api, page }) => {
  await signIn(page, await api.createBoutique());
  for (const [name, title] of [
    ['inventory', 'No items yet'],
    ['vendors', 'No vendors yet'],
    ['purchases', 'No purchases yet'],
  ] as const) {
    await page.goto(`/${name}`);
    await expect(getVisibleText(page, title)).toBeVisible();
    await captureScreen(page, `${name}-empty`);
  }

  await page.route(`${API_URL}/purchases*`, keepPending);
  await page.reload();
  await expect(getButton(page, 'Vendors')).toBeVisible();
  await captureScreen(page, 'purchases-loading');
  await page.route(`${API_URL}/purchases*`, respondUnavailable);
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'purchases-error');
});

test('refused void and refused purchase', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const item = await owner.createItem({ openingQty: '0' });
  const vendor = await owner.createVendor();
  const purchase = await owner.createPurchase(vendor, item);
  await owner.post(`/items/${item.id}/adjust`, { qty: '-4', note: 'Used for samples' });
  await signIn(page, owner);
  await page.goto(`/purchases/${purchase.id}`);
  await getButton(page, 'Void purchase').click();
  await captureScreen(page, 'purchase-void-refused');

  await page.goto(`/purchases/new?vendorId=${vendor.id}&itemId=${item.id}`);
  await getTextbox(page, 'Quantity').fill('99999');
  await page.context().setOffline(true);
  await getButton(page, /^Save purchase/).click();
  await expect(getVisibleText(page, 'Pending sync')).toBeVisible();
  await page.context().setOffline(false);
  await expect(getButton(page, 'Fix or discard')).toBeVisible();
  await captureScreen(page, 'purchase-failed');
  await openCorrection(page);
  await captureScreen(page, 'purchase-correction');
});
