import type { Repositories } from '@/repositories';
import { settleRequest } from '@/services/apiError';
import type { Result } from '@/types/failure';

import type { Thunk } from '../types';

export const SESSION_CHANGED_CODE = 'session_changed';

/** Calls the API. The response is discarded if the user or membership changes while the request is in flight. */
export function sendRequest<Value>(
  send: (repositories: Repositories) => Promise<Value>,
): Thunk<Promise<Result<Value>>> {
  return async (_, getState, { repositories }) => {
    const { identity } = getState().session;
    const result = await settleRequest(send(repositories));
    if (getState().session.identity === identity) return result;
    return {
      ok: false,
      failure: { status: 401, code: SESSION_CHANGED_CODE, message: 'the session changed during the request' },
    };
  };
}
