import { Big } from 'big.js';

import type { Order } from '@/types';

import { shiftDate } from './dates';
import { isOrderBillable, isOrderLate, isOrderOpen } from './orders';

export const ORDER_FILTERS = ['open', 'late', 'week', 'ready', 'unpaid', 'draft', 'delivered', 'cancelled'] as const;
export type OrderFilter = (typeof ORDER_FILTERS)[number];

const WEEK_DAY_COUNT = 7;

export function parseOrderFilter(value: string | undefined): OrderFilter {
  return ORDER_FILTERS.find((filter) => filter === value) ?? 'open';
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
      return (order) =>
        isOrderOpen(order) && order.status !== 'draft' && order.deadline >= today && order.deadline < endDate;
    }
    case 'unpaid':
      return isOrderUnpaid;
    default:
      return (order) => order.status === filter;
  }
}
