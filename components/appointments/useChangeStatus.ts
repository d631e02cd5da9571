import { useConfirm } from '@/contexts/DialogContext';
import { useAppStore } from '@/hooks/useStore';
import { useEnqueueWrites, useSubmitWrites } from '@/hooks/useWrites';
import { showFailureToast } from '@/services/toasts';
import { selectBlockingAppointments, selectIsStaffBookable } from '@/store/selectors/appointments';
import type { Appointment } from '@/types';
import type { Write } from '@/types/writes';
import { findConflict } from '@/utils/appointments';

/** Returns the handler of a status change. `onSlotUnavailable` runs if a return to scheduled needs another slot. */
export function useChangeStatus(
  appointment: Appointment,
  onSlotUnavailable: () => void,
): (status: Appointment['status']) => Promise<void> {
  const store = useAppStore();
  const confirm = useConfirm();
  const enqueueWrites = useEnqueueWrites();
  const submitWrites = useSubmitWrites();

  async function reopenAppointment(write: Write): Promise<void> {
    const state = store.getState();
    const conflict = findConflict(selectBlockingAppointments(state), appointment);
    if (conflict || !selectIsStaffBookable(state, appointment.staffId)) return onSlotUnavailable();
    const result = await submitWrites([write], 'Appointment scheduled again');
    if (result.status !== 'refused') return;
    if (result.failure.conflict) onSlotUnavailable();
    else showFailureToast(result.failure);
  }

  const confirmCancellation = () =>
    confirm({
      title: 'Cancel this appointment?',
      message: 'The time becomes free for other bookings. The client isn’t told automatically.',
      confirmLabel: 'Cancel appointment',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });

  return async (status) => {
    if (status === appointment.status) return;
    const write: Write = { resource: 'appointments', action: 'update', recordId: appointment.id, body: { status } };
    if (status === 'scheduled') await reopenAppointment(write);
    else if (status !== 'cancelled' || (await confirmCancellation())) await enqueueWrites(write);
  };
}
