import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';

const PAGE_SIZE = 20;

/** Limits how many of a report's rows are rendered, since a report scrolls as one page. */
export function usePagedRows<Row>(rows: readonly Row[]): { visibleRows: Row[]; showMoreButton: ReactNode } {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = rows.length - visibleCount;
  return {
    visibleRows: rows.slice(0, visibleCount),
    showMoreButton: hiddenCount > 0 && (
      <Button
        label={`Show more (${hiddenCount} left)`}
        variant="tinted"
        onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
      />
    ),
  };
}
