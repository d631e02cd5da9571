import { expect, type BrowserContext, type Page } from '@playwright/test';

import { getButton, getTextbox } from './elements';
import { API_URL, USES_RUNNING_SERVERS } from './servers';

export interface Credentials {
  email: string;
  password: string;
}

/** The first render evaluates the whole bundle, which takes longer than an ordinary action. */
export const FIRST_RENDER_TIMEOUT_MS = 60_000;

// Chromium logs this for every 4xx response and every request made offline. A 500 is never expected.
const EXPECTED_REQUEST_FAILURE = /^Failed to load resource: (?!.*status of 500)/;

/** Points the context's pages at the test API and appends their uncaught errors and console errors to errors. */
export async function configurePhone(context: BrowserContext, errors: string[]): Promise<void> {
  await context.addInitScript((apiUrl) => Object.assign(window, { taankaApiUrl: apiUrl }), API_URL);
  if (USES_RUNNING_SERVERS) {
    // A handler that never connects to Metro keeps source edits from reloading the page during a test.
    await context.routeWebSocket(/\/(hot|message)(\?|$)/, () => undefined);
  }
  context.on('weberror', (webError) => errors.push(webError.error().stack ?? webError.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error' && !EXPECTED_REQUEST_FAILURE.test(message.text())) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
}

export async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await page.goto('/');
  await signInWithoutReload(page, credentials);
}

/** Signs in and waits for the first sync. The store keeps the state of the previous session. */
export async function signInWithoutReload(page: Page, credentials: Credentials): Promise<void> {
  await submitSignInForm(page, credentials);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

export async function submitSignInForm(page: Page, { email, password }: Credentials): Promise<void> {
  await getTextbox(page, 'Email').fill(email, { timeout: FIRST_RENDER_TIMEOUT_MS });
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
}
