import type { ApiClient } from './apiClient';
import type { PushSender } from './types';

/** Delivers through the in-app inbox: the recipient's phone receives the message with its next sync. */
export function createInboxPushSender(apiClient: ApiClient): PushSender {
  return {
    async send(userId, title, body, data) {
      await apiClient.post('/notifications', { body: { userId, title, body, data } });
    },
  };
}
