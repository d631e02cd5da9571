import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { radius, spacing, type Tone } from '@/theme/tokens';

import { Text } from './Text';

/** Takes a row of a label table as its props: `<Badge {...ORDER_STATUSES[order.status]} />`. */
export function Badge({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.tints[tone] }]}>
      <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
      <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  label: { fontWeight: '700' },
});
