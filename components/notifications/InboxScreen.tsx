import type { ReactElement } from 'react';

import { ListScreen } from '@/components/layout/ListScreen';
import { OrderThumbnail } from '@/components/sketches/OrderThumbnail';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { MessageState } from '@/components/ui/MessageState';
import { useRecord } from '@/hooks/useRecord';
import { useAppSelector } from '@/hooks/useStore';
import { useEnqueueWrites } from '@/hooks/useWrites';
import { selectNotifications, selectUnreadNotifications } from '@/store/selectors/notifications';
import type { Notification } from '@/types';
import type { Write } from '@/types/writes';
import { formatInstant } from '@/utils/dates';

import { useOpenNotification } from './useOpenNotification';

function MessageRow({ message }: { message: Notification }): ReactElement {
  const openNotification = useOpenNotification();
  const order = useRecord('orders', message.data.orderId);
  return (
    <ListRow
      leading={order ? <OrderThumbnail order={order} size={44} /> : <IconTile icon="chatbubble-outline" size={44} />}
      title={message.title}
      subtitle={`${message.body}\n${formatInstant(message.createdAt)}`}
      subtitleLineCount={6}
      trailing={message.readAt === null ? <Badge label="New" tone="brand" /> : undefined}
      onPress={() => openNotification(message.id, message.data.orderId)}
    />
  );
}

export function InboxScreen(): ReactElement {
  const enqueueWrites = useEnqueueWrites();
  const messages = useAppSelector(selectNotifications);
  const unreadMessages = useAppSelector(selectUnreadNotifications);
  const hasUnread = unreadMessages.length > 0;
  const markAllRead = () =>
    void enqueueWrites(
      ...unreadMessages.map(({ id }): Write => ({ resource: 'notifications', action: 'read', recordId: id })),
    );

  return (
    <ListScreen
      title="Inbox"
      subtitle={hasUnread ? `${unreadMessages.length} unread` : 'Nothing unread'}
      actions={hasUnread && <IconButton icon="checkmark-done-outline" label="Mark all as read" onPress={markAllRead} />}
      layout="rows"
      rows={messages}
      renderRow={(message) => <MessageRow message={message} />}
      empty={
        <MessageState
          icon="notifications-outline"
          title="No messages yet"
          message="When someone shares an order with you, it appears here."
        />
      }
    />
  );
}
