import { Big } from 'big.js';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { FormSegmentedField, FormSwitchField } from '@/components/forms/ChoiceFields';
import { FormAmountField } from '@/components/forms/TextFields';
import { Card } from '@/components/ui/Card';
import { TextButton } from '@/components/ui/TextButton';
import { listOptions, PAYMENT_METHODS } from '@/constants/labels';
import { useMembership } from '@/hooks/useMembership';
import { formatRupees } from '@/utils/numbers';

import type { OrderForm } from './orderSchema';

const METHOD_OPTIONS = listOptions(PAYMENT_METHODS);

interface FieldsProps {
  control: OrderForm['control'];
}

/** Folded until the user asks for them, unless the order already departs from the boutique's defaults. */
export function DiscountFields({
  control,
  isPriceCorrection,
}: FieldsProps & { isPriceCorrection: boolean }): ReactElement {
  const { boutique } = useMembership();
  const [discount, pricesIncludeGst] = useWatch({ control, name: ['discount', 'pricesIncludeGst'] });
  const [isOpen, setIsOpen] = useState(isPriceCorrection);
  if (!isOpen && (discount || pricesIncludeGst !== Boolean(boutique.pricesIncludeGst))) setIsOpen(true);

  if (!isOpen)
    return <TextButton icon="pricetag-outline" label="Discount, or prices with GST" onPress={() => setIsOpen(true)} />;
  return (
    <Card>
      <FormAmountField control={control} name="discount" label="Discount" placeholder="0" />
      {!isPriceCorrection && (
        <FormSwitchField
          control={control}
          name="pricesIncludeGst"
          label="Prices include GST"
          description="The client pays the prices as quoted"
        />
      )}
    </Card>
  );
}

export function AdvanceFields({ control, paidTotal }: FieldsProps & { paidTotal: string }): ReactElement {
  const advance = useWatch({ control, name: 'advance' });
  const hasPayment = new Big(paidTotal).gt(0);
  return (
    <Card>
      <FormAmountField
        control={control}
        name="advance"
        label={hasPayment ? 'Further advance' : 'Advance'}
        placeholder="Optional"
        hint={hasPayment ? `${formatRupees(paidTotal)} is already recorded. Enter only new money.` : undefined}
      />
      {advance ? (
        <FormSegmentedField hideLabel control={control} name="advanceMethod" label="Paid by" options={METHOD_OPTIONS} />
      ) : null}
    </Card>
  );
}
