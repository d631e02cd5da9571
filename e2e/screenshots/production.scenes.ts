import { API_URL, expect, getDemoLogin, getIndiaDate, signIn, test } from '../support';
import { captureScreen } from './capture';
import { getButton, getTextbox, getVisibleText } from '../support/elements';

test('production board', async ({ page }) => {
  await signIn(page, getDemoLogin('manager'));
  await page.goto('/production');
  await expect(page.getByRole('heading', { name: 'Sourcing' })).toBeVisible();
  await captureScreen(page, 'production-board');
  await getButton(page, 'Filter by assignee').click();
  await captureScreen(page, 'production-filter');
  await getButton(page, 'Imran Shaikh').click();
  await captureScreen(page, 'production-filtered');

  await getButton(page, /Imran Shaikh$/)
    .first()
    .click();
  await captureScreen(page, 'production-task');
  await getButton(page, 'Assign all stages').click();
  await captureScreen(page, 'production-assign-all');

  await page.goto('/tasks?filter=today');
  await expect(getButton(page, 'Mark done').first()).toBeVisible();
  await captureScreen(page, 'tasks-team');
});

test('tasks of a tailor', async ({ page }) => {
  await signIn(page, getDemoLogin('tailor'));
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await captureScreen(page, 'tasks-mine');
  await page.getByRole('radio', { name: 'Done' }).click();
  await captureScreen(page, 'tasks-done');
  await page.getByRole('radio', { name: 'Unassigned' }).click();
  await captureScreen(page, 'tasks-unassigned');

  await page.getByRole('radio', { name: 'Mine' }).click();
  await page.context().setOffline(true);
  await getButton(page, 'Start').first().click();
  await expect(getButton(page, /Pending sync/)).toBeVisible();
  await captureScreen(page, 'tasks-offline');
});

test('empty production screens', async ({ api, page }) => {
  await signIn(page, await api.createBoutique());
  for (const [name, heading] of [
    ['production', 'Nothing in production'],
    ['tasks', 'Nothing to do'],
    ['inbox', 'No messages yet'],
  ]) {
    await page.goto(`/${name}`);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScreen(page, `${name}-empty`);
  }
});

test('an alteration, from the counter to the tailor', async ({ api, page, openPhone }) => {
  const owner = await api.createBoutique();
  const tailor = await owner.addMember('tailor', 'Imran Shaikh');
  const client = await owner.createClient({ name: 'Lakshmi Narayanan Venkatasubramanian' });
  const order = await owner.createConfirmedOrder(client, {
    garmentType: 'Zardozi bridal blouse with a boat neck',
    deadline: getIndiaDate(5),
    designNotes: 'Elbow sleeves, hooks at the back.',
    measurementSetId: (await owner.createMeasurementSet(client)).id,
  });
  await owner.addSketch(order);
  await tailor.post(`/tasks/${(await owner.getTask(order, 'stitching')).id}/complete`);
  await signIn(page, owner);
  await page.goto(`/orders/${order.id}`);

  await getButton(page, /^Stitching: Done/).click();
  await captureScreen(page, 'production-task-done');
  await getButton(page, 'Reopen with a note').click();
  await getTextbox(page, 'Note for the tailor').fill('The sleeve is tight. Let it out by ½ inch.');
  await captureScreen(page, 'production-alteration');
  await getButton(page, 'Send for alteration').click();
  await expect(getVisibleText(page, 'Sent for alteration')).toBeVisible();
  await page.goto(`/orders/${order.id}`);
  await getButton(page, 'Share with tailor').click();
  await captureScreen(page, 'share-with-tailor');
  await getButton(page, 'Share').click();
  await expect(getVisibleText(page, 'Sent to Imran’s inbox')).toBeVisible();
  await page.goto('/production');
  await expect(getButton(page, /^Zardozi/)).toBeVisible();
  await captureScreen(page, 'production-long-names');

  const tailorPage = await openPhone();
  await signIn(tailorPage, tailor);
  await getButton(tailorPage, 'Inbox, 1 unread').click();
  await captureScreen(tailorPage, 'inbox');
  await tailorPage.goto('/tasks');
  await tailorPage.route(`${API_URL}/tasks/*/start`, (route) =>
    route.fulfill({ status: 409, json: { code: 'invalid_status', message: 'the order is closed' } }),
  );
  await getButton(tailorPage, 'Start').click();
  await expect(getButton(tailorPage, 'Fix or discard')).toBeVisible();
  await captureScreen(tailorPage, 'tasks-failed-write');
});
