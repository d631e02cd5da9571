import type { Href } from 'expo-router';

import type { Tone } from '@/theme/tokens';
import type { Permission } from '@/types';
import type { IconName } from '@/types/icons';

export interface Module {
  label: string;
  description: string;
  icon: IconName;
  tone: Tone;
  href: Href;
  permission: Permission;
}

/** The tiles of Home and the rows of More. A member sees those whose permission their role has. */
export const MODULES: readonly Module[] = [
  {
    label: 'Appointments',
    description: 'Fittings, trials and deliveries',
    icon: 'calendar-outline',
    tone: 'brand',
    href: '/calendar',
    permission: 'appointments.read',
  },
  {
    label: 'Orders',
    description: 'Every garment and its deadline',
    icon: 'shirt-outline',
    tone: 'info',
    href: '/orders',
    permission: 'orders.read',
  },
  {
    label: 'Invoices',
    description: 'GST bills and payments',
    icon: 'receipt-outline',
    tone: 'success',
    href: '/invoices',
    permission: 'invoices.read',
  },
  {
    label: 'Inventory',
    description: 'Fabric, trims and readymades',
    icon: 'layers-outline',
    tone: 'warning',
    href: '/inventory',
    permission: 'inventory.read',
  },
  {
    label: 'Production',
    description: 'Who is making what',
    icon: 'cut-outline',
    tone: 'teal',
    href: '/production',
    permission: 'tasks.read',
  },
  {
    label: 'Purchases',
    description: 'Stock you have bought',
    icon: 'bag-handle-outline',
    tone: 'brand',
    href: '/purchases',
    permission: 'purchases.read',
  },
  {
    label: 'Clients',
    description: 'Contacts and measurements',
    icon: 'people-outline',
    tone: 'info',
    href: '/clients',
    permission: 'clients.read',
  },
  {
    label: 'Team',
    description: 'Members, roles and invites',
    icon: 'id-card-outline',
    tone: 'teal',
    href: '/team',
    permission: 'team.manage',
  },
  {
    label: 'Reports',
    description: 'Sales, dues and costs',
    icon: 'bar-chart-outline',
    tone: 'success',
    href: '/reports',
    permission: 'reports.read',
  },
];
