import { Big } from 'big.js';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RowsCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useMembership, usePermission } from '@/hooks/useMembership';
import { useRecord } from '@/hooks/useRecord';
import { spacing } from '@/theme/tokens';
import type { Order, OrderLine } from '@/types';
import { formatDecimal, formatQuantity, formatRupees } from '@/utils/numbers';
import { isInterstateSupply } from '@/utils/orders';
import { joinParts } from '@/utils/text';
import { calculateLineValue, calculateTotals } from '@/utils/totals';

export function OrderLineRow({ line, onPress }: { line: OrderLine; onPress?(): void }): ReactElement {
  const isService = line.kind === 'service';
  const quantity = isService ? formatDecimal(line.qty) : formatQuantity(line.qty, line.unit);
  const unitPrice = line.clientSupplied ? undefined : line.unitPrice;
  return (
    <ListRow
      leading={<IconTile icon={isService ? 'cut-outline' : 'layers-outline'} tone={isService ? 'teal' : 'warning'} />}
      title={line.description}
      titleLineCount={10}
      subtitle={
        unitPrice
          ? joinParts(`${quantity} × ${formatRupees(unitPrice)}`, Boolean(line.gstRate) && `GST ${line.gstRate}%`)
          : joinParts(formatQuantity(line.qty, line.unit), line.clientSupplied && 'Client-supplied')
      }
      subtitleLineCount={2}
      onPress={onPress}
      trailing={unitPrice ? <Text variant="strong">{formatRupees(calculateLineValue(line))}</Text> : null}
    />
  );
}

function TotalRows({ order }: { order: Order }): ReactElement {
  const { boutique } = useMembership();
  const client = useRecord('clients', order.clientId);
  const { discount = 0, pricesIncludeGst, total = 0 } = order;
  const { subtotal, cgst, igst } = calculateTotals(order.lines, {
    discount,
    pricesIncludeGst,
    isInterstate: isInterstateSupply(boutique, client),
  });
  const gst = cgst.times(2).plus(igst);
  const addedGst = pricesIncludeGst ? new Big(0) : gst;
  // Derived from the stored total, so the rows add up even if the invoice has another place of supply.
  const roundOff = new Big(total).minus(subtotal).plus(discount).minus(addedGst);
  const adjustments = [
    { label: 'Discount', amount: new Big(discount).neg() },
    { label: 'GST', amount: addedGst },
    { label: 'Round off', amount: roundOff },
  ].filter(({ amount }) => !amount.eq(0));

  return (
    <Column gap="sm" style={styles.totals}>
      {adjustments.length > 0 && <ValueRow label="Subtotal" value={formatRupees(subtotal)} />}
      {adjustments.map(({ label, amount }) => (
        <ValueRow key={label} label={label} value={formatRupees(amount)} />
      ))}
      <ValueRow isTotal label="Total" value={formatRupees(total)} />
      {pricesIncludeGst && gst.gt(0) && (
        <Text variant="caption" tone="secondary">{`Includes ${formatRupees(gst)} GST`}</Text>
      )}
    </Column>
  );
}

export function OrderLinesCard({ order }: { order: Order }): ReactElement | null {
  const canReadPrices = usePermission('prices.read');
  if (order.lines.length === 0) return null;
  return (
    <>
      <SectionTitle title="Items and services" />
      <RowsCard>
        {order.lines.map((line, index) => (
          <OrderLineRow key={index} line={line} />
        ))}
        {canReadPrices && <TotalRows order={order} />}
      </RowsCard>
    </>
  );
}

const styles = StyleSheet.create({ totals: { paddingVertical: spacing.md } });
