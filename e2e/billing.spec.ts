import type { Page } from '@playwright/test';

import type { Client, Invoice } from '@/types';

import { type Account, API_URL, expect, getIndiaDate, signIn, test, TEST_GSTIN } from './support';
import { addClient } from './support/clientSteps';
import { listShares, readStorage } from './support/device';
import { getButton, getTextbox, getVisibleText } from './support/elements';
import { openCorrection } from './support/forms';
import { savePayment } from './support/paymentSteps';

async function signInAndOpen(page: Page, account: Account, path: string) {
  await signIn(page, account);
  await page.goto(path);
}

async function issueInvoiceFromList(page: Page) {
  await getButton(page, 'New invoice').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Ananya Rao' }).click();
  await getButton(page, 'Issue invoice').click();
  await expect(page.getByRole('heading', { name: /^TB\/\d\d-\d\d\/0001$/ })).toBeVisible();
}

async function saveReason(page: Page, reason: string, buttonName: string) {
  await getTextbox(page, 'Reason').fill(reason);
  await getButton(page, buttonName).click();
}

/** Creates an invoice of 1050 for an order with an advance of 500. */
async function createPartPaidInvoice(owner: Account) {
  const order = await owner.createConfirmedOrder(await owner.createClient());
  await owner.recordPayment(order, '500');
  return { order, invoice: await owner.issueInvoice(order) };
}

test.describe('issuing', () => {
  test('acceptance check 5: a client in the same state is charged CGST and SGST', async ({ api, page }) => {
    const owner = await api.createBoutique();
    await owner.createConfirmedOrder(await owner.createClient({ stateCode: '27' }));
    await signInAndOpen(page, owner, '/invoices');

    await issueInvoiceFromList(page);

    await expect(getVisibleText(page, 'CGST 2.5%₹25.00')).toBeVisible();
    await expect(getVisibleText(page, 'SGST 2.5%₹25.00')).toBeVisible();
    await expect(getVisibleText(page, 'Total₹1,050.00')).toBeVisible();
  });

  test('acceptance check 6: a client in another state is charged IGST', async ({ api, page }) => {
    const owner = await api.createBoutique();
    await owner.createConfirmedOrder(await owner.createClient({ stateCode: '29' }));
    await signInAndOpen(page, owner, '/invoices');

    await issueInvoiceFromList(page);

    await expect(getVisibleText(page, 'IGST 5%₹50.00')).toBeVisible();
    await expect(getVisibleText(page, 'Place of supply: Karnataka (29)')).toBeVisible();
    await expect(getVisibleText(page, /CGST/)).toBeHidden();
  });

  test('acceptance check 10: offline, a client is queued and invoicing asks to connect', async ({ api, page }) => {
    const owner = await api.createBoutique();
    const order = await owner.createConfirmedOrder(await owner.createClient());
    await owner.post(`/orders/${order.id}/deliver`);
    await signIn(page, owner);
    await page.getByRole('tab', { name: 'Clients' }).click();
    await page.context().setOffline(true);

    await addClient(page, 'Kavya Patel', '98250 66718');
    await expect(page.getByRole('heading', { name: 'Kavya Patel' }).first()).toBeVisible();
    await getButton(page, 'Back').click();
    const clientRow = page.getByRole('button', { name: 'Kavya Patel' });
    await expect(clientRow).toContainText('Pending sync');

    await page.getByRole('tab', { name: 'More' }).click();
    await page.getByRole('button', { name: /^Invoices/ }).click();
    await expect(getButton(page, 'Connect to issue invoice')).toBeDisabled();

    await page.context().setOffline(false);
    await expect(getButton(page, 'New invoice')).toBeEnabled();
    await expect
      .poll(async () => (await owner.list<Client>('/clients')).map((client) => client.name).sort())
      .toEqual(['Ananya Rao', 'Kavya Patel']);
  });

  test('a voided invoice is reissued for another place of supply, keeping the advance', async ({ api, page }) => {
    const owner = await api.createBoutique();
    const { invoice } = await createPartPaidInvoice(owner);
    await signInAndOpen(page, owner, `/invoices/${invoice.id}`);

    await getButton(page, 'More actions').click();
    await getButton(page, /^Void invoice/).click();
    await saveReason(page, 'Wrong state', 'Void invoice');
    await expect(getVisibleText(page, /^Wrong state\s+Voided by Meera Kapoor on /)).toBeVisible();
    await getButton(page, 'Issue invoice').click();
    await getButton(page, 'Place of supply: Maharashtra').click();
    await getButton(page, 'Assam').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Issue invoice' }).click();

    await expect(page.getByRole('heading', { name: /\/0002$/ })).toBeVisible();
    await expect(getVisibleText(page, '₹500 received of ₹1,050')).toBeVisible();
    expect(await owner.list<Invoice>('/invoices')).toMatchObject([
      { status: 'partial', igst: '50.00', placeOfSupplyState: '18' },
      { status: 'void', voidReason: 'Wrong state' },
    ]);
  });
});

