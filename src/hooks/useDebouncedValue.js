import { useEffect, useState } from 'react';

const TYPING_DELAY_MS = 250;

/** `value` once it has stopped changing for `delayMs`. */
export function useDebouncedValue(value, delayMs = TYPING_DELAY_MS) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, delayMs]);

  return debouncedValue;
}
