import type { Page } from '@playwright/test';

import { getButton, getTextbox } from './elements';

/** Opens a client's profile from the Clients tab. */
export async function openClient(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByRole('button', { name: new RegExp(`^${name} \\d`) }).click();
}

/** Presses "New client" in the client list or the picker, and submits the form. */
export async function addClient(page: Page, name: string, phone: string): Promise<void> {
  await getButton(page, 'New client').click();
  await getTextbox(page, 'Name').fill(name);
  await getTextbox(page, 'Phone').fill(phone);
  await getButton(page, 'Save client').click();
}
