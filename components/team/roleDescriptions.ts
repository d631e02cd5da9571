import type { Role } from '@/types';

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  owner: 'Everything, including the team and settings',
  manager: 'Everything except the team and settings',
  frontdesk: 'Clients, bookings, orders and payments',
  tailor: 'Tasks, measurements and sketches. No prices',
  accountant: 'Invoices, payments, purchases and reports',
};
