import { zodResolver } from '@hookform/resolvers/zod';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { passwordSchema } from '@/components/auth/schemas';
import { FormPasswordField } from '@/components/forms/TextFields';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { runAfterSheetCloses } from '@/components/ui/SheetFrame';
import { Text } from '@/components/ui/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { showToast } from '@/services/toasts';
import { selectBoutique, selectMember } from '@/store/selectors/membership';
import { selectIsLastOwner } from '@/store/selectors/team';
import { deleteAccount } from '@/store/session/deletion';

import { OnlineFormFooter } from './OnlineFormFooter';
import { UnsentChangesWarning } from './UnsentChangesWarning';

const deleteAccountSchema = z.object({ password: passwordSchema });

/** Works with and without a membership. */
export function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const boutique = useAppSelector(selectBoutique);
  const isLastOwner = useAppSelector((state) => selectIsLastOwner(state, selectMember(state)));
  const form = useForm({ resolver: zodResolver(deleteAccountSchema), defaultValues: { password: '' } });
  const submit = useSubmit(form, {
    async save({ password }) {
      const result = await dispatch(deleteAccount(password));
      // The sheet has unmounted by now, so onSaved would not run.
      if (result.ok) showToast('success', 'Your account has been deleted.');
      return result;
    },
  });

  if (isLastOwner) return <LastOwnerSheet onClose={onClose} />;
  return (
    <Sheet
      title="Delete your account?"
      onClose={onClose}
      footer={<OnlineFormFooter control={form.control} label="Delete my account" variant="danger" onPress={submit} />}
    >
      <Text tone="secondary">
        Your login, name and email are erased for good.
        {boutique ? ` You leave ${boutique.name}, and its records stay with it.` : ''}
      </Text>
      <UnsentChangesWarning />
      <FormPasswordField control={form.control} name="password" label="Your password" autoComplete="current-password" />
    </Sheet>
  );
}

function LastOwnerSheet({ onClose }: { onClose(): void }): ReactElement {
  const openRoute = (href: Href) => {
    onClose();
    runAfterSheetCloses(() => router.push(href));
  };
  return (
    <Sheet
      title="You’re the only owner"
      onClose={onClose}
      footer={
        <>
          <Button label="Choose another owner" onPress={() => openRoute('/team')} />
          <Button
            label="Delete the boutique"
            variant="dangerTinted"
            onPress={() => openRoute('/settings/delete-boutique')}
          />
        </>
      }
    >
      <Text tone="secondary">
        A boutique needs an owner. To delete your account, first make someone else an owner, or delete the boutique.
      </Text>
    </Sheet>
  );
}
