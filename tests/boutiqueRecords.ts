/** A small boutique with a record of every kind, as its owner and its tailor receive it. */
import { randomUUID } from 'node:crypto';

import { STAGES } from '@/constants/labels';
import type { Schemas, Stage } from '@/types';
import type { Write } from '@/types/writes';
import { buildInstant, getIndiaDate, shiftDate } from '@/utils/dates';

import { buildAppointment } from './appointmentRecords';
import { buildInvoice } from './billingRecords';
import { buildMeasurementSet } from './measurementRecords';
import {
  buildBoutique,
  buildClient,
  buildIdentifiers,
  buildMember,
  buildOrder,
  buildOrderLine,
  buildPayment,
  buildTask,
} from './records';
import { buildItem, buildPurchase, buildVendor } from './stockRecords';

function pickFields<Row extends object>(record: Row, ...keys: (keyof Row)[]): Row {
  return Object.fromEntries(keys.map((key) => [key, record[key]])) as Row;
}

const today = getIndiaDate();
const boutique = buildBoutique();
const owner = buildMember('owner');
const tailor = buildMember('tailor', { name: 'Imran Shaikh' });
const client = buildClient({ email: 'ananya@example.com', notes: 'Prefers evening trials' });
const measurementSet = buildMeasurementSet(client);
const item = buildItem({ lowStockAt: '12.000' });
const vendor = buildVendor();
const purchase = buildPurchase(vendor, item, { date: today, createdBy: owner.id });
const orderId = randomUUID();
const order = buildOrder(client, {
  id: orderId,
  status: 'in_production',
  currentStage: 'cutting',
  deadline: shiftDate(today, 3),
  measurementSetId: measurementSet.id,
  designNotes: 'Boat neck',
  sketchUrls: [`/orders/${orderId}/sketches/${randomUUID()}`],
  lines: [buildOrderLine(), buildOrderLine({ kind: 'item', description: 'Her silk', clientSupplied: true })],
  paidTotal: '500.00',
  balance: '550.00',
  createdBy: owner.id,
});
const invoicedOrder = buildOrder(client, {
  number: 141,
  status: 'ready',
  currentStage: null,
  deadline: shiftDate(today, -1),
  invoiceId: randomUUID(),
});
const invoice = buildInvoice(client, invoicedOrder, { id: invoicedOrder.invoiceId as string, issuedBy: owner.id });
const tasks = (Object.keys(STAGES) as Stage[]).map((stage) =>
  buildTask(order, stage, { assigneeId: tailor.id, dueDate: today, status: stage === 'sourcing' ? 'done' : 'todo' }),
);
const appointment = buildAppointment('11:00', {
  start: buildInstant(today, '11:00'),
  clientId: client.id,
  orderId,
  staffId: tailor.id,
});
const message = { senderId: owner.id, title: 'Blouse #142', body: 'Cut it today', data: { orderId }, readAt: null };

const sharedRecords = {
  measurementSets: [measurementSet],
  notifications: [{ ...buildIdentifiers(), ...message }],
  tasks,
} satisfies Schemas['SyncRecords'];

/** The id of one record for each list route. */
export const RECORD_IDS: Record<string, string> = {
  appointments: appointment.id,
  clients: client.id,
  inventory: item.id,
  invoices: invoice.id,
  measurements: measurementSet.id,
  orders: orderId,
  purchases: purchase.id,
  team: tailor.id,
  vendors: vendor.id,
};

export const OWNER_PHONE = {
  member: owner,
  boutique,
  records: {
    ...sharedRecords,
    appointments: [appointment],
    clients: [client],
    invoices: [invoice],
    items: [item],
    members: [tailor],
    orders: [order, invoicedOrder],
    payments: [buildPayment(order, { at: today, recordedBy: owner.id })],
    purchases: [purchase],
    vendors: [vendor],
  },
};

/** The fields are the `tailor_fields` of the server's serializers. */
export const TAILOR_PHONE = {
  member: tailor,
  boutique: pickFields(boutique, 'id', 'createdAt', 'name', 'stateCode', 'reminderLeadHours', 'reminderChannel'),
  records: {
    ...sharedRecords,
    appointments: [
      pickFields(
        appointment,
        'id',
        'createdAt',
        'clientId',
        'orderId',
        'type',
        'start',
        'durationMin',
        'staffId',
        'status',
      ),
    ],
    clients: [pickFields(client, 'id', 'createdAt', 'name')],
    members: [owner],
    orders: [
      {
        ...pickFields(order, 'id', 'createdAt', 'createdBy', 'number', 'clientId', 'garmentType', 'measurementSetId'),
        ...pickFields(
          order,
          'designNotes',
          'sketchUrls',
          'deadline',
          'status',
          'currentStage',
          'readyAt',
          'deliveredAt',
        ),
        lines: order.lines.map((line) => pickFields(line, 'kind', 'description', 'qty', 'unit', 'clientSupplied')),
      },
    ],
  },
};

export const PURCHASE_WRITE: Write = {
  resource: 'purchases',
  action: 'create',
  recordId: purchase.id,
  body: pickFields(purchase, 'vendorId', 'date', 'lines'),
};

export const SALES_REPORT: Schemas['SalesReport'] = {
  from: today,
  to: today,
  invoicedTotal: '1050.00',
  collectedTotal: '500.00',
  invoiceCount: 1,
  taxTotal: '50.00',
  interval: 'day',
  series: [{ date: today, invoiced: '1050.00', collected: '500.00' }],
  collectedByMethod: [],
};
