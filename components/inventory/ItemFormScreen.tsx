import { Big } from 'big.js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FormFooter } from '@/components/forms/FormFooter';
import { FormScreen } from '@/components/forms/FormScreen';
import { goBack } from '@/components/layout/navigation';
import { RecordGate } from '@/components/layout/RecordGate';
import { NoAccessScreen } from '@/components/layout/UnavailableScreen';
import { FailedEntryNotice } from '@/components/sync/SyncBadge';
import { Card } from '@/components/ui/Card';
import { usePermission } from '@/hooks/useMembership';
import type { Item } from '@/types';

import { ItemIdentityFields, ItemPriceFields, ItemStockFields, ItemTaxFields } from './ItemFields';
import { useItemForm } from './useItemForm';

export function NewItemScreen(): ReactElement {
  return <ItemForm onSaved={(itemId) => router.replace(`/inventory/${itemId}`)} />;
}

export function ItemEditScreen(): ReactElement {
  return (
    <RecordGate resource="items" title="Edit item">
      {(item) => <ItemForm item={item} onSaved={goBack} />}
    </RecordGate>
  );
}

function ItemForm({ item, onSaved }: { item?: Item; onSaved(itemId: string): void }): ReactElement {
  const canWrite = usePermission('inventory.write');
  const { recordId, control, failedEntry, isCreate, submit } = useItemForm({ item, onSaved });
  // inventory.add permits correcting a failed create, but not editing.
  if (!isCreate && !canWrite) return <NoAccessScreen />;
  // The server refuses a unit change once the item has stock moves.
  const isUnitLocked = item && !failedEntry && new Big(item.onHand).gt(0);

  return (
    <FormScreen
      control={control}
      title={item ? 'Edit item' : 'New item'}
      subtitle={item?.name}
      footer={<FormFooter control={control} label="Save item" onPress={submit} />}
    >
      <FailedEntryNotice entry={failedEntry} />
      <Card>
        <ItemIdentityFields control={control} itemId={recordId} isUnitLocked={isUnitLocked} />
        <ItemStockFields control={control} hasOpeningStock={isCreate} />
      </Card>
      <Card>
        <ItemPriceFields control={control} hasCostPrice />
        <ItemTaxFields control={control} />
      </Card>
    </FormScreen>
  );
}
