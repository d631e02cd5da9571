import { Big } from 'big.js';

import type { Order, OrderLine, Schemas } from '@/types';
import type { WriteOf } from '@/types/writes';
import { isInterstateSupply, isOrderOpen, UNASSIGNED_ORDER_NUMBER } from '@/utils/orders';
import { calculateTotals } from '@/utils/totals';

import { insertRecord, type OverlayContext } from './context';
import { moveStock } from './inventory';
import type { Tables } from '../records/tables';

export function applyOrderWrite(write: WriteOf<'orders'>, context: OverlayContext): void {
  const { tables, createdAt } = context;
  if (write.action === 'create') return insertOrder(write.recordId, write.body, context);
  const order = tables.orders.entities[write.recordId];
  if (!order) return;

  switch (write.action) {
    case 'update':
      return updateOrder(tables, order, write.body);
    case 'confirm':
      if (order.status === 'draft') Object.assign(order, { status: 'confirmed', currentStage: 'sourcing' });
      return;
    case 'deliver':
      order.deliveredAt ??= createdAt;
      return closeOrder(tables, order, 'delivered');
    case 'cancel':
      if (new Big(order.paidTotal ?? 0).gt(0)) order.advanceDecision ??= write.body.advanceDecision ?? 'pending';
      return closeOrder(tables, order, 'cancelled');
    case 'add-sketch':
      if (!order.sketchUrls.some((url) => url.endsWith(write.body.id))) order.sketchUrls.push(write.body.uri);
      return;
    case 'remove-sketch':
      order.sketchUrls = order.sketchUrls.filter((url) => url !== write.body.url);
  }
}

function insertOrder(id: string, body: Schemas['OrderInput'], { tables, memberId, createdAt }: OverlayContext): void {
  const { enteredOn: _enteredOn, lines, ...fields } = body;
  const order: Order = {
    measurementSetId: null,
    designNotes: '',
    discount: '0',
    pricesIncludeGst: Object.values(tables.boutiques.entities)[0]?.pricesIncludeGst,
    ...fields,
    id,
    lines: buildLines(tables, lines),
    number: UNASSIGNED_ORDER_NUMBER,
    status: 'draft',
    currentStage: null,
    sketchUrls: [],
    paidTotal: '0',
    invoiceId: null,
    advanceDecision: null,
    trackingUrl: null,
    version: 1,
    createdAt,
    createdBy: memberId,
    readyAt: null,
    deliveredAt: null,
  };
  updateTotal(tables, order);
  insertRecord(tables.orders, order);
}

function updateOrder(tables: Tables, order: Order, body: Schemas['OrderPatch']): void {
  const { enteredOn: _enteredOn, baseVersion, lines, ...changes } = body;
  Object.assign(order, changes, lines && { lines: buildLines(tables, lines) });
  if (lines || 'discount' in changes || 'pricesIncludeGst' in changes) {
    // The server increments the version likewise, so the next queued edit carries the right baseVersion.
    order.version = (baseVersion ?? order.version ?? 0) + 1;
    updateTotal(tables, order);
  }
}

function closeOrder(tables: Tables, order: Order, status: 'delivered' | 'cancelled'): void {
  if (!isOrderOpen(order)) return;
  for (const { itemId, qty, clientSupplied } of order.status === 'draft' ? [] : order.lines) {
    const decrease = new Big(qty).neg();
    if (itemId && !clientSupplied)
      moveStock(tables, itemId, { reserved: decrease, onHand: status === 'delivered' ? decrease : 0 });
  }
  Object.assign(order, { status, currentStage: null });
}

function buildLines(tables: Tables, lines: Schemas['OrderLineInput'][]): OrderLine[] {
  return lines.map((line) => ({
    itemId: null,
    hsnSac: '',
    clientSupplied: false,
    ...line,
    unit: tables.items.entities[line.itemId ?? '']?.unit ?? line.unit ?? 'pc',
  }));
}

function updateTotal(tables: Tables, order: Order): void {
  const isInterstate = isInterstateSupply(
    Object.values(tables.boutiques.entities)[0],
    tables.clients.entities[order.clientId],
  );
  const { total } = calculateTotals(order.lines, {
    discount: order.discount,
    pricesIncludeGst: order.pricesIncludeGst,
    isInterstate,
  });
  order.total = total.toFixed(2);
  order.balance = total.minus(order.paidTotal ?? 0).toFixed(2);
}
