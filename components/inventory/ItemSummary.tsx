import { Big } from 'big.js';
import type { ReactElement } from 'react';

import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { ITEM_CATEGORIES } from '@/constants/labels';
import { createStylesHook } from '@/contexts/ThemeContext';
import { usePermission } from '@/hooks/useMembership';
import { radius, spacing, type Tone } from '@/theme/tokens';
import type { Item } from '@/types';
import { formatUnitPrice, isLowOnStock } from '@/utils/inventory';
import { formatQuantity } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

import { StockBadge } from './StockBadge';
import { StockBar } from './StockBar';

export function ItemSummary({ item }: { item: Item }): ReactElement {
  const canReadCost = usePermission('inventory.read_cost');
  const category = ITEM_CATEGORIES[item.category];
  const formatPrice = (price = '0') => (new Big(price).gt(0) ? formatUnitPrice(price, item.unit) : 'Not set');

  return (
    <Card>
      <Row>
        <IconTile {...category} size={56} />
        <Column fill gap="xs">
          <Text role="heading" variant="title">
            {item.name}
          </Text>
          <Row wrap gap="sm">
            <Text tone="secondary">{category.label}</Text>
            <StockBadge item={item} />
          </Row>
        </Column>
      </Row>
      <Row wrap gap="sm" align="stretch">
        <QuantityTile label="On hand" value={formatQuantity(item.onHand, item.unit)} />
        <QuantityTile label="Reserved" value={formatQuantity(item.reserved, item.unit)} />
        <QuantityTile
          label="Available"
          value={formatQuantity(item.available, item.unit)}
          tone={isLowOnStock(item) ? 'warning' : 'success'}
        />
      </Row>
      <StockBar item={item} />
      <Divider />
      <Column gap="sm">
        <ValueRow label="Selling price" value={formatPrice(item.sellPrice)} />
        {canReadCost && <ValueRow label="Cost price" value={formatPrice(item.costPrice)} />}
        <ValueRow label="Low-stock level" value={formatQuantity(item.lowStockAt, item.unit)} />
        <ValueRow label="GST" value={joinParts(`${item.gstRate}%`, item.hsnSac && `HSN ${item.hsnSac}`)} />
      </Column>
    </Card>
  );
}

function QuantityTile({ label, value, tone }: { label: string; value: string; tone?: Tone }): ReactElement {
  return (
    <Column accessible aria-label={`${label}: ${value}`} gap="none" style={useStyles().tile}>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant="figure" tone={tone}>
        {value}
      </Text>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.input,
  },
}));
