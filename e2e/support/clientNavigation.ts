import type { Page } from '@playwright/test';

import { getButton, getTextbox } from './elements';

/** Opens the search from Home and types `query`. */
export async function searchFromHome(page: Page, query: string): Promise<void> {
  await getButton(page, 'Search').click();
  await getTextbox(page, 'Client, order or invoice').fill(query);
}

/** Opens a client's profile from the Clients tab. */
export async function openClient(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByRole('button', { name: new RegExp(`^${name} \\d`) }).click();
}
