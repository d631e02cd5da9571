import { Big } from 'big.js';
import { useState } from 'react';

import { useDevice } from '@/contexts/ServicesContext';
import type { EditedRecord } from '@/hooks/useRecord';
import { useAppStore } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { showWriteToast } from '@/hooks/useWrites';
import { showToast } from '@/services/toasts';
import type { SubmitResult } from '@/store/queue/submit';
import { selectOrderSketches } from '@/store/selectors/orderForm';
import { selectRecord, selectToday } from '@/store/selectors/tables';
import { synchronize } from '@/store/sync/synchronize';
import type { Order, Schemas } from '@/types';
import type { Failure } from '@/types/failure';
import {
  type OrderBaseline,
  type OrderSubmission,
  pickOrderFields,
  pickPricingFields,
  planOrderWrites,
} from '@/utils/orderWrites';

import { applyInput, buildPricingInput, type OrderForm, type OrderFormValues } from './orderSchema';
import { discardSketchUploads, sendOrderSteps } from './sendOrderSteps';

const FIELDS_BY_ERROR = {
  amount: 'advance',
  overpayment: 'advance',
  file: 'addedSketches',
  sketch_unreadable: 'addedSketches',
  stock_shortfall: 'lines',
} as const;

interface OrderSavingOptions {
  form: OrderForm;
  orderId: string;
  edited: EditedRecord<Order>;
  onShortfall(shortfalls: NonNullable<Failure['shortfalls']>): void;
  onSaved(): void;
}

export interface OrderSaving {
  /** The order as the last refused attempt left it, or as the form found it. It does not change during a save. */
  savedOrder: Order | undefined;
  /** The order with the lines that another phone saved first. */
  conflictingOrder: Order | undefined;
  resolveConflict(choice: 'mine' | 'theirs'): void;
  dismissConflict(): void;
  save(): Promise<void>;
  saveAndConfirm(): Promise<void>;
}

function getFailedBody({ failedEntry }: EditedRecord<Order>): Schemas['OrderPatch'] {
  if (failedEntry?.resource !== 'orders') return {};
  return failedEntry.action === 'create' || failedEntry.action === 'update' ? failedEntry.body : {};
}

function buildBaseline(edited: EditedRecord<Order>): OrderBaseline {
  const { original, failedEntry } = edited;
  return {
    fields: original && failedEntry?.action !== 'create' ? pickOrderFields(original) : undefined,
    version: getFailedBody(edited).baseVersion ?? original?.version ?? 1,
    replaces: failedEntry?.idempotencyKey,
  };
}

/** A line has no input of its own on the form, so the errors of "lines.0.qty" show under the list. */
function groupLineErrors(failure: Failure): Failure {
  const fields = Object.entries(failure.fields ?? {}).map(([path, errors]) => [path.split('.')[0], errors]);
  return { ...failure, fields: Object.fromEntries(fields) };
}

/** Saves the order form. After a refusal, the next attempt sends only what the earlier ones did not save. */
export function useOrderSaving({ form, orderId, edited, onShortfall, onSaved }: OrderSavingOptions): OrderSaving {
  const store = useAppStore();
  const { generateId } = useDevice();
  const [advanceId] = useState(generateId);
  const [baseline, setBaseline] = useState(() => buildBaseline(edited));
  const [savedOrder, setSavedOrder] = useState(edited.original);
  const [conflictingOrder, setConflictingOrder] = useState(
    edited.failedEntry?.failure?.code === 'stale_version' && !edited.original?.invoiceId ? edited.original : undefined,
  );
  const getOrder = () => selectRecord(store.getState(), 'orders', orderId);

  function buildSubmission(values: OrderFormValues, shouldConfirm: boolean): OrderSubmission {
    const { addedSketches, removedSketchIds, advance, advanceMethod, ...fields } = values;
    const today = selectToday(store.getState());
    const savedSketchIds = selectOrderSketches(store.getState(), orderId).map((sketch) => sketch.id);
    const failedBody = getFailedBody(edited);
    const hasAdvance = new Big(advance).gt(0);
    // Edited lines are dropped only once the form shows them as locked. Until then the server's refusal explains why.
    const { lines, discount, pricesIncludeGst } = (savedOrder?.invoiceId && baseline.fields) || fields;
    return {
      orderId,
      fields: { ...fields, lines, discount, pricesIncludeGst },
      enteredOn: (fields.deadline === failedBody.deadline && failedBody.enteredOn) || today,
      addedSketches: addedSketches.filter(({ id }) => !savedSketchIds.includes(id)),
      removedSketchIds: removedSketchIds.filter((id) => savedSketchIds.includes(id)),
      shouldConfirm,
      advance: hasAdvance ? { id: advanceId, amount: advance, method: advanceMethod, at: today } : undefined,
    };
  }

  async function saveOrder(values: OrderFormValues, shouldConfirm: boolean): Promise<SubmitResult | null> {
    const submission = buildSubmission(values, shouldConfirm);
    const { steps, fieldsStep, nextBaseline } = planOrderWrites(submission, baseline, getOrder());
    const result = await store.dispatch(sendOrderSteps(steps));
    if (result.status !== 'refused') {
      await store.dispatch(discardSketchUploads(submission.removedSketchIds));
      const savedMessage = (getOrder()?.status ?? 'draft') === 'draft' ? 'Draft saved' : 'Order saved';
      // The detail screen that opens after a new order announces it.
      if (edited.original) showWriteToast(result.status, shouldConfirm ? 'Order confirmed' : savedMessage);
      return result;
    }

    const { failure, refusedWrite } = result;
    if (refusedWrite !== fieldsStep?.write) setBaseline(nextBaseline);
    // The pull brings the lines or the invoice that caused the refusal.
    if (failure.status === 409) await store.dispatch(synchronize());
    if (!savedOrder && getOrder()?.status === 'draft') showToast('info', 'Saved as a draft for now.');
    setSavedOrder(getOrder());
    if (failure.shortfalls) onShortfall(failure.shortfalls);
    if (failure.code === 'stale_version' && getOrder()?.version !== baseline.version) {
      setConflictingOrder(getOrder());
      return null;
    }
    return { ...result, failure: groupLineErrors(failure) };
  }

  function resolveConflict(choice: 'mine' | 'theirs'): void {
    if (!conflictingOrder || !baseline.fields) return;
    const fields = { ...baseline.fields, ...pickPricingFields(conflictingOrder) };
    setBaseline({ ...baseline, fields, version: conflictingOrder.version ?? baseline.version });
    setConflictingOrder(undefined);
    if (choice === 'theirs') applyInput(form, buildPricingInput(conflictingOrder));
  }

  const submitOptions = { onSaved, fieldsByError: FIELDS_BY_ERROR };
  return {
    savedOrder,
    conflictingOrder,
    resolveConflict,
    dismissConflict: () => setConflictingOrder(undefined),
    save: useSubmit(form, { ...submitOptions, save: (values) => saveOrder(values, false) }),
    saveAndConfirm: useSubmit(form, { ...submitOptions, save: (values) => saveOrder(values, true) }),
  };
}
