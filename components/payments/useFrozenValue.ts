import { useState } from 'react';

/**
 * Returns `value`, or while `isFrozen` the last value from before. A payment lowers the balance as soon as it is
 * queued, and its form should not show that while it is still saving. `value` must keep its identity between renders.
 */
export function useFrozenValue<Value>(value: Value, isFrozen: boolean): Value {
  const [frozenValue, setFrozenValue] = useState(value);
  if (!isFrozen && frozenValue !== value) setFrozenValue(value);
  return isFrozen ? frozenValue : value;
}
