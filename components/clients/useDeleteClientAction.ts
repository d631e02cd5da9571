import { goBack } from '@/components/layout/navigation';
import type { MenuAction } from '@/components/ui/ActionMenu';
import { useConfirm } from '@/contexts/DialogContext';
import { usePermission } from '@/hooks/useMembership';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useIsOnline } from '@/hooks/useSync';
import { showFailureToast, showToast } from '@/services/toasts';
import { type ClientStanding, DELETED_CLIENT_NAME, selectClientStanding } from '@/store/selectors/clients';
import { runCommand } from '@/store/sync/commands';
import type { Client } from '@/types';
import { formatCount, formatRupees } from '@/utils/numbers';

/** The server refuses payments and refunds on a deleted client's orders, so unsettled amounts come first. */
function describeDeletion(name: string, { dueAmount, refundableAmount }: ClientStanding): string {
  const paragraphs = [
    dueAmount.gt(0) &&
      `${name} still owes ${formatRupees(dueAmount)}. After deleting, you can never record that payment, and it stays in your unpaid balance.`,
    refundableAmount.gt(0) &&
      `${formatRupees(refundableAmount)} that ${name} paid is still to be settled. After deleting, you can never record a refund.`,
    `This erases the client’s contact details, notes, measurements, sketches and appointments on every phone, and can’t be undone. Orders and payments stay under “${DELETED_CLIENT_NAME}”, and issued invoices stay as they are.`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

/** Returns the profile's menu action, or false for a role that may not delete clients. */
export function useDeleteClientAction({ id, name }: Client): MenuAction | false {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const canDelete = usePermission('clients.delete');
  const standing = useAppSelector((state) => selectClientStanding(state, id));

  async function deleteClient(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: describeDeletion(name, standing),
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await dispatch(
      runCommand({
        name: `delete-client/${id}`,
        dependsOn: [id],
        send: ({ clients }, idempotencyKey) => clients.delete(id, idempotencyKey),
      }),
    );
    if (!result.ok) return showFailureToast(result.failure);
    showToast('success', 'Client deleted');
    goBack();
  }

  return (
    canDelete && {
      icon: 'trash-outline',
      label: 'Delete client',
      description: 'Erases contact details and measurements',
      isDestructive: true,
      disabledReason:
        standing.openOrderCount > 0
          ? `Deliver or cancel ${formatCount(standing.openOrderCount, 'open order')} first.`
          : !isOnline && 'Connect to delete a client.',
      onPress: deleteClient,
    }
  );
}
