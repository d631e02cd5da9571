import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { InboxButton } from '@/components/notifications/InboxButton';
import { IconButton } from '@/components/ui/IconButton';
import { useToday } from '@/hooks/useClock';
import { useMembership, usePermission } from '@/hooks/useMembership';
import { formatDate } from '@/utils/dates';
import { hasPersonalTaskList } from '@/utils/tasks';

import { FirstSteps } from './FirstSteps';
import { HomeFigures } from './HomeFigures';
import { HomeHero } from './HomeHero';
import { HomeNotices } from './HomeNotices';
import { NextTasks, OrderPreview, TodayAppointments, UndecidedAdvances } from './HomeSections';
import { ModuleTiles } from './ModuleTiles';

export function HomeScreen(): ReactElement {
  const { member, boutique } = useMembership();
  const canReadAppointments = usePermission('appointments.read');
  const canDeliver = usePermission('orders.write');
  const canRecordPayments = usePermission('payments.record');
  const canRefund = usePermission('payments.refund');
  return (
    <Screen
      refresh
      title={boutique.name}
      subtitle={formatDate(useToday(), 'long')}
      actions={
        <>
          <IconButton icon="search-outline" label="Search" onPress={() => router.push('/search')} />
          <InboxButton />
        </>
      }
    >
      <HomeHero />
      <HomeNotices />
      <HomeFigures />
      <FirstSteps />
      {hasPersonalTaskList(member) && <NextTasks />}
      {canReadAppointments && <TodayAppointments />}
      <ModuleTiles />
      {canRefund && <UndecidedAdvances />}
      {canDeliver && <OrderPreview title="Ready, not collected" filter="ready" />}
      {canRecordPayments && !canDeliver && <OrderPreview title="Balances to collect" filter="unpaid" />}
    </Screen>
  );
}
