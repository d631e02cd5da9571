import type { AxiosRequestConfig } from 'axios';

import type { Tokens } from '@/types';
import type { Failure } from '@/types/failure';
import type { HttpMethod, RequestOptions, ResponseOf, RouteWith } from '@/types/routes';

import { ApiError, buildNetworkFailure, settleRequest } from './apiError';
import type { Transport } from './transport';
import type { TokenStorage } from './types';

type RouteCaller<Method extends HttpMethod> = <Route extends RouteWith<Method>>(
  route: Route,
  options?: RequestOptions<Route, Method>,
) => Promise<ResponseOf<Route, Method>>;

export interface ApiClient {
  get: RouteCaller<'get'>;
  post: RouteCaller<'post'>;
  patch: RouteCaller<'patch'>;
  delete: RouteCaller<'delete'>;
  /** Sends a request whose URL is known only at run time, or whose response is not JSON. */
  request: Transport;
  /** Reads the stored tokens and reports whether there are any. */
  restoreTokens(): Promise<boolean>;
  getTokens(): Tokens | null;
  setTokens(tokens: Tokens | null): Promise<void>;
  /** Exchanges the refresh token. Concurrent callers share one request. */
  refreshTokens(): Promise<void>;
}

export interface ApiClientOptions {
  transport: Transport;
  tokenStorage: TokenStorage;
  /** The membership that the cache and queue belong to. The server refuses a request made under any other. */
  getMemberId(): string | null;
  /** The session continues in memory after a failed write, for example to a full disk. */
  onTokenStorageError(error: unknown): void;
  onSessionExpired(): void;
  onForbidden(failure: Failure): void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { transport, tokenStorage } = options;
  let tokens: Tokens | null = null;
  let pendingRefresh: Promise<void> | null = null;

  async function setTokens(nextTokens: Tokens | null): Promise<void> {
    tokens = nextTokens;
    await (nextTokens ? tokenStorage.save(nextTokens) : tokenStorage.clear()).catch(options.onTokenStorageError);
  }

  async function exchangeRefreshToken({ refreshToken }: Tokens): Promise<void> {
    const result = await settleRequest(
      transport<Tokens>({ method: 'post', url: '/auth/refresh', data: { refreshToken } }),
    );
    if (tokens?.refreshToken !== refreshToken) {
      throw new ApiError(buildNetworkFailure('the session changed during the token refresh'));
    }
    if (result.ok) return setTokens(result.value);
    if (result.failure.status !== 401) throw new ApiError(buildNetworkFailure('the token refresh did not complete'));
    await setTokens(null);
    options.onSessionExpired();
    throw new ApiError(result.failure);
  }

  async function refreshTokens(): Promise<void> {
    if (tokens) pendingRefresh ??= exchangeRefreshToken(tokens).finally(() => (pendingRefresh = null));
    await pendingRefresh;
  }

  async function request<Data>(config: AxiosRequestConfig): Promise<Data> {
    const headers = { ...config.headers, 'Member-Id': options.getMemberId() ?? undefined };
    const send = () =>
      settleRequest(
        transport<Data>({
          ...config,
          headers: { ...headers, Authorization: tokens ? `Bearer ${tokens.accessToken}` : undefined },
        }),
      );

    const sentTokens = tokens;
    let result = await send();
    if (!result.ok && result.failure.status === 401 && sentTokens && tokens) {
      // If the tokens differ, another request has refreshed them in the meantime.
      if (tokens === sentTokens) await refreshTokens();
      result = await send();
    }
    if (result.ok) return result.value;
    if (result.failure.status === 403) options.onForbidden(result.failure);
    throw new ApiError(result.failure);
  }

  function createRouteCaller<Method extends HttpMethod>(method: Method): RouteCaller<Method> {
    return (route, { path, query, body, idempotencyKey } = {}) => {
      const pathParameters: Record<string, string> = path ?? {};
      const url = route.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(pathParameters[name] ?? ''));
      return request({ method, url, params: query, data: body, headers: { 'Idempotency-Key': idempotencyKey } });
    };
  }

  return {
    get: createRouteCaller('get'),
    post: createRouteCaller('post'),
    patch: createRouteCaller('patch'),
    delete: createRouteCaller('delete'),
    request,
    restoreTokens: async () => (tokens = await tokenStorage.load()) !== null,
    getTokens: () => tokens,
    setTokens,
    refreshTokens,
  };
}
