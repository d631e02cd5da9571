import type { ReactElement } from 'react';

import { createStylesHook, useTheme } from '@/contexts/ThemeContext';
import { NARROW_WIDTH, useScaledWidth } from '@/hooks/useScaledWidth';
import { radius, spacing } from '@/theme/tokens';
import type { IconName } from '@/types/icons';

import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TileAction {
  icon: IconName;
  label: string;
  onPress(): void;
  isPrimary?: boolean;
}

/** The row of equal actions on an identity card. Pass `condition && action` for one that may be absent. */
export function ActionTiles({ actions }: { actions: (TileAction | false | undefined)[] }): ReactElement {
  const styles = useStyles();
  const labelStyle = [styles.label, useScaledWidth() < NARROW_WIDTH && styles.narrowLabel];
  const { colors } = useTheme();
  return (
    <Row gap="sm" align="stretch">
      {actions
        .filter((action) => !!action)
        .map(({ icon, label, onPress, isPrimary }) => {
          const color = isPrimary ? colors.onBrand : colors.brand;
          return (
            <Touchable
              key={label}
              aria-label={label}
              onPress={onPress}
              style={[styles.tile, isPrimary && styles.primary]}
            >
              <Icon name={icon} color={color} />
              <Text variant="caption" color={color} align="center" maxFontSizeMultiplier={1.1} style={labelStyle}>
                {label}
              </Text>
            </Touchable>
          );
        })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flex: 1,
    minHeight: 58,
    paddingVertical: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.control,
    backgroundColor: colors.input,
  },
  primary: { backgroundColor: colors.brand },
  label: { fontWeight: '700' },
  narrowLabel: { fontSize: 11 },
}));
