import { type ReactElement, type ReactNode, useState } from 'react';
import { RefreshControl, type RefreshControlProps, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { Fab, FAB_CLEARANCE, type FabProps } from '@/components/ui/Fab';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { createStylesHook, useTheme } from '@/contexts/ThemeContext';
import { usePullToRefresh } from '@/hooks/useSync';
import { spacing } from '@/theme/tokens';

import { useBottomInset } from './navigation';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenFrameProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Search, filters or tabs that stay put while the content scrolls. */
  toolbar?: ReactNode;
  /** The main actions, pinned to the bottom and above the keyboard. */
  footer?: ReactNode;
  /** Pass `canCreate && {…}` for an action that depends on the role. */
  fab?: FabProps | false;
}

/** The header, banner, toolbar and footer around content that does its own scrolling. */
export function ScreenFrame({
  children,
  toolbar,
  footer,
  fab,
  onFooterLayout,
  ...headerProps
}: ScreenFrameProps & { onFooterLayout?(height: number): void }): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <OfflineBanner />
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <View style={[styles.body, !footer && { marginBottom: bottomInset }]}>
        {children}
        {fab && <Fab {...fab} />}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => onFooterLayout?.(event.nativeEvent.layout.height - bottomInset)}
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

export function useRefreshControl(refetch?: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  return (
    <RefreshControl
      {...usePullToRefresh(refetch)}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surface}
    />
  );
}

export interface ScreenProps extends ScreenFrameProps {
  /** Turns on pull-to-refresh. A function also refetches data that sync does not cover. */
  refresh?: boolean | (() => Promise<unknown>);
}

/** A screen whose children scroll, 12 apart. A long list uses `ListScreen`. */
export function Screen({ children, refresh, ...frameProps }: ScreenProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(typeof refresh === 'function' ? refresh : undefined);
  return (
    <ScreenFrame {...frameProps} onFooterLayout={setFooterHeight}>
      <ScrollArea
        keyboardOffset={footerHeight}
        refreshControl={refresh ? refreshControl : undefined}
        paddingTop={frameProps.toolbar ? 0 : undefined}
        paddingBottom={frameProps.fab ? FAB_CLEARANCE : undefined}
      >
        {children}
      </ScrollArea>
    </ScreenFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  toolbar: { paddingHorizontal: spacing.lg, paddingTop: 14, paddingBottom: spacing.md, gap: spacing.md },
  body: { flex: 1 },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.sm,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
