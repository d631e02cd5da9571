import { useCallback } from 'react';

import { showFailureToast, showToast } from '@/services/toasts';
import { enqueueWrites, type SubmitResult, submitWrites } from '@/store/queue/submit';
import type { Write } from '@/types/writes';

import { useAppDispatch } from './useStore';

export function showWriteToast(status: 'saved' | 'queued', successMessage: string): void {
  if (status === 'saved') showToast('success', successMessage);
  else showToast('info', 'Saved on this phone. It will sync later.');
}

/**
 * For forms. Online it waits for the server, so that a refusal can be shown beside the input. Otherwise it says
 * `successMessage`, or that the change will sync later.
 */
export function useSubmitWrites(): (writes: Write[], successMessage: string) => Promise<SubmitResult> {
  const dispatch = useAppDispatch();
  return useCallback(
    async (writes, successMessage) => {
      const result = await dispatch(submitWrites(writes));
      if (result.status !== 'refused') showWriteToast(result.status, successMessage);
      return result;
    },
    [dispatch],
  );
}

/** For one-tap actions. The change shows at once, and the promise reports whether the phone could store it. */
export function useEnqueueWrites(): (...writes: Write[]) => Promise<boolean> {
  const dispatch = useAppDispatch();
  return useCallback(
    async (...writes) => {
      const result = await dispatch(enqueueWrites(writes));
      if (result.status === 'refused') showFailureToast(result.failure);
      return result.status !== 'refused';
    },
    [dispatch],
  );
}
