import { Big } from 'big.js';
import { z } from 'zod';

import { FIELD_ERROR_MESSAGES } from '@/constants/errorMessages';
import { MAX_QUANTITY } from '@/constants/limits';
import type { Item, Schemas } from '@/types';
import { buildQuantitySchema, notesSchema } from '@/utils/fieldSchemas';
import { formatDecimal, formatQuantity } from '@/utils/numbers';

const changeSchema = z.object({ direction: z.enum(['add', 'remove']), qty: buildQuantitySchema('positive') });
const fieldsSchema = changeSchema.extend({ note: notesSchema.min(1, 'Give a reason.') });

export type AdjustmentFormInput = z.input<typeof fieldsSchema>;

function toSignedQuantity({ direction, qty }: z.output<typeof changeSchema>): Big {
  return new Big(qty).times(direction === 'add' ? 1 : -1);
}

/** Returns the signed change to onHand, or null while the typed quantity is invalid. */
export function parseStockChange(input: z.input<typeof changeSchema>): Big | null {
  const { data } = changeSchema.safeParse(input);
  return data ? toSignedQuantity(data) : null;
}

/** Outputs the request body. It refuses a change that makes available negative or onHand exceed MAX_QUANTITY. */
export function buildAdjustmentSchema(item: Item): z.ZodType<Schemas['ItemAdjustment'], AdjustmentFormInput> {
  return fieldsSchema
    .transform((fields) => ({ qty: toSignedQuantity(fields).toFixed(3), note: fields.note }))
    .refine(({ qty }) => new Big(item.available).plus(qty).gte(0), {
      path: ['qty'],
      error: `You can remove up to ${formatQuantity(item.available, item.unit)}.`,
    })
    .refine(({ qty }) => new Big(item.onHand).plus(qty).lte(MAX_QUANTITY), {
      path: ['qty'],
      error: FIELD_ERROR_MESSAGES.stock_limit_exceeded,
    });
}

export function buildAdjustmentFormInput(adjustment: Schemas['ItemAdjustment'] | undefined): AdjustmentFormInput {
  if (!adjustment) return { direction: 'add', qty: '', note: '' };
  const change = new Big(adjustment.qty);
  return { direction: change.lt(0) ? 'remove' : 'add', qty: formatDecimal(change.abs()), note: adjustment.note };
}
