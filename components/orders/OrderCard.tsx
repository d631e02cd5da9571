import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OrderThumbnail } from '@/components/sketches/OrderThumbnail';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { useAppSelector } from '@/hooks/useStore';
import { selectClientName } from '@/store/selectors/clients';
import type { Order } from '@/types';
import { describeOrderBalance, describeOrderDate, getProgressLabel } from '@/utils/orderLabels';
import { formatOrderNumber, isOrderLate } from '@/utils/orders';

import { StageBar } from './StageBar';

export const OrderCard = memo(function OrderCard({ order }: { order: Order }): ReactElement {
  const today = useToday();
  const clientName = useAppSelector((state) => selectClientName(state, order.clientId));
  const dateTone = isOrderLate(order, today) ? 'danger' : 'neutral';
  const number = formatOrderNumber(order);
  const balance = describeOrderBalance(order);

  return (
    <Card onPress={() => router.push(`/orders/${order.id}`)} style={styles.card}>
      <Row gap="sm">
        <OrderThumbnail order={order} size={56} />
        <Column fill gap="none" style={styles.names}>
          <Text variant="strong" numberOfLines={2}>
            {order.garmentType}
          </Text>
          <Row gap="xs">
            <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.clientName}>
              {clientName}
            </Text>
            {number ? <Text variant="caption" tone="secondary" style={styles.number}>{`· ${number}`}</Text> : null}
          </Row>
        </Column>
        <SyncBadge recordId={order.id}>
          <Badge {...getProgressLabel(order)} />
        </SyncBadge>
      </Row>
      {order.status !== 'cancelled' && <StageBar order={order} />}
      <Row gap="xs">
        <Icon name="calendar-outline" size={16} tone={dateTone} />
        <Text variant="caption" tone={dateTone} style={styles.date}>
          {describeOrderDate(order, today)}
        </Text>
        {balance && (
          <Text variant="label" tone={balance.tone}>
            {balance.label}
          </Text>
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10 },
  names: { paddingLeft: 2 },
  clientName: { flexShrink: 1 },
  number: { flexShrink: 0 },
  date: { flex: 1 },
});
