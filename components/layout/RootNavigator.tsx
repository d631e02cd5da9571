import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';

import { UnreadableQueuePage } from '@/components/sync/UnreadableQueuePage';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { useDevice } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useAppSelector } from '@/hooks/useStore';

export function RootNavigator(): ReactElement | null {
  const { hideSplashScreen } = useDevice();
  const { colors, isDark } = useTheme();
  const { status, identity } = useAppSelector((state) => state.session);
  // Otherwise the first screen is laid out without its icons.
  const [isFontLoaded, fontError] = useFonts(Ionicons.font);
  const isLoading = status === 'loading' || !(isFontLoaded || fontError);
  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading, hideSplashScreen]);
  if (isLoading) return null;

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const hasMembership = Boolean(identity?.memberId);
  return (
    <NavigationThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.canvas } }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {status === 'queueUnreadable' ? (
        <UnreadableQueuePage />
      ) : (
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
          <Stack.Protected guard={status === 'signedIn' && hasMembership}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={status === 'signedIn' && !hasMembership}>
            <Stack.Screen name="(onboarding)" />
          </Stack.Protected>
          <Stack.Protected guard={status === 'signedOut'}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
      )}
      <OverlayHost />
    </NavigationThemeProvider>
  );
}
