import { randomUUID } from 'expo-crypto';

import type { DeviceServices } from '@/services/types';

import type { PushMessage } from '../FakePushSender';
import { connectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { createKeyValueStorage } from './keyValueStorage';
import { notifications } from './notifications';
import { sharing } from './sharing';
import { sketchFiles } from './sketchFiles';
import { tokenStorage } from './tokenStorage';

/** Creates the browser stand-ins and publishes their switches and recorded calls as `window.taankaDev`. */
export function createBrowserServices(pushMessages: PushMessage[]): DeviceServices {
  window.taankaDev = {
    isWhatsAppInstalled: true,
    canOpenTabs: !navigator.webdriver,
    ...window.taankaDevSwitches,
    shares: [],
    openedUrls: [],
    notifications: [],
    pushMessages,
  };

  return {
    tokenStorage,
    storages: {
      cache: createKeyValueStorage('cache'),
      queue: createKeyValueStorage('queue'),
      responses: createKeyValueStorage('responses'),
      preferences: createKeyValueStorage('preferences'),
    },
    connectivity,
    sharing,
    sketchFiles,
    notifications,
    crashReporter: {
      setUser() {},
      // A console error fails the browser test in which it occurs.
      captureError: (error) => console.error(error),
    },
    DateTimePicker,
    generateId: randomUUID,
    playTapHaptic() {},
    applyThemeChoice() {},
    async openAppSettings() {},
    hideSplashScreen() {},
  };
}
