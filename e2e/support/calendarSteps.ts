import type { Page } from '@playwright/test';

import { getButton } from './elements';
import { pickValue } from './forms';

export async function openCalendar(page: Page, date: string): Promise<void> {
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await pickValue(page, 'Go to date', 'Date', date);
}

/** Sets the client of the open booking sheet. */
export async function chooseClient(page: Page, name: string): Promise<void> {
  await getButton(page, /^Client:/).click();
  await page.getByRole('dialog', { name: 'Choose a client' }).getByRole('button', { name }).click();
}
