import { useEffect, useMemo, useState } from 'react';

import type { ListedResource } from '@/repositories/resourcePaths';
import { applyEntries } from '@/store/overlay';
import type { QueueEntry } from '@/store/queue/entry';
import { fetchRecord } from '@/store/records/fetching';
import { selectCorrectableEntry } from '@/store/selectors/queue';
import { selectMemberId, selectRecord, selectTables } from '@/store/selectors/tables';
import type { RecordOf, ResourceName } from '@/types';
import type { Failure } from '@/types/failure';

import { useAppDispatch, useAppSelector, useAppStore } from './useStore';
import { useIsOnline } from './useSync';

/** Returns a record from the cache, with queued writes applied. */
export function useRecord<Name extends ResourceName>(
  resource: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  return useAppSelector((state) => selectRecord(state, resource, id));
}

export interface LoadedRecord<Row> {
  record: Row | undefined;
  failure: Failure | null;
  retry(): void;
}

/** Like `useRecord`, but fetches a record that is outside the working set. */
export function useLoadedRecord<Name extends ListedResource>(
  resource: Name,
  id: string | null | undefined,
): LoadedRecord<RecordOf<Name>> {
  const dispatch = useAppDispatch();
  const record = useRecord(resource, id);
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState<{ attemptKey: string; failure: Failure | null }>();
  const attemptKey = `${id}/${attemptCount}/${isOnline}`;
  const isMissing = !record;

  useEffect(() => {
    if (!id || !isMissing) return;
    void dispatch(fetchRecord(resource, id)).then((result) =>
      setOutcome({ attemptKey, failure: result.ok ? null : result.failure }),
    );
  }, [dispatch, resource, id, isMissing, attemptKey]);

  return {
    record,
    failure: isMissing && outcome?.attemptKey === attemptKey ? outcome.failure : null,
    retry: () => setAttemptCount((count) => count + 1),
  };
}

export interface EditedRecord<Row> {
  /** What a patch is relative to, so that it leaves alone the fields another phone changes in the meantime. */
  original: Row | undefined;
  /** What the form starts from: the record with the input of its failed write, if it has one. */
  draft: Row | undefined;
  /** The write to correct. Pass its `idempotencyKey` as the `replaces` of the form's write. */
  failedEntry: QueueEntry | undefined;
}

/** Returns the starting point of an edit form, as it was when the form opened. */
export function useEditedRecord<Name extends ResourceName>(
  resource: Name,
  id: string | undefined,
): EditedRecord<RecordOf<Name>> {
  const store = useAppStore();
  return useMemo(() => {
    const state = store.getState();
    const failedEntry = selectCorrectableEntry(state, id);
    const retriedEntries = failedEntry ? [{ ...failedEntry, status: 'pending' as const }] : [];
    const tables = applyEntries(selectTables(state), retriedEntries, selectMemberId(state));
    const draft = tables[resource].entities[id ?? ''] as RecordOf<Name> | undefined;
    return { original: selectRecord(state, resource, id), draft, failedEntry };
  }, [store, resource, id]);
}
