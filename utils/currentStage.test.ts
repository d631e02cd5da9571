import stageCases from '@/cases/current-stage.json';
import type { Stage, Task } from '@/types';

import { findCurrentStage } from './orders';

test.each(stageCases)('findCurrentStage: $name', ({ tasks, expected }) => {
  const taskList = Object.entries(tasks).map(([stage, status]) => ({
    stage: stage as Stage,
    status: (status === 'skipped' ? 'done' : status) as Task['status'],
    isSkipped: status === 'skipped',
  }));

  expect(findCurrentStage(taskList)).toBe(expected);
});
