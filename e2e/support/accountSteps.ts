import { expect, type Page } from '@playwright/test';

import { getButton, getVisibleText } from './elements';
import { fillFields } from './forms';

export const NEW_PASSWORD = 'silk-and-zari-border';

/** Loads the app and presses a button of the sign-in screen. */
export async function openAuthScreen(page: Page, buttonName: string): Promise<void> {
  await page.goto('/');
  await getButton(page, buttonName).click({ timeout: 60_000 });
}

export async function openFromMore(page: Page, rowName: RegExp): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, rowName).click();
}

/** Returns the invite code or reset code of an email. */
export function extractCode(mailBody: string): string {
  return /: ([A-Z\d]{6,8})$/m.exec(mailBody)?.[1] ?? '';
}

/** Returns every value of the phone's record cache as one string. */
export function readStoredCache(page: Page): Promise<string> {
  return page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const openRequest = indexedDB.open('taanka-cache');
        openRequest.onsuccess = () => {
          const request = openRequest.result.transaction('entries').objectStore('entries').getAll();
          request.onsuccess = () => resolve(request.result.join());
        };
      }),
  );
}

/** Goes offline and queues a payment from the default client. */
export async function recordPaymentOffline(page: Page, amount: string): Promise<void> {
  await page.getByRole('tab', { name: 'Clients' }).click();
  await getButton(page, /Ananya Rao/).click();
  await page.context().setOffline(true);
  await getButton(page, 'Take payment').click();
  await fillFields(page, { Amount: amount });
  await getButton(page, 'Save payment').click();
  await expect(getVisibleText(page, /1 change will sync later/)).toBeVisible();
}
