import type { Notifications } from '@/services/types';

const tapListeners = new Set<(data: Record<string, string>) => void>();

export function tapNotification(index: number): void {
  const message = window.taankaDev.notifications[index];
  if (!message) throw new RangeError(`taankaDev.notifications has no entry at index ${index}`);
  tapListeners.forEach((listener) => listener(message.data));
}

export const notifications: Notifications = {
  requestPermission: async () => window.taankaDev.areNotificationsAllowed,
  async present(message) {
    if (window.taankaDev.areNotificationsAllowed) window.taankaDev.notifications.push(message);
  },
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
