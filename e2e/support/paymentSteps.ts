import { expect, type Page } from '@playwright/test';

import { openClient } from './clientSteps';
import { getButton, getTextbox, getVisibleText } from './elements';

/** Submits the open payment sheet. */
export async function savePayment(page: Page, amount: string): Promise<void> {
  await getTextbox(page, 'Amount').fill(amount);
  await getButton(page, 'Save payment').click();
}

/** Records a payment on the default client's profile, and waits until the sheet closes. */
export async function takePayment(page: Page, amount: string): Promise<void> {
  await openClient(page, 'Ananya Rao');
  await getButton(page, 'Take payment').click();
  await savePayment(page, amount);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Goes offline and queues a payment from the default client. */
export async function takePaymentOffline(page: Page, amount: string): Promise<void> {
  await page.context().setOffline(true);
  await takePayment(page, amount);
  await expect(getVisibleText(page, /1 change will sync later/)).toBeVisible();
}
