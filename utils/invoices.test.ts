import { buildClient, buildOrder, buildOrderLine } from '@/tests/records';
import type { Order, StateCode } from '@/types';

import { describeInvoiceLine, isUpiRequestCurrent, listBreakdownRows, previewInvoice } from './invoices';

function listPreviewRows(fields: Partial<Order>, sellerState: StateCode = '27', placeOfSupply = sellerState) {
  const figures = previewInvoice(buildOrder(buildClient(), fields), sellerState, placeOfSupply);
  return [...listBreakdownRows(figures).map(({ label, value }) => `${label} ${value}`), figures.total];
}

describe('invoice preview', () => {
  const lines = [buildOrderLine({ unitPrice: '101.00' })];

  test('splits the tax into CGST and SGST within the state', () => {
    expect(listPreviewRows({ lines })).toEqual([
      'Taxable value ₹101.00',
      'CGST 2.5% ₹2.53',
      'SGST 2.5% ₹2.53',
      'Round off −₹0.06',
      '106.00',
    ]);
  });

  test('charges IGST for another state', () => {
    expect(listPreviewRows({ lines }, '27', '29')).toEqual([
      'Taxable value ₹101.00',
      'IGST 5% ₹5.05',
      'Round off −₹0.05',
      '106.00',
    ]);
  });

  test('labels the state tax UTGST in Chandigarh', () => {
    expect(listPreviewRows({}, '04')).toContain('UTGST 2.5% ₹25.00');
  });

  test('takes the tax out of a discounted inclusive price', () => {
    const fields = { lines: [buildOrderLine({ unitPrice: '1700.00' })], discount: '200.00', pricesIncludeGst: true };

    expect(listPreviewRows(fields)).toEqual([
      'Subtotal ₹1,700.00',
      'Discount −₹200.00',
      'Taxable value ₹1,428.57',
      'CGST 2.5% ₹35.71',
      'SGST 2.5% ₹35.71',
      'Round off +₹0.01',
      '1500.00',
    ]);
  });

  test('lists the tax per rate in ascending order, without the 0% rate', () => {
    const mixedLines = ([12, 0, 5, 12] as const).map((gstRate) => buildOrderLine({ gstRate }));

    expect(listPreviewRows({ lines: mixedLines }, '27', '29')).toEqual([
      'Taxable value ₹4,000.00',
      'IGST 5% ₹50.00',
      'IGST 12% ₹240.00',
      '4290.00',
    ]);
  });

  test('has only a total when no tax is charged', () => {
    expect(listPreviewRows({ lines: [buildOrderLine({ gstRate: 0 })] })).toEqual(['1000.00']);
  });

  test('omits client-supplied lines', () => {
    const order = buildOrder(buildClient(), {
      lines: [buildOrderLine({ description: 'Her silk', clientSupplied: true }), buildOrderLine()],
    });

    expect(previewInvoice(order, '27', '27').lines).toMatchObject([
      { description: 'Blouse stitching', taxable: '1000.00' },
    ]);
  });
});

describe('describeInvoiceLine', () => {
  const line = { description: 'Silk', qty: '2.500', unitPrice: '850.00', gstRate: 12, taxable: '2125.00' } as const;

  test.each([
    ['5007', 'm', true, 'HSN 5007 · 2.5 m × ₹850 · GST 12%'],
    ['998822', 'pc', false, 'SAC 998822 · 2.5 × ₹850'],
    ['', 'pc', false, '2.5 × ₹850'],
  ] as const)('formats hsnSac=%p, unit=%p, showRate=%p', (hsnSac, unit, showRate, expected) => {
    expect(describeInvoiceLine({ ...line, hsnSac, unit }, { showRate })).toBe(expected);
  });
});

describe('isUpiRequestCurrent', () => {
  const request = { upiId: 'saanjh@bank', uri: 'upi://pay?pa=saanjh@bank&pn=Saanjh&am=550.00&cu=INR' };

  test.each([
    ['saanjh@bank', '550', true],
    ['saanjh@bank', '50.00', false],
    ['other@bank', '550.00', false],
  ])('for upiId=%p and amount=%p returns %p', (upiId, amount, expected) => {
    expect(isUpiRequestCurrent(request, upiId, amount)).toBe(expected);
  });
});
