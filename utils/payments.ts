import { Big, type BigSource } from 'big.js';

import { PAYMENT_METHODS } from '@/constants/labels';
import type { Order, Payment } from '@/types';
import type { Failure } from '@/types/failure';

import { formatDecimal } from './numbers';
import { joinParts } from './text';

type PaymentKind = Payment['kind'];

export interface PaymentPart {
  order: Order;
  amount: Big;
}

/** Returns the largest amount that the server accepts: the balance, or for a refund the net amount paid. */
export function getMaxAmount(order: Order, kind: PaymentKind): Big {
  const amount = new Big((kind === 'refund' ? order.paidTotal : order.balance) ?? 0);
  return amount.lt(0) ? new Big(0) : amount;
}

/** Returns the amount paid above the order's total, or null if there is none or the order is cancelled. */
export function getRefundDue(order: Order): Big | null {
  const balance = new Big(order.balance ?? 0);
  return order.status !== 'cancelled' && balance.lt(0) ? balance.abs() : null;
}

/** Returns the amount field's initial text. It is empty for an advance or a goodwill refund, which have no default. */
export function suggestAmount(order: Order, kind: PaymentKind): string {
  if (kind === 'refund') {
    const refundDue = order.status === 'cancelled' ? getMaxAmount(order, kind) : getRefundDue(order);
    return refundDue ? formatDecimal(refundDue) : '';
  }
  const balance = getMaxAmount(order, kind);
  const isDue = Boolean(order.invoiceId) || order.status === 'ready' || order.status === 'delivered';
  return isDue && balance.gt(0) ? formatDecimal(balance) : '';
}

/** The server answers `overpayment` for both kinds. A refund gets its own code, because its wording differs. */
export function qualifyPaymentFailure(failure: Failure, kind: PaymentKind | undefined): Failure {
  return kind === 'refund' && failure.code === 'overpayment' ? { ...failure, code: 'refund_exceeds_paid' } : failure;
}

/** Returns the refusal that the server would give according to the cache, or null if `amount` is within the limit. */
export function checkAmount(amount: BigSource, maxAmount: Big, kind: PaymentKind): Failure | null {
  if (maxAmount.gte(amount)) return null;
  const balance = maxAmount.toFixed(2);
  const message = `amount ${amount} exceeds the cached limit ${balance}`;
  return qualifyPaymentFailure({ status: 409, code: 'overpayment', message, balance }, kind);
}

/** Settles `orders` in sequence. It returns one part per order, which is zero once `amount` is used up. */
export function splitPayment(amount: BigSource, orders: readonly Order[]): PaymentPart[] {
  let remainder = new Big(amount);
  return orders.map((order) => {
    const balance = getMaxAmount(order, 'payment');
    const share = remainder.lt(balance) ? remainder : balance;
    remainder = remainder.minus(share);
    return { order, amount: share };
  });
}

/** Returns "Cash", "UPI · advance" or "Bank · refund". */
export function formatPaymentTitle({ method, kind, isAdvance }: Payment): string {
  return joinParts(PAYMENT_METHODS[method].label, kind === 'refund' ? 'refund' : isAdvance && 'advance');
}

/** Like `checkAmount`, for voiding an entry: the net amount paid must stay between zero and the order's total. */
export function checkVoid(payment: Payment, order: Order): Failure | null {
  if (payment.kind === 'refund') return checkAmount(payment.amount, getMaxAmount(order, 'payment'), 'payment');
  const failure = checkAmount(payment.amount, getMaxAmount(order, 'refund'), 'refund');
  return failure && { ...failure, code: 'payment_refunded' };
}
