import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OrderThumbnail } from '@/components/sketches/OrderThumbnail';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { STAGES, TASK_STATUSES } from '@/constants/labels';
import { useToday } from '@/hooks/useClock';
import { useMembership } from '@/hooks/useMembership';
import { useRecord } from '@/hooks/useRecord';
import { spacing } from '@/theme/tokens';
import type { Task } from '@/types';
import { formatDate, formatDueDate, getIndiaDate } from '@/utils/dates';
import { isOrderInProgress } from '@/utils/orders';
import { canMoveTask, formatGarmentWithNumber, hasPersonalTaskList, isTaskLate } from '@/utils/tasks';
import { joinParts } from '@/utils/text';

import { AlterationNotice } from './AlterationNotice';
import { FailedTaskNotice } from './FailedTaskNotice';
import { TaskButtons } from './TaskButtons';
import type { TapLock } from './useTapLock';

function describeSchedule(task: Task, today: string): string {
  if (task.status === 'done') return `Done ${formatDate(getIndiaDate(task.updatedAt))}`;
  return task.dueDate ? formatDueDate(task.dueDate, today) : 'No due date';
}

export function TaskCard({ task, tapLock }: { task: Task; tapLock: TapLock }): ReactElement | null {
  const { member } = useMembership();
  const today = useToday();
  const order = useRecord('orders', task.orderId);
  const assignee = useRecord('members', task.assigneeId);
  if (!order) return null;

  const stageLabel = STAGES[task.stage].label;
  const isMovable = isOrderInProgress(order) || (order.status === 'ready' && task.stage === 'finishing');
  return (
    <Column
      role="group"
      aria-label={joinParts(stageLabel, formatGarmentWithNumber(order))}
      style={tapLock.isLocked && styles.locked}
    >
      <Card>
        <Touchable onPress={() => router.push(`/orders/${order.id}`)}>
          <Row>
            <OrderThumbnail order={order} size={68} />
            <Column fill gap="none">
              <Row wrap gap="none" style={styles.line}>
                <Text variant="figure">{stageLabel}</Text>
                <SyncBadge recordId={task.id}>
                  {task.status === 'started' && <Badge {...TASK_STATUSES.started} />}
                </SyncBadge>
              </Row>
              <Text tone="secondary" numberOfLines={2}>
                {formatGarmentWithNumber(order)}
              </Text>
              <Row wrap gap="none" style={styles.line}>
                <Text variant="label" tone={isTaskLate(task, today) ? 'danger' : undefined}>
                  {describeSchedule(task, today)}
                </Text>
                {!hasPersonalTaskList(member) && (
                  <Text variant="caption" tone="secondary" numberOfLines={1}>
                    {assignee?.name ?? 'Unassigned'}
                  </Text>
                )}
              </Row>
            </Column>
            <Icon name="chevron-forward" size={18} />
          </Row>
        </Touchable>
        <FailedTaskNotice taskId={task.id} />
        <AlterationNotice task={task} />
        {isMovable && canMoveTask(member, task) && <TaskButtons task={task} onPressed={tapLock.acquire} />}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none' }, line: { columnGap: spacing.sm } });
