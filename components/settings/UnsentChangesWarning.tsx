import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/hooks/useStore';
import { selectUnsentEntries } from '@/store/selectors/queue';
import { formatCount } from '@/utils/numbers';

/** For a deletion, which also erases the write queue. */
export function UnsentChangesWarning(): ReactElement | null {
  const unsentCount = useAppSelector(selectUnsentEntries).length;
  if (unsentCount === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`${formatCount(unsentCount, 'unsent change')} on this phone`}
      message="Anything that hasn’t reached the server is erased too."
    />
  );
}
