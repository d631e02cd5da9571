import { AxiosError } from 'axios';

import { createPhone, createSignedInPhone, type Phone } from '@/tests/createPhone';
import { buildClient, buildOrder, buildPayment } from '@/tests/records';
import { buildPaymentWrite } from '@/tests/writes';
import type { Role } from '@/types';

import { selectIsOnline } from './slice';
import { synchronize } from './synchronize';
import { submitWrites } from '../queue/submit';
import { fetchRecord } from '../records/fetching';
import { selectAll, selectRecord } from '../selectors/tables';

jest.useFakeTimers();

const SYNC_PAGE = { records: {}, deleted: {}, hasMore: false, reset: false, snapshotSize: null };
const rejectWithTimeout = () => Promise.reject(new AxiosError('timeout'));
const getClientNames = ({ store }: Phone) => selectAll.clients(store.getState()).map((client) => client.name);
const getStoredKeys = ({ device }: Phone) => [...device.storages.cache.entries.keys()];

test('an empty poll changes no state and writes nothing to disk', async () => {
  const { store, device } = await createSignedInPhone();
  const state = store.getState();
  jest.clearAllMocks();

  await store.dispatch(synchronize('/tasks'));

  expect(store.getState()).toBe(state);
  expect(device.storages.cache.write).not.toHaveBeenCalled();
  expect(device.storages.queue.write).not.toHaveBeenCalled();
});

test('a pull writes only the records that changed', async () => {
  const [unchanged, changed] = [buildClient(), buildClient()];
  const { store, device, api } = await createSignedInPhone({ records: { clients: [unchanged, changed] } });
  api.addChange({ clients: [{ ...unchanged }, { ...changed, name: 'Ananya Iyer' }] });

  await store.dispatch(synchronize());

  const batch = device.storages.cache.write.mock.lastCall?.[0];
  expect(batch?.set?.map(([key]) => key)).toEqual(['metadata', `clients/${changed.id}`]);
});

test('a deleted client leaves the store, the disk and the saved responses', async () => {
  const client = buildClient();
  const phone = await createSignedInPhone({ records: { clients: [client] } });
  await phone.device.storages.responses.write({ set: [['jobCard', '{}']] });
  phone.api.addChange({}, { clients: [client.id] });

  await phone.store.dispatch(synchronize());

  expect(getClientNames(phone)).toEqual([]);
  expect(getStoredKeys(phone)).not.toContain(`clients/${client.id}`);
  expect(await phone.device.storages.responses.readAll()).toEqual([]);
});

test('changes that a full disk rejected are written with the next pull', async () => {
  const [first, second] = [buildClient(), buildClient()];
  const phone = await createSignedInPhone();
  phone.device.storages.cache.write.mockRejectedValueOnce(new Error('disk full'));
  phone.api.addChange({ clients: [first] });
  await phone.store.dispatch(synchronize());

  phone.api.addChange({ clients: [second] });
  await phone.store.dispatch(synchronize());

  expect(getStoredKeys(phone)).toEqual(expect.arrayContaining([`clients/${first.id}`, `clients/${second.id}`]));
});

test('a record fetched from outside the working set is not persisted', async () => {
  const order = buildOrder(buildClient());
  const phone = await createSignedInPhone();
  phone.api.setResponse(`GET /orders/${order.id}`, { data: order });
  await phone.store.dispatch(fetchRecord('orders', order.id));

  phone.api.addChange({ clients: [buildClient()] });
  await phone.store.dispatch(synchronize());

  expect(selectRecord(phone.store.getState(), 'orders', order.id)).toEqual(order);
  expect(getStoredKeys(phone)).not.toContain(`orders/${order.id}`);
});

describe('a snapshot that is interrupted after its first page', () => {
  async function interruptSnapshot(role: Role = 'owner') {
    const phone = await createSignedInPhone({ records: { clients: [buildClient({ name: 'Old' })] } });
    const records = { clients: [buildClient({ name: 'First' })], members: [{ ...phone.member, role }] };
    const firstPage = { ...SYNC_PAGE, records, cursor: 'page-2', hasMore: true, reset: true, snapshotSize: 4 };
    phone.api.setResponse('GET /sync', ({ params }) =>
      params.since === '1' ? { data: firstPage } : rejectWithTimeout(),
    );
    await phone.store.dispatch(synchronize());
    return phone;
  }

  test('leaves the old cache in place', async () => {
    expect(getClientNames(await interruptSnapshot())).toEqual(['Old']);
  });

  test('erases the old cache if the role has changed', async () => {
    const phone = await interruptSnapshot('tailor');

    expect([getClientNames(phone), getStoredKeys(phone)]).toEqual([[], ['metadata']]);
  });

  test('reports its progress', async () => {
    expect((await interruptSnapshot()).store.getState().sync.snapshotProgress).toBe(0.5);
  });

  test('continues from that page and then replaces the cache', async () => {
    const phone = await interruptSnapshot();
    phone.api.setResponse('GET /sync', ({ params }) => {
      const clients = params.since === 'page-2' ? [buildClient({ name: 'Second' })] : [];
      return { data: { ...SYNC_PAGE, records: { clients }, cursor: 'end' } };
    });

    await phone.store.dispatch(synchronize());

    expect(getClientNames(phone)).toEqual(['First', 'Second']);
  });
});

test('a cache older than 30 days is replaced by a snapshot', async () => {
  const { store, api } = await createSignedInPhone();
  jest.setSystemTime(Date.now() + 31 * 24 * 60 * 60_000);

  await store.dispatch(synchronize());

  expect(api.requests.at(-1)?.params).toEqual({ since: '' });
});

test('a payment counts exactly once from submit to pull', async () => {
  const order = buildOrder(buildClient());
  const write = buildPaymentWrite(order.id, '500.00');
  const { store, api } = await createSignedInPhone({ records: { orders: [order] } });
  const balances = new Set<string | undefined>();
  store.subscribe(() => balances.add(selectRecord(store.getState(), 'orders', order.id)?.balance));
  api.addChange({
    orders: [{ ...order, paidTotal: '500.00', balance: '550.00' }],
    payments: [buildPayment(order, { id: write.recordId })],
  });

  await store.dispatch(submitWrites([write]));
  await store.dispatch(synchronize());

  expect([...balances]).toEqual(['550.00']);
});

test('an unreachable server counts as offline until a retry succeeds', async () => {
  const { store, api, signIn } = createPhone();
  await signIn();
  api.setResponse('GET /sync', rejectWithTimeout);
  await store.dispatch(synchronize());
  const isOnlineAfterFailure = selectIsOnline(store.getState());

  api.setResponse('GET /sync', api.getDefaultResponse);
  await jest.advanceTimersByTimeAsync(1000);

  expect([isOnlineAfterFailure, selectIsOnline(store.getState())]).toEqual([false, true]);
});
