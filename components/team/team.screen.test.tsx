import { screen, waitFor } from '@testing-library/react-native';

import { buildAppointment } from '@/tests/appointmentRecords';
import { pressControl } from '@/tests/interactions';
import { buildIdentifiers, buildMember } from '@/tests/records';
import { renderApp } from '@/tests/renderApp';
import type { Invite } from '@/types';

function buildInvite(fields: Partial<Invite> = {}): Invite {
  const defaults = { email: 'farida@example.com', role: 'tailor', code: 'AKRFP46W' } as const;
  return { ...buildIdentifiers(), ...defaults, boutiqueId: '', expiresAt: '2099-01-14T10:00:00+05:30', ...fields };
}

describe('team', () => {
  test('offers the last owner neither a role change nor leaving', async () => {
    const member = buildMember('owner');
    await renderApp(`/team/${member.id}`, { member });

    expect(screen.getByText('You’re the only owner')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Leave|Change role/ })).toBeNull();
  });

  test('lists the appointments of a member whose new role has no calendar', async () => {
    const accountant = buildMember('accountant', { name: 'Suresh Iyer' });
    const appointments = [buildAppointment('11:00', { staffId: accountant.id })];
    await renderApp('/team', { records: { members: [accountant], appointments } });

    await pressControl('button', /Now accountant · 1 appointment/);

    expect(screen.getByText('1 appointment to reassign')).toBeVisible();
  });

  test('disables saving a role until another is chosen', async () => {
    const tailor = buildMember('tailor');
    await renderApp(`/team/${tailor.id}`, { records: { members: [tailor] } });

    await pressControl('button', 'Change role');
    expect(screen.getByRole('button', { name: 'Save role' })).toBeDisabled();
    await pressControl('radio', /^Manager/);

    expect(screen.getByRole('button', { name: 'Save role' })).toBeEnabled();
  });

  test('shares an invite with its code and email', async () => {
    const { device } = await renderApp('/team', { records: { invites: [buildInvite()] } });

    await pressControl('button', /farida@example.com/);
    await pressControl('button', 'Share code');

    expect(device.sharing.shareText).toHaveBeenCalledWith({
      message: expect.stringContaining('Code: AKRFP46W\nEmail: farida@example.com'),
    });
  });

  test('revokes an invite after a confirmation', async () => {
    const invite = buildInvite();
    const { api } = await renderApp('/team', { records: { invites: [invite] } });

    await pressControl('button', /farida@example.com/);
    await pressControl('button', 'Revoke');
    expect(api.listWrites()).toEqual([]);
    await pressControl('button', 'Revoke invite');

    await waitFor(() => expect(api.listWrites()).toEqual([{ route: `DELETE /invites/${invite.id}` }]));
  });

  test('replaces the code of an expired invite when it is resent', async () => {
    const invites = [buildInvite({ expiresAt: '2020-01-14T10:00:00+05:30' })];
    const { api } = await renderApp('/team', { records: { invites } });
    api.setResponse('POST /invites', { status: 201, data: buildInvite({ code: 'NEWC4DE7' }) });

    await pressControl('button', /farida@example.com/);
    expect(screen.queryByRole('button', { name: 'Share code' })).toBeNull();
    await pressControl('button', 'Resend');

    expect(screen.getByText('NEWC4DE7')).toBeVisible();
  });
});
