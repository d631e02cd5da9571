import { Big } from 'big.js';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { INVOICE_STATUSES } from '@/constants/labels';
import { heroColors, radius, spacing } from '@/theme/tokens';
import type { Invoice } from '@/types';
import { formatRupees } from '@/utils/numbers';

/** The balance of an invoice that is not void. */
export function InvoiceHero({ invoice }: { invoice: Invoice }): ReactElement {
  const total = new Big(invoice.total);
  const balance = new Big(invoice.balance);
  const paidTotal = total.minus(balance);
  const label = balance.eq(0) ? 'Paid in full' : balance.gt(0) ? 'Balance due' : 'Refund due';

  return (
    <Hero>
      <Column gap="none">
        <Row justify="space-between">
          <Text color={heroColors.text}>{label}</Text>
          <View style={styles.status}>
            <Text variant="label" color={heroColors.text}>
              {INVOICE_STATUSES[invoice.status].label}
            </Text>
          </View>
        </Row>
        <Text variant="display" color={heroColors.text} numberOfLines={1} adjustsFontSizeToFit>
          {formatRupees(balance.eq(0) ? total : balance.abs())}
        </Text>
      </Column>
      <Column gap="sm">
        <ProgressBar
          fraction={balance.gt(0) ? paidTotal.div(total).toNumber() : 1}
          color={heroColors.gold}
          trackColor={heroColors.overlay}
        />
        <Text variant="label" color={heroColors.text}>
          {`${formatRupees(paidTotal)} received of ${formatRupees(total)}`}
        </Text>
      </Column>
    </Hero>
  );
}

const styles = StyleSheet.create({
  status: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: heroColors.overlay,
  },
});
