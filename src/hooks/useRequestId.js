import { useRef } from 'react';
import { useRuntime } from './useRuntime';

/**
 * Returns `getRequestId(input)` for a create request. Unchanged input keeps its ID, so a retry after a lost
 * response creates no duplicate. Changed input gets a new ID, because the server ignores a repeated one.
 */
export function useRequestId() {
  const { generateId } = useRuntime();
  const lastRequest = useRef(null);

  return function getRequestId(input) {
    const serializedInput = JSON.stringify(input);
    if (lastRequest.current?.serializedInput !== serializedInput) {
      lastRequest.current = { serializedInput, id: generateId() };
    }
    return lastRequest.current.id;
  };
}
