import type { ApiClient } from '@/services/apiClient';
import type { SketchFiles } from '@/services/types';

import { createAccountApi } from './account';
import { createBoutiqueApi } from './boutique';
import { createClientsApi } from './clients';
import { createInvoicesApi } from './invoices';
import { createOrdersApi } from './orders';
import { createRecordsApi } from './records';
import { createReportsApi } from './reports';
import { createStockMovesApi } from './stockMoves';
import { createTeamApi } from './team';
import { createWritesApi } from './writes';

/** Queued writes go through `writes` and synced reads through `records`. The rest need a connection. */
export function createRepositories(apiClient: ApiClient, sketchFiles: SketchFiles) {
  return {
    account: createAccountApi(apiClient),
    boutique: createBoutiqueApi(apiClient),
    clients: createClientsApi(apiClient),
    invoices: createInvoicesApi(apiClient),
    orders: createOrdersApi(apiClient),
    records: createRecordsApi(apiClient),
    reports: createReportsApi(apiClient),
    stockMoves: createStockMovesApi(apiClient),
    team: createTeamApi(apiClient),
    writes: createWritesApi(apiClient, sketchFiles),
  };
}

export type Repositories = ReturnType<typeof createRepositories>;
