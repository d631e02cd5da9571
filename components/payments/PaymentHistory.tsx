import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SyncBadge } from '@/components/sync/SyncBadge';
import { Card, RowsCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { PAYMENT_METHODS } from '@/constants/labels';
import { useToday } from '@/hooks/useClock';
import { useRecord } from '@/hooks/useRecord';
import { useAppSelector } from '@/hooks/useStore';
import { selectSyncStatus } from '@/store/selectors/queue';
import type { Payment } from '@/types';
import { formatPastDate } from '@/utils/dates';
import { formatRupees } from '@/utils/numbers';
import { formatOrderNumber } from '@/utils/orders';
import { formatPaymentTitle } from '@/utils/payments';
import { getFirstName, joinParts } from '@/utils/text';

import { PaymentDetailSheet } from './PaymentDetailSheet';

interface PaymentHistoryProps {
  payments: readonly Payment[];
  /** Names each entry's order, for a history that spans several. */
  showOrder?: boolean;
}

export function PaymentHistory({ payments, showOrder }: PaymentHistoryProps): ReactElement {
  const [selectedId, setSelectedId] = useState<string>();
  const selectedPayment = payments.find((payment) => payment.id === selectedId);
  if (payments.length === 0) {
    return (
      <Card>
        <Text tone="secondary">No payments yet.</Text>
      </Card>
    );
  }
  return (
    <>
      <RowsCard>
        {payments.map((payment) => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            showOrder={showOrder}
            onPress={() => setSelectedId(payment.id)}
          />
        ))}
      </RowsCard>
      {selectedPayment && <PaymentDetailSheet payment={selectedPayment} onClose={() => setSelectedId(undefined)} />}
    </>
  );
}

interface PaymentRowProps {
  payment: Payment;
  showOrder?: boolean;
  onPress(): void;
}

function PaymentRow({ payment, showOrder, onPress }: PaymentRowProps): ReactElement {
  const today = useToday();
  const order = useRecord('orders', showOrder ? payment.orderId : null);
  const member = useRecord('members', payment.voidedBy ?? payment.recordedBy);
  const isVoid = payment.voidedAt !== null;
  const isRefund = payment.kind === 'refund';
  const isFailed = useAppSelector((state) => selectSyncStatus(state, payment.id) === 'failed');
  const tone = isVoid || isFailed ? 'neutral' : isRefund ? 'warning' : 'success';
  const verb = isVoid ? 'voided' : isRefund ? 'returned' : 'taken';

  return (
    <ListRow
      leading={<IconTile icon={isRefund ? 'arrow-undo-outline' : PAYMENT_METHODS[payment.method].icon} tone={tone} />}
      title={formatPaymentTitle(payment)}
      titleTone={isVoid ? 'neutral' : undefined}
      subtitle={joinParts(
        order && [order.garmentType, formatOrderNumber(order)].filter(Boolean).join(' '),
        formatPastDate(payment.at, today),
        member ? `${verb} by ${getFirstName(member.name)}` : verb,
        payment.voidReason,
      )}
      subtitleLineCount={2}
      trailing={
        <Column gap="xs" align="flex-end">
          <Text variant="strong" tone={tone} style={isVoid && styles.voidAmount}>
            {`${isRefund ? '−' : ''}${formatRupees(payment.amount)}`}
          </Text>
          <SyncBadge recordId={payment.id} />
        </Column>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ voidAmount: { textDecorationLine: 'line-through' } });
