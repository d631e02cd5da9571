import type { ReactElement, ReactNode } from 'react';

import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import {
  describeInvoiceLine,
  formatInvoiceAmount,
  type InvoiceFigures,
  isTaxCharged,
  listBreakdownRows,
} from '@/utils/invoices';
import { calculateLineValue } from '@/utils/totals';

interface InvoiceBreakdownProps {
  figures: InvoiceFigures;
  /** Footnotes under the total. */
  children?: ReactNode;
}

/** The lines, tax and total of an invoice or of its preview. */
export function InvoiceBreakdown({ figures, children }: InvoiceBreakdownProps): ReactElement {
  const rows = listBreakdownRows(figures);
  return (
    <Card>
      {figures.lines.map((line, index) => (
        <Row key={index} align="flex-start" accessible>
          <Column fill gap="none">
            <Text variant="strong">{line.description}</Text>
            <Text variant="caption" tone="secondary">
              {describeInvoiceLine(line, { showRate: figures.taxes.length > 1 })}
            </Text>
          </Column>
          <Text variant="strong">{formatInvoiceAmount(calculateLineValue(line))}</Text>
        </Row>
      ))}
      <Divider />
      {rows.length > 0 && (
        <>
          <Column gap="sm">
            {rows.map((row) => (
              <ValueRow key={row.label} {...row} />
            ))}
          </Column>
          <Divider />
        </>
      )}
      <Column gap="xs">
        <ValueRow isTotal label="Total" value={formatInvoiceAmount(figures.total)} />
        {figures.pricesIncludeGst && isTaxCharged(figures) && (
          <Text variant="caption" tone="secondary">
            Prices include GST.
          </Text>
        )}
        {children}
      </Column>
    </Card>
  );
}
