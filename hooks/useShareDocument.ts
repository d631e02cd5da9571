import { useRef } from 'react';

import type { Repositories } from '@/repositories';
import { buildNetworkFailure } from '@/services/apiError';
import { showFailureToast, showToast } from '@/services/toasts';
import type { Sharing } from '@/services/types';
import { fetchAndSaveResponse, readSavedResponse } from '@/store/records/fetching';
import { flushQueue } from '@/store/sync/synchronize';
import { formatInstant } from '@/utils/dates';

import { useDeviceAction } from './useDeviceAction';
import { useAppDispatch } from './useStore';
import { useIsOnline } from './useSync';

export type DocumentRequest = Omit<Parameters<Sharing['sharePdf']>[0], 'html'> & {
  /** Identifies the saved copy, such as "invoice/<id>". */
  key: string;
  fetchHtml(repositories: Repositories): Promise<string>;
};

/** Shares a server-rendered document as a PDF. Offline it shares the last copy that this phone fetched. */
export function useShareDocument(): (request: DocumentRequest) => Promise<void> {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const runDeviceAction = useDeviceAction();
  const isSharing = useRef(false);

  async function shareDocument({ key, fetchHtml, ...pdf }: DocumentRequest): Promise<void> {
    // The document should include a payment that was recorded a moment ago.
    if (isOnline) await dispatch(flushQueue());
    const result = isOnline
      ? await dispatch(fetchAndSaveResponse(key, fetchHtml))
      : ({ ok: false, failure: buildNetworkFailure('the phone is offline') } as const);
    if (result.ok) {
      await runDeviceAction(({ sharing }) => sharing.sharePdf({ ...pdf, html: result.value.value }));
      return;
    }
    const saved = result.failure.status === 0 ? await dispatch(readSavedResponse<string>(key)) : null;
    if (!saved) return showFailureToast(result.failure);
    showToast('info', `You’re offline. This is the copy from ${formatInstant(saved.fetchedAtMs)}.`);
    await runDeviceAction(({ sharing }) => sharing.sharePdf({ ...pdf, html: saved.value }));
  }

  // A chip or menu row has no busy state, so a double tap would otherwise open two share sheets.
  return async (request) => {
    if (isSharing.current) return;
    isSharing.current = true;
    await shareDocument(request).finally(() => (isSharing.current = false));
  };
}
