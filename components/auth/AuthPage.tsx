import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/components/layout/navigation';
import { Column, Row } from '@/components/ui/Flex';
import { BrandGradient } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/contexts/ThemeContext';
import { heroColors, radius, sizes, spacing } from '@/theme/tokens';

/** Below this window height the header shrinks, so that every way to sign in or sign up is visible. */
const COMPACT_WINDOW_HEIGHT = 740;
/** How far the panel overlaps the header. */
const PANEL_OVERLAP = 40;

interface AuthPageProps {
  title: string;
  message?: string;
  /** Shortens the header, which leaves room for a longer form. */
  hasBackButton?: boolean;
  children: ReactNode;
}

/** The brand header with a panel that slides over it. */
export function AuthPage({ title, message, hasBackButton, children }: AuthPageProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const brandPadding = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? spacing.md : 60;
  return (
    <ScrollArea keyboardOffset={96} paddingTop={0} paddingBottom={insets.bottom + spacing.xxl} style={styles.page}>
      {useIsFocused() && <StatusBar style="light" />}
      {hasBackButton ? (
        <BrandGradient style={[styles.shortBrand, { paddingTop: insets.top + spacing.md }]}>
          <Row gap="xs">
            <Touchable aria-label="Back" onPress={goBack} style={styles.backButton}>
              <Icon name="arrow-back" size={23} color={heroColors.text} />
            </Touchable>
            <Text variant="title" color={heroColors.text}>
              Taanka
            </Text>
          </Row>
        </BrandGradient>
      ) : (
        <BrandGradient
          style={[styles.brand, { paddingTop: insets.top + brandPadding, paddingBottom: PANEL_OVERLAP + brandPadding }]}
        >
          <View style={styles.logo}>
            <Logo size={78} />
          </View>
          <Text variant="display" color={heroColors.text}>
            Taanka
          </Text>
          <Text color={heroColors.text}>From first fitting to final stitch</Text>
        </BrandGradient>
      )}
      <Column style={styles.panel}>
        <Column gap="xs">
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message ? <Text tone="secondary">{message}</Text> : null}
        </Column>
        {children}
      </Column>
    </ScrollArea>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { backgroundColor: colors.surface },
  brand: { marginHorizontal: -spacing.lg, alignItems: 'center', gap: spacing.xs },
  shortBrand: { marginHorizontal: -spacing.lg, paddingHorizontal: 6, paddingBottom: PANEL_OVERLAP },
  backButton: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  logo: { marginBottom: spacing.sm, borderWidth: 1, borderColor: heroColors.overlay, borderRadius: 23 },
  panel: {
    marginTop: -PANEL_OVERLAP,
    marginHorizontal: -spacing.lg,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
