import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { PagesFooter } from '@/components/layout/PagesFooter';
import { RecordGate } from '@/components/layout/RecordGate';
import { Screen } from '@/components/layout/Screen';
import { SyncNotice } from '@/components/sync/SyncBadge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useMembership, usePermission } from '@/hooks/useMembership';
import { mergePages, useOlderRecords } from '@/hooks/usePages';
import { useRecord } from '@/hooks/useRecord';
import { useAppSelector } from '@/hooks/useStore';
import { selectClientName } from '@/store/selectors/clients';
import { selectIsOrderFetched } from '@/store/selectors/orders';
import type { Order } from '@/types';
import { formatOrderTitle } from '@/utils/orderLabels';
import { listNextSteps } from '@/utils/orderSteps';
import { getFirstName } from '@/utils/text';

import { AdvanceNotice } from './AdvanceNotice';
import { OrderDesignCard } from './OrderDesignCard';
import { OrderFooter } from './OrderFooter';
import { OrderLinesCard } from './OrderLinesCard';
import { OrderMenu } from './OrderMenu';
import { OrderMoneyCard } from './OrderMoneyCard';
import { OrderSheet } from './OrderSheet';
import { OrderSummaryCard } from './OrderSummaryCard';
import { AppointmentsSection, ClientSection, InvoicesSection, PaymentsSection } from './RelatedSections';
import { SavedOrderNotice } from './SavedOrderNotice';
import type { OrderSheetName } from './types';

/** Fetches the related records of an order from outside the working set, and shows the progress or the failure. */
function OlderRecordsLoader({ order }: { order: Order }): ReactElement {
  const query = { orderId: order.id };
  const pages = mergePages(
    useOlderRecords('tasks', query),
    useOlderRecords('payments', usePermission('payments.read') ? query : null),
    useOlderRecords('invoices', usePermission('invoices.read') ? query : null),
    useOlderRecords('appointments', usePermission('appointments.read') ? { clientId: order.clientId } : null),
  );
  return <PagesFooter pages={pages} />;
}

function OrderDetail({ order }: { order: Order }): ReactElement {
  const { isNew } = useLocalSearchParams<{ isNew?: string }>();
  const { member } = useMembership();
  const canReadPrices = usePermission('prices.read');
  const canWrite = usePermission('orders.write');
  const clientName = useAppSelector((state) => selectClientName(state, order.clientId));
  const isFetched = useAppSelector((state) => selectIsOrderFetched(state, order.id));
  const [sheetName, setSheetName] = useState<OrderSheetName | null>(null);
  const partProps = { order, onOpenSheet: setSheetName };
  // A deleted client's order has no link, and can be neither invoiced nor repeated.
  const hasClient = Boolean(useRecord('clients', order.clientId));
  const steps = hasClient ? listNextSteps(order, member.permissions) : [];

  return (
    <Screen
      refresh
      title={formatOrderTitle(order)}
      subtitle={clientName}
      actions={
        canReadPrices && (
          <>
            {hasClient && <IconButton icon="link-outline" label="Customer link" onPress={() => setSheetName('link')} />}
            <OrderMenu {...partProps} />
          </>
        )
      }
      footer={steps.length > 0 && <OrderFooter {...partProps} steps={steps} />}
    >
      <SyncNotice recordId={order.id} />
      {canWrite && isNew === '1' && <SavedOrderNotice {...partProps} />}
      <OrderSummaryCard order={order} />
      {canWrite && order.status === 'ready' && (
        <Button
          label={`Tell ${getFirstName(clientName)} it’s ready`}
          icon="logo-whatsapp"
          variant="tinted"
          onPress={() => setSheetName('message')}
        />
      )}
      {canReadPrices &&
        (order.status === 'cancelled' ? <AdvanceNotice {...partProps} /> : <OrderMoneyCard {...partProps} />)}
      <InvoicesSection order={order} />
      <OrderDesignCard order={order} />
      <OrderLinesCard order={order} />
      <PaymentsSection order={order} />
      <AppointmentsSection {...partProps} />
      <ClientSection order={order} />
      {isFetched && <OlderRecordsLoader order={order} />}
      {sheetName && <OrderSheet name={sheetName} order={order} onClose={() => setSheetName(null)} />}
    </Screen>
  );
}

export function OrderDetailScreen(): ReactElement {
  return (
    <RecordGate resource="orders" title="Order">
      {(order) => <OrderDetail order={order} />}
    </RecordGate>
  );
}
