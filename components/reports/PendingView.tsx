import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MessageState } from '@/components/ui/MessageState';
import { useTheme } from '@/contexts/ThemeContext';
import { useAppSelector } from '@/hooks/useStore';
import { selectById } from '@/store/selectors/tables';
import type { Schemas } from '@/types';
import { formatDate } from '@/utils/dates';
import { formatCount, formatRupees } from '@/utils/numbers';

import { type Bar, BarChart } from './BarChart';
import { ReportFigures } from './ReportFigures';

export function PendingView({ report }: { report: Schemas['PendingPaymentsReport'] }): ReactElement {
  const { colors } = useTheme();
  const clients = useAppSelector(selectById.clients);
  const lastDay = formatDate(report.to, 'withYear');
  if (report.rows.length === 0) {
    return (
      <MessageState
        icon="checkmark-done-outline"
        tone="success"
        title="Nothing pending"
        message={`No client owed anything on ${lastDay}.`}
      />
    );
  }

  const bars = report.rows.map(({ clientId, name, total, orders }): Bar => {
    // A deleted client has no profile, but her orders remain.
    const orderId = clients[clientId] ? undefined : orders[0]?.id;
    return {
      id: clientId,
      label: name,
      value: total,
      valueText: formatRupees(total),
      detail: orders.map((order) => `${order.garmentType} #${order.number}`).join(', '),
      onPress: () => router.push(orderId ? `/orders/${orderId}` : `/clients/${clientId}`),
    };
  });
  return (
    <>
      <ReportFigures
        figures={[
          {
            icon: 'wallet-outline',
            tone: 'warning',
            label: `Pending on ${lastDay}`,
            value: formatRupees(report.total),
          },
        ]}
      />
      <ReportFigures
        figures={[
          { icon: 'receipt-outline', tone: 'brand', label: 'Invoiced', value: formatRupees(report.invoicedTotal) },
          {
            icon: 'shirt-outline',
            tone: 'info',
            label: 'Not yet invoiced',
            value: formatRupees(report.uninvoicedTotal),
          },
        ]}
      />
      <BarChart title="By client" note={formatCount(bars.length, 'client')} bars={bars} color={colors.warningFill} />
    </>
  );
}
