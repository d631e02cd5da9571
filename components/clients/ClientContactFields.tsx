import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormPhoneField } from '@/components/forms/FormPhoneField';
import { NEXT_FIELD_PROPS } from '@/components/forms/nextField';
import { FormEmailField, FormTextField } from '@/components/forms/TextFields';
import { Chip } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/hooks/useStore';
import { selectMatchingClients } from '@/store/selectors/clients';
import { parsePhone } from '@/utils/phones';

import type { ClientFormControl } from './useClientForm';

interface ClientContactFieldsProps {
  control: ClientFormControl;
  clientId: string;
  /** Called when the user taps another client who has the same phone number. */
  onSelectExisting(clientId: string): void;
}

export function ClientContactFields({ control, clientId, onSelectExisting }: ClientContactFieldsProps): ReactElement {
  const { country, number } = useWatch({ control, name: 'phone' });
  const phone = parsePhone(number, country);
  const matches = useAppSelector((state) => (phone ? selectMatchingClients(state, phone) : undefined));
  const samePhoneClients = matches?.filter((client) => client.phone === phone && client.id !== clientId) ?? [];

  return (
    <>
      <FormTextField
        {...NEXT_FIELD_PROPS}
        control={control}
        name="name"
        label="Name"
        icon="person-outline"
        autoCapitalize="words"
      />
      <FormPhoneField {...NEXT_FIELD_PROPS} control={control} name="phone" label="Phone" />
      {samePhoneClients.length > 0 && (
        <Notice
          tone="info"
          title="This number is already saved"
          message="Family members can share a number, so you can still save."
        >
          {samePhoneClients.map((client) => (
            <Chip key={client.id} label={client.name} onPress={() => onSelectExisting(client.id)} />
          ))}
        </Notice>
      )}
      <FormEmailField control={control} name="email" label="Email" hint="Optional. Appointment reminders go here." />
    </>
  );
}
