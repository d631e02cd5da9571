import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { useDevice } from '@/contexts/ServicesContext';
import { useEditedRecord } from '@/hooks/useRecord';
import { useSubmit } from '@/hooks/useSubmit';
import { useSubmitWrites } from '@/hooks/useWrites';
import type { QueueEntry } from '@/store/queue/entry';
import type { Client } from '@/types';
import type { Write } from '@/types/writes';
import { pickChangedFields } from '@/utils/collections';

import { buildClientFormInput, type ClientFormInput, clientSchema } from './clientSchema';

export type ClientFormControl = Control<ClientFormInput, unknown, z.output<typeof clientSchema>>;

interface ClientFormOptions {
  /** The client to edit. Without one the form creates a client. */
  client?: Client;
  prefill?: Partial<Client>;
  onSaved(clientId: string): void;
}

interface ClientFormState {
  clientId: string;
  control: ClientFormControl;
  failedEntry: QueueEntry | undefined;
  submit(): Promise<void>;
}

export function useClientForm({ client, prefill, onSaved }: ClientFormOptions): ClientFormState {
  const { generateId } = useDevice();
  const submitWrites = useSubmitWrites();
  const { original, draft, failedEntry } = useEditedRecord('clients', client?.id);
  const [clientId] = useState(() => client?.id ?? generateId());
  const form = useForm({ resolver: zodResolver(clientSchema), defaultValues: buildClientFormInput(draft ?? prefill) });

  const submit = useSubmit(form, {
    save(fields) {
      const target = { resource: 'clients', recordId: clientId, replaces: failedEntry?.idempotencyKey } as const;
      const write: Write = original
        ? { ...target, action: 'update', body: pickChangedFields(original, fields) }
        : { ...target, action: 'create', body: fields };
      return submitWrites([write], 'Client saved');
    },
    onSaved: () => onSaved(clientId),
  });
  return { clientId, control: form.control, failedEntry, submit };
}
