import { router } from 'expo-router';

import { useAppStore } from '@/hooks/useStore';
import { useEnqueueWrites } from '@/hooks/useWrites';
import { selectRecord } from '@/store/selectors/tables';

/** Returns a function that marks a message read and opens its order, or the inbox if it names none. */
export function useOpenNotification(): (notificationId: string | undefined, orderId: string | undefined) => void {
  const store = useAppStore();
  const enqueueWrites = useEnqueueWrites();
  return (notificationId, orderId) => {
    const notification = selectRecord(store.getState(), 'notifications', notificationId);
    if (notification?.readAt === null) {
      void enqueueWrites({ resource: 'notifications', action: 'read', recordId: notification.id });
    }
    router.navigate(orderId ? `/orders/${orderId}` : '/inbox');
  };
}
