import type { ReactElement } from 'react';

import { OrderLinesCard } from '@/components/orders/OrderLinesCard';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Order } from '@/types';

interface ConflictSheetProps {
  /** The order as the other phone saved it. */
  order: Order;
  onChoose(choice: 'mine' | 'theirs'): void;
  onClose(): void;
}

export function ConflictSheet({ order, onChoose, onClose }: ConflictSheetProps): ReactElement {
  const outcome = order.lines.length > 0 ? 'Theirs are below.' : 'They removed all of them.';
  return (
    <Sheet
      title="Changed on another phone"
      onClose={onClose}
      footer={
        <Row gap="sm">
          <Button fill label="Keep mine" variant="outline" onPress={() => onChoose('mine')} />
          <Button fill label="Use theirs" onPress={() => onChoose('theirs')} />
        </Row>
      }
    >
      <Text tone="secondary">
        {`Someone changed the items or prices first, so your changes aren’t saved yet. ${outcome} Choose which to keep, then save again.`}
      </Text>
      <OrderLinesCard order={order} />
    </Sheet>
  );
}
