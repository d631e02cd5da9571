import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useEnqueueWrites } from '@/hooks/useWrites';
import { showToast } from '@/services/toasts';
import type { ReminderContext } from '@/utils/reminders';

import { AppointmentMessageSheet } from './AppointmentMessageSheet';

/** Opening WhatsApp does not prove that a message was sent, so marking the reminder is a separate tap. */
export function ReminderActions({ context }: { context: ReminderContext }): ReactElement {
  const { appointment, client } = context;
  const enqueueWrites = useEnqueueWrites();
  const [isComposing, setIsComposing] = useState(false);
  const [hasOpenedChat, setHasOpenedChat] = useState(false);

  async function markSent(): Promise<void> {
    if (await enqueueWrites({ resource: 'appointments', action: 'mark-reminded', recordId: appointment.id })) {
      showToast('success', 'Reminder marked as sent');
    }
  }

  return (
    <>
      {hasOpenedChat && <Text variant="label">Did you send it? Mark it, so that nobody sends it again.</Text>}
      <Row gap="sm">
        <Button
          fill
          label="WhatsApp"
          accessibilityLabel={`WhatsApp reminder to ${client.name}`}
          icon="logo-whatsapp"
          variant={hasOpenedChat ? 'outline' : 'primary'}
          onPress={() => setIsComposing(true)}
        />
        <Button
          fill
          label="Mark sent"
          accessibilityLabel={`Mark sent to ${client.name}`}
          variant={hasOpenedChat ? 'primary' : 'outline'}
          onPress={markSent}
        />
      </Row>
      {isComposing && (
        <AppointmentMessageSheet
          kind="reminder"
          context={context}
          onOpened={() => setHasOpenedChat(true)}
          onClose={() => setIsComposing(false)}
        />
      )}
    </>
  );
}
