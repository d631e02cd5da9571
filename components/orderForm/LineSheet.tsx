import { zodResolver } from '@hookform/resolvers/zod';
import { Big } from 'big.js';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormSwitchField } from '@/components/forms/ChoiceFields';
import { FormGstRateField } from '@/components/forms/FormGstRateField';
import { FormSheet } from '@/components/forms/FormScreen';
import { FormAmountField, FormQuantityField, FormTextField } from '@/components/forms/TextFields';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { TextButton } from '@/components/ui/TextButton';
import type { GstRate } from '@/types';
import { buildAmountSchema, buildNameSchema, buildQuantitySchema, hsnSacSchema } from '@/utils/fieldSchemas';
import { UNIT_NAMES } from '@/utils/inventory';
import { formatDecimal, formatQuantity, parseDecimal } from '@/utils/numbers';
import { type EditedLine, normalizeLine } from '@/utils/orderLines';
import { filterByQuery } from '@/utils/search';

import { SuggestionChips } from './SuggestionChips';

const lineSchema = z.object({
  description: buildNameSchema('Say what this is for.'),
  qty: buildQuantitySchema('positive'),
  unitPrice: buildAmountSchema('optional'),
  gstRate: z.custom<GstRate>(),
  hsnSac: hsnSacSchema,
  clientSupplied: z.boolean(),
});

function buildLineInput(line: EditedLine): z.input<typeof lineSchema> {
  const { description, qty, unitPrice, gstRate, hsnSac, clientSupplied } = line;
  const priceText = new Big(unitPrice).eq(0) ? '' : formatDecimal(unitPrice);
  return { description, qty: formatDecimal(qty), unitPrice: priceText, gstRate, hsnSac, clientSupplied };
}

function describeAvailability(
  availableQty: Big,
  qtyText: string,
  unit: EditedLine['unit'],
): { hint?: string; warning?: string } {
  const available = `${formatQuantity(availableQty, unit)} available`;
  const missingQty = parseDecimal(qtyText)?.minus(availableQty);
  return missingQty?.gt(0)
    ? { warning: `${formatQuantity(missingQty, unit)} short, ${available}` }
    : { hint: available };
}

interface LineSheetProps {
  line: EditedLine;
  isNew: boolean;
  /** For a delivered order, whose lines keep everything but their price, rate and code. */
  isPriceCorrection: boolean;
  /** The stock that the order's other lines leave for this one. */
  availableQty: Big | undefined;
  suggestions: readonly EditedLine[];
  onSave(line: EditedLine): void;
  onRemove(): void;
  onClose(): void;
}

export function LineSheet({
  line,
  isNew,
  isPriceCorrection,
  availableQty,
  suggestions,
  onSave,
  onRemove,
  onClose,
}: LineSheetProps): ReactElement {
  const form = useForm({ resolver: zodResolver(lineSchema), defaultValues: buildLineInput(line) });
  const { control } = form;
  const [description, qty, hsnSac, clientSupplied] = useWatch({
    control,
    name: ['description', 'qty', 'hsnSac', 'clientSupplied'],
  });
  const [isCodeOpen, setIsCodeOpen] = useState(isPriceCorrection);
  const { errors } = form.formState;
  // An invalid price or code stays visible on a client-supplied line, because it still blocks saving.
  const showsPricing = !clientSupplied || Boolean(errors.unitPrice ?? errors.hsnSac);
  const isService = line.kind === 'service';
  const codeName = isService ? 'SAC' : 'HSN';
  const submit = form.handleSubmit((values) => onSave(normalizeLine({ ...line, ...values })));

  return (
    <FormSheet
      control={control}
      title={isService && !isPriceCorrection ? (isNew ? 'Add a service' : 'Edit service') : line.description}
      onClose={onClose}
      footer={
        <Row gap="sm">
          {!isNew && !isPriceCorrection && <Button fill label="Remove" variant="dangerTinted" onPress={onRemove} />}
          <Button fill label={isNew ? 'Add to order' : 'Done'} onPress={() => submit()} />
        </Row>
      }
    >
      {isService && !isPriceCorrection && (
        <FormTextField
          control={control}
          name="description"
          label="Service"
          placeholder="Stitching, embroidery, fall and pico"
        />
      )}
      {isService && isNew && (
        <SuggestionChips
          suggestions={filterByQuery(suggestions, description, (suggestion) => suggestion.description).filter(
            (suggestion) => suggestion.description !== description,
          )}
          onSelect={(suggestion) => form.reset({ ...buildLineInput(suggestion), qty }, { keepDefaultValues: true })}
        />
      )}
      <Row>
        {!isPriceCorrection && (
          <FormQuantityField
            fill
            control={control}
            name="qty"
            label="Quantity"
            suffix={isService ? undefined : line.unit}
            {...(availableQty && !clientSupplied && describeAvailability(availableQty, qty, line.unit))}
          />
        )}
        {showsPricing && (
          <FormAmountField
            fill
            control={control}
            name="unitPrice"
            label="Price"
            placeholder="0"
            hint={isService ? 'For one' : `For one ${UNIT_NAMES[line.unit]}`}
          />
        )}
      </Row>
      {showsPricing && (
        <>
          <FormGstRateField control={control} name="gstRate" />
          {isCodeOpen ? (
            <FormTextField control={control} name="hsnSac" label={`${codeName} code`} inputMode="numeric" />
          ) : (
            <TextButton
              icon={hsnSac ? 'create-outline' : 'add'}
              label={hsnSac ? `${codeName} ${hsnSac}` : `Add ${codeName} code`}
              onPress={() => setIsCodeOpen(true)}
            />
          )}
        </>
      )}
      {line.itemId !== null && !isPriceCorrection && (
        <FormSwitchField
          control={control}
          name="clientSupplied"
          label="Client-supplied"
          description="Takes no stock and isn’t charged"
        />
      )}
    </FormSheet>
  );
}
