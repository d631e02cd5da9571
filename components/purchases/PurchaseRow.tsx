import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Flex';
import { Avatar } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { useRecord } from '@/hooks/useRecord';
import type { Purchase } from '@/types';
import { formatPastDate } from '@/utils/dates';
import { formatRupees } from '@/utils/numbers';
import { MISSING_ITEM_NAME, MISSING_VENDOR_NAME } from '@/utils/purchases';
import { joinParts } from '@/utils/text';

export function PurchaseRow({ purchase, hideVendor }: { purchase: Purchase; hideVendor?: boolean }): ReactElement {
  const date = formatPastDate(purchase.date, useToday());
  const vendorName = useRecord('vendors', purchase.vendorId)?.name ?? MISSING_VENDOR_NAME;
  const firstItemName = useRecord('items', purchase.lines[0]?.itemId)?.name ?? MISSING_ITEM_NAME;
  const contents = purchase.lines.length > 1 ? `${firstItemName} +${purchase.lines.length - 1}` : firstItemName;
  const isVoid = purchase.voidedAt !== null;

  return (
    <ListRow
      leading={!hideVendor && <Avatar name={vendorName} />}
      title={hideVendor ? contents : vendorName}
      subtitle={joinParts(date, hideVendor ? purchase.billNumber && `Bill ${purchase.billNumber}` : contents)}
      subtitleLineCount={2}
      trailing={
        <Column gap="xs" align="flex-end">
          <Text variant="strong" tone={isVoid ? 'secondary' : undefined} style={isVoid && styles.voidAmount}>
            {formatRupees(purchase.total)}
          </Text>
          <SyncBadge recordId={purchase.id}>{isVoid && <Badge label="Void" tone="neutral" />}</SyncBadge>
        </Column>
      }
      onPress={() => router.push(`/purchases/${purchase.id}`)}
    />
  );
}

const styles = StyleSheet.create({ voidAmount: { textDecorationLine: 'line-through' } });
