import { ROLES } from '@/constants/labels';
import { runCommand } from '@/store/sync/commands';
import type { Thunk } from '@/store/types';
import type { Invite } from '@/types';
import type { Result } from '@/types/failure';
import { formatDate, formatInstant, getIndiaDate, toEpochMs } from '@/utils/dates';

/** Emails a new code, which replaces any earlier invite to the same address. */
export function sendInvite({ email, role }: Pick<Invite, 'email' | 'role'>): Thunk<Promise<Result<Invite>>> {
  return runCommand({
    name: `invite/${email}/${role}`,
    send: ({ team }, idempotencyKey) => team.invite({ email, role }, idempotencyKey),
  });
}

export function isInviteExpired(invite: Invite, nowMs: number): boolean {
  return toEpochMs(invite.expiresAt) <= nowMs;
}

export function formatInviteExpiry(invite: Invite, nowMs: number): string {
  return `${isInviteExpired(invite, nowMs) ? 'Expired' : 'Expires'} ${formatDate(getIndiaDate(invite.expiresAt))}`;
}

export function buildInviteMessage(invite: Invite, boutiqueName: string): string {
  return [
    `You’re invited to join ${boutiqueName} on Taanka. Your role: ${ROLES[invite.role].label}.`,
    'Open the Taanka app, choose “I have an invite” and enter:',
    `Code: ${invite.code}`,
    `Email: ${invite.email}`,
    `The code works once, until ${formatInstant(invite.expiresAt)}.`,
  ].join('\n');
}
