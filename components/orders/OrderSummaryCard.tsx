import type { ReactElement } from 'react';

import { StageTracker } from '@/components/production/StageTracker';
import { SketchPreview } from '@/components/sketches/SketchPreview';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { ORDER_STATUSES } from '@/constants/labels';
import { useToday } from '@/hooks/useClock';
import type { Order } from '@/types';
import { describeDeadline } from '@/utils/orderLabels';
import { isOrderLate } from '@/utils/orders';

export function OrderSummaryCard({ order }: { order: Order }): ReactElement {
  const today = useToday();
  return (
    <Card>
      <Row align="flex-start">
        <SketchPreview order={order} size={72} />
        <Column fill gap="xs" align="flex-start">
          <Column gap="none">
            <Text role="heading" variant="title">
              {order.garmentType}
            </Text>
            <Text variant="caption" tone={isOrderLate(order, today) ? 'danger' : 'secondary'}>
              {describeDeadline(order, today)}
            </Text>
          </Column>
          <Badge {...ORDER_STATUSES[order.status]} />
        </Column>
      </Row>
      {order.status !== 'cancelled' && <StageTracker order={order} />}
    </Card>
  );
}
