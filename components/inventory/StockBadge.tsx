import { Big } from 'big.js';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { Item } from '@/types';
import { isLowOnStock } from '@/utils/inventory';

export function StockBadge({ item }: { item: Item }): ReactElement | null {
  if (new Big(item.onHand).lte(0)) return <Badge label="Out of stock" tone="danger" />;
  return isLowOnStock(item) ? <Badge label="Low stock" tone="warning" /> : null;
}
