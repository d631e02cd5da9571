import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { ChipGroup } from '@/components/ui/Chips';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { useToday } from '@/hooks/useClock';
import { useOlderRecords } from '@/hooks/usePages';
import { useAppSelector } from '@/hooks/useStore';
import { selectRepeatableOrders } from '@/store/selectors/orderForm';
import type { Order } from '@/types';
import { pickChangedFields } from '@/utils/collections';
import { formatPastDate, getIndiaDate } from '@/utils/dates';
import { formatRupees } from '@/utils/numbers';
import { pickOrderFields } from '@/utils/orderWrites';
import { joinParts } from '@/utils/text';

import type { OrderForm } from './orderSchema';

const LABEL = 'Repeat an earlier order';

interface RepeatChipsProps {
  control: OrderForm['control'];
  clientId: string;
  /** The order being entered, which is in the store while it is saved. */
  orderId: string;
  onSelect(order: Order): void;
}

/** The client's earlier orders. They hide once a choice would overwrite notes or lines that the user entered. */
export function RepeatChips({ control, clientId, orderId, onSelect }: RepeatChipsProps): ReactElement | null {
  useOlderRecords('orders', { clientId, newestFirst: true });
  const today = useToday();
  const clientOrders = useAppSelector((state) => selectRepeatableOrders(state, clientId));
  const [designNotes, lines] = useWatch({ control, name: ['designNotes', 'lines'] });
  const [repeatedOrder, setRepeatedOrder] = useState<Order>();
  const orders = clientOrders.filter((order) => order.id !== orderId);
  const prefill = repeatedOrder ? pickOrderFields(repeatedOrder) : { designNotes: '', lines: [] };
  const hasOwnInput = Object.keys(pickChangedFields(prefill, { designNotes, lines })).length > 0;
  if (orders.length === 0 || hasOwnInput) return null;

  const options = orders.map(({ id, garmentType, createdAt, total = 0 }) => ({
    value: id,
    label: joinParts(garmentType, formatPastDate(getIndiaDate(createdAt), today), formatRupees(total)),
  }));
  const selectOrder = (id: string) => {
    const order = orders.find((candidate) => candidate.id === id);
    setRepeatedOrder(order);
    if (order) onSelect(order);
  };
  return (
    <FieldFrame label={LABEL}>
      <ChipGroup label={LABEL} options={options} value={repeatedOrder?.id} onChange={selectOrder} />
    </FieldFrame>
  );
}
