import type { ReactElement } from 'react';

import { SyncBadge } from '@/components/sync/SyncBadge';
import { Column } from '@/components/ui/Flex';
import { Avatar } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Vendor } from '@/types';
import { formatRupees } from '@/utils/numbers';
import { formatPhone } from '@/utils/phones';

export function VendorRow({ vendor, onPress }: { vendor: Vendor; onPress(): void }): ReactElement {
  return (
    <ListRow
      leading={<Avatar name={vendor.name} />}
      title={vendor.name}
      subtitle={vendor.phone && formatPhone(vendor.phone)}
      trailing={
        <SyncBadge recordId={vendor.id}>
          <Column gap="none" align="flex-end">
            <Text variant="strong">{formatRupees(vendor.totalSpent)}</Text>
            <Text variant="caption" tone="secondary">
              spent
            </Text>
          </Column>
        </SyncBadge>
      }
      onPress={onPress}
    />
  );
}
