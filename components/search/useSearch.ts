import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePermission } from '@/hooks/useMembership';
import { mergePages, type Pages, useOlderRecords } from '@/hooks/usePages';
import { useAppSelector } from '@/hooks/useStore';
import { selectSearchedClientId } from '@/store/selectors/clients';
import { type SearchResults, selectSearchResults } from '@/store/selectors/search';
import { normalizeDigits } from '@/utils/numbers';
import { parseOrderNumber } from '@/utils/orderFilters';

interface SearchState {
  /** Null until something is typed. */
  results: SearchResults | null;
  /** The requests for orders and invoices that are older than the cache. */
  pages: Pages<unknown>;
}

/** Every invoice number contains a digit, so other text needs no request. */
function isPossibleInvoiceNumber(query: string): boolean {
  return /\d/.test(query) && !query.startsWith('#') && query.length <= MAX_NAME_LENGTH;
}

export function useSearch(text: string): SearchState {
  const query = normalizeDigits(text).trim().replace(/^#\s+/, '#');
  const results = useAppSelector((state) => (query ? selectSearchResults(state, query) : null));

  const canReadInvoices = usePermission('invoices.read');
  const serverQuery = useDebouncedValue(query);
  const number = parseOrderNumber(serverQuery);
  const clientId = useAppSelector((state) => selectSearchedClientId(state, serverQuery));
  const orderQuery = number === null ? null : { number };
  const invoiceQuery = isPossibleInvoiceNumber(serverQuery) ? { search: serverQuery } : null;
  const pages = mergePages(
    useOlderRecords('orders', clientId ? { clientId, newestFirst: true } : orderQuery),
    useOlderRecords('invoices', canReadInvoices ? (clientId ? { clientId } : invoiceQuery) : null),
  );
  return { results, pages: { ...pages, isLoading: pages.isLoading || serverQuery !== query } };
}