test.describe('sharing', () => {
  for (const [isWhatsAppInstalled, expectedTarget] of [
    [true, 'whatsapp'],
    [false, 'shareSheet'],
  ] as const) {
    const behaviour = isWhatsAppInstalled ? 'in WhatsApp' : 'in the share sheet without WhatsApp';
    test(`acceptance check 11: the invoice PDF opens ${behaviour}`, async ({ api, page }) => {
      const owner = await api.createBoutique({ gstin: TEST_GSTIN });
      const { invoice } = await createPartPaidInvoice(owner);
      await page.addInitScript((switches) => (window.taankaDevSwitches = switches), { isWhatsAppInstalled });
      await signInAndOpen(page, owner, `/invoices/${invoice.id}`);

      await getButton(page, 'Share').click();

      await expect.poll(() => listShares(page)).toMatchObject([{ kind: 'pdf', target: expectedTarget }]);
      const [share] = await listShares(page);
      await page.goto('about:blank');
      await page.setContent(share?.kind === 'pdf' ? share.html : '');
      for (const text of [TEST_GSTIN, invoice.number, /CGST[^₹]*₹25\.00/, /SGST[^₹]*₹25\.00/, '₹1,050.00']) {
        await expect(page.locator('body')).toContainText(text);
      }
    });
  }

  test('an invoice that was opened online can be shared offline', async ({ api, page }) => {
    const owner = await api.createBoutique();
    const { invoice } = await createPartPaidInvoice(owner);
    await signInAndOpen(page, owner, `/invoices/${invoice.id}`);
    await expect.poll(() => readStorage(page, 'responses')).toContain(invoice.number);
    await page.context().setOffline(true);

    await getButton(page, 'Share').click();

    await expect.poll(() => listShares(page)).toMatchObject([{ html: expect.stringContaining(invoice.number) }]);
  });
});

