import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/theme/tokens';
import type { Failure } from '@/types/failure';
import type { IconName } from '@/types/icons';
import { describeFailure } from '@/utils/failures';

import { Button, type ButtonProps } from './Button';
import { Column } from './Flex';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface MessageStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Pass `canCreate && {…}` for an action that depends on the role. */
  action?: ButtonProps | false;
  children?: ReactNode;
}

/** Fills the space of content that is empty, missing or unavailable, and says what to do next. */
export function MessageState({ icon, tone, title, message, action, children }: MessageStateProps): ReactElement {
  return (
    <Column align="center" justify="center" gap="sm" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={80} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text tone="secondary" align="center">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Column>
  );
}

export function NoMatchesState({ message = 'Try another search or filter.' }: { message?: string }): ReactElement {
  return <MessageState icon="search-outline" tone="neutral" title="No matches" message={message} />;
}

/** For a search that has not covered every older record. `recordName` is plural. */
export function NoRecentMatchesState({ recordName }: { recordName: string }): ReactElement {
  const message = `Older ${recordName} haven’t been searched.`;
  return <MessageState icon="search-outline" tone="neutral" title={`Not in recent ${recordName}`} message={message} />;
}

export function FailureState({ failure, onRetry }: { failure: Failure; onRetry(): unknown }): ReactElement {
  const isOffline = failure.status === 0;
  return (
    <MessageState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={isOffline ? 'No connection' : 'Couldn’t load this'}
      message={describeFailure(failure)}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingVertical: spacing.xxxl },
  title: { marginTop: spacing.xs },
  action: { marginTop: spacing.md, minWidth: 200 },
});
