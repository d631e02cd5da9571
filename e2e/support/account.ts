import type { APIRequestContext } from '@playwright/test';
import { createReadStream } from 'node:fs';

import type {
  Appointment,
  Boutique,
  Client,
  Invoice,
  Item,
  MeasurementSet,
  Member,
  Order,
  Payment,
  Purchase,
  Role,
  Task,
  Vendor,
} from '@/types';

import { getIndiaDate, getIndiaDateTime } from './dates';
import type { Credentials } from './phone';
import { API_URL } from './servers';
import { buildLine, buildUniqueEmail, type Fields, TEST_PASSWORD } from './testData';

type RecordReference = { id: string };

interface Session {
  accessToken: string;
  member: Member;
  boutique: Boutique;
}

/** Returns the response's JSON, and throws unless its status is 2xx. */
export async function sendRequest<Result>(
  request: APIRequestContext,
  path: string,
  options: { method: string; data?: Fields; headers?: Record<string, string> },
): Promise<Result> {
  const response = await request.fetch(`${API_URL}${path}`, options);
  if (!response.ok()) {
    throw new Error(`${options.method} ${path} returned ${response.status()}: ${await response.text()}`);
  }
  return response.status() === 204 ? (undefined as Result) : response.json();
}

/** A signed-in member who sets up and inspects a test's records through HTTP. */
export class Account implements Credentials {
  readonly email: string;
  readonly password: string;
  readonly member: Member;
  readonly boutique: Boutique;

  private constructor(
    private readonly request: APIRequestContext,
    private readonly session: Session,
    credentials: Credentials,
  ) {
    this.email = credentials.email;
    this.password = credentials.password;
    this.member = session.member;
    this.boutique = session.boutique;
  }

  static async signUp(request: APIRequestContext, email: string, fields: Fields): Promise<Account> {
    const data = { ...fields, email, password: TEST_PASSWORD };
    return new Account(request, await sendRequest(request, '/auth/signup', { method: 'POST', data }), data);
  }

  static async signIn(request: APIRequestContext, credentials: Credentials): Promise<Account> {
    const session = await sendRequest<Session>(request, '/auth/login', { method: 'POST', data: { ...credentials } });
    return new Account(request, session, credentials);
  }

  async getHtml(path: string): Promise<string> {
    const headers = { Authorization: `Bearer ${this.session.accessToken}` };
    return (await this.request.get(`${API_URL}${path}`, { headers, failOnStatusCode: true })).text();
  }

  get<Result>(path: string): Promise<Result> {
    return this.send('GET', path);
  }

  /** Returns the first page of a list route. */
  async list<Result>(path: string): Promise<Result[]> {
    return (await this.get<{ results: Result[] }>(path)).results;
  }

  post<Result>(path: string, body: Fields = {}): Promise<Result> {
    return this.send('POST', path, body);
  }

  patch<Result>(path: string, body: Fields): Promise<Result> {
    return this.send('PATCH', path, body);
  }

  delete(path: string): Promise<void> {
    return this.send('DELETE', path);
  }

  /** Invites and signs up a colleague. Only an owner may call this. */
  async addMember(role: Role, name = `Test ${role}`): Promise<Account> {
    const email = buildUniqueEmail(role);
    const { code } = await this.post<{ code: string }>('/invites', { email, role });
    return Account.signUp(this.request, email, { name, inviteCode: code });
  }

  createClient(fields: Fields = {}): Promise<Client> {
    return this.post('/clients', { name: 'Ananya Rao', phone: '+919845022314', ...fields });
  }

  createMeasurementSet(client: RecordReference, fields: Fields = {}): Promise<MeasurementSet> {
    const defaults = { garmentType: 'Blouse', unit: 'in', values: { bust: 36, waist: 30 } };
    return this.post('/measurement-sets', { clientId: client.id, ...defaults, ...fields });
  }

  createItem(fields: Fields = {}): Promise<Item> {
    return this.post('/items', { name: 'Chanderi silk', category: 'fabric', unit: 'm', openingQty: '10', ...fields });
  }

  createVendor(fields: Fields = {}): Promise<Vendor> {
    return this.post('/vendors', { name: 'Laxmi Silk House', ...fields });
  }

  createPurchase(vendor: RecordReference, item: RecordReference, fields: Fields = {}): Promise<Purchase> {
    const lines = [{ itemId: item.id, qty: '10', unitCost: '200', gstRate: 0 }];
    return this.post('/purchases', { vendorId: vendor.id, date: getIndiaDate(), lines, ...fields });
  }

  /** Creates a draft, by default with a total of 1050 and a deadline in 14 days. */
  createOrder(client: RecordReference, fields: Fields = {}): Promise<Order> {
    const defaults = { garmentType: 'Blouse', deadline: getIndiaDate(14), lines: [buildLine()] };
    return this.post('/orders', { clientId: client.id, ...defaults, ...fields });
  }

  async createConfirmedOrder(client: RecordReference, fields: Fields = {}): Promise<Order> {
    const draft = await this.createOrder(client, fields);
    return this.post(`/orders/${draft.id}/confirm`);
  }

  async addSketch(order: RecordReference): Promise<void> {
    await this.request.post(`${API_URL}/orders/${order.id}/sketches`, {
      headers: { Authorization: `Bearer ${this.session.accessToken}` },
      multipart: { file: createReadStream('assets/logo.png') },
      failOnStatusCode: true,
    });
  }

  async getTask(order: RecordReference, stage: Task['stage']): Promise<Task> {
    const task = (await this.list<Task>(`/tasks?orderId=${order.id}`)).find((row) => row.stage === stage);
    if (!task) throw new Error(`order ${order.id} has no task with stage=${stage}`);
    return task;
  }

  issueInvoice(order: RecordReference, fields: Fields = {}): Promise<Invoice> {
    return this.post('/invoices', { orderId: order.id, ...fields });
  }

  recordPayment(order: RecordReference, amount: string, fields: Fields = {}): Promise<Payment> {
    return this.post('/payments', { orderId: order.id, amount, method: 'cash', at: getIndiaDate(), ...fields });
  }

  /** Returns the amounts of the order's payments, sorted as strings. */
  async listPaymentAmounts(order: RecordReference): Promise<string[]> {
    return (await this.list<Payment>(`/payments?orderId=${order.id}`)).map(({ amount }) => amount).sort();
  }

  /** Books this member, by default for a 30-minute trial at 11:00 in three days, before its reminder is due. */
  createAppointment(client: RecordReference, fields: Fields = {}): Promise<Appointment> {
    const defaults = { type: 'trial', start: getIndiaDateTime(3, '11:00'), durationMin: 30, staffId: this.member.id };
    return this.post('/appointments', { clientId: client.id, ...defaults, ...fields });
  }

  private send<Result>(method: string, path: string, data?: Fields): Promise<Result> {
    const headers = { Authorization: `Bearer ${this.session.accessToken}` };
    return sendRequest(this.request, path, { method, data, headers });
  }
}
