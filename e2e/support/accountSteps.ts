import type { Page } from '@playwright/test';

import { getButton } from './elements';
import { FIRST_RENDER_TIMEOUT_MS } from './phone';

/** Loads the app and presses a button of the sign-in screen. */
export async function openAuthScreen(page: Page, buttonName: string): Promise<void> {
  await page.goto('/');
  await getButton(page, buttonName).click({ timeout: FIRST_RENDER_TIMEOUT_MS });
}

export async function openFromMore(page: Page, rowName: RegExp): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, rowName).click();
}
