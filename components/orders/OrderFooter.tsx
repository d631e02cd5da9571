import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IssueInvoiceButton } from '@/components/invoices/IssueInvoiceButton';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { useAppDispatch } from '@/hooks/useStore';
import { useIsOnline } from '@/hooks/useSync';
import { useEnqueueWrites } from '@/hooks/useWrites';
import { showFailureToast, showToast } from '@/services/toasts';
import { runCommand } from '@/store/sync/commands';
import type { Order } from '@/types';
import { type OrderStep, reservesStock } from '@/utils/orderSteps';

import type { OrderPartProps } from './types';
import { useOrderDocuments } from './useOrderDocuments';

function useConfirmOrder(order: Order): () => Promise<void> {
  const dispatch = useAppDispatch();
  const enqueueWrites = useEnqueueWrites();
  const write = { resource: 'orders', action: 'confirm', recordId: order.id } as const;

  return async () => {
    if (!reservesStock(order.lines)) {
      if (await enqueueWrites(write)) showToast('success', 'Order confirmed');
      return;
    }
    const result = await dispatch(
      runCommand({
        name: `confirm-order/${order.id}`,
        dependsOn: [order.id, ...order.lines.flatMap((line) => line.itemId ?? [])],
        send: ({ writes }, idempotencyKey) => writes.send(write, idempotencyKey),
      }),
    );
    if (result.ok) return showToast('success', 'Order confirmed');
    showFailureToast(result.failure);
    if (result.failure.code === 'stock_shortfall') router.push(`/orders/${order.id}/edit`);
  };
}

/** One button for each of `steps`. The last is the main action. */
export function OrderFooter({ order, steps, onOpenSheet }: OrderPartProps & { steps: OrderStep[] }): ReactElement {
  const confirmOrder = useConfirmOrder(order);
  const { shareJobCard } = useOrderDocuments(order);
  const isReservationBlocked = !useIsOnline() && steps.includes('confirm') && reservesStock(order.lines);

  const buttons = {
    edit: { label: 'Edit order', icon: 'create-outline', onPress: () => router.push(`/orders/${order.id}/edit`) },
    confirm: { label: 'Confirm order', icon: 'checkmark', disabled: isReservationBlocked, onPress: confirmOrder },
    shareWithTailor: { label: 'Share with tailor', icon: 'share-social-outline', onPress: () => onOpenSheet('tailor') },
    deliver: { label: 'Deliver', icon: 'bag-check-outline', onPress: () => onOpenSheet('deliver') },
    repeat: { label: 'Repeat order', icon: 'repeat', onPress: () => router.push(`/orders/new?repeatOf=${order.id}`) },
    jobCard: { label: 'Job card', icon: 'document-text-outline', onPress: shareJobCard },
  } as const;

  return (
    <>
      {isReservationBlocked && (
        <Notice tone="warning" icon="cloud-offline-outline" message="Connect to issue invoice or reserve stock" />
      )}
      <Row gap="sm">
        {steps.map((step, index) => {
          const variant = index === steps.length - 1 ? 'primary' : 'tinted';
          return step === 'issueInvoice' ? (
            <IssueInvoiceButton key={step} fill order={order} variant={variant} />
          ) : (
            <Button key={step} fill variant={variant} {...buttons[step]} />
          );
        })}
      </Row>
    </>
  );
}
