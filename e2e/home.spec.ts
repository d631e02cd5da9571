import { expect, getIndiaDate, signIn, test } from './support';

test('each figure on Home opens the list that it counts', async ({ page, api }) => {
  const owner = await api.createBoutique();
  const client = await owner.createClient();
  const order = await owner.createConfirmedOrder(client, { garmentType: 'Anarkali', deadline: getIndiaDate(60) });
  await owner.recordPayment(order, '500');
  await owner.patch(`/tasks/${(await owner.getTask(order, 'cutting')).id}`, { dueDate: getIndiaDate() });
  await owner.createItem({ name: 'Zari border', openingQty: '1', lowStockAt: '2' });
  await owner.createItem({ name: 'Cotton lining' });
  await signIn(page, owner);
  const openFigure = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const homeTab = page.getByRole('tab', { name: 'Home' });

  await openFigure('Unpaid balance: ₹550');
  await expect(page.getByRole('radio', { name: /^Unpaid/ })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Anarkali' })).toContainText('₹550 due');

  await homeTab.click();
  await openFigure('Overdue orders: 0');
  await expect(page.getByRole('radio', { name: /^Late/ })).toBeChecked();

  await homeTab.click();
  await openFigure('Tasks due today: 1');
  await expect(page.getByRole('group', { name: 'Anarkali' })).toHaveAccessibleName('Cutting · Anarkali · #1');

  await page.getByRole('button', { name: 'Back' }).click();
  await openFigure('Low on stock: 1');
  await expect(page.getByRole('button', { name: 'Zari border' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cotton lining' })).toHaveCount(0);
});
