import { screen, waitFor } from '@testing-library/react-native';

import { createPhone } from '@/tests/createPhone';
import { fillField, pressControl } from '@/tests/interactions';
import { buildMember } from '@/tests/records';
import { renderApp, renderPhone } from '@/tests/renderApp';
import { buildItem, buildPurchase, buildVendor } from '@/tests/stockRecords';
import { buildErrorResponse, type StubResponse } from '@/tests/stubApi';
import { getIndiaDate } from '@/utils/dates';

const item = buildItem();
const vendor = buildVendor();
const records = { items: [item], vendors: [vendor] };
const prefilledFormUrl = `/purchases/new?vendorId=${vendor.id}&itemId=${item.id}`;

describe('purchases list', () => {
  test('refuses a deep link from the front desk', async () => {
    await renderApp('/purchases', { member: buildMember('frontdesk') });

    expect(screen.getByText('Not part of your role')).toBeVisible();
  });

  test('omits void and older purchases from this month’s total', async () => {
    const date = getIndiaDate();
    const purchases = [
      buildPurchase(vendor, item, { date }),
      buildPurchase(vendor, item, { date, total: '500.00', voidedAt: '2026-01-05T11:00:00+05:30' }),
      buildPurchase(vendor, item, { date: '2020-01-05', total: '70.00' }),
    ];
    await renderApp('/purchases', { records: { ...records, purchases } });

    expect(screen.getByText('₹2,000 this month')).toBeVisible();
  });

  test('searches by bill number', async () => {
    const purchases = [
      buildPurchase(vendor, item, { billNumber: 'L-595' }),
      buildPurchase(vendor, item, { billNumber: 'L-610', total: '500.00' }),
    ];
    await renderApp('/purchases', { records: { ...records, purchases } });

    fillField('Search vendor, item or bill', '610');

    expect(screen.getByText('₹500')).toBeVisible();
    expect(screen.queryByText('₹2,000')).toBeNull();
  });
});

describe('purchase search with three pages on the server', () => {
  const lastPage = {
    data: { results: [buildPurchase(vendor, item, { billNumber: 'OLD-7', total: '70.00' })], next: null },
  };

  async function searchPurchases(query: string, lastPageResponse: StubResponse) {
    const phone = createPhone({ records });
    phone.api.setResponse('GET /purchases', ({ params }) => {
      const pageNumber = Number(params.cursor ?? 1);
      const next = `https://api.taanka.example/purchases?cursor=${pageNumber + 1}`;
      return pageNumber < 3 ? { data: { results: [buildPurchase(vendor, item)], next } } : lastPageResponse;
    });
    await phone.signIn();
    await renderPhone(phone, '/purchases');
    await screen.findByLabelText('Search vendor, item or bill');
    fillField('Search vendor, item or bill', query);
  }

  test('finds a match on the last page', async () => {
    await searchPurchases('old-7', lastPage);

    expect(screen.queryByText('No matches')).toBeNull();
    expect(await screen.findByText('₹70')).toBeVisible();
  });

  test('reports no matches after the last page', async () => {
    await searchPurchases('zzz', lastPage);

    expect(await screen.findByText('No matches')).toBeVisible();
  });

  test('reports a partial search when a page fails', async () => {
    await searchPurchases('old-7', buildErrorResponse(503, 'unavailable'));

    expect(await screen.findByText('Not in recent purchases')).toBeVisible();
  });
});

describe('purchase form', () => {
  test('requires a vendor and a line', async () => {
    await renderApp('/purchases/new', { records });

    await pressControl('button', 'Save purchase');

    expect(await screen.findByText('Choose a vendor.')).toBeVisible();
    expect(screen.getByText('Add at least one item.')).toBeVisible();
  });

  test('prefills the vendor, the item and its cost price at 0% GST', async () => {
    const { api } = await renderApp(prefilledFormUrl, { records });

    fillField('Quantity', '2.5');
    await pressControl('button', 'Save purchase · ₹1,400');

    expect(await screen.findByText('Purchase saved')).toBeOnTheScreen();
    const lines = [{ itemId: item.id, qty: '2.500', unitCost: '560.00', gstRate: 0 }];
    expect(api.listWrites()).toMatchObject([{ route: 'POST /purchases', body: { vendorId: vendor.id, lines } }]);
  });

  test('lets an accountant, who cannot edit items, give a new item its HSN code', async () => {
    const { api } = await renderApp('/purchases/new', { member: buildMember('accountant'), records });
    await pressControl('button', 'Add item');
    await pressControl('button', 'New item');

    fillField('Name', 'Organza');
    fillField('HSN code', '5407');
    await pressControl('button', 'Save item');

    await waitFor(() => expect(api.listWrites()).toMatchObject([{ route: 'POST /items', body: { hsnSac: '5407' } }]));
  });

  test('shows an invalid quantity under its field', async () => {
    await renderApp(prefilledFormUrl, { records });

    fillField('Quantity', '2,5');
    await pressControl('button', 'Save purchase');

    expect(await screen.findByText('Enter a quantity, like 2 or 2.5.')).toBeVisible();
  });

  test('refuses a total over the limit before queueing', async () => {
    const { api } = await renderApp(prefilledFormUrl, { records });

    fillField('Quantity', '2');
    fillField('Unit cost', '50,00,00,000');
    await pressControl('button', /^Save purchase/);

    expect(await screen.findByText('The total can’t be more than ₹99,99,99,999.99.')).toBeVisible();
    expect(api.listWrites()).toEqual([]);
  });

  test('warns about a bill number that the vendor already has', async () => {
    const purchases = [buildPurchase(vendor, item, { billNumber: 'L-595', date: '2020-01-05' })];
    await renderApp(prefilledFormUrl, { records: { ...records, purchases } });

    fillField('Bill number', ' l-595');

    expect(screen.getByText('Already entered for 5 Jan 2020.')).toBeVisible();
  });
});

test('a purchase whose stock is used cannot be voided', async () => {
  const usedItem = buildItem({ onHand: '4.000', available: '4.000' });
  const purchase = buildPurchase(vendor, usedItem);
  await renderApp(`/purchases/${purchase.id}`, { records: { ...records, items: [usedItem], purchases: [purchase] } });

  await pressControl('button', 'Void purchase');

  expect(screen.getByText('Can’t remove 10 m of Chanderi silk')).toBeVisible();
  expect(screen.queryByLabelText('Reason')).toBeNull();
});

describe('vendor', () => {
  test.each([
    ['Call', 'tel:+919822045510'],
    ['WhatsApp', 'https://wa.me/919822045510'],
  ])('%s opens %s', async (label, expectedUrl) => {
    const { device } = await renderApp(`/vendors/${vendor.id}`, { records });

    await pressControl('button', label);

    await waitFor(() => expect(device.sharing.openUrl).toHaveBeenCalledWith(expectedUrl));
  });

  test('clearing the phone number sends null', async () => {
    const { api } = await renderApp(`/vendors/${vendor.id}/edit`, { records });

    fillField('Phone', '');
    await pressControl('button', 'Save vendor');

    expect(await screen.findByText('Vendor saved')).toBeOnTheScreen();
    expect(api.listWrites()).toEqual([{ route: `PATCH /vendors/${vendor.id}`, body: { phone: null } }]);
  });
});
