import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Chip } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/hooks/useStore';
import type { QueueEntry } from '@/store/queue/entry';
import { selectFailedEntries, selectSyncStatus } from '@/store/selectors/queue';
import { describeFailure } from '@/utils/failures';

/** For a row: shows "Pending sync" or "Not saved" while the record has an unsent write, and `children` otherwise. */
export function SyncBadge({ recordId, children }: { recordId: string; children?: ReactNode }): ReactNode {
  const status = useAppSelector((state) => selectSyncStatus(state, recordId));
  if (status === 'failed') return <Badge label="Not saved" tone="danger" />;
  return status === 'pending' ? <Badge label="Pending sync" tone="warning" /> : children;
}

/** For the top of a detail screen: the pending badge, or why a write failed and the way to fix or discard it. */
export function SyncNotice({ recordId }: { recordId: string }): ReactElement | null {
  const status = useAppSelector((state) => selectSyncStatus(state, recordId));
  const failedEntry = useAppSelector((state) =>
    selectFailedEntries(state).find((entry) => entry.recordId === recordId),
  );
  if (failedEntry) {
    return (
      <FailedEntryNotice entry={failedEntry}>
        <Chip label="Fix or discard" onPress={() => router.push('/unsent')} />
      </FailedEntryNotice>
    );
  }
  return (
    status && (
      <Row>
        <SyncBadge recordId={recordId} />
      </Row>
    )
  );
}

/** For the top of a form that corrects a failed write. */
export function FailedEntryNotice({
  entry,
  children,
}: {
  entry: QueueEntry | undefined;
  children?: ReactNode;
}): ReactElement | null {
  if (!entry?.failure) return null;
  return (
    <Notice tone="danger" title={`Not saved: ${entry.summary.title}`} message={describeFailure(entry.failure)}>
      {children}
    </Notice>
  );
}
