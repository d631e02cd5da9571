import type { ReactElement } from 'react';

import { WhatsAppSheet } from '@/components/messages/WhatsAppSheet';
import { useLoadedRecord } from '@/hooks/useRecord';
import { buildAppointmentMessage, type MessageKind, type ReminderContext } from '@/utils/reminders';

interface AppointmentMessageSheetProps {
  kind: MessageKind;
  context: ReminderContext;
  onOpened?(): void;
  onClose(): void;
}

export function AppointmentMessageSheet({ kind, context, ...sheetProps }: AppointmentMessageSheetProps): ReactElement {
  const order = useLoadedRecord('orders', context.appointment.orderId).record;
  const text = buildAppointmentMessage(kind, context, order);
  return <WhatsAppSheet {...sheetProps} client={context.client} messages={[{ label: kind, text }]} />;
}
