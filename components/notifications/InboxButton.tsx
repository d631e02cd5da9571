import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useAppSelector } from '@/hooks/useStore';
import { selectUnreadNotifications } from '@/store/selectors/notifications';

export function InboxButton(): ReactElement {
  const unreadCount = useAppSelector((state) => selectUnreadNotifications(state).length);
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
      hasDot={unreadCount > 0}
      onPress={() => router.push('/inbox')}
    />
  );
}
