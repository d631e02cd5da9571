import { createSelector } from '@reduxjs/toolkit';

import type { Order, Payment } from '@/types';
import { groupByKey, sortByKey } from '@/utils/collections';
import { isOrderBillable } from '@/utils/orders';
import { getMaxAmount } from '@/utils/payments';

import type { RootState } from '../types';
import { selectAll, selectById } from './tables';

const NO_PAYMENTS: Payment[] = [];

const selectSortedPayments = createSelector([selectAll.payments], (payments) =>
  sortByKey(payments, (payment) => `${payment.at} ${payment.createdAt}`, 'descending'),
);

const selectPaymentsByOrder = createSelector([selectSortedPayments], (payments) =>
  groupByKey(payments, (payment) => payment.orderId),
);

const selectPaymentsByClient = createSelector([selectSortedPayments, selectById.orders], (payments, orders) =>
  groupByKey(payments, (payment) => orders[payment.orderId]?.clientId),
);

/** Returns the order's payments and refunds, void ones included, newest first. */
export function selectOrderPayments(state: RootState, orderId: string): Payment[] {
  return selectPaymentsByOrder(state).get(orderId) ?? NO_PAYMENTS;
}

/** Returns the payments and refunds of the client's loaded orders, newest first. */
export function selectClientPayments(state: RootState, clientId: string): Payment[] {
  return selectPaymentsByClient(state).get(clientId) ?? NO_PAYMENTS;
}

/** Returns the client's orders that have a balance, earliest deadline first. */
export const selectPayableOrders: (state: RootState, clientId: string) => Order[] = createSelector(
  [selectAll.orders, (_: RootState, clientId: string) => clientId],
  (orders, clientId) =>
    sortByKey(
      orders.filter(
        (order) => order.clientId === clientId && isOrderBillable(order) && getMaxAmount(order, 'payment').gt(0),
      ),
      (order) => `${order.deadline} ${order.createdAt}`,
    ),
);
