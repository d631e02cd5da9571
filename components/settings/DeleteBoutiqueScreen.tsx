import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/forms/TextFields';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useMembership } from '@/hooks/useMembership';
import { useAppDispatch } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { showToast } from '@/services/toasts';
import { deleteBoutique } from '@/store/session/deletion';
import { buildNameSchema } from '@/utils/fieldSchemas';

import { ExportCard } from './ExportCard';
import { OnlineFormFooter } from './OnlineFormFooter';
import { UnsentChangesWarning } from './UnsentChangesWarning';

const deleteBoutiqueSchema = z.object({ name: buildNameSchema('Type the boutique’s name to confirm.') });

export function DeleteBoutiqueScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { boutique } = useMembership();
  const form = useForm({ resolver: zodResolver(deleteBoutiqueSchema), defaultValues: { name: '' } });
  const submit = useSubmit(form, {
    async save({ name }) {
      const result = await dispatch(deleteBoutique(name));
      // The screen has unmounted by now, so onSaved would not run.
      if (result.ok) showToast('success', `${boutique.name} has been deleted.`);
      return result;
    },
  });

  return (
    <Screen
      title="Delete boutique"
      subtitle={boutique.name}
      footer={<OnlineFormFooter control={form.control} label="Delete for good" variant="danger" onPress={submit} />}
    >
      <Notice
        tone="danger"
        title="This can’t be undone"
        message="Every client, order, sketch, invoice, payment and stock record is erased. Your team loses access, and order links stop working. Your own account stays."
      />
      <ExportCard title="First, keep a copy for your tax records" />
      <UnsentChangesWarning />
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label="Type the boutique’s name"
          hint={`Type “${boutique.name}” to confirm.`}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Card>
    </Screen>
  );
}
