import type { Page } from '@playwright/test';

import { type Account, API_URL, expect, getIndiaDate, getIndiaDateTime, signIn, test } from './support';
import type { Api } from './support/api';
import { listShares, readStorage } from './support/device';
import { getButton, getVisibleText } from './support/elements';
import { pickValue } from './support/forms';

/** Creates an invoice of 1,050 with 500 paid by UPI, and an uninvoiced order of 1,050. */
async function createBoutiqueWithSales(api: Api) {
  const owner = await api.createBoutique();
  const client = await owner.createClient({ name: 'अनन्या राव' });
  const order = await owner.createConfirmedOrder(client);
  await owner.issueInvoice(order);
  await owner.recordPayment(order, '500', { method: 'upi' });
  await owner.createConfirmedOrder(client, { garmentType: 'Kurti' });
  return { owner, order, client };
}

async function openReports(page: Page, owner: Account): Promise<void> {
  await signIn(page, await owner.addMember('accountant'));
  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(page.getByLabel('Collected: ₹500')).toBeVisible();
}

test('the sales report shows the totals', async ({ api, page }) => {
  const { owner } = await createBoutiqueWithSales(api);

  await openReports(page, owner);

  await expect(page.getByLabel('Invoiced: ₹1,050')).toBeVisible();
  await expect(page.getByRole('group', { name: 'UPI: ₹500' })).toBeVisible();
});

test('a tapped column of the sales chart shows its value', async ({ api, page }) => {
  const { owner } = await createBoutiqueWithSales(api);
  await openReports(page, owner);

  await page.getByRole('radio', { name: '6 months' }).click();
  await expect(page.getByRole('heading', { name: 'By month' })).toBeVisible();
  const salesColumn = page.getByRole('button', { name: '₹1,050 invoiced, ₹500 collected' });
  await page.getByRole('button', { name: '₹0 invoiced, ₹0 collected' }).first().click();
  await expect(salesColumn).not.toContainText('₹1.1K');
  await salesColumn.click();

  await expect(salesColumn).toContainText('₹1.1K');
});

test('the chart’s buttons move the selection by one month', async ({ api, page }) => {
  const { owner } = await createBoutiqueWithSales(api);
  await openReports(page, owner);
  await page.getByRole('radio', { name: '6 months' }).click();

  await getButton(page, 'Previous month').click();
  await expect(getVisibleText(page, '₹0 invoiced')).toBeVisible();
  await getButton(page, 'Next month').click();

  await expect(getVisibleText(page, '₹1,050 invoiced')).toBeVisible();
});

test('a row of the pending report opens its client', async ({ api, page }) => {
  const { owner, client } = await createBoutiqueWithSales(api);
  await openReports(page, owner);

  await page.getByRole('radio', { name: 'Pending' }).click();
  await expect(page.getByLabel('Not yet invoiced: ₹1,050')).toBeVisible();
  await getButton(page, 'अनन्या राव: ₹1,600 · Blouse #1, Kurti #2').click();

  await expect(page).toHaveURL(`/clients/${client.id}`);
});

test('a report refreshes when its tab regains focus', async ({ api, page }) => {
  const { owner, order } = await createBoutiqueWithSales(api);
  await openReports(page, owner);
  await page.getByRole('tab', { name: 'Home' }).click();

  await owner.recordPayment(order, '550');
  await page.getByRole('tab', { name: 'Reports' }).click();

  await expect(page.getByLabel('Collected: ₹1,050')).toBeVisible();
});

test('a report is readable with its time and its own dates after a restart offline on the next day', async ({
  api,
  page,
}) => {
  const { owner } = await createBoutiqueWithSales(api);
  await openReports(page, owner);
  const updatedText = await page.getByText(/^Updated /).innerText();
  await expect.poll(() => readStorage(page, 'responses')).toContain('report/sales/thisMonth');

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.clock.setSystemTime(getIndiaDateTime(1, '12:00'));
  await page.reload();

  await expect(page.getByText(updatedText.replace('Updated', 'Figures from'))).toBeVisible();
  await expect(page.getByLabel('Collected: ₹500')).toBeVisible();
  await expect(page.getByText(/^These are for /)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'This month' })).not.toBeChecked();
});

test('a method with more refunds than payments is explained', async ({ api, page }) => {
  const { owner, order } = await createBoutiqueWithSales(api);
  await owner.recordPayment(order, '200', { method: 'card' });
  await owner.recordPayment(order, '200', { method: 'cash', kind: 'refund' });

  await openReports(page, owner);

  await expect(getVisibleText(page, 'Cash refunds were ₹200 more than the payments on these dates.')).toBeVisible();
});

test('a custom range is refused while reversed and limits the report once valid', async ({ api, page }) => {
  const { owner } = await createBoutiqueWithSales(api);
  await openReports(page, owner);

  await getButton(page, 'Choose dates').click();
  await pickValue(page, /^To: /, 'To', '2024-02-29');
  await expect(getButton(page, 'Show these dates')).toBeDisabled();
  await pickValue(page, /^From: /, 'From', '2024-02-01');
  await getButton(page, 'Show these dates').click();

  await expect(page.getByText('1 Feb to 29 Feb 2024')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No sales on these dates' })).toBeVisible();
});

test('the sales register is shared as a CSV file named for its range', async ({ api, page }) => {
  const { owner } = await createBoutiqueWithSales(api);
  await openReports(page, owner);

  await page.getByRole('radio', { name: 'Today' }).click();
  await getButton(page, 'Export').click();
  await getButton(page, 'Share Sales register').click();

  await expect
    .poll(() => listShares(page))
    .toEqual([
      {
        kind: 'file',
        fileName: `sales-register-${getIndiaDate()}.csv`,
        mimeType: 'text/csv',
        text: expect.stringMatching(/अनन्या राव.*1000\.00.*25\.00,25\.00/),
      },
    ]);
});
