import type { ResourceName } from '@/types';

/** The list route of every synced resource except the boutique, which has none. */
export const RESOURCE_PATHS = {
  appointments: '/appointments',
  clients: '/clients',
  invites: '/invites',
  invoices: '/invoices',
  items: '/items',
  measurementSets: '/measurement-sets',
  members: '/members',
  notifications: '/notifications',
  orders: '/orders',
  payments: '/payments',
  purchases: '/purchases',
  tasks: '/tasks',
  vendors: '/vendors',
} as const satisfies Record<Exclude<ResourceName, 'boutiques'>, string>;

export type ListedResource = keyof typeof RESOURCE_PATHS;
