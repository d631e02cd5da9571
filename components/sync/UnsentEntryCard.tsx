import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { QueueEntry } from '@/store/queue/entry';
import { retryEntry } from '@/store/queue/submit';
import { formatInstant } from '@/utils/dates';
import { joinParts } from '@/utils/text';

import { FailureDetails } from './FailureDetails';
import { type FixTarget, selectFixTarget } from './fixTarget';
import { useDiscardEntry } from './useDiscardEntry';

interface UnsentEntryCardProps {
  entry: QueueEntry;
  /** Whether the entry waits for a failed one. */
  isHeld: boolean;
  onFix(target: FixTarget): void;
}

export function UnsentEntryCard({ entry, isHeld, onFix }: UnsentEntryCardProps): ReactElement {
  const discard = useDiscardEntry();
  const { summary, failure } = entry;

  return (
    <Column role="group" aria-label={joinParts(summary.title, summary.detail)}>
      <Card>
        <Column gap="none">
          <Row gap="sm">
            <Column fill>
              <Text variant="strong">{summary.title}</Text>
            </Column>
            {failure ? <Badge label="Not saved" tone="danger" /> : <Badge label="Pending sync" tone="warning" />}
          </Row>
          {summary.detail ? <Text>{summary.detail}</Text> : null}
          <Text variant="caption" tone="secondary">{`Entered ${formatInstant(entry.createdAt)}`}</Text>
        </Column>
        {failure && <FailureDetails failure={failure} />}
        {isHeld && <Text tone="secondary">Waiting for an earlier change that couldn’t be saved.</Text>}
        <Row gap="sm" justify="flex-end">
          <Button
            fill={Boolean(failure)}
            compact={!failure}
            label="Discard"
            variant="outline"
            onPress={() => void discard(entry)}
          />
          {failure && <RecoveryButton entry={entry} onFix={onFix} />}
        </Row>
      </Card>
    </Column>
  );
}

function RecoveryButton({ entry, onFix }: Omit<UnsentEntryCardProps, 'isHeld'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const target = useAppSelector((state) => selectFixTarget(state, entry), shallowEqual);
  if (target) return <Button fill label="Fix" onPress={() => onFix(target)} />;
  // A deletion is permanent, so a retry would get the same refusal.
  if (entry.failure?.code === 'client_deleted') return null;
  return <Button fill label="Try again" variant="tinted" onPress={() => dispatch(retryEntry(entry))} />;
}
