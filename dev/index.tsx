import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { Root } from '@/Root';
import type { ApiClient } from '@/services/apiClient';
import { createInboxPushSender } from '@/services/pushSender';
import type { DeviceServices, PushSender } from '@/services/types';

import { createBrowserServices } from './browser';
import { FakePushSender } from './FakePushSender';

const API_PORT = 8000;

// On a phone, @expo/metro-runtime sets window.location to Metro's address.
const apiUrl = window.taankaApiUrl ?? `http://${window.location.hostname}:${API_PORT}`;
const fakePushSender = new FakePushSender();

function createServices(): DeviceServices {
  if (Platform.OS === 'web') return createBrowserServices(fakePushSender.messages);

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the native modules throw on import in a browser
  const { createDeviceServices } = require('@/services/device') as typeof import('@/services/device');
  return createDeviceServices(apiUrl);
}

function createPushSender(apiClient: ApiClient): PushSender {
  const inboxPushSender = createInboxPushSender(apiClient);
  return {
    async send(...message) {
      await fakePushSender.send(...message);
      await inboxPushSender.send(...message);
    },
  };
}

const device = createServices();

registerRootComponent(() => <Root apiUrl={apiUrl} device={device} createPushSender={createPushSender} />);
