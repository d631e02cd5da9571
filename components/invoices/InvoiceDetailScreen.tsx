import { Big } from 'big.js';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { RecordGate } from '@/components/layout/RecordGate';
import { Screen } from '@/components/layout/Screen';
import { PaymentSheet } from '@/components/payments/PaymentSheet';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useMembership, usePermission } from '@/hooks/useMembership';
import { useLoadedRecord, useRecord } from '@/hooks/useRecord';
import { useAppSelector } from '@/hooks/useStore';
import { useIsOnline } from '@/hooks/useSync';
import { selectInvoiceRevision } from '@/store/selectors/invoices';
import type { Invoice, Payment } from '@/types';
import { formatDate, getIndiaDate } from '@/utils/dates';
import { formatPlaceOfSupply, isOrderInvoiceable } from '@/utils/invoices';
import { joinParts } from '@/utils/text';

import { InvoiceBreakdown } from './InvoiceBreakdown';
import { InvoiceHero } from './InvoiceHero';
import { InvoiceLinks } from './InvoiceLinks';
import { InvoicePayments } from './InvoicePayments';
import { IssueInvoiceButton } from './IssueInvoiceButton';
import { UpiCard } from './UpiCard';
import { useInvoiceDocument } from './useInvoiceDocument';
import { VoidInvoiceNotice } from './VoidInvoiceNotice';
import { VoidInvoiceSheet } from './VoidInvoiceSheet';

export function InvoiceDetailScreen(): ReactElement {
  return (
    <RecordGate resource="invoices" title="Invoice">
      {(invoice) => <InvoiceDetail invoice={invoice} />}
    </RecordGate>
  );
}

function InvoiceDetail({ invoice }: { invoice: Invoice }): ReactElement {
  const [openSheet, setOpenSheet] = useState<Payment['kind'] | 'void' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { upiId } = useMembership().boutique;
  const isOnline = useIsOnline();
  const shareInvoice = useInvoiceDocument(invoice);
  const { record: order } = useLoadedRecord('orders', invoice.orderId);
  const revision = useAppSelector((state) => selectInvoiceRevision(state, invoice.id));
  const issuer = useRecord('members', invoice.issuedBy);
  const issueDate = formatDate(getIndiaDate(invoice.issuedAt), 'withYear');

  // The server refuses every write to a deleted client's order.
  const hasClient = Boolean(useRecord('clients', invoice.clientId));
  const isVoid = invoice.status === 'void';
  const isChangeable = hasClient && !isVoid;
  const balance = new Big(invoice.balance);
  const canPay = usePermission('payments.record') && isChangeable && Boolean(order) && balance.gt(0);
  const canRefund = usePermission('payments.refund') && isChangeable && Boolean(order) && balance.lt(invoice.total);
  const canVoid = usePermission('invoices.void') && isChangeable;

  function renderMainAction(): ReactElement | null {
    if (canPay) {
      return <Button fill label="Record payment" icon="wallet-outline" onPress={() => setOpenSheet('payment')} />;
    }
    if (canRefund && balance.lt(0)) {
      return <Button fill label="Record refund" icon="arrow-undo-outline" onPress={() => setOpenSheet('refund')} />;
    }
    return isVoid && hasClient && order && isOrderInvoiceable(order) ? <IssueInvoiceButton fill order={order} /> : null;
  }
  const mainAction = renderMainAction();

  return (
    <Screen
      refresh
      title={invoice.number}
      subtitle={joinParts(invoice.buyer.name, issueDate)}
      actions={
        <ActionMenu
          title={invoice.number}
          subtitle={invoice.buyer.name}
          actions={[
            {
              icon: 'share-outline',
              label: 'Share another way',
              description: 'Email, print or save the PDF',
              onPress: () => void shareInvoice('shareSheet'),
            },
            canRefund && {
              icon: 'arrow-undo-outline',
              label: 'Record refund',
              description: 'Money you gave back',
              onPress: () => setOpenSheet('refund'),
            },
            canVoid && {
              icon: 'ban-outline',
              label: 'Void invoice',
              description: 'To correct it, void it and issue a new one',
              isDestructive: true,
              disabledReason: !isOnline && 'Connect to void this invoice',
              onPress: () => setOpenSheet('void'),
            },
          ]}
        />
      }
      footer={
        <Row gap="sm">
          <Button
            fill
            style={mainAction && styles.narrowButton}
            label="Share"
            icon="logo-whatsapp"
            variant={mainAction || isVoid ? 'tinted' : 'primary'}
            onPress={() => shareInvoice('whatsapp')}
          />
          {mainAction}
        </Row>
      }
    >
      {isVoid ? <VoidInvoiceNotice invoice={invoice} order={order} /> : <InvoiceHero invoice={invoice} />}
      <InvoiceBreakdown figures={invoice}>
        <Text variant="caption" tone="secondary">
          {`Place of supply: ${formatPlaceOfSupply(invoice.placeOfSupplyState)}`}
        </Text>
        <Text variant="caption" tone="secondary">
          {`Issued on ${issueDate}${issuer ? ` by ${issuer.name}` : ''}`}
        </Text>
      </InvoiceBreakdown>
      {upiId && balance.gt(0) ? <UpiCard key={`${revision}/${upiId}`} invoice={invoice} upiId={upiId} /> : null}
      {!isVoid && <InvoicePayments invoice={invoice} />}
      <InvoiceLinks invoice={invoice} order={order} />
      {openSheet === 'void' && <VoidInvoiceSheet invoice={invoice} onClose={closeSheet} />}
      {order && (openSheet === 'payment' || openSheet === 'refund') && (
        <PaymentSheet order={order} kind={openSheet} onClose={closeSheet} />
      )}
    </Screen>
  );
}

// Leaves the main action room for its label on a 320-point screen.
const styles = StyleSheet.create({ narrowButton: { flex: 0.6 } });
