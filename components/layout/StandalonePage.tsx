import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollArea } from '@/components/ui/ScrollArea';
import { useTheme } from '@/contexts/ThemeContext';
import { spacing } from '@/theme/tokens';

/** A page without a header, for the states that come before the app's screens. */
export function StandalonePage({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ScrollArea
      keyboardOffset={0}
      paddingTop={insets.top + spacing.lg}
      paddingBottom={insets.bottom + spacing.lg}
      style={{ backgroundColor: colors.canvas }}
    >
      {children}
    </ScrollArea>
  );
}
