import { STAGES } from '@/constants/labels';
import { useEnqueueWrites } from '@/hooks/useWrites';
import { showToast } from '@/services/toasts';
import type { Task } from '@/types';
import type { Write } from '@/types/writes';

type TaskActions = Record<'start' | 'complete' | 'skip' | 'reopen', () => Promise<void>>;

/** Returns the one-tap status changes of `task`. Those that finish it offer Undo. */
export function useTaskActions(task: Task): TaskActions {
  const enqueueWrites = useEnqueueWrites();
  const target = { resource: 'tasks', recordId: task.id } as const;
  const startWrite: Write = { ...target, action: 'start' };
  const reopenWrite: Write = { ...target, action: 'reopen', body: {} };
  const stageLabel = STAGES[task.stage].label;

  async function finishTask(action: 'complete' | 'skip', message: string): Promise<void> {
    // Reopening always gives `todo`, so a task that was started is started again.
    const undoWrites = task.status === 'started' ? [reopenWrite, startWrite] : [reopenWrite];
    if (await enqueueWrites({ ...target, action })) {
      showToast('success', message, { label: 'Undo', onPress: () => void enqueueWrites(...undoWrites) });
    }
  }

  return {
    start: async () => {
      if (await enqueueWrites(startWrite)) showToast('success', `${stageLabel} started`);
    },
    complete: () =>
      finishTask('complete', task.stage === 'finishing' ? 'Finishing done. The order is ready.' : `${stageLabel} done`),
    skip: () => finishTask('skip', `${stageLabel} skipped`),
    reopen: async () => {
      if (await enqueueWrites(reopenWrite)) showToast('success', `${stageLabel} reopened`);
    },
  };
}
