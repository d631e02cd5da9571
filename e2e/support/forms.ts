import type { Page } from '@playwright/test';

import { getButton, getTextbox } from './elements';

/** Finds fields by label, because a password field has no textbox role. */
export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  }
}

/** Opens a date or time picker with the button `buttonName`, and enters `value` in its field `label`. */
export async function pickValue(page: Page, buttonName: string | RegExp, label: string, value: string): Promise<void> {
  await getButton(page, buttonName).click();
  await getTextbox(page, label).fill(value);
  await getButton(page, 'Done').click();
}

export async function pressButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await getButton(page, name).click();
}

/** Opens the form of the only failed write, from a screen that shows its notice. */
export function openCorrection(page: Page): Promise<void> {
  return pressButtons(page, 'Fix or discard', 'Fix');
}
