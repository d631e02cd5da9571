import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useToday } from '@/hooks/useClock';
import { type SavedResponseState, useSavedResponse } from '@/hooks/useSavedResponse';
import { useAppDispatch } from '@/hooks/useStore';
import { useIsOnline } from '@/hooks/useSync';
import type { Repositories } from '@/repositories';
import { flushQueue } from '@/store/sync/synchronize';
import type { Schemas } from '@/types';
import type { DateRange } from '@/types/reports';

type Report =
  | ({ view: 'sales' } & Schemas['SalesReport'])
  | ({ view: 'pending' } & Schemas['PendingPaymentsReport'])
  | ({ view: 'purchases' } & Schemas['PurchaseCostsReport'])
  | ({ view: 'production' } & Schemas['ProductionReport']);

export type ReportView = Report['view'];

export interface ReportState extends SavedResponseState<Report> {
  /** Whether the phone is offline or the last request failed. */
  isStale: boolean;
  /** Whether `response` covers a range other than the requested one. */
  hasOtherDates: boolean;
}

async function fetchReport({ reports }: Repositories, view: ReportView, range: DateRange): Promise<Report> {
  switch (view) {
    case 'sales':
      return { view, ...(await reports.getSales(range)) };
    case 'pending':
      return { view, ...(await reports.getPendingPayments(range)) };
    case 'purchases':
      return { view, ...(await reports.getPurchaseCosts(range)) };
    case 'production':
      return { view, ...(await reports.getProduction(range)) };
  }
}

/**
 * Refetches when the screen regains focus and when the date changes.
 *
 * The result is saved under `rangeKey`, so a preset's copy is found on a later day, when `range` has moved on.
 * Such a copy covers other dates, and is returned only when no fresh report can be fetched.
 */
export function useReport(view: ReportView, rangeKey: string, range: DateRange): ReportState {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const state = useSavedResponse(`report/${view}/${rangeKey}`, async (repositories) => {
    // After a reconnection, the figures must include the writes that were queued offline.
    await dispatch(flushQueue());
    return fetchReport(repositories, view, range);
  });
  const isFocused = useIsFocused();
  const today = useToday();
  const hasMounted = useRef(false);
  const refetch = useEffectEvent(state.refetch);
  useEffect(() => {
    if (isFocused && hasMounted.current) void refetch();
    hasMounted.current = true;
  }, [isFocused, today]);

  const report = state.response?.value;
  const hasOtherDates = report !== undefined && (report.from !== range.from || report.to !== range.to);
  const isStale = state.failure !== null || !isOnline;
  if (hasOtherDates && !isStale) return { ...state, response: null, isStale, hasOtherDates: false };
  return { ...state, isStale, hasOtherDates };
}
