import type { Big } from 'big.js';
import type { ReactElement, ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { FormDateField, FormSegmentedField } from '@/components/forms/ChoiceFields';
import { FormAmountField } from '@/components/forms/TextFields';
import { Chip } from '@/components/ui/Chips';
import { listOptions, PAYMENT_METHODS } from '@/constants/labels';
import { useToday } from '@/hooks/useClock';
import type { Payment } from '@/types';
import { formatDecimal, formatRupees } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

import type { PaymentFields, PaymentFormInput } from './paymentSchema';

const METHOD_OPTIONS = listOptions(PAYMENT_METHODS);

interface PaymentFormFieldsProps {
  form: UseFormReturn<PaymentFormInput, unknown, PaymentFields>;
  kind: Payment['kind'];
  maxAmount: Big;
  /** What an overpaid order owes back. "In full" then means this amount, not everything paid. */
  refundDue?: Big | null;
  /** Shown under the amount. */
  children?: ReactNode;
}

export function PaymentFormFields({
  form,
  kind,
  maxAmount,
  refundDue,
  children,
}: PaymentFormFieldsProps): ReactElement {
  const { control } = form;
  const today = useToday();
  const isRefund = kind === 'refund';
  const fillFullAmount = () =>
    form.setValue('amount', formatDecimal(refundDue ?? maxAmount), { shouldDirty: true, shouldValidate: true });

  return (
    <>
      <FormAmountField
        control={control}
        name="amount"
        label="Amount"
        placeholder="0"
        returnKeyType="done"
        hint={joinParts(
          refundDue && `${formatRupees(refundDue)} to refund`,
          `${formatRupees(maxAmount)} ${isRefund ? 'paid so far' : 'still due'}`,
        )}
        trailing={maxAmount.gt(0) ? <Chip label="In full" onPress={fillFullAmount} /> : undefined}
      />
      {children}
      <FormSegmentedField
        control={control}
        name="method"
        label={isRefund ? 'Returned by' : 'Paid by'}
        options={METHOD_OPTIONS}
      />
      <FormDateField control={control} name="at" label="Date" maxDate={today} />
    </>
  );
}
