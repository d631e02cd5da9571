import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SyncBadge } from '@/components/sync/SyncBadge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';
import type { Item } from '@/types';
import { describeItem } from '@/utils/inventory';
import { formatQuantity } from '@/utils/numbers';

import { AvailableQuantity } from './AvailableQuantity';
import { StockBadge } from './StockBadge';
import { StockBar } from './StockBar';

export const ItemCard = memo(function ItemCard({ item }: { item: Item }): ReactElement {
  return (
    <Card onPress={() => router.push(`/inventory/${item.id}`)} style={styles.card}>
      <Row align="flex-start">
        <Column fill gap="none">
          <Text variant="strong" numberOfLines={2}>
            {item.name}
          </Text>
          <Text variant="caption" tone="secondary">
            {describeItem(item)}
          </Text>
        </Column>
        <AvailableQuantity item={item} variant="figure" />
      </Row>
      <StockBar item={item} />
      <Row gap="sm">
        <Text variant="caption" tone="secondary" style={styles.quantities}>
          {`${formatQuantity(item.onHand, item.unit)} on hand · ${formatQuantity(item.reserved, item.unit)} reserved`}
        </Text>
        <SyncBadge recordId={item.id}>
          <StockBadge item={item} />
        </SyncBadge>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: spacing.sm }, quantities: { flex: 1 } });
