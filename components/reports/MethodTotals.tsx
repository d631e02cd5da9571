import { Big } from 'big.js';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { PAYMENT_METHODS } from '@/constants/labels';
import type { Schemas } from '@/types';
import { formatRupees } from '@/utils/numbers';
import { buildBarScale } from '@/utils/reports';

export function MethodTotals({ totals }: { totals: Schemas['SalesReport']['collectedByMethod'] }): ReactElement {
  const getFraction = buildBarScale(totals.map(({ amount }) => amount));
  const negativeTotals = totals.filter(({ amount }) => new Big(amount).lt(0));
  return (
    <Card>
      <SectionTitle title="Collected by method" />
      <Column gap="sm">
        {totals.map(({ method, amount }) => {
          const { label } = PAYMENT_METHODS[method];
          return (
            <Row key={method} accessible role="group" aria-label={`${label}: ${formatRupees(amount)}`} gap="sm">
              <Text tone="secondary" style={styles.label}>
                {label}
              </Text>
              <Column fill>
                <ProgressBar fraction={getFraction(amount)} />
              </Column>
              <Text variant="label" align="right" style={styles.amount}>
                {formatRupees(amount)}
              </Text>
            </Row>
          );
        })}
      </Column>
      {negativeTotals.map(({ method, amount }) => (
        <Text key={method} variant="caption" tone="secondary">
          {`${PAYMENT_METHODS[method].label} refunds were ${formatRupees(new Big(amount).abs())} more than the payments on these dates.`}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ label: { minWidth: 48 }, amount: { minWidth: 84 } });
