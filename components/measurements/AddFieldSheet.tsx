import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormFooter } from '@/components/forms/FormFooter';
import { FormSheet } from '@/components/forms/FormScreen';
import { FormTextField } from '@/components/forms/TextFields';
import { buildNameSchema } from '@/utils/fieldSchemas';

interface AddFieldSheetProps {
  existingKeys: string[];
  onAdd(key: string): void;
  onClose(): void;
}

export function AddFieldSheet({ existingKeys, onAdd, onClose }: AddFieldSheetProps): ReactElement {
  const keySchema = buildNameSchema('Name the measurement.')
    .toLowerCase()
    .refine((key) => !existingKeys.includes(key), 'That measurement is already in the list.');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ key: keySchema })),
    defaultValues: { key: '' },
  });
  const submit = () =>
    handleSubmit(({ key }) => {
      onClose();
      onAdd(key);
    })();

  return (
    <FormSheet
      control={control}
      title="Add a measurement"
      onClose={onClose}
      footer={<FormFooter control={control} label="Add" onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="key"
        label="Name"
        placeholder="Bicep, elbow, slit length"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
