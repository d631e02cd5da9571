import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Linking } from 'react-native';

import type { DeviceServices } from '../types';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { playTapHaptic } from './haptics';
import { createKeyValueStorage } from './keyValueStorage';
import { createNotifications } from './notifications';
import { sharing } from './sharing';
import { sketchFiles } from './sketchFiles';
import { tokenStorage } from './tokenStorage';

/** Call once, before the first render. The splash screen then stays visible until `hideSplashScreen`. */
export function createDeviceServices(apiUrl: string): DeviceServices {
  const crashReporter = createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
  SplashScreen.preventAutoHideAsync().catch(crashReporter.captureError);

  return {
    tokenStorage,
    storages: {
      cache: createKeyValueStorage('cache'),
      queue: createKeyValueStorage('queue'),
      responses: createKeyValueStorage('responses'),
      preferences: createKeyValueStorage('preferences'),
    },
    connectivity: createConnectivity(apiUrl),
    sharing,
    sketchFiles,
    notifications: createNotifications(),
    crashReporter,
    DateTimePicker,
    generateId: randomUUID,
    playTapHaptic,
    applyThemeChoice: (choice) => Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
    openAppSettings: () => Linking.openSettings(),
    hideSplashScreen: SplashScreen.hide,
  };
}
