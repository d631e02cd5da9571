import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RemindersNotice } from '@/components/appointments/RemindersNotice';
import { Chip } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { useMembership, usePermission } from '@/hooks/useMembership';
import { useAppSelector } from '@/hooks/useStore';
import { useIsOnline } from '@/hooks/useSync';
import { selectFailedEntries, selectUnsentEntries } from '@/store/selectors/queue';
import { formatCount } from '@/utils/numbers';

export function HomeNotices(): ReactElement {
  const { boutique } = useMembership();
  const canManageBoutique = usePermission('boutique.manage');
  return (
    <>
      <UnsentNotice />
      {boutique.isInvoicingHeld && canManageBoutique && (
        <Notice
          tone="warning"
          title="Invoicing is on hold"
          message="A backup was restored. Confirm the next invoice number, so that none is used twice."
        >
          <Chip label="Confirm the number" onPress={() => router.push('/settings/invoicing')} />
        </Notice>
      )}
      <RemindersNotice />
    </>
  );
}

function UnsentNotice(): ReactElement | null {
  const isOnline = useIsOnline();
  const failedCount = useAppSelector(selectFailedEntries).length;
  const unsentCount = useAppSelector(selectUnsentEntries).length;
  const openList = () => router.push('/unsent');
  if (failedCount > 0) {
    return (
      <Notice tone="danger" title={`${formatCount(failedCount, 'change')} couldn’t be saved`}>
        <Chip label="Fix or discard" onPress={openList} />
      </Notice>
    );
  }
  // Online, a write is pending only for a moment, and a notice would make the screen jump.
  if (isOnline || unsentCount === 0) return null;
  return (
    <Notice tone="warning" icon="cloud-upload-outline" title={`${formatCount(unsentCount, 'change')} waiting to sync`}>
      <Chip label="See unsent changes" onPress={openList} />
    </Notice>
  );
}
