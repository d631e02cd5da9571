import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { BookingSheet } from '@/components/appointments/BookingSheet';
import { AdjustStockSheet } from '@/components/inventory/AdjustStockSheet';
import { ListScreen } from '@/components/layout/ListScreen';
import { PaymentSheet } from '@/components/payments/PaymentSheet';
import { MessageState } from '@/components/ui/MessageState';
import { useRecord } from '@/hooks/useRecord';
import { useAppSelector } from '@/hooks/useStore';
import { findHeldEntries, type QueueEntry } from '@/store/queue/entry';
import { selectUnsentEntries } from '@/store/selectors/queue';
import { joinParts } from '@/utils/text';

import type { FixSheetTarget, FixTarget } from './fixTarget';
import { UnsentEntryCard } from './UnsentEntryCard';

interface SheetFix {
  entry: QueueEntry;
  target: FixSheetTarget;
}

export function UnsentScreen(): ReactElement {
  const entries = useAppSelector(selectUnsentEntries);
  // The sheet belongs to the screen, because the entry's card disappears before the sheet has finished saving.
  const [sheetFix, setSheetFix] = useState<SheetFix>();
  const failedEntries = entries.filter((entry) => entry.status === 'failed');
  const pendingEntries = entries.filter((entry) => entry.status === 'pending');
  const heldEntries = new Set(findHeldEntries(entries));

  function openFix(entry: QueueEntry, target: FixTarget): void {
    if (target.kind === 'form') router.push(target.href);
    else setSheetFix({ entry, target });
  }

  return (
    <ListScreen
      title="Unsent changes"
      subtitle={joinParts(
        failedEntries.length > 0 && `${failedEntries.length} not saved`,
        pendingEntries.length > 0 && `${pendingEntries.length} waiting to sync`,
      )}
      layout="cards"
      rows={[...failedEntries, ...pendingEntries].map((entry) => ({ id: entry.idempotencyKey, entry }))}
      renderRow={({ id, entry }) => (
        <UnsentEntryCard
          key={id}
          entry={entry}
          isHeld={heldEntries.has(entry)}
          onFix={(target) => openFix(entry, target)}
        />
      )}
      empty={
        <MessageState
          icon="cloud-done-outline"
          tone="success"
          title="Everything is saved"
          message="Changes you make offline wait here until they sync."
        />
      }
    >
      {sheetFix && <FixSheet {...sheetFix} onClose={() => setSheetFix(undefined)} />}
    </ListScreen>
  );
}

function FixSheet({ entry, target, onClose }: SheetFix & { onClose(): void }): ReactElement {
  // A sync may change the balance or the stock while the sheet is open.
  const order = useRecord('orders', target.kind === 'payment' ? target.order.id : null);
  const item = useRecord('items', target.kind === 'adjustment' ? target.item.id : null);
  switch (target.kind) {
    case 'booking':
      return <BookingSheet appointment={target.appointment} onClose={onClose} />;
    case 'payment':
      return <PaymentSheet order={order ?? target.order} failedEntry={entry} onClose={onClose} />;
    case 'adjustment':
      return <AdjustStockSheet item={item ?? target.item} failedEntry={entry} onClose={onClose} />;
  }
}
