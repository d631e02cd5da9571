import { AxiosError } from 'axios';

import { createSignedInPhone, type Phone } from '@/tests/createPhone';
import { buildClient, buildOrder } from '@/tests/records';
import { buildErrorResponse } from '@/tests/stubApi';
import { buildClientWrite, buildOrderWrite, buildPaymentWrite } from '@/tests/writes';
import type { Write } from '@/types/writes';

import { enqueueWrites, retryEntry, submitWrites } from './submit';
import { discardEntry } from './updates';
import { selectAll } from '../selectors/tables';
import { runCommand } from '../sync/commands';
import { connectivityChanged } from '../sync/slice';
import { synchronize } from '../sync/synchronize';

jest.useFakeTimers();

const INVALID_PHONE = buildErrorResponse(422, 'validation_failed', { fields: { phone: [{ code: 'invalid_phone' }] } });

const getEntries = ({ store }: Phone) => store.getState().queue.entries;
const getStatuses = (phone: Phone) => getEntries(phone).map((entry) => entry.status);
const getRoutes = ({ api }: Phone) => api.listWrites().map(({ route }) => route);
const getKeys = ({ api }: Phone, route: string) =>
  api.requests.filter((request) => request.route === route).map(({ headers }) => headers['Idempotency-Key']);

async function enqueueAndSynchronize({ store }: Phone, ...writes: Write[]) {
  await store.dispatch(enqueueWrites(writes));
  await store.dispatch(synchronize());
}

describe('submitting', () => {
  test('an accepted write is saved and leaves the queue with the next pull', async () => {
    const phone = await createSignedInPhone();

    const result = await phone.store.dispatch(submitWrites([buildClientWrite()]));
    await phone.store.dispatch(synchronize());

    expect(result).toEqual({ status: 'saved' });
    expect(await phone.device.storages.queue.readAll()).toEqual([]);
  });

  test('a replayed create whose record has been deleted leaves the queue', async () => {
    const phone = await createSignedInPhone();
    phone.api.setResponse('POST /clients', buildErrorResponse(404, 'not_found'));

    await enqueueAndSynchronize(phone, buildClientWrite());

    expect([getEntries(phone), selectAll.clients(phone.store.getState())]).toEqual([[], []]);
  });

  test('offline, a write is queued without a request', async () => {
    const phone = await createSignedInPhone();
    phone.store.dispatch(connectivityChanged(false));

    const result = await phone.store.dispatch(submitWrites([buildClientWrite()]));

    expect([result, getRoutes(phone)]).toEqual([{ status: 'queued' }, []]);
  });

  test('reconnecting sends the queue in order', async () => {
    const phone = await createSignedInPhone();
    const clientWrite = buildClientWrite();
    phone.store.dispatch(connectivityChanged(false));
    await phone.store.dispatch(submitWrites([clientWrite, buildOrderWrite(clientWrite.recordId)]));

    phone.store.dispatch(connectivityChanged(true));
    await jest.advanceTimersByTimeAsync(0);

    expect(getRoutes(phone)).toEqual(['POST /clients', 'POST /orders']);
  });

  test('a refusal returns the write and its dependents to the form', async () => {
    const phone = await createSignedInPhone();
    const clientWrite = buildClientWrite();
    phone.api.setResponse('POST /clients', INVALID_PHONE);

    const result = await phone.store.dispatch(submitWrites([clientWrite, buildOrderWrite(clientWrite.recordId)]));

    expect(result).toMatchObject({ status: 'refused', failure: { status: 422 }, refusedWrite: clientWrite });
    expect(getEntries(phone)).toEqual([]);
  });

  test('a refusal stops the later writes of its batch, even independent ones', async () => {
    const phone = await createSignedInPhone();
    phone.api.setResponse('POST /clients', INVALID_PHONE);

    await phone.store.dispatch(submitWrites([buildClientWrite(), buildPaymentWrite('order-1')]));
    await phone.store.dispatch(synchronize());

    expect(getRoutes(phone)).toEqual(['POST /clients']);
  });

  test('a full disk refuses the write instead of reporting it saved', async () => {
    const phone = await createSignedInPhone();
    phone.device.storages.queue.write.mockRejectedValue(new Error('disk full'));

    const result = await phone.store.dispatch(submitWrites([buildClientWrite()]));

    expect(result).toMatchObject({ status: 'refused', failure: { code: 'storage_failed' } });
    expect([getEntries(phone), getRoutes(phone)]).toEqual([[], []]);
  });
});

