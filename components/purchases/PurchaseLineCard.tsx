import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { FormGstRateField } from '@/components/forms/FormGstRateField';
import { FormAmountField, FormQuantityField } from '@/components/forms/TextFields';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useRecord } from '@/hooks/useRecord';
import { UNIT_NAMES } from '@/utils/inventory';
import { formatQuantity, formatRupees } from '@/utils/numbers';
import { MISSING_ITEM_NAME } from '@/utils/purchases';

import { calculateInputTotals, type PurchaseFormControl } from './purchaseSchema';

interface PurchaseLineCardProps {
  control: PurchaseFormControl;
  index: number;
  onRemove(): void;
}

export function PurchaseLineCard({ control, index, onRemove }: PurchaseLineCardProps): ReactElement {
  const path = `lines.${index}` as const;
  const line = useWatch({ control, name: path });
  const { field, fieldState } = useController({ control, name: `${path}.itemId` });
  const item = useRecord('items', field.value);
  const itemName = item?.name ?? MISSING_ITEM_NAME;
  const { cost } = calculateInputTotals([line]);

  return (
    <Card>
      <Row gap="xs">
        <Column fill gap="none">
          <Text variant="strong">{itemName}</Text>
          <Text variant="caption" tone={fieldState.error ? 'danger' : 'secondary'}>
            {fieldState.error?.message ?? (item && `${formatQuantity(item.available, item.unit)} available`)}
          </Text>
        </Column>
        {cost.gt(0) && <Text variant="strong">{formatRupees(cost)}</Text>}
        <IconButton plain icon="trash-outline" label={`Remove ${itemName}`} onPress={onRemove} />
      </Row>
      <Row>
        <FormQuantityField fill control={control} name={`${path}.qty`} label="Quantity" suffix={item?.unit} />
        <FormAmountField
          fill
          control={control}
          name={`${path}.unitCost`}
          label="Unit cost"
          hint={`A ${UNIT_NAMES[item?.unit ?? 'pc']}, before GST`}
        />
      </Row>
      <FormGstRateField isForPurchase control={control} name={`${path}.gstRate`} />
    </Card>
  );
}
