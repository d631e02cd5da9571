/** Builders of API records with valid defaults. */
import { randomUUID } from 'node:crypto';

import type { Boutique, Client, Member, Order, OrderLine, Payment, Permission, Role, Stage, Task } from '@/types';

export const CREATED_AT = '2026-01-05T10:00:00+05:30';

const OFFICE_PERMISSIONS: Permission[] = [
  'clients.read_names',
  'clients.read',
  'orders.read',
  'orders.read_drafts',
  'prices.read',
  'tasks.read',
  'inventory.read',
  'invoices.read',
  'invoices.issue',
  'payments.read',
  'payments.record',
];
const COUNTER_PERMISSIONS: Permission[] = ['appointments.read', 'appointments.write', 'clients.write', 'orders.write'];
const FINANCE_PERMISSIONS: Permission[] = [
  'inventory.read_cost',
  'inventory.add',
  'purchases.read',
  'purchases.write',
  'invoices.void',
  'payments.void',
  'payments.refund',
  'reports.read',
];
const MANAGER_PERMISSIONS: Permission[] = [
  ...OFFICE_PERMISSIONS,
  ...COUNTER_PERMISSIONS,
  ...FINANCE_PERMISSIONS,
  'clients.delete',
  'tasks.move',
  'tasks.assign',
  'inventory.write',
];

/** A copy of the table in server/core/roles.py. */
const PERMISSIONS_BY_ROLE: Record<Role, Permission[]> = {
  owner: [...MANAGER_PERMISSIONS, 'team.manage', 'boutique.manage'],
  manager: MANAGER_PERMISSIONS,
  frontdesk: [...OFFICE_PERMISSIONS, ...COUNTER_PERMISSIONS],
  accountant: [...OFFICE_PERMISSIONS, ...FINANCE_PERMISSIONS],
  tailor: ['appointments.read', 'clients.read_names', 'orders.read', 'tasks.read', 'tasks.move'],
};

export function buildIdentifiers() {
  return { id: randomUUID(), createdAt: CREATED_AT };
}

export function buildBoutique(fields: Partial<Boutique> = {}): Boutique {
  return {
    ...buildIdentifiers(),
    name: 'Saanjh Boutique',
    gstin: null,
    stateCode: '27',
    address: '',
    phone: null,
    upiId: null,
    invoicePrefix: 'SB',
    nextInvoiceNo: 1,
    pricesIncludeGst: false,
    reminderLeadHours: 24,
    reminderChannel: 'email',
    isInvoicingHeld: false,
    ...fields,
  };
}

export function buildMember(role: Role, fields: Partial<Member> = {}): Member {
  return {
    ...buildIdentifiers(),
    userId: randomUUID(),
    boutiqueId: randomUUID(),
    name: 'Meera Kapoor',
    email: `${role}@example.com`,
    role,
    active: true,
    permissions: PERMISSIONS_BY_ROLE[role],
    ...fields,
  };
}

export function buildClient(fields: Partial<Client> = {}): Client {
  return {
    ...buildIdentifiers(),
    name: 'Ananya Rao',
    phone: '+919845022314',
    email: null,
    stateCode: null,
    address: '',
    gstin: null,
    preferences: '',
    notes: '',
    ...fields,
  };
}

export function buildOrderLine(fields: Partial<OrderLine> = {}): OrderLine {
  return {
    kind: 'service',
    itemId: null,
    description: 'Blouse stitching',
    qty: '1.000',
    unit: 'pc',
    unitPrice: '1000.00',
    hsnSac: '998822',
    gstRate: 5,
    clientSupplied: false,
    ...fields,
  };
}

/** A confirmed order of 1,050 with nothing paid. */
export function buildOrder(client: Client, fields: Partial<Order> = {}): Order {
  return {
    ...buildIdentifiers(),
    number: 142,
    clientId: client.id,
    garmentType: 'Blouse',
    measurementSetId: null,
    designNotes: '',
    sketchUrls: [],
    deadline: '2099-01-14',
    status: 'confirmed',
    currentStage: 'sourcing',
    lines: [buildOrderLine()],
    discount: '0.00',
    pricesIncludeGst: false,
    total: '1050.00',
    paidTotal: '0.00',
    balance: '1050.00',
    invoiceId: null,
    advanceDecision: null,
    version: 1,
    trackingUrl: 'https://taanka.example/track/token',
    createdBy: randomUUID(),
    readyAt: null,
    deliveredAt: null,
    ...fields,
  };
}

export function buildTask(order: Order, stage: Stage, fields: Partial<Task> = {}): Task {
  return {
    ...buildIdentifiers(),
    orderId: order.id,
    stage,
    assigneeId: null,
    dueDate: order.deadline,
    status: 'todo',
    isSkipped: false,
    note: '',
    updatedAt: CREATED_AT,
    ...fields,
  };
}

export function buildPayment(order: Order, fields: Partial<Payment> = {}): Payment {
  return {
    ...buildIdentifiers(),
    orderId: order.id,
    invoiceId: null,
    kind: 'payment',
    amount: '500.00',
    method: 'cash',
    at: '2026-01-05',
    isAdvance: true,
    recordedBy: randomUUID(),
    voidedAt: null,
    voidedBy: null,
    voidReason: '',
    ...fields,
  };
}
