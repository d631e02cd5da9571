import { createPhone, createSignedInPhone, type Phone } from '@/tests/createPhone';
import { buildClient, buildMember } from '@/tests/records';
import { buildErrorResponse } from '@/tests/stubApi';
import { buildClientWrite, buildPaymentWrite } from '@/tests/writes';

import { eraseUnreadableQueue, expireSession, restoreSession, signOut } from './lifecycle';
import { enqueueWrites } from '../queue/submit';
import { eraseOrphanedEntries } from '../queue/updates';
import { selectAll } from '../selectors/tables';
import { connectivityChanged } from '../sync/slice';
import { synchronize } from '../sync/synchronize';

jest.useFakeTimers();

const getClientNames = ({ store }: Phone) => selectAll.clients(store.getState()).map((client) => client.name);

/** The phone is offline, with Ananya Rao in its cache and Aditi Menon in its queue. */
async function createPhoneWithUnsentClient() {
  const phone = await createSignedInPhone({ records: { clients: [buildClient()] } });
  phone.store.dispatch(connectivityChanged(false));
  await phone.store.dispatch(enqueueWrites([buildClientWrite()]));
  return phone;
}

async function restartOffline({ device, member }: Phone) {
  const phone = createPhone({ device, member });
  phone.store.dispatch(connectivityChanged(false));
  await phone.store.dispatch(restoreSession());
  return phone;
}

test('a restart shows the cache and the queue without a request', async () => {
  const phone = await restartOffline(await createPhoneWithUnsentClient());

  expect([getClientNames(phone), phone.api.requests]).toEqual([['Ananya Rao', 'Aditi Menon'], []]);
});

test('a corrupt cache is dropped and the queue is kept', async () => {
  const firstPhone = await createPhoneWithUnsentClient();
  firstPhone.device.storages.cache.entries.set('clients/broken', '{"id": ');

  const phone = await restartOffline(firstPhone);

  expect([getClientNames(phone), phone.store.getState().records.cursor]).toEqual([['Aditi Menon'], null]);
});

test('an unreadable queue is reported and left on disk', async () => {
  const firstPhone = await createPhoneWithUnsentClient();
  firstPhone.device.storages.queue.readAll.mockRejectedValueOnce(new Error('malformed database'));

  const { store, device } = await restartOffline(firstPhone);

  expect([store.getState().session.status, device.storages.queue.entries.size]).toEqual(['queueUnreadable', 1]);
});

test('erasing an unreadable queue opens the session', async () => {
  const firstPhone = await createPhoneWithUnsentClient();
  firstPhone.device.storages.queue.entries.set('broken', '{');
  const { store } = await restartOffline(firstPhone);

  await store.dispatch(eraseUnreadableQueue());

  expect(store.getState().session.status).toBe('signedIn');
});

test('a queue in format version 1 is sent', async () => {
  const { device, member } = await createSignedInPhone();
  const entry = {
    resource: 'clients',
    action: 'create',
    recordId: 'client-1',
    body: { name: 'Aditi Menon', phone: '+919820041127' },
    idempotencyKey: 'key-1',
    dependsOn: ['client-1'],
    status: 'pending',
    createdAt: '2027-01-10T10:00:00.000+05:30',
    summary: { title: 'New client', detail: 'Aditi Menon' },
  };
  const storedQueue = { formatVersion: 1, userId: member.userId, memberId: member.id, entries: [entry] };
  device.storages.queue.entries.set(member.id, JSON.stringify(storedQueue));

  const { api } = await createSignedInPhone({ device, member });

  expect(api.listWrites()).toEqual([{ route: 'POST /clients', body: { id: 'client-1', ...entry.body } }]);
});

test('signing out erases the tokens, the cache and the queue', async () => {
  const { store, device } = await createPhoneWithUnsentClient();

  await store.dispatch(signOut());

  const { cache, queue, preferences } = device.storages;
  expect([await device.tokenStorage.load(), cache.entries.size, queue.entries.size, preferences.entries.size]).toEqual([
    null,
    0,
    0,
    0,
  ]);
});

describe('after an expired session', () => {
  async function createExpiredPhone() {
    const phone = await createPhoneWithUnsentClient();
    phone.store.dispatch(expireSession());
    return phone;
  }

  test('the store holds no records', async () => {
    expect(getClientNames(await createExpiredPhone())).toEqual([]);
  });

  test('another user neither sees nor sends the first user’s data', async () => {
    const { device } = await createExpiredPhone();

    const phone = await createSignedInPhone({ device, member: buildMember('manager') });

    expect([getClientNames(phone), phone.api.listWrites(), phone.store.getState().queue.orphanedEntries]).toEqual([
      [],
      [],
      [],
    ]);
  });

  test('the first user’s write is sent when she returns, even after another user signed out', async () => {
    const { device, member } = await createExpiredPhone();
    const otherPhone = await createSignedInPhone({ device, member: buildMember('manager') });
    await otherPhone.store.dispatch(signOut());

    const { api } = await createSignedInPhone({ device, member });

    expect(api.listWrites()).toMatchObject([{ route: 'POST /clients', body: { name: 'Aditi Menon' } }]);
  });
});

describe('a removed member', () => {
  async function removeMemberWithUnsentPayment() {
    const phone = await createSignedInPhone({ records: { clients: [buildClient()] } });
    phone.api.setResponse('POST /payments', buildErrorResponse(403, 'no_membership'));
    phone.api.setResponse('GET /me', { data: { user: { id: phone.member.userId }, member: null, boutique: null } });
    await phone.store.dispatch(enqueueWrites([buildPaymentWrite('order-1')]));
    await phone.store.dispatch(synchronize());
    await jest.advanceTimersByTimeAsync(0);
    return phone;
  }

  test('loses the cache', async () => {
    const phone = await removeMemberWithUnsentPayment();

    expect([getClientNames(phone), phone.device.storages.cache.entries.size]).toEqual([[], 0]);
  });

  test('keeps the unsent payment to be shown', async () => {
    const { store } = await removeMemberWithUnsentPayment();

    expect(store.getState().queue.orphanedEntries).toMatchObject([{ summary: { title: 'Payment of ₹500 · Cash' } }]);
  });

  test('erases the unsent payment on request', async () => {
    const { store, device } = await removeMemberWithUnsentPayment();

    await store.dispatch(eraseOrphanedEntries());

    expect(device.storages.queue.entries.size).toBe(0);
  });
});

test('the crash reporter gets only the user id and role', async () => {
  const { device, member } = await createSignedInPhone({ member: buildMember('tailor') });

  expect(device.crashReporter.setUser).toHaveBeenLastCalledWith({ id: member.userId, role: 'tailor' });
});
