import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { enqueueWrites } from '@/store/queue/submit';
import { createSignedInPhone } from '@/tests/createPhone';
import { buildClient, buildOrder, buildTask } from '@/tests/records';
import { renderApp, renderPhone } from '@/tests/renderApp';
import type { Schemas } from '@/types';
import type { DateRange } from '@/types/reports';

const SALES_ROUTE = 'GET /reports/sales';

function buildSalesReport(range: DateRange): Schemas['SalesReport'] {
  return {
    ...range,
    invoicedTotal: '1050.00',
    collectedTotal: '500.00',
    invoiceCount: 1,
    taxTotal: '50.00',
    interval: 'day',
    series: [
      { date: '2020-01-01', invoiced: '1050.00', collected: '0.00' },
      { date: '2020-01-02', invoiced: '0.00', collected: '500.00' },
    ],
    collectedByMethod: [{ method: 'upi', amount: '500.00' }],
  };
}

test('shows a saved copy of other dates only offline, and names its dates', async () => {
  const phone = await createSignedInPhone();
  const value = { view: 'sales', ...buildSalesReport({ from: '2020-01-01', to: '2020-01-02' }) };
  await phone.device.storages.responses.write({
    set: [['report/sales/thisMonth', JSON.stringify({ value, fetchedAtMs: 0 })]],
  });
  phone.api.setResponse(SALES_ROUTE, () => new Promise(() => undefined));

  await renderPhone(phone, '/reports');
  expect(screen.queryByLabelText('Invoiced: ₹1,050')).toBeNull();
  await act(async () => phone.device.setOnline(false));

  expect(screen.getByLabelText('Invoiced: ₹1,050')).toBeVisible();
  expect(screen.getByText(/^These are for 1 Jan to 2 Jan 2020\./)).toBeVisible();
  expect(screen.getByRole('radio', { name: 'This month' })).not.toBeChecked();
});

test('fetches the report after the queued writes have been answered', async () => {
  const client = buildClient();
  const order = buildOrder(client);
  const task = buildTask(order, 'finishing');
  const { api, store } = await renderApp('/', { records: { clients: [client], orders: [order], tasks: [task] } });
  let answerWrite = () => {};
  api.setResponse(
    `POST /tasks/${task.id}/complete`,
    () => new Promise((resolve) => (answerWrite = () => resolve({ data: {} }))),
  );
  api.setResponse(SALES_ROUTE, ({ params }) => ({ data: buildSalesReport(params as unknown as DateRange) }));
  await act(() => store.dispatch(enqueueWrites([{ resource: 'tasks', action: 'complete', recordId: task.id }])));

  await act(async () => router.navigate('/reports'));
  expect(api.requests.map(({ route }) => route)).not.toContain(SALES_ROUTE);
  await act(async () => answerWrite());

  expect(await screen.findByLabelText('Invoiced: ₹1,050')).toBeVisible();
});
