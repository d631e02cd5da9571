import { Fragment, type ReactElement, useState } from 'react';

import { ClientRow } from '@/components/clients/ClientRow';
import { InvoiceRow } from '@/components/invoices/InvoiceRow';
import { PagesFooter } from '@/components/layout/PagesFooter';
import { Screen } from '@/components/layout/Screen';
import { OrderRow } from '@/components/orders/OrderRow';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { MessageState, NoMatchesState, NoRecentMatchesState } from '@/components/ui/MessageState';
import { SearchField } from '@/components/ui/SearchField';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePermission } from '@/hooks/useMembership';
import type { Pages } from '@/hooks/usePages';
import type { SearchResults } from '@/store/selectors/search';
import { formatCount } from '@/utils/numbers';
import { parseOrderNumber } from '@/utils/orderFilters';

import { useSearch } from './useSearch';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_STEP = 20;

const FULL_SEARCH_LABELS = {
  label: 'Client, order or invoice',
  title: 'Find anything',
  message: 'Type a name, a phone number, an order number like #142, or an invoice number.',
};
const ORDER_SEARCH_LABELS = {
  label: 'Order number, client or garment',
  title: 'Find an order',
  message: 'Type an order number like #142, a client’s name or a garment.',
};

export function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const { results, pages } = useSearch(text);
  const { label, ...prompt } = usePermission('clients.read') ? FULL_SEARCH_LABELS : ORDER_SEARCH_LABELS;
  return (
    <Screen title="Search" toolbar={<SearchField autoFocus label={label} value={text} onChangeText={setText} />}>
      {results ? (
        <Results results={results} pages={pages} isNumberQuery={parseOrderNumber(text) !== null} />
      ) : (
        <MessageState icon="search-outline" {...prompt} />
      )}
    </Screen>
  );
}

interface ResultsProps {
  results: SearchResults;
  pages: Pages<unknown>;
  isNumberQuery: boolean;
}

function Results({ results: { clients, orders, invoices }, pages, isNumberQuery }: ResultsProps): ReactElement {
  const isEmpty = clients.length + orders.length + invoices.length === 0;
  if (isEmpty && pages.isLoading) return <Skeleton rowCount={3} />;

  const clientSection = (
    <ResultSection title="Clients" rows={clients} renderRow={(client) => <ClientRow client={client} />} />
  );
  return (
    <>
      {isEmpty && pages.failure && <NoRecentMatchesState recordName="records" />}
      {isEmpty && !pages.failure && <NoMatchesState message="Check the spelling, or try a shorter name or number." />}
      {/* A short number is part of many phone numbers, so those matches come last. */}
      {!isNumberQuery && clientSection}
      <ResultSection title="Orders" rows={orders} renderRow={(order) => <OrderRow order={order} />} />
      <ResultSection title="Invoices" rows={invoices} renderRow={(invoice) => <InvoiceRow invoice={invoice} />} />
      {isNumberQuery && clientSection}
      <PagesFooter pages={pages} />
    </>
  );
}

interface ResultSectionProps<Row> {
  title: string;
  rows: readonly Row[];
  renderRow(row: Row): ReactElement;
}

function ResultSection<Row extends { id: string }>({
  title,
  rows,
  renderRow,
}: ResultSectionProps<Row>): ReactElement | null {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (rows.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} note={formatCount(rows.length, 'match', 'matches')} />
      <RowsCard>
        {rows.slice(0, rowCount).map((row) => (
          <Fragment key={row.id}>{renderRow(row)}</Fragment>
        ))}
      </RowsCard>
      {rows.length > rowCount && (
        <Button
          compact
          label={`More ${title.toLowerCase()}`}
          variant="outline"
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </>
  );
}
