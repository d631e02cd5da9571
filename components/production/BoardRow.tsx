import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { OrderThumbnail } from '@/components/sketches/OrderThumbnail';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Flex';
import { Avatar, IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/useClock';
import { useRecord } from '@/hooks/useRecord';
import { useAppSelector } from '@/hooks/useStore';
import type { BoardOrder } from '@/store/selectors/board';
import { selectClientName } from '@/store/selectors/clients';
import { spacing } from '@/theme/tokens';
import { formatDueDate } from '@/utils/dates';
import { describeTaskStatus } from '@/utils/tasks';
import { joinParts } from '@/utils/text';

/** Below this width, in points at the default text size, the badge sits above the assignee. */
const MIN_INLINE_WIDTH = 350;

export function BoardRow({ row, onPress }: { row: BoardOrder; onPress(): void }): ReactElement {
  const { order, task, hasAlteration } = row;
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const clientName = useAppSelector((state) => selectClientName(state, order.clientId));
  const assignee = useRecord('members', task?.assigneeId);
  const dueDate = task?.dueDate ?? order.deadline;
  const dueText = formatDueDate(dueDate, today);
  const status = task && describeTaskStatus(task);
  const alterationText = hasAlteration && 'Alteration';

  return (
    <Touchable
      aria-label={joinParts(
        order.garmentType,
        clientName,
        dueText,
        alterationText,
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
          <View style={styles.details}>
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {clientName}
            </Text>
            <Text variant="caption" tone={dueDate < today ? 'danger' : undefined}>
              {dueText}
            </Text>
            {alterationText && (
              <Text variant="caption" tone="warning">
                {alterationText}
              </Text>
            )}
          </View>
        </Column>
        <Row gap="sm" style={width / fontScale < MIN_INLINE_WIDTH && styles.stacked}>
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
  stacked: { flexDirection: 'column', alignItems: 'flex-end', gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
