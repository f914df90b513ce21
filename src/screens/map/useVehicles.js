import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLiveJob } from '../../hooks/useLiveJob';
import { useRuntime } from '../../hooks/useRuntime';
import { getJobDetailQuery } from '../../queries/jobs';
import { getVehiclesQuery } from '../../queries/tracking';
import { applyPositionUpdate, applySignalTimeout } from '../../tracking/liveFields';

// No event reports that a vehicle which sends no positions has become late.
const VEHICLE_POLL_INTERVAL_MS = 60_000;

const subscribeToNothing = () => () => {};

/** Every vehicle with a job in progress, live while the screen is in front. `vehicles` is undefined until loaded. */
export function useVehicles() {
  const { api, positionFeed } = useRuntime();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const currentTimeMs = useCurrentTime();
  const { subscribe, getState } = positionFeed.store;
  const { updatesByJobId } = useSyncExternalStore(isFocused ? subscribe : subscribeToNothing, getState);
  const { data, error, refetch } = useQuery({
    ...getVehiclesQuery(api),
    enabled: isFocused,
    refetchInterval: VEHICLE_POLL_INTERVAL_MS,
  });

  const vehicles = data
    ?.map((vehicle) => applyPositionUpdate(vehicle, updatesByJobId[vehicle.jobId]))
    .map((vehicle) => (isOnline ? applySignalTimeout(vehicle, currentTimeMs) : vehicle));
  return { vehicles, error, refetch };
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
