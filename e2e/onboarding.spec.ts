import type { Schemas } from '@/types';

import { buildUniqueEmail, expect, NEW_PASSWORD, signIn, test, TEST_PASSWORD } from './support';
import { openAuthScreen } from './support/accountSteps';
import { getButton } from './support/elements';
import { fillFields } from './support/forms';

test('acceptance check 1: a new boutique has empty tiles and no clients', async ({ page }) => {
  await openAuthScreen(page, 'Create a boutique');
  await fillFields(page, {
    'Your name': 'Meera Kapoor',
    Email: buildUniqueEmail('owner'),
    Password: TEST_PASSWORD,
    'Boutique name': 'Rani Silk House',
  });
  await getButton(page, 'State: Choose').click();
  await fillFields(page, { Search: 'karn' });
  await getButton(page, 'Karnataka').click();
  await expect(page.getByText(/first invoice will be RSH\/\d\d-\d\d\/0001/)).toBeVisible();
  await getButton(page, 'Create boutique').click();

  const figures = ['Overdue orders: 0', 'Tasks due today: 0', 'Unpaid balance: ₹0', 'Low on stock: 0'];
  const tiles = [
    'Appointments',
    'Orders',
    'Invoices',
    'Inventory',
    'Production',
    'Purchases',
    'Clients',
    'Team',
    'Reports',
  ];
  for (const name of [...figures, ...tiles]) await expect(getButton(page, name)).toBeVisible();
  await page.getByRole('tab', { name: 'Clients' }).click();
  await expect(page.getByText('No clients yet')).toBeVisible();
});

test('a forgotten password is reset with the emailed code', async ({ api, page, openPhone }) => {
  const { email } = await api.createBoutique();
  await openAuthScreen(page, 'Forgot password?');
  await fillFields(page, { Email: email });
  await getButton(page, 'Send code').click();
  const code = await api.waitForCode(email, /Reset/);
  await fillFields(page, { Code: code, 'New password': NEW_PASSWORD });
  await getButton(page, 'Save and sign in').click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await signIn(await openPhone(), { email, password: NEW_PASSWORD });
});

test('a user without a boutique joins one from the welcome screen', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const tailor = await owner.addMember('tailor');
  await signIn(page, tailor);
  await owner.delete(`/members/${tailor.member.id}`);
  const { code } = await owner.post<Schemas['Invite']>('/invites', { email: tailor.email, role: 'accountant' });
  await page.reload();

  await getButton(page, /^I have an invite/).click();
  await fillFields(page, { 'Invite code': code });
  await getButton(page, 'Join boutique').click();

  await expect(page.getByRole('tab', { name: 'Invoices' })).toBeVisible();
});
