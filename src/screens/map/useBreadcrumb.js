import { useMemo } from 'react';
import { useOwnTrack } from '../../hooks/useTracking';
import { decodePolyline } from '../../utils/geography';

const RECENT_POSITION_COUNT = 20;

/** The API's breadcrumb of a job, continued with the positions that this phone has recorded since. */
export function useBreadcrumb(jobId, route) {
  const ownTrack = useOwnTrack();

  return useMemo(() => {
    const { breadcrumbPolyline = '', recentPositions = [] } = route ?? {};
    const lastFetchedAt = recentPositions.at(-1)?.at ?? '';
    const newerPositions = ownTrack.filter((sample) => sample.jobId === jobId && sample.at > lastFetchedAt);
    return {
      breadcrumb: [...decodePolyline(breadcrumbPolyline), ...newerPositions],
      recentPositions: [...recentPositions, ...newerPositions].slice(-RECENT_POSITION_COUNT),
    };
  }, [jobId, route, ownTrack]);
}
