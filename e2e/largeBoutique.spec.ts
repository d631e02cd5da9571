import type { Page } from '@playwright/test';

import { type Account, API_URL, expect, signIn, test } from './support';
import { openClient } from './support/clientSteps';
import { getButton, getTextbox } from './support/elements';

const CLIENT_COUNT = 5000;

/** Creates "Client 0001" to "Client 4999", and Zoya Khan, who sorts last. */
async function createClients(owner: Account): Promise<void> {
  const clients = Array.from({ length: CLIENT_COUNT - 1 }, (_, index) => {
    const number = String(index + 1).padStart(4, '0');
    return { name: `Client ${number}`, phone: `+91980000${number}` };
  });
  await owner.post('/dev/clients', { clients: [...clients, { name: 'Zoya Khan', phone: '+919845022314' }] });
}

function getClientRows(page: Page) {
  return page.getByRole('button', { name: /\d{5} \d{5}/ });
}

test.describe('with 5,000 clients', () => {
  test.beforeEach(async ({ api, page }) => {
    const owner = await api.createBoutique();
    await createClients(owner);
    await signIn(page, owner);
    await page.getByRole('tab', { name: 'Clients' }).click();
    await expect(page.getByText('5,000 clients')).toBeVisible();
  });

  test('the list scrolls to the last client without rendering every row', async ({ page }) => {
    await getButton(page, /^Client 0001/).hover();

    // The list's height is an estimate until its last rows are measured, so one scroll can stop short.
    await expect(async () => {
      await page.mouse.wheel(0, 1_000_000);
      await expect(getButton(page, /^Zoya Khan/)).toBeInViewport({ timeout: 1000 });
    }).toPass({ timeout: 30_000 });

    expect(await getClientRows(page).count()).toBeLessThan(100);
  });

  test('search follows each keystroke without a request', async ({ page }) => {
    const requestPaths: string[] = [];
    page.on('request', (request) => {
      if (request.url().startsWith(API_URL)) requestPaths.push(new URL(request.url()).pathname);
    });
    const searchField = getTextbox(page, 'Search by name or phone');

    await searchField.pressSequentially('client 499');
    await expect(getClientRows(page)).toHaveCount(15);
    await searchField.press('7');
    await expect(getClientRows(page)).toHaveText([/Client 4997/]);
    await searchField.press('7');
    await expect(page.getByText('No client has that name or number.')).toBeVisible();

    // The periodic sync is independent of typing.
    expect(requestPaths.filter((path) => path !== '/sync')).toEqual([]);
  });
});

test('cached lists and details open while no request completes', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const client = await owner.createClient({ name: 'Ananya Rao', preferences: 'Boat necks' });
  await owner.createConfirmedOrder(client, { designNotes: 'Piping on the sleeves' });
  await signIn(page, owner);
  // A handler that never answers leaves every later request pending.
  await page.route(`${API_URL}/**`, () => undefined);

  await page.getByRole('tab', { name: 'Orders' }).click();
  await getButton(page, /^Blouse Ananya Rao/).click();
  await expect(page.getByText('Piping on the sleeves')).toBeVisible();

  await getButton(page, 'Back').click();
  await openClient(page, 'Ananya Rao');
  await expect(page.getByText('Boat necks')).toBeVisible();
});
