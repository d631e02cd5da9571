import { original } from '@reduxjs/toolkit';

import type { Order, Task } from '@/types';
import type { WriteOf } from '@/types/writes';
import { findCurrentStage, isOrderOpen } from '@/utils/orders';

import type { OverlayContext } from './context';
import type { Tables } from '../records/tables';

export function applyTaskWrite(write: WriteOf<'tasks'>, { tables, memberId, createdAt }: OverlayContext): void {
  const task = tables.tasks.entities[write.recordId];
  const order = tables.orders.entities[task?.orderId ?? ''];
  if (!task || !order || !isOrderOpen(order)) return;
  const orderTasks = listOrderTasks(tables, order.id);

  if (write.action === 'update') {
    Object.assign(task, write.body);
  } else if (write.action === 'reopen') {
    const reopenedTasks = orderTasks.filter(
      (other) => other === task || (order.status === 'ready' && other.stage === 'finishing'),
    );
    for (const reopened of reopenedTasks) {
      if (reopened.status === 'done') Object.assign(reopened, { status: 'todo', isSkipped: false });
    }
    Object.assign(task, write.body);
  } else if (task.status !== 'done') {
    task.status = write.action === 'start' ? 'started' : 'done';
    task.isSkipped = write.action === 'skip';
    if (!tables.members.entities[memberId]?.permissions.includes('tasks.assign')) task.assigneeId ??= memberId;
  }
  task.updatedAt = createdAt;
  updateProgress(order, orderTasks, createdAt);
}

function listOrderTasks(tables: Tables, orderId: string): Task[] {
  // Scanning the original avoids creating a draft of every task.
  const tasks = Object.values(original(tables.tasks)?.entities ?? {}).filter((task) => task.orderId === orderId);
  return tasks.flatMap(({ id }) => tables.tasks.entities[id] ?? []);
}

function updateProgress(order: Order, tasks: Task[], changedAt: string): void {
  order.currentStage = findCurrentStage(tasks);
  order.readyAt = order.currentStage ? null : (order.readyAt ?? changedAt);
  if (!order.currentStage) order.status = 'ready';
  else if (tasks.some((task) => task.status !== 'todo' && !task.isSkipped) || order.status === 'ready') {
    order.status = 'in_production';
  }
}
