import type { Page } from '@playwright/test';

import type { Order } from '@/types';

import { expect, signIn, test } from './support';
import { listShares } from './support/device';
import { getButton, getTextbox, getVisibleText } from './support/elements';
import { expectSketchToLoad } from './support/orderSteps';

const LIVE_UPDATE_TIMEOUT_MS = 5000;

function getTaskCard(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

test('acceptance check 8: the board shows within 5 s that a tailor started cutting', async ({
  api,
  page,
  openPhone,
}) => {
  const owner = await api.createBoutique();
  const manager = await owner.addMember('manager');
  const tailor = await owner.addMember('tailor', 'Imran Shaikh');
  const order = await owner.createConfirmedOrder(await owner.createClient());
  await signIn(page, manager);
  await page.goto('/production');
  await expect(page.getByRole('checkbox', { name: 'Sourcing: 1 order' })).toBeVisible();
  const tailorPage = await openPhone();
  await signIn(tailorPage, tailor);
  await tailorPage.getByRole('tab', { name: 'Tasks' }).click();
  await tailorPage.getByRole('radio', { name: 'Unassigned' }).click();

  await getButton(getTaskCard(tailorPage, 'Cutting · Blouse · #1'), 'Start').click();

  await expect(page.getByRole('checkbox', { name: 'Cutting: 1 order' })).toBeVisible({
    timeout: LIVE_UPDATE_TIMEOUT_MS,
  });
  await getButton(page, /^Blouse.*Started · Imran Shaikh$/).click();
  await expect(page.getByText('Ananya Rao · In production')).toBeVisible();
  expect(await owner.get<Order>(`/orders/${order.id}`)).toMatchObject({ status: 'in_production' });
});

test('a tailor marks an unstarted task done in 2 taps from Home', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const tailor = await owner.addMember('tailor');
  const order = await owner.createConfirmedOrder(await owner.createClient());
  const task = await owner.getTask(order, 'stitching');
  await owner.patch(`/tasks/${task.id}`, { assigneeId: tailor.member.id });
  await signIn(page, tailor);

  await page.getByRole('tab', { name: 'Tasks' }).click();
  await getButton(page, 'Mark done').click();

  await expect(getButton(page, 'Undo')).toBeVisible();
  await expect.poll(() => owner.getTask(order, 'stitching')).toMatchObject({ status: 'done' });
});

test('an order shared with a tailor reaches his inbox and opens from it', async ({ api, page, openPhone }) => {
  const owner = await api.createBoutique();
  const tailor = await owner.addMember('tailor', 'Imran Shaikh');
  const client = await owner.createClient();
  const { id: measurementSetId } = await owner.createMeasurementSet(client);
  const order = await owner.createConfirmedOrder(client, { measurementSetId, designNotes: 'Boat neck' });
  await owner.addSketch(order);
  const tailorPage = await openPhone();
  await signIn(tailorPage, tailor);
  await tailorPage.getByRole('tab', { name: 'Tasks' }).click();
  await signIn(page, owner);
  await page.goto(`/orders/${order.id}`);

  await getButton(page, 'Share with tailor').click();
  await expect(page.getByRole('radio', { name: 'Imran Shaikh' })).toBeChecked();
  await getButton(page, 'Share').click();

  const message = expect.stringMatching(
    /^Blouse · #1\nDue .+\n\nMeasurements \(inches\)\nBust: 36\nWaist: 30\n\nDesign notes\nBoat neck$/,
  );
  await expect.poll(() => listShares(page)).toEqual([{ kind: 'text', hasImage: true, message }]);
  await expect
    .poll(() => page.evaluate(() => window.taankaDev.pushMessages))
    .toMatchObject([{ userId: tailor.member.userId, data: { orderId: order.id } }]);
  await expect
    .poll(() => tailorPage.evaluate(() => window.taankaDev.notifications))
    .toMatchObject([{ title: 'Blouse · #1', data: { orderId: order.id } }]);
  await getButton(tailorPage, 'Inbox, 1 unread').click();
  await getButton(tailorPage, /Meera shared this order with you/).click();
  await expect(tailorPage.getByRole('heading', { name: 'Order #1' })).toBeVisible();
  await expect.poll(() => tailor.list('/notifications')).toMatchObject([{ readAt: expect.any(String) }]);
});

test('an alteration returns a ready order to production with a note for the tailor', async ({
  api,
  page,
  openPhone,
}) => {
  const owner = await api.createBoutique();
  const tailor = await owner.addMember('tailor');
  const order = await owner.createConfirmedOrder(await owner.createClient());
  for (const stage of ['stitching', 'finishing'] as const) {
    await tailor.post(`/tasks/${(await owner.getTask(order, stage)).id}/complete`);
  }
  await signIn(page, owner);
  await page.goto(`/orders/${order.id}`);
  await expect(getVisibleText(page, 'Ready')).toBeVisible();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Alteration').click();
  await getTextbox(page, 'Note for the tailor').fill('The sleeve is tight');
  await getButton(page, 'Send for alteration').click();

  await expect(page.getByText('Sent for alteration')).toBeVisible();
  await expect(getVisibleText(page, 'In production')).toBeVisible();
  const tailorPage = await openPhone();
  await signIn(tailorPage, tailor);
  await expect(getTaskCard(tailorPage, 'Stitching · Blouse · #1')).toContainText('The sleeve is tight');
});

test('a draft confirmed after the first sync reaches the tailor with its measurements and sketch', async ({
  api,
  page,
}) => {
  const owner = await api.createBoutique();
  const tailor = await owner.addMember('tailor');
  const client = await owner.createClient();
  const { id: measurementSetId } = await owner.createMeasurementSet(client);
  const draft = await owner.createOrder(client, { measurementSetId });
  await owner.addSketch(draft);
  await signIn(page, tailor);
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await page.getByRole('radio', { name: 'Unassigned' }).click();
  await expect(page.getByRole('heading', { name: 'Nothing unassigned' })).toBeVisible();

  await owner.post(`/orders/${draft.id}/confirm`);

  const orderButton = getButton(getTaskCard(page, 'Cutting · Blouse · #1'), /Blouse/);
  await expect(orderButton).toBeVisible();
  // The detail screen would fetch a measurement set that the sync had omitted.
  await page.route('**/measurement-sets/*', (route) => route.abort());
  await orderButton.click();
  await expect(page.getByRole('group', { name: /^Bust: 36/ })).toBeVisible();
  await expectSketchToLoad(page);
});
