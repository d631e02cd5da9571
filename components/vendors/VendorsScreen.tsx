import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ListScreen } from '@/components/layout/ListScreen';
import { MessageState, NoMatchesState } from '@/components/ui/MessageState';
import { SearchField } from '@/components/ui/SearchField';
import { usePermission } from '@/hooks/useMembership';
import { useAppSelector } from '@/hooks/useStore';
import { selectMatchingVendors } from '@/store/selectors/purchases';
import { selectAll } from '@/store/selectors/tables';
import { formatCount } from '@/utils/numbers';

import { VendorRow } from './VendorRow';

export function VendorsScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const vendors = useAppSelector((state) => selectMatchingVendors(state, query));
  const vendorCount = useAppSelector((state) => selectAll.vendors(state).length);
  const hasVendors = vendorCount > 0;
  const createAction = usePermission('purchases.write') && {
    label: 'New vendor',
    icon: 'add' as const,
    onPress: () => router.push('/vendors/new'),
  };

  return (
    <ListScreen
      title="Vendors"
      subtitle={hasVendors && formatCount(vendorCount, 'vendor')}
      toolbar={hasVendors && <SearchField label="Search vendors" value={query} onChangeText={setQuery} />}
      layout="rows"
      rows={vendors}
      filterKey={query}
      renderRow={(vendor) => <VendorRow vendor={vendor} onPress={() => router.push(`/vendors/${vendor.id}`)} />}
      empty={
        hasVendors ? (
          <NoMatchesState message="No vendor has that name or number." />
        ) : (
          <MessageState
            icon="storefront-outline"
            title="No vendors yet"
            message="Add the shops you buy from to see what you spend with each."
            action={createAction}
          />
        )
      }
      fab={hasVendors && createAction}
    />
  );
}
