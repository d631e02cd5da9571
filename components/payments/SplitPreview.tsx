import type { ReactElement } from 'react';

import { RowsCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/utils/dates';
import { formatRupees } from '@/utils/numbers';
import { formatOrderNumber } from '@/utils/orders';
import { getMaxAmount, type PaymentPart } from '@/utils/payments';
import { joinParts } from '@/utils/text';

/** Shows what each order gets from a payment, and what it still owes afterwards. */
export function SplitPreview({ parts }: { parts: readonly PaymentPart[] }): ReactElement {
  return (
    <Column role="group" aria-label="Split" gap="sm">
      <Text variant="label">{parts.length > 1 ? 'Split, earliest deadline first' : 'Goes towards'}</Text>
      <RowsCard>
        {parts.map(({ order, amount }) => {
          const remainder = getMaxAmount(order, 'payment').minus(amount);
          return (
            <ListRow
              key={order.id}
              title={joinParts(order.garmentType, formatOrderNumber(order))}
              subtitle={order.status === 'delivered' ? 'Delivered' : `Due ${formatDate(order.deadline)}`}
              trailing={
                <Column gap="none" align="flex-end">
                  <Text variant="strong" tone={amount.gt(0) ? 'success' : 'secondary'}>
                    {formatRupees(amount)}
                  </Text>
                  <Text variant="caption" tone="secondary">
                    {remainder.gt(0) ? `${formatRupees(remainder)} left` : 'Settled'}
                  </Text>
                </Column>
              }
            />
          );
        })}
      </RowsCard>
    </Column>
  );
}
