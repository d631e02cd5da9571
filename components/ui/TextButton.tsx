import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing, type Tone } from '@/theme/tokens';
import type { IconName } from '@/types/icons';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  tone?: Tone;
  accessibilityLabel?: string;
}

/** A link-like action. Its touch target is 44 high, and negative margins keep it from spacing out its row. */
export function TextButton({
  label,
  onPress,
  icon,
  tone = 'brand',
  accessibilityLabel,
}: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel ?? label} onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    flexShrink: 1,
  },
  label: { flexShrink: 1 },
});
