import type { QueryOf } from './routes';

export type DateRange = Required<QueryOf<'/reports/sales'>>;
export type CsvExportName = 'clients' | 'sales-register' | 'hsn-summary' | 'payments' | 'purchases';
