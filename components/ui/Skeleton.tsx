import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createStylesHook, useTheme } from '@/contexts/ThemeContext';
import { useDelayedFlag } from '@/hooks/useDelayedFlag';
import { radius, spacing } from '@/theme/tokens';

import { RowsCard } from './Card';
import { Column, Row } from './Flex';

/** Renders nothing for the first second, since most waits end before that. */
export function Spinner(): ReactElement | null {
  const { colors } = useTheme();
  const styles = useStyles();
  return useDelayedFlag(true) ? (
    <ActivityIndicator accessible accessibilityLabel="Loading" color={colors.brand} style={styles.spinner} />
  ) : null;
}

/** Stands in for rows that are loading. */
export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-busy>
      <RowsCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={styles.row}>
            <View style={styles.tile} />
            <Column fill gap="sm">
              <View style={[styles.line, { width: index % 2 ? '45%' : '60%' }]} />
              <View style={[styles.line, { width: '30%' }]} />
            </Column>
          </Row>
        ))}
      </RowsCard>
      <Spinner />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  spinner: { padding: spacing.lg },
  row: { paddingVertical: spacing.md },
  tile: { width: 44, height: 44, borderRadius: radius.control, backgroundColor: colors.input },
  line: { height: 11, borderRadius: radius.pill, backgroundColor: colors.input },
}));
