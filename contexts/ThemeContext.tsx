import { createContext, type ReactElement, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import type { ThemeChoice } from '@/services/types';
import { type Colors, themes } from '@/theme/tokens';

import { useDevice } from './ServicesContext';

const THEME_KEY = 'theme';

interface Theme {
  colors: Colors;
  isDark: boolean;
  choice: ThemeChoice;
  setChoice(choice: ThemeChoice): void;
}

const ThemeContext = createContext<Theme | null>(null);

/** Renders nothing until the stored choice is read, while the splash screen is still showing. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { storages, crashReporter, applyThemeChoice } = useDevice();
  const systemScheme = useColorScheme();
  const [choice, setChoice] = useState<ThemeChoice | null>(null);

  useEffect(() => {
    storages.preferences
      .read(THEME_KEY)
      .catch(crashReporter.captureError)
      .then((stored) => setChoice(stored === 'light' || stored === 'dark' ? stored : 'system'));
  }, [storages, crashReporter]);

  useEffect(() => {
    if (choice) applyThemeChoice(choice);
  }, [choice, applyThemeChoice]);

  const theme = useMemo((): Theme | null => {
    if (!choice) return null;
    const isDark = (choice === 'system' ? systemScheme : choice) === 'dark';
    const saveChoice = (nextChoice: ThemeChoice) => {
      setChoice(nextChoice);
      storages.preferences.write({ set: [[THEME_KEY, nextChoice]] }).catch(crashReporter.captureError);
    };
    return { colors: isDark ? themes.dark : themes.light, isDark, choice, setChoice: saveChoice };
  }, [choice, systemScheme, storages, crashReporter]);

  return theme && <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Gives its children the opposite theme, so that they stand out from the screen behind them. */
export function InverseTheme({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();
  const inverse = { ...theme, isDark: !theme.isDark, colors: theme.isDark ? themes.light : themes.dark };
  return <ThemeContext value={inverse}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme was called outside ThemeProvider');
  return theme;
}

/** Returns a hook that gives the styles for the current theme. Both variants are built once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const light = StyleSheet.create(buildStyles(themes.light));
  const dark = StyleSheet.create(buildStyles(themes.dark));
  return function useStyles() {
    return useTheme().isDark ? dark : light;
  };
}
