import { randomUUID } from 'node:crypto';

import type { Client, Invoice, Order } from '@/types';

import { buildClient, buildIdentifiers, buildOrder, CREATED_AT } from './records';

/** An unpaid invoice of 1,000 plus 5% GST within Maharashtra. */
export function buildInvoice(client: Client, order: Order, fields: Partial<Invoice> = {}): Invoice {
  const tax = { taxable: '1000.00', cgst: '25.00', sgst: '25.00', igst: '0.00' };
  const line = { description: 'Blouse stitching', hsnSac: '998822', qty: '1.000', unitPrice: '1000.00' };
  return {
    ...buildIdentifiers(),
    ...tax,
    number: 'SB/25-26/0087',
    orderId: order.id,
    clientId: client.id,
    issuedAt: CREATED_AT,
    issuedBy: randomUUID(),
    placeOfSupplyState: '27',
    seller: { name: 'Saanjh Boutique', address: '', phone: null, gstin: null, stateCode: '27' },
    buyer: { name: client.name, address: '', phone: client.phone ?? null, gstin: null, stateCode: null },
    lines: [{ ...line, unit: 'pc', gstRate: 5, taxable: '1000.00' }],
    taxes: [{ ...tax, gstRate: 5 }],
    discount: '0.00',
    pricesIncludeGst: false,
    roundOff: '0.00',
    total: '1050.00',
    balance: '1050.00',
    status: 'unpaid',
    voidedAt: null,
    voidedBy: null,
    voidReason: '',
    ...fields,
  };
}

/** Returns a client, her order and its live invoice of 1,050, of which 500 is paid. */
export function buildPartPaidSale() {
  const client = buildClient();
  const order = buildOrder(client, { invoiceId: randomUUID(), paidTotal: '500.00', balance: '550.00' });
  const invoice = buildInvoice(client, order, { id: order.invoiceId as string, balance: '550.00', status: 'partial' });
  return { client, order, invoice, records: { clients: [client], orders: [order], invoices: [invoice] } };
}
