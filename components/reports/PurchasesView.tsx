import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MessageState } from '@/components/ui/MessageState';
import { useTheme } from '@/contexts/ThemeContext';
import type { Schemas } from '@/types';
import { formatCount, formatRupees } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

import { type Bar, BarChart } from './BarChart';
import { ReportFigures } from './ReportFigures';

export function PurchasesView({ report }: { report: Schemas['PurchaseCostsReport'] }): ReactElement {
  const { colors } = useTheme();
  const bars = report.rows.map(({ vendorId, name, total, cost, purchaseCount }): Bar => ({
    id: vendorId,
    label: name,
    value: total,
    valueText: formatRupees(total),
    detail: joinParts(formatCount(purchaseCount, 'purchase'), `${formatRupees(cost)} before GST`),
    onPress: () => router.push(`/vendors/${vendorId}`),
  }));
  return (
    <>
      <ReportFigures
        figures={[
          { icon: 'cart-outline', tone: 'teal', label: 'Spent', value: formatRupees(report.total) },
          { icon: 'pricetag-outline', tone: 'info', label: 'Before GST', value: formatRupees(report.cost) },
        ]}
      />
      {bars.length > 0 ? (
        <BarChart title="By vendor" note={formatCount(bars.length, 'vendor')} bars={bars} color={colors.teal} />
      ) : (
        <MessageState
          icon="cart-outline"
          title="No purchases on these dates"
          message="What you buy from vendors appears here. Try a longer period."
        />
      )}
    </>
  );
}
