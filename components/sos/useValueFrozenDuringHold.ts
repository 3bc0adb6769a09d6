import { useState } from 'react';

import { useHoldStore } from './useSosHold';

/**
 * Returns `value`, or during an SOS hold the value from before the hold. Use it for data whose
 * change would unmount the SOS button, which ends the hold.
 */
export function useValueFrozenDuringHold<Value>(value: Value): Value {
  const isHolding = useHoldStore((state) => state.hold !== null);
  const [frozenValue, setFrozenValue] = useState(value);
  if (!isHolding && frozenValue !== value) setFrozenValue(value);
  return isHolding ? frozenValue : value;
}
