import type { Locator, Page } from '@playwright/test';
import path from 'node:path';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const LARGE_TEXT_SCALE = 1.3;
const MAX_SCREENSHOT_ATTEMPTS = 10;

// The last variant is the default one, so the page is left as it was found.
const VARIANTS = [
  { suffix: '320-dark', width: 320, height: 640, colorScheme: 'dark' },
  { suffix: '320-light', width: 320, height: 640, colorScheme: 'light' },
  { suffix: '390-dark', width: 390, height: 844, colorScheme: 'dark' },
  { suffix: '390-light', width: 390, height: 844, colorScheme: 'light' },
] as const;

/**
 * Writes screenshots/<name>.<variant>.png at both widths in both themes, and once with 130% text. Each variant
 * first scrolls to `scrollTarget`, since its position depends on the layout.
 */
export async function captureScreen(page: Page, name: string, scrollTarget?: Locator): Promise<void> {
  const scrollToTarget = () => scrollTarget?.evaluate((element) => element.scrollIntoView());
  for (const { suffix, width, height, colorScheme } of VARIANTS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await scrollToTarget();
    await saveScreenshot(page, `${name}.${suffix}`);
  }
  await page.evaluate(scaleText, LARGE_TEXT_SCALE);
  await scrollToTarget();
  await saveScreenshot(page, `${name}.390-text130`);
  await page.evaluate(scaleText, 1 / LARGE_TEXT_SCALE);
}

/** Saves until two consecutive screenshots are equal. A continuous animation never is, so the last attempt is kept. */
async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  const options = { path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`), animations: 'disabled' } as const;
  let previous = await page.screenshot(options);
  for (let attempt = 0; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
    const current = await page.screenshot(options);
    if (current.equals(previous)) return;
    previous = current;
  }
}

/** Runs in the page. It stands in for the phone's text size setting, but ignores `maxFontSizeMultiplier`. */
function scaleText(scale: number): void {
  const sizes = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span')]
    .map((element) => ({ element, style: getComputedStyle(element) }))
    .filter(({ style }) => !style.fontFamily.includes('ionicons'))
    .map(({ element, style }) => ({ element, fontSize: style.fontSize, lineHeight: style.lineHeight }));
  for (const { element, fontSize, lineHeight } of sizes) {
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}
