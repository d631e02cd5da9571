import { type ReactElement, useState } from 'react';

import { ListScreen } from '@/components/layout/ListScreen';
import { Chip, ChipGroup } from '@/components/ui/Chips';
import { MessageState, NoMatchesState, NoRecentMatchesState } from '@/components/ui/MessageState';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Skeleton } from '@/components/ui/Skeleton';
import { useMembership, usePermission } from '@/hooks/useMembership';
import { useOlderMatch } from '@/hooks/useOlderMatch';
import { useRecord } from '@/hooks/useRecord';
import { useAppSelector } from '@/hooks/useStore';
import { selectInvoicedBalance } from '@/store/selectors/invoices';
import { formatCount, formatRupees } from '@/utils/numbers';

import { InvoiceOrderPicker } from './InvoiceOrderPicker';
import { InvoiceRow } from './InvoiceRow';
import { IssueInvoiceSheet } from './IssueInvoiceSheet';
import { UninvoicedOrderRow } from './UninvoicedOrderRow';
import { type InvoiceFilter, useInvoiceList } from './useInvoiceList';
import { useIssueAction } from './useIssueAction';

export function InvoicesScreen(): ReactElement {
  const { boutique } = useMembership();
  const [filter, setFilter] = useState<InvoiceFilter>('all');
  const [query, setQuery] = useState('');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [selectedOrderId, setSelectedOrderId] = useState<string>();
  const selectedOrder = useRecord('orders', selectedOrderId);
  const { rows, pages, deliveryPages, filterOptions, invoiceCount, uninvoicedCount } = useInvoiceList(filter, query);
  const isSearchingOlder = useOlderMatch(pages, rows.length > 0);
  const dueAmount = useAppSelector(selectInvoicedBalance);
  const issueAction = useIssueAction('New invoice');
  const createAction = usePermission('invoices.issue') && { ...issueAction, onPress: () => setIsPickerOpen(true) };
  const isUnfiltered = filter === 'all' && !query;
  const hasToolbar = invoiceCount > 0 || !isUnfiltered;

  function renderHeader(): ReactElement | false {
    if (filter === 'uninvoiced') return rows.length > 0 && <SectionTitle title="Delivered without an invoice" />;
    return (
      isUnfiltered &&
      uninvoicedCount > 0 && (
        <Notice tone="warning" title={`${formatCount(uninvoicedCount, 'order')} delivered without an invoice`}>
          <Chip label={uninvoicedCount === 1 ? 'Show it' : 'Show them'} onPress={() => setFilter('uninvoiced')} />
        </Notice>
      )
    );
  }

  function renderEmptyState(): ReactElement {
    if (isSearchingOlder) return <Skeleton />;
    if (isUnfiltered) {
      const message = 'Issue one for a confirmed order and send it on WhatsApp.';
      const title = pages.failure ? 'No recent invoices' : 'No invoices yet';
      return <MessageState icon="receipt-outline" title={title} message={message} action={createAction} />;
    }
    if (pages.failure) return <NoRecentMatchesState recordName="records" />;
    if (filter === 'uninvoiced' && !query) {
      const message = 'No delivered order is waiting for an invoice.';
      return <MessageState icon="checkmark-done-outline" tone="success" title="All invoiced" message={message} />;
    }
    return <NoMatchesState />;
  }

  return (
    <ListScreen
      title="Invoices"
      subtitle={dueAmount.gt(0) ? `${formatRupees(dueAmount)} to collect` : boutique.name}
      toolbar={
        hasToolbar && (
          <>
            <SearchField label="Search by number or client" value={query} onChangeText={setQuery} />
            <ChipGroup<InvoiceFilter> label="Status" options={filterOptions} value={filter} onChange={setFilter} />
          </>
        )
      }
      layout="rows"
      rows={rows}
      pages={pages}
      filterKey={`${filter}/${query}`}
      header={renderHeader()}
      renderRow={(row) =>
        'buyer' in row ? (
          <InvoiceRow invoice={row} />
        ) : (
          <UninvoicedOrderRow order={row} onPress={() => setSelectedOrderId(row.id)} />
        )
      }
      empty={renderEmptyState()}
      fab={hasToolbar && createAction}
    >
      {isPickerOpen && (
        <InvoiceOrderPicker
          pages={deliveryPages}
          onSelect={(order) => setSelectedOrderId(order.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {selectedOrder && <IssueInvoiceSheet order={selectedOrder} onClose={() => setSelectedOrderId(undefined)} />}
    </ListScreen>
  );
}
