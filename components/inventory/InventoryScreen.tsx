import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ListScreen } from '@/components/layout/ListScreen';
import { ChipGroup } from '@/components/ui/Chips';
import { MessageState, NoMatchesState } from '@/components/ui/MessageState';
import { SearchField } from '@/components/ui/SearchField';
import { ITEM_CATEGORIES, listOptions } from '@/constants/labels';
import { usePermission } from '@/hooks/useMembership';
import { useAppSelector } from '@/hooks/useStore';
import { selectLowStockItems, selectMatchingItems } from '@/store/selectors/inventory';
import { selectAll } from '@/store/selectors/tables';
import { filterItems, type ItemFilter } from '@/utils/inventory';
import { formatCount } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

import { ItemCard } from './ItemCard';

export function InventoryScreen(): ReactElement {
  const canAdd = usePermission('inventory.add');
  const params = useLocalSearchParams<{ filter?: string }>();
  const [query, setQuery] = useState('');
  const matchingItems = useAppSelector((state) => selectMatchingItems(state, query));
  const itemCount = useAppSelector((state) => selectAll.items(state).length);
  const lowStockCount = useAppSelector((state) => selectLowStockItems(state).length);

  const filterOptions = listOptions<ItemFilter>({
    all: { label: 'All' },
    low: { label: lowStockCount > 0 ? `Low stock ${lowStockCount}` : 'Low stock' },
    ...ITEM_CATEGORIES,
  });
  const filter = filterOptions.find((option) => option.value === params.filter)?.value ?? 'all';
  const hasItems = itemCount > 0;
  const createAction = canAdd && {
    label: 'Add item',
    icon: 'add' as const,
    onPress: () => router.push('/inventory/new'),
  };

  function renderEmptyState(): ReactElement {
    if (!hasItems) {
      const message = 'Keep your fabric and trims here, and every order checks the stock first.';
      return <MessageState icon="cube-outline" title="No items yet" message={message} action={createAction} />;
    }
    if (filter === 'low' && lowStockCount === 0) {
      const message = 'Every item is above its low-stock level.';
      return <MessageState icon="checkmark-circle-outline" tone="success" title="Well stocked" message={message} />;
    }
    return <NoMatchesState />;
  }

  return (
    <ListScreen
      title="Inventory"
      subtitle={
        hasItems && joinParts(formatCount(itemCount, 'item'), lowStockCount > 0 && `${lowStockCount} low on stock`)
      }
      toolbar={
        hasItems && (
          <>
            <SearchField label="Search items" value={query} onChangeText={setQuery} />
            <ChipGroup
              label="Filter"
              options={filterOptions}
              value={filter}
              onChange={(value) => router.setParams({ filter: value })}
            />
          </>
        )
      }
      layout="cards"
      rows={filterItems(matchingItems, filter)}
      filterKey={`${filter}/${query}`}
      renderRow={(item) => <ItemCard item={item} />}
      empty={renderEmptyState()}
      fab={hasItems && createAction}
    />
  );
}
