import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useDevice } from '@/contexts/ServicesContext';
import { useEditedRecord, useRecord } from '@/hooks/useRecord';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { useSubmitWrites } from '@/hooks/useWrites';
import type { QueueEntry } from '@/store/queue/entry';
import { selectBlockingAppointments, selectIsStaffBookable } from '@/store/selectors/appointments';
import { selectMemberId, selectRecord } from '@/store/selectors/tables';
import type { RootState } from '@/store/types';
import type { Appointment } from '@/types';
import type { Write } from '@/types/writes';
import { DEFAULT_DURATION_MIN, getMidnightMs, type Slot, suggestStartMs } from '@/utils/appointments';
import { pickChangedFields } from '@/utils/collections';
import { buildInstant, getIndiaDate, getIndiaTime, type Instant } from '@/utils/dates';

import { type BookingInput, bookingSchema, type BookingValues, durationSchema } from './bookingSchema';

export type BookingForm = UseFormReturn<BookingInput, unknown, BookingValues>;

export interface BookingPrefill extends Partial<
  Pick<Appointment, 'clientId' | 'orderId' | 'type' | 'staffId' | 'durationMin'>
> {
  start?: Instant;
  /** Without `start`, the form opens at the first free time on this date. */
  date?: string;
}

export interface BookingOptions {
  prefill?: BookingPrefill;
  /** The appointment to edit, or whose failed write to correct. Without one the form books a new appointment. */
  appointment?: Appointment;
  /** Saving also returns `appointment` to scheduled. */
  isReopening?: boolean;
}

export interface SavedBooking {
  date: string;
  /** Whether an existing appointment's start changed. */
  hasMoved: boolean;
}

interface BookingState {
  form: BookingForm;
  failedEntry: QueueEntry | undefined;
  /** The slot that saving would block. Null while the duration is invalid, or if the status is not scheduled. */
  slot: Slot | null;
  /** The other appointments that block a slot. */
  bookedSlots: Appointment[];
  submit(): Promise<void>;
}

function buildFormInput(state: RootState, source: BookingPrefill & Partial<Omit<Appointment, 'start'>>): BookingInput {
  const { staffId = selectMemberId(state), durationMin = DEFAULT_DURATION_MIN, status = 'scheduled', date } = source;
  const earliestMs = date && date !== getIndiaDate() ? getMidnightMs(date) : Date.now();
  const start =
    source.start ?? suggestStartMs(selectBlockingAppointments(state), { staffId, durationMin, start: earliestMs });
  return {
    clientId: source.clientId ?? '',
    type: source.type ?? 'fitting',
    date: getIndiaDate(start),
    time: getIndiaTime(start),
    durationMin: String(durationMin),
    staffId: status !== 'scheduled' || selectIsStaffBookable(state, staffId) ? staffId : '',
    orderId: source.orderId ?? null,
    notes: source.notes ?? '',
  };
}

/** Returns the blocking appointments other than `ownId`, and a function that adds the `conflict` of a 409 to them. */
function useBookedSlots(ownId: string): [Appointment[], (conflict: Appointment) => void] {
  const store = useAppStore();
  const cachedSlots = useAppSelector(selectBlockingAppointments);
  const [refusal, setRefusal] = useState<{ conflict: Appointment; cachedCopy: Appointment | undefined }>();
  // The server's copy stands in only until a sync changes the cached one.
  const serverConflict = useRecord('appointments', refusal?.conflict.id) === refusal?.cachedCopy && refusal?.conflict;

  const bookedSlots = useMemo(() => {
    const otherSlots = cachedSlots.filter(({ id }) => id !== ownId);
    return serverConflict ? [serverConflict, ...otherSlots.filter(({ id }) => id !== serverConflict.id)] : otherSlots;
  }, [cachedSlots, ownId, serverConflict]);
  const addConflict = (conflict: Appointment) =>
    setRefusal({ conflict, cachedCopy: selectRecord(store.getState(), 'appointments', conflict.id) });
  return [bookedSlots, addConflict];
}

export function useBookingForm(
  { prefill, appointment, isReopening }: BookingOptions,
  onSaved: (booking: SavedBooking) => void,
): BookingState {
  const store = useAppStore();
  const { generateId } = useDevice();
  const submitWrites = useSubmitWrites();
  const { original, draft, failedEntry } = useEditedRecord('appointments', appointment?.id);
  const status = isReopening || !draft ? 'scheduled' : draft.status;
  const [recordId] = useState(() => appointment?.id ?? generateId());
  const [defaultValues] = useState(() => buildFormInput(store.getState(), { ...(draft ?? prefill), status }));
  const form = useForm({ resolver: zodResolver(bookingSchema), defaultValues });
  const [bookedSlots, addConflict] = useBookedSlots(recordId);

  const [date, time, durationText, staffId] = useWatch({
    control: form.control,
    name: ['date', 'time', 'durationMin', 'staffId'],
  });
  // The form has no seconds, so an untouched start keeps its stored value.
  const isStartUnchanged = original && getIndiaDate(original.start) === date && getIndiaTime(original.start) === time;
  const start = isStartUnchanged ? original.start : buildInstant(date, time);
  const durationMin = durationSchema.safeParse(durationText).data;

  const submit = useSubmit(form, {
    async save({ date: _date, time: _time, ...values }) {
      const fields = { ...values, start };
      const target = { resource: 'appointments', recordId, replaces: failedEntry?.idempotencyKey } as const;
      const write: Write = original
        ? { ...target, action: 'update', body: pickChangedFields(original, { ...fields, status }) }
        : { ...target, action: 'create', body: fields };
      const result = await submitWrites([write], original ? 'Appointment saved' : 'Appointment booked');
      if (result.status !== 'refused' || !result.failure.conflict) return result;
      addConflict(result.failure.conflict);
      return null;
    },
    onSaved: () => onSaved({ date, hasMoved: Boolean(original) && !isStartUnchanged }),
    fieldsByError: { start: 'date' },
  });

  const slot = durationMin && status === 'scheduled' ? { start, durationMin, staffId } : null;
  return { form, failedEntry, slot, bookedSlots, submit };
}
