import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { Badge } from '@/components/ui/Badge';
import { RowsCard } from '@/components/ui/Card';
import { Avatar, IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { MessageState } from '@/components/ui/MessageState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { runAfterSheetCloses } from '@/components/ui/SheetFrame';
import { ROLES } from '@/constants/labels';
import { useNowMs } from '@/hooks/useClock';
import { useMembership } from '@/hooks/useMembership';
import { useAppSelector } from '@/hooks/useStore';
import { selectActiveMembers } from '@/store/selectors/membership';
import { selectFutureAppointmentsByStaff, selectInvites, selectMembersToReassign } from '@/store/selectors/team';
import type { Invite } from '@/types';
import { formatCount } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

import { formatInviteExpiry, isInviteExpired } from './invites';
import { InviteSheet } from './InviteSheet';
import { NewInviteSheet } from './NewInviteSheet';

export function TeamScreen(): ReactElement {
  const currentMemberId = useMembership().member.id;
  const members = useAppSelector(selectActiveMembers);
  const invites = useAppSelector(selectInvites);
  const [isInviting, setIsInviting] = useState(false);
  const [openInvite, setOpenInvite] = useState<Invite | null>(null);

  const showSentInvite = (invite: Invite) => {
    setIsInviting(false);
    runAfterSheetCloses(() => setOpenInvite(invite));
  };

  return (
    <Screen
      refresh
      title="Team"
      subtitle={joinParts(formatCount(members.length, 'member'), invites.length > 0 && `${invites.length} invited`)}
      fab={{ label: 'Invite', onPress: () => setIsInviting(true) }}
    >
      <ReassignmentSection />
      <SectionTitle title="Members" />
      <RowsCard>
        {members.map(({ id, name, email, role }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={id === currentMemberId ? `${name} (you)` : name}
            subtitle={email}
            trailing={<Badge {...ROLES[role]} />}
            onPress={() => router.push(`/team/${id}`)}
          />
        ))}
      </RowsCard>
      {invites.length > 0 && <InvitesSection invites={invites} onSelect={setOpenInvite} />}
      {members.length === 1 && invites.length === 0 && (
        <MessageState
          icon="people-outline"
          title="Just you so far"
          message="Invite your tailors, front desk and accountant. Each sees only what their job needs."
        />
      )}
      {isInviting && <NewInviteSheet onSent={showSentInvite} onClose={() => setIsInviting(false)} />}
      {openInvite && <InviteSheet invite={openInvite} onResent={setOpenInvite} onClose={() => setOpenInvite(null)} />}
    </Screen>
  );
}

function InvitesSection({ invites, onSelect }: { invites: Invite[]; onSelect(invite: Invite): void }): ReactElement {
  const nowMs = useNowMs();
  return (
    <>
      <SectionTitle title="Pending invites" />
      <RowsCard>
        {invites.map((invite) => {
          const isExpired = isInviteExpired(invite, nowMs);
          return (
            <ListRow
              key={invite.id}
              leading={<IconTile icon="mail-outline" tone={isExpired ? 'danger' : 'neutral'} size={44} />}
              title={invite.email}
              subtitle={joinParts(
                ROLES[invite.role].label,
                !isExpired && invite.code,
                formatInviteExpiry(invite, nowMs),
              )}
              subtitleLineCount={2}
              onPress={() => onSelect(invite)}
            />
          );
        })}
      </RowsCard>
    </>
  );
}

function ReassignmentSection(): ReactElement | null {
  const nowMs = useNowMs();
  const appointmentsByStaff = useAppSelector((state) => selectFutureAppointmentsByStaff(state, nowMs));
  const members = useAppSelector((state) => selectMembersToReassign(state, nowMs));
  if (members.length === 0) return null;
  return (
    <>
      <SectionTitle title="Appointments to reassign" />
      <RowsCard>
        {members.map(({ id, name, active, role }) => (
          <ListRow
            key={id}
            leading={<IconTile icon="calendar-outline" tone="warning" size={44} />}
            title={name}
            subtitle={joinParts(
              active ? `Now ${ROLES[role].label.toLowerCase()}` : 'Left the team',
              formatCount(appointmentsByStaff.get(id)?.length ?? 0, 'appointment'),
            )}
            onPress={() => router.push(`/team/${id}`)}
          />
        ))}
      </RowsCard>
    </>
  );
}
