import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { OrderThumbnail } from '@/components/sketches/OrderThumbnail';
import { RowsCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { selectClientName } from '@/store/selectors/clients';
import { selectItemReservations } from '@/store/selectors/inventory';
import type { Item } from '@/types';
import { formatDate } from '@/utils/dates';
import type { Reservation } from '@/utils/inventory';
import { formatCount, formatQuantity } from '@/utils/numbers';
import { formatOrderNumber } from '@/utils/orders';
import { joinParts } from '@/utils/text';

export function ItemReservations({ item }: { item: Item }): ReactElement | null {
  const reservations = useAppSelector((state) => selectItemReservations(state, item.id));
  if (reservations.length === 0) return null;
  return (
    <>
      <SectionTitle title="Reserved for" note={formatCount(reservations.length, 'order')} />
      <RowsCard>
        {reservations.map((reservation) => (
          <ReservationRow key={reservation.order.id} {...reservation} unit={item.unit} />
        ))}
      </RowsCard>
    </>
  );
}

function ReservationRow({ order, quantity, unit }: Reservation & { unit: Item['unit'] }): ReactElement {
  const clientName = useAppSelector((state) => selectClientName(state, order.clientId));
  return (
    <ListRow
      leading={<OrderThumbnail order={order} size={40} />}
      title={clientName}
      subtitle={joinParts(formatOrderNumber(order), order.garmentType, `Due ${formatDate(order.deadline, 'short')}`)}
      subtitleLineCount={2}
      trailing={<Text variant="strong">{formatQuantity(quantity, unit)}</Text>}
      onPress={() => router.push(`/orders/${order.id}`)}
    />
  );
}
