import { act, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Modal, Platform } from 'react-native';

import { showToast } from '@/services/toasts';
import { signOut } from '@/store/session/lifecycle';
import { sessionClosed } from '@/store/session/slice';
import { synchronize } from '@/store/sync/synchronize';
import { createPhone, createSignedInPhone } from '@/tests/createPhone';
import { fillField, pressControl } from '@/tests/interactions';
import { buildClient, buildOrder } from '@/tests/records';
import { renderApp, renderPhone } from '@/tests/renderApp';
import { buildErrorResponse } from '@/tests/stubApi';

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

describe('a screen that throws', () => {
  async function renderCrashedScreen() {
    // React logs the error that the boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const client = buildClient();
    const order = buildOrder(client, { balance: 'not a number' });
    const phone = await renderApp('/orders', { records: { clients: [client], orders: [order] } });
    consoleError.mockRestore();
    return { ...phone, order };
  }

  test('is reported and replaced by the recovery page', async () => {
    const { device } = await renderCrashedScreen();

    expect(screen.getByText('This screen stopped working')).toBeVisible();
    expect(device.crashReporter.captureError).toHaveBeenCalledWith(expect.any(Error));
  });

  test('gives way to the app on Try again', async () => {
    const { api, store, order } = await renderCrashedScreen();
    api.addChange({ orders: [{ ...order, balance: '1050.00' }] });
    await act(() => store.dispatch(synchronize()));

    await pressControl('button', 'Try again');

    expect(screen.getByRole('tab', { name: 'Orders' })).toBeVisible();
  });
});

describe('an unreadable queue', () => {
  async function renderUnreadableQueue() {
    const { device } = await createSignedInPhone();
    device.storages.queue.entries.set('member', 'not JSON');
    return renderPhone(createPhone({ device }), '/');
  }

  test('is kept until the user confirms erasing it', async () => {
    const { device } = await renderUnreadableQueue();

    await pressControl('button', 'Erase unsent changes');
    await pressControl('button', 'Cancel');
    await advanceTime(100);

    expect(screen.getByText('Can’t read this phone’s unsent changes')).toBeVisible();
    expect(device.storages.queue.entries.size).toBe(1);
  });

  test('opens the app once it is erased', async () => {
    await renderUnreadableQueue();

    await pressControl('button', 'Erase unsent changes');
    await pressControl('button', 'Erase and continue');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
  });
});

describe('requests', () => {
  test('a spinner appears only after one second', async () => {
    const phone = await createSignedInPhone();
    phone.api.setResponse('GET /orders/old', () => new Promise(() => {}));
    await renderPhone(phone, '/orders/old');

    await advanceTime(999);
    expect(screen.queryByLabelText('Loading')).toBeNull();

    await advanceTime(1);
    expect(screen.getByLabelText('Loading')).toBeVisible();
  });

  test('a 403 shows a toast', async () => {
    const { api, apiClient } = await renderApp('/');
    api.setResponse('GET /me', buildErrorResponse(403, 'permission_denied'));

    await act(() => expect(apiClient.get('/me')).rejects.toThrow('status=403'));

    expect(screen.getByText('Your role doesn’t allow that.')).toBeOnTheScreen();
  });

  test('a repeated 500 on sync shows a banner until a sync succeeds', async () => {
    const { api, store } = await renderApp('/clients');
    api.setResponse('GET /sync', buildErrorResponse(500, 'server_error'));

    await act(() => store.dispatch(synchronize()));
    await advanceTime(1000);
    expect(screen.getByText('The server has a problem. Showing saved data.')).toBeVisible();

    api.setResponse('GET /sync', api.getDefaultResponse);
    await advanceTime(2000);
    expect(screen.queryByText(/The server has a problem/)).toBeNull();
  });
});

describe('a sheet', () => {
  async function openCountrySheet() {
    await renderApp('/clients/new');
    await pressControl('button', 'Country: India');
  }

  test('shows a toast above itself, which stays after the sheet closes', async () => {
    await openCountrySheet();

    act(() => showToast('info', 'Link copied'));
    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Link copied')).toBeOnTheScreen();

    await pressControl('button', 'Close');
    expect(screen.getByText('Link copied')).toBeOnTheScreen();
  });

  test('is hidden while another screen has the focus', async () => {
    await openCountrySheet();

    await act(async () => router.navigate('/inbox'));
    expect(screen.queryByText('Country', { includeHiddenElements: true })).toBeNull();

    await act(async () => router.back());
    expect(screen.getByRole('heading', { name: 'Country' })).toBeVisible();
  });

  test('outlasts the sheet above it on iOS when both close', async () => {
    await renderApp('/orders/new');
    await pressControl('button', 'New client');
    fillField('Name', 'Aditi Menon');
    fillField('Phone', '98200 41127');

    await pressControl('button', 'Save client');
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);

    await advanceTime(100);
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  });
});

describe('navigation', () => {
  test('signing out opens the sign-in screen without history', async () => {
    const { store } = await renderApp('/settings');

    await act(() => store.dispatch(signOut()));

    expect(screen).toHavePathname('/sign-in');
    expect(router.canGoBack()).toBe(false);
  });

  test('an expired session leaves a form with unsaved input', async () => {
    const { store } = await renderApp('/clients/new');
    fillField('Name', 'Aditi');

    await act(async () => store.dispatch(sessionClosed({ expiredEmail: 'owner@example.com' })));

    expect(screen).toHavePathname('/sign-in');
  });

  test('going back from a route outside the role’s tabs returns to the tab that opened it', async () => {
    await renderApp('/more');
    await act(async () => router.push('/invoices'));

    await pressControl('button', 'Back');

    expect(screen).toHavePathname('/more');
  });
});
