import type { ReactElement, ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { DialogProvider } from '@/contexts/DialogContext';
import { type Services, ServicesContext } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useBackgroundSync } from '@/hooks/useSync';
import type { AppStore } from '@/store';

function BackgroundSync(): null {
  useBackgroundSync();
  return null;
}

export function AppProviders({
  services,
  store,
  children,
}: {
  services: Services;
  store: AppStore;
  children: ReactNode;
}): ReactElement {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <BackgroundSync />
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <DialogProvider>{children}</DialogProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
