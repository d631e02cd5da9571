import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { FormFooter } from '@/components/forms/FormFooter';
import { NEXT_FIELD_PROPS } from '@/components/forms/nextField';
import { goBack } from '@/components/layout/navigation';
import { Chip } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useAppDispatch } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { authenticate } from '@/store/session/lifecycle';

import { InviteCodeField, NewUserFields } from './AccountFields';
import { AuthPage } from './AuthPage';
import { inviteCodeSchema, NEW_USER_DEFAULTS, newUserSchema } from './schemas';

const joinSchema = newUserSchema.extend({ inviteCode: inviteCodeSchema });

/** Creates an account from an invite. A user who has an account joins with `JoinSheet`. */
export function JoinScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({ resolver: zodResolver(joinSchema), defaultValues: { inviteCode: '', ...NEW_USER_DEFAULTS } });
  const submit = useSubmit(form, { save: (body) => dispatch(authenticate(({ account }) => account.signUp(body))) });
  useDiscardGuard(form.formState.isDirty);

  return (
    <AuthPage hasBackButton title="Join your team" message="Enter the code from your invite and set up your account.">
      <InviteCodeField {...NEXT_FIELD_PROPS} control={form.control} name="inviteCode" />
      <FormProvider {...form}>
        <NewUserFields
          emailHint="The address that the invite was sent to."
          passwordProps={{ returnKeyType: 'go', onSubmitEditing: submit }}
        />
      </FormProvider>
      <FormFooter control={form.control} label="Join boutique" onPress={submit} />
      <Notice tone="info" title="Already have an account?" message="Sign in first, then choose “I have an invite”.">
        <Chip label="Go to sign-in" onPress={goBack} />
      </Notice>
    </AuthPage>
  );
}
