import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Returns the last `value` that kept its identity for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const { clock } = useServices();
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timerId = clock.setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clock.clearTimeout(timerId);
  }, [clock, value, delayMs]);
  return debouncedValue;
}
