import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, useTheme } from '@/contexts/ThemeContext';
import { radius, sizes } from '@/theme/tokens';
import type { IconName } from '@/types/icons';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Without the round background. */
  plain?: boolean;
  hasDot?: boolean;
}

export function IconButton({ icon, label, onPress, plain, hasDot }: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.circle, !plain && styles.filled]}>
        <Icon name={icon} size={plain ? 23 : 20} color={colors.text} />
        {hasDot && <View style={styles.dot} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: { width: 40, height: 40, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  filled: { backgroundColor: colors.input },
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 9,
    height: 9,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));
