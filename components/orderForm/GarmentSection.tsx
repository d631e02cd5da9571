import { type ReactElement, useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { FormClientField } from '@/components/clients/FormClientField';
import { FormTextField } from '@/components/forms/TextFields';
import { FormMeasurementSetField } from '@/components/measurements/FormMeasurementSetField';
import { ChipGroup } from '@/components/ui/Chips';
import { GARMENT_TYPES } from '@/constants/garments';
import { useAppStore } from '@/hooks/useStore';
import { selectBestMeasurementSet } from '@/store/selectors/measurements';
import { selectRecord } from '@/store/selectors/tables';
import type { Order } from '@/types';

import { applyInput, buildRepeatInput, type OrderForm } from './orderSchema';
import { RepeatChips } from './RepeatChips';

const GARMENT_OPTIONS = GARMENT_TYPES.map((type) => ({ value: type, label: type }));

interface GarmentSectionProps {
  form: OrderForm;
  orderId: string;
  savedOrder: Order | undefined;
  isClientLocked: boolean;
  onRepeat(order: Order): void;
}

/** Whose order it is, and what is to be made. */
export function GarmentSection({
  form,
  orderId,
  savedOrder,
  isClientLocked,
  onRepeat,
}: GarmentSectionProps): ReactElement {
  const { control } = form;
  const store = useAppStore();
  const [clientId, garmentType] = useWatch({ control, name: ['clientId', 'garmentType'] });
  const preselectedSetId = useRef<string | null>(null);

  /** Follows the client and the garment, but keeps a set of this client that the user chose. */
  function preselectMeasurementSet(): void {
    const values = form.getValues();
    const currentSet = selectRecord(store.getState(), 'measurementSets', values.measurementSetId);
    if (currentSet?.clientId === values.clientId && currentSet.id !== preselectedSetId.current) return;
    const bestSet = selectBestMeasurementSet(store.getState(), values.clientId, values.garmentType);
    preselectedSetId.current = bestSet?.id ?? null;
    applyInput(form, { measurementSetId: preselectedSetId.current });
  }

  function repeatOrder(order: Order): void {
    applyInput(form, buildRepeatInput(order));
    preselectedSetId.current = null;
    preselectMeasurementSet();
    onRepeat(order);
  }

  function selectGarment(type: string): void {
    applyInput(form, { garmentType: type });
    preselectMeasurementSet();
  }

  return (
    <>
      <FormClientField
        control={control}
        name="clientId"
        isInitiallyOpen={!clientId}
        disabled={isClientLocked}
        onSelect={preselectMeasurementSet}
      />
      {clientId && !savedOrder ? (
        <RepeatChips key={clientId} control={control} clientId={clientId} orderId={orderId} onSelect={repeatOrder} />
      ) : null}
      <FormTextField
        control={control}
        name="garmentType"
        label="Garment"
        placeholder="Type it, or choose below"
        onChangeText={preselectMeasurementSet}
      />
      <ChipGroup<string> label="Garment type" options={GARMENT_OPTIONS} value={garmentType} onChange={selectGarment} />
      <FormMeasurementSetField
        control={control}
        name="measurementSetId"
        clientId={clientId}
        garmentType={garmentType}
      />
      <FormTextField
        multiline
        control={control}
        name="designNotes"
        label="Design notes"
        placeholder="Neckline, sleeves, lining, embroidery"
      />
    </>
  );
}
