/** Three phones write through a faulty network to the real server. FAULT_WRITE_COUNT and FAULT_SEED vary the run. */
import { createRepositories } from '@/repositories';
import { createTransport } from '@/services/transport';
import { findHeldEntries } from '@/store/queue/entry';
import { retryEntry, submitWrites } from '@/store/queue/submit';
import { discardEntry } from '@/store/queue/updates';
import { RESOURCE_NAMES, type Tables } from '@/store/records/tables';
import { selectFailedEntries } from '@/store/selectors/queue';
import { selectMemberId, selectTables } from '@/store/selectors/tables';
import { authenticate } from '@/store/session/lifecycle';
import { connectivityChanged } from '@/store/sync/slice';
import { synchronize } from '@/store/sync/synchronize';
import { wireStore } from '@/store/wiring';
import type { Write } from '@/types/writes';

import { createFakeDevice } from '../fakeDevice';
import { FAULTS, FaultyPhone } from './FaultyPhone';
import { createRandom, type Random } from './random';
import { buildRandomWrite, type ServerState, type TrackedWrite, WRITE_KINDS } from './randomWrites';
import { sendOverHttp, startServer } from './server';

const WRITE_COUNT = Number(process.env.FAULT_WRITE_COUNT ?? 120);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const FAULT_RATE = 0.25;
const CREDENTIALS = { email: 'owner@example.com', password: 'needle-and-thread' };
const BOUTIQUE = { name: 'Saanjh Boutique', stateCode: '27', invoicePrefix: 'SB' } as const;

// The run synchronizes explicitly, so the retry timers of killed apps never fire.
jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });

const trackedWrites: TrackedWrite[] = [];
/** The writes that a form or the list of unsent changes showed as not saved. */
const rejectedWriteIds = new Set<string>();
let phones: FaultyPhone[];
let serverState: ServerState;
let server: Awaited<ReturnType<typeof startServer>>;

const identifyWrite = ({ recordId, action, body }: Write) => JSON.stringify([recordId, action, body]);
const listEntities = (tables: Tables) =>
  Object.fromEntries(RESOURCE_NAMES.map((name) => [name, tables[name].entities]));

/** Discards a failed write and toggles connectivity, each at random, then submits one write and synchronizes. */
function performStep(phone: FaultyPhone, random: Random): Promise<void> {
  return phone.runTask(async ({ dispatch, getState }) => {
    const trackedWrite = buildRandomWrite(selectTables(getState()), selectMemberId(getState()), random);
    const failedEntry = selectFailedEntries(getState())[0];
    if (failedEntry && random.nextFraction() < 0.5) {
      rejectedWriteIds.add(identifyWrite(failedEntry));
      await dispatch(discardEntry(failedEntry));
    }
    if (random.nextFraction() < 0.2) dispatch(connectivityChanged(!getState().sync.isConnected));

    trackedWrites.push(trackedWrite);
    const result = await dispatch(submitWrites([trackedWrite.write]));
    if (result.status === 'refused') rejectedWriteIds.add(identifyWrite(trackedWrite.write));
    await dispatch(synchronize());
  });
}

/** Disables faults and retries each failed write once. The writes that stay queued count as rejected. */
async function drainQueue(phone: FaultyPhone): Promise<void> {
  phone.faultRate = 0;
  await phone.restart();
  for (const entry of selectFailedEntries(phone.store.getState())) await phone.store.dispatch(retryEntry(entry));
  await phone.store.dispatch(synchronize());
  for (const entry of phone.store.getState().queue.entries) rejectedWriteIds.add(identifyWrite(entry));
}

async function readServerState(): Promise<ServerState> {
  const device = createFakeDevice();
  const transport = createTransport(server.url, sendOverHttp);
  const { store, apiClient } = wireStore({ transport, device, onPermissionDenied: jest.fn() });
  await store.dispatch(authenticate(({ account }) => account.signIn(CREDENTIALS)));
  await store.dispatch(synchronize());

  const { tables } = store.getState().records;
  const stockMoves: ServerState['stockMoves'] = [];
  for (const itemId of tables.items.ids) {
    let cursor: string | undefined;
    do {
      const page = await createRepositories(apiClient, device.sketchFiles).stockMoves.list(itemId, cursor);
      stockMoves.push(...page.results);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
  return { tables, stockMoves };
}

beforeAll(async () => {
  server = await startServer();
  const data = { ...CREDENTIALS, name: 'Meera Kapoor', boutique: BOUTIQUE };
  await createTransport(server.url, sendOverHttp)({ method: 'post', url: '/auth/signup', data });

  phones = [0, 1, 2].map((index) => new FaultyPhone(server.url, createRandom(SEED * 10 + index)));
  await Promise.all(
    phones.map(async (phone, index) => {
      await phone.store.dispatch(authenticate(({ account }) => account.signIn(CREDENTIALS)));
      await phone.store.dispatch(synchronize());
      phone.faultRate = FAULT_RATE;
      const random = createRandom(SEED * 100 + index);
      while (trackedWrites.length < WRITE_COUNT) await performStep(phone, random);
    }),
  );

  for (const phone of phones) await drainQueue(phone);
  for (const phone of phones) await phone.store.dispatch(synchronize());
  serverState = await readServerState();
}, 600_000);

afterAll(() => server.stop());

test('the run injects every kind of fault', () => {
  expect(new Set(phones.flatMap((phone) => phone.injectedFaults))).toEqual(new Set(FAULTS));
});

test('the server applies every kind of write at least once', () => {
  const appliedWrites = trackedWrites.filter(({ countEffects }) => countEffects(serverState) > 0);

  expect(new Set(appliedWrites.map(({ write }) => `${write.resource}/${write.action}`))).toEqual(new Set(WRITE_KINDS));
});

test('every write is applied exactly once, or not at all and shown as not saved', () => {
  const mismatches = trackedWrites.filter(
    ({ write, countEffects }) => countEffects(serverState) !== (rejectedWriteIds.has(identifyWrite(write)) ? 0 : 1),
  );

  expect(mismatches.map(({ write }) => write)).toEqual([]);
  expect(rejectedWriteIds.size).toBeLessThan(WRITE_COUNT / 2);
});

test('what remains in a queue has failed or waits for a failed write', () => {
  for (const { store } of phones) {
    const { entries } = store.getState().queue;
    expect(entries.filter((entry) => entry.status !== 'failed')).toEqual(findHeldEntries(entries));
  }
});

test('each phone’s stored cache equals the server’s records', async () => {
  for (const phone of phones) {
    await phone.restart();
    expect(listEntities(phone.store.getState().records.tables)).toEqual(listEntities(serverState.tables));
    await phone.store.dispatch(synchronize());
  }
});
