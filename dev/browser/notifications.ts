import type { Notifications } from '@/services/types';

/** Records notifications without showing them, so none is ever tapped. */
export const notifications: Notifications = {
  requestPermission: async () => true,
  async present(message) {
    window.taankaDev.notifications.push(message);
  },
  subscribeToTaps: () => () => {},
};
