import type { Order } from '@/types';

import type { PhoneOptions } from './createPhone';
import { fillField, pressControl } from './interactions';
import { buildClient, buildOrderLine } from './records';
import { buildItem } from './stockRecords';
import type { StubApi } from './stubApi';

export const client = buildClient();
export const item = buildItem({ onHand: '5.000', reserved: '4.000', available: '1.000' });
export const itemLine = buildOrderLine({ kind: 'item', itemId: item.id, description: 'Silk', qty: '4.000', unit: 'm' });
export const NEW_ORDER_URL = `/orders/new?clientId=${client.id}`;

export function buildPhoneOptions(...orders: Order[]): PhoneOptions {
  return { records: { clients: [client], items: [item], orders } };
}

/** Returns the routes of the writes that `api` received, with each UUID replaced by ":id". */
export function listRoutes(api: StubApi): string[] {
  return api.listWrites().map(({ route }) => route.replace(/[\da-f-]{36}/g, ':id'));
}

export async function editLine(name: string | RegExp, label: string, text: string): Promise<void> {
  await pressControl('button', name);
  fillField(label, text);
  await pressControl('button', 'Done');
}
