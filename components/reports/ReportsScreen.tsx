import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ScreenFrame, useRefreshControl } from '@/components/layout/Screen';
import { Chip, ChipGroup, type Option } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import { FailureState } from '@/components/ui/MessageState';
import { Notice } from '@/components/ui/Notice';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { listOptions } from '@/constants/labels';
import { useToday } from '@/hooks/useClock';
import { useIsOnline } from '@/hooks/useSync';
import { formatDate, formatInstant } from '@/utils/dates';
import { describeFailure } from '@/utils/failures';
import { buildRangePresets, formatDateRange, type RangePreset } from '@/utils/reports';

import { ExportSheet } from './ExportSheet';
import { PendingView } from './PendingView';
import { ProductionView } from './ProductionView';
import { PurchasesView } from './PurchasesView';
import { type RangeChoice, RangeSheet } from './RangeSheet';
import { SalesView } from './SalesView';
import { type ReportState, type ReportView, useReport } from './useReport';

const VIEWS: Option<ReportView>[] = [
  { value: 'sales', label: 'Sales' },
  { value: 'pending', label: 'Pending' },
  { value: 'purchases', label: 'Purchases' },
  { value: 'production', label: 'Production' },
];
const CUSTOM_OPTION = { value: 'custom', label: 'Pick dates' } as const;

function ReportContent({ response, failure, isStale, hasOtherDates, refetch }: ReportState): ReactElement {
  const isOnline = useIsOnline();
  if (!response) return failure ? <FailureState failure={failure} onRetry={refetch} /> : <Skeleton rowCount={4} />;

  const report = response.value;
  const fetchedAt = formatInstant(response.fetchedAtMs);
  const reason = isOnline && failure ? describeFailure(failure) : 'They’ll update when you’re back online.';
  return (
    <>
      {isStale && (
        <Notice
          tone="warning"
          icon="time-outline"
          title={`Figures from ${fetchedAt}`}
          message={hasOtherDates ? `These are for ${formatDateRange(report)}. ${reason}` : reason}
        >
          {isOnline && <Chip label="Retry" onPress={() => void refetch()} />}
        </Notice>
      )}
      {report.view === 'sales' && <SalesView report={report} />}
      {report.view === 'pending' && <PendingView report={report} />}
      {report.view === 'purchases' && <PurchasesView report={report} />}
      {report.view === 'production' && <ProductionView report={report} />}
      {!isStale && (
        <Text variant="caption" tone="secondary" align="center">
          {`Updated ${fetchedAt}`}
        </Text>
      )}
    </>
  );
}

export function ReportsScreen(): ReactElement {
  const today = useToday();
  const params = useLocalSearchParams<{ view?: string }>();
  const [choice, setChoice] = useState<RangeChoice>('thisMonth');
  const [openSheet, setOpenSheet] = useState<'range' | 'export' | null>(null);

  const view = VIEWS.find((option) => option.value === params.view)?.value ?? 'sales';
  const presets = buildRangePresets(today);
  const isPreset = typeof choice === 'string';
  const range = isPreset ? presets[choice].range : choice;
  const rangeKey = isPreset ? choice : `${choice.from}/${choice.to}`;
  const reportState = useReport(view, rangeKey, range);
  const refreshControl = useRefreshControl(reportState.refetch);
  const shownRange = reportState.response?.value ?? range;
  const period = isPreset ? choice : CUSTOM_OPTION.value;
  const closeSheet = () => setOpenSheet(null);

  return (
    <ScreenFrame
      title="Reports"
      subtitle={view === 'pending' ? `As of ${formatDate(shownRange.to, 'withYear')}` : formatDateRange(shownRange)}
      actions={
        <>
          <IconButton icon="calendar-outline" label="Choose dates" onPress={() => setOpenSheet('range')} />
          <IconButton icon="download-outline" label="Export" onPress={() => setOpenSheet('export')} />
        </>
      }
      toolbar={
        <>
          <SegmentedTabs
            label="Report"
            options={VIEWS}
            value={view}
            onChange={(value) => router.setParams({ view: value })}
          />
          <ChipGroup<RangePreset | 'custom'>
            label="Period"
            options={[...listOptions(presets), CUSTOM_OPTION]}
            value={reportState.hasOtherDates ? null : period}
            onChange={(value) => (value === CUSTOM_OPTION.value ? setOpenSheet('range') : setChoice(value))}
          />
        </>
      }
    >
      {/* Each report opens at its top, where a saved copy's notice is. */}
      <ScrollArea key={`${view}/${rangeKey}`} keyboardOffset={0} paddingTop={0} refreshControl={refreshControl}>
        <ReportContent {...reportState} />
      </ScrollArea>
      {openSheet === 'range' && <RangeSheet choice={choice} range={range} onSelect={setChoice} onClose={closeSheet} />}
      {openSheet === 'export' && <ExportSheet range={range} onClose={closeSheet} />}
    </ScreenFrame>
  );
}
