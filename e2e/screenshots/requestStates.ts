import { expect, type Page, type Route } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { API_URL } from '../support';
import { captureScreen } from './capture';
import { getButton } from '../support/elements';

export function respondUnavailable(route: Route): Promise<void> {
  return route.fulfill({ status: 503, json: { code: 'server_error', message: 'unavailable' } });
}

/** A route handler that never answers. */
export function keepPending(): void {}

/** Captures <name>-loading and <name>-error on the screen of an uncached record of /<name>s. */
export async function captureLoadingAndError(
  page: Page,
  name: 'appointment' | 'client' | 'invoice' | 'order',
  failRequest = (route: Route) => route.abort(),
): Promise<void> {
  const recordPath = `/${name}s/${randomUUID()}`;
  await page.route(`${API_URL}${recordPath}`, keepPending);
  await page.goto(recordPath);
  await expect(page.getByRole('heading', { name: new RegExp(`^${name}$`, 'i') })).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  await page.route(`${API_URL}${recordPath}`, failRequest);
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, `${name}-error`);
}
