import type { Page } from '@playwright/test';
import path from 'node:path';

import type { Invoice, Order } from '@/types';

import { API_URL, buildUniqueEmail, getDemoLogin, getIndiaDateTime, test } from '../support';
import { OUTPUT_DIRECTORY } from './capture';

/** Writes screenshots/<name>.<width>.png of the whole page, at both phone widths. */
async function captureWebPage(page: Page, name: string): Promise<void> {
  for (const width of [320, 390]) {
    await page.setViewportSize({ width, height: 640 });
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${width}.png`), fullPage: true });
  }
}

test('documents and the customer page', async ({ api, page }) => {
  const owner = await api.signIn(getDemoLogin('owner'));
  const invoices = await owner.list<Invoice>('/invoices?status=partial');
  const invoice = invoices.find(({ buyer }) => buyer.name === 'Priya Sharma') as Invoice;
  const order = await owner.get<Order>(`/orders/${invoice.orderId}`);

  for (const [name, route] of Object.entries({
    invoice: `/invoices/${invoice.id}/document`,
    slip: `/orders/${order.id}/slip`,
    'job-card': `/orders/${order.id}/job-card`,
  })) {
    await page.setContent(await owner.getHtml(route));
    await page.pdf({ path: path.join(OUTPUT_DIRECTORY, `document-${name}.pdf`), format: 'A4', printBackground: true });
  }

  for (const [name, url] of Object.entries({
    order: `${order.trackingUrl}`,
    invoice: `${order.trackingUrl}/invoice`,
    'not-found': `${API_URL}/track/replaced`,
  })) {
    await page.goto(url);
    await captureWebPage(page, `customer-${name}`);
  }
});

test('emails', async ({ api, page }) => {
  const owner = await api.createBoutique({ name: 'Saanjh Boutique' });
  await owner.patch('/boutique', { address: '14 Prabhat Road, Pune', phone: '+919822012345', reminderLeadHours: 48 });
  const recipients = { reminder: buildUniqueEmail('client'), invite: buildUniqueEmail('tailor'), reset: owner.email };
  const client = await owner.createClient({ email: recipients.reminder });
  await owner.createAppointment(client, { start: getIndiaDateTime(1, '11:00') });
  await owner.post('/invites', { email: recipients.invite, role: 'tailor' });
  await owner.post('/auth/forgot-password', { email: recipients.reset });

  for (const [name, recipient] of Object.entries(recipients)) {
    await page.setContent((await api.waitForMail(recipient)).html);
    await captureWebPage(page, `email-${name}`);
  }
});
