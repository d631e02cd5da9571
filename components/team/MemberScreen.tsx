import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { AppointmentRow } from '@/components/appointments/AppointmentRow';
import { ListScreen } from '@/components/layout/ListScreen';
import { goBack } from '@/components/layout/navigation';
import { NotFoundScreen } from '@/components/layout/UnavailableScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { type ConfirmOptions, useConfirm } from '@/contexts/DialogContext';
import { useNowMs } from '@/hooks/useClock';
import { useMembership } from '@/hooks/useMembership';
import { useRecord } from '@/hooks/useRecord';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useIsOnline } from '@/hooks/useSync';
import { showFailureToast, showToast } from '@/services/toasts';
import { selectFutureAppointmentsByStaff, selectIsLastOwner, selectMembersToReassign } from '@/store/selectors/team';
import { runCommand } from '@/store/sync/commands';
import type { Member } from '@/types';
import { formatCount } from '@/utils/numbers';

import { ChangeRoleSheet } from './ChangeRoleSheet';
import { MemberCard } from './MemberCard';

export function MemberScreen(): ReactElement {
  const member = useRecord('members', useLocalSearchParams<{ id: string }>().id);
  const isLastOwner = useAppSelector((state) => selectIsLastOwner(state, member));
  const nowMs = useNowMs();
  const appointmentsByStaff = useAppSelector((state) => selectFutureAppointmentsByStaff(state, nowMs));
  const membersToReassign = useAppSelector((state) => selectMembersToReassign(state, nowMs));
  if (!member) return <NotFoundScreen />;
  const appointments = appointmentsByStaff.get(member.id) ?? [];

  return (
    <ListScreen
      title="Team member"
      layout="rows"
      rows={appointments}
      renderRow={(appointment) => <AppointmentRow appointment={appointment} showDate hideStaff />}
      header={
        <>
          <MemberCard member={member} />
          {isLastOwner && (
            <Notice
              tone="info"
              title="You’re the only owner"
              message="To change your role or leave, first make someone else an owner."
            />
          )}
          {membersToReassign.includes(member) && (
            <Notice
              tone="warning"
              title={`${formatCount(appointments.length, 'appointment')} to reassign`}
              message="Open each one and choose someone else for it."
            />
          )}
          <SectionTitle title="Upcoming appointments" />
        </>
      }
      empty={
        <Card>
          <Text tone="secondary">Nothing booked.</Text>
        </Card>
      }
      footer={member.active && !isLastOwner && <MemberActions member={member} appointmentCount={appointments.length} />}
    />
  );
}

function buildRemovalConfirmation(member: Member, isSelf: boolean, appointmentCount: number): ConfirmOptions {
  const consequence = isSelf
    ? 'You lose access at once, and need a new invite to come back. Your open tasks become unassigned.'
    : 'They lose access at once, and their open tasks become unassigned. Their past work stays.';
  const appointments = ` ${formatCount(appointmentCount, 'upcoming appointment')} will need someone else.`;
  return {
    title: isSelf ? 'Leave this boutique?' : `Remove ${member.name}?`,
    message: appointmentCount > 0 ? consequence + appointments : consequence,
    confirmLabel: isSelf ? 'Leave boutique' : 'Remove from team',
    isDestructive: true,
  };
}

function MemberActions({ member, appointmentCount }: { member: Member; appointmentCount: number }): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const isSelf = useMembership().member.id === member.id;
  const [isChangingRole, setIsChangingRole] = useState(false);

  async function removeMember(): Promise<void> {
    if (!(await confirm(buildRemovalConfirmation(member, isSelf, appointmentCount)))) return;
    const result = await dispatch(
      runCommand({
        name: `remove-member/${member.id}`,
        send: ({ team }, idempotencyKey) => team.removeMember(member.id, idempotencyKey),
      }),
    );
    if (!result.ok) return showFailureToast(result.failure);
    showToast('success', isSelf ? 'You’ve left the boutique.' : `${member.name} has been removed.`);
    if (!isSelf && appointmentCount === 0) goBack();
  }

  return (
    <Row gap="sm">
      {isOnline ? (
        <>
          <Button fill label={isSelf ? 'Leave' : 'Remove'} variant="dangerTinted" onPress={removeMember} />
          <Button fill label="Change role" onPress={() => setIsChangingRole(true)} />
        </>
      ) : (
        <Button
          fill
          disabled
          icon="cloud-offline-outline"
          label="Connect to change role or remove"
          onPress={removeMember}
        />
      )}
      {isChangingRole && <ChangeRoleSheet member={member} onClose={() => setIsChangingRole(false)} />}
    </Row>
  );
}
