import { useEffect, useState } from 'react';

const SPINNER_DELAY_MS = 1000;

/** Returns true once `isActive` has been true for a second, which is when a spinner may appear. */
export function useDelayedFlag(isActive: boolean): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isActive) return undefined;
    const timeout = setTimeout(() => setHasElapsed(true), SPINNER_DELAY_MS);
    return () => {
      clearTimeout(timeout);
      setHasElapsed(false);
    };
  }, [isActive]);
  return isActive && hasElapsed;
}
