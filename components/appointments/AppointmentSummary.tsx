import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SyncBadge } from '@/components/sync/SyncBadge';
import { ActionTiles } from '@/components/ui/ActionTiles';
import { Badge } from '@/components/ui/Badge';
import { Card, RowsCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Avatar, IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { APPOINTMENT_STATUSES, APPOINTMENT_TYPES, ROLES } from '@/constants/labels';
import { useToday } from '@/hooks/useClock';
import { useDeviceAction } from '@/hooks/useDeviceAction';
import { useRecord } from '@/hooks/useRecord';
import { useAppSelector } from '@/hooks/useStore';
import { selectStaffName } from '@/store/selectors/appointments';
import { selectClientName } from '@/store/selectors/clients';
import type { Appointment } from '@/types';
import { formatDuration, formatTimeRange, listCoveredDates } from '@/utils/appointments';
import { formatDate, getIndiaDate } from '@/utils/dates';
import { buildWhatsAppUrl } from '@/utils/phones';
import { joinParts } from '@/utils/text';

/** Who is coming, and the ways to reach her. A tailor receives no phone number, so gets no actions. */
export function ClientSummary({ appointment }: { appointment: Appointment }): ReactElement {
  const { clientId, status, type } = appointment;
  const runDeviceAction = useDeviceAction();
  const clientName = useAppSelector((state) => selectClientName(state, clientId));
  const phone = useRecord('clients', clientId)?.phone;
  const openUrl = (url: string) => runDeviceAction(({ sharing }) => sharing.openUrl(url));
  return (
    <Card>
      <Row>
        <Avatar name={clientName} size={56} />
        <Column fill gap="xs">
          <Text variant="figure" numberOfLines={3}>
            {clientName}
          </Text>
          <Row wrap gap="xs">
            <Badge {...APPOINTMENT_TYPES[type]} />
            <SyncBadge recordId={appointment.id}>
              <Badge {...APPOINTMENT_STATUSES[status]} />
            </SyncBadge>
          </Row>
        </Column>
      </Row>
      {phone ? (
        <ActionTiles
          actions={[
            { icon: 'call-outline', label: 'Call', onPress: () => openUrl(`tel:${phone}`) },
            { icon: 'logo-whatsapp', label: 'WhatsApp', onPress: () => openUrl(buildWhatsAppUrl(phone)) },
            { icon: 'person-outline', label: 'Profile', onPress: () => router.push(`/clients/${clientId}`) },
          ]}
        />
      ) : null}
    </Card>
  );
}

/** When the appointment is, and with whom. */
export function SlotSummary({ appointment }: { appointment: Appointment }): ReactElement {
  const today = useToday();
  const staff = useRecord('members', appointment.staffId);
  const staffName = useAppSelector((state) => staff?.name ?? selectStaffName(state, appointment.staffId));
  const date = getIndiaDate(appointment.start);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    <RowsCard>
      <ListRow
        leading={<IconTile icon="time-outline" />}
        title={formatTimeRange(appointment)}
        subtitle={joinParts(
          date === today && 'Today',
          formatDate(date, isThisYear ? 'long' : 'withYear'),
          formatDuration(appointment.durationMin),
          listCoveredDates(appointment).length > 1 && 'ends the next day',
        )}
        subtitleLineCount={3}
      />
      <ListRow
        leading={<Avatar name={staffName} size={40} />}
        title={`With ${staffName}`}
        subtitle={staff?.active ? ROLES[staff.role].label : 'Has left the team'}
      />
    </RowsCard>
  );
}
