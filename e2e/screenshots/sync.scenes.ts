import { API_URL, expect, getDemoLogin, signIn, submitSignInForm, test } from '../support';
import { captureScreen } from './capture';
import { getButton, getVisibleText } from '../support/elements';
import { takePayment } from '../support/paymentSteps';

const SYNC_URL = `${API_URL}/sync*`;
const BUSY_RESPONSE = { status: 503, json: { code: 'database_busy', message: 'database is locked' } };

test('first sync', async ({ page }) => {
  await page.route(SYNC_URL, (route) => route.fulfill(BUSY_RESPONSE));
  await page.goto('/');
  await submitSignInForm(page, getDemoLogin('owner'));
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'first-sync-failure');

  // The demo fits one page, so its page is presented as the first of a larger snapshot, whose second never arrives.
  await page.route(SYNC_URL, async (route) => {
    if (!route.request().url().endsWith('since=')) return;
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), hasMore: true, snapshotSize: 2000 } });
  });
  await page.reload();
  await expect(getVisibleText(page, /^\d+%$/)).toBeVisible();
  await captureScreen(page, 'first-sync-progress');
});

test('unsent changes', async ({ page, api }) => {
  const owner = await api.createBoutique();
  const order = await owner.createConfirmedOrder(await owner.createClient());
  await signIn(page, owner);
  await page.context().setOffline(true);
  await takePayment(page, '800');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await captureScreen(page, 'home-offline');
  await getButton(page, 'See unsent changes').click();
  await captureScreen(page, 'unsent-pending');
  await getButton(page, 'Discard').click();
  await captureScreen(page, 'unsent-discard');
  await getButton(page, 'Keep it').click();

  await owner.recordPayment(order, '500');
  await page.context().setOffline(false);
  await expect(getButton(page, 'Fix')).toBeVisible();
  await captureScreen(page, 'unsent-failed');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'home-failed-write');
  await getButton(page, 'Fix or discard').click();
  await getButton(page, 'Discard').click();
  await getButton(page.getByRole('dialog'), 'Discard').click();
  await expect(getVisibleText(page, 'Everything is saved')).toBeVisible();
  await captureScreen(page, 'unsent-empty');
});

test('Home while the server answers with errors', async ({ page }) => {
  await signIn(page, getDemoLogin('manager'));
  await page.route(SYNC_URL, (route) => route.fulfill(BUSY_RESPONSE));
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(page.getByRole('status')).toContainText('The server has a problem');
  await captureScreen(page, 'home-sync-failure');
});

test('unreadable write queue', async ({ page, pageErrors }) => {
  await signIn(page, getDemoLogin('manager'));
  await page.addInitScript(() => {
    IDBObjectStore.prototype.getAll = () => {
      throw new DOMException('simulated read failure', 'UnknownError');
    };
  });
  await page.reload();
  await expect(getButton(page, 'Erase unsent changes')).toBeVisible();
  await captureScreen(page, 'unsent-unreadable');
  expect(pageErrors.splice(0)).toEqual([expect.stringContaining('simulated read failure')]);
});
