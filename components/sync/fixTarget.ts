import type { Href } from 'expo-router';

import type { QueueEntry } from '@/store/queue/entry';
import { selectRecord } from '@/store/selectors/tables';
import type { RootState } from '@/store/types';
import type { Appointment, Item, Order } from '@/types';

export type FixSheetTarget =
  | { kind: 'booking'; appointment: Appointment }
  | { kind: 'payment'; order: Order }
  | { kind: 'adjustment'; item: Item };

export type FixTarget = FixSheetTarget | { kind: 'form'; href: Href };

const ROUTE_SEGMENTS = {
  clients: 'clients',
  items: 'inventory',
  measurementSets: 'measurements',
  orders: 'orders',
  purchases: 'purchases',
  vendors: 'vendors',
} as const;

/** Refusals that no change to the input can resolve. */
const UNCORRECTABLE_CODES = ['client_deleted', 'invalid_status', 'not_found', 'permission_denied'];

/** Returns the form or sheet that corrects a failed entry, or undefined if the entry can only be sent again. */
export function selectFixTarget(state: RootState, entry: QueueEntry): FixTarget | undefined {
  const { resource, action, recordId: id } = entry;
  if (UNCORRECTABLE_CODES.includes(entry.failure?.code ?? '') || !selectRecord(state, resource, id)) return undefined;

  if (resource === 'payments' && action === 'create') {
    const order = selectRecord(state, 'orders', entry.body.orderId);
    return order && { kind: 'payment', order };
  }
  if (action === 'adjust') {
    const item = selectRecord(state, 'items', id);
    return item && { kind: 'adjustment', item };
  }
  if (action !== 'create' && action !== 'update' && action !== 'confirm') return undefined;
  // The form confirms only a draft, and a later queued write may have closed the order.
  if (action === 'confirm' && selectRecord(state, 'orders', id)?.status !== 'draft') return undefined;
  // Keeping an advance is a patch of a cancelled order, which the order form does not open.
  if (resource === 'orders' && action === 'update' && entry.body.advanceDecision) return undefined;
  if (resource === 'appointments') {
    const appointment = selectRecord(state, 'appointments', id);
    return appointment && { kind: 'booking', appointment };
  }
  return resource === 'tasks' ? undefined : { kind: 'form', href: `/${ROUTE_SEGMENTS[resource]}/${id}/edit` };
}
