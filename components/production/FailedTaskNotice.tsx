import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FailedEntryNotice } from '@/components/sync/SyncBadge';
import { Chip } from '@/components/ui/Chips';
import { useAppSelector } from '@/hooks/useStore';
import { selectFailedEntries } from '@/store/selectors/queue';

/** A failed write holds the task's later ones. `onNavigate` lets a sheet close before the screen changes. */
export function FailedTaskNotice({ taskId, onNavigate }: { taskId: string; onNavigate?(): void }): ReactElement {
  const entry = useAppSelector((state) => selectFailedEntries(state).find(({ recordId }) => recordId === taskId));
  const openUnsentChanges = () => {
    onNavigate?.();
    router.push('/unsent');
  };
  return (
    <FailedEntryNotice entry={entry}>
      <Chip label="Fix or discard" onPress={openUnsentChanges} />
    </FailedEntryNotice>
  );
}
