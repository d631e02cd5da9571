import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/contexts/ServicesContext';
import { restoreSession } from '@/store/session/lifecycle';
import { clockTicked, connectivityChanged, selectIsOnline } from '@/store/sync/slice';
import { synchronize } from '@/store/sync/synchronize';

import { useAppDispatch, useAppSelector } from './useStore';

const SYNC_INTERVAL_MS = 30_000;

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

/** Restores the session, then keeps the cache current for as long as the app is in the foreground. */
export function useBackgroundSync(): void {
  const dispatch = useAppDispatch();
  const { connectivity } = useDevice();

  useEffect(() => {
    const synchronizeIfActive = () => {
      if (AppState.currentState === 'background') return;
      dispatch(clockTicked(Date.now()));
      void dispatch(synchronize());
    };
    void dispatch(restoreSession());
    const unsubscribe = connectivity.subscribe((isConnected) => dispatch(connectivityChanged(isConnected)));
    const appStateSubscription = AppState.addEventListener('change', synchronizeIfActive);
    const interval = setInterval(synchronizeIfActive, SYNC_INTERVAL_MS);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      clearInterval(interval);
    };
  }, [dispatch, connectivity]);
}

/** Pull-to-refresh: synchronizes, and also runs `refetch` for a screen that shows unsynced data. */
export function usePullToRefresh(refetch?: () => Promise<unknown>): { refreshing: boolean; onRefresh(): void } {
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void Promise.all([dispatch(synchronize()), refetch?.()]).finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
