import { TASK_STATUSES } from '@/constants/labels';
import type { Tone } from '@/theme/tokens';
import type { Member, Order, Task } from '@/types';

import { countDaysBetween, formatDate, formatDueDate } from './dates';
import { formatOrderNumber } from './orders';
import { joinParts } from './text';

export interface OrderTask {
  /** The task's id. */
  id: string;
  task: Task;
  order: Order;
}

export function describeTaskStatus(task: Task): { label: string; tone: Tone } {
  return task.isSkipped ? { label: 'Skipped', tone: 'neutral' } : TASK_STATUSES[task.status];
}

/** Returns "Cotton kurti · #139". */
export function formatGarmentWithNumber(order: Pick<Order, 'garmentType' | 'number'>): string {
  return joinParts(order.garmentType, formatOrderNumber(order));
}

/** Returns "2 days late", "due today", "due Tue" within a week, or "due 24 Jan". */
export function formatShortDueDate(dueDate: string, today: string): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return formatDueDate(dueDate, today);
  return dayCount === 0 ? 'due today' : `due ${formatDate(dueDate, dayCount < 7 ? 'weekdayName' : 'short')}`;
}

/** Whether the member's task lists hold their own tasks rather than everyone's. */
export function hasPersonalTaskList({ permissions }: Member): boolean {
  return permissions.includes('tasks.move') && !permissions.includes('tasks.assign');
}

export function canMoveTask(member: Member, task: Task): boolean {
  if (!hasPersonalTaskList(member)) return member.permissions.includes('tasks.move');
  return task.assigneeId === null || task.assigneeId === member.id;
}

export function isTaskLate(task: Task, today: string): boolean {
  return task.status !== 'done' && task.dueDate !== null && task.dueDate < today;
}

export function hasOpenAlteration(task: Task): boolean {
  return task.status !== 'done' && task.note !== '';
}
