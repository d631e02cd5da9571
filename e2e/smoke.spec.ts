import { expect, getDemoLogin, signIn, test } from './support';

test('the demo owner signs in and sees the demo boutique', async ({ page }) => {
  await signIn(page, getDemoLogin('owner'));

  await expect(page.getByText('Saanjh Boutique').first()).toBeVisible();
});
