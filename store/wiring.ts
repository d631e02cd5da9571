import { createRepositories } from '@/repositories';
import { type ApiClient, createApiClient } from '@/services/apiClient';
import type { Transport } from '@/services/transport';
import type { DeviceServices } from '@/services/types';
import type { Failure } from '@/types/failure';

import { type AppStore, createAppStore } from './index';
import { expireSession, updateAccount } from './session/lifecycle';

export interface WiringOptions {
  transport: Transport;
  device: DeviceServices;
  /** Called when the member's role lacks a permission. */
  onPermissionDenied(failure: Failure): void;
}

/** Builds the API client, the repositories and the store, and connects the client's callbacks to the store. */
export function wireStore({ transport, device, onPermissionDenied }: WiringOptions): {
  store: AppStore;
  apiClient: ApiClient;
} {
  const apiClient = createApiClient({
    transport,
    tokenStorage: device.tokenStorage,
    getMemberId: (): string | null => store.getState().session.identity?.memberId ?? null,
    onTokenStorageError: device.crashReporter.captureError,
    onSessionExpired: () => store.dispatch(expireSession()),
    onForbidden: (failure) => {
      if (failure.code === 'no_membership') void store.dispatch(updateAccount());
      else onPermissionDenied(failure);
    },
  });
  const store = createAppStore({ apiClient, device, repositories: createRepositories(apiClient, device.sketchFiles) });
  return { store, apiClient };
}
