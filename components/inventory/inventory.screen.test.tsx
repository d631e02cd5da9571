import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressControl } from '@/tests/interactions';
import { buildMember } from '@/tests/records';
import { renderApp } from '@/tests/renderApp';
import { buildItem, buildStockMove } from '@/tests/stockRecords';
import { buildErrorResponse } from '@/tests/stubApi';

const silk = buildItem();
const border = buildItem({ name: 'Zari border', category: 'trim', reserved: '9.000', available: '1.000' });
const records = { items: [silk, border] };

describe('inventory list', () => {
  test('applies the low-stock filter from the link', async () => {
    await renderApp('/inventory?filter=low', { records });

    expect(screen.getByText('10 m on hand · 9 m reserved')).toBeVisible();
    expect(screen.queryByText('Chanderi silk')).toBeNull();
  });

  test('filters by category', async () => {
    await renderApp('/inventory', { records });

    await pressControl('radio', 'Fabric');

    expect(screen.getByText('Chanderi silk')).toBeVisible();
    expect(screen.queryByText('Zari border')).toBeNull();
  });

  test('combines the search with the filter', async () => {
    await renderApp('/inventory?filter=low', { records });

    fillField('Search items', 'silk');

    expect(screen.getByText('No matches')).toBeVisible();
  });
});

describe('roles', () => {
  test('the front desk sees no cost price and no action', async () => {
    await renderApp(`/inventory/${silk.id}`, { records, member: buildMember('frontdesk') });

    expect(screen.getByText('₹850 a metre')).toBeVisible();
    expect(screen.queryByText('Cost price')).toBeNull();
    expect(screen.queryByRole('button', { name: /Edit item|Adjust stock|New purchase/ })).toBeNull();
  });

  test('an accountant can add an item', async () => {
    await renderApp('/inventory', { records, member: buildMember('accountant') });

    await pressControl('button', 'Add item');

    expect(await screen.findByLabelText('Opening stock')).toBeVisible();
  });

  test('an accountant cannot open the edit form', async () => {
    await renderApp(`/inventory/${silk.id}/edit`, { records, member: buildMember('accountant') });

    expect(screen.getByText('Not part of your role')).toBeVisible();
  });
});

describe('item form', () => {
  test('creates an item with its opening stock', async () => {
    const { api } = await renderApp('/inventory/new');

    fillField('Name', 'Latkan');
    await pressControl('radio', 'Pieces');
    fillField('Opening stock', '24');
    fillField('Selling price', '₹ 1,250');
    await pressControl('button', 'Save item');

    expect(await screen.findByText('Item saved')).toBeOnTheScreen();
    expect(api.listWrites()).toMatchObject([
      {
        route: 'POST /items',
        body: { name: 'Latkan', unit: 'pc', openingQty: '24.000', sellPrice: '1250.00', gstRate: 0 },
      },
    ]);
  });

  test('sends only the changed fields of an edit', async () => {
    const { api } = await renderApp(`/inventory/${silk.id}/edit`, { records });

    fillField('Low-stock level', '3.5');
    await pressControl('button', 'Save item');

    expect(await screen.findByText('Item saved')).toBeOnTheScreen();
    expect(api.listWrites()).toEqual([{ route: `PATCH /items/${silk.id}`, body: { lowStockAt: '3.500' } }]);
  });

  test('warns about a duplicate name', async () => {
    await renderApp('/inventory/new', { records });

    fillField('Name', ' chanderi  SILK');

    expect(screen.getByText('You already have an item with this name.')).toBeVisible();
  });
});

describe('stock adjustment', () => {
  test('requires a reason', async () => {
    const { api } = await renderApp(`/inventory/${silk.id}`, { records });

    await pressControl('button', 'Adjust stock');
    fillField('Quantity', '2');
    await pressControl('button', 'Add to stock');

    expect(await screen.findByText('Give a reason.')).toBeVisible();
    expect(api.listWrites()).toEqual([]);
  });

  test('names the orders from the server’s 409 and keeps the input', async () => {
    const { api } = await renderApp(`/inventory/${silk.id}`, { records });
    api.setResponse(`POST /items/${silk.id}/adjust`, buildErrorResponse(409, 'stock_shortfall', { orderNumbers: [7] }));

    await pressControl('button', 'Adjust stock');
    await pressControl('radio', 'Remove');
    fillField('Quantity', '2');
    fillField('Reason', 'Stained');
    await pressControl('button', 'Remove from stock');

    expect(await screen.findByText('There isn’t enough stock for that. See #7.')).toBeVisible();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Stained');
  });
});

test('the stock history appends the next page', async () => {
  const { api } = await renderApp('/inventory', { records });
  api.setResponse('GET /stock-moves', ({ params }) => ({
    data: params.cursor
      ? { results: [buildStockMove(silk, { note: 'Opening stock' })], next: null }
      : {
          results: [buildStockMove(silk, { note: 'Recounted' })],
          next: 'https://api.taanka.example/stock-moves?cursor=2',
        },
  }));

  fireEvent.press(screen.getByText('Chanderi silk'));
  fireEvent.press(await screen.findByRole('button', { name: 'Show older' }));

  expect(await screen.findByText(/Opening stock/)).toBeVisible();
  expect(screen.getByText(/Recounted/)).toBeVisible();
});
