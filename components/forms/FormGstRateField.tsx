import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FieldFrame } from '@/components/ui/FieldFrame';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { GST_RATE_OPTIONS, UNREGISTERED_GST_MESSAGE } from '@/constants/gst';
import { useMembership } from '@/hooks/useMembership';
import type { GstRate } from '@/types';

import { type FieldBinding, usePickedField } from './usePickedField';

const LABEL = 'GST rate';

export function FormGstRateField<Values extends FieldValues>({
  control,
  name,
  isForPurchase,
}: FieldBinding<Values, GstRate> & {
  /** The vendor charges this rate, so the boutique needs no GSTIN for it. */
  isForPurchase?: boolean;
}): ReactElement {
  const { boutique } = useMembership();
  const { value, onChange, error, ref } = usePickedField<Values, GstRate>({ control, name });
  const warning = value > 0 && !boutique.gstin && !isForPurchase ? UNREGISTERED_GST_MESSAGE : undefined;
  return (
    <FieldFrame ref={ref} label={LABEL} error={error} warning={warning}>
      <SegmentedTabs<GstRate> label={LABEL} options={GST_RATE_OPTIONS} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
