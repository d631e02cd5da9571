import type { Member } from '@/types';

import { buildUniqueEmail, expect, signIn, test, TEST_PASSWORD } from './support';
import { openAuthScreen, openFromMore } from './support/accountSteps';
import { readStorage } from './support/device';
import { getButton, getVisibleText } from './support/elements';
import { fillFields } from './support/forms';

test('an invited tailor joins with the emailed code and gets a tailor’s tabs', async ({ api, page, openPhone }) => {
  const email = buildUniqueEmail('tailor');
  await signIn(page, await api.createBoutique());
  await openFromMore(page, /^Team/);
  await getButton(page, 'Invite').click();
  await fillFields(page, { 'Their email': email });
  await page.getByRole('radio', { name: /^Tailor/ }).click();
  await getButton(page, 'Send invite').click();
  const code = await api.waitForCode(email);
  await expect(page.getByText(code, { exact: true })).toBeVisible();

  const tailorPage = await openPhone();
  await openAuthScreen(tailorPage, 'I have an invite');
  await fillFields(tailorPage, {
    'Invite code': code.toLowerCase(),
    'Your name': 'Farida Sheikh',
    Email: email,
    Password: TEST_PASSWORD,
  });
  await getButton(tailorPage, 'Join boutique').click();

  await expect(tailorPage.getByRole('tab')).toHaveText([/Home/, /Tasks/, /Calendar/, /More/]);
  await page.reload();
  await expect(getButton(page, /^Farida Sheikh/)).toContainText('Tailor');
  await expect(page.getByText('Pending invites')).toBeHidden();
});

test('a manager demoted to tailor loses access and prices on the next sync', async ({ api, page, openPhone }) => {
  const owner = await api.createBoutique();
  const manager = await owner.addMember('manager', 'Lata Iyer');
  await owner.createConfirmedOrder(await owner.createClient());
  await signIn(page, manager);
  await expect(getButton(page, 'Unpaid balance: ₹1,050')).toBeVisible();
  await expect.poll(() => readStorage(page, 'cache')).toContain('1050.00');
  await getButton(page, 'Invoices').click();
  await page.context().setOffline(true);

  const ownerPage = await openPhone();
  await signIn(ownerPage, owner);
  await openFromMore(ownerPage, /^Team/);
  await getButton(ownerPage, /^Lata Iyer/).click();
  await getButton(ownerPage, 'Change role').click();
  await ownerPage.getByRole('radio', { name: /^Tailor/ }).click();
  await getButton(ownerPage, 'Save role').click();
  await expect(ownerPage.getByText('Role changed to Tailor')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Not part of your role')).toBeVisible();
  await getButton(page, 'Go back').click();
  await expect(page.getByRole('tab', { name: 'Tasks' })).toBeVisible();
  await expect(page.getByText('₹')).toHaveCount(0);
  await expect.poll(() => readStorage(page, 'cache')).not.toMatch(/1050\.00|9845022314/);
});

test('the owner who removes a member is shown the appointments to reassign', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const tailor = await owner.addMember('tailor', 'Farida Sheikh');
  const appointment = await owner.createAppointment(await owner.createClient(), { staffId: tailor.member.id });
  await signIn(page, owner);
  await openFromMore(page, /^Team/);
  await getButton(page, /^Farida Sheikh/).click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Remove from team').click();

  await expect(getVisibleText(page, '1 appointment to reassign')).toBeVisible();
  expect((await owner.get<Member>(`/members/${tailor.member.id}`)).active).toBe(false);
  await getButton(page, /Ananya Rao/).click();
  await expect(page).toHaveURL(`/appointments/${appointment.id}`);
});
