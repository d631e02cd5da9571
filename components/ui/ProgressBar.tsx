import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { radius } from '@/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. The text beside the bar carries the value for screen readers. */
  fraction: number;
  color?: string;
  trackColor?: string;
}

export function ProgressBar({ fraction, color, trackColor }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: trackColor ?? colors.input }]}>
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: color ?? colors.successFill }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 7, borderRadius: radius.pill } });
