import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { OnlineFormFooter } from '@/components/settings/OnlineFormFooter';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit } from '@/hooks/useSubmit';

import { AuthPage } from './AuthPage';
import { NewBoutiqueFields } from './NewBoutiqueFields';
import { NEW_BOUTIQUE_DEFAULTS, newBoutiqueSchema } from './schemas';
import { useCreateMembership } from './useCreateMembership';

/** Creates a boutique for a user who already has an account. */
export function CreateBoutiqueScreen(): ReactElement {
  const form = useForm({ resolver: zodResolver(newBoutiqueSchema), defaultValues: NEW_BOUTIQUE_DEFAULTS });
  const submit = useSubmit(form, { save: useCreateMembership() });
  useDiscardGuard(form.formState.isDirty);

  return (
    <AuthPage hasBackButton title="Create your boutique" message="You’ll be its owner, and can invite your team next.">
      <FormProvider {...form}>
        <NewBoutiqueFields />
      </FormProvider>
      <OnlineFormFooter control={form.control} label="Create boutique" onPress={submit} />
    </AuthPage>
  );
}
