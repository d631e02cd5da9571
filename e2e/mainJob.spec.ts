import type { Page } from '@playwright/test';

import { buildUniqueEmail, expect, test, TEST_GSTIN, TEST_PASSWORD } from './support';
import { openAuthScreen } from './support/accountSteps';
import { addClient } from './support/clientSteps';
import { listShares } from './support/device';
import { getButton, getTextbox, getVisibleText } from './support/elements';
import { pressButtons } from './support/forms';
import { addService, addSketch, getDeadlineTile } from './support/orderSteps';

async function createBoutique(page: Page, email: string) {
  await openAuthScreen(page, 'Create a boutique');
  await getTextbox(page, 'Your name').fill('Meera Kapoor');
  await getTextbox(page, 'Email').fill(email);
  await getTextbox(page, 'Password').fill(TEST_PASSWORD);
  await getTextbox(page, 'Boutique name').fill('Saanjh Boutique');
  await getButton(page, 'State: Choose').click();
  await getTextbox(page, 'Search').fill('maha');
  await getButton(page, 'Maharashtra').click();
  await getTextbox(page, 'GSTIN').fill(TEST_GSTIN);
  await getButton(page, 'Create boutique').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

async function addClientWithMeasurements(page: Page) {
  await page.getByRole('tab', { name: 'Clients' }).click();
  await addClient(page, 'Ananya Rao', '98450 22314');
  await getButton(page, 'Take measurements').click();
  await getTextbox(page, 'Length').click();
  await pressButtons(page, '1', '4', '½', 'Done', 'Save measurements');
  await expect(page.getByRole('group', { name: 'Length: 14½ in' })).toBeVisible();
}

async function takeOrder(page: Page) {
  await getButton(page, 'New order').click();
  await page.getByRole('radio', { name: 'Blouse', exact: true }).click();
  await addSketch(page);
  await getDeadlineTile(page).click();
  await addService(page, '1,000');
  await getTextbox(page, 'Advance').fill('500');
  await getButton(page, 'Confirm order').click();

  await expect(page.getByRole('heading', { name: 'Order #1' })).toBeVisible();
  await expect(page.getByText('₹500 advance of ₹1,050')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Length: 14½ in' })).toBeVisible();
  await expect(getButton(page, 'Sketch 1 of 1')).toBeVisible();
}

async function completeStages(page: Page) {
  for (const stage of ['Sourcing', 'Cutting', 'Stitching', 'Embroidery', 'Finishing']) {
    await getButton(page, new RegExp(`^${stage}: To do`)).click();
    await getButton(page, 'Mark done').click();
  }
  await expect(getButton(page, 'Tell Ananya it’s ready')).toBeVisible();
}

async function issueAndShareInvoice(page: Page) {
  await getButton(page, 'Issue invoice').click();
  await getButton(page.getByRole('dialog'), 'Issue invoice').click();
  await expect(page.getByRole('heading', { name: /^SB\/\d\d-\d\d\/0001$/ })).toBeVisible();
  await getButton(page, 'Share').click();
  await expect
    .poll(() => listShares(page))
    .toMatchObject([{ kind: 'pdf', html: expect.stringMatching(/Tax Invoice[\s\S]*CGST[\s\S]*₹1,050\.00/) }]);
}

async function collectBalance(page: Page) {
  await getButton(page, 'Record payment').click();
  await expect(getTextbox(page, 'Amount')).toHaveValue('550');
  await getButton(page, 'Save payment').click();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, '₹1,050 received of ₹1,050')).toBeVisible();
}

async function deliverOrder(page: Page) {
  await getButton(page, 'Deliver').click();
  await getButton(page, 'Mark delivered').click();
  await expect(getButton(page, 'Repeat order')).toBeVisible();
  await expect(page.getByText('Pending sync')).toHaveCount(0);
  await page.goto('/orders?filter=delivered');
  await expect(getButton(page, /Ananya Rao · #1.*Delivered.*Paid$/)).toBeVisible({ timeout: 60_000 });
}

test('an owner goes from sign-up to a paid, delivered order through the screens alone', async ({ api, page }) => {
  test.slow();
  const email = buildUniqueEmail('owner');
  await test.step('create the boutique', () => createBoutique(page, email));
  await test.step('add a client with measurements', () => addClientWithMeasurements(page));
  await test.step('take an order with a sketch and an advance', () => takeOrder(page));
  await test.step('move it through production', () => completeStages(page));
  await test.step('issue the invoice and share its PDF', () => issueAndShareInvoice(page));
  await test.step('collect the balance', () => collectBalance(page));
  await test.step('deliver the order', () => deliverOrder(page));

  // The screens show queued writes too, so only the server can confirm that they were accepted.
  const owner = await api.signIn({ email, password: TEST_PASSWORD });
  await expect.poll(() => owner.list('/orders')).toMatchObject([{ status: 'delivered', balance: '0.00' }]);
});
