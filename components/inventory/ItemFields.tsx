import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormSegmentedField } from '@/components/forms/ChoiceFields';
import { FormGstRateField } from '@/components/forms/FormGstRateField';
import { FormAmountField, FormQuantityField, FormTextField } from '@/components/forms/TextFields';
import { Row } from '@/components/ui/Flex';
import { ITEM_CATEGORIES, listOptions } from '@/constants/labels';
import { useAppSelector } from '@/hooks/useStore';
import { selectMatchingItems } from '@/store/selectors/inventory';
import { UNIT_NAMES } from '@/utils/inventory';
import { findDuplicateName } from '@/utils/search';

import type { ItemFormControl } from './useItemForm';

const CATEGORY_OPTIONS = listOptions(ITEM_CATEGORIES);
const UNIT_OPTIONS = listOptions({ m: { label: 'Metres' }, pc: { label: 'Pieces' } });

interface ItemFieldsProps {
  control: ItemFormControl;
}

export function ItemIdentityFields({
  control,
  itemId,
  isUnitLocked,
}: ItemFieldsProps & { itemId: string; isUnitLocked?: boolean }): ReactElement {
  const name = useWatch({ control, name: 'name' });
  const duplicate = useAppSelector((state) =>
    findDuplicateName(selectMatchingItems(state, name), { id: itemId, name }),
  );
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Chanderi silk, ivory"
        warning={duplicate && 'You already have an item with this name.'}
      />
      <FormSegmentedField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      {!isUnitLocked && <FormSegmentedField control={control} name="unit" label="Counted in" options={UNIT_OPTIONS} />}
    </>
  );
}

export function ItemStockFields({
  control,
  hasOpeningStock,
}: ItemFieldsProps & { hasOpeningStock: boolean }): ReactElement {
  const unit = useWatch({ control, name: 'unit' });
  const sharedProps = { control, fill: true, suffix: unit, placeholder: '0' };
  return (
    <Row>
      {hasOpeningStock && (
        <FormQuantityField {...sharedProps} name="openingQty" label="Opening stock" hint="What you have today" />
      )}
      <FormQuantityField {...sharedProps} name="lowStockAt" label="Low-stock level" hint="Warn me at this much" />
    </Row>
  );
}

export function ItemPriceFields({ control, hasCostPrice }: ItemFieldsProps & { hasCostPrice: boolean }): ReactElement {
  const unit = useWatch({ control, name: 'unit' });
  const sharedProps = { control, fill: true, placeholder: '0', hint: `For one ${UNIT_NAMES[unit]}` };
  return (
    <Row>
      <FormAmountField {...sharedProps} name="sellPrice" label="Selling price" />
      {hasCostPrice && <FormAmountField {...sharedProps} name="costPrice" label="Cost price" />}
    </Row>
  );
}

export function ItemTaxFields({ control }: ItemFieldsProps): ReactElement {
  return (
    <>
      <FormGstRateField control={control} name="gstRate" />
      <FormTextField
        control={control}
        name="hsnSac"
        label="HSN code"
        inputMode="numeric"
        hint="Optional. Orders start with this code and rate."
      />
    </>
  );
}
