import { Big } from 'big.js';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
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
const AXIS_HEIGHT = 22;
const OVERLAY_WIDTH = 64;
const MIN_BAR_HEIGHT = 2;
const MAX_LABEL_COUNT = 7;

function getLargerAmount({ invoiced, collected }: SalesPoint): string {
  return new Big(collected).gt(invoiced) ? collected : invoiced;
}

function formatAmounts({ invoiced, collected }: SalesPoint): string {
  return `${formatRupees(invoiced)} invoiced, ${formatRupees(collected)} collected`;
}

/**
 * Paired columns per day or month, all within the card's width. The tallest starts selected, to show the scale.
 *
 * A month's columns are narrower than a touch target, so two buttons also move the selection.
 */
export function SalesChart({ series, interval }: Pick<Schemas['SalesReport'], 'series' | 'interval'>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState<string>();
  const getFraction = buildBarScale(series.flatMap((point) => [point.invoiced, point.collected]));
  const getHeight = (amount: string) => Math.max(getFraction(amount) * PLOT_HEIGHT, MIN_BAR_HEIGHT);
  const tallestPoint = series.find((point) => getFraction(getLargerAmount(point)) === 1);
  const selectedPoint = series.find((point) => point.date === selectedDate) ?? tallestPoint ?? series.at(-1);
  const labelStep = Math.ceil(series.length / MAX_LABEL_COUNT);
  const isDaily = interval === 'day';

  const formatPeriod = ({ date }: SalesPoint) => formatDate(date, isDaily ? 'weekday' : 'month');

  function renderColumn(point: SalesPoint, index: number): ReactElement {
    const isSelected = point === selectedPoint;
    return (
      <Touchable
        key={point.date}
        aria-label={`${formatPeriod(point)}: ${formatAmounts(point)}`}
        onPress={() => setSelectedDate(point.date)}
        style={[styles.column, isSelected && styles.selectedColumn]}
      >
        <View style={[styles.bar, { height: getHeight(point.invoiced), backgroundColor: colors.brand }]} />
        <View style={[styles.bar, { height: getHeight(point.collected), backgroundColor: colors.successFill }]} />
        {isSelected && (
          <View style={[styles.overlay, styles.tooltipAnchor]}>
            <Text variant="label" color={colors.canvas} allowFontScaling={false} style={styles.tooltip}>
              {formatCompactRupees(getLargerAmount(point))}
            </Text>
          </View>
        )}
        {index % labelStep === 0 && (
          <View style={[styles.overlay, styles.axisLabel]}>
            <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.2}>
              {formatDate(point.date, isDaily ? 'dayNumber' : 'monthName')}
            </Text>
          </View>
        )}
      </Touchable>
    );
  }

  function renderStepButton(point: SalesPoint, step: -1 | 1): ReactElement {
    const neighbor = series[series.indexOf(point) + step];
    if (!neighbor) return <View style={styles.buttonSpacer} />;
    return (
      <IconButton
        icon={step < 0 ? 'chevron-back' : 'chevron-forward'}
        label={`${step < 0 ? 'Previous' : 'Next'} ${interval}`}
        onPress={() => setSelectedDate(neighbor.date)}
      />
    );
  }

  return (
    <Card>
      <Row wrap gap="sm">
        <Text role="heading" variant="heading" style={styles.title}>
          {`By ${interval}`}
        </Text>
        <Row gap="sm">
          <Badge label="Invoiced" tone="brand" />
          <Badge label="Collected" tone="success" />
        </Row>
      </Row>
      <View style={styles.plot}>{series.map(renderColumn)}</View>
      {selectedPoint && (
        <Row gap="xs">
          {renderStepButton(selectedPoint, -1)}
          <Column fill accessible aria-live="polite" gap="none" align="center">
            <Text variant="label">{formatPeriod(selectedPoint)}</Text>
            <Row wrap gap="none" justify="center" style={styles.amounts}>
              <Text variant="caption" tone="brand">{`${formatRupees(selectedPoint.invoiced)} invoiced`}</Text>
              <Text variant="caption" tone="success">{`${formatRupees(selectedPoint.collected)} collected`}</Text>
            </Row>
          </Column>
          {renderStepButton(selectedPoint, 1)}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  title: { flexGrow: 1 },
  plot: { flexDirection: 'row', paddingHorizontal: spacing.sm, paddingBottom: AXIS_HEIGHT },
  column: {
    flex: 1,
    height: PLOT_HEIGHT + TOOLTIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderTopLeftRadius: spacing.sm,
    borderTopRightRadius: spacing.sm,
  },
  selectedColumn: { zIndex: 1, backgroundColor: colors.input },
  bar: { width: '34%', maxWidth: 24, marginHorizontal: '3%', borderTopLeftRadius: 5, borderTopRightRadius: 5 },
  overlay: {
    position: 'absolute',
    left: '50%',
    width: OVERLAY_WIDTH,
    marginLeft: -OVERLAY_WIDTH / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  tooltipAnchor: { top: 0 },
  axisLabel: { top: '100%', marginTop: 2 },
  tooltip: {
    fontSize: 12,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: spacing.sm,
    overflow: 'hidden',
    backgroundColor: colors.text,
  },
  amounts: { alignSelf: 'stretch', columnGap: spacing.sm },
  buttonSpacer: { width: sizes.touchTarget },
}));
