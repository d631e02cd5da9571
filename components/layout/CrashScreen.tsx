import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { MessageState } from '@/components/ui/MessageState';
import { useDevice } from '@/contexts/ServicesContext';

import { StandalonePage } from './StandalonePage';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { crashReporter, hideSplashScreen } = useDevice();
  useEffect(() => {
    crashReporter.captureError(error);
    hideSplashScreen();
  }, [crashReporter, hideSplashScreen, error]);

  return (
    <StandalonePage>
      <MessageState
        icon="bandage-outline"
        title="This screen stopped working"
        message="Everything you saved is safe, including changes that haven’t synced yet."
        action={{ label: 'Try again', icon: 'refresh', onPress: retry }}
      />
    </StandalonePage>
  );
}
