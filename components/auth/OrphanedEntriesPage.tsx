import type { ReactElement } from 'react';

import { StandalonePage } from '@/components/layout/StandalonePage';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/contexts/DialogContext';
import { useDeviceAction } from '@/hooks/useDeviceAction';
import { useAppDispatch } from '@/hooks/useStore';
import type { QueueEntry } from '@/store/queue/entry';
import { eraseOrphanedEntries } from '@/store/queue/updates';
import type { Tone } from '@/theme/tokens';
import type { IconName } from '@/types/icons';
import { formatInstant } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

function describeEntry({ summary, createdAt }: QueueEntry): string {
  return joinParts(summary.detail, formatInstant(createdAt));
}

/** Shows the unsent writes of a membership that has ended, payments first, until the user erases them. */
export function OrphanedEntriesPage({ entries }: { entries: QueueEntry[] }): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const runDeviceAction = useDeviceAction();
  const paymentEntries = entries.filter(({ resource }) => resource === 'payments');
  const otherEntries = entries.filter(({ resource }) => resource !== 'payments');

  const shareEntries = () => {
    const lines = [...paymentEntries, ...otherEntries].map(
      (entry) => `• ${joinParts(entry.summary.title, describeEntry(entry))}`,
    );
    const message = ['These changes on my phone didn’t sync to Taanka:', ...lines].join('\n');
    return runDeviceAction(({ sharing }) => sharing.shareText({ message }));
  };

  async function eraseEntries(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Erase ${formatCount(entries.length, 'change')}?`,
      message:
        paymentEntries.length > 0
          ? 'This phone may hold the only record of that money. Make sure the owner knows about it.'
          : 'You won’t be able to see this list again.',
      confirmLabel: 'Erase',
      cancelLabel: 'Keep the list',
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(eraseOrphanedEntries());
  }

  return (
    <StandalonePage>
      <IconTile icon="cloud-offline-outline" tone="warning" size={64} />
      <Text role="heading" variant="title">
        Some changes never synced
      </Text>
      <Text tone="secondary">
        You made these in a boutique that you’re no longer part of, so they can’t be sent. Share the list with its owner
        before you erase it.
      </Text>
      <EntrySection title="Money to tell the owner about" icon="cash-outline" tone="danger" entries={paymentEntries} />
      <EntrySection title="Changes" icon="create-outline" tone="neutral" entries={otherEntries} />
      <Column fill justify="flex-end" gap="sm">
        <Button label="Share this list" icon="share-social-outline" onPress={shareEntries} />
        <Button label="Erase and continue" variant="dangerTinted" onPress={eraseEntries} />
      </Column>
    </StandalonePage>
  );
}

interface EntrySectionProps {
  title: string;
  icon: IconName;
  tone: Tone;
  entries: QueueEntry[];
}

function EntrySection({ title, icon, tone, entries }: EntrySectionProps): ReactElement | null {
  if (entries.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <RowsCard>
        {entries.map((entry) => (
          <ListRow
            key={entry.idempotencyKey}
            leading={<IconTile icon={icon} tone={tone} />}
            title={entry.summary.title}
            subtitle={describeEntry(entry)}
            subtitleLineCount={3}
          />
        ))}
      </RowsCard>
    </>
  );
}
