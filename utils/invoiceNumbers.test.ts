import { previewInvoiceNumber, suggestInvoicePrefix } from './invoiceNumbers';

test.each([
  ['Saanjh Boutique', 'SB'],
  ['  rani’s silk house ', 'RSH'],
  ['Élan & Co.', 'EC'],
  ['Saanjh', 'SAA'],
  ['The House of Silk and Zari', 'THOS'],
  ['सांझ बुटीक', 'INV'],
  [' ', ''],
])('suggestInvoicePrefix(%j) is %j', (name, expected) => {
  expect(suggestInvoicePrefix(name)).toBe(expected);
});

test.each([
  [7, '2027-03-31', 'SB/26-27/0007'],
  [7, '2027-04-01', 'SB/27-28/0007'],
  [12345, '2099-12-31', 'SB/99-00/12345'],
])('previewInvoiceNumber of sequence %d on %s is %s', (sequence, date, expected) => {
  expect(previewInvoiceNumber('SB', sequence, date)).toBe(expected);
});
