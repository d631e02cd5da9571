import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { SyncBadge, SyncNotice } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, RowsCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { MessageState } from '@/components/ui/MessageState';
import { Text } from '@/components/ui/Text';
import { usePermission } from '@/hooks/useMembership';
import { useAppSelector } from '@/hooks/useStore';
import {
  selectBestMeasurementSet,
  selectClientMeasurementSets,
  selectPreviousMeasurementSet,
} from '@/store/selectors/measurements';
import type { MeasurementSet } from '@/types';
import { formatDate, getIndiaDate } from '@/utils/dates';
import { formatSetName, MEASUREMENT_UNITS } from '@/utils/measurements';
import { formatCount } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

import { MeasurementGrid } from './MeasurementGrid';

function formatTakenDate({ takenAt }: MeasurementSet): string {
  return formatDate(getIndiaDate(takenAt), 'withYear');
}

/** A client's sets, newest first. The newest shows its values, and the others do after a tap. */
export function MeasurementSetList({ clientId }: { clientId: string }): ReactElement {
  const canWrite = usePermission('clients.write');
  const measurementSets = useAppSelector((state) => selectClientMeasurementSets(state, clientId));
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const openForm = () => router.push({ pathname: '/measurements/new', params: { clientId } });

  if (measurementSets.length === 0) {
    return (
      <MessageState
        icon="body-outline"
        title="No measurements yet"
        message="Take them once and use them for every order."
        action={canWrite && { label: 'Take measurements', icon: 'add', onPress: openForm }}
      />
    );
  }
  return (
    <>
      {measurementSets.map((measurementSet, index) => {
        const { id, values } = measurementSet;
        if (index === 0 || expandedIds.includes(id)) return <SetCard key={id} measurementSet={measurementSet} />;
        return (
          <RowsCard key={id}>
            <ListRow
              title={formatSetName(measurementSet)}
              subtitle={joinParts(
                formatTakenDate(measurementSet),
                formatCount(Object.keys(values).length, 'measurement'),
              )}
              trailing={
                <SyncBadge recordId={id}>
                  <Icon name="chevron-down" size={18} />
                </SyncBadge>
              }
              onPress={() => setExpandedIds([...expandedIds, id])}
            />
          </RowsCard>
        );
      })}
      {canWrite && <Button label="Measure another garment" icon="add" variant="outline" onPress={openForm} />}
    </>
  );
}

function SetCard({ measurementSet }: { measurementSet: MeasurementSet }): ReactElement {
  const { id, clientId, garmentType, unit, notes } = measurementSet;
  const canWrite = usePermission('clients.write');
  const previous = useAppSelector((state) => selectPreviousMeasurementSet(state, measurementSet));
  const isLatest = useAppSelector((state) => selectBestMeasurementSet(state, clientId, garmentType)?.id === id);
  const name = formatSetName(measurementSet);

  return (
    <Card>
      <Row gap="sm">
        <Column fill gap="none">
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <Text variant="caption" tone="secondary">
            {joinParts(formatTakenDate(measurementSet), MEASUREMENT_UNITS[unit].label)}
          </Text>
        </Column>
        {isLatest && <Badge label="Latest" tone="success" />}
        {canWrite && (
          <IconButton
            icon="create-outline"
            label={`Edit ${name} measurements`}
            onPress={() => router.push(`/measurements/${id}/edit`)}
          />
        )}
      </Row>
      <SyncNotice recordId={id} />
      <MeasurementGrid measurementSet={measurementSet} previous={previous} />
      {notes ? <Text tone="secondary">{notes}</Text> : null}
      {canWrite && (
        <Button
          label="New set from this one"
          icon="copy-outline"
          variant="tinted"
          onPress={() => router.push({ pathname: '/measurements/new', params: { clientId, copyFrom: id } })}
        />
      )}
    </Card>
  );
}
