import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OrderThumbnail } from '@/components/sketches/OrderThumbnail';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Flex';
import { Avatar, IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/useClock';
import { useRecord } from '@/hooks/useRecord';
import { NARROW_WIDTH, useScaledWidth } from '@/hooks/useScaledWidth';
import { useAppSelector } from '@/hooks/useStore';
import type { BoardOrder } from '@/store/selectors/board';
import { selectClientName } from '@/store/selectors/clients';
import { spacing } from '@/theme/tokens';
import { describeTaskStatus, formatShortDueDate } from '@/utils/tasks';
import { joinParts } from '@/utils/text';

export function BoardRow({ row, onPress }: { row: BoardOrder; onPress(): void }): ReactElement {
  const { order, task, hasAlteration } = row;
  const today = useToday();
  const clientName = useAppSelector((state) => selectClientName(state, order.clientId));
  const assignee = useRecord('members', task?.assigneeId);
  const dueDate = task?.dueDate ?? order.deadline;
  const dueText = formatShortDueDate(dueDate, today);
  const status = task && describeTaskStatus(task);
  const isNarrow = useScaledWidth() < NARROW_WIDTH;

  return (
    <Touchable
      aria-label={joinParts(
        order.garmentType,
        clientName,
        dueText,
        hasAlteration && 'Alteration',
        status?.label,
        assignee?.name ?? 'Unassigned',
      )}
      onPress={onPress}
    >
      <Row style={styles.row}>
        <OrderThumbnail order={order} size={44} />
        <Column fill gap="none">
          <Text variant="strong" numberOfLines={2}>
            {order.garmentType}
          </Text>
          <Row gap="none" style={isNarrow && styles.stackedDetails}>
            <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.clientName}>
              {clientName}
            </Text>
            <Text variant="caption" tone={dueDate < today ? 'danger' : 'secondary'} style={styles.dueDate}>
              {!isNarrow && (
                <Text variant="caption" tone="secondary">
                  {' · '}
                </Text>
              )}
              {dueText}
            </Text>
          </Row>
          {hasAlteration && (
            <Text variant="caption" tone="warning">
              Alteration
            </Text>
          )}
        </Column>
        <Row gap="sm" style={isNarrow && styles.stackedStatus}>
          <SyncBadge recordId={task?.id ?? order.id}>{status && <Badge {...status} />}</SyncBadge>
          {assignee ? (
            <Avatar name={assignee.name} size={30} />
          ) : (
            <IconTile icon="person-outline" tone="neutral" size={30} />
          )}
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  stackedStatus: { flexDirection: 'column', alignItems: 'flex-end', gap: spacing.xs },
  stackedDetails: { flexDirection: 'column', alignItems: 'stretch' },
  clientName: { flexShrink: 1 },
  dueDate: { flexShrink: 0 },
});
