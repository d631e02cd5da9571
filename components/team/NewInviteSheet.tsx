import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from '@/components/forms/FormScreen';
import { FormEmailField } from '@/components/forms/TextFields';
import { type FieldBinding, usePickedField } from '@/components/forms/usePickedField';
import { OnlineFormFooter } from '@/components/settings/OnlineFormFooter';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { useAppDispatch } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import type { Invite, Role } from '@/types';
import { emailSchema } from '@/utils/fieldSchemas';

import { sendInvite } from './invites';
import { RolePicker } from './RolePicker';

const inviteSchema = z.object({
  email: emailSchema,
  role: z.custom<Role | null>().pipe(z.custom<Role>(Boolean, 'Choose a role.')),
});
type InviteFormInput = z.input<typeof inviteSchema>;

export function NewInviteSheet({ onSent, onClose }: { onSent(invite: Invite): void; onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({ resolver: zodResolver(inviteSchema), defaultValues: { email: '', role: null } });
  const submit = useSubmit(form, {
    save: (fields) => dispatch(sendInvite(fields)),
    onSaved: ({ value }) => onSent(value),
  });
  const { control } = form;

  return (
    <FormSheet
      control={control}
      title="Invite someone"
      subtitle="They get a code by email. It works once, for 7 days."
      onClose={onClose}
      footer={<OnlineFormFooter control={control} label="Send invite" onPress={submit} />}
    >
      <FormEmailField control={control} name="email" label="Their email" autoComplete="off" />
      <RoleField control={control} name="role" />
    </FormSheet>
  );
}

function RoleField(binding: FieldBinding<InviteFormInput, Role | null>): ReactElement {
  const { value, onChange, error, ref } = usePickedField(binding);
  return (
    <FieldFrame ref={ref} label="Role" error={error}>
      <RolePicker value={value} onChange={onChange} />
    </FieldFrame>
  );
}
