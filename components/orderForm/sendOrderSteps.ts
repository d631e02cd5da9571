import { type SubmitResult, submitWrites } from '@/store/queue/submit';
import { discardEntry } from '@/store/queue/updates';
import { selectUnsentEntries } from '@/store/selectors/queue';
import { runCommand } from '@/store/sync/commands';
import { synchronize } from '@/store/sync/synchronize';
import type { Thunk } from '@/store/types';
import type { Write } from '@/types/writes';
import type { OrderStep } from '@/utils/orderWrites';

/** Sends `steps` in order and stops at a refusal. Consecutive queued writes are persisted as one batch. */
export function sendOrderSteps(steps: readonly OrderStep[]): Thunk<Promise<SubmitResult>> {
  return async (dispatch) => {
    const reservationIndex = steps.findIndex((step) => step.reservesStock);
    const reservation = steps[reservationIndex];
    const batch = (reservation ? steps.slice(0, reservationIndex) : steps).map((step) => step.write);

    const batchResult: SubmitResult = batch.length > 0 ? await dispatch(submitWrites(batch)) : { status: 'saved' };
    if (!reservation || batchResult.status === 'refused') return batchResult;
    const reservationResult = await dispatch(sendReservation(reservation.write));
    if (reservationResult.status === 'refused') return reservationResult;
    return dispatch(sendOrderSteps(steps.slice(reservationIndex + 1)));
  };
}

function sendReservation(write: Write): Thunk<Promise<SubmitResult>> {
  return async (dispatch, getState) => {
    const result = await dispatch(
      runCommand({
        name: `reserve-stock/${JSON.stringify(write)}`,
        // A correction must not wait for the failed write that it replaces.
        dependsOn: write.replaces ? [] : [write.recordId],
        send: ({ writes }, idempotencyKey) => writes.send(write, idempotencyKey),
      }),
    );
    if (!result.ok) return { status: 'refused', failure: result.failure, refusedWrite: write };
    const replaced = selectUnsentEntries(getState()).find((entry) => entry.idempotencyKey === write.replaces);
    if (replaced) {
      await dispatch(discardEntry(replaced));
      // Sends the writes that waited for the replaced one.
      void dispatch(synchronize());
    }
    return { status: 'saved' };
  };
}

/** Drops the queued uploads of removed sketches, which would otherwise show until the removal has synced. */
export function discardSketchUploads(sketchIds: readonly string[]): Thunk {
  return async (dispatch, getState) => {
    for (const entry of selectUnsentEntries(getState())) {
      if (entry.action === 'add-sketch' && sketchIds.includes(entry.body.id)) await dispatch(discardEntry(entry));
    }
  };
}
