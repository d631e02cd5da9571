import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { FormSelectField } from '@/components/forms/ChoiceFields';
import { FormGstinField } from '@/components/forms/FormGstinField';
import { FormTextField } from '@/components/forms/TextFields';
import { STATE_OPTIONS } from '@/constants/gst';
import { suggestInvoicePrefix } from '@/utils/invoiceNumbers';

import { InvoicePrefixField } from './InvoicePrefixField';
import type { newBoutiqueSchema } from './schemas';

/** Needs a `FormProvider` whose form includes `newBoutiqueSchema`. */
export function NewBoutiqueFields(): ReactElement {
  const { control, getFieldState, setValue } = useFormContext<z.input<typeof newBoutiqueSchema>>();
  const { name, stateCode, invoicePrefix } = useWatch({ control, name: 'boutique' });

  const updateSuggestedPrefix = (nextName: string) => {
    const isUserDefined = invoicePrefix !== '' && invoicePrefix !== suggestInvoicePrefix(name);
    if (isUserDefined) return;
    const shouldValidate = getFieldState('boutique.invoicePrefix').invalid;
    setValue('boutique.invoicePrefix', suggestInvoicePrefix(nextName), { shouldValidate });
  };

  return (
    <>
      <FormTextField
        control={control}
        name="boutique.name"
        label="Boutique name"
        icon="storefront-outline"
        autoCapitalize="words"
        onChangeText={updateSuggestedPrefix}
      />
      <FormSelectField
        control={control}
        name="boutique.stateCode"
        label="State"
        icon="location-outline"
        options={STATE_OPTIONS}
      />
      <InvoicePrefixField control={control} name="boutique.invoicePrefix" nextInvoiceNo={1} />
      <FormGstinField
        control={control}
        name="boutique.gstin"
        stateCode={stateCode}
        hint="Optional. You can add it later in Settings."
      />
    </>
  );
}
