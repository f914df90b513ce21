import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { createWriteLocator } from '../tracking/writeLocator';
import { useRuntime } from './useRuntime';

/**
 * Queues one write with the time and location at which the user confirmed it. The receiver starts on mount.
 * `position` is undefined while it is pending, and null when there is none.
 */
export function useLocatedWrite() {
  const { appStateMonitor, locationProvider, offlineQueue, serverClock, tracker } = useRuntime();
  const [locator] = useState(() =>
    createWriteLocator({
      appStateMonitor,
      locationProvider,
      serverClock,
      trackingStore: tracker.trackingStore,
    }),
  );
  const position = useStore(locator.store, (state) => state.position);
  const isSubmitted = useRef(false);

  useEffect(() => locator.startLocating(), [locator]);

  const mutation = useMutation({
    async mutationFn(write) {
      const deviceTimeMs = Date.now();
      // An acceptance starts location updates, which is impossible once the driver has locked the phone.
      const canWait = write.payload.to !== 'accepted';
      const writePosition = canWait ? await locator.waitForPosition() : locator.findRecentPosition();
      const { lat = null, lng = null } = writePosition ?? {};
      return offlineQueue.enqueueWrite({ ...write, deviceTimeMs, payload: { ...write.payload, lat, lng } });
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
