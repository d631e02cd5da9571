import { type ConfirmOptions, useConfirm } from '@/contexts/DialogContext';
import { useAppStore } from '@/hooks/useStore';
import { showToast } from '@/services/toasts';
import type { QueueEntry } from '@/store/queue/entry';
import { discardEntry } from '@/store/queue/updates';
import { selectUnsentEntries } from '@/store/selectors/queue';
import { synchronize } from '@/store/sync/synchronize';
import type { Schemas } from '@/types';
import { formatCount, formatRupees } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

type Question = Pick<ConfirmOptions, 'title' | 'message'>;

// A pending entry's request may have been applied and its response lost, so only a failed one is known to be unsaved.
const UNKNOWN_OUTCOME = 'If it reached the server before the connection dropped, it will come back with the next sync.';

function buildPaymentQuestion({ kind = 'payment', amount }: Schemas['PaymentInput'], isPending: boolean): Question {
  const rupees = formatRupees(amount);
  const transfer =
    kind === 'refund' ? `${rupees} was given back to the client.` : `${rupees} was taken from the client.`;
  const advice = kind === 'refund' ? 'record it again' : 'return the money or record it again';
  return {
    title: `Discard the ${rupees} ${kind}?`,
    message: isPending
      ? `${transfer} Discarding erases it from this phone. ${UNKNOWN_OUTCOME} Check the order once you’re online, before you ${advice}.`
      : `${transfer} If you discard this, there will be no record of it, so ${advice}.`,
  };
}

function buildQuestion(entry: QueueEntry, unsentEntries: QueueEntry[]): Question {
  const isPending = entry.status === 'pending';
  if (entry.resource === 'payments' && entry.action === 'create') return buildPaymentQuestion(entry.body, isPending);
  const dependentCount = unsentEntries.filter(
    (other) => entry.action === 'create' && other !== entry && other.dependsOn.includes(entry.recordId),
  ).length;
  const sentences = [
    `“${joinParts(entry.summary.title, entry.summary.detail)}” will be erased from this phone.`,
    dependentCount > 0 && `Without it, ${formatCount(dependentCount, 'later change')} can’t be saved either.`,
    entry.action === 'confirm' && 'The order will stay a draft.',
    isPending && UNKNOWN_OUTCOME,
  ];
  return { title: 'Discard this change?', message: sentences.filter(Boolean).join(' ') };
}

/** Returns a function that discards an unsent entry after asking. */
export function useDiscardEntry(): (entry: QueueEntry) => Promise<void> {
  const store = useAppStore();
  const confirm = useConfirm();
  return async (entry) => {
    const isConfirmed = await confirm({
      ...buildQuestion(entry, selectUnsentEntries(store.getState())),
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
