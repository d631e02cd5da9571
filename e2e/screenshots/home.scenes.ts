import { expect, getDemoLogin, signIn, test } from '../support';
import { captureScreen } from './capture';
import { getButton, getTextbox, getVisibleText } from '../support/elements';

for (const role of ['owner', 'manager', 'frontdesk', 'accountant', 'tailor'] as const) {
  test(`Home of the ${role}`, async ({ page }) => {
    await signIn(page, getDemoLogin(role));
    await captureScreen(page, `home-${role}`);
    await page.getByRole('button').last().scrollIntoViewIfNeeded();
    await captureScreen(page, `home-${role}-end`);
  });
}

test('Home of a new boutique', async ({ page, api }) => {
  await signIn(page, await api.createBoutique());
  await captureScreen(page, 'home-new-boutique');
});

test('search', async ({ page }) => {
  await signIn(page, getDemoLogin('manager'));
  await getButton(page, 'Search').click();
  await captureScreen(page, 'search-empty');
  const searchField = getTextbox(page, 'Client, order or invoice');
  await searchField.fill('ananya');
  await expect(getButton(page, /^Ananya Rao \d/)).toBeVisible();
  await captureScreen(page, 'search-name');
  await searchField.fill('12');
  await expect(getButton(page, /#12/)).toBeVisible();
  await captureScreen(page, 'search-number');
  await searchField.fill('zzz');
  await expect(getVisibleText(page, 'No matches')).toBeVisible();
  await captureScreen(page, 'search-no-matches');
  await page.context().setOffline(true);
  await searchField.fill('#9999');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'search-offline');
});

test('no access and not found', async ({ page }) => {
  await signIn(page, getDemoLogin('tailor'));
  await page.goto('/clients/new');
  await expect(getVisibleText(page, 'Not part of your role')).toBeVisible();
  await captureScreen(page, 'no-access');
  await page.goto('/unknown-route');
  await expect(getVisibleText(page, 'Nothing here')).toBeVisible();
  await captureScreen(page, 'not-found');
});
