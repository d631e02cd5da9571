import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** Screens draw their own headers. */
export function StackNavigator(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
