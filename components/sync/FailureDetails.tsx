import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { APPOINTMENT_TYPES } from '@/constants/labels';
import { useAppSelector } from '@/hooks/useStore';
import { selectStaffName } from '@/store/selectors/appointments';
import { selectClientName } from '@/store/selectors/clients';
import { selectRecord } from '@/store/selectors/tables';
import type { RootState } from '@/store/types';
import type { Appointment, Schemas } from '@/types';
import type { Failure } from '@/types/failure';
import { formatTimeRange } from '@/utils/appointments';
import { formatDate, getIndiaDate } from '@/utils/dates';
import { describeFailure } from '@/utils/failures';
import { formatQuantity } from '@/utils/numbers';

function describeConflict(state: RootState, conflict: Appointment): string {
  const visit = `${APPOINTMENT_TYPES[conflict.type].label.toLowerCase()} with ${selectClientName(state, conflict.clientId)}`;
  const time = `${formatDate(getIndiaDate(conflict.start))}, ${formatTimeRange(conflict)}`;
  return `${selectStaffName(state, conflict.staffId)} has a ${visit} on ${time}.`;
}

function describeShortfall(state: RootState, { itemId, requiredQty, availableQty }: Schemas['Shortfall']): string[] {
  const item = selectRecord(state, 'items', itemId);
  if (!item) return [];
  return [
    `${item.name}: ${formatQuantity(requiredQty, item.unit)} needed, ${formatQuantity(availableQty, item.unit)} available.`,
  ];
}

/** Why the server refused a write, with the conflicting appointment or the items that are short. */
export function FailureDetails({ failure }: { failure: Failure }): ReactElement {
  const message = useAppSelector((state) =>
    [
      failure.conflict ? describeConflict(state, failure.conflict) : describeFailure(failure),
      ...(failure.shortfalls ?? []).flatMap((shortfall) => describeShortfall(state, shortfall)),
    ].join('\n'),
  );
  return <Notice tone="danger" message={message} />;
}
