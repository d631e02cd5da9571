import { useEffect, useMemo } from 'react';

import { type DocumentRequest, useShareDocument } from '@/hooks/useShareDocument';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useIsOnline } from '@/hooks/useSync';
import { fetchAndSaveResponse } from '@/store/records/fetching';
import { selectInvoiceRevision } from '@/store/selectors/invoices';
import type { Invoice } from '@/types';

/** Keeps the phone's copy of the document current, for sharing offline. Returns the function that shares it. */
export function useInvoiceDocument({ id, number }: Invoice): (target: DocumentRequest['target']) => Promise<void> {
  const dispatch = useAppDispatch();
  const shareDocument = useShareDocument();
  const isOnline = useIsOnline();
  const revision = useAppSelector((state) => selectInvoiceRevision(state, id));
  const source = useMemo<Pick<DocumentRequest, 'key' | 'fetchHtml'>>(
    () => ({ key: `invoice/${id}`, fetchHtml: ({ invoices }) => invoices.getDocument(id) }),
    [id],
  );

  useEffect(() => {
    // A failure here keeps the previous copy. Sharing fetches again and reports its own failure.
    if (isOnline) void dispatch(fetchAndSaveResponse(source.key, source.fetchHtml));
  }, [dispatch, isOnline, revision, source]);

  return (target) => shareDocument({ ...source, fileName: `Invoice ${number}`, target });
}
