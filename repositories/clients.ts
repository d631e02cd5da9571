import type { ApiClient } from '@/services/apiClient';

export function createClientsApi(apiClient: ApiClient) {
  return {
    delete: (id: string, idempotencyKey: string) => apiClient.delete('/clients/{id}', { path: { id }, idempotencyKey }),
  };
}
