import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormSelectField } from '@/components/forms/ChoiceFields';
import { FormGstinField } from '@/components/forms/FormGstinField';
import { FormPhoneField } from '@/components/forms/FormPhoneField';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormTextField } from '@/components/forms/TextFields';
import { goBack } from '@/components/layout/navigation';
import { Card } from '@/components/ui/Card';
import { STATE_OPTIONS } from '@/constants/gst';
import { useMembership } from '@/hooks/useMembership';
import { useSubmit } from '@/hooks/useSubmit';
import { splitPhone } from '@/utils/phones';

import { OnlineFormFooter } from './OnlineFormFooter';
import { boutiqueDetailsSchema } from './schemas';
import { useSaveBoutique } from './useSaveBoutique';

export function BoutiqueDetailsScreen(): ReactElement {
  const { name, address = '', phone, stateCode, gstin } = useMembership().boutique;
  const form = useForm({
    resolver: zodResolver(boutiqueDetailsSchema),
    defaultValues: { name, address, phone: splitPhone(phone), stateCode, gstin: gstin ?? '' },
  });
  const submit = useSubmit(form, { save: useSaveBoutique(), onSaved: goBack });
  const { control } = form;

  return (
    <FormScreen
      control={control}
      title="Boutique details"
      subtitle="Printed on new invoices"
      footer={<OnlineFormFooter control={control} label="Save details" onPress={submit} />}
    >
      <Card>
        <FormTextField
          control={control}
          name="name"
          label="Boutique name"
          icon="storefront-outline"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="address"
          label="Address"
          placeholder="Shop, street, city and PIN code"
          multiline
        />
        <FormPhoneField
          control={control}
          name="phone"
          label="Phone"
          hint="Optional. The number that clients should call."
        />
      </Card>
      <Card>
        <FormSelectField
          control={control}
          name="stateCode"
          label="State"
          icon="location-outline"
          options={STATE_OPTIONS}
          hint="Clients from other states are charged IGST."
        />
        <FormGstinField
          control={control}
          name="gstin"
          stateCode={useWatch({ control, name: 'stateCode' })}
          hint="Optional. With a GSTIN you issue tax invoices, and new lines start at 5% GST."
        />
      </Card>
    </FormScreen>
  );
}
