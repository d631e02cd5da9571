import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '@/hooks/useStore';
import { synchronize } from '@/store/sync/synchronize';

const POLL_INTERVAL_MS = 3000;

/** Pulls changes while the screen is focused and the app is in the foreground. */
export function useTaskPolling(): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      const pollTasks = () => {
        if (AppState.currentState !== 'background') void dispatch(synchronize('/tasks'));
      };
      pollTasks();
      const interval = setInterval(pollTasks, POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    }, [dispatch]),
  );
}