describe('sending', () => {
  test.each([
    ['a timeout', () => Promise.reject(new AxiosError('timeout'))],
    ['a 429', () => buildErrorResponse(429, 'throttled')],
    ['a 503', () => buildErrorResponse(503, 'database_busy')],
    ['a captive portal', () => ({ data: '<html></html>', contentType: 'text/html' })],
  ])('after %s the entry is retried with the same key', async (_, respond) => {
    const phone = await createSignedInPhone();
    phone.api.setResponse('POST /clients', respond);
    await enqueueAndSynchronize(phone, buildClientWrite());

    phone.api.setResponse('POST /clients', { data: {} });
    await jest.advanceTimersByTimeAsync(30_000);

    expect(getEntries(phone)).toEqual([]);
    expect(new Set(getKeys(phone, 'POST /clients')).size).toBe(1);
  });

  test('no pull follows a write whose outcome is unknown', async () => {
    const phone = await createSignedInPhone();
    phone.api.setResponse('POST /clients', () => Promise.reject(new AxiosError('timeout')));
    phone.api.requests.length = 0;

    await enqueueAndSynchronize(phone, buildClientWrite());

    expect(phone.api.requests.map(({ route }) => route)).not.toContain('GET /sync');
  });

  test('a repeated 500 fails the entry', async () => {
    const phone = await createSignedInPhone();
    phone.api.setResponse('POST /clients', buildErrorResponse(500, 'server_error'));

    await enqueueAndSynchronize(phone, buildClientWrite());

    expect([getStatuses(phone), getRoutes(phone)]).toEqual([['failed'], ['POST /clients', 'POST /clients']]);
  });

  test('a failed create holds its dependents and lets other writes pass', async () => {
    const phone = await createSignedInPhone();
    const clientWrite = buildClientWrite();
    const orderWrite = buildOrderWrite(clientWrite.recordId);
    phone.api.setResponse('POST /clients', INVALID_PHONE);

    await enqueueAndSynchronize(
      phone,
      clientWrite,
      orderWrite,
      buildPaymentWrite(orderWrite.recordId),
      buildOrderWrite('other'),
    );

    expect([getStatuses(phone), getRoutes(phone)]).toEqual([
      ['failed', 'pending', 'pending'],
      ['POST /clients', 'POST /orders'],
    ]);
  });

  test('a queued sketch file is deleted once the server has it', async () => {
    const phone = await createSignedInPhone();
    const body = { id: 'sketch-1', uri: 'file:///sketch.jpg' };

    await enqueueAndSynchronize(phone, { resource: 'orders', action: 'add-sketch', recordId: 'order-1', body });

    expect(phone.device.sketchFiles.remove).toHaveBeenCalledWith('file:///sketch.jpg');
  });

  test('a sketch whose file is missing fails instead of blocking the queue', async () => {
    const phone = await createSignedInPhone();
    phone.device.sketchFiles.buildUploadPart.mockRejectedValue(new Error('missing'));
    const body = { id: 'sketch-1', uri: 'file:///sketch.jpg' };

    await enqueueAndSynchronize(
      phone,
      { resource: 'orders', action: 'add-sketch', recordId: 'order-1', body },
      buildClientWrite(),
    );

    expect([getStatuses(phone), getRoutes(phone)]).toEqual([['failed'], ['POST /clients']]);
  });
});

