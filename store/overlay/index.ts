/**
 * Shows queued writes as if the server had applied them. Nothing here is stored, so removing an entry from the queue
 * is the whole rollback.
 *
 * A failed create stays visible, without its effect on balances or stock. Any other failed write is not shown.
 */
import { createNextState } from '@reduxjs/toolkit';

import { applyAppointmentWrite } from './appointments';
import { applyClientWrite, applyMeasurementSetWrite } from './clients';
import type { OverlayContext } from './context';
import { applyItemWrite, applyPurchaseWrite, applyVendorWrite } from './inventory';
import { applyOrderWrite } from './orders';
import { applyPaymentWrite } from './payments';
import { applyTaskWrite } from './tasks';
import type { QueueEntry } from '../queue/entry';
import type { Tables } from '../records/tables';

/** A table that no entry touches keeps its identity, so selectors over it do not recompute. */
export function applyEntries(tables: Tables, entries: readonly QueueEntry[], memberId: string): Tables {
  return createNextState(tables, (draft) => {
    for (const entry of entries) {
      const isFailed = entry.status === 'failed';
      const isCached = entry.recordId in draft[entry.resource].entities;
      if (entry.action === 'create' ? isCached : isFailed) continue;
      applyEntry(entry, { tables: draft, memberId, createdAt: entry.createdAt, isFailed });
    }
  });
}

function applyEntry(entry: QueueEntry, context: OverlayContext): void {
  switch (entry.resource) {
    case 'appointments':
      return applyAppointmentWrite(entry, context);
    case 'clients':
      return applyClientWrite(entry, context);
    case 'items':
      return applyItemWrite(entry, context);
    case 'measurementSets':
      return applyMeasurementSetWrite(entry, context);
    case 'notifications': {
      const notification = context.tables.notifications.entities[entry.recordId];
      if (notification) notification.readAt ??= context.createdAt;
      return;
    }
    case 'orders':
      return applyOrderWrite(entry, context);
    case 'payments':
      return applyPaymentWrite(entry, context);
    case 'purchases':
      return applyPurchaseWrite(entry, context);
    case 'tasks':
      return applyTaskWrite(entry, context);
    case 'vendors':
      return applyVendorWrite(entry, context);
  }
}
