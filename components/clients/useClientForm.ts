import type { z } from 'zod';

import { type RecordForm, useRecordForm } from '@/hooks/useRecordForm';
import type { Client } from '@/types';

import { buildClientFormInput, type ClientFormInput, clientSchema } from './clientSchema';

type ClientForm = RecordForm<ClientFormInput, z.output<typeof clientSchema>>;
export type ClientFormControl = ClientForm['control'];

interface ClientFormOptions {
  /** The client to edit. Without one the form creates a client. */
  client?: Client;
  prefill?: Partial<Client>;
  onSaved(clientId: string): void;
}

export function useClientForm({ client, prefill, onSaved }: ClientFormOptions): ClientForm {
  return useRecordForm({
    resource: 'clients',
    editedId: client?.id,
    schema: clientSchema,
    buildInput: (draft) => buildClientFormInput(draft ?? prefill),
    successMessage: 'Client saved',
    onSaved,
  });
}
