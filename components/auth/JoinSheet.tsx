import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from '@/components/forms/FormScreen';
import { OnlineFormFooter } from '@/components/settings/OnlineFormFooter';
import { useSubmit } from '@/hooks/useSubmit';

import { InviteCodeField } from './AccountFields';
import { inviteCodeSchema } from './schemas';
import { useCreateMembership } from './useCreateMembership';

const joinSchema = z.object({ inviteCode: inviteCodeSchema });

/** Joins a boutique as a user who already has an account. */
export function JoinSheet({ email, onClose }: { email: string; onClose(): void }): ReactElement {
  const form = useForm({ resolver: zodResolver(joinSchema), defaultValues: { inviteCode: '' } });
  const submit = useSubmit(form, { save: useCreateMembership() });
  const { control } = form;
  return (
    <FormSheet
      control={control}
      title="Join your team"
      onClose={onClose}
      footer={<OnlineFormFooter control={control} label="Join boutique" onPress={submit} />}
    >
      <InviteCodeField
        control={control}
        name="inviteCode"
        hint={`The invite must be for ${email}.`}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
