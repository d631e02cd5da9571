import { Big } from 'big.js';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { usePermission } from '@/hooks/useMembership';
import { useRecord } from '@/hooks/useRecord';
import { formatRupees } from '@/utils/numbers';

import type { OrderPartProps } from './types';

/** The balance of an order that is not cancelled. */
export function OrderMoneyCard({ order, onOpenSheet }: OrderPartProps): ReactElement | null {
  // The server refuses payments and refunds on a deleted client's order.
  const hasClient = Boolean(useRecord('clients', order.clientId));
  const canRecord = usePermission('payments.record') && hasClient;
  const canRefund = usePermission('payments.refund') && hasClient;
  const total = new Big(order.total ?? 0);
  const paidTotal = new Big(order.paidTotal ?? 0);
  const balance = total.minus(paidTotal);
  if (total.eq(0) && paidTotal.eq(0)) return null;

  const isRefundDue = balance.lt(0);
  const paidLabel = order.invoiceId || order.status === 'delivered' || balance.lte(0) ? 'received' : 'advance';
  return (
    <Card>
      <Row justify="space-between">
        <Column accessible gap="none">
          <Text variant="caption" tone={isRefundDue ? 'warning' : 'secondary'}>
            {isRefundDue ? 'Refund due' : balance.gt(0) && order.status !== 'draft' ? 'Balance due' : 'Balance'}
          </Text>
          <Text variant="title" tone={isRefundDue ? 'warning' : balance.eq(0) ? 'success' : undefined}>
            {balance.eq(0) ? 'Paid in full' : formatRupees(balance.abs())}
          </Text>
        </Column>
        {canRecord && balance.gt(0) && <TextButton label="Record payment" onPress={() => onOpenSheet('payment')} />}
        {canRefund && isRefundDue && <TextButton label="Record refund" onPress={() => onOpenSheet('refund')} />}
      </Row>
      <Column gap="sm">
        <ProgressBar fraction={balance.gt(0) ? paidTotal.div(total).toNumber() : 1} />
        <Text variant="caption" tone="secondary">
          {paidTotal.eq(0) ? 'Nothing paid yet' : `${formatRupees(paidTotal)} ${paidLabel} of ${formatRupees(total)}`}
        </Text>
      </Column>
    </Card>
  );
}
