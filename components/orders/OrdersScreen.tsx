import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ListScreen } from '@/components/layout/ListScreen';
import { ChipGroup } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import { MessageState, NoMatchesState, NoRecentMatchesState } from '@/components/ui/MessageState';
import { SearchField } from '@/components/ui/SearchField';
import { useMembership, usePermission } from '@/hooks/useMembership';
import { useOlderRecords } from '@/hooks/usePages';
import { useAppSelector } from '@/hooks/useStore';
import type { ListQuery } from '@/repositories/records';
import { selectMatchingClients } from '@/store/selectors/clients';
import { selectMatchingOrders, selectOrdersByFilter, selectUnpaidBalance } from '@/store/selectors/orders';
import { selectAll } from '@/store/selectors/tables';
import type { Permission } from '@/types';
import { formatCount, formatRupees } from '@/utils/numbers';
import { isHistoryFilter, ORDER_FILTERS, type OrderFilter, parseOrderNumber } from '@/utils/orderFilters';

import { OrderCard } from './OrderCard';

const FILTER_LABELS: Record<OrderFilter, { label: string; title: string; message: string; permission?: Permission }> = {
  open: { label: 'Open', title: 'No open orders', message: 'Every order has been handed over.' },
  late: { label: 'Late', title: 'Nothing is late', message: 'Every order is within its deadline.' },
  week: { label: 'This week', title: 'Nothing due this week', message: 'No deadline falls in the next 7 days.' },
  ready: { label: 'Ready', title: 'Nothing to collect', message: 'An order shows here once its finishing is done.' },
  unpaid: { label: 'Unpaid', title: 'All paid up', message: 'No client owes anything.', permission: 'prices.read' },
  draft: {
    label: 'Drafts',
    title: 'No drafts',
    message: 'An order saved as a draft waits here.',
    permission: 'orders.read_drafts',
  },
  delivered: { label: 'Delivered', title: 'No delivered orders', message: 'Orders show here once handed over.' },
  cancelled: { label: 'Cancelled', title: 'No cancelled orders', message: 'An order you cancel is kept here.' },
};

/** Returns the server query for older orders that may match. The server filters by number and client, not by text. */
function useSearchQuery(text: string): ListQuery<'orders'> | null {
  const clients = useAppSelector((state) => (text ? selectMatchingClients(state, text) : null));
  const number = parseOrderNumber(text);
  if (!clients) return null;
  if (number !== null) return { number };
  return { newestFirst: true, clientId: clients.length === 1 ? clients[0]?.id : undefined };
}

function useSubtitle(filter: OrderFilter, orderCount: number): string {
  const unpaidBalance = useAppSelector(selectUnpaidBalance);
  if (isHistoryFilter(filter)) return `${FILTER_LABELS[filter].label} · newest first`;
  if (filter === 'unpaid') return `${formatRupees(unpaidBalance)} due on ${formatCount(orderCount, 'order')}`;
  const countLabel =
    filter === 'draft'
      ? formatCount(orderCount, 'draft')
      : `${orderCount} ${FILTER_LABELS[filter].label.toLowerCase()}`;
  return `${countLabel} · sorted by deadline`;
}

export function OrdersScreen(): ReactElement {
  const { member, boutique } = useMembership();
  const canCreate = usePermission('orders.write');
  const filters = ORDER_FILTERS.filter((name) => {
    const { permission } = FILTER_LABELS[name];
    return !permission || member.permissions.includes(permission);
  });
  const params = useLocalSearchParams<{ filter?: string }>();
  const filter = filters.find((name) => name === params.filter) ?? 'open';

  // A search covers every status. It belongs to the filter it started from, so a link to another filter ends it.
  const [search, setSearch] = useState<{ filter: OrderFilter; text: string } | null>(null);
  if (search && search.filter !== filter) setSearch(null);
  const searchText = search?.text.trim() ?? '';
  const searchQuery = useSearchQuery(searchText);
  const pages = useOlderRecords(
    'orders',
    searchQuery ?? (isHistoryFilter(filter) ? { status: filter, newestFirst: true } : null),
  );

  const ordersByFilter = useAppSelector(selectOrdersByFilter);
  const orders = useAppSelector((state) =>
    searchText ? selectMatchingOrders(state, searchText) : ordersByFilter[filter],
  );
  const isFirstUse = useAppSelector((state) => selectAll.orders(state).length === 0) && filter === 'open';
  const subtitle = useSubtitle(filter, orders.length);
  const createAction = canCreate && {
    label: 'New order',
    icon: 'add' as const,
    onPress: () => router.push('/orders/new'),
  };

  function renderEmptyState(): ReactElement {
    if (searchText && (pages.hasMore || pages.failure)) return <NoRecentMatchesState recordName="orders" />;
    if (searchText) return <NoMatchesState message="No order has that client, garment or number." />;
    const { title, message } = isFirstUse
      ? { title: 'No orders yet', message: 'Take an order to follow it from fabric to hand-over.' }
      : FILTER_LABELS[filter];
    return <MessageState icon="shirt-outline" title={title} message={message} action={isFirstUse && createAction} />;
  }

  return (
    <ListScreen
      title="Orders"
      subtitle={searchText ? 'All orders · newest first' : isFirstUse ? boutique.name : subtitle}
      actions={
        <IconButton
          icon={search ? 'close' : 'search-outline'}
          label={search ? 'Close search' : 'Search orders'}
          onPress={() => setSearch(search ? null : { filter, text: '' })}
        />
      }
      toolbar={
        <>
          {search && (
            <SearchField
              autoFocus
              label="Client, garment or number"
              value={search.text}
              onChangeText={(text) => setSearch({ filter, text })}
            />
          )}
          <ChipGroup
            label="Filter orders"
            options={filters.map((name) => {
              const { label } = FILTER_LABELS[name];
              return { value: name, label: isHistoryFilter(name) ? label : `${label} ${ordersByFilter[name].length}` };
            })}
            value={searchText ? null : filter}
            onChange={(name) => {
              setSearch(null);
              router.setParams({ filter: name });
            }}
          />
        </>
      }
      layout="cards"
      rows={orders}
      pages={pages}
      filterKey={`${filter}/${searchText}`}
      renderRow={(order) => <OrderCard order={order} />}
      empty={renderEmptyState()}
      fab={!isFirstUse && !search && createAction}
    />
  );
}
