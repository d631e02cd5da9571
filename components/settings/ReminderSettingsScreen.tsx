import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormSegmentedField } from '@/components/forms/ChoiceFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormTextField } from '@/components/forms/TextFields';
import { goBack } from '@/components/layout/navigation';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/Chips';
import { listOptions } from '@/constants/labels';
import { useMembership } from '@/hooks/useMembership';
import { useSubmit } from '@/hooks/useSubmit';

import { OnlineFormFooter } from './OnlineFormFooter';
import { REMINDER_CHANNELS } from './reminderChannels';
import { remindersSchema } from './schemas';
import { useSaveBoutique } from './useSaveBoutique';

const LEAD_TIME_OPTIONS = [
  { value: '3', label: '3 hours' },
  { value: '24', label: '1 day' },
  { value: '48', label: '2 days' },
  { value: '168', label: '1 week' },
];

export function ReminderSettingsScreen(): ReactElement {
  const { reminderLeadHours, reminderChannel } = useMembership().boutique;
  const form = useForm({
    resolver: zodResolver(remindersSchema),
    defaultValues: { reminderLeadHours: String(reminderLeadHours), reminderChannel },
  });
  const submit = useSubmit(form, { save: useSaveBoutique(), onSaved: goBack });
  const { control } = form;
  const [leadHours, channel] = useWatch({ control, name: ['reminderLeadHours', 'reminderChannel'] });

  return (
    <FormScreen
      control={control}
      title="Reminders"
      subtitle="One for each appointment"
      footer={<OnlineFormFooter control={control} label="Save reminders" onPress={submit} />}
    >
      <Card>
        <FormTextField
          control={control}
          name="reminderLeadHours"
          label="Remind clients"
          icon="time-outline"
          suffix="hours before"
          inputMode="numeric"
          selectTextOnFocus
        />
        <ChipGroup
          wrap
          label="Common reminder times"
          options={LEAD_TIME_OPTIONS}
          value={leadHours}
          onChange={(hours) => form.setValue('reminderLeadHours', hours, { shouldDirty: true, shouldValidate: true })}
        />
      </Card>
      <Card>
        <FormSegmentedField
          control={control}
          name="reminderChannel"
          label="Send by"
          options={listOptions(REMINDER_CHANNELS)}
          hint={REMINDER_CHANNELS[channel].description}
        />
      </Card>
    </FormScreen>
  );
}
