import { zodResolver } from '@hookform/resolvers/zod';
import { Big } from 'big.js';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormFooter } from '@/components/forms/FormFooter';
import { FormSheet } from '@/components/forms/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { useDevice } from '@/contexts/ServicesContext';
import { useAppSelector } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { useSubmitWrites } from '@/hooks/useWrites';
import { selectPayableOrders } from '@/store/selectors/payments';
import type { Client } from '@/types';
import type { Write } from '@/types/writes';
import { describeFailure } from '@/utils/failures';
import { formatDecimal, formatRupees, parseDecimal, sumDecimals } from '@/utils/numbers';
import { checkAmount, getMaxAmount, splitPayment } from '@/utils/payments';

import { PaymentFormFields } from './PaymentFormFields';
import { buildPaymentFormInput, paymentSchema } from './paymentSchema';
import { SplitPreview } from './SplitPreview';
import { useFrozenValue } from './useFrozenValue';

/** Takes one payment from a client and spreads it over her orders that have a balance. */
export function SplitPaymentSheet({ client, onClose }: { client: Client; onClose(): void }): ReactElement {
  const { generateId } = useDevice();
  const submitWrites = useSubmitWrites();
  const [recordedAmount, setRecordedAmount] = useState(new Big(0));
  const form = useForm({ resolver: zodResolver(paymentSchema), defaultValues: buildPaymentFormInput('') });
  const { control, formState } = form;
  const payableOrders = useAppSelector((state) => selectPayableOrders(state, client.id));
  const orders = useFrozenValue(payableOrders, formState.isSubmitting);
  const dueAmount = sumDecimals(orders.map((order) => getMaxAmount(order, 'payment')));
  const typedAmount = parseDecimal(useWatch({ control, name: 'amount' })) ?? 0;

  const submit = useSubmit(form, {
    async save({ amount, ...fields }) {
      const failure = checkAmount(amount, dueAmount, 'payment');
      if (failure) return { failure };
      const writes = splitPayment(amount, orders)
        .filter((part) => part.amount.gt(0))
        .map((part) => {
          const body = { ...fields, orderId: part.order.id, amount: part.amount.toFixed(2) };
          return { resource: 'payments', action: 'create', recordId: generateId(), body } satisfies Write;
        });
      const result = await submitWrites(writes, `${formatRupees(recordedAmount.plus(amount))} received`);
      if (result.status !== 'refused') return result;

      // Only the unsaved parts return to the form, so saving again cannot repeat the recorded ones.
      const unsavedWrites = writes.slice(writes.findIndex((write) => write === result.refusedWrite));
      const unsavedAmount = sumDecimals(unsavedWrites.map(({ body }) => body.amount));
      setRecordedAmount(recordedAmount.plus(amount).minus(unsavedAmount));
      form.setValue('amount', formatDecimal(unsavedAmount), { shouldDirty: true });
      const reason =
        result.failure.code === 'overpayment'
          ? 'A balance changed on another phone. Check the new split and save again.'
          : describeFailure(result.failure);
      form.setError('root', { message: `${formatRupees(unsavedAmount)} isn’t recorded yet. ${reason}` });
      return null;
    },
    fieldsByError: { overpayment: 'amount' },
    onSaved: onClose,
  });

  return (
    <FormSheet
      control={control}
      title="Record payment"
      subtitle={client.name}
      onClose={onClose}
      footer={<FormFooter control={control} label="Save payment" onPress={submit} />}
    >
      {recordedAmount.gt(0) && (
        <Notice tone="success" message={`${formatRupees(recordedAmount)} of this payment is already recorded.`} />
      )}
      <PaymentFormFields form={form} kind="payment" maxAmount={dueAmount}>
        {orders.length > 0 ? (
          <SplitPreview parts={splitPayment(typedAmount, orders)} />
        ) : (
          <Notice tone="info" message="All her orders are paid in full." />
        )}
      </PaymentFormFields>
    </FormSheet>
  );
}
