import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormFooter } from '@/components/forms/FormFooter';
import { useIsOnline } from '@/hooks/useSync';

/** The footer of a form that cannot be queued. Offline, its button is disabled and reads "Connect to <label>". */
export function OnlineFormFooter<Values extends FieldValues>(
  props: ComponentProps<typeof FormFooter<Values>>,
): ReactElement {
  if (useIsOnline()) return <FormFooter {...props} />;
  return (
    <FormFooter {...props} disabled icon="cloud-offline-outline" label={`Connect to ${props.label.toLowerCase()}`} />
  );
}
