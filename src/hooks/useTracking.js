import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { canReadLocation } from '../domain/locationSharing';
import { findArrivingJob } from '../tracking/activeJobs';
import { getSharingStatus } from '../tracking/trackingStore';
import { useCurrentTime } from './useCurrentTime';
import { useFeedback } from './useFeedback';
import { useIsOnline } from './useIsOnline';
import { useRuntime } from './useRuntime';

const STATUS_REFRESH_INTERVAL_MS = 10_000;

function useTrackingState(selector) {
  return useStore(useRuntime().tracker.trackingStore, selector);
}

/** 'sharing' only while fixes arrive and the API acknowledges them. See `getSharingStatus` for the other values. */
export function useSharingStatus() {
  const currentTimeMs = useCurrentTime(STATUS_REFRESH_INTERVAL_MS);
  const isOnline = useIsOnline();
  return useTrackingState((state) => getSharingStatus(state, { currentTimeMs, isOnline }));
}

/** `{ lat, lng, speedKmh, heading, accuracyM, at }`, or null before the first fix and with no active job. */
export function useOwnPosition() {
  return useTrackingState((state) => state.position);
}

/** The `{ jobId, lat, lng, at }` samples that this phone holds, oldest first within a job. Empty for staff. */
export function useOwnTrack() {
  return useTrackingState((state) => state.track);
}

/** A LocationAccess, or null until it has been read. */
export function useLocationAccess() {
  return useTrackingState((state) => state.access);
}

/** True when a job needs the location and the system has not prompted for it yet. */
export function useIsLocationExplanationDue() {
  return useTrackingState(({ access, activeJobs }) => access === 'undetermined' && activeJobs.length > 0);
}

export function useRequestLocationAccess() {
  const { tracker } = useRuntime();
  const { showError } = useFeedback();
  return useMutation({ mutationFn: tracker.requestAccess, onError: showError });
}

/** The job whose next site the driver has reached without confirming it yet, or undefined. `jobId` limits it to that job. */
export function useArrivingJob(jobId) {
  return useTrackingState(({ access, activeJobs, position }) =>
    canReadLocation(access)
      ? findArrivingJob(
          activeJobs.filter(({ id }) => !jobId || id === jobId),
          position,
        )
      : undefined,
  );
}
