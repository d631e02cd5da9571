import type { ApiClient } from '@/services/apiClient';
import type { Schemas } from '@/types';

export function createBoutiqueApi(apiClient: ApiClient) {
  return {
    update: (body: Schemas['BoutiquePatch'], idempotencyKey: string) =>
      apiClient.patch('/boutique', { body, idempotencyKey }),
    delete: (body: Schemas['BoutiqueDelete']) => apiClient.post('/boutique/delete', { body }),
  };
}
