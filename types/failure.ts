import type { ErrorBody } from './index';

/** Why a request or write did not succeed. It is plain data, so the store and the queue can hold it. */
export interface Failure extends ErrorBody {
  /** The HTTP status, or 0 if the API did not answer. */
  status: number;
}

export type Result<Value> = { ok: true; value: Value } | { ok: false; failure: Failure };
