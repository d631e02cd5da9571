import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import type { Task } from '@/types';

import { useTaskActions } from './useTaskActions';

/** Start and Mark done for an open task, and Reopen for a done one. */
export function TaskButtons({ task, onPressed }: { task: Task; onPressed(): void }): ReactElement {
  const { start, complete, reopen } = useTaskActions(task);
  const runAction = (action: () => Promise<void>) => {
    onPressed();
    return action();
  };

  if (task.status === 'done') {
    return <Button label="Reopen" icon="arrow-undo-outline" variant="outline" onPress={() => runAction(reopen)} />;
  }
  return (
    <Row gap="sm">
      {task.status === 'todo' && (
        <Button fill label="Start" icon="play" variant="tinted" onPress={() => runAction(start)} />
      )}
      <Button
        fill
        label="Mark done"
        icon="checkmark-circle"
        variant={task.status === 'started' ? 'primary' : 'outline'}
        onPress={() => runAction(complete)}
      />
    </Row>
  );
}
