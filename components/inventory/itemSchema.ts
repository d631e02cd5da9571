import { Big } from 'big.js';
import { z } from 'zod';

import type { GstRate, Item } from '@/types';
import { buildAmountSchema, buildNameSchema, buildQuantitySchema, hsnSacSchema } from '@/utils/fieldSchemas';
import { formatDecimal } from '@/utils/numbers';

export const itemSchema = z.object({
  name: buildNameSchema('Enter the item’s name.'),
  category: z.custom<Item['category']>(),
  unit: z.custom<Item['unit']>(),
  openingQty: buildQuantitySchema('optional'),
  lowStockAt: buildQuantitySchema('optional'),
  sellPrice: buildAmountSchema('optional'),
  costPrice: buildAmountSchema('optional'),
  hsnSac: hsnSacSchema,
  gstRate: z.custom<GstRate>(),
});

export type ItemFormInput = z.input<typeof itemSchema>;

/** Returns the input text of a decimal, which is empty for zero. */
export function formatOptionalDecimal(value: string | undefined): string {
  return value && new Big(value).gt(0) ? formatDecimal(value) : '';
}

export function buildItemFormInput(item: Partial<Item>, openingQty?: string): ItemFormInput {
  return {
    name: item.name ?? '',
    category: item.category ?? 'fabric',
    unit: item.unit ?? 'm',
    openingQty: formatOptionalDecimal(openingQty),
    lowStockAt: formatOptionalDecimal(item.lowStockAt),
    sellPrice: formatOptionalDecimal(item.sellPrice),
    costPrice: formatOptionalDecimal(item.costPrice),
    hsnSac: item.hsnSac ?? '',
    gstRate: item.gstRate ?? 0,
  };
}
