import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/contexts/ThemeContext';
import { NARROW_WIDTH, useScaledWidth } from '@/hooks/useScaledWidth';
import { spacing } from '@/theme/tokens';

import { goBack, useIsTabRoot } from './navigation';

export interface ScreenHeaderProps {
  title: string;
  /** A string, or `Text` spans. */
  subtitle?: ReactNode;
  /** `IconButton`s and an `ActionMenu`. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, actions }: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isTabRoot = useIsTabRoot();
  const hasRoomForLogo = useScaledWidth() >= NARROW_WIDTH;
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <Row gap={isTabRoot ? 'md' : 'xs'} style={[styles.row, isTabRoot && styles.tabRootRow]}>
        {isTabRoot && hasRoomForLogo && <Logo size={40} />}
        {!isTabRoot && <IconButton plain icon="arrow-back" label="Back" onPress={goBack} />}
        <Column fill gap="none">
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <Row gap="xs">{actions}</Row>
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.border },
  row: { minHeight: 63, paddingLeft: 6, paddingRight: 14, paddingVertical: spacing.xs },
  tabRootRow: { paddingLeft: spacing.lg },
}));
