import { FAILURE_MESSAGES, FIELD_ERROR_MESSAGES } from '@/constants/errorMessages';
import type { Failure } from '@/types/failure';

import { formatRupees } from './numbers';

/** Returns the user's words for each field of a 422, by path, such as "lines.0.qty". */
export function describeFieldErrors(failure: Failure): [path: string, message: string][] {
  return Object.entries(failure.fields ?? {}).map(([path, [error]]) => [
    path,
    FIELD_ERROR_MESSAGES[error?.code ?? ''] ?? 'Something entered here isn’t valid.',
  ]);
}

export function describeFailure(failure: Failure): string {
  if (failure.code === 'overpayment' && failure.balance) {
    return `That’s more than the ${formatRupees(failure.balance)} still due.`;
  }
  if (failure.code === 'refund_exceeds_paid' && failure.balance) {
    return `A refund can’t be more than the ${formatRupees(failure.balance)} paid.`;
  }
  const message =
    describeFieldErrors(failure)[0]?.[1] ?? FAILURE_MESSAGES[failure.code] ?? 'That didn’t work. Try again.';
  const orderNumbers = failure.orderNumbers?.map((number) => `#${number}`).join(', ');
  return orderNumbers ? `${message} See ${orderNumbers}.` : message;
}
