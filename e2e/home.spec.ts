import { expect, getDemoLogin, getIndiaDate, signIn, test } from './support';
import { getButton } from './support/elements';

test('each figure on Home opens the list that it counts', async ({ page, api }) => {
  const owner = await api.createBoutique();
  const client = await owner.createClient();
  const order = await owner.createConfirmedOrder(client, { garmentType: 'Anarkali', deadline: getIndiaDate(60) });
  await owner.recordPayment(order, '500');
  await owner.patch(`/tasks/${(await owner.getTask(order, 'cutting')).id}`, { dueDate: getIndiaDate() });
  await owner.createItem({ name: 'Zari border', openingQty: '1', lowStockAt: '2' });
  await owner.createItem({ name: 'Cotton lining' });
  await signIn(page, owner);
  const homeTab = page.getByRole('tab', { name: 'Home' });

  await getButton(page, 'Unpaid balance: ₹550').click();
  await expect(page.getByRole('radio', { name: /^Unpaid/ })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Anarkali' })).toContainText('₹550 due');

  await homeTab.click();
  await getButton(page, 'Overdue orders: 0').click();
  await expect(page.getByRole('radio', { name: /^Late/ })).toBeChecked();

  await homeTab.click();
  await getButton(page, 'Tasks due today: 1').click();
  await expect(page.getByRole('group', { name: 'Anarkali' })).toHaveAccessibleName('Cutting · Anarkali · #1');

  await getButton(page, 'Back').click();
  await getButton(page, 'Low on stock: 1').click();
  await expect(page.getByRole('button', { name: 'Zari border' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cotton lining' })).toHaveCount(0);
});

test('the unpaid balance on Home equals the total of today’s pending payments report', async ({ page }) => {
  await signIn(page, getDemoLogin('accountant'));
  const homeLabel = await getButton(page, /^Unpaid balance: ₹[1-9]/).getAttribute('aria-label');
  const homeAmount = homeLabel?.replace('Unpaid balance: ', '');

  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByRole('radio', { name: 'Pending' }).click();
  await page.getByRole('radio', { name: 'Today' }).click();

  await expect(page.getByLabel(/^Pending on /)).toHaveAttribute('aria-label', new RegExp(`: ${homeAmount}$`));
});
