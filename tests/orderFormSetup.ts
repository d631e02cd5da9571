import { fillField, press } from './interactions';
import { buildClient, buildOrderLine } from './records';
import { buildItem } from './stockRecords';

export const client = buildClient();
export const item = buildItem({ onHand: '5.000', reserved: '4.000', available: '1.000' });
export const itemLine = buildOrderLine({ kind: 'item', itemId: item.id, description: 'Silk', qty: '4.000', unit: 'm' });
export const NEW_ORDER_URL = `/orders/new?clientId=${client.id}`;

export function buildOptions(...orders) {
  return { records: { clients: [client], items: [item], orders } };
}

export function listRoutes(api) {
  return api.listWrites().map(({ route }) => route.replace(/[\da-f-]{36}/g, ':id'));
}

export async function editLine(name, label, text) {
  await press('button', name);
  fillField(label, text);
  await press('button', 'Done');
}
