import type { Page } from '@playwright/test';

import { API_URL, expect, getDemoLogin, signIn, test } from '../support';
import { captureScreen } from './capture';
import { keepPending, respondUnavailable } from './requestStates';
import { getButton, getVisibleText } from '../support/elements';

const REPORTS_URL = `${API_URL}/reports/**`;

async function openView(page: Page, name: string, expectedText: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
  await expect(getVisibleText(page, expectedText)).toBeVisible();
}

async function captureBothEnds(page: Page, name: string): Promise<void> {
  await captureScreen(page, name);
  await getVisibleText(page, /^Updated /).scrollIntoViewIfNeeded();
  await captureScreen(page, `${name}-end`);
}

test('reports', async ({ page }) => {
  await signIn(page, getDemoLogin('accountant'));
  await page.getByRole('tab', { name: 'Reports' }).click();
  await openView(page, 'Last month', 'By day');
  await captureBothEnds(page, 'reports-sales-daily');
  await openView(page, '6 months', 'By month');
  await captureScreen(page, 'reports-sales-monthly');
  await openView(page, 'Pending', 'By client');
  await captureBothEnds(page, 'reports-pending');
  await openView(page, 'Purchases', 'By vendor');
  await captureScreen(page, 'reports-purchases');
  await openView(page, 'Production', 'Orders per stage');
  await captureBothEnds(page, 'reports-production');

  await getButton(page, 'Choose dates').click();
  await captureScreen(page, 'reports-dates');
  await getButton(page, 'Close').click();
  await getButton(page, 'Export').click();
  await captureScreen(page, 'reports-export');
  await page.context().setOffline(true);
  await captureScreen(page, 'reports-export-offline');
  await getButton(page, 'Close').click();
  await openView(page, 'Sales', 'By month');
  await captureScreen(page, 'reports-offline');
});

test('reports without data', async ({ api, page }) => {
  await signIn(page, await (await api.createBoutique()).addMember('accountant'));
  await page.getByRole('tab', { name: 'Reports' }).click();
  await openView(page, 'Sales', 'No sales on these dates');
  await captureScreen(page, 'reports-sales-empty');
  await openView(page, 'Pending', 'Nothing pending');
  await captureScreen(page, 'reports-pending-empty');
  await openView(page, 'Purchases', 'No purchases on these dates');
  await captureScreen(page, 'reports-purchases-empty');

  await page.route(REPORTS_URL, respondUnavailable);
  await openView(page, 'Production', 'Retry');
  await captureScreen(page, 'reports-error');
  await page.route(REPORTS_URL, keepPending);
  await page.getByRole('radio', { name: 'Today' }).click();
  await captureScreen(page, 'reports-loading');
});
