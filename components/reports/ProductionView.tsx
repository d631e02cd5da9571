import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card, RowsCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { STAGES } from '@/constants/labels';
import { useTheme } from '@/contexts/ThemeContext';
import { useToday } from '@/hooks/useClock';
import type { Schemas } from '@/types';
import { formatDueDate } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';
import { formatDateRange } from '@/utils/reports';
import { formatGarmentWithNumber } from '@/utils/tasks';
import { joinParts } from '@/utils/text';

import { BarChart } from './BarChart';
import { ReportFigures } from './ReportFigures';
import { usePagedRows } from './usePagedRows';

function LateOrders({ orders }: { orders: Schemas['LateOrder'][] }): ReactElement {
  const today = useToday();
  const { visibleRows, showMoreButton } = usePagedRows(orders);
  return (
    <>
      <SectionTitle title="Late orders" note={formatCount(orders.length, 'order')} />
      <RowsCard>
        {visibleRows.map((order) => {
          const stage = STAGES[order.currentStage ?? 'finishing'];
          return (
            <ListRow
              key={order.id}
              leading={<IconTile icon={stage.icon} tone={stage.tone} />}
              title={formatGarmentWithNumber(order)}
              subtitle={
                <>
                  <Text variant="caption" tone="danger">
                    {formatDueDate(order.deadline, today)}
                  </Text>
                  {` · ${joinParts(stage.label, order.clientName)}`}
                </>
              }
              subtitleLineCount={2}
              onPress={() => router.push(`/orders/${order.id}`)}
            />
          );
        })}
      </RowsCard>
      {showMoreButton}
    </>
  );
}

export function ProductionView({ report }: { report: Schemas['ProductionReport'] }): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <ReportFigures
        figures={[
          {
            icon: 'alarm-outline',
            tone: 'danger',
            label: 'Late now',
            value: String(report.lateOrders.length),
            onPress: () => router.navigate('/orders?filter=late'),
          },
          {
            icon: 'bag-check-outline',
            tone: 'success',
            label: 'Ready to collect',
            value: String(report.readyCount),
            onPress: () => router.navigate('/orders?filter=ready'),
          },
        ]}
      />
      <BarChart
        title="Orders per stage"
        note="Now"
        color={colors.brand}
        bars={report.stages.map(({ stage, orderCount }) => ({
          id: stage,
          label: STAGES[stage].label,
          value: orderCount,
          valueText: String(orderCount),
          onPress: () => router.push(`/production?stage=${stage}`),
        }))}
      />
      {report.lateOrders.length > 0 && <LateOrders orders={report.lateOrders} />}
      <SectionTitle title={formatDateRange(report)} />
      <Card>
        <ValueRow label="Confirmed" value={String(report.confirmedCount)} />
        <ValueRow label="Ready on time" value={String(report.readyOnTimeCount)} />
        <ValueRow label="Ready late" value={String(report.readyLateCount)} />
        <ValueRow label="Delivered" value={String(report.deliveredCount)} />
      </Card>
    </>
  );
}
