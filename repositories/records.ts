import type { ApiClient } from '@/services/apiClient';
import type { RecordOf, SyncPage } from '@/types';
import type { QueryOf } from '@/types/routes';

import { type ListedResource, RESOURCE_PATHS } from './resourcePaths';

export type ListQuery<Resource extends ListedResource> = QueryOf<(typeof RESOURCE_PATHS)[Resource]>;

export interface Page<Row> {
  results: Row[];
  /** The `cursor` parameter of the next page, or null on the last one. */
  nextCursor: string | null;
}

export function toPage<Row>({ results, next }: { results: Row[]; next: string | null }): Page<Row> {
  return { results, nextCursor: next && new URL(next).searchParams.get('cursor') };
}

export function createRecordsApi(apiClient: ApiClient) {
  return {
    list: async <Resource extends ListedResource>(resource: Resource, query: ListQuery<Resource>, cursor?: string) =>
      toPage<RecordOf<Resource>>(
        await apiClient.request({ url: RESOURCE_PATHS[resource], params: { ...query, cursor } }),
      ),

    get: <Resource extends ListedResource>(resource: Resource, id: string) =>
      apiClient.request<RecordOf<Resource>>({ url: `${RESOURCE_PATHS[resource]}/${encodeURIComponent(id)}` }),

    /** Both routes return the same page for a cursor. `/tasks` is the production board's poll. */
    readSyncPage: (route: '/sync' | '/tasks', cursor: string | null) =>
      apiClient.request<SyncPage>({ url: route, params: { since: cursor ?? '' } }),
  };
}
