import { useEffect, useState } from 'react';

const TYPING_DELAY_MS = 250;

/** `value` once it has stopped changing for `delayMs`. */
export function useDebouncedValue(value, delayMs = TYPING_DELAY_MS) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    if (value === debouncedValue) return undefined;
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, debouncedValue, delayMs]);

  return debouncedValue;
}
