import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { MeasurementGrid } from '@/components/measurements/MeasurementGrid';
import { SketchGallery } from '@/components/sketches/SketchGallery';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Spinner } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { usePermission } from '@/hooks/useMembership';
import { useLoadedRecord } from '@/hooks/useRecord';
import type { Order } from '@/types';
import { describeFailure } from '@/utils/failures';
import { isOrderOpen } from '@/utils/orders';

function LabelledPart({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
    </Column>
  );
}

function LabelledNotes({ label, text }: { label: string; text: string | undefined }): ReactElement | null {
  return text ? (
    <LabelledPart label={label}>
      <Text selectable tone="secondary">
        {text}
      </Text>
    </LabelledPart>
  ) : null;
}

/** What the tailor works from: measurements, notes and sketches. */
export function OrderDesignCard({ order }: { order: Order }): ReactElement {
  const { record: measurementSet, failure, retry } = useLoadedRecord('measurementSets', order.measurementSetId);
  const canAdd = usePermission('orders.write') && isOrderOpen(order) && !order.measurementSetId;

  function renderMeasurements(): ReactElement {
    if (measurementSet) return <MeasurementGrid measurementSet={measurementSet} />;
    if (!order.measurementSetId) return <Text tone="secondary">No measurements on this order.</Text>;
    if (!failure) return <Spinner />;
    return (
      <Column align="flex-start">
        <Text tone="secondary">{describeFailure(failure)}</Text>
        <TextButton label="Retry" onPress={retry} />
      </Column>
    );
  }

  const addAction = {
    label: 'Add',
    accessibilityLabel: 'Add measurements',
    icon: 'add',
    onPress: () => router.push(`/orders/${order.id}/edit`),
  } as const;
  return (
    <Card>
      <SectionTitle
        title="Measurements"
        note={measurementSet && (measurementSet.unit === 'in' ? 'inches' : 'centimetres')}
        action={canAdd ? addAction : undefined}
      />
      {renderMeasurements()}
      <LabelledNotes label="Fitting notes" text={measurementSet?.notes} />
      <LabelledNotes label="Design notes" text={order.designNotes} />
      {order.sketchUrls.length > 0 && (
        <LabelledPart label="Sketches">
          <SketchGallery urls={order.sketchUrls} />
        </LabelledPart>
      )}
    </Card>
  );
}
