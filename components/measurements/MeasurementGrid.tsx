import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/contexts/ThemeContext';
import { radius, spacing } from '@/theme/tokens';
import type { MeasurementSet } from '@/types';
import { convertValues, formatFieldName, formatMeasurement, formatMeasurementChange } from '@/utils/measurements';

interface MeasurementGridProps {
  measurementSet: MeasurementSet;
  /** An earlier set. Each value that differs from it shows the change. */
  previous?: MeasurementSet;
}

/** A set's values as tiles, three to a row. The card around it names the unit and shows the notes. */
export function MeasurementGrid({ measurementSet: { values, unit }, previous }: MeasurementGridProps): ReactElement {
  const styles = useStyles();
  const previousValues = convertValues(previous, unit);
  return (
    <View style={styles.grid}>
      {Object.entries(values).map(([key, value]) => {
        const name = formatFieldName(key);
        const text = formatMeasurement(value, unit);
        const change = formatMeasurementChange(value, previousValues.get(key) ?? value, unit);
        return (
          <View key={key} style={styles.cell}>
            <View
              accessible
              role="group"
              aria-label={`${name}: ${text} ${unit}${change ? `, ${change} since last time` : ''}`}
              style={styles.tile}
            >
              <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.2}>
                {name}
              </Text>
              <Row wrap gap="none" align="baseline" style={styles.value}>
                <Text variant="figure">{text}</Text>
                {change && (
                  <Text variant="label" tone="info">
                    {change}
                  </Text>
                )}
              </Row>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingLeft: 10,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.input,
  },
  value: { columnGap: spacing.xs },
}));
