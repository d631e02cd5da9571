import type { ApiClient } from '@/services/apiClient';
import type { Schemas } from '@/types';

import { downloadHtml } from './downloads';

export function createInvoicesApi(apiClient: ApiClient) {
  return {
    issue: (body: Schemas['InvoiceInput'], idempotencyKey: string) =>
      apiClient.post('/invoices', { body, idempotencyKey }),
    void: (id: string, body: Schemas['Reason'], idempotencyKey: string) =>
      apiClient.post('/invoices/{id}/void', { path: { id }, body, idempotencyKey }),
    getDocument: (id: string) => downloadHtml(apiClient, `/invoices/${id}/document`),
    getUpiQr: (id: string) => apiClient.get('/invoices/{id}/upi-qr', { path: { id } }),
  };
}
