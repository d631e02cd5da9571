import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { Chip, ChipGroup, type Option } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import { FailureState } from '@/components/ui/MessageState';
import { Notice } from '@/components/ui/Notice';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { listOptions } from '@/constants/labels';
import { useToday } from '@/hooks/useClock';
import type { SavedResponseState } from '@/hooks/useSavedResponse';
import { useIsOnline } from '@/hooks/useSync';
import { formatInstant } from '@/utils/dates';
import { describeFailure } from '@/utils/failures';
import { buildRangePresets, formatDateRange, type RangePreset } from '@/utils/reports';

import { ExportSheet } from './ExportSheet';
import { PendingView } from './PendingView';
import { ProductionView } from './ProductionView';
import { PurchasesView } from './PurchasesView';
import { type RangeChoice, RangeSheet } from './RangeSheet';
import { SalesView } from './SalesView';
import { type Report, type ReportView, useReport } from './useReport';

const VIEWS: Option<ReportView>[] = [
  { value: 'sales', label: 'Sales' },
  { value: 'pending', label: 'Pending' },
  { value: 'purchases', label: 'Purchases' },
  { value: 'production', label: 'Production' },
];
const CUSTOM_OPTION = { value: 'custom', label: 'Pick dates' } as const;

function ReportContent({ response, failure, refetch }: SavedResponseState<Report>): ReactElement {
  const isOnline = useIsOnline();
  if (!response) return failure ? <FailureState failure={failure} onRetry={refetch} /> : <Skeleton rowCount={4} />;

  const report = response.value;
  const fetchedAt = formatInstant(response.fetchedAtMs);
  const isSavedCopy = failure !== null || !isOnline;
  return (
    <>
      {isSavedCopy && (
        <Notice
          tone="warning"
          icon="time-outline"
          title={`Figures from ${fetchedAt}`}
          message={isOnline && failure ? describeFailure(failure) : 'They’ll update when you’re back online.'}
        >
          {isOnline && <Chip label="Retry" onPress={() => void refetch()} />}
        </Notice>
      )}
      {report.view === 'sales' && <SalesView report={report} />}
      {report.view === 'pending' && <PendingView report={report} />}
      {report.view === 'purchases' && <PurchasesView report={report} />}
      {report.view === 'production' && <ProductionView report={report} />}
      {!isSavedCopy && (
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
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen
      title="Reports"
      // A saved copy may cover an earlier day's range.
      subtitle={formatDateRange(reportState.response?.value ?? range)}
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
            value={isPreset ? choice : CUSTOM_OPTION.value}
            onChange={(value) => (value === CUSTOM_OPTION.value ? setOpenSheet('range') : setChoice(value))}
          />
        </>
      }
      refresh={reportState.refetch}
    >
      <ReportContent key={rangeKey} {...reportState} />
      {openSheet === 'range' && <RangeSheet choice={choice} range={range} onSelect={setChoice} onClose={closeSheet} />}
      {openSheet === 'export' && <ExportSheet range={range} onClose={closeSheet} />}
    </Screen>
  );
}
