import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), setUser: jest.fn(), setTag: jest.fn() }));

const DSN = 'https://key@sentry.example.com/1';

function getInitOptions() {
  createCrashReporter(DSN);
  return jest.mocked(Sentry.init).mock.calls[0][0];
}

test.each([undefined, ''])('does not start Sentry when the DSN is %j', (dsn) => {
  createCrashReporter(dsn);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('collects no breadcrumbs or default personal data', () => {
  expect(getInitOptions()).toMatchObject({ maxBreadcrumbs: 0, sendDefaultPii: false });
});

test('identifies a user by id and role only', () => {
  createCrashReporter(DSN).setUser({ id: 'user-1', role: 'tailor', email: 'farida@example.com' });

  expect(Sentry.setUser).toHaveBeenCalledWith({ id: 'user-1' });
  expect(Sentry.setTag).toHaveBeenCalledWith('role', 'tailor');
});

test('clears the user and role on sign-out', () => {
  createCrashReporter(DSN).setUser(null);

  expect(Sentry.setUser).toHaveBeenCalledWith(null);
  expect(Sentry.setTag).toHaveBeenCalledWith('role', 'none');
});

test('removes business data from an event and keeps its stack trace', () => {
  const stacktrace = { frames: [{ function: 'recordPayment', lineno: 12 }] };

  const event = getInitOptions().beforeSend({
    message: 'waist 30',
    breadcrumbs: [{ category: 'xhr', data: { url: '/clients?q=Ananya' } }],
    request: { data: '{"unitPrice":"550.00"}' },
    extra: { __serialized__: { bust: '34' } },
    user: { id: 'user-1', ip_address: '192.0.2.1' },
    tags: { role: 'owner' },
    exception: { values: [{ type: 'ApiError', value: 'amount 600.00 exceeds balance 550.00', stacktrace }] },
  });

  expect(event).toEqual({
    user: { id: 'user-1' },
    tags: { role: 'owner' },
    exception: { values: [{ type: 'ApiError', value: '[Filtered]', stacktrace }] },
  });
});

test("keeps a TypeError's message without numbers or query strings", () => {
  const event = getInitOptions().beforeSend({
    exception: { values: [{ type: 'TypeError', value: 'Cannot read 550 of /clients?q=Ananya' }] },
  });

  expect(event.exception.values[0].value).toBe('Cannot read # of /clients#');
});
