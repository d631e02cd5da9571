import { Tabs } from 'expo-router/js-tabs';
import { type ReactElement, useMemo } from 'react';

import { OrphanedEntriesPage } from '@/components/auth/OrphanedEntriesPage';
import { useDeviceNotifications } from '@/components/notifications/useDeviceNotifications';
import { FirstSyncPage } from '@/components/sync/FirstSyncPage';
import { MembershipContext } from '@/hooks/useMembership';
import { useAppSelector } from '@/hooks/useStore';
import { selectBoutique, selectMember } from '@/store/selectors/membership';

import { StackNavigator } from './StackNavigator';
import { TabBar } from './TabBar';

/** The screens of a signed-in member. They open once the cache holds the membership. */
export function MemberNavigator(): ReactElement {
  const member = useAppSelector(selectMember);
  const boutique = useAppSelector(selectBoutique);
  const membership = useMemo(() => member && boutique && { member, boutique }, [member, boutique]);
  const orphanedEntries = useAppSelector((state) => state.queue.orphanedEntries);
  useDeviceNotifications(membership?.member.id);
  if (orphanedEntries.length > 0) return <OrphanedEntriesPage entries={orphanedEntries} />;
  if (!membership) return <FirstSyncPage />;
  return (
    <MembershipContext value={membership}>
      <StackNavigator />
    </MembershipContext>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs backBehavior="history" tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />
  );
}
