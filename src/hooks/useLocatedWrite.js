import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { resolveWithin } from '../utils/promises';
import { useRuntime } from './useRuntime';

const GPS_TIMEOUT_MS = 5000;

/**
 * Queues one write with the time and location at which the user confirmed it. The GPS fix is requested on mount.
 * `position` is undefined while it is pending, and null when there is none.
 */
export function useLocatedWrite() {
  const { locationProvider, offlineQueue, serverClock } = useRuntime();
  const [positionRequest] = useState(() =>
    resolveWithin(locationProvider.getCurrentPosition(), GPS_TIMEOUT_MS),
  );
  const [position, setPosition] = useState();
  const isSubmitted = useRef(false);

  useEffect(() => {
    positionRequest.then(setPosition);
  }, [positionRequest]);

  const mutation = useMutation({
    async mutationFn(write) {
      const at = serverClock.getTimestamp();
      const { lat = null, lng = null } = (await positionRequest) ?? {};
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
