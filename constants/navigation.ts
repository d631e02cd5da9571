import type { Role } from '@/types';
import type { IconName } from '@/types/icons';

/** The routes of app/(app)/(tabs). One that is not among a role's tabs opens with a back button. */
export const TABS = {
  index: { label: 'Home', icon: 'home-outline', activeIcon: 'home' },
  calendar: { label: 'Calendar', icon: 'calendar-outline', activeIcon: 'calendar' },
  orders: { label: 'Orders', icon: 'shirt-outline', activeIcon: 'shirt' },
  clients: { label: 'Clients', icon: 'people-outline', activeIcon: 'people' },
  invoices: { label: 'Invoices', icon: 'receipt-outline', activeIcon: 'receipt' },
  reports: { label: 'Reports', icon: 'bar-chart-outline', activeIcon: 'bar-chart' },
  tasks: { label: 'Tasks', icon: 'cut-outline', activeIcon: 'cut' },
  more: { label: 'More', icon: 'grid-outline', activeIcon: 'grid' },
} as const satisfies Record<string, { label: string; icon: IconName; activeIcon: IconName }>;

export type TabName = keyof typeof TABS;

const COUNTER_TABS: readonly TabName[] = ['index', 'calendar', 'orders', 'clients', 'more'];

export const TABS_BY_ROLE: Record<Role, readonly TabName[]> = {
  owner: COUNTER_TABS,
  manager: COUNTER_TABS,
  frontdesk: COUNTER_TABS,
  accountant: ['index', 'invoices', 'orders', 'reports', 'more'],
  tailor: ['index', 'tasks', 'calendar', 'more'],
};
