import type { ReactElement } from 'react';

import { BookingSheet } from '@/components/appointments/BookingSheet';
import { WhatsAppSheet } from '@/components/messages/WhatsAppSheet';
import { ShareWithTailorSheet } from '@/components/notifications/ShareWithTailorSheet';
import { PaymentSheet } from '@/components/payments/PaymentSheet';
import { AlterationSheet } from '@/components/production/AlterationSheet';
import { AssignAllSheet } from '@/components/production/AssignAllSheet';
import { useMembership } from '@/hooks/useMembership';
import { useRecord } from '@/hooks/useRecord';
import { buildOrderMessages } from '@/utils/orderMessages';

import { CancelOrderSheet } from './CancelOrderSheet';
import { CustomerLinkSheet } from './CustomerLinkSheet';
import { DeliverSheet } from './DeliverSheet';
import type { OrderSheetName, OrderSheetProps } from './types';

/** The open sheet of the order detail screen. */
export function OrderSheet({ name, ...props }: OrderSheetProps & { name: OrderSheetName }): ReactElement | null {
  const { order, onClose } = props;
  const { boutique } = useMembership();
  const client = useRecord('clients', order.clientId);

  switch (name) {
    case 'alteration':
      return <AlterationSheet {...props} />;
    case 'assign':
      return <AssignAllSheet {...props} />;
    case 'booking': {
      const type = order.status === 'ready' ? 'delivery' : 'trial';
      return <BookingSheet prefill={{ clientId: order.clientId, orderId: order.id, type }} onClose={onClose} />;
    }
    case 'cancel':
      return <CancelOrderSheet {...props} />;
    case 'deliver':
      return <DeliverSheet {...props} />;
    case 'link':
      return <CustomerLinkSheet {...props} />;
    case 'message':
      return client ? (
        <WhatsAppSheet client={client} messages={buildOrderMessages(order, client, boutique)} onClose={onClose} />
      ) : null;
    case 'payment':
    case 'refund':
      return <PaymentSheet {...props} kind={name} />;
    case 'tailor':
      return <ShareWithTailorSheet {...props} />;
  }
}
