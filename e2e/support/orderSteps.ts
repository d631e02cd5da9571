import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, getTextbox } from './elements';

/** Opens the first card of the Orders tab's current filter that contains `text`. */
export async function openOrder(page: Page, text: string): Promise<void> {
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(page.getByRole('radiogroup', { name: 'Filter orders' })).toBeVisible();
  await page.getByRole('button', { name: text }).first().click();
  await expect(page.getByRole('heading', { name: 'Measurements' })).toBeVisible();
}

export async function chooseMenuAction(page: Page, name: RegExp): Promise<void> {
  await getButton(page, 'More actions').click();
  await getButton(page.getByRole('dialog'), name).click();
}

export function getDeadlineTile(page: Page): Locator {
  return page.getByRole('radiogroup', { name: 'Deadline' }).getByRole('radio').first();
}

export async function addSketch(page: Page): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Gallery').click();
  await (await fileChooser).setFiles('assets/logo.png');
  await expect(getButton(page, 'Sketch 1 of 1')).toBeVisible();
}

export async function expectSketchToLoad(page: Page): Promise<void> {
  const image = getButton(page, 'Sketch 1 of 1').locator('img');
  await expect.poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth)).toBeGreaterThan(0);
}

/** Presses a save button of the order form, and waits until the form closes, which is when its writes are queued. */
export async function saveOrder(page: Page, buttonName: string): Promise<void> {
  await getButton(page, buttonName).click();
  await expect(getButton(page, 'More actions')).toBeVisible();
}

/** Adds a "Blouse stitching" line to the order form. */
export async function addService(page: Page, price: string): Promise<void> {
  await getButton(page, 'Add service').click();
  await getTextbox(page, 'Service').fill('Blouse stitching');
  await getTextbox(page, 'Price').fill(price);
  await getButton(page, 'Add to order').click();
}

/** Changes the price of the order form's "Blouse stitching" line. */
export async function changePrice(page: Page, price: string): Promise<void> {
  await getButton(page, /^Blouse stitching.*×/).click();
  await getTextbox(page, 'Price').fill(price);
  await getButton(page, 'Done').click();
}
