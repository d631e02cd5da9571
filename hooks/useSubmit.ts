import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type FieldValues, get, type Path, type UseFormReturn } from 'react-hook-form';

import type { Failure } from '@/types/failure';
import { describeFailure, describeFieldErrors } from '@/utils/failures';

/** What `useSubmitWrites`, `runCommand` and the session thunks return. A refusal has a `failure`. */
export type SubmitOutcome = { failure: Failure } | { ok: true } | { status: 'saved' | 'queued' };

interface SubmitOptions<Input extends FieldValues, Output, Outcome> {
  /** Returns null if nothing was saved and there is nothing to show, as when the user declines a confirmation. */
  save(values: Output): Promise<Outcome | null>;
  onSaved?(outcome: Exclude<Outcome, { failure: Failure }>, values: Output): void;
  /** The form field for a 409 code, or for a 422 path that the form names differently. */
  fieldsByError?: Record<string, Path<Input>>;
}

/** Returns a form's submit handler. It shows a refusal under the field it concerns, or else as the root error. */
export function useSubmit<Input extends FieldValues, Output extends FieldValues, Outcome extends SubmitOutcome>(
  form: UseFormReturn<Input, unknown, Output>,
  { save, onSaved, fieldsByError = {} }: SubmitOptions<Input, Output, Outcome>,
): () => Promise<void> {
  const [saved, setSaved] = useState<{ outcome: Exclude<Outcome, { failure: Failure }>; values: Output }>();

  // onSaved usually navigates. It runs after the render in which the form is clean, so the discard guard stays quiet.
  const reportSaved = useEffectEvent(() => saved && onSaved?.(saved.outcome, saved.values));
  useEffect(() => void reportSaved(), [saved]);

  function showFailure(failure: Failure): void {
    const fieldErrors = describeFieldErrors(failure);
    for (const [key, message] of fieldErrors.length > 0
      ? fieldErrors
      : [[failure.code, describeFailure(failure)] as const]) {
      const path = fieldsByError[key] ?? (key as Path<Input>);
      if (get(form.getValues(), path) === undefined) form.setError('root', { type: failure.code, message });
      else form.setError(path, { type: failure.code, message }, { shouldFocus: true });
    }
  }

  async function saveValues(values: Output): Promise<void> {
    const outcome = await save(values);
    if (!outcome) return;
    if ('failure' in outcome) return showFailure(outcome.failure);
    form.reset(form.getValues());
    setSaved({ outcome: outcome as Exclude<Outcome, { failure: Failure }>, values });
  }

  // A busy button ignores taps, but the keyboard's return key also submits.
  const pendingSubmit = useRef<Promise<void>>(null);
  return () =>
    (pendingSubmit.current ??= form
      .handleSubmit(saveValues)()
      .finally(() => (pendingSubmit.current = null)));
}
