import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ListScreen } from '@/components/layout/ListScreen';
import { Button } from '@/components/ui/Button';
import { MessageState, NoMatchesState, NoRecentMatchesState } from '@/components/ui/MessageState';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePermission } from '@/hooks/useMembership';
import { useOlderMatch } from '@/hooks/useOlderMatch';
import { useOlderRecords } from '@/hooks/usePages';
import { useAppSelector } from '@/hooks/useStore';
import { selectMatchingPurchases, selectSpentThisMonth } from '@/store/selectors/purchases';
import { selectAll } from '@/store/selectors/tables';
import { formatRupees } from '@/utils/numbers';

import { PurchaseRow } from './PurchaseRow';

export function PurchasesScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const pages = useOlderRecords('purchases', {});
  const purchases = useAppSelector((state) => selectMatchingPurchases(state, query));
  const hasPurchases = useAppSelector((state) => selectAll.purchases(state).length > 0);
  const spentThisMonth = useAppSelector(selectSpentThisMonth);
  const createAction = usePermission('purchases.write') && {
    label: 'New purchase',
    icon: 'add' as const,
    onPress: () => router.push('/purchases/new'),
  };
  const isSearchingOlder = useOlderMatch(pages, purchases.length > 0);

  function renderEmptyState(): ReactElement {
    if (isSearchingOlder) return <Skeleton />;
    if (!hasPurchases) {
      const title = pages.failure ? 'No recent purchases' : 'No purchases yet';
      const message = 'Enter a vendor’s bill, and your stock goes up by itself.';
      return <MessageState icon="cart-outline" title={title} message={message} action={createAction} />;
    }
    if (pages.failure) return <NoRecentMatchesState recordName="purchases" />;
    return <NoMatchesState message="No purchase has that vendor, item or bill number." />;
  }

  return (
    <ListScreen
      title="Purchases"
      subtitle={hasPurchases && `${formatRupees(spentThisMonth)} this month`}
      actions={
        <Button
          compact
          variant="tinted"
          icon="storefront-outline"
          label="Vendors"
          onPress={() => router.push('/vendors')}
        />
      }
      toolbar={
        hasPurchases && <SearchField label="Search vendor, item or bill" value={query} onChangeText={setQuery} />
      }
      layout="rows"
      rows={purchases}
      pages={pages}
      filterKey={query}
      renderRow={(purchase) => <PurchaseRow purchase={purchase} />}
      empty={renderEmptyState()}
      fab={hasPurchases && createAction}
    />
  );
}
