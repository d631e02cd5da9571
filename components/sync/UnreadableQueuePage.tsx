import type { ReactElement } from 'react';

import { StandalonePage } from '@/components/layout/StandalonePage';
import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { useConfirm } from '@/contexts/DialogContext';
import { useAppDispatch } from '@/hooks/useStore';
import { eraseUnreadableQueue, restoreSession } from '@/store/session/lifecycle';

/** Shown when the write queue's database cannot be read. Only the user can decide to give it up. */
export function UnreadableQueuePage(): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  async function eraseQueue(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Erase unsent changes?',
      message:
        'Anything entered on this phone that hadn’t synced will be lost, payments included. Check your latest entries afterwards.',
      confirmLabel: 'Erase and continue',
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(eraseUnreadableQueue());
  }

  return (
    <StandalonePage>
      <MessageState
        icon="warning-outline"
        tone="warning"
        title="Can’t read this phone’s unsent changes"
        message="Free up some storage and try again. Everything that has synced is safe on the server."
        action={{ label: 'Try again', icon: 'refresh', onPress: () => dispatch(restoreSession()) }}
      />
      <Button label="Erase unsent changes" variant="dangerTinted" onPress={eraseQueue} />
    </StandalonePage>
  );
}
