import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ListScreen } from '@/components/layout/ListScreen';
import { InboxButton } from '@/components/notifications/InboxButton';
import type { Option } from '@/components/ui/Chips';
import { MessageState, type MessageStateProps } from '@/components/ui/MessageState';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useMembership } from '@/hooks/useMembership';
import { useAppSelector } from '@/hooks/useStore';
import { selectTaskLists, type TaskFilter } from '@/store/selectors/tasks';
import { hasPersonalTaskList } from '@/utils/tasks';
import { getFirstName, joinParts } from '@/utils/text';

import { TaskCard } from './TaskCard';
import { useTaskPolling } from './useTaskPolling';

const COMMON_FILTERS: Option<TaskFilter>[] = [
  { value: 'unassigned', label: 'Unassigned' },
  { value: 'done', label: 'Done' },
];
/** Without `today`, since "Mine" starts with the tasks that are late or due today. */
const PERSONAL_FILTERS: Option<TaskFilter>[] = [{ value: 'todo', label: 'Mine' }, ...COMMON_FILTERS];
const TEAM_FILTERS: Option<TaskFilter>[] = [
  { value: 'today', label: 'Today' },
  { value: 'todo', label: 'To do' },
  ...COMMON_FILTERS,
];

const EMPTY_STATES: Record<TaskFilter, MessageStateProps> = {
  today: { icon: 'sunny-outline', title: 'Nothing due today', message: 'No task is late, either.' },
  todo: { icon: 'cut-outline', title: 'Nothing to do', message: 'New work appears here when an order is confirmed.' },
  unassigned: { icon: 'people-outline', title: 'Nothing unassigned', message: 'No task is waiting for someone.' },
  done: { icon: 'checkmark-done-outline', title: 'Nothing done yet', message: 'Finished tasks appear here.' },
};

export function TasksScreen(): ReactElement {
  useTaskPolling();
  const { member } = useMembership();
  const params = useLocalSearchParams<{ filter?: string }>();
  const lists = useAppSelector(selectTaskLists);
  const isPersonal = hasPersonalTaskList(member);
  const options = isPersonal ? PERSONAL_FILTERS : TEAM_FILTERS;
  const filter = options.find((option) => option.value === params.filter)?.value ?? 'todo';
  const selectFilter = (value: TaskFilter) => router.setParams({ filter: value });
  const suggestsUnassigned = filter === 'todo' && lists.unassigned.length > 0;

  return (
    <ListScreen
      title={isPersonal ? 'My tasks' : 'Tasks'}
      subtitle={joinParts(isPersonal && getFirstName(member.name), `${lists.todo.length} to do`)}
      actions={<InboxButton />}
      toolbar={<SegmentedTabs label="Tasks to show" options={options} value={filter} onChange={selectFilter} />}
      layout="cards"
      rows={lists[filter]}
      filterKey={filter}
      renderRow={({ task }) => <TaskCard task={task} />}
      empty={
        suggestsUnassigned ? (
          <MessageState
            {...EMPTY_STATES.todo}
            message="There’s work that no one has taken yet."
            action={{ label: 'See unassigned tasks', variant: 'tinted', onPress: () => selectFilter('unassigned') }}
          />
        ) : (
          <MessageState {...EMPTY_STATES[filter]} />
        )
      }
    />
  );
}
