import { useEffect, useState } from 'react';

import { selectToday } from '@/store/selectors/tables';

import { useAppSelector } from './useStore';

const TICK_INTERVAL_MS = 30_000;

/** Returns today's date in India. */
export function useToday(): string {
  return useAppSelector(selectToday);
}

/** Returns the current epoch milliseconds, updated twice a minute. */
export function useNowMs(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return nowMs;
}
