import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Flex';
import { BrandGradient } from '@/components/ui/Hero';
import { Logo } from '@/components/ui/Logo';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/contexts/ThemeContext';
import { heroColors, radius, spacing } from '@/theme/tokens';

/** The brand header with a panel that slides over it. */
export function AuthPage({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollArea keyboardOffset={96} paddingTop={0} paddingBottom={insets.bottom + spacing.xxl} style={styles.page}>
      {useIsFocused() && <StatusBar style="light" />}
      <BrandGradient style={[styles.brand, { paddingTop: insets.top + 72 }]}>
        <View style={styles.logo}>
          <Logo size={78} />
        </View>
        <Text variant="display" color={heroColors.text}>
          Taanka
        </Text>
        <Text color={heroColors.text}>From first fitting to final stitch</Text>
      </BrandGradient>
      <Column style={styles.panel}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {children}
      </Column>
    </ScrollArea>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { backgroundColor: colors.surface },
  brand: { marginHorizontal: -spacing.lg, paddingBottom: 88, alignItems: 'center', gap: spacing.xs },
  logo: { marginBottom: spacing.sm, borderWidth: 1, borderColor: heroColors.overlay, borderRadius: 23 },
  panel: {
    marginTop: -40,
    marginHorizontal: -spacing.lg,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
