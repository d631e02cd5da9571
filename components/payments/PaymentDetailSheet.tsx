import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { FailedEntryNotice } from '@/components/sync/SyncBadge';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { ValueRow } from '@/components/ui/ValueRow';
import { PAYMENT_METHODS } from '@/constants/labels';
import { usePermission } from '@/hooks/useMembership';
import { useLoadedRecord, useRecord } from '@/hooks/useRecord';
import { useAppSelector } from '@/hooks/useStore';
import { selectFailedEntries } from '@/store/selectors/queue';
import type { Payment } from '@/types';
import { formatDate, formatInstant } from '@/utils/dates';
import { formatRupees } from '@/utils/numbers';
import { formatOrderNumber } from '@/utils/orders';
import { joinParts } from '@/utils/text';

import { VoidPaymentSheet } from './VoidPaymentSheet';

/** Shows who recorded or voided an entry and when, and offers to void it. */
export function PaymentDetailSheet({ payment, onClose }: { payment: Payment; onClose(): void }): ReactElement {
  const [isVoidOpen, setIsVoidOpen] = useState(false);
  const { record: order } = useLoadedRecord('orders', payment.orderId);
  const client = useRecord('clients', order?.clientId);
  const recorder = useRecord('members', payment.recordedBy);
  const voider = useRecord('members', payment.voidedBy);
  const failedEntry = useAppSelector((state) =>
    selectFailedEntries(state).find((entry) => entry.recordId === payment.id),
  );
  const canVoid = usePermission('payments.void') && Boolean(client) && !payment.voidedAt && !failedEntry;
  const isRefund = payment.kind === 'refund';
  const noun = isRefund ? 'Refund' : payment.isAdvance ? 'Advance' : 'Payment';

  const openUnsentChanges = () => {
    onClose();
    router.push('/unsent');
  };

  return (
    <Sheet
      title={`${noun} of ${formatRupees(payment.amount)}`}
      subtitle={order && joinParts(client?.name, order.garmentType, formatOrderNumber(order))}
      onClose={onClose}
      footer={
        canVoid && (
          <Button label={`Void this ${payment.kind}`} variant="dangerTinted" onPress={() => setIsVoidOpen(true)} />
        )
      }
    >
      <FailedEntryNotice entry={failedEntry}>
        <Chip label="Fix or discard" onPress={openUnsentChanges} />
      </FailedEntryNotice>
      {payment.voidedAt ? (
        <Notice
          tone="neutral"
          icon="ban-outline"
          title={voider ? `Voided by ${voider.name}` : 'Voided'}
          message={joinParts(payment.voidReason, formatInstant(payment.voidedAt))}
        />
      ) : null}
      <ValueRow label={isRefund ? 'Returned by' : 'Paid by'} value={PAYMENT_METHODS[payment.method].label} />
      <ValueRow label="Date" value={formatDate(payment.at, 'withYear')} />
      {recorder && <ValueRow label="Recorded by" value={recorder.name} />}
      <ValueRow label="Recorded on" value={formatInstant(payment.createdAt)} />
      {isVoidOpen && <VoidPaymentSheet payment={payment} onClose={() => setIsVoidOpen(false)} />}
    </Sheet>
  );
}
