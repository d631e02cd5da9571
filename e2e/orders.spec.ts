import type { Payment } from '@/types';

import { buildItemLine, expect, signIn, test } from './support';
import { listOpenedUrls } from './support/device';
import { getButton, getVisibleText } from './support/elements';
import { chooseMenuAction, expectSketchToLoad, openOrder } from './support/orderSteps';

test('acceptance check 9: a tailor sees measurements and sketches, but no prices, reports or invoices', async ({
  api,
  page,
}) => {
  const owner = await api.createBoutique();
  const client = await owner.createClient();
  const measurementSet = await owner.createMeasurementSet(client);
  const order = await owner.createConfirmedOrder(client, { measurementSetId: measurementSet.id });
  await owner.addSketch(order);
  await owner.recordPayment(order, '500');
  await owner.issueInvoice(order);
  const tailor = await owner.addMember('tailor');

  await signIn(page, tailor);
  await expect(getButton(page, /^Production/)).toBeVisible();
  await expect(getButton(page, /^Reports/)).toHaveCount(0);
  await page.goto(`/orders/${order.id}`);

  await expect(page.getByRole('group', { name: 'Bust: 36 in' })).toBeVisible({ timeout: 60_000 });
  await expectSketchToLoad(page);
  await expect(page.getByRole('heading', { name: 'Items and services' })).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/₹|GST|\d{5} \d{5}/);
  await expect(getButton(page, /Customer link|More actions/)).toHaveCount(0);
  await expect(tailor.get('/invoices')).rejects.toThrow('GET /invoices returned 403');
});

test('a card shows the order number beside a long name on a narrow phone', async ({ api, page }) => {
  const owner = await api.createBoutique();
  await owner.createOrder(await owner.createClient({ name: 'Lakshmi Priyadarshini Venkataraghavan Subramaniam' }));
  await page.setViewportSize({ width: 320, height: 640 });
  await signIn(page, owner);

  await page.getByRole('tab', { name: 'Orders' }).click();

  await expect(getVisibleText(page, '· #1')).toBeInViewport({ ratio: 1 });
});

test('cancelling with a refund returns the advance by the chosen method', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const order = await owner.createConfirmedOrder(await owner.createClient());
  await owner.recordPayment(order, '500');
  await signIn(page, owner);
  await openOrder(page, `#${order.number}`);

  await chooseMenuAction(page, /^Cancel order/);
  await page.getByRole('radio', { name: 'Refund it' }).click();
  await page.getByRole('radio', { name: 'UPI' }).click();
  await getButton(page, 'Cancel order').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('The advance was refunded.')).toBeVisible();
  expect(await owner.get(`/orders/${order.id}`)).toMatchObject({ status: 'cancelled', paidTotal: '0.00' });
  expect(await owner.list<Payment>(`/payments?orderId=${order.id}`)).toContainEqual(
    expect.objectContaining({ kind: 'refund', amount: '500.00', method: 'upi' }),
  );
});

test('a front desk’s cancellation leaves the advance for the owner to keep', async ({ api, page, openPhone }) => {
  const owner = await api.createBoutique();
  const order = await owner.createConfirmedOrder(await owner.createClient());
  await owner.recordPayment(order, '500');
  await signIn(page, await owner.addMember('frontdesk'));
  await openOrder(page, `#${order.number}`);
  await chooseMenuAction(page, /^Cancel order/);
  await getButton(page, 'Cancel order').click();
  await expect(page.getByText('A manager or the owner will decide.')).toBeVisible();

  const ownerPage = await openPhone();
  await signIn(ownerPage, owner);
  await getButton(ownerPage, /₹500 to settle/).click();
  await getButton(ownerPage, 'Keep it').click();
  await getButton(ownerPage, 'Keep advance').click();

  await expect
    .poll(() => owner.get(`/orders/${order.id}`))
    .toMatchObject({ advanceDecision: 'kept', paidTotal: '500.00' });
});

test('the delivery checklist settles the work, the invoice and the balance', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const order = await owner.createConfirmedOrder(await owner.createClient());
  await signIn(page, owner);
  await openOrder(page, `#${order.number}`);
  await chooseMenuAction(page, /^Deliver/);
  const checklist = page.getByLabel('Deliver order');
  await expect(getButton(page, 'Deliver anyway')).toBeVisible();

  await checklist.getByRole('button', { name: 'Mark all done' }).click();
  await checklist.getByRole('button', { name: 'Issue invoice' }).click();
  await page.getByLabel('New invoice').getByRole('button', { name: 'Issue invoice' }).click();
  await checklist.getByRole('button', { name: 'Record payment' }).click();
  await getButton(page, 'Save payment').click();
  await getButton(page, 'Mark delivered').click();

  await expect
    .poll(() => owner.get(`/orders/${order.id}`))
    .toMatchObject({
      status: 'delivered',
      balance: '0.00',
      invoiceId: expect.any(String),
      readyAt: expect.any(String),
    });
});

test('the customer link opens the order’s page until it is replaced', async ({ api, page, openPhone }) => {
  const owner = await api.createBoutique();
  const order = await owner.createConfirmedOrder(await owner.createClient(), { garmentType: 'Silk blouse' });
  await signIn(page, owner);
  await openOrder(page, `#${order.number}`);

  await getButton(page, 'Customer link').click();
  await getButton(page, /^Open the page/).click();
  await expect.poll(() => listOpenedUrls(page)).toEqual([order.trackingUrl]);
  const customerPage = await openPhone();
  await customerPage.goto(order.trackingUrl ?? '');
  await expect(customerPage.getByRole('heading', { name: 'Silk blouse' })).toBeVisible();

  await getButton(page, 'Customer link').click();
  await getButton(page, /^Replace link/).click();
  await getButton(page, 'Replace link').click();
  await expect(page.getByText('Link replaced')).toBeVisible();
  expect((await customerPage.reload())?.status()).toBe(404);
});

test('confirming a draft reserves its stock, and needs a connection', async ({ api, page, context }) => {
  const owner = await api.createBoutique();
  const item = await owner.createItem();
  const order = await owner.createOrder(await owner.createClient(), { lines: [buildItemLine(item, '2')] });
  await signIn(page, owner);
  await openOrder(page, `#${order.number}`);

  await context.setOffline(true);
  await expect(page.getByText('Connect to issue invoice or reserve stock')).toBeVisible();
  await expect(getButton(page, 'Confirm order')).toBeDisabled();
  await context.setOffline(false);
  await getButton(page, 'Confirm order').click();

  await expect(getButton(page, 'Share with tailor')).toBeVisible();
  expect(await owner.get(`/items/${item.id}`)).toMatchObject({ reserved: '2.000' });
});

test('a shortfall on confirming a draft opens its form', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const item = await owner.createItem({ openingQty: '1' });
  const order = await owner.createOrder(await owner.createClient(), { lines: [buildItemLine(item, '2')] });
  await signIn(page, owner);
  await openOrder(page, `#${order.number}`);

  await getButton(page, 'Confirm order').click();

  await expect(page.getByText('1 m short')).toBeVisible();
});
