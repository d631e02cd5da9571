import { type ReactElement, useState } from 'react';

import { ReasonSheet } from '@/components/forms/ReasonSheet';
import { RemovalShortfallNotice } from '@/components/inventory/RemovalShortfallNotice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { useSubmitWrites } from '@/hooks/useWrites';
import { selectAll } from '@/store/selectors/tables';
import type { Purchase } from '@/types';
import { listRemovalShortfalls } from '@/utils/inventory';
import { formatRupees } from '@/utils/numbers';

export function VoidPurchaseSheet({ purchase, onClose }: { purchase: Purchase; onClose(): void }): ReactElement {
  const submitWrites = useSubmitWrites();
  const items = useAppSelector(selectAll.items);
  // Evaluated once, because the queued void itself reduces the items' available quantities.
  const [shortfalls] = useState(() => listRemovalShortfalls(items, purchase.lines));

  if (shortfalls.length > 0) {
    return (
      <Sheet title="This purchase can’t be voided" onClose={onClose}>
        <Text tone="secondary">Voiding takes its items out of stock, and some are already reserved or used.</Text>
        {shortfalls.map((shortfall) => (
          <RemovalShortfallNotice key={shortfall.item.id} {...shortfall} />
        ))}
      </Sheet>
    );
  }
  return (
    <ReasonSheet
      title="Void this purchase?"
      message={`Its items come out of stock, and ${formatRupees(purchase.total)} comes off the vendor’s total. This can’t be undone.`}
      confirmLabel="Void purchase"
      placeholder="Entered twice, or goods returned"
      onSubmit={(reason) =>
        submitWrites(
          [{ resource: 'purchases', action: 'void', recordId: purchase.id, body: { reason } }],
          'Purchase voided',
        )
      }
      onClose={onClose}
    />
  );
}
