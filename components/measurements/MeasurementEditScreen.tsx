import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { FormFooter } from '@/components/forms/FormFooter';
import { FormScreen } from '@/components/forms/FormScreen';
import { RecordGate } from '@/components/layout/RecordGate';
import { FailedEntryNotice } from '@/components/sync/SyncBadge';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useToday } from '@/hooks/useClock';
import { useAppSelector } from '@/hooks/useStore';
import { selectClientName } from '@/store/selectors/clients';
import { selectOpenOrdersUsingSet } from '@/store/selectors/measurements';
import type { MeasurementSet } from '@/types';
import { formatSetDate } from '@/utils/measurements';
import { formatCount } from '@/utils/numbers';
import { formatGarmentWithNumber } from '@/utils/tasks';
import { joinParts } from '@/utils/text';

import { MeasurementFields } from './MeasurementFields';
import { MeasurementFooter } from './MeasurementFooter';
import { useKeypad } from './useKeypad';
import { useMeasurementEditForm } from './useMeasurementEditForm';

const TITLE = 'Edit measurements';
const MAX_LISTED_CHANGE_COUNT = 4;

export function MeasurementEditScreen(): ReactElement {
  return (
    <RecordGate resource="measurementSets" title={TITLE}>
      {(measurementSet) => <MeasurementEditForm measurementSet={measurementSet} />}
    </RecordGate>
  );
}

function MeasurementEditForm({ measurementSet }: { measurementSet: MeasurementSet }): ReactElement {
  const today = useToday();
  const clientName = useAppSelector((state) => selectClientName(state, measurementSet.clientId));
  const openOrders = useAppSelector((state) => selectOpenOrdersUsingSet(state, measurementSet.id));
  const { form, base, remoteChanges, failedEntry, submit, submitAsNewSet } = useMeasurementEditForm(measurementSet);
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const keypad = useKeypad(form);
  useAndroidBack(keypad.onBack);
  const isUsedByOrders = openOrders.length > 0 && failedEntry?.action !== 'create';
  const orderNames = openOrders.map(formatGarmentWithNumber).join('\n');

  return (
    <FormScreen
      control={control}
      title={TITLE}
      subtitle={joinParts(clientName, formatSetDate(measurementSet, today))}
      footer={
        <MeasurementFooter form={form} keypad={keypad}>
          <RemoteChangesNotice changes={remoteChanges} />
          <FormFooter control={control} label="Save changes" onPress={submit} />
          {isUsedByOrders && (
            <Button label="Save as a new set" variant="tinted" isBusy={isSubmitting} onPress={submitAsNewSet} />
          )}
        </MeasurementFooter>
      }
    >
      {remoteChanges.length === 0 && <FailedEntryNotice entry={failedEntry} />}
      {isUsedByOrders && (
        <Notice
          tone="warning"
          title={`Used by ${formatCount(openOrders.length, 'open order')}`}
          message={`${orderNames}\nYour changes apply there too, unless you save them as a new set.`}
        />
      )}
      <MeasurementFields form={form} keypad={keypad} reference={base} />
    </FormScreen>
  );
}

function RemoteChangesNotice({ changes }: { changes: string[] }): ReactElement | null {
  if (changes.length === 0) return null;
  const unlistedCount = changes.length - MAX_LISTED_CHANGE_COUNT;
  const sentences = [
    ...changes.slice(0, MAX_LISTED_CHANGE_COUNT),
    ...(unlistedCount > 0 ? [`And ${formatCount(unlistedCount, 'more change')}.`] : []),
    'What you typed is still here. Save again to use it.',
  ];
  return <Notice tone="danger" title="Changed on another phone" message={sentences.join(' ')} />;
}
