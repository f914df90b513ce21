import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { resolveWithin } from '../utils/promises';
import { useRuntime } from './useRuntime';

const GPS_TIMEOUT_MS = 5000;
// A form can stay open while the vehicle drives on.
const MAX_FIX_AGE_MS = 5 * 60_000;

function requestFix(locationProvider) {
  return {
    requestedAtMs: Date.now(),
    promise: resolveWithin(locationProvider.getCurrentPosition(), GPS_TIMEOUT_MS),
  };
}

/** Resolves with null once the app leaves the foreground, where the timeout would not fire before a kill. */
function waitForFix(fixRequest, appStateMonitor) {
  return new Promise((resolve) => {
    const unsubscribe = appStateMonitor.subscribe(() => resolve(null));
    fixRequest.promise.then(resolve).finally(unsubscribe);
  });
}

/**
 * Queues one write with the time and location at which the user confirmed it. The GPS fix is requested on mount.
 * `position` is undefined while it is pending, and null when there is none.
 */
export function useLocatedWrite() {
  const { appStateMonitor, locationProvider, offlineQueue, serverClock } = useRuntime();
  const [initialFixRequest] = useState(() => requestFix(locationProvider));
  const [position, setPosition] = useState();
  const isSubmitted = useRef(false);

  useEffect(() => {
    initialFixRequest.promise.then(setPosition);
  }, [initialFixRequest]);

  const mutation = useMutation({
    async mutationFn(write) {
      const at = serverClock.getTimestamp();
      const isFixStale = Date.now() - initialFixRequest.requestedAtMs > MAX_FIX_AGE_MS;
      const fixRequest = isFixStale ? requestFix(locationProvider) : initialFixRequest;
      const { lat = null, lng = null } = (await waitForFix(fixRequest, appStateMonitor)) ?? {};
      return offlineQueue.enqueueWrite({ ...write, at, payload: { ...write.payload, lat, lng } });
    },
    onError() {
      isSubmitted.current = false;
    },
  });

  /** Takes what `enqueueWrite` takes, and calls `onSaved(itemId)`. A second tap is ignored. */
  function submitWrite(write, onSaved) {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    // The failure is reported through `error`.
    mutation.mutateAsync(write).then(onSaved, () => {});
  }

  return { position, submitWrite, isSaving: mutation.isPending, error: mutation.error };
}
