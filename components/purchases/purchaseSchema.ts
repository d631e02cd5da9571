import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { formatOptionalDecimal } from '@/components/inventory/itemSchema';
import { FIELD_ERROR_MESSAGES } from '@/constants/errorMessages';
import { MAX_AMOUNT } from '@/constants/limits';
import type { GstRate, Item, Purchase } from '@/types';
import { buildAmountSchema, buildQuantitySchema, optionalNameSchema } from '@/utils/fieldSchemas';
import { formatDecimal } from '@/utils/numbers';
import { calculatePurchaseTotals } from '@/utils/purchases';

const lineSchema = z.object({
  itemId: z.string(),
  qty: buildQuantitySchema('positive'),
  unitCost: buildAmountSchema('required'),
  gstRate: z.custom<GstRate>(),
});

export const purchaseSchema = z.object({
  vendorId: z.string().min(1, 'Choose a vendor.'),
  date: z.string(),
  billNumber: optionalNameSchema,
  lines: z
    .array(lineSchema)
    .min(1, 'Add at least one item.')
    .refine((lines) => calculatePurchaseTotals(lines).total.lte(MAX_AMOUNT), {
      error: FIELD_ERROR_MESSAGES.total_too_large,
      when: ({ issues }) => issues.length === 0,
    }),
});

export type PurchaseFormInput = z.input<typeof purchaseSchema>;
export type PurchaseLineInput = z.input<typeof lineSchema>;
export type PurchaseFormControl = Control<PurchaseFormInput, unknown, z.output<typeof purchaseSchema>>;

/** The unit cost starts at the item's cost price, which the server sets from its latest purchase. */
export function buildLineInput(item: Item): PurchaseLineInput {
  return { itemId: item.id, qty: '', unitCost: formatOptionalDecimal(item.costPrice), gstRate: 0 };
}

export function buildPurchaseFormInput({ vendorId, date, billNumber, lines }: Purchase): PurchaseFormInput {
  return {
    vendorId,
    date,
    billNumber,
    lines: lines.map((line) => ({ ...line, qty: formatDecimal(line.qty), unitCost: formatDecimal(line.unitCost) })),
  };
}

/** Totals the typed lines, omitting those that are incomplete or invalid. */
export function calculateInputTotals(lines: readonly PurchaseLineInput[]): ReturnType<typeof calculatePurchaseTotals> {
  return calculatePurchaseTotals(lines.flatMap((line) => lineSchema.safeParse(line).data ?? []));
}
