import { useState } from 'react';

/**
 * Returns the `value` of the first render. An editor reads its route params through this, since
 * navigating to the screen on top replaces its params while its form keeps the first record.
 */
export function useInitialValue<Value>(value: Value): Value {
  const [initialValue] = useState(value);
  return initialValue;
}
