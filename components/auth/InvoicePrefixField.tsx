import type { ReactElement } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/forms/TextFields';
import type { FieldBinding } from '@/components/forms/usePickedField';
import { useToday } from '@/hooks/useClock';
import { previewInvoiceNumber } from '@/utils/invoiceNumbers';

import { invoicePrefixSchema } from './schemas';

/** The prefix, with the number that the next invoice would get. */
export function InvoicePrefixField<Values extends FieldValues>({
  control,
  name,
  nextInvoiceNo,
}: FieldBinding<Values, string> & { nextInvoiceNo: number }): ReactElement {
  const today = useToday();
  const prefix = invoicePrefixSchema.safeParse(useWatch({ control, name })).data;
  const hint = prefix
    ? `Your ${nextInvoiceNo === 1 ? 'first' : 'next'} invoice will be ${previewInvoiceNumber(prefix, nextInvoiceNo, today)}.`
    : '1 to 4 letters or digits that start every invoice number.';
  return (
    <FormTextField
      {...{ control, name, hint }}
      label="Invoice prefix"
      icon="receipt-outline"
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
