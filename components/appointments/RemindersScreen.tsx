import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListScreen } from '@/components/layout/ListScreen';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { MessageState } from '@/components/ui/MessageState';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/utils/numbers';
import { findManualReason } from '@/utils/reminders';

import { AppointmentRow } from './AppointmentRow';
import { ReminderActions } from './ReminderActions';
import { type ManualReminder, useManualReminders } from './useManualReminders';

export function RemindersScreen(): ReactElement {
  const reminders = useManualReminders();
  return (
    <ListScreen
      title="Reminders to send"
      subtitle={reminders.length > 0 && formatCount(reminders.length, 'upcoming appointment')}
      layout="cards"
      rows={reminders}
      renderRow={(reminder) => <ReminderCard reminder={reminder} />}
      empty={
        <MessageState
          icon="checkmark-done-outline"
          tone="success"
          title="No reminders to send"
          message="A reminder shows here when it is due and can’t go by email."
        />
      }
    />
  );
}

function ReminderCard({ reminder }: { reminder: ManualReminder }): ReactElement {
  return (
    <Card style={styles.card}>
      <Column gap="none">
        <AppointmentRow appointment={reminder.appointment} showDate />
        <Text variant="caption" tone="secondary">
          {findManualReason(reminder)}
        </Text>
      </Column>
      {/* The list recycles cards, and the key keeps one reminder's state from passing to another. */}
      <ReminderActions key={reminder.id} context={reminder} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 0 } });
