import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormFooter } from '@/components/forms/FormFooter';
import { FormSheet } from '@/components/forms/FormScreen';
import { type FieldBinding, usePickedField } from '@/components/forms/usePickedField';
import { IconTile } from '@/components/ui/IconTile';
import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import { PickerField } from '@/components/ui/PickerField';
import { runAfterSheetCloses } from '@/components/ui/SheetFrame';
import { useToday } from '@/hooks/useClock';
import { useRecord } from '@/hooks/useRecord';
import { useAppSelector } from '@/hooks/useStore';
import { selectClientMeasurementSets } from '@/store/selectors/measurements';
import type { MeasurementSet } from '@/types';
import { formatFieldName, formatMeasurement, formatSetDate, formatSetName } from '@/utils/measurements';
import { joinParts } from '@/utils/text';

import { MeasurementFields } from './MeasurementFields';
import { MeasurementFooter } from './MeasurementFooter';
import { useKeypad } from './useKeypad';
import { useNewMeasurementForm } from './useNewMeasurementForm';

const NEW_SET = 'new';

interface MeasurementSetFieldOptions {
  /** The field is disabled while this is ''. */
  clientId: string;
  garmentType: string;
}

function summarizeValues({ values, unit }: MeasurementSet): string {
  const entries = Object.entries(values);
  return joinParts(...entries.map(([key, value]) => `${formatFieldName(key)} ${formatMeasurement(value, unit)}`));
}

/** Picks one of the client's sets, or enters a new one without leaving the form. The form value is its id or null. */
export function FormMeasurementSetField<Values extends FieldValues>({
  control,
  name,
  clientId,
  garmentType,
}: FieldBinding<Values, string | null> & MeasurementSetFieldOptions): ReactElement {
  const { value, onChange, error, ref } = usePickedField<Values, string | null>({ control, name });
  const today = useToday();
  const measurementSets = useAppSelector((state) => selectClientMeasurementSets(state, clientId));
  const [openSheet, setOpenSheet] = useState<'picker' | 'entry' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const hasSets = measurementSets.length > 0;

  const options: SheetOption<string | null>[] = [
    { value: NEW_SET, label: 'Take new measurements', leading: <IconTile icon="add" /> },
    ...measurementSets.map((measurementSet) => ({
      value: measurementSet.id,
      label: joinParts(formatSetName(measurementSet), formatSetDate(measurementSet, today)),
      description: summarizeValues(measurementSet),
      leading: <IconTile icon="body-outline" tone="teal" />,
    })),
    { value: null, label: 'Measure later', leading: <IconTile icon="time-outline" tone="neutral" /> },
  ];
  const selectedOption = value ? options.find((option) => option.value === value) : undefined;

  return (
    <>
      <PickerField
        ref={ref}
        label="Measurements"
        icon="body-outline"
        text={selectedOption?.label}
        placeholder={!clientId ? 'Choose a client first' : hasSets ? 'Choose or take new' : 'Take measurements'}
        disabled={!clientId}
        error={error}
        onPress={() => setOpenSheet(hasSets ? 'picker' : 'entry')}
      />
      {openSheet === 'picker' && (
        <OptionSheet
          title="Measurements"
          options={options}
          value={value ?? undefined}
          onSelect={(selected) =>
            selected === NEW_SET ? runAfterSheetCloses(() => setOpenSheet('entry')) : onChange(selected)
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'entry' && (
        <NewMeasurementSheet
          clientId={clientId}
          garmentType={garmentType}
          onSaved={(measurementSetId) => {
            closeSheet();
            onChange(measurementSetId);
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function NewMeasurementSheet({
  onClose,
  ...options
}: MeasurementSetFieldOptions & { onSaved(measurementSetId: string): void; onClose(): void }): ReactElement {
  const client = useRecord('clients', options.clientId);
  const { form, reference, submit } = useNewMeasurementForm(options);
  const keypad = useKeypad(form);
  return (
    <FormSheet
      control={form.control}
      title="New measurements"
      subtitle={client?.name}
      onClose={onClose}
      onBack={keypad.onBack}
      footer={
        <MeasurementFooter form={form} keypad={keypad}>
          <FormFooter control={form.control} label="Save measurements" onPress={submit} />
        </MeasurementFooter>
      }
    >
      <MeasurementFields isNew form={form} keypad={keypad} reference={reference} />
    </FormSheet>
  );
}
