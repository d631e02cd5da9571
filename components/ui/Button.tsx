import { type ReactElement, useState } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { useDelayedFlag } from '@/hooks/useDelayedFlag';
import { NARROW_WIDTH, useScaledWidth } from '@/hooks/useScaledWidth';
import { type Colors, heroColors, radius, sizes, spacing } from '@/theme/tokens';
import type { IconName } from '@/types/icons';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'tinted' | 'outline' | 'danger' | 'dangerTinted' | 'hero' | 'heroTinted';

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending the button ignores taps, and after a second it shows a spinner. */
  onPress(): unknown;
  variant?: Variant;
  icon?: IconName;
  /** A pill as wide as its label. */
  compact?: boolean;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
  disabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getPalette(colors: Colors, variant: Variant | 'disabled'): { background: string; text: string } {
  return {
    primary: { background: colors.brand, text: colors.onBrand },
    tinted: { background: colors.tints.brand, text: colors.brand },
    outline: { background: colors.surface, text: colors.text },
    danger: { background: colors.danger, text: colors.onBrand },
    dangerTinted: { background: colors.tints.danger, text: colors.danger },
    hero: { background: heroColors.text, text: heroColors.onText },
    heroTinted: { background: heroColors.overlay, text: heroColors.text },
    disabled: { background: colors.input, text: colors.textSecondary },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  fill,
  disabled,
  isBusy,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const [isPressPending, setIsPressPending] = useState(false);
  const isWaiting = Boolean(isBusy) || isPressPending;
  const hasRoomForIcon = useScaledWidth() >= NARROW_WIDTH || !fill;
  const showSpinner = useDelayedFlag(isWaiting);
  const palette = getPalette(colors, disabled ? 'disabled' : variant);
  const borderColor = variant === 'outline' && !disabled ? colors.border : 'transparent';

  function handlePress(): void {
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setIsPressPending(true);
    void result.finally(() => setIsPressPending(false));
  }

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isWaiting}
      disabled={disabled || isWaiting}
      onPress={handlePress}
      style={[
        styles.button,
        compact && styles.compact,
        fill && styles.fill,
        { backgroundColor: palette.background, borderColor },
        isWaiting && styles.waiting,
        style,
      ]}
    >
      {showSpinner ? (
        <ActivityIndicator color={palette.text} />
      ) : (
        icon && hasRoomForIcon && <Icon name={icon} size={compact ? 17 : 19} color={palette.text} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={palette.text} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    borderRadius: radius.control,
    borderWidth: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radius.pill, paddingHorizontal: spacing.lg, gap: 6 },
  fill: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
  waiting: { opacity: 0.75 },
  label: { flexShrink: 1 },
});
