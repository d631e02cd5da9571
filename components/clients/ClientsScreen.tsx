import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ListScreen } from '@/components/layout/ListScreen';
import { MessageState, NoMatchesState } from '@/components/ui/MessageState';
import { SearchField } from '@/components/ui/SearchField';
import { useMembership, usePermission } from '@/hooks/useMembership';
import { useAppSelector } from '@/hooks/useStore';
import { selectMatchingClients } from '@/store/selectors/clients';
import { selectAll } from '@/store/selectors/tables';
import { formatCount } from '@/utils/numbers';

import { ClientRow } from './ClientRow';

export function ClientsScreen(): ReactElement {
  const { boutique } = useMembership();
  const canCreate = usePermission('clients.write');
  const [query, setQuery] = useState('');
  const clients = useAppSelector((state) => selectMatchingClients(state, query));
  const clientCount = useAppSelector((state) => selectAll.clients(state).length);
  const hasClients = clientCount > 0;
  const createAction = canCreate && {
    label: 'New client',
    icon: 'add' as const,
    onPress: () => router.push({ pathname: '/clients/new', params: clients.length === 0 && query ? { query } : {} }),
  };

  return (
    <ListScreen
      title="Clients"
      subtitle={hasClients ? formatCount(clientCount, 'client') : boutique.name}
      toolbar={hasClients && <SearchField label="Search by name or phone" value={query} onChangeText={setQuery} />}
      layout="rows"
      rows={clients}
      filterKey={query}
      renderRow={(client) => <ClientRow client={client} />}
      empty={
        hasClients ? (
          <NoMatchesState message="No client has that name or number." />
        ) : (
          <MessageState
            icon="people-outline"
            title="No clients yet"
            message="Add a client to save her measurements."
            action={createAction}
          />
        )
      }
      fab={hasClients && createAction}
    />
  );
}
