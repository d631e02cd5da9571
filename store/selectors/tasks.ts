import { createSelector } from '@reduxjs/toolkit';

import { STAGE_SEQUENCE } from '@/constants/labels';
import type { Member, Task } from '@/types';
import { groupByKey, sortByKey } from '@/utils/collections';
import { isOrderInProgress } from '@/utils/orders';
import { hasPersonalTaskList, type OrderTask } from '@/utils/tasks';

import type { RootState } from '../types';
import { selectActiveMembers, selectMember } from './membership';
import { selectAll, selectById, selectToday } from './tables';

const NO_TASKS: Task[] = [];
const LAST_DATE = '9999-12-31';

export const selectTasksByOrder = createSelector([selectAll.tasks], (tasks) =>
  groupByKey(
    sortByKey(tasks, (task) => STAGE_SEQUENCE.indexOf(task.stage)),
    (task) => task.orderId,
  ),
);

/** In stage sequence. A draft has none, nor has an order whose confirmation is still queued. */
export function selectOrderTasks(state: RootState, orderId: string): Task[] {
  return selectTasksByOrder(state).get(orderId) ?? NO_TASKS;
}

/** The members who can work on a task, tailors first. */
export const selectAssignableMembers: (state: RootState) => Member[] = createSelector(
  [selectActiveMembers],
  (members) =>
    sortByKey(
      members.filter((member) => member.permissions.includes('tasks.move')),
      (member) => (member.role === 'tailor' ? 0 : 1),
    ),
);

const selectTasksWithOrders = createSelector([selectAll.tasks, selectById.orders], (tasks, orders) =>
  tasks.flatMap((task): OrderTask[] => {
    const order = orders[task.orderId];
    return order ? [{ id: task.id, task, order }] : [];
  }),
);

const selectOpenTasks = createSelector([selectTasksWithOrders], (rows) =>
  sortByKey(
    rows.filter(({ task, order }) => task.status !== 'done' && isOrderInProgress(order)),
    ({ task, order }) =>
      `${task.dueDate ?? LAST_DATE}${order.deadline}${order.id}${STAGE_SEQUENCE.indexOf(task.stage)}`,
  ),
);

export type TaskFilter = 'today' | 'todo' | 'unassigned' | 'done';

/** A tailor's lists hold only their own tasks, except `unassigned`. `today` includes the overdue ones. */
export const selectTaskLists: (state: RootState) => Record<TaskFilter, OrderTask[]> = createSelector(
  [selectTasksWithOrders, selectOpenTasks, selectMember, selectToday],
  (allRows, openRows, member, today) => {
    const isListed = ({ task }: OrderTask) => !member || !hasPersonalTaskList(member) || task.assigneeId === member.id;
    const todo = openRows.filter(isListed);
    const done = allRows.filter((row) => row.task.status === 'done' && !row.task.isSkipped && isListed(row));
    return {
      todo,
      today: todo.filter(({ task }) => (task.dueDate ?? LAST_DATE) <= today),
      unassigned: openRows.filter(({ task }) => task.assigneeId === null),
      done: sortByKey(done, ({ task }) => task.updatedAt, 'descending'),
    };
  },
);

export const selectTasksDueToday: (state: RootState) => Task[] = createSelector([selectTaskLists], (lists) =>
  lists.today.map(({ task }) => task),
);
