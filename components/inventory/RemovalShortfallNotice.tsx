import type { BigSource } from 'big.js';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/hooks/useStore';
import { selectClientName } from '@/store/selectors/clients';
import { selectItemReservations } from '@/store/selectors/inventory';
import type { Item } from '@/types';
import { formatQuantity } from '@/utils/numbers';
import { formatOrderNumber } from '@/utils/orders';
import { joinParts } from '@/utils/text';

/** Explains why `quantity` of the item cannot be removed, and names the orders that reserve it. */
export function RemovalShortfallNotice({ item, quantity }: { item: Item; quantity: BigSource }): ReactElement {
  const reservationList = useAppSelector((state) =>
    selectItemReservations(state, item.id)
      .map((reservation) =>
        joinParts(
          formatOrderNumber(reservation.order),
          selectClientName(state, reservation.order.clientId),
          formatQuantity(reservation.quantity, item.unit),
        ),
      )
      .join('\n'),
  );
  const availability = `Only ${formatQuantity(item.available, item.unit)} is available.`;
  return (
    <Notice
      tone="danger"
      title={`Can’t remove ${formatQuantity(quantity, item.unit)} of ${item.name}`}
      message={reservationList ? `${availability} These orders hold the rest:\n${reservationList}` : availability}
    />
  );
}
