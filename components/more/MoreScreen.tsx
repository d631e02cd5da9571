import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { MemberCard } from '@/components/team/MemberCard';
import { RowsCard } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { type Module, MODULES } from '@/constants/modules';
import { useMembership, usePermission } from '@/hooks/useMembership';
import { useAppSelector } from '@/hooks/useStore';
import { selectUnreadNotifications } from '@/store/selectors/notifications';
import { selectFailedEntries, selectUnsentEntries } from '@/store/selectors/queue';

import { MenuRow } from './MenuRow';

const VENDORS_MODULE: Module = {
  label: 'Vendors',
  description: 'Who you buy from',
  icon: 'storefront-outline',
  tone: 'warning',
  href: '/vendors',
  permission: 'purchases.read',
};

function describeQueue(unsentCount: number, failedCount: number): string {
  if (failedCount > 0) return `${failedCount} to fix or discard`;
  return unsentCount > 0 ? 'Waiting to sync' : 'Everything has synced';
}

export function MoreScreen(): ReactElement {
  const { member, boutique } = useMembership();
  const canManageBoutique = usePermission('boutique.manage');
  const unsentCount = useAppSelector(selectUnsentEntries).length;
  const failedCount = useAppSelector(selectFailedEntries).length;
  const unreadCount = useAppSelector(selectUnreadNotifications).length;
  const modules = [...MODULES, VENDORS_MODULE].filter(({ permission }) => member.permissions.includes(permission));

  return (
    <Screen refresh title="More" subtitle={boutique.name}>
      <MemberCard member={member} />
      <RowsCard>
        <MenuRow
          icon="notifications-outline"
          tone="info"
          label="Inbox"
          description="Orders shared with you"
          badge={unreadCount > 0 && { label: `${unreadCount} new`, tone: 'brand' }}
          onPress={() => router.push('/inbox')}
        />
        <MenuRow
          icon={unsentCount > 0 ? 'cloud-upload-outline' : 'cloud-done-outline'}
          tone={unsentCount > 0 ? 'warning' : 'success'}
          label="Unsent changes"
          description={describeQueue(unsentCount, failedCount)}
          badge={unsentCount > 0 && { label: String(unsentCount), tone: failedCount > 0 ? 'danger' : 'warning' }}
          onPress={() => router.push('/unsent')}
        />
        <MenuRow
          icon="settings-outline"
          tone="neutral"
          label="Settings"
          description={canManageBoutique ? 'Boutique, invoicing and your account' : 'Theme, password and sign out'}
          badge={canManageBoutique && boutique.isInvoicingHeld && { label: 'Invoicing paused', tone: 'warning' }}
          onPress={() => router.push('/settings')}
        />
      </RowsCard>
      <SectionTitle title="Your boutique" />
      <RowsCard>
        {modules.map(({ label, description, icon, tone, href }) => (
          <MenuRow key={label} {...{ label, description, icon, tone }} onPress={() => router.navigate(href)} />
        ))}
      </RowsCard>
    </Screen>
  );
}
