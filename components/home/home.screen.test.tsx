import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl } from '@/tests/interactions';
import { buildBoutique, buildClient, buildMember, buildOrder, buildTask } from '@/tests/records';
import { renderApp } from '@/tests/renderApp';

const client = buildClient();
const order = buildOrder(client);
const records = { clients: [client], orders: [order] };

const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });

describe('Home', () => {
  test('shows zero figures and the first steps to a new boutique', async () => {
    await renderApp('/');

    for (const name of ['Overdue orders: 0', 'Tasks due today: 0', 'Unpaid balance: ₹0', 'Low on stock: 0']) {
      expect(queryButton(name)).toBeVisible();
    }
    expect(screen.getByText('Add your first client')).toBeVisible();
  });

  test('counts late orders and sums the balances of billable ones', async () => {
    const orders = [order, buildOrder(client, { deadline: '2020-01-01' }), buildOrder(client, { status: 'draft' })];
    await renderApp('/', { records: { ...records, orders } });

    expect(queryButton('Overdue orders: 1')).toBeVisible();
    expect(queryButton('Unpaid balance: ₹2,100')).toBeVisible();
    expect(screen.queryByText('First steps')).toBeNull();
  });

  test('lets a tailor finish a task in one tap and shows no money', async () => {
    const member = buildMember('tailor');
    const task = buildTask(order, 'cutting', { assigneeId: member.id });
    const { api } = await renderApp('/', { member, records: { ...records, tasks: [task] } });
    expect(screen.queryByText(/₹/)).toBeNull();
    expect(queryButton('Reports')).toBeNull();

    await pressControl('button', 'Mark done');

    await waitFor(() => expect(api.listWrites()).toEqual([{ route: `POST /tasks/${task.id}/complete`, body: {} }]));
  });

  test.each([
    ['owner', 1],
    ['manager', 0],
  ] as const)('shows the %s %d notices of held invoicing', async (role, expectedCount) => {
    await renderApp('/', { member: buildMember(role), boutique: buildBoutique({ isInvoicingHeld: true }) });

    expect(screen.queryAllByText('Invoicing is on hold')).toHaveLength(expectedCount);
  });

  test.each([
    ['manager', 1],
    ['frontdesk', 0],
  ] as const)('shows the %s %d undecided advances', async (role, expectedCount) => {
    const orders = [buildOrder(client, { status: 'cancelled', paidTotal: '500.00', advanceDecision: 'pending' })];
    await renderApp('/', { member: buildMember(role), records: { ...records, orders } });

    expect(screen.queryAllByText('₹500 to settle')).toHaveLength(expectedCount);
  });

  test('omits the undecided advance of a deleted client', async () => {
    const orders = [buildOrder(client, { status: 'cancelled', paidTotal: '500.00', advanceDecision: 'pending' })];
    await renderApp('/', { records: { orders } });

    expect(screen.queryByText('₹500 to settle')).toBeNull();
  });

  test.each([
    ['accountant', 1],
    ['manager', 0],
    ['tailor', 0],
  ] as const)('shows the %s %d lists of balances to collect', async (role, expectedCount) => {
    await renderApp('/', { member: buildMember(role), records });

    expect(screen.queryAllByText('Balances to collect')).toHaveLength(expectedCount);
  });
});

describe('search', () => {
  test('fetches an order that is older than the cache by its number', async () => {
    const { api } = await renderApp('/search', { records });
    const oldOrder = buildOrder(client, { number: 7, garmentType: 'Wedding sherwani', status: 'delivered' });
    api.setResponse('GET /orders', ({ params }) => ({
      data: { results: params.number === 7 ? [oldOrder] : [], next: null },
    }));

    fillField('Client, order or invoice', '7');

    expect(await screen.findByText('Wedding sherwani')).toBeVisible();
  });

  test('lists the order with exactly that number first', async () => {
    const orders = [order, buildOrder(client, { number: 14, garmentType: 'Kurti' })];
    await renderApp('/search', { records: { ...records, orders } });

    fillField('Client, order or invoice', '# 14');

    expect(screen.getAllByText(/^(Kurti|Blouse)$/).map((text) => text.props.children)).toEqual(['Kurti', 'Blouse']);
  });
});
