import { Big } from 'big.js';

import type { Payment } from '@/types';
import type { WriteOf } from '@/types/writes';

import { insertRecord, type OverlayContext } from './context';
import type { Tables } from '../records/tables';

export function applyPaymentWrite(write: WriteOf<'payments'>, context: OverlayContext): void {
  const { tables, memberId, createdAt } = context;
  if (write.action === 'void') {
    const payment = tables.payments.entities[write.recordId];
    if (!payment || payment.voidedAt) return;
    Object.assign(payment, { voidedAt: createdAt, voidedBy: memberId, voidReason: write.body.reason });
    return updateBalances(tables, payment, -1);
  }
  const { kind = 'payment' } = write.body;
  const invoiceId = tables.orders.entities[write.body.orderId]?.invoiceId ?? null;
  const payment: Payment = {
    ...write.body,
    id: write.recordId,
    kind,
    invoiceId,
    isAdvance: kind === 'payment' && invoiceId === null,
    createdAt,
    recordedBy: memberId,
    voidedAt: null,
    voidedBy: null,
    voidReason: '',
  };
  insertRecord(tables.payments, payment);
  if (!context.isFailed) updateBalances(tables, payment, 1);
}

function updateBalances(tables: Tables, payment: Payment, sign: 1 | -1): void {
  const order = tables.orders.entities[payment.orderId];
  if (!order) return;
  const paidTotal = new Big(payment.amount).times(payment.kind === 'refund' ? -sign : sign).plus(order.paidTotal ?? 0);
  const balance = new Big(order.total ?? 0).minus(paidTotal);
  order.paidTotal = paidTotal.toFixed(2);
  order.balance = balance.toFixed(2);
  if (order.advanceDecision && paidTotal.eq(0)) order.advanceDecision = 'refunded';

  const invoice = tables.invoices.entities[order.invoiceId ?? ''];
  if (!invoice) return;
  invoice.balance = order.balance;
  invoice.status = balance.lte(0) ? 'paid' : paidTotal.gt(0) ? 'partial' : 'unpaid';
}
