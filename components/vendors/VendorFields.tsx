import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormGstinField } from '@/components/forms/FormGstinField';
import { FormPhoneField } from '@/components/forms/FormPhoneField';
import { NEXT_FIELD_PROPS } from '@/components/forms/nextField';
import { FormTextField } from '@/components/forms/TextFields';
import { useAppSelector } from '@/hooks/useStore';
import { selectAll } from '@/store/selectors/tables';
import { findDuplicateName } from '@/utils/search';

import type { VendorFormControl } from './useVendorForm';

export function VendorFields({ control, vendorId }: { control: VendorFormControl; vendorId: string }): ReactElement {
  const name = useWatch({ control, name: 'name' });
  const duplicate = findDuplicateName(useAppSelector(selectAll.vendors), { id: vendorId, name });
  return (
    <>
      <FormTextField
        {...NEXT_FIELD_PROPS}
        control={control}
        name="name"
        label="Name"
        icon="storefront-outline"
        autoCapitalize="words"
        warning={duplicate && 'You already have a vendor with this name.'}
      />
      <FormPhoneField {...NEXT_FIELD_PROPS} control={control} name="phone" label="Phone" hint="Optional" />
      <FormGstinField control={control} name="gstin" />
    </>
  );
}
