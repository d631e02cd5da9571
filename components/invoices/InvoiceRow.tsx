import { Big } from 'big.js';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { INVOICE_STATUSES } from '@/constants/labels';
import { useToday } from '@/hooks/useClock';
import type { Invoice } from '@/types';
import { formatPastDate, getIndiaDate } from '@/utils/dates';
import { formatRupees } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

export const InvoiceRow = memo(function InvoiceRow({ invoice }: { invoice: Invoice }): ReactElement {
  const today = useToday();
  const isVoid = invoice.status === 'void';
  return (
    <ListRow
      title={invoice.buyer.name}
      titleTone={isVoid ? 'neutral' : undefined}
      subtitle={joinParts(invoice.number, formatPastDate(getIndiaDate(invoice.issuedAt), today))}
      subtitleLineCount={2}
      trailing={
        <Column gap="xs" align="flex-end">
          <Text variant="strong" tone={isVoid ? 'neutral' : undefined}>
            {formatRupees(invoice.total)}
          </Text>
          <StatusBadge invoice={invoice} />
        </Column>
      }
      onPress={() => router.push(`/invoices/${invoice.id}`)}
    />
  );
});

function StatusBadge({ invoice }: { invoice: Invoice }): ReactElement {
  const { label, tone } = INVOICE_STATUSES[invoice.status];
  const balance = new Big(invoice.balance);
  if (balance.lt(0)) return <Badge label={`Refund ${formatRupees(balance.abs())}`} tone="warning" />;
  return <Badge label={invoice.status === 'partial' ? `${formatRupees(balance)} due` : label} tone={tone} />;
}
