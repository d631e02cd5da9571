import type { Page } from '@playwright/test';

import { expect, getDemoLogin, signIn, test } from '../support';
import { captureScreen } from './capture';
import { captureLoadingAndError, respondUnavailable } from './requestStates';
import { closeSheet, getButton, getTextbox, getVisibleText } from '../support/elements';
import { savePayment } from '../support/paymentSteps';

async function openInvoices(page: Page): Promise<void> {
  await signIn(page, getDemoLogin('accountant'));
  await page.getByRole('tab', { name: 'Invoices' }).click();
  await expect(getButton(page, 'New invoice')).toBeVisible();
}

test('invoice list and issuing', async ({ page }) => {
  await openInvoices(page);
  await captureScreen(page, 'invoices-list');
  await getButton(page, /^Show (it|them)$/).click();
  await captureScreen(page, 'invoices-to-issue');
  await getButton(page, 'New invoice').click();
  await captureScreen(page, 'invoice-order-picker');
  await getButton(page, /Ananya Rao Bridal lehenga/).click();
  await captureScreen(page, 'invoice-issue');
  await captureScreen(page, 'invoice-issue-end', getVisibleText(page, /^Issuing locks/));
  await closeSheet(page);
  await page.getByRole('radio', { name: /^All/ }).click();
  await page.context().setOffline(true);
  await getTextbox(page, 'Search by number or client').fill('zzz');
  await expect(getButton(page, 'Connect to issue invoice')).toBeVisible();
  await captureScreen(page, 'invoices-no-matches-offline');
});

test('invoice and its payments', async ({ page }) => {
  await openInvoices(page);
  await getButton(page, /Kavya Patel.*₹550 due/).click();
  await expect(page.getByRole('img', { name: /^UPI QR code/ })).toBeAttached();
  await captureScreen(page, 'invoice-detail');
  await captureScreen(page, 'invoice-detail-end', getButton(page, /Kavya Patel/));
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'invoice-menu');
  await getButton(page, /^Void invoice/).click();
  await captureScreen(page, 'invoice-void-sheet');
  await closeSheet(page);
  await getButton(page, 'More actions').click();
  await getButton(page, /^Record refund/).click();
  await captureScreen(page, 'refund-sheet');
  await closeSheet(page);
  await getButton(page, /· advance/).click();
  await captureScreen(page, 'payment-detail');
  await getButton(page, 'Void this payment').click();
  await captureScreen(page, 'payment-void-sheet');
  await closeSheet(page);
  await closeSheet(page);

  await page.context().setOffline(true);
  await getButton(page, 'Record payment').click();
  await savePayment(page, '600');
  await captureScreen(page, 'payment-sheet-error');
  await savePayment(page, '200');
  await captureScreen(page, 'invoice-detail-offline', getButton(page, /Pending sync$/));
});

test('void invoice', async ({ page }) => {
  await openInvoices(page);
  await getButton(page, /Priya Sharma.*Void$/).click();
  await captureScreen(page, 'invoice-void');
});

test('refused payment', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const order = await owner.createConfirmedOrder(await owner.createClient());
  const invoice = await owner.issueInvoice(order);
  await signIn(page, owner);
  await page.goto(`/invoices/${invoice.id}`);
  await getButton(page, 'Record payment').click();
  await page.context().setOffline(true);
  await getButton(page, 'Save payment').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await owner.recordPayment(order, '100');
  await page.context().setOffline(false);
  await getButton(page, /Not saved$/).click();
  await captureScreen(page, 'payment-failed');
});

test('split payment', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const client = await owner.createClient();
  await owner.createConfirmedOrder(client);
  await owner.createConfirmedOrder(client, { garmentType: 'Bridal lehenga' });
  await signIn(page, owner);
  await page.goto(`/clients/${client.id}`);
  await getButton(page, 'Take payment').click();
  await getTextbox(page, 'Amount').fill('1500');
  await captureScreen(page, 'payment-split');
});

test('invoice states', async ({ api, page }) => {
  const owner = await api.createBoutique();
  await signIn(page, owner);
  await page.goto('/invoices');
  await expect(getVisibleText(page, 'No invoices yet')).toBeVisible();
  await captureScreen(page, 'invoices-empty');
  await captureLoadingAndError(page, 'invoice', respondUnavailable);
});
