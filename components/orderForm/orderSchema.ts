import { Big } from 'big.js';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { FIELD_ERROR_MESSAGES } from '@/constants/errorMessages';
import { MAX_AMOUNT, MAX_LINE_COUNT, MAX_NAME_LENGTH } from '@/constants/limits';
import type { Boutique, Order, Payment } from '@/types';
import type { Failure } from '@/types/failure';
import { buildAmountSchema, buildNameSchema, notesSchema } from '@/utils/fieldSchemas';
import { formatDecimal, formatRupees } from '@/utils/numbers';
import { buildServiceLine, type EditedLine } from '@/utils/orderLines';
import { formatOrderNumber } from '@/utils/orders';
import { pickOrderFields, pickPricingFields, type PricingFields } from '@/utils/orderWrites';
import type { Sketch } from '@/utils/sketches';
import { calculateTotals } from '@/utils/totals';

const orderFieldsSchema = z.object({
  clientId: z.string().min(1, 'Choose a client.'),
  garmentType: buildNameSchema('Choose a garment, or type its name.'),
  measurementSetId: z.string().nullable(),
  designNotes: notesSchema,
  addedSketches: z.array(z.custom<Sketch>()),
  removedSketchIds: z.array(z.string()),
  deadline: z.string().min(1, 'Choose a deadline.'),
  lines: z.array(z.custom<EditedLine>()).max(MAX_LINE_COUNT, `An order can have up to ${MAX_LINE_COUNT} lines.`),
  discount: buildAmountSchema('optional'),
  pricesIncludeGst: z.boolean(),
  advance: buildAmountSchema('optional'),
  advanceMethod: z.custom<Payment['method']>(),
});

export type OrderFormInput = z.input<typeof orderFieldsSchema>;
export type OrderFormValues = z.output<typeof orderFieldsSchema>;
export type OrderForm = UseFormReturn<OrderFormInput, unknown, OrderFormValues>;

interface OrderRules {
  today: string;
  /** A deadline that has passed is accepted while it is unchanged. */
  savedDeadline: string | undefined;
  paidTotal: string;
  isInterstate(clientId: string): boolean;
}

export function buildOrderSchema(rules: OrderRules): typeof orderFieldsSchema {
  return orderFieldsSchema.superRefine((values, context) => {
    const reject = (field: keyof OrderFormValues, message: string | undefined) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const { deadline, discount, advance } = values;
    const { subtotal, total } = calculateTotals(values.lines, {
      ...values,
      isInterstate: rules.isInterstate(values.clientId),
    });
    const balance = total.minus(rules.paidTotal);

    if (deadline && deadline < rules.today && deadline !== rules.savedDeadline) {
      reject('deadline', FIELD_ERROR_MESSAGES.deadline_in_past);
    }
    if (total.gt(MAX_AMOUNT)) reject('lines', FIELD_ERROR_MESSAGES.total_too_large);
    if (subtotal.lt(discount)) reject('discount', `That’s more than the order’s value of ${formatRupees(subtotal)}.`);
    if (new Big(advance).gt(0) && balance.lt(advance)) {
      reject(
        'advance',
        balance.gt(0) ? `That’s more than the ${formatRupees(balance)} due.` : 'Nothing is due on this order.',
      );
    }
  });
}

export function buildEmptyInput(boutique: Boutique): OrderFormInput {
  return {
    clientId: '',
    garmentType: '',
    measurementSetId: null,
    designNotes: '',
    addedSketches: [],
    removedSketchIds: [],
    deadline: '',
    lines: [],
    discount: '',
    pricesIncludeGst: boutique.pricesIncludeGst ?? false,
    advance: '',
    advanceMethod: 'cash',
  };
}

export function buildPricingInput(order: Order): PricingFields {
  const { discount, ...fields } = pickPricingFields(order);
  return { ...fields, discount: new Big(discount).eq(0) ? '' : formatDecimal(discount) };
}

export function buildEditInput(order: Order): Partial<OrderFormInput> {
  return { ...pickOrderFields(order), ...buildPricingInput(order) };
}

/** Clears the references that `failure` reports as missing, which the form could neither show nor save. */
export function buildCorrectionInput(failure: Failure | undefined): Partial<OrderFormInput> {
  const isMissing = (field: string) => failure?.fields?.[field]?.some(({ code }) => code === 'does_not_exist');
  if (isMissing('clientId')) return { clientId: '', measurementSetId: null };
  return isMissing('measurementSetId') ? { measurementSetId: null } : {};
}

export function buildRepeatInput(order: Order): Partial<OrderFormInput> {
  const { deadline: _deadline, ...input } = buildEditInput(order);
  return input;
}

const ALTERATION = 'Alteration';

/** The one line has the price of the boutique's last alteration, if `suggestions` has one. */
export function buildAlterationInput(
  order: Order,
  boutique: Boutique,
  suggestions: readonly EditedLine[],
): Partial<OrderFormInput> {
  const garmentType = /alteration/i.test(order.garmentType) ? order.garmentType : `${order.garmentType} alteration`;
  return {
    clientId: order.clientId,
    garmentType: garmentType.slice(0, MAX_NAME_LENGTH),
    measurementSetId: order.measurementSetId,
    designNotes: `Alteration of order ${formatOrderNumber(order) ?? order.garmentType}. `,
    lines: [suggestions.find((line) => line.description === ALTERATION) ?? buildServiceLine(boutique, ALTERATION)],
  };
}

/** Sets fields as if the user had entered them. */
export function applyInput(form: OrderForm, input: Partial<OrderFormInput>): void {
  const options = { shouldDirty: true, shouldValidate: true };
  for (const [name, value] of Object.entries(input)) form.setValue(name as keyof OrderFormInput, value, options);
}
