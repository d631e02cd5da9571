import { useCallback } from 'react';

import { useDevice } from '@/contexts/ServicesContext';
import { showToast } from '@/services/toasts';
import type { DeviceServices } from '@/services/types';

/** Runs a device call, such as sharing or dialling. If it throws, the user is told and the promise gives false. */
export function useDeviceAction(): (action: (device: DeviceServices) => Promise<unknown>) => Promise<boolean> {
  const device = useDevice();
  return useCallback(
    async (action) => {
      try {
        await action(device);
        return true;
      } catch (error) {
        device.crashReporter.captureError(error);
        showToast('error', 'This phone couldn’t open that. Try again.');
        return false;
      }
    },
    [device],
  );
}
