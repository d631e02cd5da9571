import { useMemo } from 'react';

import { useNowMs } from '@/hooks/useClock';
import { useMembership, usePermission } from '@/hooks/useMembership';
import { useAppSelector } from '@/hooks/useStore';
import { selectBlockingAppointments } from '@/store/selectors/appointments';
import { selectById } from '@/store/selectors/tables';
import { isManualReminderDue, type ReminderContext } from '@/utils/reminders';

export type ManualReminder = ReminderContext & { id: string };

/** Returns the due reminders that the server will not email, earliest appointment first. */
export function useManualReminders(): ManualReminder[] {
  const { boutique } = useMembership();
  const canSend = usePermission('appointments.write');
  const appointments = useAppSelector(selectBlockingAppointments);
  const clientsById = useAppSelector(selectById.clients);
  const nowMs = useNowMs();

  return useMemo(() => {
    if (!canSend) return [];
    return appointments
      .flatMap((appointment) => {
        const client = clientsById[appointment.clientId];
        return client ? [{ id: appointment.id, appointment, boutique, client }] : [];
      })
      .filter((reminder) => isManualReminderDue(reminder, nowMs));
  }, [appointments, boutique, canSend, clientsById, nowMs]);
}
