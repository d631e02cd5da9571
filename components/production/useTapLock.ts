import { useEffect, useState } from 'react';

const LOCK_DURATION_MS = 500;

export interface TapLock {
  isLocked: boolean;
  acquire(): void;
}

/**
 * Returns a short lock for the cards of one list to share. A status change moves another button or card under the
 * finger, which the second half of a double tap would otherwise press.
 */
export function useTapLock(): TapLock {
  const [isLocked, setIsLocked] = useState(false);
  useEffect(() => {
    if (!isLocked) return undefined;
    const timeout = setTimeout(() => setIsLocked(false), LOCK_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isLocked]);
  return { isLocked, acquire: () => setIsLocked(true) };
}
