import { expect, getDemoLogin, signIn, test } from '../support';
import { captureScreen } from './capture';

test('client list', async ({ page }) => {
  await signIn(page, getDemoLogin('owner'));
  await page.getByRole('tab', { name: 'Clients' }).click();
  await expect(page.getByRole('button', { name: /Ananya Rao/ })).toBeVisible();
  await captureScreen(page, 'clients-list');
});
