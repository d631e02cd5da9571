import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IssueInvoiceButton } from '@/components/invoices/IssueInvoiceButton';
import { sendOrderSteps } from '@/components/orderForm/sendOrderSteps';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { useAppDispatch } from '@/hooks/useStore';
import { useIsOnline } from '@/hooks/useSync';
import { showWriteToast } from '@/hooks/useWrites';
import { showFailureToast } from '@/services/toasts';
import { needsMoreStock } from '@/utils/orderLines';
import type { NextStep } from '@/utils/orderSteps';

import { OfflineStockNotice } from './OfflineStockNotice';
import type { OrderPartProps } from './types';
import { useOrderDocuments } from './useOrderDocuments';

/** One button for each of `steps`. The last is the main action. */
export function OrderFooter({ order, steps, onOpenSheet }: OrderPartProps & { steps: NextStep[] }): ReactElement {
  const dispatch = useAppDispatch();
  const { shareJobCard } = useOrderDocuments(order);
  const reservesStock = order.status === 'draft' && needsMoreStock(order.lines, []);
  const isReservationBlocked = !useIsOnline() && reservesStock;
  const openEditForm = () => router.push(`/orders/${order.id}/edit`);

  async function confirmOrder(): Promise<void> {
    const write = { resource: 'orders', action: 'confirm', recordId: order.id } as const;
    const result = await dispatch(sendOrderSteps([{ write, reservesStock }]));
    if (result.status !== 'refused') return showWriteToast(result.status, 'Order confirmed');
    showFailureToast(result.failure);
    if (result.failure.code === 'stock_shortfall') openEditForm();
  }

  const buttons = {
    edit: { label: 'Edit order', onPress: openEditForm },
    confirm: { label: 'Confirm order', disabled: isReservationBlocked, onPress: confirmOrder },
    shareWithTailor: { label: 'Share with tailor', icon: 'share-social-outline', onPress: () => onOpenSheet('tailor') },
    deliver: { label: 'Deliver', icon: 'bag-check-outline', onPress: () => onOpenSheet('deliver') },
    repeat: { label: 'Repeat order', icon: 'repeat', onPress: () => router.push(`/orders/new?repeatOf=${order.id}`) },
    jobCard: { label: 'Job card', icon: 'document-text-outline', onPress: shareJobCard },
  } as const;

  return (
    <>
      {isReservationBlocked && <OfflineStockNotice />}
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
