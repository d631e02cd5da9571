import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { Root } from '@/Root';
import { createDeviceServices } from '@/services/device';
import { createInboxPushSender } from '@/services/pushSender';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
if (!apiUrl) {
  throw new Error(
    'EXPO_PUBLIC_API_URL is not set. Set it to the base URL of the API, such as https://api.example.com.',
  );
}

const device = createDeviceServices(apiUrl);

registerRootComponent(() => createElement(Root, { apiUrl, device, createPushSender: createInboxPushSender }));
