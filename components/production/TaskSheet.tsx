import { type ReactElement, type ReactNode, useState } from 'react';

import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { ChipGroup } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Flex';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { ValueRow } from '@/components/ui/ValueRow';
import { STAGES } from '@/constants/labels';
import { useToday } from '@/hooks/useClock';
import { useMembership, usePermission } from '@/hooks/useMembership';
import { useRecord } from '@/hooks/useRecord';
import { useEnqueueWrites } from '@/hooks/useWrites';
import type { Order, Schemas, Task } from '@/types';
import { formatDate, formatDueDate } from '@/utils/dates';
import { isOrderInProgress, isOrderOpen } from '@/utils/orders';
import { canMoveTask, describeTaskStatus, formatGarmentWithNumber, isTaskLate } from '@/utils/tasks';

import { AlterationNotice } from './AlterationNotice';
import { AlterationSheet } from './AlterationSheet';
import { AssignAllSheet } from './AssignAllSheet';
import { FailedTaskNotice } from './FailedTaskNotice';
import { TaskButtons } from './TaskButtons';
import { NO_ASSIGNEE, toAssigneeId, useAssigneeOptions } from './useAssigneeOptions';
import { useTaskActions } from './useTaskActions';

interface TaskProps {
  task: Task;
  order: Order;
}

/** Each change is saved at once. */
function AssignmentFields({ task, order }: TaskProps): ReactElement {
  const enqueueWrites = useEnqueueWrites();
  const options = useAssigneeOptions();
  const updateTask = (body: Schemas['TaskPatch']) =>
    void enqueueWrites({ resource: 'tasks', action: 'update', recordId: task.id, body });
  const isAfterDeadline = task.dueDate !== null && task.dueDate > order.deadline;

  return (
    <>
      <FieldFrame label="Assigned to">
        <ChipGroup
          wrap
          label="Assigned to"
          options={options}
          value={task.assigneeId ?? NO_ASSIGNEE}
          onChange={(value) => updateTask({ assigneeId: toAssigneeId(value) })}
        />
      </FieldFrame>
      <DateField
        label="Due date"
        value={task.dueDate}
        onChange={(dueDate) => updateTask({ dueDate })}
        hint={`The order is due ${formatDate(order.deadline)}.`}
        warning={isAfterDeadline ? `That’s after the order’s deadline, ${formatDate(order.deadline)}.` : undefined}
      />
    </>
  );
}

function AssignmentValues({ task }: { task: Task }): ReactElement {
  const assignee = useRecord('members', task.assigneeId);
  return (
    <>
      <ValueRow label="Assigned to" value={assignee?.name ?? 'Unassigned'} />
      <ValueRow label="Due date" value={task.dueDate ? formatDate(task.dueDate) : 'Not set'} />
    </>
  );
}

export function TaskSheet({
  task,
  order,
  children,
  onClose,
}: TaskProps & { children?: ReactNode; onClose(): void }): ReactElement {
  const { member } = useMembership();
  const today = useToday();
  const { skip } = useTaskActions(task);
  const [nestedSheet, setNestedSheet] = useState<'assignAll' | 'alteration' | null>(null);
  const isDone = task.status === 'done';
  const canAssign = usePermission('tasks.assign') && isOrderOpen(order);
  const canMove = canMoveTask(member, task) && isOrderOpen(order);
  const closeNestedSheet = () => setNestedSheet(null);
  const skipStage = () => {
    onClose();
    void skip();
  };

  return (
    <Sheet
      title={STAGES[task.stage].label}
      subtitle={formatGarmentWithNumber(order)}
      onClose={onClose}
      footer={canMove && <TaskButtons task={task} onPressed={onClose} />}
    >
      <Row wrap gap="sm">
        <Badge {...describeTaskStatus(task)} />
        <SyncBadge recordId={task.id} />
        {task.dueDate && isOrderInProgress(order) && isTaskLate(task, today) && (
          <Text variant="label" tone="danger">
            {formatDueDate(task.dueDate, today)}
          </Text>
        )}
      </Row>
      <FailedTaskNotice taskId={task.id} onNavigate={onClose} />
      <AlterationNotice task={task} />
      {children}
      {canAssign ? <AssignmentFields task={task} order={order} /> : <AssignmentValues task={task} />}
      {canAssign && !isDone && (
        <Row justify="space-between">
          <TextButton label="Assign all stages" icon="people-outline" onPress={() => setNestedSheet('assignAll')} />
          {task.stage !== 'finishing' && (
            <TextButton label="Skip this stage" icon="play-skip-forward-outline" onPress={skipStage} />
          )}
        </Row>
      )}
      {canMove && isDone && (
        <TextButton label="Reopen with a note" icon="construct-outline" onPress={() => setNestedSheet('alteration')} />
      )}
      {nestedSheet === 'assignAll' && <AssignAllSheet order={order} onClose={closeNestedSheet} />}
      {nestedSheet === 'alteration' && <AlterationSheet order={order} stage={task.stage} onClose={closeNestedSheet} />}
    </Sheet>
  );
}