describe('a failed write', () => {
  async function createPhoneWithFailedClient() {
    const phone = await createSignedInPhone();
    const clientWrite = buildClientWrite();
    phone.api.setResponse('POST /clients', INVALID_PHONE);
    await enqueueAndSynchronize(phone, clientWrite, buildOrderWrite(clientWrite.recordId));
    const failedEntry = getEntries(phone)[0]!;
    const correction: Write = {
      resource: 'clients',
      action: 'update',
      recordId: clientWrite.recordId,
      body: { phone: '+919123456780' },
      replaces: failedEntry.idempotencyKey,
    };
    phone.api.requests.length = 0;
    return { phone, failedEntry, correction };
  }

  test('is corrected by an edit, which is sent as the create before its dependents', async () => {
    const { phone, correction } = await createPhoneWithFailedClient();
    phone.api.setResponse('POST /clients', { data: {} });

    await phone.store.dispatch(submitWrites([correction]));

    expect(phone.api.listWrites()).toMatchObject([
      { route: 'POST /clients', body: { name: 'Aditi Menon', phone: '+919123456780' } },
      { route: 'POST /orders' },
    ]);
  });

  test('stays queued with the new input when its correction is refused too', async () => {
    const { phone, correction } = await createPhoneWithFailedClient();

    await phone.store.dispatch(submitWrites([correction]));

    expect(getEntries(phone)).toMatchObject([
      { status: 'failed', body: { phone: '+919123456780' } },
      { status: 'pending' },
    ]);
  });

  test('can be retried unchanged', async () => {
    const { phone, failedEntry } = await createPhoneWithFailedClient();
    phone.api.setResponse('POST /clients', { data: {} });

    await phone.store.dispatch(retryEntry(failedEntry));

    expect(getRoutes(phone)).toEqual(['POST /clients', 'POST /orders']);
  });

  test('leaves no record behind when discarded', async () => {
    const { phone, failedEntry } = await createPhoneWithFailedClient();

    await phone.store.dispatch(discardEntry(failedEntry));

    expect(selectAll.clients(phone.store.getState())).toEqual([]);
  });

  test('that was stale fails the later edits of its order when discarded', async () => {
    const order = buildOrder(buildClient());
    const phone = await createSignedInPhone({ records: { orders: [order] } });
    phone.api.setResponse(`PATCH /orders/${order.id}`, buildErrorResponse(409, 'stale_version'));
    const edit = { resource: 'orders', action: 'update', recordId: order.id } as const;
    await enqueueAndSynchronize(
      phone,
      { ...edit, body: { discount: '10', baseVersion: 1 } },
      { ...edit, body: { discount: '20', baseVersion: 2 } },
    );

    await phone.store.dispatch(discardEntry(getEntries(phone)[0]!));

    expect(getEntries(phone)).toMatchObject([{ status: 'failed', body: { discount: '20' } }]);
  });
});

describe('a command', () => {
  const issueInvoice = (orderId: string) =>
    runCommand({
      name: `issue/${orderId}`,
      dependsOn: [orderId],
      send: ({ invoices }, key) => invoices.issue({ orderId }, key),
    });

  test('keeps its idempotency key across a lost response', async () => {
    const phone = await createSignedInPhone();
    phone.api.setResponse('POST /invoices', () => Promise.reject(new AxiosError('timeout')));

    await phone.store.dispatch(issueInvoice('order-1'));
    await phone.store.dispatch(issueInvoice('order-1'));

    const [firstKey, secondKey] = getKeys(phone, 'POST /invoices');
    expect(secondKey).toBe(firstKey);
  });

  test('gets a new key after it has succeeded', async () => {
    const phone = await createSignedInPhone();

    await phone.store.dispatch(issueInvoice('order-1'));
    await phone.store.dispatch(issueInvoice('order-1'));

    expect(new Set(getKeys(phone, 'POST /invoices')).size).toBe(2);
  });

  test('is not sent while a write that it depends on has failed', async () => {
    const phone = await createSignedInPhone();
    const orderWrite = buildOrderWrite('client-1');
    phone.api.setResponse('POST /orders', buildErrorResponse(409, 'client_deleted'));
    await enqueueAndSynchronize(phone, orderWrite);

    const result = await phone.store.dispatch(issueInvoice(orderWrite.recordId));

    expect([result, getRoutes(phone)]).toMatchObject([{ failure: { code: 'failed_dependency' } }, ['POST /orders']]);
  });
});
