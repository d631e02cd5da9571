import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ROLES } from '@/constants/labels';
import { useConfirm } from '@/contexts/DialogContext';
import { useNowMs } from '@/hooks/useClock';
import { useDeviceAction } from '@/hooks/useDeviceAction';
import { useMembership } from '@/hooks/useMembership';
import { useAppDispatch } from '@/hooks/useStore';
import { useIsOnline } from '@/hooks/useSync';
import { showToast } from '@/services/toasts';
import { runCommand } from '@/store/sync/commands';
import { heroColors } from '@/theme/tokens';
import type { Invite } from '@/types';
import { describeFailure } from '@/utils/failures';
import { joinParts } from '@/utils/text';

import { buildInviteMessage, formatInviteExpiry, isInviteExpired, sendInvite } from './invites';

interface InviteSheetProps {
  invite: Invite;
  /** Receives the invite that replaces this one. */
  onResent(invite: Invite): void;
  onClose(): void;
}

export function InviteSheet({ invite, onResent, onClose }: InviteSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const runDeviceAction = useDeviceAction();
  const isOnline = useIsOnline();
  const [notice, setNotice] = useState<ComponentProps<typeof Notice> | null>(null);
  const nowMs = useNowMs();
  const message = buildInviteMessage(invite, useMembership().boutique.name);
  const isExpired = isInviteExpired(invite, nowMs);

  async function resendInvite(): Promise<void> {
    const result = await dispatch(sendInvite(invite));
    if (!result.ok) return setNotice({ tone: 'danger', message: describeFailure(result.failure) });
    onResent(result.value);
    setNotice({ tone: 'success', message: 'New code sent. The old one no longer works.' });
  }

  async function revokeInvite(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Revoke this invite?',
      message: `The code sent to ${invite.email} will stop working.`,
      confirmLabel: 'Revoke invite',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await dispatch(
      runCommand({
        name: `revoke-invite/${invite.id}`,
        send: ({ team }, idempotencyKey) => team.revokeInvite(invite.id, idempotencyKey),
      }),
    );
    if (!result.ok) return setNotice({ tone: 'danger', message: describeFailure(result.failure) });
    onClose();
    showToast('success', 'Invite revoked');
  }

  return (
    <Sheet
      title={isExpired ? 'Invite expired' : 'Invite sent'}
      subtitle={invite.email}
      onClose={onClose}
      footer={
        <>
          {!isExpired && (
            <Button
              label="Share code"
              icon="share-social-outline"
              onPress={() => runDeviceAction(({ sharing }) => sharing.shareText({ message }))}
            />
          )}
          <Row gap="sm">
            <Button fill label="Resend" variant="tinted" disabled={!isOnline} onPress={resendInvite} />
            <Button fill label="Revoke" variant="dangerTinted" disabled={!isOnline} onPress={revokeInvite} />
          </Row>
        </>
      }
    >
      {isExpired ? (
        <Notice tone="warning" title={formatInviteExpiry(invite, nowMs)} message="Resend it to email a new code." />
      ) : (
        <Hero>
          <Column align="center" gap="xs">
            <Text variant="label" color={heroColors.text}>
              Invite code
            </Text>
            <Text selectable variant="display" color={heroColors.text} maxFontSizeMultiplier={1} style={styles.code}>
              {invite.code}
            </Text>
            <Text variant="caption" color={heroColors.text} align="center">
              {joinParts(ROLES[invite.role].label, formatInviteExpiry(invite, nowMs))}
            </Text>
          </Column>
        </Hero>
      )}
      {notice && <Notice {...notice} />}
      {!isOnline && (
        <Notice tone="warning" icon="cloud-offline-outline" message="Connect to resend or revoke this invite." />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 2 } });
