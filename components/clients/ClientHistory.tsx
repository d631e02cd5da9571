import type { ReactElement } from 'react';

import { PagesFooter } from '@/components/layout/PagesFooter';
import { OrderRow } from '@/components/orders/OrderRow';
import { PaymentHistory } from '@/components/payments/PaymentHistory';
import { RowsCard } from '@/components/ui/Card';
import { MessageState } from '@/components/ui/MessageState';
import { Skeleton } from '@/components/ui/Skeleton';
import { mergePages, type Pages, useOlderRecords } from '@/hooks/usePages';
import { useAppSelector } from '@/hooks/useStore';
import { selectClientOrders } from '@/store/selectors/orders';
import { selectClientPayments } from '@/store/selectors/payments';
import type { IconName } from '@/types/icons';

export function ClientOrders({ clientId }: { clientId: string }): ReactElement {
  const orders = useAppSelector((state) => selectClientOrders(state, clientId));
  const pages = useOlderRecords('orders', { clientId, newestFirst: true });
  if (orders.length === 0) return <EmptyHistory pages={pages} icon="shirt-outline" noun="orders" />;
  return (
    <>
      <RowsCard>
        {orders.map((order) => (
          <OrderRow key={order.id} order={order} hideClient />
        ))}
      </RowsCard>
      <PagesFooter pages={pages} />
    </>
  );
}

export function ClientPayments({ clientId }: { clientId: string }): ReactElement {
  const payments = useAppSelector((state) => selectClientPayments(state, clientId));
  // A payment names only its order, so an older one can be listed once that order is loaded too.
  const pages = mergePages(
    useOlderRecords('payments', { clientId }),
    useOlderRecords('orders', { clientId, newestFirst: true }),
  );
  if (payments.length === 0) return <EmptyHistory pages={pages} icon="wallet-outline" noun="payments" />;
  return (
    <>
      <PaymentHistory payments={payments} showOrder />
      <PagesFooter pages={pages} />
    </>
  );
}

function EmptyHistory({ pages, icon, noun }: { pages: Pages<unknown>; icon: IconName; noun: string }): ReactElement {
  if (pages.isLoading) return <Skeleton rowCount={2} />;
  return (
    <MessageState
      icon={icon}
      title={pages.failure ? `No recent ${noun}` : `No ${noun} yet`}
      message={`This client’s ${noun} will appear here.`}
    >
      <PagesFooter pages={pages} />
    </MessageState>
  );
}
