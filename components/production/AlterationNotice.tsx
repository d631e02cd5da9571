import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { Task } from '@/types';

export function AlterationNotice({ task, title = 'Alteration' }: { task: Task; title?: string }): ReactElement | null {
  if (!task.note) return null;
  const tone = task.status === 'done' ? 'neutral' : 'warning';
  return <Notice tone={tone} icon="construct" title={title} message={task.note} />;
}
