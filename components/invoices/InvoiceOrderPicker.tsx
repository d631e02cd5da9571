import { type ReactElement, useState } from 'react';

import { PagesFooter } from '@/components/layout/PagesFooter';
import { MessageState } from '@/components/ui/MessageState';
import { SearchSheet } from '@/components/ui/SearchSheet';
import { runAfterSheetCloses } from '@/components/ui/SheetFrame';
import { useOlderMatch } from '@/hooks/useOlderMatch';
import type { Pages } from '@/hooks/usePages';
import { useAppSelector } from '@/hooks/useStore';
import { selectInvoiceableOrders } from '@/store/selectors/invoices';
import type { Order } from '@/types';

import { UninvoicedOrderRow } from './UninvoicedOrderRow';

interface InvoiceOrderPickerProps {
  /** Older delivered orders without an invoice. */
  pages: Pages<Order>;
  onSelect(order: Order): void;
  onClose(): void;
}

export function InvoiceOrderPicker({ pages, onSelect, onClose }: InvoiceOrderPickerProps): ReactElement {
  const [query, setQuery] = useState('');
  const orders = useAppSelector((state) => selectInvoiceableOrders(state, query));
  useOlderMatch(pages, orders.length > 0);
  const selectOrder = (order: Order) => {
    onClose();
    runAfterSheetCloses(() => onSelect(order));
  };
  return (
    <SearchSheet
      title="Which order?"
      searchLabel="Search by client or order"
      query={query}
      onQueryChange={setQuery}
      rows={orders}
      getKey={(order) => order.id}
      renderRow={(order) => <UninvoicedOrderRow order={order} onPress={() => selectOrder(order)} />}
      empty={
        <MessageState
          icon="shirt-outline"
          title="Nothing to invoice"
          message="An order shows here once it is confirmed and has a price."
        />
      }
      isLoading={pages.isLoading}
      footer={pages.hasMore && <PagesFooter pages={pages} />}
      onClose={onClose}
    />
  );
}
