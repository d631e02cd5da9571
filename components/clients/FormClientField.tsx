import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormFooter } from '@/components/forms/FormFooter';
import { FormSheet } from '@/components/forms/FormScreen';
import { type FieldBinding, usePickedField } from '@/components/forms/usePickedField';
import { Button } from '@/components/ui/Button';
import { Avatar } from '@/components/ui/IconTile';
import { MessageState } from '@/components/ui/MessageState';
import { PickerField } from '@/components/ui/PickerField';
import { SearchSheet } from '@/components/ui/SearchSheet';
import { runAfterSheetCloses } from '@/components/ui/SheetFrame';
import { useRecord } from '@/hooks/useRecord';
import { useAppSelector } from '@/hooks/useStore';
import { selectMatchingClients } from '@/store/selectors/clients';

import { ClientContactFields } from './ClientContactFields';
import { ClientRow } from './ClientRow';
import { buildClientPrefill } from './clientSchema';
import { useClientForm } from './useClientForm';

interface ClientFieldOptions {
  hideLabel?: boolean;
  disabled?: boolean;
  /** Opens the picker at once, which saves a tap on a form that starts with it. */
  isInitiallyOpen?: boolean;
  onSelect?(clientId: string): void;
}

/** Picks a client, or creates one without leaving the form. The form value is her id, or '' for none. */
export function FormClientField<Values extends FieldValues>({
  control,
  name,
  isInitiallyOpen = false,
  onSelect,
  ...fieldProps
}: FieldBinding<Values, string> & ClientFieldOptions): ReactElement {
  const { value, onChange, error, ref } = usePickedField<Values, string>({ control, name });
  const client = useRecord('clients', value);
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const selectClient = (clientId: string) => {
    setIsOpen(false);
    onChange(clientId);
    onSelect?.(clientId);
  };

  return (
    <>
      <PickerField
        {...fieldProps}
        ref={ref}
        label="Client"
        placeholder="Choose a client"
        icon="person-outline"
        leading={client && <Avatar name={client.name} size={32} />}
        text={client?.name}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ClientPickerSheet onSelect={selectClient} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface ClientSheetProps {
  onSelect(clientId: string): void;
  onClose(): void;
}

function ClientPickerSheet({ onSelect, onClose }: ClientSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const clients = useAppSelector((state) => selectMatchingClients(state, query));

  return (
    <SearchSheet
      title="Choose a client"
      searchLabel="Search by name or phone"
      query={query}
      onQueryChange={setQuery}
      rows={clients}
      getKey={(client) => client.id}
      renderRow={(client) => <ClientRow client={client} onPress={() => onSelect(client.id)} />}
      empty={
        <MessageState
          icon="people-outline"
          title="No clients yet"
          message="Add her now with a name and a phone number."
        />
      }
      footer={<Button label="New client" icon="add" variant="tinted" onPress={() => setIsCreating(true)} />}
      onClose={onClose}
    >
      {isCreating && <NewClientSheet query={query} onSelect={onSelect} onClose={() => setIsCreating(false)} />}
    </SearchSheet>
  );
}

function NewClientSheet({ query, onSelect, onClose }: ClientSheetProps & { query: string }): ReactElement {
  const selectClient = (clientId: string) => {
    onClose();
    runAfterSheetCloses(() => onSelect(clientId));
  };
  const { recordId, control, submit } = useClientForm({ prefill: buildClientPrefill(query), onSaved: selectClient });
  return (
    <FormSheet
      control={control}
      title="New client"
      onClose={onClose}
      footer={<FormFooter control={control} label="Save client" onPress={submit} />}
    >
      <ClientContactFields control={control} clientId={recordId} onSelectExisting={selectClient} />
    </FormSheet>
  );
}
