/** Reads that go to the server: records outside the working set, and responses that are kept for offline use. */
import type { Repositories } from '@/repositories';
import type { ListQuery, Page } from '@/repositories/records';
import type { ListedResource } from '@/repositories/resourcePaths';
import type { RecordOf } from '@/types';
import type { Result } from '@/types/failure';

import { sendRequest } from '../sync/requests';
import type { Thunk } from '../types';
import { recordsFetched } from './slice';

export function fetchRecord(resource: ListedResource, id: string): Thunk<Promise<Result<unknown>>> {
  return async (dispatch) => {
    const result = await dispatch(sendRequest(({ records }) => records.get(resource, id)));
    if (result.ok) dispatch(recordsFetched({ resource, records: [result.value] }));
    return result;
  };
}

export function fetchRecordPage<Resource extends ListedResource>(
  resource: Resource,
  query: ListQuery<Resource>,
  cursor?: string,
): Thunk<Promise<Result<Page<RecordOf<Resource>>>>> {
  return async (dispatch) => {
    const result = await dispatch(sendRequest(({ records }) => records.list(resource, query, cursor)));
    if (result.ok) dispatch(recordsFetched({ resource, records: result.value.results }));
    return result;
  };
}

export interface SavedResponse<Value> {
  value: Value;
  fetchedAtMs: number;
}

/** Fetches a response and keeps it under `key`, until sign-out, a role change or a client's deletion. */
export function fetchAndSaveResponse<Value>(
  key: string,
  fetchValue: (repositories: Repositories) => Promise<Value>,
): Thunk<Promise<Result<SavedResponse<Value>>>> {
  return async (dispatch, _, { device }) => {
    const result = await dispatch(sendRequest(fetchValue));
    if (!result.ok) return result;
    const response = { value: result.value, fetchedAtMs: Date.now() };
    // The saved copy is a convenience, so a full disk does not fail the request.
    device.storages.responses
      .write({ set: [[key, JSON.stringify(response)]] })
      .catch(device.crashReporter.captureError);
    return { ok: true, value: response };
  };
}

export function readSavedResponse<Value>(key: string): Thunk<Promise<SavedResponse<Value> | null>> {
  return async (_, __, { device }) => {
    try {
      return JSON.parse((await device.storages.responses.read(key)) ?? 'null');
    } catch (error) {
      device.crashReporter.captureError(error);
      return null;
    }
  };
}
