import type { Page } from '@playwright/test';

import type { Order, Payment } from '@/types';

import { buildLine, expect, signIn, test } from './support';
import { getButton, getTextbox, getVisibleText } from './support/elements';
import { openCorrection } from './support/forms';
import {
  addService,
  addSketch,
  changePrice,
  chooseMenuAction,
  getDeadlineTile,
  openOrder,
  saveOrder,
} from './support/orderSteps';

async function editPrice(page: Page, price: string) {
  await chooseMenuAction(page, /^Edit order/);
  await changePrice(page, price);
}

test('corrects a refused order and sends its held sketch, confirmation and advance once', async ({
  api,
  page,
  context,
}) => {
  const owner = await api.createBoutique();
  const deletedClient = await owner.createClient();
  const otherClient = await owner.createClient({ name: 'Kavya Patel', phone: '+919820012345' });
  await signIn(page, await owner.addMember('frontdesk'));
  await getButton(page, 'New order').click();
  await context.setOffline(true);
  await getButton(page, /Ananya Rao/).click();
  await getTextbox(page, 'Garment').fill('Blouse');
  await addSketch(page);
  await getDeadlineTile(page).click();
  await addService(page, '1000');
  await getTextbox(page, 'Advance').fill('500');
  await getButton(page, 'Confirm order').click();
  await editPrice(page, '1100');
  await saveOrder(page, 'Save changes');
  await owner.delete(`/clients/${deletedClient.id}`);
  await context.setOffline(false);

  await openCorrection(page);
  await getButton(page, /Kavya Patel/).click();
  await expect(getVisibleText(page, '₹500 paid · ₹600 balance')).toBeVisible();
  await changePrice(page, '1200');
  await getButton(page, 'Save changes').click();

  await expect(getButton(page, 'Discard')).toHaveCount(0);
  await expect.poll(() => owner.list<Payment>('/payments')).toMatchObject([{ amount: '500.00' }]);
  await expect
    .poll(() => owner.list<Order>('/orders'))
    .toMatchObject([
      { clientId: otherClient.id, status: 'confirmed', total: '1200.00', sketchUrls: [expect.any(String)] },
    ]);
});

test('corrects two stale edits together and sends their confirmation and advance once', async ({
  api,
  page,
  context,
}) => {
  const owner = await api.createBoutique();
  const order = await owner.createOrder(await owner.createClient());
  await signIn(page, await owner.addMember('frontdesk'));
  await openOrder(page, '#1');
  await context.setOffline(true);
  await editPrice(page, '1500');
  await getButton(page, 'Save draft').click();
  await editPrice(page, '1600');
  await getTextbox(page, 'Advance').fill('500');
  await saveOrder(page, 'Confirm order');
  await owner.patch(`/orders/${order.id}`, { lines: [buildLine({ unitPrice: '1200' })], baseVersion: 1 });
  await context.setOffline(false);
  await expect(getButton(page, 'Fix or discard')).toBeVisible();
  await expect(getVisibleText(page, 'Cash · advance')).toBeVisible();

  await openCorrection(page);
  await expect(page.getByRole('dialog', { name: 'Changed on another phone' })).toContainText('1 × ₹1,200');
  await getButton(page, 'Keep mine').click();
  await getButton(page, 'Save changes').click();

  await expect
    .poll(() => owner.list<Order>('/orders'))
    .toMatchObject([{ status: 'confirmed', lines: [{ unitPrice: '1600.00' }] }]);
  await expect.poll(() => owner.list<Payment>('/payments')).toMatchObject([{ amount: '500.00' }]);
});
