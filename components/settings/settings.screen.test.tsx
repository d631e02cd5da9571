import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enqueueWrites } from '@/store/queue/submit';
import { createPhone, type Phone } from '@/tests/createPhone';
import { buildBoutique, buildIdentifiers, buildMember } from '@/tests/records';
import { renderApp, renderPhone } from '@/tests/renderApp';
import { buildErrorResponse } from '@/tests/stubApi';
import type { Invite } from '@/types';

function pressButton(name: string | RegExp) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function buildInvite(fields: Partial<Invite> = {}): Invite {
  const defaults = { email: 'farida@example.com', role: 'tailor', code: 'AKRFP46W' } as const;
  return { ...buildIdentifiers(), ...defaults, boutiqueId: '', expiresAt: '2099-01-14T10:00:00+05:30', ...fields };
}

function buildAccountResponse({ member }: Phone, hasMembership: boolean) {
  const user = { id: member.userId, name: member.name, email: member.email };
  return { data: { user, member: hasMembership ? member : null, boutique: null } };
}

async function addFailedWrite({ api, store }: Phone) {
  api.setResponse('POST /vendors', buildErrorResponse(409, 'invalid_status'));
  const write = { resource: 'vendors', action: 'create', recordId: 'vendor-1', body: { name: 'Laxmi Silks' } } as const;
  await act(() => store.dispatch(enqueueWrites([write])));
  await waitFor(() => expect(store.getState().queue.entries[0]?.status).toBe('failed'));
}

describe('sign-up', () => {
  test('suggests a prefix until the user types her own', async () => {
    await renderPhone(createPhone(), '/sign-up');

    fillField('Boutique name', 'Saanjh Boutique');
    expect(screen.getByText(/^Your first invoice will be SB\/\d\d-\d\d\/0001\.$/)).toBeVisible();

    fillField('Invoice prefix', 'MK');
    fillField('Boutique name', 'Saanjh Silk House');
    expect(screen.getByLabelText('Invoice prefix')).toHaveDisplayValue('MK');
  });
});

describe('settings', () => {
  test('hides the boutique settings and the export from a manager', async () => {
    await renderApp('/settings', { member: buildMember('manager') });

    expect(screen.getByText('Change password')).toBeVisible();
    expect(screen.queryByText(/Boutique details|Full export|Delete boutique/)).toBeNull();
  });

  test('omits nextInvoiceNo when other invoicing fields are saved while invoicing is held', async () => {
    const { api } = await renderApp('/settings/invoicing', { boutique: buildBoutique({ isInvoicingHeld: true }) });

    fillField('UPI id', ' Saanjh @OKHDFC ');
    await pressButton('Save invoicing');

    expect(api.listWrites()).toEqual([{ route: 'PATCH /boutique', body: { upiId: 'saanjh@okhdfc' } }]);
  });

  test('sends an unchanged nextInvoiceNo when the owner confirms it', async () => {
    const boutique = buildBoutique({ isInvoicingHeld: true, nextInvoiceNo: 213 });
    const { api } = await renderApp('/settings', { boutique });

    await pressButton('Confirm next number');
    await pressButton('Resume invoicing');

    expect(api.listWrites()).toEqual([{ route: 'PATCH /boutique', body: { nextInvoiceNo: 213 } }]);
  });

  test('refuses a lower next invoice number', async () => {
    await renderApp('/settings/invoicing', { boutique: buildBoutique({ nextInvoiceNo: 213 }) });

    await pressButton('Next invoice number: 213');
    fillField('Next number', '212');
    await pressButton('Save number');

    expect(screen.getByText('Enter 213 or more. The number can go up, but never down.')).toBeVisible();
  });

  test.each(['0', '169', '1.5', ''])('refuses a reminder lead time of %j', async (hours) => {
    await renderApp('/settings/reminders');

    fillField('Remind clients', hours);
    await pressButton('Save reminders');

    expect(screen.getByText('Enter whole hours, from 1 to 168.')).toBeVisible();
  });

  test('shows a wrong current password under its field', async () => {
    const { api } = await renderApp('/settings');
    const fields = { currentPassword: [{ code: 'wrong_password', message: 'invalid' }] };
    api.setResponse('POST /me/password', buildErrorResponse(422, 'validation_failed', { fields }));

    await pressButton(/Change password/);
    fillField('Current password', 'old-password');
    fillField('New password', 'silk-and-zari');
    await pressButton('Save password');

    expect(screen.getByText('That password isn’t right.')).toBeVisible();
    expect(api.listWrites()).toEqual([
      { route: 'POST /me/password', body: { currentPassword: 'old-password', password: 'silk-and-zari' } },
    ]);
  });

  test('stores the chosen theme', async () => {
    const { device } = await renderApp('/settings');

    await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Dark' })));

    expect(device.storages.preferences.entries.get('theme')).toBe('dark');
  });

  test('disables saving while offline', async () => {
    const { device } = await renderApp('/settings/boutique');

    await act(async () => device.setOnline(false));

    expect(screen.getByRole('button', { name: 'Connect to save details' })).toBeDisabled();
  });
});

