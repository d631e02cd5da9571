import type { Big } from 'big.js';

import type { Payment } from '@/types';
import type { Failure } from '@/types/failure';
import type { Write } from '@/types/writes';
import { sumDecimals } from '@/utils/numbers';
import type { PaymentPart } from '@/utils/payments';

import { selectUnsentEntries } from '../selectors/queue';
import { selectIsOnline } from '../sync/slice';
import { flushQueue } from '../sync/synchronize';
import type { Thunk } from '../types';
import { enqueueWrites } from './submit';
import { discardEntry } from './updates';

export type SplitResult =
  | { status: 'saved' | 'queued' }
  /** `refusedAmount` is neither on the server nor in the queue. The rest is in one of them. */
  | { status: 'refused'; failure: Failure; refusedAmount: Big };

/**
 * Records one payment per positive part. Unlike `submitWrites`, a refusal withdraws only the refused parts: the others
 * are independent of them, and one whose response was lost must stay queued under its idempotency key.
 */
export function submitSplitPayment(
  parts: readonly PaymentPart[],
  { method, at }: Pick<Payment, 'method' | 'at'>,
): Thunk<Promise<SplitResult>> {
  return async (dispatch, getState, { device }) => {
    const writes = parts
      .filter(({ amount }) => amount.gt(0))
      .map(({ order, amount }) => {
        const body = { orderId: order.id, amount: amount.toFixed(2), method, at };
        return { resource: 'payments', action: 'create', recordId: device.generateId(), body } satisfies Write;
      });
    const sumAmounts = (rows: typeof writes) => sumDecimals(rows.map(({ body }) => body.amount));

    const result = await dispatch(enqueueWrites(writes));
    if (result.status === 'refused') return { ...result, refusedAmount: sumAmounts(writes) };
    if (selectIsOnline(getState())) await dispatch(flushQueue());

    const unsentEntries = selectUnsentEntries(getState()).filter((entry) =>
      writes.some((write) => write.recordId === entry.recordId),
    );
    const failedEntries = unsentEntries.filter((entry) => entry.status === 'failed');
    const failure = failedEntries[0]?.failure;
    if (!failure) return { status: unsentEntries.length > 0 ? 'queued' : 'saved' };

    for (const entry of failedEntries) await dispatch(discardEntry(entry));
    const refusedWrites = writes.filter((write) => failedEntries.some((entry) => entry.recordId === write.recordId));
    return { status: 'refused', failure, refusedAmount: sumAmounts(refusedWrites) };
  };
}
