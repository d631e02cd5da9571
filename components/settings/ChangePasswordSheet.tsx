import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { NewPasswordField } from '@/components/auth/AccountFields';
import { newPasswordSchema, passwordSchema } from '@/components/auth/schemas';
import { FormSheet } from '@/components/forms/FormScreen';
import { NEXT_FIELD_PROPS } from '@/components/forms/nextField';
import { FormPasswordField } from '@/components/forms/TextFields';
import { useAppDispatch } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { showToast } from '@/services/toasts';
import { sendRequest } from '@/store/sync/requests';

import { OnlineFormFooter } from './OnlineFormFooter';

const changePasswordSchema = z.object({ currentPassword: passwordSchema, password: newPasswordSchema });

export function ChangePasswordSheet({ onClose }: { onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const submit = useSubmit(form, {
    save: (body) => dispatch(sendRequest(({ account }) => account.changePassword(body))),
    onSaved() {
      onClose();
      showToast('success', 'Password changed');
    },
  });
  const { control } = form;

  return (
    <FormSheet
      control={control}
      title="Change password"
      subtitle="Your other phones will be signed out."
      onClose={onClose}
      footer={<OnlineFormFooter control={control} label="Save password" onPress={submit} />}
    >
      <FormPasswordField
        {...NEXT_FIELD_PROPS}
        control={control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
      />
      <NewPasswordField
        control={control}
        name="password"
        label="New password"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
