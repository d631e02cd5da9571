import { AxiosError } from 'axios';

import { createFakeDevice } from '@/tests/fakeDevice';
import { buildMember } from '@/tests/records';
import { buildErrorResponse, createStubApi, type StubRequest } from '@/tests/stubApi';

import { createApiClient } from './apiClient';
import { settleRequest } from './apiError';
import { createTransport } from './transport';

const OLD_TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };
const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

/** The client starts with an access token that the API has expired. */
async function createExpiredClient() {
  const api = createStubApi(buildMember('owner'), {});
  api.setResponse('POST /auth/refresh', { data: NEW_TOKENS });
  api.setResponse('GET /me', ({ headers }: StubRequest) =>
    headers.Authorization === 'Bearer access-2' ? { data: {} } : buildErrorResponse(401, 'authentication_failed'),
  );
  const options = {
    transport: createTransport('https://api.taanka.example', api.adapter),
    tokenStorage: createFakeDevice().tokenStorage,
    getMemberId: () => 'member-1',
    onTokenStorageError: jest.fn(),
    onSessionExpired: jest.fn(),
    onForbidden: jest.fn(),
  };
  const client = createApiClient(options);
  await client.setTokens(OLD_TOKENS);
  return { api, client, ...options };
}

test('four concurrent requests with an expired token share one refresh', async () => {
  const { api, client } = await createExpiredClient();

  const results = await Promise.all([1, 2, 3, 4].map(() => settleRequest(client.get('/me'))));

  expect(results.map((result) => result.ok)).toEqual([true, true, true, true]);
  expect(api.requests.filter(({ route }) => route === 'POST /auth/refresh')).toHaveLength(1);
});

test('a refresh stores the new tokens', async () => {
  const { client, tokenStorage } = await createExpiredClient();

  await client.get('/me');

  expect(await tokenStorage.load()).toEqual(NEW_TOKENS);
});

test('a refresh that times out keeps the session', async () => {
  const { api, client, onSessionExpired } = await createExpiredClient();
  api.setResponse('POST /auth/refresh', () => Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED)));

  const result = await settleRequest(client.get('/me'));

  expect(result).toMatchObject({ failure: { code: 'network_error' } });
  expect(client.getTokens()).toEqual(OLD_TOKENS);
  expect(onSessionExpired).not.toHaveBeenCalled();
});

test('a refused refresh ends the session', async () => {
  const { api, client, onSessionExpired, tokenStorage } = await createExpiredClient();
  api.setResponse('POST /auth/refresh', buildErrorResponse(401, 'invalid_refresh_token'));

  await settleRequest(client.get('/me'));

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
  expect(await tokenStorage.load()).toBeNull();
});

test('a refresh that completes after sign-out restores no tokens', async () => {
  const { api, client } = await createExpiredClient();
  api.setResponse('POST /auth/refresh', async () => {
    await client.setTokens(null);
    return { data: NEW_TOKENS };
  });

  await settleRequest(client.get('/me'));

  expect(client.getTokens()).toBeNull();
});

test('a request succeeds when the refreshed tokens cannot be stored', async () => {
  const { client, tokenStorage } = await createExpiredClient();
  tokenStorage.save.mockRejectedValue(new Error('disk full'));

  expect(await settleRequest(client.get('/me'))).toEqual({ ok: true, value: {} });
});

test('a 403 is reported to onForbidden', async () => {
  const { api, client, onForbidden } = await createExpiredClient();
  api.setResponse('GET /invoices', buildErrorResponse(403, 'permission_denied'));

  await settleRequest(client.get('/invoices'));

  expect(onForbidden).toHaveBeenCalledWith(expect.objectContaining({ code: 'permission_denied' }));
});

test('a request names the membership of the cache', async () => {
  const { api, client } = await createExpiredClient();

  await client.get('/invoices');

  expect(api.requests[0]?.headers['Member-Id']).toBe('member-1');
});

test.each([200, 302, 401, 403, 511])('an HTML reply with status %i is a network failure', async (status) => {
  const { api, client } = await createExpiredClient();
  api.setResponse('GET /invoices', { status, data: '<html>Sign in to Wi-Fi</html>', contentType: 'text/html' });

  expect(await settleRequest(client.get('/invoices'))).toMatchObject({ failure: { status: 0, code: 'network_error' } });
});

test('requests time out after 15 seconds', async () => {
  const adapter = jest.fn().mockResolvedValue({ status: 204, headers: {} });

  await createTransport('https://api.taanka.example', adapter)({ url: '/health' });

  expect(adapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 15_000 }));
});
