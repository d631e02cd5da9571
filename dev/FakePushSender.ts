import type { NotificationMessage, PushSender } from '@/services/types';

export interface PushMessage extends NotificationMessage {
  userId: string;
}

/** Records messages in memory instead of delivering them. */
export class FakePushSender implements PushSender {
  readonly messages: PushMessage[] = [];

  async send(userId: string, title: string, body: string, data: Record<string, string>): Promise<void> {
    this.messages.push({ userId, title, body, data });
  }
}
