/** The queue database holds one row per membership, so one user's unsent writes survive another's sign-in. */
import type { KeyValueStorage } from '@/services/types';

import type { QueueEntry } from './entry';
import type { QueueState } from './slice';
import type { Identity } from '../session/slice';

/** Unsent writes exist nowhere else, so a new format needs a migration in `readStoredQueues`. */
const QUEUE_FORMAT_VERSION = 1;

interface StoredQueue {
  formatVersion: number;
  userId: string;
  memberId: string;
  entries: QueueEntry[];
}

async function readStoredQueues(storage: KeyValueStorage, userId: string): Promise<StoredQueue[]> {
  const queues = (await storage.readAll()).map(([, json]): StoredQueue => JSON.parse(json));
  const unknownQueue = queues.find((queue) => queue.formatVersion !== QUEUE_FORMAT_VERSION);
  if (unknownQueue) throw new Error(`unsupported queue formatVersion=${unknownQueue.formatVersion}`);
  return queues.filter((queue) => queue.userId === userId);
}

export async function readQueue(storage: KeyValueStorage, { user, memberId }: Identity): Promise<QueueState> {
  const queues = await readStoredQueues(storage, user.id);
  const orphanedQueues = queues.filter((queue) => queue.memberId !== memberId);
  return {
    entries: queues.find((queue) => queue.memberId === memberId)?.entries ?? [],
    orphanedEntries: orphanedQueues.flatMap((queue) => queue.entries).filter((entry) => entry.status !== 'sent'),
  };
}

export function writeQueue(
  storage: KeyValueStorage,
  userId: string,
  memberId: string,
  entries: QueueEntry[],
): Promise<void> {
  const queue: StoredQueue = { formatVersion: QUEUE_FORMAT_VERSION, userId, memberId, entries };
  return storage.write(entries.length > 0 ? { set: [[memberId, JSON.stringify(queue)]] } : { remove: [memberId] });
}

/** Deletes the user's queues, except the one of `keptMemberId`. Returns the deleted entries. */
export async function deleteQueues(
  storage: KeyValueStorage,
  userId: string,
  keptMemberId: string | null,
): Promise<QueueEntry[]> {
  const queues = (await readStoredQueues(storage, userId)).filter((queue) => queue.memberId !== keptMemberId);
  await storage.write({ remove: queues.map((queue) => queue.memberId) });
  return queues.flatMap((queue) => queue.entries);
}