describe('deletion', () => {
  test('tells the last owner why the account cannot be deleted', async () => {
    await renderApp('/settings');

    await pressButton(/Delete account/);

    expect(screen.getByText('You’re the only owner')).toBeVisible();
    expect(screen.queryByLabelText('Your password')).toBeNull();
  });

  test('warns of unsent writes before deleting an account', async () => {
    await addFailedWrite(await renderApp('/settings', { member: buildMember('manager') }));

    await pressButton(/Delete account/);

    expect(screen.getByText('1 unsent change on this phone')).toBeVisible();
  });

  test('erases the queue when a boutique deletion finishes after its request timed out', async () => {
    const phone = await renderApp('/settings/delete-boutique');
    await addFailedWrite(phone);
    phone.api.setResponse('POST /boutique/delete', buildErrorResponse(504, 'timeout'));
    phone.api.setResponse('GET /me', buildAccountResponse(phone, true));

    fillField('Type the boutique’s name', 'Saanjh Boutique');
    await pressButton('Delete for good');
    phone.api.setResponse('GET /me', buildAccountResponse(phone, false));
    await act(() => jest.advanceTimersByTimeAsync(3000));

    expect(await screen.findByText('Hello, Meera')).toBeVisible();
    expect(phone.device.storages.queue.entries.size).toBe(0);
  });

  test('keeps the queue when a boutique deletion is not confirmed', async () => {
    const phone = await renderApp('/settings/delete-boutique');
    await addFailedWrite(phone);
    phone.api.setResponse('POST /boutique/delete', buildErrorResponse(504, 'timeout'));
    phone.api.setResponse('GET /me', buildErrorResponse(504, 'timeout'));

    fillField('Type the boutique’s name', 'Saanjh Boutique');
    await pressButton('Delete for good');

    expect(await screen.findByText(/^The server hasn’t confirmed yet/)).toBeVisible();
    expect(phone.device.storages.queue.entries.size).toBe(1);
  });
});

describe('team', () => {
  test('offers the last owner neither a role change nor leaving', async () => {
    const member = buildMember('owner');
    await renderApp(`/team/${member.id}`, { member });

    expect(screen.getByText('You’re the only owner')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Leave|Change role/ })).toBeNull();
  });

  test('shares an invite with its code and email', async () => {
    const { device } = await renderApp('/team', { records: { invites: [buildInvite()] } });

    await pressButton(/farida@example.com/);
    await pressButton('Share code');

    expect(device.sharing.shareText).toHaveBeenCalledWith({
      message: expect.stringContaining('Code: AKRFP46W\nEmail: farida@example.com'),
    });
  });

  test('revokes an invite after a confirmation', async () => {
    const invite = buildInvite();
    const { api } = await renderApp('/team', { records: { invites: [invite] } });

    await pressButton(/farida@example.com/);
    await pressButton('Revoke');
    expect(api.listWrites()).toEqual([]);
    await pressButton('Revoke invite');

    await waitFor(() => expect(api.listWrites()).toEqual([{ route: `DELETE /invites/${invite.id}` }]));
  });

  test('replaces the code of an expired invite when it is resent', async () => {
    const invites = [buildInvite({ expiresAt: '2020-01-14T10:00:00+05:30' })];
    const { api } = await renderApp('/team', { records: { invites } });
    api.setResponse('POST /invites', { status: 201, data: buildInvite({ code: 'NEWC4DE7' }) });

    await pressButton(/farida@example.com/);
    expect(screen.queryByRole('button', { name: 'Share code' })).toBeNull();
    await pressButton('Resend');

    expect(screen.getByText('NEWC4DE7')).toBeVisible();
  });
});
