import { Big } from 'big.js';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { MessageState } from '@/components/ui/MessageState';
import { ValueRow } from '@/components/ui/ValueRow';
import type { Schemas } from '@/types';
import { formatRupees } from '@/utils/numbers';

import { MethodTotals } from './MethodTotals';
import { ReportFigures } from './ReportFigures';
import { SalesChart } from './SalesChart';

export function SalesView({ report }: { report: Schemas['SalesReport'] }): ReactElement {
  const hasSales = report.invoiceCount > 0 || report.collectedByMethod.some(({ amount }) => !new Big(amount).eq(0));
  return (
    <>
      <ReportFigures
        figures={[
          { icon: 'receipt-outline', tone: 'brand', label: 'Invoiced', value: formatRupees(report.invoicedTotal) },
          { icon: 'wallet-outline', tone: 'success', label: 'Collected', value: formatRupees(report.collectedTotal) },
        ]}
      />
      {hasSales ? (
        <>
          {report.series.length > 1 && <SalesChart series={report.series} interval={report.interval} />}
          <MethodTotals totals={report.collectedByMethod} />
          <Card>
            <ValueRow label="Invoices issued" value={String(report.invoiceCount)} />
            <ValueRow label="GST invoiced" value={formatRupees(report.taxTotal)} />
          </Card>
        </>
      ) : (
        <MessageState
          icon="bar-chart-outline"
          title="No sales on these dates"
          message="Invoices and payments appear here. Try a longer period."
        />
      )}
    </>
  );
}
