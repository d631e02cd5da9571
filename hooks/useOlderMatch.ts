import { useEffect, useEffectEvent } from 'react';

import type { Pages } from './usePages';

/**
 * For a search that runs on the phone: fetches older pages until a row matches, a page fails or none remain. Returns
 * true meanwhile, when the screen cannot yet say that nothing matches.
 */
export function useOlderMatch(pages: Pages<unknown>, hasMatch: boolean): boolean {
  const isSearching = !hasMatch && pages.hasMore && !pages.failure;
  const loadNextPage = useEffectEvent(pages.loadMore);
  useEffect(() => {
    if (isSearching) loadNextPage();
  }, [isSearching, pages.rows.length]);
  return isSearching;
}
