import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { AppointmentRow } from '@/components/appointments/AppointmentRow';
import { RecordGate } from '@/components/layout/RecordGate';
import { Screen } from '@/components/layout/Screen';
import { MeasurementSetList } from '@/components/measurements/MeasurementSetList';
import { SyncNotice } from '@/components/sync/SyncBadge';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { RowsCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { listOptions } from '@/constants/labels';
import { useNowMs } from '@/hooks/useClock';
import { usePermission } from '@/hooks/useMembership';
import { useAppSelector } from '@/hooks/useStore';
import { selectClientAppointments } from '@/store/selectors/appointments';
import type { Client } from '@/types';
import { getEndMs } from '@/utils/appointments';
import { formatDate, getIndiaDate } from '@/utils/dates';

import { ClientDetailsCard } from './ClientDetailsCard';
import { ClientDueCard } from './ClientDueCard';
import { ClientOrders, ClientPayments } from './ClientHistory';
import { ClientIdentityCard } from './ClientIdentityCard';
import { useDeleteClientAction } from './useDeleteClientAction';

const SECTIONS = {
  measurements: { label: 'Measurements', Content: MeasurementSetList },
  orders: { label: 'Orders', Content: ClientOrders },
  payments: { label: 'Payments', Content: ClientPayments },
};
type Section = keyof typeof SECTIONS;
const SECTION_OPTIONS = listOptions(SECTIONS);

export function ClientProfileScreen(): ReactElement {
  return (
    <RecordGate resource="clients" title="Client">
      {(client) => <ClientProfile client={client} />}
    </RecordGate>
  );
}

function ClientProfile({ client }: { client: Client }): ReactElement {
  const canWrite = usePermission('clients.write');
  const deleteAction = useDeleteClientAction(client);
  const [section, setSection] = useState<Section>('measurements');
  const { Content } = SECTIONS[section];

  return (
    <Screen
      refresh
      title="Client"
      subtitle={`Since ${formatDate(getIndiaDate(client.createdAt), 'month')}`}
      actions={
        <>
          {canWrite && (
            <IconButton
              icon="create-outline"
              label="Edit client"
              onPress={() => router.push(`/clients/${client.id}/edit`)}
            />
          )}
          <ActionMenu title={client.name} actions={[deleteAction]} />
        </>
      }
    >
      <SyncNotice recordId={client.id} />
      <ClientIdentityCard client={client} />
      {client.preferences ? <Notice tone="brand" icon="heart-outline" message={client.preferences} /> : null}
      {client.notes ? <Notice tone="info" icon="document-text-outline" message={client.notes} /> : null}
      <ClientDueCard client={client} />
      <NextAppointment clientId={client.id} />
      <SegmentedTabs<Section> label="Client records" options={SECTION_OPTIONS} value={section} onChange={setSection} />
      <Content clientId={client.id} />
      <ClientDetailsCard client={client} />
    </Screen>
  );
}

function NextAppointment({ clientId }: { clientId: string }): ReactElement | null {
  const nowMs = useNowMs();
  const appointment = useAppSelector((state) => selectClientAppointments(state, clientId)).find(
    (candidate) => candidate.status === 'scheduled' && getEndMs(candidate) > nowMs,
  );
  if (!appointment) return null;
  return (
    <>
      <SectionTitle title="Next appointment" />
      <RowsCard>
        <AppointmentRow appointment={appointment} showDate />
      </RowsCard>
    </>
  );
}