test.describe('payments', () => {
  test('acceptance check 7: an overpayment is refused and the balance settles the invoice', async ({ api, page }) => {
    const owner = await api.createBoutique();
    const { invoice, order } = await createPartPaidInvoice(owner);
    await signInAndOpen(page, owner, `/invoices/${invoice.id}`);
    await getButton(page, 'Record payment').click();

    await savePayment(page, '600');
    await expect(getVisibleText(page, 'That’s more than the ₹550 still due.')).toBeVisible();
    await savePayment(page, '550');

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getVisibleText(page, 'Paid')).toBeVisible();
    expect(await owner.get<Invoice>(`/invoices/${invoice.id}`)).toMatchObject({ status: 'paid', balance: '0.00' });
    expect(await owner.listPaymentAmounts(order)).toEqual(['500.00', '550.00']);
  });

  test('a payment whose response is lost is recorded once, and an equal one is accepted', async ({ api, page }) => {
    const owner = await api.createBoutique();
    const order = await owner.createConfirmedOrder(await owner.createClient());
    const invoice = await owner.issueInvoice(order);
    await signInAndOpen(page, owner, `/invoices/${invoice.id}`);
    const idempotencyKeys: unknown[] = [];
    await page.route(`${API_URL}/payments`, async (route) => {
      idempotencyKeys.push(route.request().headers()['idempotency-key']);
      if (idempotencyKeys.length > 1) return route.continue();
      await route.fetch();
      return route.abort();
    });

    await getButton(page, 'Record payment').click();
    await savePayment(page, '500');
    await expect.poll(() => idempotencyKeys).toHaveLength(2);
    expect(idempotencyKeys[1]).toBe(idempotencyKeys[0]);
    await expect(getVisibleText(page, 'Pending sync')).toBeHidden();
    expect(await owner.listPaymentAmounts(order)).toEqual(['500.00']);
    await expect(getVisibleText(page, '₹500 received of ₹1,050')).toBeVisible();

    await getButton(page, 'Record payment').click();
    await savePayment(page, '500');
    await expect.poll(() => owner.listPaymentAmounts(order)).toEqual(['500.00', '500.00']);
    await expect(getVisibleText(page, '₹1,000 received of ₹1,050')).toBeVisible();
  });

  test('an offline payment that the server refuses is corrected', async ({ api, page }) => {
    const owner = await api.createBoutique();
    const { invoice, order } = await createPartPaidInvoice(owner);
    await signInAndOpen(page, owner, `/invoices/${invoice.id}`);
    await getButton(page, 'Record payment').click();
    await page.context().setOffline(true);
    await savePayment(page, '550');
    await expect(page.getByRole('dialog')).toBeHidden();
    await owner.recordPayment(order, '100');
    await page.context().setOffline(false);

    await getButton(page, /Not saved$/).click();
    await openCorrection(page);
    await expect(page.getByRole('dialog')).toContainText('That’s more than the ₹450 still due.');
    await savePayment(page, '450');

    await expect(page.getByRole('dialog')).toBeHidden();
    expect(await owner.listPaymentAmounts(order)).toEqual(['100.00', '450.00', '500.00']);
  });

  test('voiding a payment restores the balance and the QR code follows it', async ({ api, page }) => {
    const owner = await api.createBoutique();
    await owner.patch('/boutique', { upiId: 'test@example' });
    const { invoice } = await createPartPaidInvoice(owner);
    await signInAndOpen(page, owner, `/invoices/${invoice.id}`);
    await expect(page.getByRole('img', { name: 'UPI QR code for ₹550' })).toBeVisible();

    await getButton(page, /^Cash · advance/).click();
    await getButton(page, 'Void this payment').click();
    await saveReason(page, 'Wrong order', 'Void payment');
    await expect(getTextbox(page, 'Reason')).toBeHidden();
    await getButton(page, 'Close').click();

    await expect(getButton(page, /voided by Meera · Wrong order/)).toBeVisible();
    await expect(page.getByRole('img', { name: 'UPI QR code for ₹1,050' })).toBeVisible();
  });
});

test.describe('split payment', () => {
  /** Opens the sheet for a client with two orders of 1050, of which the newer has the earlier deadline. */
  async function openSplitSheet(page: Page, owner: Account) {
    const client = await owner.createClient();
    const laterOrder = await owner.createConfirmedOrder(client, { garmentType: 'Kurti', deadline: getIndiaDate(20) });
    const earlierOrder = await owner.createConfirmedOrder(client, { deadline: getIndiaDate(5) });
    await signInAndOpen(page, owner, `/clients/${client.id}`);
    await getButton(page, 'Take payment').click();
    return { earlierOrder, laterOrder };
  }

  test('shows the split and settles the earliest deadline first', async ({ api, page }) => {
    const owner = await api.createBoutique();
    const { earlierOrder, laterOrder } = await openSplitSheet(page, owner);

    await getTextbox(page, 'Amount').fill('1,500');
    await expect(page.getByRole('group', { name: 'Split' })).toContainText(
      /Blouse.*₹1,050Settled.*Kurti.*₹450₹600 left/,
    );
    await getButton(page, 'Save payment').click();

    await expect(page.getByRole('dialog')).toBeHidden();
    expect(await owner.listPaymentAmounts(earlierOrder)).toEqual(['1050.00']);
    expect(await owner.listPaymentAmounts(laterOrder)).toEqual(['450.00']);
  });

  test('returns only the refused part to the form when another phone paid first', async ({ api, page }) => {
    const owner = await api.createBoutique();
    const { earlierOrder, laterOrder } = await openSplitSheet(page, owner);
    await page.route(
      `${API_URL}/payments`,
      async (route) => {
        await owner.recordPayment(laterOrder, '700');
        await route.continue();
      },
      { times: 1 },
    );

    await savePayment(page, '1500');
    await expect(getVisibleText(page, /^₹450 isn’t recorded yet/)).toBeVisible();
    await expect(getVisibleText(page, '₹1,050 of this payment is already recorded.')).toBeVisible();
    await expect(getTextbox(page, 'Amount')).toHaveValue('450');
    await savePayment(page, '350');

    await expect(page.getByRole('dialog')).toBeHidden();
    expect(await owner.listPaymentAmounts(earlierOrder)).toEqual(['1050.00']);
    expect(await owner.listPaymentAmounts(laterOrder)).toEqual(['350.00', '700.00']);
  });
});
