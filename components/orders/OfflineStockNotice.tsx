import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';

/** Explains a button that is disabled because reserving stock needs a connection. */
export function OfflineStockNotice(): ReactElement {
  return <Notice tone="warning" icon="cloud-offline-outline" message="Connect to issue invoice or reserve stock" />;
}
