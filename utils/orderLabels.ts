/** An order's state in the user's words, for cards, rows and the detail screen. */
import { Big } from 'big.js';

import { ORDER_STATUSES, STAGES } from '@/constants/labels';
import type { Tone } from '@/theme/tokens';
import type { Order } from '@/types';

import { countDaysBetween, formatDate, formatDueDate, formatPastDate, getIndiaDate } from './dates';
import { formatRupees } from './numbers';
import { formatOrderNumber, isOrderInProgress } from './orders';
import { joinParts } from './text';

/** Returns "Order #142", or "New order" until the order has synced. */
export function formatOrderTitle(order: Order): string {
  const number = formatOrderNumber(order);
  return number ? `Order ${number}` : 'New order';
}

/** Returns the current stage of an order in production, and the status of any other. */
export function getProgressLabel(order: Order): { label: string; tone: Tone } {
  return order.status === 'in_production' && order.currentStage
    ? STAGES[order.currentStage]
    : ORDER_STATUSES[order.status];
}

/** Only an order that is still being made counts as late. */
export function describeOrderDate(order: Order, today: string): string {
  if (order.deliveredAt) return `Delivered ${formatPastDate(getIndiaDate(order.deliveredAt), today)}`;
  if (order.status === 'cancelled') return `Ordered ${formatPastDate(getIndiaDate(order.createdAt), today)}`;
  return isOrderInProgress(order) || order.deadline >= today
    ? formatDueDate(order.deadline, today)
    : `Was due ${formatDate(order.deadline)}`;
}

/** Returns "Due Thu, 14 Jan · in 4 days" while the order is being made. */
export function describeDeadline(order: Order, today: string): string {
  if (!isOrderInProgress(order)) return describeOrderDate(order, today);
  const dayCount = countDaysBetween(today, order.deadline);
  const distance =
    dayCount < 0 ? formatDueDate(order.deadline, today) : (['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`);
  return joinParts(`Due ${formatDate(order.deadline)}`, distance);
}

/** Whether the order was cancelled with money paid that is neither refunded nor kept yet. */
export function isAdvanceUndecided(order: Order): boolean {
  return order.advanceDecision === 'pending';
}

/** Returns null if the member may not see prices, or if the order involves no money. */
export function describeOrderBalance(order: Order): { label: string; tone?: Tone } | null {
  if (order.total === undefined) return null;
  const balance = new Big(order.balance ?? 0);
  if (order.status === 'cancelled') {
    return isAdvanceUndecided(order)
      ? { label: `${formatRupees(order.paidTotal ?? 0)} to settle`, tone: 'warning' }
      : null;
  }
  if (balance.lt(0)) return { label: `${formatRupees(balance.abs())} refund due`, tone: 'warning' };
  if (new Big(order.total).eq(0)) return null;
  if (order.status === 'draft') return { label: formatRupees(order.total) };
  if (balance.eq(0)) return { label: 'Paid', tone: 'success' };
  return { label: `${formatRupees(balance)} due`, tone: order.status === 'delivered' ? 'danger' : undefined };
}
