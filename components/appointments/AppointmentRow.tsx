import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { APPOINTMENT_STATUSES, APPOINTMENT_TYPES } from '@/constants/labels';
import { useRecord } from '@/hooks/useRecord';
import { useAppSelector } from '@/hooks/useStore';
import { selectStaffName } from '@/store/selectors/appointments';
import { selectClientName } from '@/store/selectors/clients';
import { MAX_FONT_SCALE } from '@/theme/tokens';
import type { Appointment } from '@/types';
import { formatClockTime, isAppointmentActive } from '@/utils/appointments';
import { formatDate, getIndiaDate } from '@/utils/dates';
import { joinParts } from '@/utils/text';

const TIME_WIDTH = 44;

interface AppointmentRowProps {
  appointment: Appointment;
  showDate?: boolean;
  hideStaff?: boolean;
}

export function AppointmentRow({ appointment, showDate, hideStaff }: AppointmentRowProps): ReactElement {
  const { id, start, status, type } = appointment;
  const { fontScale } = useWindowDimensions();
  const clientName = useAppSelector((state) => selectClientName(state, appointment.clientId));
  const staffName = useAppSelector((state) => selectStaffName(state, appointment.staffId));
  const order = useRecord('orders', appointment.orderId);
  const [clockTime, dayPeriod] = formatClockTime(start).split(' ');
  const isScheduled = status === 'scheduled';
  const tone = isAppointmentActive(appointment) ? undefined : 'neutral';

  return (
    <ListRow
      leading={
        <Column gap="none" style={{ minWidth: TIME_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }}>
          <Text variant="strong" tone={tone}>
            {clockTime}
          </Text>
          <Text variant="caption" tone="secondary">
            {dayPeriod}
          </Text>
        </Column>
      }
      title={clientName}
      titleTone={tone}
      subtitle={joinParts(
        showDate && formatDate(getIndiaDate(start)),
        isScheduled ? order?.garmentType : APPOINTMENT_TYPES[type].label,
        !hideStaff && `with ${staffName}`,
      )}
      subtitleLineCount={2}
      trailing={
        <SyncBadge recordId={id}>
          <Badge {...(isScheduled ? APPOINTMENT_TYPES[type] : APPOINTMENT_STATUSES[status])} />
        </SyncBadge>
      }
      onPress={() => router.push(`/appointments/${id}`)}
    />
  );
}
