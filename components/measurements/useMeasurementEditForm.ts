import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { goBack } from '@/components/layout/navigation';
import { useEditedRecord } from '@/hooks/useRecord';
import { useAppStore } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { useSubmitWrites } from '@/hooks/useWrites';
import { mergeMeasurementValues } from '@/store/overlay/clients';
import type { QueueEntry } from '@/store/queue/entry';
import type { SubmitResult } from '@/store/queue/submit';
import { selectRecord } from '@/store/selectors/tables';
import { synchronize } from '@/store/sync/synchronize';
import type { MeasurementSet } from '@/types';
import type { Write } from '@/types/writes';
import {
  buildMeasurementPatch,
  describeRemoteChanges,
  type MeasurementContent,
  rebaseMeasurementEdit,
} from '@/utils/measurementEdits';

import { buildMeasurementFormInput, type MeasurementForm, measurementSchema } from './measurementSchema';
import { useSetCreator } from './useNewMeasurementForm';

interface EditSession {
  /** The set that the patch is relative to. */
  base: MeasurementSet;
  /** The values that the form starts from. */
  content: MeasurementContent;
  /** What another phone changed after the user began her edit. */
  remoteChanges: string[];
}

function rebaseSession(base: MeasurementContent, edited: MeasurementContent, current: MeasurementSet): EditSession {
  return {
    base: current,
    content: rebaseMeasurementEdit(base, edited, current),
    remoteChanges: describeRemoteChanges(base, current),
  };
}

/** A failed patch is rebased rather than merged by key, because the set may have changed its unit since. */
function startSession(current: MeasurementSet, failedEntry: QueueEntry | undefined): EditSession {
  if (failedEntry?.resource !== 'measurementSets' || failedEntry.action !== 'update') {
    return { base: current, content: current, remoteChanges: [] };
  }
  const { base: baseFields, values, ...changes } = failedEntry.body;
  const base = { ...current, ...baseFields };
  return rebaseSession(base, { ...base, ...changes, values: mergeMeasurementValues(base.values, values) }, current);
}

interface MeasurementEditFormState extends Omit<EditSession, 'content'> {
  form: MeasurementForm;
  failedEntry: QueueEntry | undefined;
  submit(): Promise<void>;
  submitAsNewSet(): Promise<void>;
}

export function useMeasurementEditForm(measurementSet: MeasurementSet): MeasurementEditFormState {
  const { id, clientId, takenAt } = measurementSet;
  const store = useAppStore();
  const submitWrites = useSubmitWrites();
  const { createSet } = useSetCreator(clientId);
  const { failedEntry } = useEditedRecord('measurementSets', id);
  const replaces = failedEntry?.idempotencyKey;
  const [{ base, content, remoteChanges }, setSession] = useState(() => startSession(measurementSet, failedEntry));
  const form = useForm({ resolver: zodResolver(measurementSchema), defaultValues: buildMeasurementFormInput(content) });

  async function saveChanges(edited: MeasurementContent): Promise<SubmitResult | null> {
    const target = { resource: 'measurementSets', recordId: id, replaces } as const;
    const write: Write =
      failedEntry?.action === 'create'
        ? { ...target, action: 'create', body: { ...edited, clientId, takenAt } }
        : { ...target, action: 'update', body: buildMeasurementPatch(base, edited) };
    const result = await submitWrites([write], 'Measurements saved');
    if (result.status !== 'refused' || result.failure.code !== 'stale_version') return result;

    await store.dispatch(synchronize());
    const session = rebaseSession(base, edited, selectRecord(store.getState(), 'measurementSets', id) ?? base);
    if (session.remoteChanges.length === 0) return result;
    setSession(session);
    form.reset(buildMeasurementFormInput(session.content), { keepDefaultValues: true });
    return null;
  }

  const submit = useSubmit(form, { save: saveChanges, onSaved: goBack });
  const submitAsNewSet = useSubmit(form, { save: (edited) => createSet(edited, replaces), onSaved: goBack });
  return { form, base, remoteChanges, failedEntry, submit, submitAsNewSet };
}
