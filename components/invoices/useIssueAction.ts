import { useIsOnline } from '@/hooks/useSync';
import type { IconName } from '@/types/icons';

/** Returns the props that every issue-invoice button shares. The server assigns the number, so it needs a connection. */
export function useIssueAction(label = 'Issue invoice'): { label: string; icon?: IconName; disabled: boolean } {
  return useIsOnline()
    ? { label, icon: 'receipt-outline', disabled: false }
    : { label: 'Connect to issue invoice', disabled: true };
}
