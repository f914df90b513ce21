import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { TRANSIENT_QUERY_OPTIONS } from '../queries/pagination';
import { getJobRouteQuery } from '../queries/tracking';
import {
  applyOwnPosition,
  applyPositionUpdate,
  applySignalTimeout,
  applyWindowEnd,
  discardOutdatedEstimate,
} from '../tracking/liveFields';
import { useCurrentTime } from './useCurrentTime';
import { useIsOnline } from './useIsOnline';
import { useRuntime } from './useRuntime';
import { useIsDriver } from './useSession';
import { useOwnPosition } from './useTracking';

const STAFF_ROUTE_REFRESH_INTERVAL_MS = 5000;
// A driver pays for the data, and each response is written to the phone's storage.
const DRIVER_ROUTE_REFRESH_INTERVAL_MS = 60_000;

function usePositionUpdate(jobId) {
  return useStore(useRuntime().positionFeed.store, (feed) => feed.updatesByJobId[jobId]);
}

/** `job` with its position, ETA, `isLate` and, for staff only, `noSignalSince` kept current. Undefined with no job. */
export function useLiveJob(job) {
  const update = usePositionUpdate(job?.id);
  const ownPosition = useOwnPosition();
  const currentTimeMs = useCurrentTime();
  const isDriver = useIsDriver();
  const isOnline = useIsOnline();
  if (!job) return undefined;

  const liveJob = applyWindowEnd(discardOutdatedEstimate(applyPositionUpdate(job, update)), currentTimeMs);
  if (isDriver) return { ...applyOwnPosition(liveJob, ownPosition), noSignalSince: null };
  // When this phone is offline, the absence of positions does not mean that the vehicle has no signal.
  return isOnline ? applySignalTimeout(liveJob, currentTimeMs) : liveJob;
}

/** A job's route and breadcrumb. They are polled only while on screen and older than the live position. */
export function useJobRoute(jobId) {
  const { api } = useRuntime();
  const isDriver = useIsDriver();
  const isFocused = useIsFocused();
  const latestPositionAt = usePositionUpdate(jobId)?.lastPosition?.at ?? '';
  const refreshIntervalMs = isDriver ? DRIVER_ROUTE_REFRESH_INTERVAL_MS : STAFF_ROUTE_REFRESH_INTERVAL_MS;

  const { data, error, refetch } = useQuery({
    ...getJobRouteQuery(api, jobId),
    ...(isDriver ? {} : TRANSIENT_QUERY_OPTIONS),
    enabled: isFocused && Boolean(jobId),
    refetchInterval: ({ state }) =>
      latestPositionAt > (state.data?.lastPosition?.at ?? '') && refreshIntervalMs,
  });
  return { route: data, error, refetch };
}
