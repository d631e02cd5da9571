import type { Page } from '@playwright/test';

import type { Boutique, Client, Member, Payment, Schemas } from '@/types';

import { buildUniqueEmail, expect, signIn, submitSignInForm, test, TEST_PASSWORD } from './support';

const NEW_PASSWORD = 'silk-and-zari-border';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  }
}

async function openAuthScreen(page: Page, buttonName: string) {
  await page.goto('/');
  await getButton(page, buttonName).click({ timeout: 60_000 });
}

async function openFromMore(page: Page, rowName: RegExp) {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, rowName).click();
}

function extractCode(mailBody: string) {
  return /: ([A-Z\d]{6,8})$/m.exec(mailBody)?.[1] ?? '';
}

/** Returns every value of the phone's record cache as one string. */
function readStoredCache(page: Page) {
  return page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const openRequest = indexedDB.open('taanka-cache');
        openRequest.onsuccess = () => {
          const request = openRequest.result.transaction('entries').objectStore('entries').getAll();
          request.onsuccess = () => resolve(request.result.join());
        };
      }),
  );
}

async function recordPaymentOffline(page: Page, amount: string) {
  await page.getByRole('tab', { name: 'Clients' }).click();
  await getButton(page, /Ananya Rao/).click();
  await page.context().setOffline(true);
  await getButton(page, 'Take payment').click();
  await fillFields(page, { Amount: amount });
  await getButton(page, 'Save payment').click();
  await expect(getVisibleText(page, '1 change will sync later')).toBeVisible();
}

test('acceptance check 1: a new boutique has empty tiles and no clients', async ({ page }) => {
  await openAuthScreen(page, 'Create a boutique');
  await fillFields(page, {
    'Your name': 'Meera Kapoor',
    Email: buildUniqueEmail('owner'),
    Password: TEST_PASSWORD,
    'Boutique name': 'Rani Silk House',
  });
  await getButton(page, 'State: Choose').click();
  await fillFields(page, { Search: 'karn' });
  await getButton(page, 'Karnataka').click();
  await expect(page.getByText(/first invoice will be RSH\/\d\d-\d\d\/0001/)).toBeVisible();
  await getButton(page, 'Create boutique').click();

  const figures = ['Overdue orders: 0', 'Tasks due today: 0', 'Unpaid balance: ₹0', 'Low on stock: 0'];
  const tiles = [
    'Appointments',
    'Orders',
    'Invoices',
    'Inventory',
    'Production',
    'Purchases',
    'Clients',
    'Team',
    'Reports',
  ];
  for (const name of [...figures, ...tiles]) await expect(getButton(page, name)).toBeVisible();
  await page.getByRole('tab', { name: 'Clients' }).click();
  await expect(page.getByText('No clients yet')).toBeVisible();
});

test('an invited tailor joins with the emailed code and gets a tailor’s tabs', async ({ api, page, openPhone }) => {
  const email = buildUniqueEmail('tailor');
  await signIn(page, await api.createBoutique());
  await openFromMore(page, /^Team/);
  await getButton(page, 'Invite').click();
  await fillFields(page, { 'Their email': email });
  await page.getByRole('radio', { name: /^Tailor/ }).click();
  await getButton(page, 'Send invite').click();
  const code = extractCode((await api.waitForMail(email)).body);
  await expect(page.getByText(code, { exact: true })).toBeVisible();

  const tailorPage = await openPhone();
  await openAuthScreen(tailorPage, 'I have an invite');
  await fillFields(tailorPage, {
    'Invite code': code.toLowerCase(),
    'Your name': 'Farida Sheikh',
    Email: email,
    Password: TEST_PASSWORD,
  });
  await getButton(tailorPage, 'Join boutique').click();

  await expect(tailorPage.getByRole('tab')).toHaveText([/Home/, /Tasks/, /Calendar/, /More/]);
  await page.reload();
  await expect(getButton(page, /^Farida Sheikh/)).toContainText('Tailor');
  await expect(page.getByText('Pending invites')).toBeHidden();
});

test('a forgotten password is reset with the emailed code', async ({ api, page, openPhone }) => {
  const { email } = await api.createBoutique();
  await openAuthScreen(page, 'Forgot password?');
  await fillFields(page, { Email: email });
  await getButton(page, 'Send code').click();
  const code = extractCode((await api.waitForMail(email, /Reset/)).body);
  await fillFields(page, { Code: code, 'New password': NEW_PASSWORD });
  await getButton(page, 'Save and sign in').click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await signIn(await openPhone(), { email, password: NEW_PASSWORD });
});

test('a manager demoted to tailor loses access and prices on the next sync', async ({ api, page, openPhone }) => {
  const owner = await api.createBoutique();
  const manager = await owner.addMember('manager', 'Lata Iyer');
  await owner.createConfirmedOrder(await owner.createClient());
  await signIn(page, manager);
  await expect(getButton(page, 'Unpaid balance: ₹1,050')).toBeVisible();
  await expect.poll(() => readStoredCache(page)).toContain('1050.00');
  await getButton(page, 'Invoices').click();
  await page.context().setOffline(true);

  const ownerPage = await openPhone();
  await signIn(ownerPage, owner);
  await openFromMore(ownerPage, /^Team/);
  await getButton(ownerPage, /^Lata Iyer/).click();
  await getButton(ownerPage, 'Change role').click();
  await ownerPage.getByRole('radio', { name: /^Tailor/ }).click();
  await getButton(ownerPage, 'Save role').click();
  await expect(ownerPage.getByText('Role changed to Tailor')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Not part of your role')).toBeVisible();
  await getButton(page, 'Go back').click();
  await expect(page.getByRole('tab', { name: 'Tasks' })).toBeVisible();
  await expect(page.getByText('₹')).toHaveCount(0);
  await expect.poll(() => readStoredCache(page)).not.toMatch(/1050\.00|9845022314/);
});

test('the owner who removes a member is shown the appointments to reassign', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const tailor = await owner.addMember('tailor', 'Farida Sheikh');
  const appointment = await owner.createAppointment(await owner.createClient(), { staffId: tailor.member.id });
  await signIn(page, owner);
  await openFromMore(page, /^Team/);
  await getButton(page, /^Farida Sheikh/).click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Remove from team').click();

  await expect(getVisibleText(page, '1 appointment to reassign')).toBeVisible();
  expect((await owner.get<Member>(`/members/${tailor.member.id}`)).active).toBe(false);
  await getButton(page, /Ananya Rao/).click();
  await expect(page).toHaveURL(`/appointments/${appointment.id}`);
});

