import type { ReactElement } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

interface FormControlProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
}

/** Shows a refusal that concerns no single field. */
export function FormError<Values extends FieldValues>({ control }: FormControlProps<Values>): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Notice tone="danger" message={message} /> : null;
}

/** The form's refusal, if any, above its submit button. */
export function FormFooter<Values extends FieldValues>({
  control,
  ...buttonProps
}: FormControlProps<Values> & ButtonProps): ReactElement {
  const { isSubmitting } = useFormState({ control });
  return (
    <>
      <FormError control={control} />
      <Button {...buttonProps} isBusy={isSubmitting} />
    </>
  );
}
