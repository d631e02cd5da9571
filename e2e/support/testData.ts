import { randomUUID } from 'node:crypto';

import type { Item } from '@/types';

export type Fields = Record<string, unknown>;

export const TEST_PASSWORD = 'needle-and-thread';
export const NEW_PASSWORD = 'silk-and-zari-border';
/** A Maharashtra GSTIN with a correct check digit. */
export const TEST_GSTIN = '27AAPFU0939F1ZV';

export function buildUniqueEmail(prefix: string): string {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns an order line. The default is a service of 1 x 1000 at 5% GST. */
export function buildLine(fields: Fields = {}): Fields {
  return { kind: 'service', description: 'Blouse stitching', qty: '1', unitPrice: '1000', gstRate: 5, ...fields };
}

export function buildItemLine(item: Item, qty: string): Fields {
  return buildLine({ kind: 'item', itemId: item.id, description: item.name, qty });
}
