import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormChipsField } from '@/components/forms/ChoiceFields';
import { FormFooter } from '@/components/forms/FormFooter';
import { FormSheet } from '@/components/forms/FormScreen';
import { FormTextField } from '@/components/forms/TextFields';
import { Notice } from '@/components/ui/Notice';
import { STAGES } from '@/constants/labels';
import { useMembership } from '@/hooks/useMembership';
import { useAppSelector } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { useSubmitWrites } from '@/hooks/useWrites';
import { selectOrderTasks } from '@/store/selectors/tasks';
import type { Order, Stage } from '@/types';
import { notesSchema } from '@/utils/fieldSchemas';
import { canMoveTask, formatGarmentWithNumber } from '@/utils/tasks';

const alterationSchema = z.object({
  taskId: z.string().nullable().pipe(z.string('Choose the stage to redo.')),
  note: notesSchema.min(1, 'Say what needs to change.'),
});

interface AlterationSheetProps {
  order: Order;
  /** The preselected stage. */
  stage?: Stage;
  onClose(): void;
}

export function AlterationSheet({ order, stage = 'stitching', onClose }: AlterationSheetProps): ReactElement {
  const { member } = useMembership();
  const submitWrites = useSubmitWrites();
  const tasks = useAppSelector((state) => selectOrderTasks(state, order.id)).filter((task) =>
    canMoveTask(member, task),
  );
  const form = useForm({
    resolver: zodResolver(alterationSchema),
    defaultValues: { taskId: tasks.find((task) => task.stage === stage)?.id ?? null, note: '' },
  });
  const submit = useSubmit(form, {
    save: ({ taskId, note }) =>
      submitWrites([{ resource: 'tasks', action: 'reopen', recordId: taskId, body: { note } }], 'Sent for alteration'),
    onSaved: onClose,
  });
  const { control } = form;

  return (
    <FormSheet
      control={control}
      title="Alteration"
      subtitle={formatGarmentWithNumber(order)}
      onClose={onClose}
      footer={<FormFooter control={control} label="Send for alteration" icon="construct-outline" onPress={submit} />}
    >
      <FormChipsField
        control={control}
        name="taskId"
        label="Stage to redo"
        options={tasks.map((task) => ({ value: task.id, label: STAGES[task.stage].label }))}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note for the tailor"
        placeholder="The sleeve is tight. Let it out by ½ inch."
        multiline
      />
      {order.status === 'ready' && (
        <Notice tone="info" message="The order goes back to production until finishing is done again." />
      )}
    </FormSheet>
  );
}
