/** A stub of the API for Jest tests. It applies no rules: tests of those run against the real server. */
import type { AxiosAdapter } from 'axios';

import type { Member, Schemas } from '@/types';

export interface StubRequest {
  /** "POST /clients" */
  route: string;
  body: unknown;
  params: Record<string, unknown>;
  headers: Record<string, unknown>;
}

export interface StubResponse {
  status?: number;
  data?: unknown;
  contentType?: string;
}

type Handler = (request: StubRequest) => StubResponse | Promise<StubResponse>;

export function buildErrorResponse(status: number, code: string, extraKeys: object = {}): StubResponse {
  return { status, data: { code, message: code, ...extraKeys } };
}

export function createStubApi(member: Member, snapshot: Schemas['SyncRecords']) {
  const requests: StubRequest[] = [];
  const handlers = new Map<string, Handler>();
  const changes: Pick<Schemas['SyncPage'], 'records' | 'deleted'>[] = [];
  const user = { id: member.userId, name: member.name, email: member.email };

  function readSyncPage({ params: { since } }: StubRequest): StubResponse {
    const change = since ? changes[Number(since) - 1] : { records: snapshot, deleted: {} };
    const position = Number(since) + (change ? 1 : 0);
    const page = { records: {}, deleted: {}, ...change, hasMore: position <= changes.length };
    return { data: { ...page, cursor: String(position), reset: !since, snapshotSize: null } };
  }

  function getDefaultResponse(request: StubRequest): StubResponse {
    const { route, params } = request;
    if (route === 'GET /sync' || 'since' in params) return readSyncPage(request);
    if (route === 'POST /auth/login') {
      return { data: { accessToken: 'access-1', refreshToken: 'refresh-1', user, member, boutique: null } };
    }
    if (!route.startsWith('GET')) return { data: {} };
    return route.split('/').length === 2 ? { data: { results: [], next: null } } : buildErrorResponse(404, 'not_found');
  }

  const adapter: AxiosAdapter = async (config) => {
    const request: StubRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      params: config.params ?? {},
      headers: config.headers.toJSON(),
    };
    requests.push(request);
    const {
      status = 200,
      data,
      contentType = 'application/json',
    } = await (handlers.get(request.route) ?? getDefaultResponse)(request);
    return { status, statusText: '', data, headers: { 'content-type': contentType }, config };
  };

  return {
    adapter,
    requests,
    getDefaultResponse,
    /** Answers `route`, such as "POST /clients", from now on. */
    setResponse(route: string, response: StubResponse | Handler) {
      handlers.set(route, typeof response === 'function' ? response : () => response);
    },
    /** The next sync delivers these records and deletions. */
    addChange(records: Schemas['SyncRecords'], deleted: Schemas['SyncPage']['deleted'] = {}) {
      changes.push({ records, deleted });
    },
    /** Returns the requests that are not reads or sign-ins. */
    listWrites: () =>
      requests.filter(({ route }) => !/^GET |^POST \/auth\//.test(route)).map(({ route, body }) => ({ route, body })),
  };
}

export type StubApi = ReturnType<typeof createStubApi>;
