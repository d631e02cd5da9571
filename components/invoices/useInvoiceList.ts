import { useMemo } from 'react';

import type { Option } from '@/components/ui/Chips';
import { INVOICE_STATUSES, listOptions } from '@/constants/labels';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { type Pages, useOlderRecords } from '@/hooks/usePages';
import { useAppSelector } from '@/hooks/useStore';
import type { ListQuery } from '@/repositories/records';
import { selectSearchedClientId } from '@/store/selectors/clients';
import { selectInvoicesByQuery, selectInvoicesByStatus, selectUninvoicedDeliveries } from '@/store/selectors/invoices';
import { selectAll } from '@/store/selectors/tables';
import type { Invoice, Order } from '@/types';
import { normalizeDigits } from '@/utils/numbers';

export type InvoiceFilter = 'all' | 'uninvoiced' | Invoice['status'];

interface InvoiceList {
  /** Orders under the `uninvoiced` filter, and invoices under the others. */
  rows: readonly (Invoice | Order)[];
  pages: Pages<unknown>;
  deliveryPages: Pages<Order>;
  filterOptions: Option<InvoiceFilter>[];
  invoiceCount: number;
  uninvoicedCount: number;
}

export function useInvoiceList(filter: InvoiceFilter, query: string): InvoiceList {
  const invoiceCount = useAppSelector((state) => selectAll.invoices(state).length);
  const invoicesByStatus = useAppSelector(selectInvoicesByStatus);
  const uninvoicedCount = useAppSelector((state) => selectUninvoicedDeliveries(state, '').length);
  const matchingInvoices = useAppSelector((state) => selectInvoicesByQuery(state, query));
  const matchingDeliveries = useAppSelector((state) => selectUninvoicedDeliveries(state, query));
  const clientId = useAppSelector((state) => selectSearchedClientId(state, query));

  const filteredQuery = buildListQuery(filter, query, clientId);
  const allPages = useOlderRecords('invoices', {});
  const filteredPages = useOlderRecords('invoices', filteredQuery);
  const deliveryPages = useOlderRecords('orders', { status: 'delivered', hasInvoice: false, newestFirst: true });

  const rows = useMemo(() => {
    if (filter === 'uninvoiced') return matchingDeliveries;
    return matchingInvoices.filter((invoice) => filter === 'all' || invoice.status === filter);
  }, [filter, matchingDeliveries, matchingInvoices]);

  const filterOptions: Option<InvoiceFilter>[] = [
    { value: 'all', label: formatChipLabel('All', invoiceCount, allPages.hasMore) },
    ...listOptions(INVOICE_STATUSES).map(({ value, label }) => ({
      value,
      label: formatChipLabel(label, invoicesByStatus.get(value)?.length ?? 0, allPages.hasMore && !isCached(value)),
    })),
    { value: 'uninvoiced', label: formatChipLabel('To invoice', uninvoicedCount, deliveryPages.hasMore) },
  ];
  const invoicePages = filteredQuery || isCached(filter) ? filteredPages : allPages;
  const pages = filter === 'uninvoiced' ? deliveryPages : invoicePages;
  return { rows, pages, deliveryPages, filterOptions, invoiceCount, uninvoicedCount };
}

/** The working set holds every invoice that has a balance, however old. */
function isCached(filter: InvoiceFilter): boolean {
  return filter === 'unpaid' || filter === 'partial';
}

/** Returns null if the filter and the search need no request of their own. */
function buildListQuery(filter: InvoiceFilter, query: string, clientId?: string): ListQuery<'invoices'> | null {
  const search = normalizeDigits(query).trim().slice(0, MAX_NAME_LENGTH);
  if (filter === 'uninvoiced' || isCached(filter) || (filter === 'all' && !search)) return null;
  return { status: filter === 'all' ? undefined : filter, ...(clientId ? { clientId } : { search }) };
}

function formatChipLabel(label: string, loadedCount: number, hasMore: boolean): string {
  return loadedCount > 0 ? `${label} ${loadedCount}${hasMore ? '+' : ''}` : label;
}
