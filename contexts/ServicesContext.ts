import { createContext, use } from 'react';

import type { ApiClient } from '@/services/apiClient';
import type { DeviceServices, PushSender } from '@/services/types';

export interface Services {
  apiUrl: string;
  apiClient: ApiClient;
  device: DeviceServices;
  pushSender: PushSender;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

export function useDevice(): DeviceServices {
  return useServices().device;
}
