import type { Failure } from '@/types/failure';
import type { Write } from '@/types/writes';

export interface EntrySummary {
  title: string;
  detail: string;
}

export type QueueEntry = Write & {
  idempotencyKey: string;
  /** The ids of the records that the write changes or references. */
  dependsOn: string[];
  /** A sent entry stays until a pull brings its effect into the cache. */
  status: 'pending' | 'sent' | 'failed';
  failure?: Failure;
  createdAt: string;
  /** Describes the write to the user, even after its records have left the cache. */
  summary: EntrySummary;
};

/** Returns the write's record id and every `…Id` value of its body and its lines. */
export function listReferencedIds({ recordId, body }: Write): string[] {
  const objects: object[] = body ? [body, ...(('lines' in body && body.lines) || [])] : [];
  const references = objects.flatMap(Object.entries).filter(([key, value]) => key.endsWith('Id') && value);
  return [...new Set([recordId, ...references.map(([, value]) => String(value))])];
}

/**
 * Returns the pending entries that wait for a failed one, directly or through another held entry.
 *
 * An unsent create holds everything that references its record. Any other unsent write holds only later writes to
 * the same record, and a sketch holds nothing.
 */
export function findHeldEntries(entries: readonly QueueEntry[]): QueueEntry[] {
  const uncreatedIds = new Set<string>();
  const blockedIds = new Set<string>();
  const heldEntries: QueueEntry[] = [];
  for (const entry of entries) {
    const isHeld =
      entry.status === 'pending' &&
      (blockedIds.has(entry.recordId) || entry.dependsOn.some((id) => uncreatedIds.has(id)));
    if (isHeld) heldEntries.push(entry);
    if ((isHeld || entry.status === 'failed') && !entry.action.endsWith('sketch')) {
      (entry.action === 'create' ? uncreatedIds : blockedIds).add(entry.recordId);
    }
  }
  return heldEntries;
}
