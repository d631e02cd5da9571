import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { useConfirm } from '@/contexts/DialogContext';
import { usePermission } from '@/hooks/useMembership';
import { useRecord } from '@/hooks/useRecord';
import { useEnqueueWrites } from '@/hooks/useWrites';
import { formatRupees } from '@/utils/numbers';

import type { OrderPartProps } from './types';

/** What became of the money paid on a cancelled order, or the question if nobody has decided yet. */
export function AdvanceNotice({ order, onOpenSheet }: OrderPartProps): ReactElement | null {
  const canRefund = usePermission('payments.refund');
  const hasClient = Boolean(useRecord('clients', order.clientId));
  const confirm = useConfirm();
  const enqueueWrites = useEnqueueWrites();
  const amount = formatRupees(order.paidTotal ?? 0);

  async function keepAdvance(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Keep the ${amount}?`,
      message: 'It stays in the money you’ve collected. You can still refund it later.',
      confirmLabel: 'Keep advance',
    });
    if (!isConfirmed) return;
    await enqueueWrites({
      resource: 'orders',
      action: 'update',
      recordId: order.id,
      body: { advanceDecision: 'kept' },
    });
  }

  switch (order.advanceDecision) {
    case 'refunded':
      return <Notice tone="success" message="The advance was refunded." />;
    case 'kept':
      return <Notice tone="neutral" message={`The boutique kept ${amount} of advance.`} />;
    case 'pending':
      return (
        <Notice
          tone="warning"
          title={`Refund or keep the ${amount} advance?`}
          message={
            canRefund
              ? 'The order is cancelled, and the money is still with you.'
              : 'A manager or the owner will decide.'
          }
        >
          {canRefund && (
            <>
              {hasClient && <Chip label="Refund it" onPress={() => onOpenSheet('refund')} />}
              <Chip label="Keep it" onPress={keepAdvance} />
            </>
          )}
        </Notice>
      );
    default:
      return null;
  }
}
