import { Big } from 'big.js';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormSelectField } from '@/components/forms/ChoiceFields';
import { FormFooter } from '@/components/forms/FormFooter';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { runAfterSheetCloses } from '@/components/ui/SheetFrame';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { STATE_OPTIONS } from '@/constants/gst';
import { useMembership } from '@/hooks/useMembership';
import { useRecord } from '@/hooks/useRecord';
import { useAppDispatch } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { showToast } from '@/services/toasts';
import { runCommand } from '@/store/sync/commands';
import type { Order } from '@/types';
import { formatInvoiceAmount, hasChargedLines, previewInvoice } from '@/utils/invoices';
import { formatOrderNumber } from '@/utils/orders';
import { joinParts } from '@/utils/text';

import { InvoiceBreakdown } from './InvoiceBreakdown';
import { IssueNotices } from './IssueNotices';
import { useIssueAction } from './useIssueAction';

interface IssueInvoiceSheetProps {
  order: Order;
  /** Closes the sheet that this one is nested in. With it, issuing returns to that sheet and opens no invoice. */
  onCloseParent?(): void;
  onClose(): void;
}

export function IssueInvoiceSheet({ order, onCloseParent, onClose }: IssueInvoiceSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { boutique } = useMembership();
  const client = useRecord('clients', order.clientId);
  const issueAction = useIssueAction();
  const form = useForm({ defaultValues: { placeOfSupplyState: client?.stateCode ?? boutique.stateCode } });
  const { control, formState } = form;
  const figures = previewInvoice(order, boutique.stateCode, useWatch({ control, name: 'placeOfSupplyState' }));
  const paidTotal = new Big(order.paidTotal ?? 0);
  const balance = new Big(figures.total).minus(paidTotal);

  const closeAndNavigate = (href: Href) => {
    onClose();
    if (onCloseParent) runAfterSheetCloses(onCloseParent);
    router.push(href);
  };

  const submit = useSubmit(form, {
    async save({ placeOfSupplyState }) {
      const result = await dispatch(
        runCommand({
          name: `issue-invoice/${order.id}/${placeOfSupplyState}`,
          dependsOn: [order.id, order.clientId],
          send: ({ invoices }, idempotencyKey) =>
            invoices.issue({ orderId: order.id, placeOfSupplyState }, idempotencyKey),
        }),
      );
      if (!result.ok) return result;
      // This cannot wait for onSaved: the order now has an invoice, so the parent may have unmounted the sheet.
      showToast('success', 'Invoice issued');
      onClose();
      if (!onCloseParent) runAfterSheetCloses(() => router.push(`/invoices/${result.value.id}`));
      return null;
    },
  });

  return (
    <Sheet
      title={boutique.gstin ? 'New tax invoice' : 'New invoice'}
      subtitle={joinParts(client?.name, order.garmentType, formatOrderNumber(order))}
      onClose={onClose}
      footer={
        order.invoiceId && !formState.isSubmitting ? (
          <>
            <Text tone="secondary">This order already has an invoice.</Text>
            <Button label="Open invoice" onPress={() => closeAndNavigate(`/invoices/${order.invoiceId}`)} />
          </>
        ) : (
          <FormFooter
            control={control}
            {...issueAction}
            disabled={issueAction.disabled || boutique.isInvoicingHeld || !hasChargedLines(order)}
            onPress={submit}
          />
        )
      }
    >
      <IssueNotices figures={figures} client={client} onNavigate={closeAndNavigate} />
      <FormSelectField control={control} name="placeOfSupplyState" label="Place of supply" options={STATE_OPTIONS} />
      <InvoiceBreakdown figures={figures}>
        {paidTotal.gt(0) && (
          <>
            <ValueRow label="Already paid" value={formatInvoiceAmount(paidTotal)} tone="success" />
            <ValueRow label={balance.lt(0) ? 'Refund due' : 'Balance due'} value={formatInvoiceAmount(balance.abs())} />
          </>
        )}
      </InvoiceBreakdown>
      <Text variant="caption" tone="secondary">
        Issuing locks the order’s items and prices.
      </Text>
    </Sheet>
  );
}
