import { STAGES } from '@/constants/labels';
import type { MeasurementSet, Member, Order, Task } from '@/types';

import { formatDate } from './dates';
import { formatFieldName, formatMeasurement } from './measurements';
import { formatGarmentWithNumber, hasOpenAlteration } from './tasks';

type Measurements = Pick<MeasurementSet, 'unit' | 'values' | 'notes'>;

function formatMeasurements({ unit, values, notes }: Measurements): string {
  const lines = Object.entries(values).map(
    ([key, value]) => `${formatFieldName(key)}: ${formatMeasurement(value, unit)}`,
  );
  return [`Measurements (${unit === 'in' ? 'inches' : 'cm'})`, ...lines, notes].filter(Boolean).join('\n');
}

/** The order's fields are an allowlist, which keeps prices and the customer link out of the message. */
export function buildTailorMessage(
  order: Pick<Order, 'garmentType' | 'number' | 'deadline' | 'designNotes'>,
  measurementSet: Measurements | undefined,
  tasks: readonly Task[],
): string {
  const paragraphs = [
    `${formatGarmentWithNumber(order)}\nDue ${formatDate(order.deadline)}`,
    ...tasks.filter(hasOpenAlteration).map((task) => `Alteration (${STAGES[task.stage].label})\n${task.note}`),
    measurementSet && formatMeasurements(measurementSet),
    order.designNotes && `Design notes\n${order.designNotes}`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

/** Prefers an assigned tailor, open stages first, then any assignee, then the boutique's only tailor. */
export function findDefaultRecipient(candidates: readonly Member[], tasks: readonly Task[]): Member | undefined {
  const openTasks = tasks.filter((task) => task.status !== 'done');
  const assignees = [...openTasks, ...tasks].flatMap((task) => candidates.filter(({ id }) => id === task.assigneeId));
  const tailors = candidates.filter(({ role }) => role === 'tailor');
  return (
    assignees.find(({ role }) => role === 'tailor') ?? assignees[0] ?? (tailors.length === 1 ? tailors[0] : undefined)
  );
}
