import type { Page } from '@playwright/test';

import type { Client, Item, Order, Payment } from '@/types';

import { type Account, API_URL, buildItemLine, expect, signIn, test, TEST_GSTIN } from './support';
import { addClient } from './support/clientSteps';
import { getButton, getTextbox } from './support/elements';
import { addService, addSketch, changePrice, getDeadlineTile } from './support/orderSteps';

function reserveStock(owner: Account, client: Client, item: Item, qty: string) {
  return owner.createConfirmedOrder(client, { lines: [buildItemLine(item, qty)] });
}

async function fillItemOrder(page: Page, client: Client, qty: string) {
  await page.goto(`/orders/new?clientId=${client.id}`);
  await page.getByRole('radio', { name: 'Anarkali', exact: true }).click();
  await getDeadlineTile(page).click();
  await getButton(page, 'Add stock item').click();
  await getButton(page, /Chanderi silk/).click();
  await getTextbox(page, 'Quantity').fill(qty);
  await getTextbox(page, 'Price').fill('850');
  await getButton(page, 'Add to order').click();
}

/** Waits for the detail screen that follows a save, and returns the order as the server has it. */
async function readSavedOrder(page: Page, owner: Account) {
  await page.waitForURL(/\/orders\/[\w-]+\?isNew=1/);
  return owner.get<Order>(new URL(page.url()).pathname);
}

test('acceptance check 4: a shortfall blocks confirmation until the line is client-supplied', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const client = await owner.createClient();
  const item = await owner.createItem({ openingQty: '5' });
  await reserveStock(owner, client, item, '4');
  await signIn(page, owner);

  await fillItemOrder(page, client, '2');

  await expect(page.getByText('1 m short', { exact: true })).toBeVisible();
  await expect(page.getByText('5 m on hand, 4 m reserved, 1 m available')).toBeVisible();
  await expect(getButton(page, 'Confirm order')).toBeDisabled();

  await getButton(page, 'Client-supplied').click();
  await getButton(page, 'Confirm order').click();

  expect(await readSavedOrder(page, owner)).toMatchObject({
    status: 'confirmed',
    lines: [{ qty: '2.000', clientSupplied: true }],
  });
  expect(await owner.get<Item>(`/items/${item.id}`)).toMatchObject({ reserved: '4.000' });
});

test('scrolls to each missing field in turn when an empty form is confirmed', async ({ api, page }) => {
  const owner = await api.createBoutique();
  await owner.createClient();
  await signIn(page, owner);
  await page.setViewportSize({ width: 320, height: 568 });
  await getButton(page, 'New order').click();
  await getButton(page, 'Close').click();
  const confirmFromEnd = async () => {
    await getTextbox(page, 'Advance').click();
    await getButton(page, 'Confirm order').click();
  };

  await confirmFromEnd();
  await expect(page.getByText('Choose a client.')).toBeInViewport({ ratio: 1 });
  await getButton(page, /^Client:/).click();
  await getButton(page, /Ananya Rao/).click();

  await confirmFromEnd();
  await expect(page.getByText('Choose a garment, or type its name.')).toBeInViewport({ ratio: 1 });
  await getTextbox(page, 'Garment').fill('Blouse');

  await getButton(page, 'Confirm order').click();
  await expect(page.getByText('Choose a deadline.')).toBeInViewport({ ratio: 1 });
});

test('continues as the same draft when another phone takes the stock first', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const client = await owner.createClient();
  const item = await owner.createItem({ openingQty: '5' });
  await signIn(page, owner);
  await fillItemOrder(page, client, '3');
  await addSketch(page);
  await getTextbox(page, 'Advance').fill('500');
  await page.route(
    `${API_URL}/orders/*/confirm`,
    async (route) => {
      await reserveStock(owner, client, item, '3');
      await route.continue();
    },
    { times: 1 },
  );

  await getButton(page, 'Confirm order').click();
  await expect(page.getByText('5 m on hand, 3 m reserved, 2 m available')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Edit order #1' })).toBeVisible();
  await getButton(page, 'Use 2 m').click();
  await getButton(page, 'Confirm order').click();

  expect(await readSavedOrder(page, owner)).toMatchObject({
    number: 1,
    status: 'confirmed',
    lines: [{ qty: '2.000' }],
    sketchUrls: [expect.any(String)],
    paidTotal: '500.00',
  });
  expect(await owner.list<Order>('/orders')).toHaveLength(2);
  expect(await owner.get<Item>(`/items/${item.id}`)).toMatchObject({ reserved: '5.000' });
});

test('confirms 2.2 m of 3.3 m on hand with 1.1 m reserved', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const client = await owner.createClient();
  const item = await owner.createItem({ openingQty: '3.3' });
  await reserveStock(owner, client, item, '1.1');
  await signIn(page, owner);

  await fillItemOrder(page, client, '2.2');
  await getButton(page, 'Confirm order').click();

  expect(await readSavedOrder(page, owner)).toMatchObject({ status: 'confirmed' });
  expect(await owner.get<Item>(`/items/${item.id}`)).toMatchObject({ available: '0.000' });
});

