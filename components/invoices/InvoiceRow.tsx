import { router } from 'expo-router';
import type { ReactElement } from 'react';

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

export function InvoiceRow({ invoice }: { invoice: Invoice }): ReactElement {
  const today = useToday();
  const { label, tone } = INVOICE_STATUSES[invoice.status];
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
          <Badge label={invoice.status === 'partial' ? `${formatRupees(invoice.balance)} due` : label} tone={tone} />
        </Column>
      }
      onPress={() => router.push(`/invoices/${invoice.id}`)}
    />
  );
}
