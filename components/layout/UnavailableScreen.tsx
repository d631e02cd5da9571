import type { ReactElement } from 'react';

import { MessageState } from '@/components/ui/MessageState';

import { goBack } from './navigation';
import { Screen } from './Screen';

const BACK_ACTION = { label: 'Go back', variant: 'tinted', onPress: goBack } as const;

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Not found">
      <MessageState
        icon="help-circle-outline"
        tone="neutral"
        title="Nothing here"
        message="It may have been deleted, or the link may be wrong."
        action={BACK_ACTION}
      />
    </Screen>
  );
}

export function NoAccessScreen(): ReactElement {
  return (
    <Screen title="No access">
      <MessageState
        icon="lock-closed-outline"
        tone="neutral"
        title="Not part of your role"
        message="Ask the boutique’s owner if you need this."
        action={BACK_ACTION}
      />
    </Screen>
  );
}
