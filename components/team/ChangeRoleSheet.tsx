import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { OnlineFormFooter } from '@/components/settings/OnlineFormFooter';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { ROLES } from '@/constants/labels';
import { useMembership } from '@/hooks/useMembership';
import { useAppDispatch } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { showToast } from '@/services/toasts';
import { runCommand } from '@/store/sync/commands';
import type { Member } from '@/types';
import { getFirstName } from '@/utils/text';

import { RolePicker } from './RolePicker';

export function ChangeRoleSheet({ member, onClose }: { member: Member; onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const isSelf = useMembership().member.id === member.id;
  const form = useForm({ defaultValues: { role: member.role } });
  const { field } = useController({ control: form.control, name: 'role' });
  const submit = useSubmit(form, {
    async save({ role }) {
      const result = await dispatch(
        runCommand({
          name: `change-role/${member.id}/${role}`,
          send: ({ team }, idempotencyKey) => team.changeRole(member.id, role, idempotencyKey),
        }),
      );
      if (!result.ok) return result;
      showToast('success', `Role changed to ${ROLES[role].label}`);
      // An owner who demotes herself has lost this screen, so onSaved does not run.
      if (isSelf && role !== 'owner') router.dismissTo('/');
      return result;
    },
    onSaved: onClose,
  });
  const isChanged = field.value !== member.role;

  return (
    <Sheet
      title="Change role"
      subtitle={member.name}
      onClose={onClose}
      footer={<OnlineFormFooter control={form.control} label="Save role" disabled={!isChanged} onPress={submit} />}
    >
      <RolePicker value={field.value} onChange={field.onChange} />
      {isChanged && isSelf && (
        <Notice
          tone="warning"
          message="You’ll lose the team and the boutique’s settings. Only another owner can undo this."
        />
      )}
      {isChanged && field.value === 'owner' && (
        <Notice
          tone="warning"
          message={`${getFirstName(member.name)} will be able to remove you and delete the boutique.`}
        />
      )}
    </Sheet>
  );
}
