import { ExpoRoot } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { AppProviders } from '@/components/layout/AppProviders';
import type { ApiClient } from '@/services/apiClient';
import { showFailureToast } from '@/services/toasts';
import { createTransport } from '@/services/transport';
import type { DeviceServices, PushSender } from '@/services/types';
import { wireStore } from '@/store/wiring';

interface RootProps {
  apiUrl: string;
  device: DeviceServices;
  createPushSender(apiClient: ApiClient): PushSender;
}

const routes = require.context('./app');

export function Root({ apiUrl, device, createPushSender }: RootProps): ReactElement {
  const [{ store, services }] = useState(() => {
    const { store, apiClient } = wireStore({
      transport: createTransport(apiUrl),
      device,
      onPermissionDenied: showFailureToast,
    });
    return { store, services: { apiUrl, apiClient, device, pushSender: createPushSender(apiClient) } };
  });
  return (
    <AppProviders services={services} store={store}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
