import { router, useRoute } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type TabName, TABS_BY_ROLE } from '@/constants/navigation';
import { MembershipContext } from '@/hooks/useMembership';

/** A screen opened by a deep link has no history, so it falls back to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Whether the screen is one of the member's tabs, which have the tab bar below them and no back button. */
export function useIsTabRoot(): boolean {
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  const role = use(MembershipContext)?.member.role;
  const { name } = useRoute();
  return isInTabs && role !== undefined && TABS_BY_ROLE[role].includes(name as TabName);
}

/** The space that the screen must leave for the home indicator. The tab bar leaves it for a tab. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsTabRoot() ? 0 : bottom;
}
