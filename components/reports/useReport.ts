import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useToday } from '@/hooks/useClock';
import { type SavedResponseState, useSavedResponse } from '@/hooks/useSavedResponse';
import type { Repositories } from '@/repositories';
import type { Schemas } from '@/types';
import type { DateRange } from '@/types/reports';

export type Report =
  | ({ view: 'sales' } & Schemas['SalesReport'])
  | ({ view: 'pending' } & Schemas['PendingPaymentsReport'])
  | ({ view: 'purchases' } & Schemas['PurchaseCostsReport'])
  | ({ view: 'production' } & Schemas['ProductionReport']);

export type ReportView = Report['view'];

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
 */
export function useReport(view: ReportView, rangeKey: string, range: DateRange): SavedResponseState<Report> {
  const state = useSavedResponse(`report/${view}/${rangeKey}`, (repositories) =>
    fetchReport(repositories, view, range),
  );
  const isFocused = useIsFocused();
  const today = useToday();
  const hasMounted = useRef(false);
  const refetch = useEffectEvent(state.refetch);
  useEffect(() => {
    if (isFocused && hasMounted.current) void refetch();
    hasMounted.current = true;
  }, [isFocused, today]);
  return state;
}
