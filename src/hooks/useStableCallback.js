import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that keeps its identity and calls the latest `callback`, for the handlers of memoised components. */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...callArguments) => callbackRef.current(...callArguments), []);
}
