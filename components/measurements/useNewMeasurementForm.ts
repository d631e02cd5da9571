import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useDevice } from '@/contexts/ServicesContext';
import { useAppSelector } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { useSubmitWrites } from '@/hooks/useWrites';
import type { SubmitResult } from '@/store/queue/submit';
import { selectBestMeasurementSet, selectClientMeasurementSets } from '@/store/selectors/measurements';
import type { MeasurementSet } from '@/types';
import { toTimestamp } from '@/utils/dates';
import { findGarmentType, isSameGarment } from '@/utils/garments';
import type { MeasurementContent } from '@/utils/measurementEdits';

import { buildMeasurementFormInput, type MeasurementForm, measurementSchema } from './measurementSchema';

interface SetCreator {
  measurementSetId: string;
  /** `replaces` is the idempotency key of a failed write that the new set supersedes. */
  createSet(content: MeasurementContent, replaces?: string): Promise<SubmitResult>;
}

export function useSetCreator(clientId: string): SetCreator {
  const { generateId } = useDevice();
  const submitWrites = useSubmitWrites();
  const [measurementSetId] = useState(generateId);
  return {
    measurementSetId,
    createSet(content, replaces) {
      // The phone supplies takenAt, because a queued set may reach the server days later.
      const body = { ...content, clientId, takenAt: toTimestamp(Date.now()) };
      return submitWrites(
        [{ resource: 'measurementSets', action: 'create', recordId: measurementSetId, body, replaces }],
        'Measurements saved',
      );
    },
  };
}

interface NewMeasurementOptions {
  clientId: string;
  /** Free text, such as "Silk blouse". */
  garmentType?: string;
  /** The set whose values and notes the form starts with. */
  source?: MeasurementSet;
  onSaved(measurementSetId: string): void;
}

interface NewMeasurementFormState {
  form: MeasurementForm;
  /** The earlier set to compare with and copy from. */
  reference: MeasurementSet | undefined;
  submit(): Promise<void>;
}

export function useNewMeasurementForm({
  clientId,
  garmentType = '',
  source,
  onSaved,
}: NewMeasurementOptions): NewMeasurementFormState {
  const { measurementSetId, createSet } = useSetCreator(clientId);
  const latestSet = useAppSelector((state) => selectClientMeasurementSets(state, clientId)[0]);
  const form = useForm({
    resolver: zodResolver(measurementSchema),
    defaultValues: buildMeasurementFormInput(
      source ?? {
        garmentType: findGarmentType(garmentType) ?? (garmentType.trim() || 'Blouse'),
        unit: latestSet?.unit ?? 'in',
        values: {},
        notes: '',
      },
    ),
  });
  const chosenGarment = useWatch({ control: form.control, name: 'garmentType' });
  const bestSet = useAppSelector((state) => selectBestMeasurementSet(state, clientId, chosenGarment));
  const submit = useSubmit(form, { save: (content) => createSet(content), onSaved: () => onSaved(measurementSetId) });

  const isSourceGarment = source && isSameGarment(source.garmentType, chosenGarment);
  return { form, submit, reference: isSourceGarment ? source : bestSet };
}
