import { STAGE_SEQUENCE } from '@/constants/labels';
import type { Boutique, Client, Order, Stage, Task } from '@/types';

/** The number of an order that the server has not numbered yet. */
export const UNASSIGNED_ORDER_NUMBER = 0;

/** Returns "#142", or null until the order has synced. */
export function formatOrderNumber(order: Pick<Order, 'number'>): string | null {
  return order.number === UNASSIGNED_ORDER_NUMBER ? null : `#${order.number}`;
}

export function isOrderOpen(order: Order): boolean {
  return order.status !== 'delivered' && order.status !== 'cancelled';
}

/** Whether the order's tasks are still to be worked on. */
export function isOrderInProgress(order: Order): boolean {
  return order.status === 'confirmed' || order.status === 'in_production';
}

export function isOrderLate(order: Order, today: string): boolean {
  return isOrderInProgress(order) && order.deadline < today;
}

/** Whether the order's balance counts as money that the client owes. */
export function isOrderBillable(order: Order): boolean {
  return order.status !== 'draft' && order.status !== 'cancelled';
}

export function isInterstateSupply(boutique: Boutique | undefined, client: Client | undefined): boolean {
  return Boolean(client?.stateCode) && client?.stateCode !== boutique?.stateCode;
}

/** The offline counterpart of the server's rule. Both are tested on cases/current-stage.json. */
export function findCurrentStage(tasks: readonly Pick<Task, 'stage' | 'status' | 'isSkipped'>[]): Stage | null {
  const sequence = STAGE_SEQUENCE.flatMap((stage) => tasks.filter((task) => task.stage === stage));
  const furthestIndex = sequence.map((task) => task.status !== 'todo' && !task.isSkipped).lastIndexOf(true);
  return sequence.slice(Math.max(furthestIndex, 0)).find((task) => task.status !== 'done')?.stage ?? null;
}
