import type { WriteOf } from '@/types/writes';

import { insertRecord, type OverlayContext, patchRecord } from './context';

export function applyAppointmentWrite(write: WriteOf<'appointments'>, { tables, createdAt }: OverlayContext): void {
  const id = write.recordId;
  switch (write.action) {
    case 'create': {
      const defaults = { orderId: null, notes: '', reminderSentAt: null, isReminderRejected: false };
      return insertRecord(tables.appointments, { ...defaults, ...write.body, id, createdAt, status: 'scheduled' });
    }
    case 'update':
      return patchRecord(tables.appointments, id, write.body);
    case 'mark-reminded':
      return patchRecord(tables.appointments, id, { reminderSentAt: createdAt });
  }
}
