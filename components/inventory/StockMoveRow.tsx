import { Big } from 'big.js';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { usePermission } from '@/hooks/useMembership';
import { useRecord } from '@/hooks/useRecord';
import type { Tone } from '@/theme/tokens';
import type { Item, StockMove } from '@/types';
import type { IconName } from '@/types/icons';
import { formatPastDate, formatTime, getIndiaDate, getIndiaTime } from '@/utils/dates';
import { describeStockMove } from '@/utils/inventory';
import { formatQuantity } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

const MOVE_ICONS: Record<StockMove['reason'], { icon: IconName; tone: Tone }> = {
  purchase: { icon: 'cart-outline', tone: 'success' },
  reserve: { icon: 'lock-closed-outline', tone: 'warning' },
  release: { icon: 'lock-open-outline', tone: 'teal' },
  consume: { icon: 'cut-outline', tone: 'brand' },
  adjust: { icon: 'swap-vertical-outline', tone: 'info' },
};

function getReferenceHref({ reason, refId }: StockMove, canReadPurchases: boolean): Href | null {
  if (!refId) return null;
  if (reason !== 'purchase') return `/orders/${refId}`;
  return canReadPurchases ? `/purchases/${refId}` : null;
}

export function StockMoveRow({ move, unit }: { move: StockMove; unit: Item['unit'] }): ReactElement {
  const today = useToday();
  const member = useRecord('members', move.by);
  const href = getReferenceHref(move, usePermission('purchases.read'));
  const quantity = new Big(move.qty);
  // A reservation leaves onHand unchanged, so its quantity has no sign.
  const changesOnHand = move.reason !== 'reserve' && move.reason !== 'release';
  const isIncrease = changesOnHand && quantity.gt(0);
  const time = `${formatPastDate(getIndiaDate(move.at), today)}, ${formatTime(getIndiaTime(move.at))}`;

  return (
    <ListRow
      leading={<IconTile {...MOVE_ICONS[move.reason]} />}
      title={describeStockMove(move)}
      subtitle={[move.note, joinParts(member?.name, time)].filter(Boolean).join('\n')}
      subtitleLineCount={6}
      trailing={
        <Row gap="xs">
          <Text variant="strong" tone={isIncrease ? 'success' : changesOnHand ? undefined : 'secondary'}>
            {`${isIncrease ? '+' : ''}${formatQuantity(changesOnHand ? quantity : quantity.abs(), unit)}`}
          </Text>
          {href && <Icon name="chevron-forward" size={16} />}
        </Row>
      }
      onPress={href ? () => router.push(href) : undefined}
    />
  );
}
