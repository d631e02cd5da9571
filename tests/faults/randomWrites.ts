import { randomUUID } from 'node:crypto';

import type { Tables } from '@/store/records/tables';
import type { Schemas } from '@/types';
import type { Write } from '@/types/writes';
import { buildInstant, getIndiaDate, shiftDate } from '@/utils/dates';

import { buildClientWrite, buildOrderWrite, buildPaymentWrite } from '../writes';
import type { Random } from './random';

export interface ServerState {
  tables: Tables;
  stockMoves: Schemas['StockMove'][];
}

export interface TrackedWrite {
  write: Write;
  /** How many times the server has applied the write. */
  countEffects(server: ServerState): number;
}

export const WRITE_KINDS = [
  'appointments/create',
  'clients/create',
  'items/adjust',
  'items/create',
  'measurementSets/create',
  'measurementSets/update',
  'orders/create',
  'payments/create',
];

function trackCreate(write: Write): TrackedWrite {
  return { write, countEffects: ({ tables }) => Number(write.recordId in tables[write.resource].entities) };
}

/** Returns a write over `tables`. The server refuses those that overlap a booking or exceed a balance or the stock. */
export function buildRandomWrite(tables: Tables, memberId: string, random: Random): TrackedWrite {
  const recordId = randomUUID();
  const clientId = random.pick(tables.clients.ids);
  const orderId = random.pick(tables.orders.ids);
  const itemId = random.pick(tables.items.ids.slice(0, 3));
  const measurementSetId = random.pick(tables.measurementSets.ids);

  const candidates: (TrackedWrite | '' | undefined)[] = [
    trackCreate(buildClientWrite()),
    trackCreate({
      resource: 'items',
      action: 'create',
      recordId,
      body: { name: 'Silk', category: 'fabric', unit: 'm' },
    }),
    clientId && trackCreate(buildOrderWrite(clientId)),
    clientId &&
      trackCreate({
        resource: 'measurementSets',
        action: 'create',
        recordId,
        body: { clientId, unit: 'in', values: {} },
      }),
    clientId && trackCreate(buildAppointmentWrite(clientId, memberId, random)),
    orderId && trackCreate(buildPaymentWrite(orderId, '600.00')),
    itemId && {
      write: {
        resource: 'items',
        action: 'adjust',
        recordId: itemId,
        body: { qty: random.pick(['3', '-2']) ?? '', note: recordId },
      },
      countEffects: ({ stockMoves }) => stockMoves.filter((move) => move.note === recordId).length,
    },
    measurementSetId && {
      write: {
        resource: 'measurementSets',
        action: 'update',
        recordId: measurementSetId,
        body: { values: { [recordId]: 10 } },
      },
      countEffects: (server) =>
        Number(server.tables.measurementSets.entities[measurementSetId]?.values[recordId] === 10),
    },
  ];
  return random.pick(candidates.filter((candidate) => !!candidate))!;
}

function buildAppointmentWrite(clientId: string, staffId: string, random: Random): Write {
  const start = buildInstant(shiftDate(getIndiaDate(), 3 + random.nextInteger(3)), `${10 + random.nextInteger(8)}:00`);
  const body = { clientId, staffId, start, type: 'trial', durationMin: 60 } as const;
  return { resource: 'appointments', action: 'create', recordId: randomUUID(), body };
}
