import { type ConfirmOptions, useConfirm } from '@/contexts/DialogContext';
import { useAppStore } from '@/hooks/useStore';
import { showToast } from '@/services/toasts';
import type { QueueEntry } from '@/store/queue/entry';
import { discardEntry } from '@/store/queue/updates';
import { selectUnsentEntries } from '@/store/selectors/queue';
import { synchronize } from '@/store/sync/synchronize';
import { formatCount, formatRupees } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

function describeLoss(entry: QueueEntry, unsentEntries: QueueEntry[]): Pick<ConfirmOptions, 'title' | 'message'> {
  if (entry.resource === 'payments' && entry.action === 'create') {
    const { kind = 'payment', amount } = entry.body;
    const rupees = formatRupees(amount);
    return {
      title: `Discard the ${rupees} ${kind}?`,
      message:
        kind === 'refund'
          ? `${rupees} was given back to the client. If you discard this, there will be no record of it.`
          : `${rupees} was taken from the client. If you discard this, there will be no record of it, so return the money or record it again.`,
    };
  }
  const dependentCount = unsentEntries.filter(
    (other) => entry.action === 'create' && other !== entry && other.dependsOn.includes(entry.recordId),
  ).length;
  const dependentWarning =
    dependentCount > 0 ? ` Without it, ${formatCount(dependentCount, 'later change')} can’t be saved either.` : '';
  return {
    title: 'Discard this change?',
    message: `“${joinParts(entry.summary.title, entry.summary.detail)}” will be erased from this phone.${dependentWarning}`,
  };
}

/** Returns a function that discards an unsent entry after asking. */
export function useDiscardEntry(): (entry: QueueEntry) => Promise<void> {
  const store = useAppStore();
  const confirm = useConfirm();
  return async (entry) => {
    const isConfirmed = await confirm({
      ...describeLoss(entry, selectUnsentEntries(store.getState())),
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isUnsent = selectUnsentEntries(store.getState()).some(
      (other) => other.idempotencyKey === entry.idempotencyKey,
    );
    if (!isUnsent) return showToast('info', 'That change has just synced, so it wasn’t discarded.');
    await store.dispatch(discardEntry(entry));
    // Entries that waited for this one can now be sent.
    void store.dispatch(synchronize());
  };
}
