import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook, useTheme } from '@/contexts/ThemeContext';
import { sizes, spacing } from '@/theme/tokens';
import type { Schemas } from '@/types';
import { formatDate } from '@/utils/dates';
import { formatRupees } from '@/utils/numbers';
import { buildBarScale, formatCompactRupees } from '@/utils/reports';

type SalesPoint = Schemas['SalesPoint'];

const PLOT_HEIGHT = 140;
const TOOLTIP_HEIGHT = 28;
const TOOLTIP_WIDTH = 64;
const MIN_BAR_HEIGHT = 2;

function formatAmounts({ invoiced, collected }: SalesPoint): string {
  return `${formatRupees(invoiced)} invoiced, ${formatRupees(collected)} collected`;
}

/** Paired columns per day or month. It scrolls sideways, and opens at the latest point with sales. */
export function SalesChart({ series, interval }: Pick<Schemas['SalesReport'], 'series' | 'interval'>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const [tappedDate, setTappedDate] = useState<string>();
  const getFraction = buildBarScale(series.flatMap((point) => [point.invoiced, point.collected]));
  const getHeight = (amount: string) => Math.max(getFraction(amount) * PLOT_HEIGHT, MIN_BAR_HEIGHT);
  const latestIndex = series
    .map((point) => getFraction(point.invoiced) + getFraction(point.collected) > 0)
    .lastIndexOf(true);
  const selectedPoint = series.find((point) => point.date === tappedDate) ?? series[latestIndex];
  const isDaily = interval === 'day';

  const formatPeriod = ({ date }: SalesPoint) => formatDate(date, isDaily ? 'weekday' : 'month');

  function renderColumn(point: SalesPoint): ReactElement {
    const isSelected = point === selectedPoint;
    const tallerAmount = getFraction(point.collected) > getFraction(point.invoiced) ? point.collected : point.invoiced;
    return (
      <Touchable
        key={point.date}
        aria-label={`${formatPeriod(point)}: ${formatAmounts(point)}`}
        onPress={() => setTappedDate(point.date)}
        style={[styles.column, isSelected && styles.selectedColumn]}
      >
        <View style={styles.plot}>
          <View style={[styles.bar, { height: getHeight(point.invoiced), backgroundColor: colors.brand }]} />
          <View style={[styles.bar, { height: getHeight(point.collected), backgroundColor: colors.successFill }]} />
          {isSelected && (
            <View style={[styles.tooltipAnchor, { bottom: getHeight(tallerAmount) + spacing.xs }]}>
              <Text variant="label" color={colors.canvas} allowFontScaling={false} style={styles.tooltip}>
                {formatCompactRupees(tallerAmount)}
              </Text>
            </View>
          )}
        </View>
        <Text variant="caption" tone={isSelected ? 'brand' : 'secondary'} align="center" maxFontSizeMultiplier={1.2}>
          {formatDate(point.date, isDaily ? 'dayNumber' : 'monthName')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card>
      <Row wrap gap="sm">
        <Text role="heading" variant="heading" style={styles.title}>
          {isDaily ? 'By day' : 'By month'}
        </Text>
        <Row gap="sm">
          <Badge label="Invoiced" tone="brand" />
          <Badge label="Collected" tone="success" />
        </Row>
      </Row>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        onContentSizeChange={() =>
          scrollViewRef.current?.scrollTo({ x: Math.max(latestIndex - 4, 0) * sizes.touchTarget, animated: false })
        }
        style={styles.scrollView}
        contentContainerStyle={styles.columns}
      >
        {series.map(renderColumn)}
      </ScrollView>
      {selectedPoint && (
        <Column gap="none" align="center">
          <Text variant="label">{formatPeriod(selectedPoint)}</Text>
          <Text variant="caption" tone="secondary" align="center">
            {formatAmounts(selectedPoint)}
          </Text>
        </Column>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  title: { flexGrow: 1 },
  scrollView: { marginHorizontal: -spacing.md },
  columns: { flexGrow: 1, paddingHorizontal: 10 },
  column: { flexGrow: 1, minWidth: sizes.touchTarget, gap: 2 },
  selectedColumn: { zIndex: 1 },
  plot: {
    height: PLOT_HEIGHT + TOOLTIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 3,
  },
  bar: { width: 15, borderTopLeftRadius: 5, borderTopRightRadius: 5 },
  tooltipAnchor: {
    position: 'absolute',
    left: '50%',
    width: TOOLTIP_WIDTH,
    marginLeft: -TOOLTIP_WIDTH / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  tooltip: {
    fontSize: 12,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: spacing.sm,
    overflow: 'hidden',
    backgroundColor: colors.text,
  },
}));
