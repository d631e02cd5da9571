import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { FormSelectField } from '@/components/forms/ChoiceFields';
import { FormFooter } from '@/components/forms/FormFooter';
import { FormGstinField } from '@/components/forms/FormGstinField';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormTextField } from '@/components/forms/TextFields';
import { goBack } from '@/components/layout/navigation';
import { RecordGate } from '@/components/layout/RecordGate';
import { FailedEntryNotice } from '@/components/sync/SyncBadge';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TextButton } from '@/components/ui/TextButton';
import { STATE_OPTIONS } from '@/constants/gst';
import type { Client } from '@/types';

import { ClientContactFields } from './ClientContactFields';
import { buildClientPrefill } from './clientSchema';
import { useClientForm } from './useClientForm';

const CLIENT_STATE_OPTIONS = [{ value: null, label: 'Same as the boutique' }, ...STATE_OPTIONS];

export function NewClientScreen(): ReactElement {
  const { query = '' } = useLocalSearchParams<{ query?: string }>();
  return (
    <ClientForm prefill={buildClientPrefill(query)} onSaved={(clientId) => router.replace(`/clients/${clientId}`)} />
  );
}

export function ClientEditScreen(): ReactElement {
  return (
    <RecordGate resource="clients" title="Edit client">
      {(client) => <ClientForm client={client} onSaved={goBack} />}
    </RecordGate>
  );
}

interface ClientFormProps {
  client?: Client;
  prefill?: Partial<Client>;
  onSaved(clientId: string): void;
}

function ClientForm({ client, prefill, onSaved }: ClientFormProps): ReactElement {
  const { recordId: clientId, control, failedEntry, submit } = useClientForm({ client, prefill, onSaved });
  const [stateCode, address, gstin] = useWatch({ control, name: ['stateCode', 'address', 'gstin'] });
  const [isBillingOpen, setIsBillingOpen] = useState(Boolean(stateCode || address || gstin));

  return (
    <FormScreen
      control={control}
      title={client ? 'Edit client' : 'New client'}
      subtitle={client?.name}
      footer={<FormFooter control={control} label="Save client" onPress={submit} />}
    >
      <FailedEntryNotice entry={failedEntry} />
      <Card>
        <ClientContactFields
          control={control}
          clientId={clientId}
          onSelectExisting={(id) => router.push(`/clients/${id}`)}
        />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="preferences"
          label="Preferences"
          placeholder="Necklines, fit, lining, colours"
          multiline
        />
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Anything the team should know"
          multiline
        />
      </Card>
      {isBillingOpen ? (
        <Card>
          <SectionTitle title="For invoices" />
          <FormSelectField
            control={control}
            name="stateCode"
            label="State"
            options={CLIENT_STATE_OPTIONS}
            hint="A client from another state is charged IGST."
          />
          <FormTextField control={control} name="address" label="Address" multiline />
          <FormGstinField control={control} name="gstin" stateCode={stateCode} />
        </Card>
      ) : (
        <TextButton icon="add" label="Add state, address or GSTIN" onPress={() => setIsBillingOpen(true)} />
      )}
    </FormScreen>
  );
}
