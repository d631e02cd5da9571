import type { Failure, Result } from '@/types/failure';

export class ApiError extends Error {
  constructor(readonly failure: Failure) {
    super(`request failed with status=${failure.status} code=${failure.code}`);
  }
}

export function buildNetworkFailure(message: string): Failure {
  return { status: 0, code: 'network_error', message };
}

/** Whether the same request can succeed later without a change. */
export function isTransientFailure({ status }: Failure): boolean {
  return [0, 401, 408, 429, 502, 503, 504].includes(status);
}

/** Turns an ApiError into a result. Any other error is a defect and propagates. */
export async function settleRequest<Value>(request: Promise<Value>): Promise<Result<Value>> {
  try {
    return { ok: true, value: await request };
  } catch (error) {
    if (error instanceof ApiError) return { ok: false, failure: error.failure };
    throw error;
  }
}
