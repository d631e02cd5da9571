import { type ReactElement, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useNowMs } from '@/hooks/useClock';
import { describeReminder, isManualReminderDue, isUpcoming, type ReminderContext } from '@/utils/reminders';

import { AppointmentMessageSheet } from './AppointmentMessageSheet';
import { ReminderActions } from './ReminderActions';

export function ReminderStatusCard({ context }: { context: ReminderContext }): ReactElement {
  const nowMs = useNowMs();
  const [isComposing, setIsComposing] = useState(false);
  const { title, detail } = describeReminder(context, nowMs);
  const isDue = isManualReminderDue(context, nowMs);
  return (
    <Card>
      <Row>
        {context.appointment.reminderSentAt ? (
          <IconTile icon="checkmark-done-outline" tone="success" />
        ) : (
          <IconTile icon="notifications-outline" tone={isDue ? 'warning' : 'neutral'} />
        )}
        <Column fill gap="none">
          <Text variant="strong">{title}</Text>
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        </Column>
      </Row>
      {isDue && <ReminderActions context={context} />}
      {!isDue && isUpcoming(context.appointment, nowMs) && (
        <TextButton icon="logo-whatsapp" label="Send the time on WhatsApp" onPress={() => setIsComposing(true)} />
      )}
      {isComposing && (
        <AppointmentMessageSheet kind="reminder" context={context} onClose={() => setIsComposing(false)} />
      )}
    </Card>
  );
}
