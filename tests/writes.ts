/** Builders of queued writes with valid defaults. */
import { randomUUID } from 'node:crypto';

import type { Write } from '@/types/writes';

export function buildClientWrite(name = 'Aditi Menon'): Write {
  return { resource: 'clients', action: 'create', recordId: randomUUID(), body: { name, phone: '+919820041127' } };
}

export function buildOrderWrite(clientId: string): Write {
  const lines = [{ kind: 'service', description: 'Stitching', qty: '1', unitPrice: '1000', gstRate: 5 } as const];
  const body = { clientId, garmentType: 'Blouse', deadline: '2099-01-14', lines };
  return { resource: 'orders', action: 'create', recordId: randomUUID(), body };
}

export function buildPaymentWrite(orderId: string, amount = '500.00'): Write {
  const body = { orderId, amount, method: 'cash', at: '2026-01-05' } as const;
  return { resource: 'payments', action: 'create', recordId: randomUUID(), body };
}
