import type { ApiClient } from '@/services/apiClient';
import type { CsvExportName, DateRange } from '@/types/reports';

import { downloadBytes } from './downloads';

/** The timeout covers the whole download, and the full export includes every sketch. */
const FULL_EXPORT_TIMEOUT_MS = 10 * 60_000;

export function createReportsApi(apiClient: ApiClient) {
  return {
    getSales: (query: DateRange) => apiClient.get('/reports/sales', { query }),
    getPendingPayments: (query: DateRange) => apiClient.get('/reports/pending-payments', { query }),
    getPurchaseCosts: (query: DateRange) => apiClient.get('/reports/purchase-costs', { query }),
    getProduction: (query: DateRange) => apiClient.get('/reports/production', { query }),
    exportCsv: (name: CsvExportName, params: DateRange) =>
      downloadBytes(apiClient, `/exports/${name}`, 'text/csv', { params }),
    exportAll: () => downloadBytes(apiClient, '/exports/all', 'application/zip', { timeout: FULL_EXPORT_TIMEOUT_MS }),
  };
}
