import { type ReactElement, useState } from 'react';

import { FormFooter } from '@/components/forms/FormFooter';
import { FormSheet } from '@/components/forms/FormScreen';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { MessageState } from '@/components/ui/MessageState';
import { SearchSheet } from '@/components/ui/SearchSheet';
import { runAfterSheetCloses } from '@/components/ui/SheetFrame';
import { ITEM_CATEGORIES } from '@/constants/labels';
import { usePermission } from '@/hooks/useMembership';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { selectMatchingItems } from '@/store/selectors/inventory';
import { selectRecord } from '@/store/selectors/tables';
import type { Item } from '@/types';
import { describeItem } from '@/utils/inventory';

import { AvailableQuantity } from './AvailableQuantity';
import { ItemIdentityFields, ItemPriceFields, ItemStockFields, ItemTaxFields } from './ItemFields';
import { useItemForm } from './useItemForm';

interface ItemPickerSheetProps {
  /** Offers "New item" to a member with inventory.add. */
  canCreate?: boolean;
  /** Shows cost prices, and omits a new item's opening stock and cost price, which the purchase supplies. */
  isForPurchase?: boolean;
  onSelect(item: Item): void;
  onClose(): void;
}

/** Picks one item and closes: it calls `onClose` and then `onSelect`. */
export function ItemPickerSheet({ canCreate, isForPurchase, onSelect, onClose }: ItemPickerSheetProps): ReactElement {
  const showsCreateButton = usePermission('inventory.add') && canCreate;
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const items = useAppSelector((state) => selectMatchingItems(state, query));
  const selectItem = (item: Item) => {
    onClose();
    onSelect(item);
  };

  return (
    <SearchSheet
      title="Choose an item"
      searchLabel="Search items"
      query={query}
      onQueryChange={setQuery}
      rows={items}
      getKey={(item) => item.id}
      renderRow={(item) => (
        <ListRow
          leading={<IconTile {...ITEM_CATEGORIES[item.category]} />}
          title={item.name}
          subtitle={describeItem(item, isForPurchase ? 'costPrice' : 'sellPrice')}
          trailing={<AvailableQuantity item={item} variant="strong" />}
          onPress={() => selectItem(item)}
        />
      )}
      empty={
        <MessageState
          icon="cube-outline"
          title="No items yet"
          message={showsCreateButton ? 'Add your first one here.' : 'Fabric and trims added to Inventory show here.'}
        />
      }
      footer={
        showsCreateButton && <Button label="New item" icon="add" variant="tinted" onPress={() => setIsCreating(true)} />
      }
      onClose={onClose}
    >
      {isCreating && (
        <NewItemSheet
          initialName={query}
          isForPurchase={isForPurchase}
          onSelect={selectItem}
          onClose={() => setIsCreating(false)}
        />
      )}
    </SearchSheet>
  );
}

function NewItemSheet({
  initialName,
  isForPurchase,
  onSelect,
  onClose,
}: Omit<ItemPickerSheetProps, 'canCreate'> & { initialName: string }): ReactElement {
  const store = useAppStore();
  const { recordId, control, submit } = useItemForm({
    initialName,
    onSaved(savedId) {
      const item = selectRecord(store.getState(), 'items', savedId);
      onClose();
      if (item) runAfterSheetCloses(() => onSelect(item));
    },
  });
  return (
    <FormSheet
      control={control}
      title="New item"
      onClose={onClose}
      footer={<FormFooter control={control} label="Save item" onPress={submit} />}
    >
      <ItemIdentityFields control={control} itemId={recordId} />
      {!isForPurchase && <ItemStockFields control={control} hasOpeningStock />}
      <ItemPriceFields control={control} hasCostPrice={!isForPurchase} />
      <ItemTaxFields control={control} />
    </FormSheet>
  );
}
