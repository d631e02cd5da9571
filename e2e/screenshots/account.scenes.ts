import { buildUniqueEmail, expect, getDemoLogin, signIn, test } from '../support';
import { captureScreen } from './capture';
import { openAuthScreen, openFromMore } from '../support/accountSteps';
import { getButton, getVisibleText } from '../support/elements';
import { fillFields } from '../support/forms';
import { takePaymentOffline } from '../support/paymentSteps';

test('sign-in, sign-up and password reset', async ({ page }) => {
  await openAuthScreen(page, 'Create a boutique');
  await captureScreen(page, 'sign-up');
  await captureScreen(page, 'sign-up-end', getButton(page, 'Create boutique'));
  await getButton(page, 'Create boutique').click();
  await captureScreen(page, 'sign-up-invalid');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'sign-in');
  await getButton(page, 'I have an invite').click();
  await captureScreen(page, 'join');
  await getButton(page, 'Back').click();

  await fillFields(page, { Email: buildUniqueEmail('unknown'), Password: 'not-the-password' });
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await captureScreen(page, 'sign-in-refused');
  await getButton(page, 'Forgot password?').click();
  await captureScreen(page, 'forgot-password');
  await getButton(page, 'Send code').click();
  await expect(getVisibleText(page, 'Check your email')).toBeVisible();
  await captureScreen(page, 'reset-password');
});

test('a user without a boutique', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const frontDesk = await owner.addMember('frontdesk', 'Lata Iyer');
  await owner.createConfirmedOrder(await owner.createClient());
  await signIn(page, frontDesk);
  await takePaymentOffline(page, '750');
  await owner.delete(`/members/${frontDesk.member.id}`);
  await page.context().setOffline(false);
  await expect(getButton(page, 'Erase and continue')).toBeVisible();
  await captureScreen(page, 'orphaned-changes');

  await getButton(page, 'Erase and continue').click();
  await getButton(page, 'Erase').click();
  await expect(getVisibleText(page, 'Hello, Lata')).toBeVisible();
  await captureScreen(page, 'welcome');
  await getButton(page, /^I have an invite/).click();
  await captureScreen(page, 'welcome-join');
  await getButton(page, 'Close').click();
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'delete-account');
  await getButton(page, 'Close').click();
  await getButton(page, /^Create a boutique/).click();
  await captureScreen(page, 'create-boutique');
});

test('more and settings', async ({ page }) => {
  await signIn(page, getDemoLogin('owner'));
  await page.getByRole('tab', { name: 'More' }).click();
  await captureScreen(page, 'more');
  await captureScreen(page, 'more-end', getButton(page, /^Vendors/));
  await getButton(page, /^Settings/).click();
  await captureScreen(page, 'settings');

  for (const [rowName, name, exitName] of [
    [/^Boutique details/, 'settings-boutique', 'Back'],
    [/^Reminders/, 'settings-reminders', 'Back'],
    [/^Change password/, 'settings-password', 'Close'],
    [/^Delete account/, 'delete-account-last-owner', 'Close'],
    [/^Delete boutique/, 'delete-boutique', 'Back'],
  ] as const) {
    await getButton(page, rowName).click();
    await captureScreen(page, name);
    await getButton(page, exitName).click();
  }
  await captureScreen(page, 'settings-end', getButton(page, /^Delete boutique/));

  await getButton(page, /^Invoicing/).click();
  await captureScreen(page, 'settings-invoicing');
  await getButton(page, /^Next invoice number/).click();
  await captureScreen(page, 'settings-next-number');
  await getButton(page, 'Close').click();
  await page.context().setOffline(true);
  await captureScreen(page, 'settings-offline');
});

test('team', async ({ page }) => {
  await signIn(page, getDemoLogin('owner'));
  await openFromMore(page, /^Team/);
  await captureScreen(page, 'team');
  await getButton(page, /^Farida Ansari/).click();
  await captureScreen(page, 'team-member');
  await getButton(page, 'Change role').click();
  await page.getByRole('radio', { name: /^Owner/ }).click();
  await captureScreen(page, 'team-change-role');
  await getButton(page, 'Close').click();
  await getButton(page, 'Remove').click();
  await captureScreen(page, 'team-remove');
  await getButton(page, 'Cancel').click();
  await page.context().setOffline(true);
  await captureScreen(page, 'team-member-offline');
});

test('a new team', async ({ api, page }) => {
  const owner = await api.createBoutique();
  await signIn(page, owner);
  await openFromMore(page, /^Team/);
  await captureScreen(page, 'team-empty');
  const tailor = await owner.addMember('tailor', 'Mohammed Abdul Rahman Qureshi');
  await owner.createAppointment(await owner.createClient(), { staffId: tailor.member.id });
  await owner.delete(`/members/${tailor.member.id}`);

  await getButton(page, 'Invite').click();
  await fillFields(page, { 'Their email': buildUniqueEmail('lata.venkatasubramanian') });
  await page.getByRole('radio', { name: /^Front desk/ }).click();
  await captureScreen(page, 'team-invite');
  await getButton(page, 'Send invite').click();
  await expect(getButton(page, 'Share code')).toBeVisible();
  await captureScreen(page, 'team-invite-sent');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'team-reassign');
  await getButton(page, /^Mohammed/).click();
  await captureScreen(page, 'team-former-member');
});
