import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FormFooter } from '@/components/forms/FormFooter';
import { FormScreen } from '@/components/forms/FormScreen';
import { goBack } from '@/components/layout/navigation';
import { NotFoundScreen } from '@/components/layout/UnavailableScreen';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useToday } from '@/hooks/useClock';
import { useRecord } from '@/hooks/useRecord';
import type { Client, MeasurementSet } from '@/types';
import { formatSetDate } from '@/utils/measurements';
import { joinParts } from '@/utils/text';

import { MeasurementFields } from './MeasurementFields';
import { MeasurementFooter } from './MeasurementFooter';
import { useKeypad } from './useKeypad';
import { useNewMeasurementForm } from './useNewMeasurementForm';

export function NewMeasurementScreen(): ReactElement {
  const params = useLocalSearchParams<{ clientId?: string; copyFrom?: string }>();
  const client = useRecord('clients', params.clientId);
  const source = useRecord('measurementSets', params.copyFrom);
  if (!client) return <NotFoundScreen />;
  return <NewMeasurementForm client={client} source={source} />;
}

interface NewMeasurementFormProps {
  client: Client;
  source: MeasurementSet | undefined;
}

function NewMeasurementForm({ client, source }: NewMeasurementFormProps): ReactElement {
  const today = useToday();
  const { form, reference, submit } = useNewMeasurementForm({ clientId: client.id, source, onSaved: goBack });
  const keypad = useKeypad(form);
  useAndroidBack(keypad.onBack);
  return (
    <FormScreen
      control={form.control}
      title="New measurements"
      subtitle={joinParts(client.name, source && `copied from ${formatSetDate(source, today)}`)}
      footer={
        <MeasurementFooter form={form} keypad={keypad}>
          <FormFooter control={form.control} label="Save measurements" onPress={submit} />
        </MeasurementFooter>
      }
    >
      <MeasurementFields isNew form={form} keypad={keypad} reference={reference} />
    </FormScreen>
  );
}
