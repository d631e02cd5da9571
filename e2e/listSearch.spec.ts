import { expect, getDemoLogin, signIn, test } from './support';
import { getButton, getTextbox } from './support/elements';

test('a list survives a search that empties and refills it on every frame', async ({ page }) => {
  await signIn(page, getDemoLogin('manager'));
  await page.getByRole('tab', { name: 'Clients' }).click();

  // Playwright's own typing is too slow to change the rows between a layout and its event.
  await getTextbox(page, 'Search by name or phone').evaluate(async (field) => {
    field.focus();
    for (let frameIndex = 0; frameIndex < 60; frameIndex++) {
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      if (frameIndex % 2 === 0) document.execCommand('insertText', false, 'q');
      else document.execCommand('delete');
    }
  });

  await expect(getButton(page, /^Ananya Rao/)).toBeVisible();
});
