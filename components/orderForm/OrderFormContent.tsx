import { zodResolver } from '@hookform/resolvers/zod';
import { Big } from 'big.js';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormScreen } from '@/components/forms/FormScreen';
import { OrderLinesCard } from '@/components/orders/OrderLinesCard';
import { FailedEntryNotice } from '@/components/sync/SyncBadge';
import { Notice } from '@/components/ui/Notice';
import { useDevice } from '@/contexts/ServicesContext';
import { useToday } from '@/hooks/useClock';
import { useMembership, usePermission } from '@/hooks/useMembership';
import { useEditedRecord, useRecord } from '@/hooks/useRecord';
import { useAppStore } from '@/hooks/useStore';
import { selectIsInterstate } from '@/store/selectors/orderForm';
import type { Order } from '@/types';
import { formatOrderNumber } from '@/utils/orders';
import { joinParts } from '@/utils/text';

import { ConflictSheet } from './ConflictSheet';
import { DeadlineSection } from './DeadlineSection';
import { GarmentSection } from './GarmentSection';
import { LinesSection } from './LinesSection';
import { OrderFormFooter } from './OrderFormFooter';
import {
  buildCorrectionInput,
  buildEditInput,
  buildEmptyInput,
  buildOrderSchema,
  type OrderFormInput,
} from './orderSchema';
import { AdvanceFields, DiscountFields } from './PaymentFields';
import { SketchesSection } from './SketchesSection';
import { useOrderSaving } from './useOrderSaving';
import { useOrderSketches } from './useOrderSketches';
import { useOrderStock } from './useOrderStock';

interface OrderFormContentProps {
  /** The order to edit. Without one the form creates an order. */
  editedOrderId?: string;
  prefill?: Partial<OrderFormInput>;
  /** The order whose sketches the new one starts with. */
  sourceOrder?: Order;
  onSaved(orderId: string): void;
}

function formatTitle(savedOrder: Order | undefined): string {
  if (!savedOrder) return 'New order';
  const action = savedOrder.status === 'delivered' ? 'Correct prices' : 'Edit order';
  return [action, formatOrderNumber(savedOrder)].filter(Boolean).join(' ');
}

export function OrderFormContent({
  editedOrderId,
  prefill,
  sourceOrder,
  onSaved,
}: OrderFormContentProps): ReactElement {
  const store = useAppStore();
  const today = useToday();
  const { generateId } = useDevice();
  const { boutique } = useMembership();
  const canRecordPayments = usePermission('payments.record');
  const [orderId] = useState(() => editedOrderId ?? generateId());
  const edited = useEditedRecord('orders', editedOrderId);
  const { original, draft, failedEntry } = edited;
  const isPriceCorrection = original?.status === 'delivered';
  // An edit that failed because the order was delivered cannot be part of a price correction.
  const initialOrder = failedEntry?.failure?.code === 'invalid_status' ? original : draft;
  const paidTotal = useRecord('orders', orderId)?.paidTotal ?? '0';

  const schema = buildOrderSchema({
    today,
    savedDeadline: initialOrder?.deadline,
    paidTotal,
    isInterstate: (clientId) => selectIsInterstate(store.getState(), clientId),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      ...buildEmptyInput(boutique),
      ...(initialOrder ? buildEditInput(initialOrder) : prefill),
      ...buildCorrectionInput(failedEntry?.failure),
    },
  });
  const { control } = form;
  const [clientId, garmentType] = useWatch({ control, name: ['clientId', 'garmentType'] });
  const client = useRecord('clients', clientId);
  const stock = useOrderStock(orderId);
  const sketches = useOrderSketches(form, orderId);
  const saving = useOrderSaving({
    form,
    orderId,
    edited,
    onShortfall: stock.reportShortfalls,
    onSaved: () => onSaved(orderId),
  });
  const { savedOrder, conflictingOrder } = saving;
  const savedPaidTotal = savedOrder?.paidTotal ?? '0';
  // The confirmation and advance that wait for a failed create have not reached the server, so they lock nothing.
  const isClientLocked =
    savedOrder !== undefined &&
    failedEntry?.action !== 'create' &&
    (savedOrder.status !== 'draft' || new Big(savedPaidTotal).gt(0));
  const takesAdvance = canRecordPayments && (!original || original.status === 'draft');

  const copySourceSketches = useEffectEvent(() => sourceOrder && sketches.copySketches(sourceOrder));
  useEffect(() => void copySourceSketches(), []);

  return (
    <FormScreen
      control={control}
      title={formatTitle(savedOrder)}
      subtitle={joinParts(savedOrder?.status === 'draft' && 'Draft', client?.name, garmentType.trim())}
      footer={
        <OrderFormFooter
          control={control}
          savedOrder={savedOrder}
          stock={stock}
          isWaitingForSketches={sketches.isBusy}
          onSave={saving.save}
          onConfirm={saving.saveAndConfirm}
        />
      }
    >
      <FailedEntryNotice entry={failedEntry} />
      {isPriceCorrection ? (
        <Notice tone="info" message="This order is delivered. Tap a line to correct its price, GST rate or code." />
      ) : (
        <>
          <GarmentSection
            form={form}
            orderId={orderId}
            savedOrder={savedOrder}
            isClientLocked={isClientLocked}
            onRepeat={sketches.copySketches}
          />
          <SketchesSection control={control} {...sketches} />
          <DeadlineSection control={control} orderId={orderId} />
        </>
      )}
      {savedOrder?.invoiceId ? (
        <>
          <OrderLinesCard order={savedOrder} />
          <Notice
            tone="info"
            icon="lock-closed"
            message="Items and prices are locked by the invoice. To change them, the invoice must be voided first."
          />
        </>
      ) : (
        <>
          <LinesSection control={control} findStock={stock.findStock} isPriceCorrection={isPriceCorrection} />
          <DiscountFields control={control} isPriceCorrection={isPriceCorrection} />
        </>
      )}
      {takesAdvance && <AdvanceFields control={control} paidTotal={savedPaidTotal} />}
      {conflictingOrder && (
        <ConflictSheet order={conflictingOrder} onChoose={saving.resolveConflict} onClose={saving.dismissConflict} />
      )}
    </FormScreen>
  );
}
