import type { ReactElement } from 'react';

import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { Item } from '@/types';
import { isLowOnStock } from '@/utils/inventory';
import { formatQuantity } from '@/utils/numbers';

export function AvailableQuantity({ item, variant }: { item: Item; variant: 'strong' | 'figure' }): ReactElement {
  return (
    <Column gap="none" align="flex-end">
      <Text variant={variant} tone={isLowOnStock(item) ? 'warning' : undefined}>
        {formatQuantity(item.available, item.unit)}
      </Text>
      <Text variant="caption" tone="secondary">
        available
      </Text>
    </Column>
  );
}
