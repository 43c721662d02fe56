import { useState } from 'react';

/** Keeps the last defined value, so a screen stays intact while it closes after a deletion. */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
