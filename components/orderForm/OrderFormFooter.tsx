import { Big } from 'big.js';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { FormError } from '@/components/forms/FormFooter';
import { OfflineStockNotice } from '@/components/orders/OfflineStockNotice';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { PAYMENT_METHODS } from '@/constants/labels';
import { useAppSelector } from '@/hooks/useStore';
import { useIsOnline } from '@/hooks/useSync';
import { selectIsInterstate } from '@/store/selectors/orderForm';
import type { Order } from '@/types';
import { formatRupees, parseDecimal } from '@/utils/numbers';
import { findShortfalls, needsMoreStock } from '@/utils/orderLines';
import { joinParts } from '@/utils/text';
import { calculateTotals } from '@/utils/totals';

import type { OrderForm } from './orderSchema';
import type { OrderStock } from './useOrderStock';

interface OrderFormFooterProps {
  control: OrderForm['control'];
  savedOrder: Order | undefined;
  stock: OrderStock;
  isWaitingForSketches: boolean;
  onSave(): Promise<void>;
  onConfirm(): Promise<void>;
}

export function OrderFormFooter({
  control,
  savedOrder,
  stock,
  isWaitingForSketches,
  onSave,
  onConfirm,
}: OrderFormFooterProps): ReactElement {
  const isOnline = useIsOnline();
  const { isSubmitting } = useFormState({ control });
  const lines = useWatch({ control, name: 'lines' });
  const isDraft = !savedOrder || savedOrder.status === 'draft';
  const hasEditableLines = !savedOrder?.invoiceId;
  const isBlockedOffline = hasEditableLines && !isOnline && needsMoreStock(lines, stock.heldLines);
  const [shortfall] = hasEditableLines ? findShortfalls(lines, stock.findStock) : [];
  const isBusy = isSubmitting || isWaitingForSketches;

  return (
    <>
      <FormError control={control} />
      {isBlockedOffline && <OfflineStockNotice />}
      {shortfall && !isBlockedOffline && (
        <Text variant="caption" tone="warning" numberOfLines={2}>
          {`Not enough ${shortfall.item.name} to ${isDraft ? 'confirm' : 'save'} this order.`}
        </Text>
      )}
      {hasEditableLines && <TotalRows control={control} paidTotal={savedOrder?.paidTotal ?? '0'} />}
      <Row gap="sm">
        {isDraft && <Button fill label="Save draft" variant="outline" disabled={isBusy} onPress={onSave} />}
        <Button
          fill
          label={isDraft ? 'Confirm order' : 'Save changes'}
          disabled={isBlockedOffline || Boolean(shortfall)}
          isBusy={isBusy}
          onPress={isDraft ? onConfirm : onSave}
        />
      </Row>
    </>
  );
}

function TotalRows({ control, paidTotal }: { control: OrderForm['control']; paidTotal: string }): ReactElement {
  const [clientId, lines, discount, pricesIncludeGst, advance, advanceMethod] = useWatch({
    control,
    name: ['clientId', 'lines', 'discount', 'pricesIncludeGst', 'advance', 'advanceMethod'],
  });
  const isInterstate = useAppSelector((state) => selectIsInterstate(state, clientId));
  const { total, cgst, igst } = calculateTotals(lines, {
    discount: parseDecimal(discount) ?? 0,
    pricesIncludeGst,
    isInterstate,
  });
  const newAdvance = parseDecimal(advance) ?? new Big(0);
  const receivedTotal = newAdvance.plus(paidTotal);
  const refundDue = new Big(paidTotal).minus(total);
  return (
    <>
      <ValueRow isTotal label={cgst.plus(igst).gt(0) ? 'Total with GST' : 'Total'} value={formatRupees(total)} />
      {refundDue.gt(0) && (
        <Text variant="caption" tone="warning" align="right">
          {`${formatRupees(paidTotal)} paid · ${formatRupees(refundDue)} refund due`}
        </Text>
      )}
      {receivedTotal.gt(0) && receivedTotal.lte(total) && (
        <Text variant="caption" tone="secondary" align="right">
          {joinParts(
            new Big(paidTotal).gt(0) && `${formatRupees(paidTotal)} paid`,
            // The keyboard hides the choice of method while the advance is typed.
            newAdvance.gt(0) && `${formatRupees(newAdvance)} now (${PAYMENT_METHODS[advanceMethod].label})`,
            `${formatRupees(total.minus(receivedTotal))} balance`,
          )}
        </Text>
      )}
    </>
  );
}
