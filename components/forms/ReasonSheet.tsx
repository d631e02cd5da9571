import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Text } from '@/components/ui/Text';
import { type SubmitOutcome, useSubmit } from '@/hooks/useSubmit';
import { notesSchema } from '@/utils/fieldSchemas';

import { FormFooter } from './FormFooter';
import { FormSheet } from './FormScreen';
import { FormTextField } from './TextFields';

const reasonSchema = z.object({ reason: notesSchema.min(1, 'Give a reason.') });

interface ReasonSheetProps {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  placeholder: string;
  onSubmit(reason: string): Promise<SubmitOutcome>;
  onClose(): void;
}

/** Confirms voiding an invoice, payment or purchase, with the reason that the history keeps. */
export function ReasonSheet({
  title,
  message,
  confirmLabel,
  placeholder,
  onSubmit,
  onClose,
}: ReasonSheetProps): ReactElement {
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: '' } });
  const submit = useSubmit(form, { save: ({ reason }) => onSubmit(reason), onSaved: onClose });
  const { control } = form;
  return (
    <FormSheet
      control={control}
      title={title}
      onClose={onClose}
      footer={<FormFooter control={control} label={confirmLabel} variant="danger" onPress={submit} />}
    >
      <Text tone="secondary">{message}</Text>
      <FormTextField control={control} name="reason" label="Reason" placeholder={placeholder} />
    </FormSheet>
  );
}
