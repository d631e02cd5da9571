/** Turns the order form's values into the writes that save them. */
import { Big } from 'big.js';

import type { Order, Payment, Schemas } from '@/types';
import type { Write } from '@/types/writes';

import { pickChangedFields } from './collections';
import { type EditedLine, listHeldLines, needsMoreStock, normalizeLine } from './orderLines';
import { buildSketchUrl, type Sketch } from './sketches';

export interface PricingFields {
  lines: EditedLine[];
  discount: string;
  pricesIncludeGst: boolean;
}

export type OrderFields = PricingFields &
  Pick<Order, 'clientId' | 'garmentType' | 'measurementSetId' | 'designNotes' | 'deadline'>;

export function pickPricingFields(order: Order): PricingFields {
  return {
    lines: order.lines.map(normalizeLine),
    discount: new Big(order.discount ?? 0).toFixed(2),
    pricesIncludeGst: order.pricesIncludeGst ?? false,
  };
}

export function pickOrderFields(order: Order): OrderFields {
  const { clientId, garmentType, measurementSetId, designNotes, deadline } = order;
  return { clientId, garmentType, measurementSetId, designNotes, deadline, ...pickPricingFields(order) };
}

/** What the form's next write is relative to. */
export interface OrderBaseline {
  /** Undefined until the order has been created. */
  fields?: OrderFields;
  /** The version of the lines and discount that the user has seen. */
  version: number;
  /** The idempotency key of the failed write that the form corrects. */
  replaces?: string;
}

export interface OrderSubmission {
  orderId: string;
  fields: OrderFields;
  enteredOn: string;
  addedSketches: Sketch[];
  removedSketchIds: string[];
  shouldConfirm: boolean;
  advance?: Pick<Payment, 'id' | 'amount' | 'method' | 'at'>;
}

export interface OrderStep {
  write: Write;
  /** A write that reserves stock is never queued. */
  reservesStock?: boolean;
}

export interface OrderPlan {
  steps: OrderStep[];
  /** The step that creates or updates the order, which is the first one. */
  fieldsStep: OrderStep | undefined;
  /** The baseline once `fieldsStep` has been accepted. */
  nextBaseline: OrderBaseline;
}

function planFieldsStep(
  { orderId, fields, enteredOn }: OrderSubmission,
  { fields: savedFields, version, replaces }: OrderBaseline,
  order: Order | undefined,
): { step?: OrderStep; version: number } {
  const target = { resource: 'orders', recordId: orderId, replaces } as const;
  if (!savedFields)
    return { step: { write: { ...target, action: 'create', body: { ...fields, enteredOn } } }, version };

  const changes = pickChangedFields(savedFields, fields);
  if (Object.keys(changes).length === 0 && !replaces) return { version };
  const isRepriced = 'lines' in changes || 'discount' in changes || 'pricesIncludeGst' in changes;
  const body: Schemas['OrderPatch'] = { ...changes, enteredOn, ...(isRepriced && { baseVersion: version }) };
  const reservesStock = order?.status !== 'draft' && needsMoreStock(changes.lines ?? [], listHeldLines(order));
  return {
    step: { write: { ...target, action: 'update', body }, reservesStock },
    version: isRepriced ? version + 1 : version,
  };
}

/** `order` is the saved order with its queued writes. The advance is last, so a refused attempt never records it. */
export function planOrderWrites(
  submission: OrderSubmission,
  baseline: OrderBaseline,
  order: Order | undefined,
): OrderPlan {
  const { orderId, fields, addedSketches, removedSketchIds, shouldConfirm, advance } = submission;
  const target = { resource: 'orders', recordId: orderId } as const;
  const { step: fieldsStep, version } = planFieldsStep(submission, baseline, order);

  const steps = fieldsStep ? [fieldsStep] : [];
  for (const id of removedSketchIds) {
    steps.push({ write: { ...target, action: 'remove-sketch', body: { url: buildSketchUrl(orderId, id) } } });
  }
  for (const { id, url } of addedSketches) {
    steps.push({ write: { ...target, action: 'add-sketch', body: { id, uri: url } } });
  }
  if (shouldConfirm && (!order || order.status === 'draft')) {
    steps.push({ write: { ...target, action: 'confirm' }, reservesStock: needsMoreStock(fields.lines, []) });
  }
  if (advance) {
    const { id, ...payment } = advance;
    steps.push({ write: { resource: 'payments', action: 'create', recordId: id, body: { orderId, ...payment } } });
  }
  return { steps, fieldsStep, nextBaseline: { fields, version } };
}
