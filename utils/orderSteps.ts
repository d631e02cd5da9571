/** What can be done next with an order, and what prevents it. */
import type { Order, OrderStatus, Permission } from '@/types';

import { isOrderInvoiceable } from './invoices';
import { isOrderInProgress, UNASSIGNED_ORDER_NUMBER } from './orders';

export type NextStep = 'edit' | 'confirm' | 'shareWithTailor' | 'issueInvoice' | 'deliver' | 'repeat' | 'jobCard';

export const UNSYNCED_REASON = 'Available once this order has synced.';

const MAX_STEP_COUNT = 2;

const STEPS_BY_STATUS: Record<OrderStatus, NextStep[]> = {
  draft: ['edit', 'confirm'],
  confirmed: ['shareWithTailor', 'issueInvoice', 'deliver'],
  in_production: ['shareWithTailor', 'issueInvoice', 'deliver'],
  ready: ['issueInvoice', 'deliver'],
  delivered: ['repeat', 'issueInvoice'],
  cancelled: [],
};

/** Returns the actions of the detail screen's footer, the main one last. */
export function listNextSteps(order: Order, permissions: readonly Permission[]): NextStep[] {
  if (!permissions.includes('prices.read')) return ['jobCard'];
  const isAllowed = (step: NextStep) =>
    step === 'issueInvoice'
      ? permissions.includes('invoices.issue') && isOrderInvoiceable(order)
      : permissions.includes('orders.write');
  return STEPS_BY_STATUS[order.status].filter(isAllowed).slice(0, MAX_STEP_COUNT);
}

/** The `disabledReason` of an action that needs the order's number, link or documents from the server. */
export function findUnsyncedReason(order: Order): string | false {
  return order.number === UNASSIGNED_ORDER_NUMBER && UNSYNCED_REASON;
}

/** Whether the order is confirmed and neither delivered nor cancelled. */
export function isOrderDeliverable(order: Order): boolean {
  return isOrderInProgress(order) || order.status === 'ready';
}
