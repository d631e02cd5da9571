import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { useDevice } from '@/contexts/ServicesContext';
import type { QueueEntry } from '@/store/queue/entry';
import type { RecordOf } from '@/types';
import type { Write, WriteOf } from '@/types/writes';
import { pickChangedFields } from '@/utils/collections';

import { useEditedRecord } from './useRecord';
import { useSubmit } from './useSubmit';
import { useSubmitWrites } from './useWrites';

type FormResource = 'clients' | 'items' | 'vendors';
type CreateBody<Resource extends FormResource> = Extract<WriteOf<Resource>, { action: 'create'; body: object }>['body'];

interface RecordFormOptions<Resource extends FormResource, Input, Fields> {
  resource: Resource;
  /** The record to edit. Without one the form creates a record. */
  editedId: string | undefined;
  schema: z.ZodType<Fields, Input>;
  buildInput(draft: RecordOf<Resource> | undefined, failedEntry: QueueEntry | undefined): DefaultValues<Input>;
  /** A field that a create accepts and a patch does not. */
  createOnlyField?: keyof Fields;
  successMessage: string;
  onSaved(recordId: string): void;
}

export interface RecordForm<Input extends FieldValues, Fields> {
  recordId: string;
  control: Control<Input, unknown, Fields>;
  failedEntry: QueueEntry | undefined;
  /** True for a new record, and for one whose create the server refused. */
  isCreate: boolean;
  submit(): Promise<void>;
}

/** A form that creates a record or patches its changed fields. It replaces the record's failed write, if any. */
export function useRecordForm<
  Resource extends FormResource,
  Input extends FieldValues,
  Fields extends CreateBody<Resource> & FieldValues,
>(options: RecordFormOptions<Resource, Input, Fields>): RecordForm<Input, Fields> {
  const { resource, editedId, schema, buildInput, createOnlyField, successMessage, onSaved } = options;
  const { generateId } = useDevice();
  const submitWrites = useSubmitWrites();
  const { original, draft, failedEntry } = useEditedRecord(resource, editedId);
  const [recordId] = useState(() => editedId ?? generateId());
  const form = useForm({ resolver: zodResolver(schema), defaultValues: buildInput(draft, failedEntry) });
  const isCreate = !original || failedEntry?.action === 'create';

  const submit = useSubmit(form, {
    save(fields) {
      const body = isCreate ? fields : pickChangedFields(original, fields);
      if (!isCreate && createOnlyField) delete body[createOnlyField];
      const action = isCreate ? 'create' : 'update';
      // TypeScript cannot correlate a generic resource with its body. The constraint on Fields does that.
      const write = { resource, action, recordId, body, replaces: failedEntry?.idempotencyKey } as Write;
      return submitWrites([write], successMessage);
    },
    onSaved: () => onSaved(recordId),
  });
  return { recordId, control: form.control, failedEntry, isCreate, submit };
}
