import type { ReactElement } from 'react';

import { AppointmentRow } from '@/components/appointments/AppointmentRow';
import { ClientRow } from '@/components/clients/ClientRow';
import { InvoiceRow } from '@/components/invoices/InvoiceRow';
import { PaymentHistory } from '@/components/payments/PaymentHistory';
import { Card, RowsCard } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { usePermission } from '@/hooks/useMembership';
import { useRecord } from '@/hooks/useRecord';
import { useAppSelector } from '@/hooks/useStore';
import { selectClientAppointments } from '@/store/selectors/appointments';
import { selectOrderInvoices } from '@/store/selectors/orders';
import { selectOrderPayments } from '@/store/selectors/payments';
import type { Order } from '@/types';
import { isOrderOpen } from '@/utils/orders';

import type { OrderPartProps } from './types';

export function InvoicesSection({ order }: { order: Order }): ReactElement | null {
  const invoices = useAppSelector((state) => selectOrderInvoices(state, order.id));
  if (invoices.length === 0) return null;
  return (
    <>
      <SectionTitle title={invoices.length === 1 ? 'Invoice' : 'Invoices'} />
      <RowsCard>
        {invoices.map((invoice) => (
          <InvoiceRow key={invoice.id} invoice={invoice} />
        ))}
      </RowsCard>
    </>
  );
}

export function PaymentsSection({ order }: { order: Order }): ReactElement | null {
  const payments = useAppSelector((state) => selectOrderPayments(state, order.id));
  if (payments.length === 0) return null;
  return (
    <>
      <SectionTitle title="Payments" />
      <PaymentHistory payments={payments} />
    </>
  );
}

export function AppointmentsSection({ order, onOpenSheet }: OrderPartProps): ReactElement | null {
  const canBook = usePermission('appointments.write') && isOrderOpen(order);
  const appointments = useAppSelector((state) => selectClientAppointments(state, order.clientId)).filter(
    (appointment) => appointment.orderId === order.id,
  );
  if (!canBook && appointments.length === 0) return null;
  return (
    <>
      <SectionTitle
        title="Appointments"
        action={canBook ? { label: 'Book', icon: 'add', onPress: () => onOpenSheet('booking') } : undefined}
      />
      {appointments.length > 0 ? (
        <RowsCard>
          {appointments.map((appointment) => (
            <AppointmentRow key={appointment.id} appointment={appointment} showDate />
          ))}
        </RowsCard>
      ) : (
        <Card>
          <Text tone="secondary">Nothing booked for this order.</Text>
        </Card>
      )}
    </>
  );
}

export function ClientSection({ order }: { order: Order }): ReactElement | null {
  const client = useRecord('clients', order.clientId);
  if (!usePermission('clients.read') || !client) return null;
  return (
    <>
      <SectionTitle title="Client" />
      <RowsCard>
        <ClientRow client={client} />
      </RowsCard>
    </>
  );
}
