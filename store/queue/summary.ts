/** Describes a write in the user's words, for the list of unsent changes. */
import { PAYMENT_METHODS, STAGES } from '@/constants/labels';
import type { Write, WriteOf } from '@/types/writes';
import { formatInstant } from '@/utils/dates';
import { formatQuantity, formatRupees } from '@/utils/numbers';
import { formatOrderNumber } from '@/utils/orders';
import { joinParts } from '@/utils/text';

import type { EntrySummary } from './entry';
import type { Tables } from '../records/tables';

const TITLES: { [Resource in Write['resource']]: Record<WriteOf<Resource>['action'], string> } = {
  appointments: { create: 'New appointment', update: 'Appointment changed', 'mark-reminded': 'Reminder marked sent' },
  clients: { create: 'New client', update: 'Client changed' },
  items: { create: 'New item', update: 'Item changed', adjust: 'Stock adjusted' },
  measurementSets: { create: 'New measurements', update: 'Measurements changed' },
  notifications: { read: 'Message read' },
  orders: {
    create: 'New order',
    update: 'Order changed',
    confirm: 'Order confirmed',
    deliver: 'Order delivered',
    cancel: 'Order cancelled',
    'add-sketch': 'Sketch added',
    'remove-sketch': 'Sketch removed',
  },
  payments: { create: 'Payment', void: 'Payment voided' },
  purchases: { create: 'New purchase', void: 'Purchase voided' },
  tasks: {
    update: 'Task changed',
    start: 'Task started',
    complete: 'Task done',
    skip: 'Stage skipped',
    reopen: 'Task reopened',
  },
  vendors: { create: 'New vendor', update: 'Vendor changed' },
};

export function summarizeWrite(write: Write, tables: Tables): EntrySummary {
  const detail = describeSubject(write, tables) ?? '';
  if (write.resource === 'payments' && write.action === 'create') {
    const { kind, amount, method } = write.body;
    const title = joinParts(
      `${kind === 'refund' ? 'Refund' : 'Payment'} of ${formatRupees(amount)}`,
      PAYMENT_METHODS[method].label,
    );
    return { title, detail };
  }
  const titles: Record<string, string> = TITLES[write.resource];
  return { title: titles[write.action] ?? '', detail };
}

function describeSubject(write: Write, tables: Tables): string | undefined {
  const getClientName = (clientId?: string) => tables.clients.entities[clientId ?? '']?.name;
  const describeOrder = (orderId?: string) => {
    const order = tables.orders.entities[orderId ?? ''];
    return order && joinParts(getClientName(order.clientId), order.garmentType, formatOrderNumber(order));
  };
  const { recordId } = write;

  switch (write.resource) {
    case 'appointments': {
      const appointment = { ...tables.appointments.entities[recordId], ...write.body };
      return joinParts(getClientName(appointment.clientId), appointment.start && formatInstant(appointment.start));
    }
    case 'clients':
    case 'vendors':
      return write.body.name ?? tables[write.resource].entities[recordId]?.name;
    case 'items': {
      const item = tables.items.entities[recordId];
      if (write.action !== 'adjust') return write.body.name ?? item?.name;
      return item && joinParts(item.name, formatQuantity(write.body.qty, item.unit));
    }
    case 'measurementSets': {
      const measurementSet = { ...tables.measurementSets.entities[recordId], ...write.body };
      return joinParts(getClientName(measurementSet.clientId), measurementSet.garmentType);
    }
    case 'notifications':
      return tables.notifications.entities[recordId]?.title;
    case 'orders':
      return write.action === 'create'
        ? joinParts(getClientName(write.body.clientId), write.body.garmentType)
        : describeOrder(recordId);
    case 'payments':
      return describeOrder(
        write.action === 'create' ? write.body.orderId : tables.payments.entities[recordId]?.orderId,
      );
    case 'purchases': {
      const purchase = write.action === 'create' ? write.body : tables.purchases.entities[recordId];
      return tables.vendors.entities[purchase?.vendorId ?? '']?.name;
    }
    case 'tasks': {
      const task = tables.tasks.entities[recordId];
      return task && joinParts(STAGES[task.stage].label, describeOrder(task.orderId));
    }
  }
}
