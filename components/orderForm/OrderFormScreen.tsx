import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { goBack } from '@/components/layout/navigation';
import { RecordGate } from '@/components/layout/RecordGate';
import { Screen } from '@/components/layout/Screen';
import { NoAccessScreen } from '@/components/layout/UnavailableScreen';
import { MessageState } from '@/components/ui/MessageState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useMembership, usePermission } from '@/hooks/useMembership';
import { useRecord } from '@/hooks/useRecord';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { listBlockedOrderEdits, mergeOrderEdits } from '@/store/queue/mergeOrderEdits';
import { selectServiceSuggestions } from '@/store/selectors/orderForm';
import type { Order } from '@/types';
import { isOrderOpen } from '@/utils/orders';

import { OrderFormContent } from './OrderFormContent';
import { buildAlterationInput, buildRepeatInput } from './orderSchema';

function openNewOrder(orderId: string): void {
  router.replace(`/orders/${orderId}?isNew=1`);
}

export function NewOrderScreen(): ReactElement {
  const { clientId, repeatOf, alterationOf } = useLocalSearchParams<{
    clientId?: string;
    repeatOf?: string;
    alterationOf?: string;
  }>();
  const client = useRecord('clients', clientId);
  const sourceOrderId = repeatOf || alterationOf;
  if (!sourceOrderId) {
    return <OrderFormContent key={clientId} prefill={client && { clientId: client.id }} onSaved={openNewOrder} />;
  }
  return (
    <RecordGate resource="orders" recordId={sourceOrderId} title="New order">
      {(order) => <PrefilledOrderForm sourceOrder={order} isAlteration={!repeatOf} />}
    </RecordGate>
  );
}

function PrefilledOrderForm({
  sourceOrder,
  isAlteration,
}: {
  sourceOrder: Order;
  isAlteration: boolean;
}): ReactElement {
  const { boutique } = useMembership();
  const isClientDeleted = !useRecord('clients', sourceOrder.clientId);
  const suggestions = useAppSelector((state) => selectServiceSuggestions(state, sourceOrder.garmentType));
  const input = isAlteration ? buildAlterationInput(sourceOrder, boutique, suggestions) : buildRepeatInput(sourceOrder);
  const prefill = isClientDeleted ? { ...input, clientId: '' } : input;
  return <OrderFormContent prefill={prefill} sourceOrder={sourceOrder} onSaved={openNewOrder} />;
}

export function OrderEditScreen(): ReactElement {
  return (
    <RecordGate resource="orders" title="Edit order">
      {(order) => <OrderEditor order={order} />}
    </RecordGate>
  );
}

/** Returns false until the edits that wait for the order's failed write have been merged into it. */
function useMergedEdits(orderId: string): boolean {
  const store = useAppStore();
  const [isMerged, setIsMerged] = useState(
    () => listBlockedOrderEdits(store.getState().queue.entries, orderId).length < 2,
  );
  useEffect(() => {
    if (!isMerged) void store.dispatch(mergeOrderEdits(orderId)).then(() => setIsMerged(true));
  }, [store, orderId, isMerged]);
  return isMerged;
}

function OrderEditor({ order }: { order: Order }): ReactElement {
  const canWrite = usePermission('orders.write');
  const canCorrectPrices = usePermission('invoices.void') && order.status === 'delivered';
  const isMerged = useMergedEdits(order.id);
  if (isOrderOpen(order) && !canWrite) return <NoAccessScreen />;
  if (!isMerged)
    return (
      <Screen title="Edit order">
        <Skeleton />
      </Screen>
    );
  if (isOrderOpen(order) || (canCorrectPrices && !order.invoiceId)) {
    // The key restarts the form as a price correction if the order is delivered meanwhile.
    return <OrderFormContent key={String(canCorrectPrices)} editedOrderId={order.id} onSaved={goBack} />;
  }
  return (
    <Screen title="Edit order">
      <MessageState
        icon="lock-closed-outline"
        tone="neutral"
        title={order.status === 'cancelled' ? 'This order is cancelled' : 'This order is delivered'}
        message={canCorrectPrices ? 'Void its invoice first to correct its prices.' : 'It can’t be changed any more.'}
        action={{ label: 'Go back', variant: 'tinted', onPress: goBack }}
      />
    </Screen>
  );
}
