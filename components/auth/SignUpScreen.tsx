import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { FormFooter } from '@/components/forms/FormFooter';
import { NEXT_FIELD_PROPS } from '@/components/forms/nextField';
import { Divider } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useAppDispatch } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { authenticate } from '@/store/session/lifecycle';

import { NewUserFields } from './AccountFields';
import { AuthPage } from './AuthPage';
import { NewBoutiqueFields } from './NewBoutiqueFields';
import { NEW_BOUTIQUE_DEFAULTS, NEW_USER_DEFAULTS, newBoutiqueSchema, newUserSchema } from './schemas';

const signUpSchema = newUserSchema.extend(newBoutiqueSchema.shape);

export function SignUpScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { ...NEW_USER_DEFAULTS, ...NEW_BOUTIQUE_DEFAULTS },
  });
  const submit = useSubmit(form, { save: (body) => dispatch(authenticate(({ account }) => account.signUp(body))) });
  useDiscardGuard(form.formState.isDirty);

  return (
    <AuthPage hasBackButton title="Create your boutique" message="You’ll be its owner, and can invite your team next.">
      <FormProvider {...form}>
        <NewUserFields passwordProps={NEXT_FIELD_PROPS} />
        <Divider />
        <SectionTitle title="Your boutique" />
        <NewBoutiqueFields />
      </FormProvider>
      <FormFooter control={form.control} label="Create boutique" onPress={submit} />
    </AuthPage>
  );
}
