import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { getJobSegment } from '../domain/jobs';
import { TRANSIENT_QUERY_OPTIONS } from '../queries/pagination';
import { getJobRouteQuery, getSignalCheckQuery } from '../queries/tracking';
import {
  applyEstimateAge,
  applyOwnPosition,
  applyPositionUpdate,
  applySignalTimeout,
  applyWindowEnd,
  discardOutdatedEstimate,
  getSilenceMs,
} from '../tracking/liveFields';
import { useCurrentTime } from './useCurrentTime';
import { useJobPositionSubscription } from './usePositionSubscription';
import { useRuntime } from './useRuntime';
import { useIsDriver } from './useSession';
import { useOwnPosition } from './useTracking';

const FAST_ROUTE_REFRESH_INTERVAL_MS = 5000;
// A driver pays for the data, and each response is written to the phone's storage.
const SLOW_ROUTE_REFRESH_INTERVAL_MS = 60_000;
// A job in a list subscribes only until its next position, which keeps it this recent at little cost.
const MAX_UNSUBSCRIBED_AGE_MS = 3 * 60_000;
const SIGNAL_CHECK_INTERVAL_MS = 60_000;

function usePositionUpdate(jobId) {
  return useStore(useRuntime().positionFeed.store, (feed) => feed.updatesByJobId[jobId]);
}

/** Positions also stop when this phone's own connection fails, so only the server can say that a vehicle has no signal. */
function useNoSignalSince(job, currentTimeMs) {
  const { api } = useRuntime();
  const isFocused = useIsFocused();
  const isSilent =
    job &&
    getJobSegment(job) === 'in_progress' &&
    (!job.lastPosition || getSilenceMs(job, currentTimeMs) > MAX_UNSUBSCRIBED_AGE_MS);
  useJobPositionSubscription(isSilent ? job.id : null);

  const suspectedSince = job && !job.noSignalSince && applySignalTimeout(job, currentTimeMs).noSignalSince;
  const { data: confirmedSince = null } = useQuery({
    ...getSignalCheckQuery(api, job?.id, suspectedSince),
    enabled: isFocused && Boolean(suspectedSince),
    refetchInterval: ({ state }) => !state.data && SIGNAL_CHECK_INTERVAL_MS,
  });
  return job?.noSignalSince ?? confirmedSince;
}

/** `job` with its position, ETA, `isLate` and, for staff only, `noSignalSince` kept current. Undefined with no job. */
export function useLiveJob(job) {
  const update = usePositionUpdate(job?.id);
  const ownPosition = useOwnPosition();
  const currentTimeMs = useCurrentTime();
  const isDriver = useIsDriver();
  const updatedJob = job && applyPositionUpdate(job, update);
  const noSignalSince = useNoSignalSince(isDriver ? undefined : updatedJob, currentTimeMs);
  if (!job) return undefined;

  const liveJob = applyEstimateAge(
    applyWindowEnd(discardOutdatedEstimate(updatedJob), currentTimeMs),
    currentTimeMs,
  );
  return isDriver
    ? { ...applyOwnPosition(liveJob, ownPosition), noSignalSince, alerts: [] }
    : { ...liveJob, noSignalSince };
}

/**
 * A job's route, breadcrumb and stops. They are polled only while on screen, and while the server has positions that
 * they lack, which may be late ones.
 */
export function useJobRoute(jobId, { isPreview = false } = {}) {
  const { api } = useRuntime();
  const isDriver = useIsDriver();
  const isFocused = useIsFocused();
  const latestVersion = usePositionUpdate(jobId)?.trackVersion;
  const refreshIntervalMs =
    isDriver || isPreview ? SLOW_ROUTE_REFRESH_INTERVAL_MS : FAST_ROUTE_REFRESH_INTERVAL_MS;
  useJobPositionSubscription(jobId);

  const { data, error, refetch } = useQuery({
    ...getJobRouteQuery(api, jobId),
    ...(isDriver ? {} : TRANSIENT_QUERY_OPTIONS),
    enabled: isFocused && Boolean(jobId),
    refetchInterval: ({ state }) => latestVersion > (state.data?.trackVersion ?? 0) && refreshIntervalMs,
  });
  return { route: data, error, refetch };
}
