import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TABS, TABS_BY_ROLE } from '@/constants/navigation';
import { createStylesHook } from '@/contexts/ThemeContext';
import { useMembership } from '@/hooks/useMembership';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const tabNames = TABS_BY_ROLE[useMembership().member.role];
  const activeName = state.routes[state.index]?.name;
  if (!tabNames.some((name) => name === activeName)) return null;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabNames.map((name) => {
        const { label, icon, activeIcon } = TABS[name];
        const isActive = name === activeName;
        const tone = isActive ? 'brand' : 'neutral';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isActive ? activeIcon : icon} size={24} tone={tone} />
            <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 11 },
}));
