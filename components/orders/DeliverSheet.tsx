import { Big } from 'big.js';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IssueInvoiceSheet } from '@/components/invoices/IssueInvoiceSheet';
import { useIssueAction } from '@/components/invoices/useIssueAction';
import { PaymentSheet } from '@/components/payments/PaymentSheet';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { STAGES } from '@/constants/labels';
import { usePermission } from '@/hooks/useMembership';
import { useAppSelector } from '@/hooks/useStore';
import { useEnqueueWrites } from '@/hooks/useWrites';
import { showToast } from '@/services/toasts';
import { selectClientName } from '@/store/selectors/clients';
import { selectOrderTasks } from '@/store/selectors/tasks';
import { spacing } from '@/theme/tokens';
import type { Write } from '@/types/writes';
import { isOrderInvoiceable } from '@/utils/invoices';
import { formatDecimal, formatRupees } from '@/utils/numbers';
import { isOrderInProgress } from '@/utils/orders';
import { formatGarmentWithNumber } from '@/utils/tasks';
import { joinParts } from '@/utils/text';

import type { OrderSheetProps } from './types';

interface CheckRowProps {
  title: string;
  detail?: string;
  isPassed?: boolean;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> | false;
}

function CheckRow({ title, detail, isPassed, action }: CheckRowProps): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={isPassed ? 'checkmark' : 'alert'} tone={isPassed ? 'success' : 'warning'} size={32} />}
      title={title}
      subtitle={detail}
      subtitleLineCount={4}
      trailing={action && <Button {...action} compact icon={undefined} variant="tinted" style={styles.action} />}
    />
  );
}

/** Checks the work, the invoice and the balance before hand-over. An open check does not prevent delivery. */
export function DeliverSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const enqueueWrites = useEnqueueWrites();
  const issueAction = useIssueAction();
  const canCompleteTasks = usePermission('tasks.assign');
  const canRefund = usePermission('payments.refund');
  const clientName = useAppSelector((state) => selectClientName(state, order.clientId));
  const openTasks = useAppSelector((state) => selectOrderTasks(state, order.id)).filter(
    (task) => task.status !== 'done',
  );
  const [nestedSheet, setNestedSheet] = useState<'invoice' | 'payment' | 'refund' | null>(null);
  const closeNestedSheet = () => setNestedSheet(null);

  const isUnfinished = isOrderInProgress(order);
  const isInvoiceMissing = isOrderInvoiceable(order);
  const balance = new Big(order.balance ?? 0);
  const isSettled = !isUnfinished && !isInvoiceMissing && balance.eq(0);

  const completeTasks = () =>
    enqueueWrites(...openTasks.map((task): Write => ({ resource: 'tasks', action: 'complete', recordId: task.id })));

  async function deliverOrder(): Promise<void> {
    onClose();
    if (await enqueueWrites({ resource: 'orders', action: 'deliver', recordId: order.id })) {
      showToast('success', 'Order delivered');
    }
  }

  return (
    <Sheet
      title="Deliver order"
      subtitle={joinParts(clientName, formatGarmentWithNumber(order))}
      onClose={onClose}
      footer={
        <Button
          label={isSettled ? 'Mark delivered' : 'Deliver anyway'}
          icon="bag-check-outline"
          variant={isSettled ? 'primary' : 'outline'}
          onPress={deliverOrder}
        />
      }
    >
      <RowsCard>
        {isUnfinished ? (
          <CheckRow
            title="Work isn’t finished"
            detail={openTasks.map((task) => STAGES[task.stage].label).join(', ')}
            action={canCompleteTasks && openTasks.length > 0 && { label: 'Mark all done', onPress: completeTasks }}
          />
        ) : (
          <CheckRow isPassed title="Work is finished" />
        )}
        {isInvoiceMissing && (
          <CheckRow title="No invoice yet" action={{ ...issueAction, onPress: () => setNestedSheet('invoice') }} />
        )}
        {order.invoiceId ? <CheckRow isPassed title="Invoice is issued" /> : null}
        {balance.gt(0) && (
          <CheckRow
            title={`${formatRupees(balance)} still due`}
            action={{ label: 'Record payment', onPress: () => setNestedSheet('payment') }}
          />
        )}
        {balance.lt(0) && (
          <CheckRow
            title={`${formatRupees(balance.abs())} refund due`}
            action={canRefund && { label: 'Record refund', onPress: () => setNestedSheet('refund') }}
          />
        )}
        {balance.eq(0) && <CheckRow isPassed title="Nothing to pay" />}
      </RowsCard>
      <Text variant="caption" tone="secondary">
        Delivery can’t be undone. The invoice and payments can still be added afterwards.
      </Text>
      {nestedSheet === 'invoice' && (
        <IssueInvoiceSheet order={order} onCloseParent={onClose} onClose={closeNestedSheet} />
      )}
      {(nestedSheet === 'payment' || nestedSheet === 'refund') && (
        <PaymentSheet
          order={order}
          kind={nestedSheet}
          initialAmount={formatDecimal(balance.abs())}
          onClose={closeNestedSheet}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { maxWidth: '45%', paddingHorizontal: spacing.md } });
