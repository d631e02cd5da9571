import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useDeviceAction } from '@/hooks/useDeviceAction';
import { useConfirmDiscard } from '@/hooks/useDiscardGuard';
import type { Client } from '@/types';
import { buildWhatsAppUrl, formatPhone } from '@/utils/phones';
import { joinParts } from '@/utils/text';

const PREVIEW_LINE_COUNT = 11;

export interface PreparedMessage {
  label: string;
  text: string;
}

interface WhatsAppSheetProps {
  client: Client;
  /** The first is selected. Labels must be unique. */
  messages: readonly PreparedMessage[];
  /** Called after `onClose` once the chat has opened, which does not prove that the message was sent. */
  onOpened?(): void;
  onClose(): void;
}

/** Previews a message, lets the user edit it, and opens the client's chat with it. */
export function WhatsAppSheet({ client, messages, onOpened, onClose }: WhatsAppSheetProps): ReactElement {
  const runDeviceAction = useDeviceAction();
  const confirmDiscard = useConfirmDiscard();
  const [chosenLabel, setChosenLabel] = useState<string>();
  const [editedTexts, setEditedTexts] = useState<Record<string, string>>({});
  // A sync can remove the chosen message, as when the balance is paid on another phone.
  const message = messages.find(({ label }) => label === chosenLabel) ?? messages[0];
  const selectedLabel = message?.label ?? '';
  const text = editedTexts[selectedLabel] ?? message?.text ?? '';
  const { phone } = client;

  async function openChat(): Promise<void> {
    if (!phone) return;
    const isOpened = await runDeviceAction(({ sharing }) => sharing.openUrl(buildWhatsAppUrl(phone, text.trim())));
    if (!isOpened) return;
    onClose();
    onOpened?.();
  }

  async function requestClose(): Promise<void> {
    if (Object.keys(editedTexts).length === 0 || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title="WhatsApp message"
      subtitle={joinParts(`To ${client.name}`, phone && formatPhone(phone))}
      onClose={requestClose}
      footer={
        <Button label="Open WhatsApp" icon="logo-whatsapp" disabled={!phone || !text.trim()} onPress={openChat} />
      }
    >
      {!phone && <Notice tone="warning" message="This client has no phone number." />}
      {messages.length > 1 && (
        <ChipGroup<string>
          wrap
          label="Kind of message"
          options={messages.map(({ label }) => ({ value: label, label }))}
          value={selectedLabel}
          onChange={setChosenLabel}
        />
      )}
      <TextField
        multiline
        numberOfLines={PREVIEW_LINE_COUNT}
        label="Message"
        hint="Change anything you like. Nothing is sent until you tap Send in WhatsApp."
        value={text}
        onChangeText={(editedText) => setEditedTexts({ ...editedTexts, [selectedLabel]: editedText })}
      />
    </Sheet>
  );
}
