import type { ReactElement } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';

import type { StateCode } from '@/types';
import { findGstinWarning } from '@/utils/gstin';

import { FormTextField } from './TextFields';
import type { FieldBinding } from './usePickedField';

interface GstinFieldOptions {
  /** The state that the GSTIN should belong to. */
  stateCode?: StateCode | null;
  hint?: string;
}

export function FormGstinField<Values extends FieldValues>({
  control,
  name,
  stateCode,
  hint = 'Optional',
}: FieldBinding<Values, string> & GstinFieldOptions): ReactElement {
  const warning = findGstinWarning(useWatch({ control, name }), stateCode);
  return (
    <FormTextField
      {...{ control, name, hint, warning }}
      label="GSTIN"
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