for (const { choice, expectedPrice } of [
  { choice: 'Keep mine', expectedPrice: '1500.00' },
  { choice: 'Use theirs', expectedPrice: '1200.00' },
]) {
  test(`saves ${expectedPrice} after "${choice}" when two phones edit one line`, async ({ api, page, openPhone }) => {
    const owner = await api.createBoutique();
    const order = await owner.createConfirmedOrder(await owner.createClient());
    const otherPhone = await openPhone();
    for (const phone of [page, otherPhone]) {
      await signIn(phone, owner);
      await phone.goto(`/orders/${order.id}/edit`);
      await changePrice(phone, phone === page ? '1500' : '1200');
    }
    await getButton(otherPhone, 'Save changes').click();
    await expect(otherPhone.getByText('Order saved')).toBeVisible();

    await getTextbox(page, 'Design notes').fill('Elbow sleeves');
    await getButton(page, 'Save changes').click();
    await expect(page.getByRole('dialog', { name: 'Changed on another phone' })).toContainText('1 × ₹1,200');
    await getButton(page, choice).click();
    await getButton(page, 'Save changes').click();

    await expect(page.getByText('Order saved')).toBeVisible();
    expect(await owner.get<Order>(`/orders/${order.id}`)).toMatchObject({
      designNotes: 'Elbow sleeves',
      lines: [{ unitPrice: expectedPrice }],
    });
  });
}

test('syncs an order entered offline with a new client, a sketch and an advance', async ({ api, page, context }) => {
  const owner = await api.createBoutique({ gstin: TEST_GSTIN });
  await signIn(page, owner);
  await getButton(page, 'New order').click();
  await context.setOffline(true);

  await addClient(page, 'Ishita Nair', '98200 12345');
  await page.getByRole('radio', { name: 'Blouse', exact: true }).click();
  await addSketch(page);
  await getDeadlineTile(page).click();
  await addService(page, '1,000');
  await getTextbox(page, 'Advance').fill('500');
  await getButton(page, 'Confirm order').click();
  await page.waitForURL(/isNew=1/);
  expect(await owner.list<Order>('/orders')).toEqual([]);

  await context.setOffline(false);

  await expect.poll(() => owner.list<Payment>('/payments')).toMatchObject([{ amount: '500.00', isAdvance: true }]);
  const order = await readSavedOrder(page, owner);
  expect(order).toMatchObject({ status: 'confirmed', total: '1050.00', sketchUrls: [expect.any(String)] });
  expect(await owner.get<Client>(`/clients/${order.clientId}`)).toMatchObject({ name: 'Ishita Nair' });
});

test('repeats a returning client’s order with an advance in 7 taps from Home', async ({ api, page }) => {
  const owner = await api.createBoutique({ gstin: TEST_GSTIN });
  const client = await owner.createClient();
  const { id: measurementSetId } = await owner.createMeasurementSet(client);
  await owner.createConfirmedOrder(client, { measurementSetId, designNotes: 'Boat neck' });
  await signIn(page, owner);

  await getButton(page, 'New order').tap();
  await getButton(page.getByRole('dialog'), /Ananya Rao/).tap();
  await page.getByRole('radiogroup', { name: 'Repeat an earlier order' }).getByRole('radio').tap();
  await getDeadlineTile(page).tap();
  await getTextbox(page, 'Advance').tap();
  await page.keyboard.insertText('500');
  await page.getByRole('radio', { name: 'UPI' }).tap();
  await getButton(page, 'Confirm order').tap();

  expect(await readSavedOrder(page, owner)).toMatchObject({
    number: 2,
    status: 'confirmed',
    measurementSetId,
    designNotes: 'Boat neck',
    balance: '550.00',
  });
  expect(await owner.list<Payment>('/payments')).toMatchObject([{ method: 'upi' }]);
});

test('copies a sketch that was added to a draft into its repeat', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const { id } = await owner.createOrder(await owner.createClient());
  await signIn(page, owner);
  await page.goto(`/orders/${id}/edit`);
  await addSketch(page);
  await getButton(page, 'Save draft').click();
  await expect(page.getByText('Draft saved')).toBeVisible();

  await page.goto(`/orders/new?repeatOf=${id}`);
  await expect(getButton(page, 'Sketch 1 of 1')).toBeVisible();
  await getDeadlineTile(page).click();
  await getButton(page, 'Save draft').click();
  const repeat = await readSavedOrder(page, owner);
  expect(repeat).toMatchObject({ number: 2, sketchUrls: [expect.stringContaining(repeat.id)] });
});

test('renews an expired token to show a sketch', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const order = await owner.createOrder(await owner.createClient());
  await owner.addSketch(order);
  await signIn(page, owner);
  let expiredAuthorization: string | undefined;
  await page.route(`${API_URL}/**`, (route) => {
    const { authorization } = route.request().headers();
    if (route.request().url().includes('/sketches/')) expiredAuthorization ??= authorization;
    const isExpired = authorization !== undefined && authorization === expiredAuthorization;
    return route.continue(
      isExpired ? { headers: { ...route.request().headers(), authorization: 'Bearer expired' } } : {},
    );
  });

  await page.goto(`/orders/${order.id}/edit`);

  await expect(getButton(page, 'Sketch 1 of 1').locator('img')).toHaveAttribute('src', /^blob:/);
  expect(expiredAuthorization).toBeDefined();
});
