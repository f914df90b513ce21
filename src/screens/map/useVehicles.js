import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { listBoundsCorners } from '../../domain/map/camera';
import { countVehiclesByFilter, matchesVehicleFilter } from '../../domain/map/vehicles';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLiveJob } from '../../hooks/useLiveJob';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { getJobDetailQuery } from '../../queries/jobs';
import { getVehicleListQuery, getVehicleMapQuery } from '../../queries/tracking';
import { applyVehicleUpdate } from '../../tracking/liveFields';
import { ALL_JOBS } from '../../tracking/positionSubscription';

// No event reports that a vehicle which sends no positions has become late, or has lost its signal.
const VEHICLE_POLL_INTERVAL_MS = 60_000;
const MAX_RESPONSE_AGE_MS = 2.5 * VEHICLE_POLL_INTERVAL_MS;
const OUTDATED_NOTICE_DELAY_MS = 3000;

const subscribeToNothing = () => () => {};

/** Keeps the last response while that for another view loads or fails. */
function useVehicleMapResponse(filter, bounds) {
  const { api, serverClock } = useRuntime();
  const [response, setResponse] = useState({});
  const isPartial = response.data?.isComplete === false;
  const view = isPartial ? { ...bounds, filter } : null;
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    ...getVehicleMapQuery(api, view),
    enabled: useIsFocused(),
    refetchInterval: VEHICLE_POLL_INTERVAL_MS,
    ...(isPartial && { staleTime: 0 }),
  });
  if (dataUpdatedAt > (response.dataUpdatedAt ?? 0)) {
    setResponse({ data, dataUpdatedAt, receivedAt: serverClock.getTimestamp(dataUpdatedAt) });
  }
  return { ...response, error, refetch };
}

/** Subscribes to a small fleet as a whole, and to the vehicles in view of a large one. */
function useVehicleUpdates(vehicleMap) {
  const { positionFeed, positionSubscription } = useRuntime();
  const isFocused = useIsFocused();
  const { isComplete, vehicles = [] } = vehicleMap ?? {};
  const joinedJobIds = isComplete ? ALL_JOBS : vehicles.map(({ jobId }) => jobId).join();

  useEffect(() => {
    if (!isFocused || !joinedJobIds) return undefined;
    const unsubscribeFunctions = joinedJobIds.split(',').map(positionSubscription.subscribeToJob);
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [isFocused, joinedJobIds, positionSubscription]);

  const { subscribe, getState } = positionFeed.store;
  return useSyncExternalStore(isFocused ? subscribe : subscribeToNothing, getState).updatesByJobId;
}

function buildFleet(vehicleMap, vehicles, filter) {
  const { isComplete, counts, unlocatedCount, bounds } = vehicleMap;
  const clusters = vehicleMap.clusters.map((cluster) => ({
    ...cluster,
    id: `${cluster.lat} ${cluster.lng}`,
  }));
  const matchingVehicles = vehicles.filter((vehicle) => matchesVehicleFilter(vehicle, filter));
  const fleet = { isComplete, vehicles, matchingVehicles, clusters };

  if (isComplete) {
    const positions = matchingVehicles.map(({ lastPosition }) => lastPosition).filter(Boolean);
    return {
      ...fleet,
      positions,
      counts: countVehiclesByFilter(vehicles),
      unlocatedCount: matchingVehicles.length - positions.length,
    };
  }
  const positions = bounds ? listBoundsCorners(bounds) : [];
  return { ...fleet, positions, counts, unlocatedCount };
}

/**
 * The vehicles with a job in progress, live while the screen is in front: all of a small fleet, and those within
 * `bounds` of a large one. `fleet` is undefined until loaded. Its `positions` span the vehicles that match `filter`, and
 * `outdatedSince` is set when the server has stopped responding.
 */
export function useFleet(filter, bounds) {
  const { data, receivedAt, error, refetch } = useVehicleMapResponse(filter, bounds);
  const updatesByJobId = useVehicleUpdates(data);
  const currentTimeMs = useCurrentTime();
  // The delay gives the request that follows a return to this screen time to complete.
  const isOld = useIsFocused() && currentTimeMs - Date.parse(receivedAt) > MAX_RESPONSE_AGE_MS;
  const isOutdated = useDebouncedValue(isOld, OUTDATED_NOTICE_DELAY_MS) && isOld;
  if (!data) return { error, refetch };

  const vehicles = data.vehicles.map((vehicle) => applyVehicleUpdate(vehicle, updatesByJobId[vehicle.jobId]));
  return {
    fleet: { ...buildFleet(data, vehicles, filter), outdatedSince: isOutdated ? receivedAt : null },
    refetch,
  };
}

/** The live job of `vehicle`. `job` is undefined until loaded, and with no vehicle. */
export function useVehicleJob(vehicle) {
  const { api } = useRuntime();
  const { data, error, refetch } = useQuery({
    ...getJobDetailQuery(api, vehicle?.jobId),
    enabled: Boolean(vehicle),
  });
  return { job: useLiveJob(data), error, refetch };
}

export function useVehicleList(criteria) {
  return usePagedQuery({
    ...getVehicleListQuery(useRuntime().api, criteria),
    placeholderData: keepPreviousData,
  });
}
