import type { ReactElement } from 'react';
import { type FieldValues, useFormContext } from 'react-hook-form';
import type { z } from 'zod';

import { NEXT_FIELD_PROPS } from '@/components/forms/nextField';
import { FormEmailField, FormPasswordField, FormTextField } from '@/components/forms/TextFields';
import type { FieldBinding } from '@/components/forms/usePickedField';
import type { TextFieldProps } from '@/components/ui/TextField';

import type { newUserSchema } from './schemas';

type ReturnKeyProps = Pick<TextFieldProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'>;
type FieldProps<Values extends FieldValues> = FieldBinding<Values, string> & ReturnKeyProps & { hint?: string };

export function NewPasswordField<Values extends FieldValues>(
  props: FieldProps<Values> & { label: string },
): ReactElement {
  return <FormPasswordField autoComplete="new-password" hint="At least 8 characters." {...props} />;
}

export function InviteCodeField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return (
    <FormTextField label="Invite code" icon="key-outline" autoCapitalize="characters" autoCorrect={false} {...props} />
  );
}

interface NewUserFieldsProps {
  emailHint?: string;
  /** The action of the return key in the password field, which comes last. */
  passwordProps: ReturnKeyProps;
}

/** Needs a `FormProvider` whose form includes `newUserSchema`. */
export function NewUserFields({ emailHint, passwordProps }: NewUserFieldsProps): ReactElement {
  const { control } = useFormContext<z.input<typeof newUserSchema>>();
  return (
    <>
      <FormTextField
        {...NEXT_FIELD_PROPS}
        control={control}
        name="name"
        label="Your name"
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormEmailField
        {...NEXT_FIELD_PROPS}
        control={control}
        name="email"
        label="Email"
        hint={emailHint}
        autoComplete="email"
      />
      <NewPasswordField {...passwordProps} control={control} name="password" label="Password" />
    </>
  );
}
