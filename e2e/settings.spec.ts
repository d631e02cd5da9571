import type { Boutique, Client } from '@/types';

import { expect, signIn, test, TEST_PASSWORD } from './support';
import { openFromMore } from './support/accountSteps';
import { listShares, readStorage } from './support/device';
import { getButton } from './support/elements';
import { fillFields } from './support/forms';

test('the owner’s settings reach the server', async ({ api, page }) => {
  const owner = await api.createBoutique();
  await signIn(page, owner);
  await openFromMore(page, /^Settings/);
  await getButton(page, /^Boutique details/).click();
  await fillFields(page, { Address: '12 Linking Road, Mumbai', Phone: '98200 12345', GSTIN: '27aapfu0939f1zv' });
  await getButton(page, 'Save details').click();
  await getButton(page, /^Invoicing/).click();
  await getButton(page, 'Next invoice number: 1').click();
  await fillFields(page, { 'Next number': '214' });
  await getButton(page, 'Save number').click();
  await expect(getButton(page, 'Next invoice number: 214')).toBeVisible();
  await page.getByRole('switch', { name: 'Prices include GST' }).click();
  await getButton(page, 'Save invoicing').click();
  await getButton(page, /^Reminders/).click();
  await page.getByRole('radio', { name: '2 days' }).click();
  await page.getByRole('radio', { name: 'WhatsApp' }).click();
  await getButton(page, 'Save reminders').click();

  await expect(getButton(page, /^Reminders/)).toContainText('WhatsApp · 48 hours before');
  expect(await owner.get<Boutique>('/boutique')).toMatchObject({
    address: '12 Linking Road, Mumbai',
    phone: '+919820012345',
    gstin: '27AAPFU0939F1ZV',
    nextInvoiceNo: 214,
    pricesIncludeGst: true,
  });
});

test('the owner exports and deletes her boutique, then deletes her account', async ({ api, page }) => {
  const owner = await api.createBoutique({ name: 'Rani Silk House' });
  await owner.createClient();
  await signIn(page, owner);
  await openFromMore(page, /^Settings/);
  await getButton(page, /^Delete boutique/).click();
  await getButton(page, 'Export everything').click();
  await expect
    .poll(() => listShares(page))
    .toMatchObject([{ mimeType: 'application/zip', text: expect.stringContaining('clients.csv') }]);

  await fillFields(page, { 'Type the boutique’s name': 'Rani Silk' });
  await getButton(page, 'Delete for good').click();
  await expect(page.getByText('That doesn’t match the boutique’s name.')).toBeVisible();
  expect(await owner.list<Client>('/clients')).toHaveLength(1);
  await fillFields(page, { 'Type the boutique’s name': 'rani silk house' });
  await getButton(page, 'Delete for good').click();

  await expect(page.getByText('Hello, Meera')).toBeVisible();
  expect(await owner.get('/me')).toMatchObject({ member: null, boutique: null });
  expect(await readStorage(page, 'cache')).toBe('');

  await getButton(page, 'Delete account').click();
  await fillFields(page, { 'Your password': TEST_PASSWORD });
  await getButton(page, 'Delete my account').click();
  await expect(page.getByText('Welcome back')).toBeVisible();
  await expect(owner.get('/me')).rejects.toThrow('401');
});
