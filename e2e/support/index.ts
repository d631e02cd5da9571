/* eslint-disable no-empty-pattern -- Playwright reads the dependencies of a fixture from this pattern */
import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import demoLogins from '@/dev/demoLogins.json';

import { Api } from './api';
import { waitUntilDateIsStable } from './dates';
import { configurePhone, type Credentials } from './phone';

export { expect };
export type { Account } from './account';
export { getIndiaDate, getIndiaDateTime } from './dates';
export { signIn, signInWithoutReload, submitSignInForm } from './phone';
export { API_URL } from './servers';
export { buildItemLine, buildLine, buildUniqueEmail, NEW_PASSWORD, TEST_GSTIN, TEST_PASSWORD } from './testData';

interface Fixtures {
  /** Keeps a test within one date, on which its records, the app's "today" and the server's must agree. */
  stableDate: void;
  api: Api;
  /** Uncaught errors and console errors of every phone. The test fails unless the array is empty at its end. */
  pageErrors: string[];
  /** Opens a page with its own storage and connectivity. */
  openPhone: () => Promise<Page>;
}

/** All tests share the demo boutique, so they only read it. A test that writes calls api.createBoutique(). */
export function getDemoLogin(accountKey: keyof typeof demoLogins.accounts): Credentials {
  return { email: demoLogins.accounts[accountKey].email, password: demoLogins.password };
}

export const test = baseTest.extend<Fixtures>({
  stableDate: [
    async ({}, provide, { timeout }) => {
      await waitUntilDateIsStable(timeout);
      await provide();
    },
    // With its own timeout, the wait does not count against the test's.
    { auto: true, timeout: 0 },
  ],

  api: ({ request }, provide) => provide(new Api(request)),

  pageErrors: async ({}, provide) => {
    const errors: string[] = [];
    await provide(errors);
    expect(errors, 'uncaught errors and console errors').toEqual([]);
  },

  context: async ({ context, pageErrors }, provide) => {
    await configurePhone(context, pageErrors);
    await provide(context);
  },

  openPhone: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await configurePhone(context, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
