import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/ActionMenu';
import { useConfirm } from '@/contexts/DialogContext';
import { useDeviceAction } from '@/hooks/useDeviceAction';
import { useMembership, usePermission } from '@/hooks/useMembership';
import { useAppDispatch } from '@/hooks/useStore';
import { useIsOnline } from '@/hooks/useSync';
import { showFailureToast, showToast } from '@/services/toasts';
import { runCommand } from '@/store/sync/commands';
import { formatOrderNumber } from '@/utils/orders';
import { findUnsyncedReason } from '@/utils/orderSteps';

import type { OrderSheetProps } from './types';

export function CustomerLinkSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const { boutique } = useMembership();
  const canReplace = usePermission('orders.write');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const runDeviceAction = useDeviceAction();
  const isOnline = useIsOnline();
  const unsyncedReason = findUnsyncedReason(order);
  const url = order.trackingUrl ?? '';
  const message = `Follow your order ${formatOrderNumber(order)} (${order.garmentType}) at ${boutique.name}:\n${url}`;

  async function replaceLink(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Replace the customer link?',
      message: 'The old link stops working for everyone who has it. You’ll need to send the client the new one.',
      confirmLabel: 'Replace link',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await dispatch(
      runCommand({
        name: `replace-link/${order.id}`,
        send: ({ orders }, idempotencyKey) => orders.replaceLink(order.id, idempotencyKey),
      }),
    );
    if (result.ok) showToast('success', 'Link replaced');
    else showFailureToast(result.failure);
  }

  return (
    <ActionSheet
      title="Customer link"
      subtitle="Shows progress, deadline, balance and invoice, but no measurements or notes."
      onClose={onClose}
      actions={[
        {
          icon: 'share-social-outline',
          label: 'Share link',
          description: 'It opens without an app or a login.',
          disabledReason: unsyncedReason,
          onPress: () => runDeviceAction(({ sharing }) => sharing.shareText({ message })),
        },
        {
          icon: 'open-outline',
          label: 'Open the page',
          description: 'See what the client sees.',
          disabledReason: unsyncedReason || (!isOnline && 'Connect to open the page.'),
          onPress: () => runDeviceAction(({ sharing }) => sharing.openUrl(url)),
        },
        canReplace && {
          icon: 'refresh-outline',
          label: 'Replace link',
          description: 'If it reached the wrong person.',
          isDestructive: true,
          disabledReason: unsyncedReason || (!isOnline && 'Connect to replace the link.'),
          onPress: replaceLink,
        },
      ]}
    />
  );
}
