import type { Payment } from '@/types';

import { expect, NEW_PASSWORD, signIn, signInWithoutReload, test, TEST_PASSWORD } from './support';
import { readStorage } from './support/device';
import { getButton, getVisibleText } from './support/elements';
import { takePaymentOffline } from './support/paymentSteps';

test('a removed member sees her unsent payment before it is erased', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const frontDesk = await owner.addMember('frontdesk', 'Lata Iyer');
  await owner.createConfirmedOrder(await owner.createClient());
  await signIn(page, frontDesk);
  await takePaymentOffline(page, '750');

  await owner.delete(`/members/${frontDesk.member.id}`);
  await page.context().setOffline(false);

  await expect(page.getByText('Some changes never synced')).toBeVisible();
  await expect(getVisibleText(page, /^Payment of ₹750/)).toBeVisible();
  await getButton(page, 'Erase and continue').click();
  await getButton(page, 'Erase').click();
  await expect(page.getByText('Hello, Lata')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Hello, Lata')).toBeVisible();
  expect(await owner.list<Payment>('/payments')).toEqual([]);
});

test('a removed member who has joined elsewhere sees her unsent payment first', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const frontDesk = await owner.addMember('frontdesk');
  await owner.createConfirmedOrder(await owner.createClient());
  await signIn(page, frontDesk);
  await takePaymentOffline(page, '750');

  await owner.delete(`/members/${frontDesk.member.id}`);
  await frontDesk.post('/me/membership', { boutique: { name: 'Lata Designs', stateCode: '29', invoicePrefix: 'LD' } });
  await page.context().setOffline(false);

  await expect(page.getByText('Some changes never synced')).toBeVisible();
  await expect(getVisibleText(page, /^Payment of ₹750/)).toBeVisible();
  await getButton(page, 'Erase and continue').click();
  await getButton(page, 'Erase').click();
  await expect(page.getByRole('heading', { name: 'Lata Designs' })).toBeVisible();
});

test('an unsent write is hidden from the next user and sent when its author returns', async ({ api, page }) => {
  const firstUser = await api.createBoutique({ name: 'First Boutique' });
  const secondUser = await api.createBoutique({ name: 'Second Boutique' });
  await firstUser.createConfirmedOrder(await firstUser.createClient());
  await signIn(page, firstUser);
  await takePaymentOffline(page, '750');
  // A password change ends the user's other sessions.
  await firstUser.post('/me/password', { currentPassword: TEST_PASSWORD, password: NEW_PASSWORD });
  await page.context().setOffline(false);
  await expect(page.getByText('Please sign in again')).toBeVisible();

  await signInWithoutReload(page, secondUser);
  await page.getByRole('tab', { name: 'Clients' }).click();
  await expect(page.getByText('No clients yet')).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(getButton(page, /^Unsent changes/)).toContainText('Everything has synced');
  await expect(page.getByText(/First Boutique|Ananya|₹750/)).toHaveCount(0);
  expect(await readStorage(page, 'cache')).not.toContain('Ananya');
  await getButton(page, /^Settings/).click();
  await getButton(page, /^Sign out/).click();
  expect(await firstUser.list<Payment>('/payments')).toEqual([]);

  await signInWithoutReload(page, { email: firstUser.email, password: NEW_PASSWORD });
  await expect.poll(() => firstUser.list<Payment>('/payments')).toMatchObject([{ amount: '750.00' }]);
});
