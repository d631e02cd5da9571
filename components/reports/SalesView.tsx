import { Big } from 'big.js';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { FigureTile } from '@/components/ui/FigureTile';
import { Row } from '@/components/ui/Flex';
import { MessageState } from '@/components/ui/MessageState';
import { ValueRow } from '@/components/ui/ValueRow';
import { PAYMENT_METHODS } from '@/constants/labels';
import { useTheme } from '@/contexts/ThemeContext';
import type { Schemas } from '@/types';
import { formatRupees } from '@/utils/numbers';

import { BarChart } from './BarChart';
import { SalesChart } from './SalesChart';

export function SalesView({ report }: { report: Schemas['SalesReport'] }): ReactElement {
  const { colors } = useTheme();
  const hasSales = report.invoiceCount > 0 || report.collectedByMethod.some(({ amount }) => !new Big(amount).eq(0));
  return (
    <>
      <Row wrap align="stretch">
        <FigureTile icon="receipt-outline" tone="brand" label="Invoiced" value={formatRupees(report.invoicedTotal)} />
        <FigureTile
          icon="wallet-outline"
          tone="success"
          label="Collected"
          value={formatRupees(report.collectedTotal)}
        />
      </Row>
      {hasSales ? (
        <>
          {report.series.length > 1 && <SalesChart series={report.series} interval={report.interval} />}
          <BarChart
            title="Collected by method"
            color={colors.successFill}
            bars={report.collectedByMethod.map(({ method, amount }) => ({
              id: method,
              label: PAYMENT_METHODS[method].label,
              value: amount,
              valueText: formatRupees(amount),
            }))}
          />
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
