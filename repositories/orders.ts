import type { ApiClient } from '@/services/apiClient';

import { downloadBytes, downloadHtml } from './downloads';

export function createOrdersApi(apiClient: ApiClient) {
  return {
    replaceLink: (id: string, idempotencyKey: string) =>
      apiClient.post('/orders/{id}/replace-link', { path: { id }, idempotencyKey }),
    getSlip: (id: string) => downloadHtml(apiClient, `/orders/${id}/slip`),
    getJobCard: (id: string) => downloadHtml(apiClient, `/orders/${id}/job-card`),
    getSketch: (sketchUrl: string) => downloadBytes(apiClient, sketchUrl, 'image/jpeg'),
  };
}
