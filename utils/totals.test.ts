import totalsCases from '@/cases/totals.json';

import { calculateTotals } from './totals';

test.each(totalsCases)('calculateTotals: $name', ({ lines, expected, ...options }) => {
  const totals = calculateTotals(lines, options);

  expect({
    lineTaxables: totals.lineTaxables.map((value) => value.toFixed(2)),
    taxable: totals.taxable.toFixed(2),
    cgst: totals.cgst.toFixed(2),
    igst: totals.igst.toFixed(2),
    roundOff: totals.roundOff.toFixed(2),
    total: totals.total.toFixed(2),
  }).toMatchObject(expected);
});
