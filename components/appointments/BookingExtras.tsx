import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { FormSelectField } from '@/components/forms/ChoiceFields';
import { FormTextField } from '@/components/forms/TextFields';
import { OrderThumbnail } from '@/components/sketches/OrderThumbnail';
import { Row } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { TextButton } from '@/components/ui/TextButton';
import { ORDER_STATUSES } from '@/constants/labels';
import { useLoadedRecord } from '@/hooks/useRecord';
import { useAppSelector } from '@/hooks/useStore';
import { selectClientOrders } from '@/store/selectors/orders';
import { formatOrderNumber } from '@/utils/orders';
import { joinParts } from '@/utils/text';

import type { BookingForm } from './useBookingForm';

/** The linked order and the note. Each is a link until it is in use. */
export function BookingExtras({ form: { control, setValue } }: { form: BookingForm }): ReactElement {
  const [clientId, orderId, notes] = useWatch({ control, name: ['clientId', 'orderId', 'notes'] });
  const [isPickingOrder, setIsPickingOrder] = useState(false);
  const [isNoteOpen, setIsNoteOpen] = useState(notes !== '');
  // Brings a linked order from outside the working set into the options.
  useLoadedRecord('orders', orderId);
  const orderOptions = useAppSelector((state) => selectClientOrders(state, clientId))
    .filter((order) => order.status !== 'cancelled' || order.id === orderId)
    .map((order) => ({
      value: order.id,
      label: joinParts(order.garmentType, formatOrderNumber(order)),
      description: ORDER_STATUSES[order.status].label,
      leading: <OrderThumbnail order={order} size={40} />,
    }));
  const canLinkOrder = !orderId && orderOptions.length > 0;

  return (
    <>
      {orderId !== null && (
        <FormSelectField
          control={control}
          name="orderId"
          label="Linked order"
          icon="shirt-outline"
          options={[
            ...orderOptions,
            { value: null, label: 'No order', leading: <IconTile icon="remove" tone="neutral" /> },
          ]}
        />
      )}
      {isNoteOpen && <FormTextField control={control} name="notes" label="Notes" multiline />}
      {(canLinkOrder || !isNoteOpen) && (
        <Row justify="space-between">
          {canLinkOrder && <TextButton label="Link an order" onPress={() => setIsPickingOrder(true)} />}
          {!isNoteOpen && <TextButton label="Add a note" onPress={() => setIsNoteOpen(true)} />}
        </Row>
      )}
      {isPickingOrder && (
        <OptionSheet
          title="Link an order"
          options={orderOptions}
          value={undefined}
          onSelect={(selectedId) => setValue('orderId', selectedId, { shouldDirty: true })}
          onClose={() => setIsPickingOrder(false)}
        />
      )}
    </>
  );
}