test('a removed member sees her unsent payment before it is erased', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const frontDesk = await owner.addMember('frontdesk', 'Lata Iyer');
  await owner.createConfirmedOrder(await owner.createClient());
  await signIn(page, frontDesk);
  await recordPaymentOffline(page, '750');

  await owner.delete(`/members/${frontDesk.member.id}`);
  await page.context().setOffline(false);

  await expect(page.getByText('Some changes never synced')).toBeVisible();
  await expect(getVisibleText(page, /^Payment of ₹750/)).toBeVisible();
  await getButton(page, 'Erase and continue').click();
  await getButton(page, 'Erase').click();
  await expect(page.getByText('Hello, Lata')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Hello, Lata')).toBeVisible();
  expect(await owner.list<Payment>('/payments')).toEqual([]);
});

test('a removed member who has joined elsewhere sees her unsent payment first', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const frontDesk = await owner.addMember('frontdesk');
  await owner.createConfirmedOrder(await owner.createClient());
  await signIn(page, frontDesk);
  await recordPaymentOffline(page, '750');

  await owner.delete(`/members/${frontDesk.member.id}`);
  await frontDesk.post('/me/membership', { boutique: { name: 'Lata Designs', stateCode: '29', invoicePrefix: 'LD' } });
  await page.context().setOffline(false);

  await expect(page.getByText('Some changes never synced')).toBeVisible();
  await expect(getVisibleText(page, /^Payment of ₹750/)).toBeVisible();
  await getButton(page, 'Erase and continue').click();
  await getButton(page, 'Erase').click();
  await expect(page.getByRole('heading', { name: 'Lata Designs' })).toBeVisible();
});

test('a user without a boutique joins one from the welcome screen', async ({ api, page }) => {
  const owner = await api.createBoutique();
  const tailor = await owner.addMember('tailor');
  await signIn(page, tailor);
  await owner.delete(`/members/${tailor.member.id}`);
  const { code } = await owner.post<Schemas['Invite']>('/invites', { email: tailor.email, role: 'accountant' });
  await page.reload();

  await getButton(page, /^I have an invite/).click();
  await fillFields(page, { 'Invite code': code });
  await getButton(page, 'Join boutique').click();

  await expect(page.getByRole('tab', { name: 'Invoices' })).toBeVisible();
});

test('an unsent write is hidden from the next user and sent when its author returns', async ({ api, page }) => {
  const firstUser = await api.createBoutique({ name: 'First Boutique' });
  const secondUser = await api.createBoutique({ name: 'Second Boutique' });
  await firstUser.createConfirmedOrder(await firstUser.createClient());
  await signIn(page, firstUser);
  await recordPaymentOffline(page, '750');
  // A password change ends the user's other sessions.
  await firstUser.post('/me/password', { currentPassword: TEST_PASSWORD, password: NEW_PASSWORD });
  await page.context().setOffline(false);
  await expect(page.getByText('Please sign in again')).toBeVisible();

  await submitSignInForm(page, secondUser);
  await page.getByRole('tab', { name: 'Clients' }).click();
  await expect(page.getByText('No clients yet')).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(getButton(page, /^Unsent changes/)).toContainText('Everything has synced');
  await expect(page.getByText(/First Boutique|Ananya|₹750/)).toHaveCount(0);
  expect(await readStoredCache(page)).not.toContain('Ananya');
  await getButton(page, /^Settings/).click();
  await getButton(page, /^Sign out/).click();
  expect(await firstUser.list<Payment>('/payments')).toEqual([]);

  await submitSignInForm(page, { email: firstUser.email, password: NEW_PASSWORD });
  await expect.poll(() => firstUser.list<Payment>('/payments')).toMatchObject([{ amount: '750.00' }]);
});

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
    .poll(() => page.evaluate(() => window.taankaDev.shares))
    .toMatchObject([{ mimeType: 'application/zip', text: expect.stringContaining('clients.csv') }]);

  await fillFields(page, { 'Type the boutique’s name': 'Rani Silk' });
  await getButton(page, 'Delete for good').click();
  await expect(page.getByText('That doesn’t match the boutique’s name.')).toBeVisible();
  expect(await owner.list<Client>('/clients')).toHaveLength(1);
  await fillFields(page, { 'Type the boutique’s name': 'rani silk house' });
  await getButton(page, 'Delete for good').click();

  await expect(page.getByText('Hello, Meera')).toBeVisible();
  expect(await owner.get('/me')).toMatchObject({ member: null, boutique: null });
  expect(await readStoredCache(page)).toBe('');

  await getButton(page, 'Delete account').click();
  await fillFields(page, { 'Your password': TEST_PASSWORD });
  await getButton(page, 'Delete my account').click();
  await expect(page.getByText('Welcome back')).toBeVisible();
  await expect(owner.get('/me')).rejects.toThrow('401');
});
