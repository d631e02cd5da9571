import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/hooks/useStore';
import { selectSyncStatus } from '@/store/selectors/queue';
import { isOrderInProgress } from '@/utils/orders';
import { findUnsyncedReason } from '@/utils/orderSteps';

import type { OrderPartProps } from './types';
import { useOrderDocuments } from './useOrderDocuments';

/** What usually follows saving an order, while the client is still at the counter. */
export function SavedOrderNotice({ order, onOpenSheet }: OrderPartProps): ReactElement | null {
  const { shareSlip } = useOrderDocuments(order);
  const hasFailedWrite = useAppSelector((state) => selectSyncStatus(state, order.id) === 'failed');
  const isSynced = !findUnsyncedReason(order);
  const isConfirmed = isOrderInProgress(order);
  if (hasFailedWrite || !(isConfirmed || order.status === 'draft')) return null;

  return (
    <Notice
      tone="success"
      title={isConfirmed ? 'Order taken' : 'Saved as a draft'}
      message={isSynced ? undefined : 'Its number, slip and message will be ready once it has synced.'}
    >
      {isSynced && isConfirmed && <Chip label="Send confirmation" onPress={() => onOpenSheet('message')} />}
      {isSynced && <Chip label="Order slip" onPress={shareSlip} />}
      <Chip label="Add another garment" onPress={() => router.push(`/orders/new?clientId=${order.clientId}`)} />
    </Notice>
  );
}
