import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getTextbox(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Earlier screens of a stack and inactive tabs stay in the DOM, hidden. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

/** Closes the topmost sheet. */
export function closeSheet(page: Page): Promise<void> {
  return getButton(page.getByRole('dialog').last(), 'Close').last().click();
}
