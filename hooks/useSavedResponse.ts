import { useEffect, useEffectEvent, useState } from 'react';

import type { Repositories } from '@/repositories';
import { fetchAndSaveResponse, readSavedResponse, type SavedResponse } from '@/store/records/fetching';
import type { Failure } from '@/types/failure';

import { useAppDispatch } from './useStore';
import { useIsOnline } from './useSync';

export interface SavedResponseState<Value> {
  /** The fresh response, or the last saved one until it arrives. */
  response: SavedResponse<Value> | null;
  failure: Failure | null;
  isLoading: boolean;
  refetch(): Promise<void>;
}

/** Shows the last response saved under `key` at once, and replaces it from the server. */
export function useSavedResponse<Value>(
  key: string,
  fetchValue: (repositories: Repositories) => Promise<Value>,
): SavedResponseState<Value> {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [responses, setResponses] = useState<Record<string, SavedResponse<Value>>>({});
  const [failures, setFailures] = useState<Record<string, Failure | null>>({});

  const refetch = () =>
    dispatch(fetchAndSaveResponse(key, fetchValue)).then((result) => {
      if (result.ok) setResponses((all) => ({ ...all, [key]: result.value }));
      setFailures((all) => ({ ...all, [key]: result.ok ? null : result.failure }));
    });

  const load = useEffectEvent(() => {
    void refetch();
    void dispatch(readSavedResponse<Value>(key)).then((saved) => {
      if (saved) setResponses((all) => ({ [key]: saved, ...all }));
    });
  });
  useEffect(() => load(), [key, isOnline]);

  return { response: responses[key] ?? null, failure: failures[key] ?? null, isLoading: !(key in failures), refetch };
}
