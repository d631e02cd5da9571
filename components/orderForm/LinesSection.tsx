import { Big } from 'big.js';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { usePickedField } from '@/components/forms/usePickedField';
import { ItemPickerSheet } from '@/components/inventory/ItemPickerSheet';
import { OrderLineRow } from '@/components/orders/OrderLinesCard';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chips';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { runAfterSheetCloses } from '@/components/ui/SheetFrame';
import { UNREGISTERED_GST_MESSAGE } from '@/constants/gst';
import { MAX_LINE_COUNT } from '@/constants/limits';
import { useMembership } from '@/hooks/useMembership';
import { useAppSelector } from '@/hooks/useStore';
import { selectServiceSuggestions } from '@/store/selectors/orderForm';
import { spacing } from '@/theme/tokens';
import { formatQuantity } from '@/utils/numbers';
import {
  buildItemLine,
  buildServiceLine,
  type EditedLine,
  findShortfalls,
  type FindStock,
  fitLinesToStock,
  type LineShortfall,
  sumStockQuantity,
} from '@/utils/orderLines';

import { LineSheet } from './LineSheet';
import type { OrderForm, OrderFormInput } from './orderSchema';
import { SuggestionChips } from './SuggestionChips';

interface LinesSectionProps {
  control: OrderForm['control'];
  findStock: FindStock;
  isPriceCorrection: boolean;
}

export function LinesSection({ control, findStock, isPriceCorrection }: LinesSectionProps): ReactElement {
  const { boutique } = useMembership();
  const field = usePickedField<OrderFormInput, EditedLine[]>({ control, name: 'lines' });
  const { value: lines, onChange, error, ref } = field;
  const garmentType = useWatch({ control, name: 'garmentType' });
  const suggestions = useAppSelector((state) => selectServiceSuggestions(state, garmentType));
  const [isPickingItem, setIsPickingItem] = useState(false);
  // A new line has the index after the last one.
  const [openLine, setOpenLine] = useState<{ line: EditedLine; index: number }>();
  const shortfalls = findShortfalls(lines, findStock);
  const isFull = lines.length >= MAX_LINE_COUNT;
  const chargesUnregisteredGst = !boutique.gstin && lines.some((line) => line.gstRate > 0 && !line.clientSupplied);

  function editLine(line: EditedLine, index = lines.length): void {
    Keyboard.dismiss();
    setOpenLine({ line, index });
  }

  function replaceLine(index: number, replacements: EditedLine[]): void {
    setOpenLine(undefined);
    onChange([...lines.slice(0, index), ...replacements, ...lines.slice(index + 1)]);
  }

  function calculateQuantityLeft({ itemId }: EditedLine, index: number): Big | undefined {
    if (!itemId) return undefined;
    const otherLines = lines.filter((_, otherIndex) => otherIndex !== index);
    const quantityLeft = findStock(itemId)?.availableQty.minus(sumStockQuantity(otherLines, itemId));
    return quantityLeft?.lt(0) ? new Big(0) : quantityLeft;
  }

  function renderLine(line: EditedLine, index: number): ReactElement {
    const shortfall = shortfalls.find(({ lineIndex }) => lineIndex === index);
    const isEditable = !(isPriceCorrection && line.clientSupplied);
    return (
      <View key={index}>
        <OrderLineRow line={line} onPress={isEditable ? () => editLine(line, index) : undefined} />
        {shortfall && (
          <ShortfallNotice
            shortfall={shortfall}
            onUseAvailable={() => onChange(fitLinesToStock(lines, shortfall))}
            onMarkClientSupplied={() => replaceLine(index, [{ ...line, clientSupplied: true }])}
          />
        )}
      </View>
    );
  }

  return (
    <>
      <SectionTitle title="Items and services" />
      <FieldFrame
        ref={ref}
        hideLabel
        label="Items and services"
        error={error}
        warning={chargesUnregisteredGst ? UNREGISTERED_GST_MESSAGE : undefined}
        hint={isFull ? `An order can have up to ${MAX_LINE_COUNT} lines.` : undefined}
      >
        <Column>
          {lines.length > 0 && <RowsCard>{lines.map(renderLine)}</RowsCard>}
          {!isPriceCorrection && !isFull && (
            <>
              <SuggestionChips
                suggestions={suggestions.filter(({ description }) =>
                  lines.every((line) => line.description !== description),
                )}
                onSelect={(line) => onChange([...lines, line])}
              />
              <Row gap="sm">
                <Button
                  fill
                  variant="tinted"
                  icon="add"
                  label="Add service"
                  onPress={() => editLine(buildServiceLine(boutique))}
                />
                <Button
                  fill
                  variant="tinted"
                  icon="add"
                  label="Add stock item"
                  onPress={() => setIsPickingItem(true)}
                />
              </Row>
            </>
          )}
        </Column>
      </FieldFrame>
      {isPickingItem && (
        <ItemPickerSheet
          canCreate
          onSelect={(item) => runAfterSheetCloses(() => editLine(buildItemLine(item)))}
          onClose={() => setIsPickingItem(false)}
        />
      )}
      {openLine && (
        <LineSheet
          line={openLine.line}
          isNew={openLine.index === lines.length}
          isPriceCorrection={isPriceCorrection}
          availableQty={calculateQuantityLeft(openLine.line, openLine.index)}
          suggestions={suggestions}
          onSave={(line) => replaceLine(openLine.index, [line])}
          onRemove={() => replaceLine(openLine.index, [])}
          onClose={() => setOpenLine(undefined)}
        />
      )}
    </>
  );
}

interface ShortfallNoticeProps {
  shortfall: LineShortfall;
  onUseAvailable(): void;
  onMarkClientSupplied(): void;
}

function ShortfallNotice({ shortfall, onUseAvailable, onMarkClientSupplied }: ShortfallNoticeProps): ReactElement {
  const { item, availableQty, missingQty } = shortfall;
  const format = (quantity: Big | string) => formatQuantity(quantity, item.unit);
  const reservedQty = new Big(item.onHand).minus(availableQty);
  return (
    <View style={styles.notice}>
      <Notice
        tone="warning"
        title={`${format(missingQty)} short`}
        message={`${format(item.onHand)} on hand, ${format(reservedQty)} reserved, ${format(availableQty)} available`}
      >
        {availableQty.gt(0) && <Chip label={`Use ${format(availableQty)}`} onPress={onUseAvailable} />}
        <Chip label="Client-supplied" onPress={onMarkClientSupplied} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: spacing.md } });
