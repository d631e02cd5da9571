import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications } from '../types';

const CHANNEL_ID = 'messages';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Messages from your team',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

export function createNotifications(): Notifications {
  // Without a handler, a notification is not shown while the app is in the foreground.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      // Android 13 shows the prompt only after a channel exists.
      await createAndroidChannel();
      const { granted } = await ExpoNotifications.requestPermissionsAsync();
      return granted;
    },
    async present(message) {
      const { granted } = await ExpoNotifications.getPermissionsAsync();
      if (!granted) return;
      await createAndroidChannel();
      await ExpoNotifications.scheduleNotificationAsync({ content: message, trigger: { channelId: CHANNEL_ID } });
    },
    subscribeToTaps(listener) {
      function reportTap(response: ExpoNotifications.NotificationResponse): void {
        // Otherwise the next subscriber would receive the same tap.
        ExpoNotifications.clearLastNotificationResponse();
        listener((response.notification.request.content.data ?? {}) as Record<string, string>);
      }

      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}
