import { type ReactElement, useState } from 'react';

import { RecordGate } from '@/components/layout/RecordGate';
import { Screen } from '@/components/layout/Screen';
import { OrderRow } from '@/components/orders/OrderRow';
import { SyncNotice } from '@/components/sync/SyncBadge';
import { Button } from '@/components/ui/Button';
import { Card, RowsCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { Text } from '@/components/ui/Text';
import { APPOINTMENT_STATUSES, listOptions } from '@/constants/labels';
import { useNowMs } from '@/hooks/useClock';
import { useMembership, usePermission } from '@/hooks/useMembership';
import { useLoadedRecord, useRecord } from '@/hooks/useRecord';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsStaffBookable } from '@/store/selectors/appointments';
import { selectCorrectableEntry } from '@/store/selectors/queue';
import type { Appointment } from '@/types';
import { formatInstant } from '@/utils/dates';
import { isUpcoming } from '@/utils/reminders';

import { AppointmentMessageSheet } from './AppointmentMessageSheet';
import { ClientSummary, SlotSummary } from './AppointmentSummary';
import { BookingSheet } from './BookingSheet';
import { ReminderStatusCard } from './ReminderStatusCard';
import type { BookingOptions } from './useBookingForm';
import { useChangeStatus } from './useChangeStatus';

const STATUS_OPTIONS = listOptions(APPOINTMENT_STATUSES);

export function AppointmentScreen(): ReactElement {
  return (
    <RecordGate resource="appointments" title="Appointment">
      {(appointment) => <AppointmentDetail appointment={appointment} />}
    </RecordGate>
  );
}

function AppointmentDetail({ appointment }: { appointment: Appointment }): ReactElement {
  const { id, clientId, orderId, staffId, type, status, notes } = appointment;
  const { boutique } = useMembership();
  const nowMs = useNowMs();
  const canWrite = usePermission('appointments.write');
  const client = useRecord('clients', clientId);
  const order = useLoadedRecord('orders', orderId).record;
  const hasFailedWrite = useAppSelector((state) => selectCorrectableEntry(state, id) !== undefined);
  const isStaffBookable = useAppSelector((state) => selectIsStaffBookable(state, staffId));
  const [booking, setBooking] = useState<BookingOptions | null>(null);
  const [isReminderOutdated, setIsReminderOutdated] = useState(false);
  const changeStatus = useChangeStatus(appointment, () => setBooking({ appointment, isReopening: true }));

  const editAppointment = () => setBooking({ appointment });
  const canChangeStatus = canWrite && !hasFailedWrite;
  const reminderContext = canChangeStatus && client && { appointment, boutique, client };

  function renderFooter(): ReactElement {
    if (hasFailedWrite) return <Button label="Fix appointment" onPress={editAppointment} />;
    if (status !== 'scheduled') {
      const prefill = { clientId, orderId, type, staffId: isStaffBookable ? staffId : undefined };
      return <Button label="Book again" icon="add" onPress={() => setBooking({ prefill })} />;
    }
    return (
      <Row gap="sm">
        <Button fill label="Reschedule" variant="tinted" onPress={editAppointment} />
        <Button fill label="Mark completed" onPress={() => changeStatus('completed')} />
      </Row>
    );
  }

  return (
    <Screen
      refresh
      title="Appointment"
      subtitle={formatInstant(appointment.start)}
      actions={canWrite && <IconButton icon="create-outline" label="Edit appointment" onPress={editAppointment} />}
      footer={canWrite && renderFooter()}
    >
      <SyncNotice recordId={id} />
      {canWrite && status === 'scheduled' && !isStaffBookable && (
        <Notice
          tone="warning"
          title="This needs someone else"
          message="The person booked no longer takes appointments."
        >
          <Chip label="Reassign" onPress={editAppointment} />
        </Notice>
      )}
      <ClientSummary appointment={appointment} />
      {canChangeStatus && (
        <SegmentedTabs label="Status" options={STATUS_OPTIONS} value={status} onChange={changeStatus} />
      )}
      <SlotSummary appointment={appointment} />
      {reminderContext && <ReminderStatusCard context={reminderContext} />}
      {order && (
        <RowsCard>
          <OrderRow order={order} hideClient />
        </RowsCard>
      )}
      {notes ? (
        <Card>
          <SectionTitle title="Notes" />
          <Text selectable>{notes}</Text>
        </Card>
      ) : null}
      {booking && (
        <BookingSheet
          {...booking}
          onSaved={(saved) => setIsReminderOutdated(saved.hasMoved && Boolean(appointment.reminderSentAt))}
          onClose={() => setBooking(null)}
        />
      )}
      {reminderContext && isReminderOutdated && isUpcoming(appointment, nowMs) && (
        <AppointmentMessageSheet kind="moved" context={reminderContext} onClose={() => setIsReminderOutdated(false)} />
      )}
    </Screen>
  );
}
