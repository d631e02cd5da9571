import { type ReactElement, useState } from 'react';

import { SplitPaymentSheet } from '@/components/payments/SplitPaymentSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { usePermission } from '@/hooks/useMembership';
import { useAppSelector } from '@/hooks/useStore';
import { selectClientStanding } from '@/store/selectors/clients';
import type { Client } from '@/types';
import { formatRupees } from '@/utils/numbers';

/** The sheet is outside the card, which disappears as soon as a payment of the full amount is queued. */
export function ClientDueCard({ client }: { client: Client }): ReactElement {
  const { dueAmount } = useAppSelector((state) => selectClientStanding(state, client.id));
  const canRecord = usePermission('payments.record');
  const [isPaying, setIsPaying] = useState(false);
  return (
    <>
      {dueAmount.gt(0) && (
        <Card>
          <Row wrap justify="space-between" gap="sm">
            <Column gap="none">
              <Text variant="caption" tone="secondary">
                Amount due
              </Text>
              <Text variant="figure" tone="danger">
                {formatRupees(dueAmount)}
              </Text>
            </Column>
            {canRecord && (
              <Button
                compact
                label="Take payment"
                icon="wallet-outline"
                variant="tinted"
                onPress={() => setIsPaying(true)}
              />
            )}
          </Row>
        </Card>
      )}
      {isPaying && <SplitPaymentSheet client={client} onClose={() => setIsPaying(false)} />}
    </>
  );
}
