import { createSelector } from '@reduxjs/toolkit';

import type { Order, Stage, Task } from '@/types';
import { sortByKey } from '@/utils/collections';
import { isOrderInProgress } from '@/utils/orders';
import { hasOpenAlteration } from '@/utils/tasks';

import type { RootState } from '../types';
import { selectAll } from './tables';
import { selectTasksByOrder } from './tasks';

export interface BoardOrder {
  order: Order;
  stage: Stage;
  /** The task of `stage`. It is undefined while the order's confirmation is queued. */
  task: Task | undefined;
  hasAlteration: boolean;
}

/** The orders in progress, the earliest due first. */
export const selectBoardOrders: (state: RootState) => BoardOrder[] = createSelector(
  [selectAll.orders, selectTasksByOrder],
  (orders, tasksByOrder) => {
    const rows = orders.filter(isOrderInProgress).map((order) => {
      const stage = order.currentStage ?? 'sourcing';
      const tasks = tasksByOrder.get(order.id) ?? [];
      const task = tasks.find((candidate) => candidate.stage === stage);
      return { order, stage, task, hasAlteration: tasks.some(hasOpenAlteration) };
    });
    return sortByKey(rows, ({ order, task }) => `${task?.dueDate ?? order.deadline}${order.createdAt}`);
  },
);
