import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';

export function useUnsentPositionCount() {
  return useStore(useRuntime().tracker.trackingStore, (state) => state.unsentPositionCount);
}

/** True while location updates run only to send the records of a job that has ended. */
export function useIsSendingAfterJob() {
  return useStore(useRuntime().tracker.trackingStore, (state) => state.isSendingAfterJob);
}
