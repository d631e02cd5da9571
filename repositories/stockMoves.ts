import type { ApiClient } from '@/services/apiClient';

import { toPage } from './records';

export function createStockMovesApi(apiClient: ApiClient) {
  return {
    list: async (itemId: string, cursor?: string) =>
      toPage(await apiClient.get('/stock-moves', { query: { itemId, cursor } })),
  };
}
