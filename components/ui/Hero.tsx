import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { heroColors, radius, spacing } from '@/theme/tokens';

/** The brand gradient with its soft circle. Text on it uses `heroColors`. */
export function BrandGradient({ children, style }: { children: ReactNode; style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <LinearGradient
      colors={heroColors.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.gradient, style]}
    >
      <View style={styles.glow} />
      {children}
    </LinearGradient>
  );
}

/** The gradient card at the top of an overview screen, edged with a gold stitch. */
export function Hero({ children }: { children: ReactNode }): ReactElement {
  return (
    <BrandGradient style={styles.hero}>
      <View style={styles.stitch} />
      {children}
    </BrandGradient>
  );
}

const STITCH_INSET = 6;

const styles = StyleSheet.create({
  gradient: { overflow: 'hidden' },
  glow: {
    position: 'absolute',
    top: -110,
    right: -110,
    width: 220,
    height: 220,
    borderRadius: radius.pill,
    backgroundColor: heroColors.glow,
    pointerEvents: 'none',
  },
  hero: { borderRadius: radius.hero, padding: spacing.xl, gap: spacing.md },
  stitch: {
    position: 'absolute',
    inset: STITCH_INSET,
    borderRadius: radius.hero - STITCH_INSET,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: heroColors.stitch,
    pointerEvents: 'none',
  },
});
