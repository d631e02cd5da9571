import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { ListQuery, Page } from '@/repositories/records';
import type { ListedResource } from '@/repositories/resourcePaths';
import { fetchRecordPage } from '@/store/records/fetching';
import type { Thunk } from '@/store/types';
import type { RecordOf } from '@/types';
import type { Failure, Result } from '@/types/failure';

import { useAppDispatch, useAppSelector } from './useStore';
import { useIsOnline } from './useSync';

export interface Pages<Row> {
  /** The rows fetched so far, in the server's order. */
  rows: Row[];
  isLoading: boolean;
  hasMore: boolean;
  failure: Failure | null;
  /** Fetches the next page, or repeats the one that failed. */
  loadMore(): void;
}

interface PagesState<Row> extends Page<Row> {
  key: string;
  failure: Failure | null;
}

/** Fetches a list page by page. It restarts when `key` changes, and fetches nothing while `key` is null. */
export function usePages<Row>(
  key: string | null,
  fetchPage: (cursor?: string) => Thunk<Promise<Result<Page<Row>>>>,
): Pages<Row> {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [state, setState] = useState<PagesState<Row>>();
  const [isLoadingMore, setIsLoadingMore] = useState(false);
  const latestRequestNumber = useRef(0);
  const current = state?.key === key ? state : undefined;

  const loadPage = useCallback(
    async (previous: PagesState<Row> | undefined) => {
      if (key === null) return;
      const requestNumber = ++latestRequestNumber.current;
      const cursor = previous?.nextCursor ?? undefined;
      const result = await dispatch(fetchPage(cursor));
      if (requestNumber !== latestRequestNumber.current) return;
      const earlierRows = cursor ? (previous?.results ?? []) : [];
      setIsLoadingMore(false);
      setState(
        result.ok
          ? {
              key,
              failure: null,
              results: [...earlierRows, ...result.value.results],
              nextCursor: result.value.nextCursor,
            }
          : { key, failure: result.failure, results: earlierRows, nextCursor: cursor ?? null },
      );
    },
    [dispatch, fetchPage, key],
  );

  // A late response for the previous key would replace the rows of this one.
  useEffect(
    () => () => {
      latestRequestNumber.current += 1;
      setIsLoadingMore(false);
    },
    [key],
  );

  const loadFirstPage = useEffectEvent(() => {
    if (!current || current.failure) void loadPage(current);
  });
  useEffect(() => loadFirstPage(), [key, isOnline]);

  return {
    rows: current?.results ?? [],
    isLoading: key !== null && (!current || isLoadingMore),
    hasMore: Boolean(current?.nextCursor),
    failure: current?.failure ?? null,
    loadMore: () => {
      if (isLoadingMore || !(current?.nextCursor || current?.failure)) return;
      setIsLoadingMore(true);
      void loadPage(current);
    },
  };
}

/**
 * Fetches records that are older than the working set into the store, where the screen's selector finds them beside
 * the cached ones. A null `query` fetches nothing.
 */
export function useOlderRecords<Resource extends ListedResource>(
  resource: Resource,
  query: ListQuery<Resource> | null,
): Pages<RecordOf<Resource>> {
  // A snapshot drops the fetched records from the store, so the list restarts.
  const snapshotAtMs = useAppSelector((state) => state.records.snapshotAtMs);
  return usePages(query && JSON.stringify([resource, query, snapshotAtMs]), (cursor) =>
    fetchRecordPage(resource, query as ListQuery<Resource>, cursor),
  );
}

/** Reports the progress of several lists as one, for a single `PagesFooter`. */
export function mergePages(...lists: Pages<unknown>[]): Pages<unknown> {
  return {
    rows: lists.flatMap((list) => list.rows),
    isLoading: lists.some((list) => list.isLoading),
    hasMore: lists.some((list) => list.hasMore),
    failure: lists.find((list) => list.failure)?.failure ?? null,
    loadMore: () => lists.forEach((list) => list.loadMore()),
  };
}
