import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { RecordGate } from '@/components/layout/RecordGate';
import { Screen } from '@/components/layout/Screen';
import { SyncNotice } from '@/components/sync/SyncBadge';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Avatar, IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { ITEM_CATEGORIES } from '@/constants/labels';
import { usePermission } from '@/hooks/useMembership';
import { useRecord } from '@/hooks/useRecord';
import { useAppSelector } from '@/hooks/useStore';
import { selectSyncStatus } from '@/store/selectors/queue';
import type { Purchase, PurchaseLine } from '@/types';
import { formatDate, formatInstant } from '@/utils/dates';
import { formatCount, formatQuantity, formatRupees } from '@/utils/numbers';
import { calculatePurchaseTotals, MISSING_ITEM_NAME, MISSING_VENDOR_NAME } from '@/utils/purchases';
import { joinParts } from '@/utils/text';

import { PurchaseTotals } from './PurchaseTotals';
import { VoidPurchaseSheet } from './VoidPurchaseSheet';

export function PurchaseScreen(): ReactElement {
  return (
    <RecordGate resource="purchases" title="Purchase">
      {(purchase) => <PurchaseDetail purchase={purchase} />}
    </RecordGate>
  );
}

function PurchaseDetail({ purchase }: { purchase: Purchase }): ReactElement {
  const vendor = useRecord('vendors', purchase.vendorId);
  const createdBy = useRecord('members', purchase.createdBy);
  const voidedBy = useRecord('members', purchase.voidedBy);
  const hasFailedWrite = useAppSelector((state) => selectSyncStatus(state, purchase.id) === 'failed');
  const canVoid = usePermission('purchases.write') && !purchase.voidedAt && !hasFailedWrite;
  const [isVoiding, setIsVoiding] = useState(false);
  const vendorName = vendor?.name ?? MISSING_VENDOR_NAME;

  return (
    <Screen refresh title="Purchase" subtitle={formatDate(purchase.date, 'withYear')}>
      <SyncNotice recordId={purchase.id} />
      {purchase.voidedAt ? (
        <Notice
          tone="danger"
          icon="ban-outline"
          title="This purchase is void"
          message={`${purchase.voidReason}\n${joinParts(voidedBy?.name, formatInstant(purchase.voidedAt))}`}
        />
      ) : null}
      <RowsCard>
        <ListRow
          leading={<Avatar name={vendorName} />}
          title={vendorName}
          subtitle={purchase.billNumber ? `Bill ${purchase.billNumber}` : 'No bill number'}
          subtitleLineCount={3}
          onPress={vendor && (() => router.push(`/vendors/${vendor.id}`))}
        />
      </RowsCard>
      <SectionTitle title="Items" note={formatCount(purchase.lines.length, 'item')} />
      <RowsCard>
        {purchase.lines.map((line, index) => (
          <PurchaseLineRow key={index} line={line} />
        ))}
      </RowsCard>
      <PurchaseTotals cost={purchase.cost} total={purchase.total} />
      <Text variant="caption" tone="secondary" align="center">
        {joinParts(createdBy && `Entered by ${createdBy.name}`, formatInstant(purchase.createdAt))}
      </Text>
      {canVoid && (
        <Button label="Void purchase" icon="ban-outline" variant="dangerTinted" onPress={() => setIsVoiding(true)} />
      )}
      {isVoiding && <VoidPurchaseSheet purchase={purchase} onClose={() => setIsVoiding(false)} />}
    </Screen>
  );
}

function PurchaseLineRow({ line }: { line: PurchaseLine }): ReactElement {
  const item = useRecord('items', line.itemId);
  return (
    <ListRow
      leading={<IconTile {...ITEM_CATEGORIES[item?.category ?? 'other']} />}
      title={item?.name ?? MISSING_ITEM_NAME}
      subtitle={joinParts(
        `${formatQuantity(line.qty, item?.unit ?? 'pc')} × ${formatRupees(line.unitCost)}`,
        line.gstRate > 0 && `${line.gstRate}% GST`,
      )}
      subtitleLineCount={2}
      trailing={<Text variant="strong">{formatRupees(calculatePurchaseTotals([line]).cost, { showPaise: true })}</Text>}
      onPress={item && (() => router.push(`/inventory/${item.id}`))}
    />
  );
}
