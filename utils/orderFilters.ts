import { Big } from 'big.js';

import type { Order } from '@/types';

import { shiftDate } from './dates';
import { normalizeDigits } from './numbers';
import { isOrderBillable, isOrderLate, isOrderOpen } from './orders';
import { isOrderDeliverable } from './orderSteps';

export const ORDER_FILTERS = ['open', 'late', 'week', 'ready', 'unpaid', 'draft', 'delivered', 'cancelled'] as const;
export type OrderFilter = (typeof ORDER_FILTERS)[number];

const WEEK_DAY_COUNT = 7;

/** Reads "142" or "#142". Returns null for any other text. */
export function parseOrderNumber(text: string): number | null {
  const digits = /^#?\s*(\d{1,9})$/.exec(normalizeDigits(text).trim())?.[1];
  return digits ? Number(digits) : null;
}

/** Whether the filter also covers orders outside the working set, which the server lists page by page. */
export function isHistoryFilter(filter: OrderFilter): filter is 'delivered' | 'cancelled' {
  return filter === 'delivered' || filter === 'cancelled';
}

export function isOrderUnpaid(order: Order): boolean {
  return isOrderBillable(order) && new Big(order.balance ?? 0).gt(0);
}

export function buildOrderPredicate(filter: OrderFilter, today: string): (order: Order) => boolean {
  switch (filter) {
    case 'open':
      return isOrderOpen;
    case 'late':
      return (order) => isOrderLate(order, today);
    case 'week': {
      const endDate = shiftDate(today, WEEK_DAY_COUNT);
      return (order) => isOrderDeliverable(order) && order.deadline >= today && order.deadline < endDate;
    }
    case 'unpaid':
      return isOrderUnpaid;
    default:
      return (order) => order.status === filter;
  }
}
