import { useEffect, useEffectEvent, useState } from 'react';

import { useDevice } from '@/contexts/ServicesContext';
import { useAppSelector } from '@/hooks/useStore';
import type { DeviceServices } from '@/services/types';
import { selectNotifications } from '@/store/selectors/notifications';
import type { Notification } from '@/types';
import { createMutex } from '@/utils/mutex';

import { useOpenNotification } from './useOpenNotification';

/** The stored ids are those of the inbox at the previous call. The member's first call on a phone only stores them. */
async function presentNewMessages(
  { storages, notifications }: DeviceServices,
  memberId: string,
  messages: readonly Notification[],
): Promise<void> {
  const storageKey = `syncedMessageIds/${memberId}`;
  const storedJson = await storages.preferences.read(storageKey);
  const currentJson = JSON.stringify(messages.map(({ id }) => id));
  if (currentJson === storedJson) return;
  await storages.preferences.write({ set: [[storageKey, currentJson]] });
  if (storedJson === null) return;

  const knownIds = new Set<string>(JSON.parse(storedJson));
  const newMessages = messages.filter(({ id, readAt }) => readAt === null && !knownIds.has(id));
  // The system prompt appears with the first message, when the user can see what it is for.
  if (newMessages.length === 0 || !(await notifications.requestPermission())) return;
  for (const { id, title, body, data } of newMessages.reverse()) {
    await notifications.present({ title, body, data: { ...data, notificationId: id } });
  }
}

/** Presents each newly synced unread message once, and handles taps on them. It is idle without a `memberId`. */
export function useDeviceNotifications(memberId: string | undefined): void {
  const device = useDevice();
  const messages = useAppSelector(selectNotifications);
  const openNotification = useOpenNotification();
  const [runExclusively] = useState(createMutex);

  useEffect(() => {
    if (!memberId) return;
    runExclusively(() => presentNewMessages(device, memberId, messages)).catch(device.crashReporter.captureError);
  }, [device, memberId, messages, runExclusively]);

  const handleTap = useEffectEvent((data: Record<string, string>) =>
    openNotification(data.notificationId, data.orderId),
  );
  useEffect(
    () => (memberId ? device.notifications.subscribeToTaps((data) => handleTap(data)) : undefined),
    [device, memberId],
  );
}
