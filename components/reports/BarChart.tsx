import type { BigSource } from 'big.js';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/theme/tokens';
import { buildBarScale } from '@/utils/reports';
import { joinParts } from '@/utils/text';

import { usePagedRows } from './usePagedRows';

export interface Bar {
  id: string;
  label: string;
  value: BigSource;
  valueText: string;
  detail?: string;
  onPress(): void;
}

function BarRow({ bar, fraction, color }: { bar: Bar; fraction: number; color: string }): ReactElement {
  const { label, valueText, detail, onPress } = bar;
  return (
    <Touchable aria-label={joinParts(`${label}: ${valueText}`, detail)} onPress={onPress} style={styles.target}>
      <Row gap="sm">
        <Column fill gap="xs">
          <Row justify="space-between">
            <Text variant={detail ? 'strong' : 'body'} numberOfLines={2} style={styles.label}>
              {label}
            </Text>
            <Text variant="strong">{valueText}</Text>
          </Row>
          <ProgressBar fraction={fraction} color={color} />
          {detail ? (
            <Text variant="caption" tone="secondary" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Touchable>
  );
}

interface BarChartProps {
  title: string;
  note: string;
  bars: readonly Bar[];
  color: string;
}

/** A card of horizontal bars, each as long as its share of the largest. */
export function BarChart({ title, note, bars, color }: BarChartProps): ReactElement {
  const getFraction = buildBarScale(bars.map((bar) => bar.value));
  const { visibleRows, showMoreButton } = usePagedRows(bars);
  return (
    <Card>
      <SectionTitle title={title} note={note} />
      {visibleRows.map((bar) => (
        <BarRow key={bar.id} bar={bar} fraction={getFraction(bar.value)} color={color} />
      ))}
      {showMoreButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
