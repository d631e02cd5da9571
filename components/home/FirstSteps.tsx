import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { RowsCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useMembership } from '@/hooks/useMembership';
import { useAppSelector } from '@/hooks/useStore';
import { selectBoutique } from '@/store/selectors/membership';
import { selectAll } from '@/store/selectors/tables';
import type { RootState } from '@/store/types';
import type { Permission } from '@/types';
import type { IconName } from '@/types/icons';

interface Step {
  title: string;
  description: string;
  icon: IconName;
  href: Href;
  permission: Permission;
  selectIsDone(state: RootState): boolean;
}

const selectHasOrders = (state: RootState) => selectAll.orders(state).length > 0;

const STEPS: readonly Step[] = [
  {
    title: 'Add your first client',
    description: 'A name, a phone number and measurements',
    icon: 'person-add-outline',
    href: '/clients/new',
    permission: 'clients.write',
    selectIsDone: (state) => selectAll.clients(state).length > 0,
  },
  {
    title: 'Take your first order',
    description: 'With sketches, a deadline and an advance',
    icon: 'shirt-outline',
    href: '/orders/new',
    permission: 'orders.write',
    selectIsDone: selectHasOrders,
  },
  {
    title: 'Add your shop’s address',
    description: 'It is printed on every invoice',
    icon: 'storefront-outline',
    href: '/settings/boutique',
    permission: 'boutique.manage',
    selectIsDone: (state) => Boolean(selectBoutique(state)?.address),
  },
  {
    title: 'Invite your staff',
    description: 'Tailors see their tasks, never the prices',
    icon: 'people-outline',
    href: '/team',
    permission: 'team.manage',
    selectIsDone: (state) => selectAll.members(state).length + selectAll.invites(state).length > 1,
  },
];

/** The set-up steps that remain. They are suggested until the boutique has an order. */
export function FirstSteps(): ReactElement | null {
  const { member } = useMembership();
  const hasOrders = useAppSelector(selectHasOrders);
  const steps = useAppSelector(
    (state) => STEPS.filter((step) => member.permissions.includes(step.permission) && !step.selectIsDone(state)),
    shallowEqual,
  );
  if (hasOrders || steps.length === 0) return null;
  return (
    <>
      <SectionTitle title="First steps" />
      <RowsCard>
        {steps.map(({ title, description, icon, href }) => (
          <ListRow
            key={title}
            leading={<IconTile icon={icon} />}
            title={title}
            subtitle={description}
            subtitleLineCount={2}
            onPress={() => router.push(href)}
          />
        ))}
      </RowsCard>
    </>
  );
}
