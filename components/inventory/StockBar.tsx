import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { useTheme } from '@/contexts/ThemeContext';
import type { Item } from '@/types';
import { calculateAvailableFraction, isLowOnStock } from '@/utils/inventory';

/** Shows the available fraction of the on-hand quantity. */
export function StockBar({ item }: { item: Item }): ReactElement {
  const { colors } = useTheme();
  return (
    <ProgressBar
      fraction={calculateAvailableFraction(item)}
      color={isLowOnStock(item) ? colors.warningFill : colors.successFill}
    />
  );
}
