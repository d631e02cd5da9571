import type { NotificationMessage } from '@/services/types';

import type { PushMessage } from '../FakePushSender';

export type RecordedShare =
  | { kind: 'pdf'; target: 'whatsapp' | 'shareSheet'; fileName: string; html: string }
  | { kind: 'file'; fileName: string; mimeType: string; text: string }
  | { kind: 'text'; message: string; hasImage: boolean };

/** The state of the simulated phone. A change takes effect on the next call. */
interface DevSwitches {
  isWhatsAppInstalled: boolean;
  /** Whether shares and URLs also open a tab. False under automation, so that tests contact no other host. */
  canOpenTabs: boolean;
}

/** The switches, and the calls that the stand-ins received since the page loaded. */
interface DevControls extends DevSwitches {
  shares: RecordedShare[];
  openedUrls: string[];
  notifications: NotificationMessage[];
  pushMessages: PushMessage[];
}

declare global {
  interface Window {
    taankaDev: DevControls;
    /** Initial switch values, if set before the page loads. */
    taankaDevSwitches?: Partial<DevSwitches>;
    /** Overrides the API's base URL, if set before the page loads. */
    taankaApiUrl?: string;
  }
}
