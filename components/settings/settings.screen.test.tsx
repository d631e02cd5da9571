import { act, screen, waitFor } from '@testing-library/react-native';

import { enqueueWrites } from '@/store/queue/submit';
import { createPhone, type Phone } from '@/tests/createPhone';
import { fillField, pressControl } from '@/tests/interactions';
import { buildBoutique, buildMember } from '@/tests/records';
import { renderApp, renderPhone } from '@/tests/renderApp';
import { buildErrorResponse } from '@/tests/stubApi';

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

describe('password reset', () => {
  async function submitCode(code: string) {
    const { api } = await renderPhone(createPhone(), '/forgot-password?email=meera@example.com');
    api.setResponse('POST /auth/reset-password', buildErrorResponse(429, 'throttled'));
    await pressControl('button', 'Send code');
    fillField('Code', code);
    fillField('New password', 'silk-and-zari');
    await pressControl('button', 'Save and sign in');
    return api;
  }

  test('sends a code typed with a space as six digits', async () => {
    const api = await submitCode('123 456');

    expect(api.requests.at(-1)?.body).toMatchObject({ code: '123456' });
  });

  test('does not send a code of five digits', async () => {
    const api = await submitCode('12345');

    expect(screen.getByText('Enter the 6-digit code from the email.')).toBeVisible();
    expect(api.requests).toHaveLength(1);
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
    await pressControl('button', 'Save invoicing');

    expect(api.listWrites()).toEqual([{ route: 'PATCH /boutique', body: { upiId: 'saanjh@okhdfc' } }]);
  });

  test('sends an unchanged nextInvoiceNo when the owner confirms it', async () => {
    const boutique = buildBoutique({ isInvoicingHeld: true, nextInvoiceNo: 213 });
    const { api } = await renderApp('/settings', { boutique });

    await pressControl('button', 'Confirm next number');
    await pressControl('button', 'Resume invoicing');

    expect(api.listWrites()).toEqual([{ route: 'PATCH /boutique', body: { nextInvoiceNo: 213 } }]);
  });

  test('refuses a lower next invoice number', async () => {
    await renderApp('/settings/invoicing', { boutique: buildBoutique({ nextInvoiceNo: 213 }) });

    await pressControl('button', 'Next invoice number: 213');
    fillField('Next number', '212');
    await pressControl('button', 'Save number');

    expect(screen.getByText('Enter 213 or more. The number can go up, but never down.')).toBeVisible();
  });

  test.each(['0', '169', '1.5', ''])('refuses a reminder lead time of %j', async (hours) => {
    await renderApp('/settings/reminders');

    fillField('Remind clients', hours);
    await pressControl('button', 'Save reminders');

    expect(screen.getByText('Enter whole hours, from 1 to 168.')).toBeVisible();
  });

  test('shows a wrong current password under its field', async () => {
    const { api } = await renderApp('/settings');
    const fields = { currentPassword: [{ code: 'wrong_password', message: 'invalid' }] };
    api.setResponse('POST /me/password', buildErrorResponse(422, 'validation_failed', { fields }));

    await pressControl('button', /Change password/);
    fillField('Current password', 'old-password');
    fillField('New password', 'silk-and-zari');
    await pressControl('button', 'Save password');

    expect(screen.getByText('That password isn’t right.')).toBeVisible();
    expect(api.listWrites()).toEqual([
      { route: 'POST /me/password', body: { currentPassword: 'old-password', password: 'silk-and-zari' } },
    ]);
  });

  test('stores the chosen theme', async () => {
    const { device } = await renderApp('/settings');

    await pressControl('radio', 'Dark');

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

    await pressControl('button', /Delete account/);

    expect(screen.getByText('You’re the only owner')).toBeVisible();
    expect(screen.queryByLabelText('Your password')).toBeNull();
  });

  test('warns of unsent writes before deleting an account', async () => {
    await addFailedWrite(await renderApp('/settings', { member: buildMember('manager') }));

    await pressControl('button', /Delete account/);

    expect(screen.getByText('1 unsent change on this phone')).toBeVisible();
  });

  test('erases the queue when a boutique deletion finishes after its request timed out', async () => {
    const phone = await renderApp('/settings/delete-boutique');
    await addFailedWrite(phone);
    phone.api.setResponse('POST /boutique/delete', buildErrorResponse(504, 'timeout'));
    phone.api.setResponse('GET /me', buildAccountResponse(phone, true));

    fillField('Type the boutique’s name', 'Saanjh Boutique');
    await pressControl('button', 'Delete for good');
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
    await pressControl('button', 'Delete for good');

    expect(await screen.findByText(/^The server hasn’t confirmed yet/)).toBeVisible();
    expect(phone.device.storages.queue.entries.size).toBe(1);
  });
});
