import { buildClient, buildMember, buildOrder } from '@/tests/records';

import { listNextSteps } from './orderSteps';

test.each([
  ['owner', { status: 'draft' }, ['edit', 'confirm']],
  ['owner', { status: 'in_production' }, ['shareWithTailor', 'issueInvoice']],
  ['owner', { status: 'in_production', invoiceId: 'invoice-1' }, ['shareWithTailor', 'deliver']],
  ['owner', { status: 'cancelled' }, []],
  ['frontdesk', { status: 'ready' }, ['issueInvoice', 'deliver']],
  ['frontdesk', { status: 'delivered' }, ['repeat', 'issueInvoice']],
  ['accountant', { status: 'draft' }, []],
  ['accountant', { status: 'ready' }, ['issueInvoice']],
  ['tailor', { status: 'ready' }, ['jobCard']],
] as const)('the next steps of the %s on an order with %j are %j', (role, fields, expectedSteps) => {
  expect(listNextSteps(buildOrder(buildClient(), fields), buildMember(role).permissions)).toEqual(expectedSteps);
});
