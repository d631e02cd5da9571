import { Big } from 'big.js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { useMembership } from '@/hooks/useMembership';
import { useRecord } from '@/hooks/useRecord';
import { useAppSelector } from '@/hooks/useStore';
import { selectOrderTasks } from '@/store/selectors/tasks';
import type { Permission } from '@/types';
import { formatOrderTitle } from '@/utils/orderLabels';
import { buildOrderMessages } from '@/utils/orderMessages';
import { isOrderInProgress, isOrderOpen } from '@/utils/orders';
import { findUnsyncedReason, isOrderDeliverable, UNSYNCED_REASON } from '@/utils/orderSteps';

import type { OrderPartProps } from './types';
import { useOrderDocuments } from './useOrderDocuments';

type OptionalAction = MenuAction | false;

function useShareActions({ order, onOpenSheet }: OrderPartProps): OptionalAction[] {
  const { boutique } = useMembership();
  const client = useRecord('clients', order.clientId);
  const { shareSlip, shareJobCard } = useOrderDocuments(order);
  const messages = client ? buildOrderMessages(order, client, boutique) : [];
  const disabledReason = findUnsyncedReason(order);
  return [
    messages.length > 0 && {
      icon: 'logo-whatsapp',
      label: 'WhatsApp message',
      description: messages.map((message) => message.label).join(' · '),
      disabledReason,
      onPress: () => onOpenSheet('message'),
    },
    {
      icon: 'receipt-outline',
      label: 'Order slip',
      description: 'A PDF for the client',
      disabledReason,
      onPress: shareSlip,
    },
    {
      icon: 'document-text-outline',
      label: 'Job card',
      description: 'A PDF for the workshop, without prices',
      disabledReason,
      onPress: shareJobCard,
    },
  ];
}

/** The menu of a member who may see prices. A tailor's only action, the job card, is in the footer. */
export function OrderMenu({ order, onOpenSheet }: OrderPartProps): ReactElement {
  const { member } = useMembership();
  const hasPermission = (permission: Permission) => member.permissions.includes(permission);
  const hasClient = Boolean(useRecord('clients', order.clientId));
  const hasTasks = useAppSelector((state) => selectOrderTasks(state, order.id).length > 0);
  const shareActions = useShareActions({ order, onOpenSheet });

  const canWrite = hasPermission('orders.write') && hasClient;
  const isDelivered = order.status === 'delivered';
  const invoiceReason = Boolean(order.invoiceId) && 'Void its invoice first.';
  const tasksReason = !hasTasks && UNSYNCED_REASON;
  const openEditForm = () => router.push(`/orders/${order.id}/edit`);

  const actions: OptionalAction[] = [
    canWrite && isOrderOpen(order) && { icon: 'create-outline', label: 'Edit order', onPress: openEditForm },
    hasPermission('invoices.void') &&
      hasClient &&
      isDelivered && {
        icon: 'pricetag-outline',
        label: 'Correct prices',
        disabledReason: invoiceReason,
        onPress: openEditForm,
      },
    canWrite && {
      icon: 'repeat',
      label: 'Repeat order',
      onPress: () => router.push(`/orders/new?repeatOf=${order.id}`),
    },
    hasPermission('tasks.assign') &&
      isOrderInProgress(order) && {
        icon: 'people-outline',
        label: 'Assign all stages',
        disabledReason: tasksReason,
        onPress: () => onOpenSheet('assign'),
      },
    hasPermission('tasks.assign') &&
      isOrderDeliverable(order) && {
        icon: 'construct-outline',
        label: 'Alteration',
        disabledReason: tasksReason,
        onPress: () => onOpenSheet('alteration'),
      },
    canWrite &&
      isDelivered && {
        icon: 'construct-outline',
        label: 'Alteration',
        description: 'Starts a new order from this one',
        onPress: () => router.push(`/orders/new?alterationOf=${order.id}`),
      },
    canWrite &&
      isOrderInProgress(order) && {
        icon: 'bag-check-outline',
        label: 'Deliver',
        onPress: () => onOpenSheet('deliver'),
      },
    ...shareActions,
    hasPermission('payments.refund') &&
      hasClient &&
      new Big(order.paidTotal ?? 0).gt(0) && {
        icon: 'arrow-undo-outline',
        label: 'Record refund',
        onPress: () => onOpenSheet('refund'),
      },
    canWrite &&
      isOrderOpen(order) && {
        icon: 'close-circle-outline',
        label: 'Cancel order',
        isDestructive: true,
        disabledReason: invoiceReason,
        onPress: () => onOpenSheet('cancel'),
      },
  ];
  return <ActionMenu title={formatOrderTitle(order)} subtitle={order.garmentType} actions={actions} />;
}
