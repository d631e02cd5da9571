import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { SyncBadge } from '@/components/sync/SyncBadge';
import { Icon } from '@/components/ui/Icon';
import { Avatar } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { selectClientStanding } from '@/store/selectors/clients';
import type { Client } from '@/types';
import { formatCount, formatRupees } from '@/utils/numbers';
import { formatPhone } from '@/utils/phones';
import { joinParts } from '@/utils/text';

/** Opens the client's profile by default. Without `onPress`, a keystroke above the list skips unchanged rows. */
export const ClientRow = memo(function ClientRow({
  client,
  onPress,
}: {
  client: Client;
  onPress?(): void;
}): ReactElement {
  const { openOrderCount, dueAmount } = useAppSelector((state) => selectClientStanding(state, client.id));
  return (
    <ListRow
      leading={<Avatar name={client.name} />}
      title={client.name}
      subtitle={joinParts(
        client.phone && formatPhone(client.phone),
        openOrderCount > 0 && formatCount(openOrderCount, 'open order'),
      )}
      subtitleLineCount={2}
      trailing={
        <SyncBadge recordId={client.id}>
          {dueAmount.gt(0) ? (
            <Text variant="label" tone="danger">{`${formatRupees(dueAmount)} due`}</Text>
          ) : (
            <Icon name="chevron-forward" size={18} />
          )}
        </SyncBadge>
      }
      onPress={onPress ?? (() => router.push(`/clients/${client.id}`))}
    />
  );
});
