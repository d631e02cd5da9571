import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ListScreen } from '@/components/layout/ListScreen';
import { InboxButton } from '@/components/notifications/InboxButton';
import type { Option } from '@/components/ui/Chips';
import { MessageState, type MessageStateProps } from '@/components/ui/MessageState';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useMembership, usePermission } from '@/hooks/useMembership';
import { useAppSelector } from '@/hooks/useStore';
import { selectTaskLists, type TaskFilter } from '@/store/selectors/tasks';
import { hasPersonalTaskList } from '@/utils/tasks';
import { getFirstName, joinParts } from '@/utils/text';

import { TaskCard } from './TaskCard';
import { useTapLock } from './useTapLock';
import { useTaskPolling } from './useTaskPolling';

function listFilters(isPersonal: boolean): Option<TaskFilter>[] {
  return [
    { value: 'today', label: 'Today' },
    { value: 'todo', label: isPersonal ? 'Mine' : 'To do' },
    { value: 'unassigned', label: 'Unassigned' },
    { value: 'done', label: 'Done' },
  ];
}

const EMPTY_STATES: Record<TaskFilter, MessageStateProps> = {
  today: { icon: 'sunny-outline', title: 'Nothing due today', message: 'No task is late, either.' },
  todo: { icon: 'cut-outline', title: 'Nothing to do', message: 'New work appears here when an order is confirmed.' },
  unassigned: { icon: 'people-outline', title: 'Nothing unassigned', message: 'No task is waiting for someone.' },
  done: { icon: 'checkmark-done-outline', title: 'Nothing done yet', message: 'Finished tasks appear here.' },
};

function setFilter(filter: TaskFilter): void {
  router.setParams({ filter });
}

function EmptyTaskList({ filter, hasUnassigned }: { filter: TaskFilter; hasUnassigned: boolean }): ReactElement {
  const canCreateOrder = usePermission('orders.write');
  if (filter !== 'todo') return <MessageState {...EMPTY_STATES[filter]} />;
  return hasUnassigned ? (
    <MessageState
      {...EMPTY_STATES.todo}
      message="There’s work that no one has taken yet."
      action={{ label: 'See unassigned tasks', variant: 'tinted', onPress: () => setFilter('unassigned') }}
    />
  ) : (
    <MessageState
      {...EMPTY_STATES.todo}
      action={canCreateOrder && { label: 'New order', icon: 'add', onPress: () => router.push('/orders/new') }}
    />
  );
}

export function TasksScreen(): ReactElement {
  useTaskPolling();
  const { member } = useMembership();
  const params = useLocalSearchParams<{ filter?: string }>();
  const lists = useAppSelector(selectTaskLists);
  const tapLock = useTapLock();
  const isPersonal = hasPersonalTaskList(member);
  const options = listFilters(isPersonal);
  const filter = options.find((option) => option.value === params.filter)?.value ?? 'todo';
  const countText = filter === 'today' ? `${lists.today.length} due today or late` : `${lists.todo.length} to do`;

  return (
    <ListScreen
      title={isPersonal ? 'My tasks' : 'Tasks'}
      subtitle={joinParts(isPersonal && getFirstName(member.name), countText)}
      actions={<InboxButton />}
      toolbar={<SegmentedTabs label="Tasks to show" options={options} value={filter} onChange={setFilter} />}
      layout="cards"
      rows={lists[filter]}
      filterKey={filter}
      renderRow={({ task }) => <TaskCard task={task} tapLock={tapLock} />}
      empty={<EmptyTaskList filter={filter} hasUnassigned={lists.unassigned.length > 0} />}
    />
  );
}
