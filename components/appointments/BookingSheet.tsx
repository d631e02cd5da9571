import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormClientField } from '@/components/clients/FormClientField';
import { FormChipsField, FormDateField, FormSegmentedField } from '@/components/forms/ChoiceFields';
import { FormFooter } from '@/components/forms/FormFooter';
import { FormSheet } from '@/components/forms/FormScreen';
import { FailedEntryNotice } from '@/components/sync/SyncBadge';
import { Row } from '@/components/ui/Flex';
import { runAfterSheetCloses } from '@/components/ui/SheetFrame';
import { APPOINTMENT_TYPES, listOptions } from '@/constants/labels';
import { useNowMs } from '@/hooks/useClock';
import { useAppSelector } from '@/hooks/useStore';
import { selectBookableStaff, selectStaffNames } from '@/store/selectors/appointments';
import { findConflict, getEndMs, hasOverlap } from '@/utils/appointments';
import { getIndiaDate, getIndiaTime } from '@/utils/dates';

import { BookingExtras } from './BookingExtras';
import { ClientOverlapNotice, ConflictNotice } from './BookingNotices';
import { DurationField } from './DurationField';
import { type BookingOptions, type SavedBooking, useBookingForm } from './useBookingForm';

const TYPE_OPTIONS = listOptions(APPOINTMENT_TYPES);
const USER_EDIT = { shouldDirty: true, shouldValidate: true };

interface BookingSheetProps extends BookingOptions {
  /** Called after the sheet has closed. */
  onSaved?(booking: SavedBooking): void;
  onClose(): void;
}

export function BookingSheet({ onSaved, onClose, ...options }: BookingSheetProps): ReactElement {
  const { appointment, prefill } = options;
  const { form, failedEntry, slot, bookedSlots, submit } = useBookingForm(options, (booking) => {
    onClose();
    runAfterSheetCloses(() => onSaved?.(booking));
  });
  const { control, setValue } = form;
  const nowMs = useNowMs();
  const clientId = useWatch({ control, name: 'clientId' });
  const staffNames = useAppSelector(selectStaffNames);
  const staffOptions = useAppSelector(selectBookableStaff).map(({ id, name }) => ({
    value: id,
    label: staffNames[id] ?? name,
  }));

  const isNew = !appointment || failedEntry?.action === 'create';
  const conflict = slot && findConflict(bookedSlots, slot);
  const clientOverlap = slot && bookedSlots.find((booked) => booked.clientId === clientId && hasOverlap(booked, slot));
  const selectStart = (startMs: number) => {
    setValue('date', getIndiaDate(startMs), USER_EDIT);
    setValue('time', getIndiaTime(startMs), USER_EDIT);
  };

  return (
    <FormSheet
      control={control}
      title={isNew ? 'New appointment' : 'Change appointment'}
      onClose={onClose}
      footer={
        <FormFooter
          control={control}
          label={isNew ? 'Book appointment' : 'Save appointment'}
          disabled={Boolean(conflict)}
          onPress={submit}
        />
      }
    >
      {!failedEntry?.failure?.conflict && <FailedEntryNotice entry={failedEntry} />}
      <FormClientField
        control={control}
        name="clientId"
        hideLabel
        disabled={!isNew}
        isInitiallyOpen={!appointment && !prefill}
        onSelect={(selectedId) => selectedId !== clientId && setValue('orderId', null)}
      />
      <FormSegmentedField control={control} name="type" label="Type" hideLabel options={TYPE_OPTIONS} />
      <Row gap="sm">
        <FormDateField control={control} name="date" label="Date" fill />
        <FormDateField
          control={control}
          name="time"
          label="Starts"
          mode="time"
          fill
          warning={slot && getEndMs(slot) <= nowMs ? 'This time has passed.' : undefined}
        />
      </Row>
      <DurationField form={form} />
      <FormChipsField control={control} name="staffId" label="With" options={staffOptions} />
      {conflict ? (
        <ConflictNotice
          {...{ conflict, slot, bookedSlots }}
          onSelectStart={selectStart}
          onSelectStaff={(staffId) => setValue('staffId', staffId, USER_EDIT)}
        />
      ) : (
        clientOverlap && <ClientOverlapNotice appointment={clientOverlap} />
      )}
      <BookingExtras form={form} />
    </FormSheet>
  );
}
