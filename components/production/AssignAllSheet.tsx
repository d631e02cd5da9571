import type { ReactElement } from 'react';

import { Column } from '@/components/ui/Flex';
import { Avatar } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ROLES, STAGES } from '@/constants/labels';
import { useAppSelector } from '@/hooks/useStore';
import { useEnqueueWrites } from '@/hooks/useWrites';
import { showToast } from '@/services/toasts';
import { selectAssignableMembers, selectOrderTasks, selectTaskLists } from '@/store/selectors/tasks';
import type { Member, Order } from '@/types';
import type { Write } from '@/types/writes';
import { formatCount } from '@/utils/numbers';
import { formatGarmentWithNumber } from '@/utils/tasks';
import { getFirstName, joinParts } from '@/utils/text';

/** Gives every stage that is not done to one member. Done stages keep the name of whoever did them. */
export function AssignAllSheet({ order, onClose }: { order: Order; onClose(): void }): ReactElement {
  const enqueueWrites = useEnqueueWrites();
  const members = useAppSelector(selectAssignableMembers);
  const boutiqueTasks = useAppSelector(selectTaskLists).todo;
  const openTasks = useAppSelector((state) => selectOrderTasks(state, order.id)).filter(
    (task) => task.status !== 'done',
  );

  async function assignTasks(member: Member): Promise<void> {
    onClose();
    const writes = openTasks.map((task): Write => ({
      resource: 'tasks',
      action: 'update',
      recordId: task.id,
      body: { assigneeId: member.id },
    }));
    if (await enqueueWrites(...writes)) {
      showToast('success', `${formatCount(writes.length, 'stage')} assigned to ${getFirstName(member.name)}`);
    }
  }

  function describeWorkload(member: Member): string {
    const taskCount = boutiqueTasks.filter(({ task }) => task.assigneeId === member.id).length;
    return joinParts(ROLES[member.role].label, `${formatCount(taskCount, 'task')} to do`);
  }

  return (
    <Sheet title="Assign all stages" subtitle={formatGarmentWithNumber(order)} onClose={onClose}>
      {openTasks.length === 0 ? (
        <Text tone="secondary">This order has no stages to assign right now.</Text>
      ) : (
        <Column gap="none">
          <Text tone="secondary">
            {`Who will do ${openTasks.map((task) => STAGES[task.stage].label.toLowerCase()).join(', ')}?`}
          </Text>
          {members.map((member) => (
            <ListRow
              key={member.id}
              leading={<Avatar name={member.name} />}
              title={member.name}
              subtitle={describeWorkload(member)}
              onPress={() => void assignTasks(member)}
            />
          ))}
        </Column>
      )}
    </Sheet>
  );
}
