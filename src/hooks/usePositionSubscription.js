import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from './useRuntime';

/** Has the server send the job's positions to `positionFeed` while the screen is focused. `jobId` may be null. */
export function useJobPositionSubscription(jobId) {
  const { subscribeToJob } = useRuntime().positionSubscription;
  const isFocused = useIsFocused();
  useEffect(
    () => (isFocused && jobId ? subscribeToJob(jobId) : undefined),
    [isFocused, jobId, subscribeToJob],
  );
}
