import { useMemo } from 'react';
import { getCurrentSiteField, getJobSegment, isAtSite } from '../../domain/jobs';
import { useJobRoute } from '../../hooks/useLiveJob';
import { useOwnTrack } from '../../hooks/useTracking';
import { decodePolyline } from '../../utils/geography';

const SITE_FIELDS = ['loading', 'offloading'];
const EMPTY_LAYERS = { lines: [], markers: [], positions: [] };

const RECENT_POSITION_COUNT = 20;

/** The API's breadcrumb of a job, continued with the positions that this phone has recorded since. */
function useBreadcrumb(jobId, route) {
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

function buildSiteMarker(job, siteField) {
  const { lat, lng, town } = job[siteField];
  return { id: siteField, kind: 'site', siteField, lat, lng, label: town };
}

/** The direct line through the sites, which starts at the vehicle once the breadcrumb shows the way so far. */
function listDirectPositions(job, vehiclePosition, breadcrumb) {
  const { loading, offloading } = job;
  if (!vehiclePosition || isAtSite(job)) return [loading, offloading];
  if (getCurrentSiteField(job) === 'loading') return [vehiclePosition, loading, offloading];
  return breadcrumb.length > 0 ? [vehiclePosition, offloading] : [loading, vehiclePosition, offloading];
}

// Memoised, so that another vehicle's position does not redraw them.
function useRouteLines(job, route, breadcrumb, vehiclePosition) {
  // A job's detail has the route line too, and a driver has that offline.
  const { routePolyline = '', isRouteEstimated = true } = route ?? job ?? {};
  const routePositions = useMemo(() => decodePolyline(routePolyline), [routePolyline]);
  const { status, loading, offloading } = job ?? {};

  return useMemo(() => {
    const directPositions = listDirectPositions({ status, loading, offloading }, vehiclePosition, breadcrumb);
    return [
      isRouteEstimated
        ? { id: 'estimate', kind: 'estimate', positions: directPositions }
        : { id: 'route', kind: 'route', positions: routePositions },
      { id: 'breadcrumb', kind: 'breadcrumb', positions: breadcrumb },
      { id: 'latest', kind: 'breadcrumb', positions: [breadcrumb.at(-1), vehiclePosition].filter(Boolean) },
    ].filter((line) => line.positions.length > 1);
  }, [isRouteEstimated, routePositions, breadcrumb, status, loading, offloading, vehiclePosition]);
}

/**
 * What the map draws for a live job, except its truck: `lines`, `markers`, and the `positions` to keep in view.
 * `vehiclePosition` is null unless the job is in progress.
 */
export function useRouteLayers(job) {
  const { route, error, refetch } = useJobRoute(job?.id);
  const vehiclePosition = job && getJobSegment(job) === 'in_progress' ? job.lastPosition : null;
  const { breadcrumb, recentPositions } = useBreadcrumb(job?.id, route);
  const lines = useRouteLines(job, route, breadcrumb, vehiclePosition);
  if (!job) return EMPTY_LAYERS;

  const dots = recentPositions.map(({ at, lat, lng }) => ({ id: at, kind: 'dot', lat, lng }));
  const linePositions = lines.flatMap((line) => line.positions);
  return {
    lines,
    markers: [...dots, ...SITE_FIELDS.map((siteField) => buildSiteMarker(job, siteField))],
    positions: [job.loading, job.offloading, vehiclePosition, ...linePositions].filter(Boolean),
    vehiclePosition,
    isRouteEstimated: lines.some((line) => line.kind === 'estimate'),
    hasLoadFailed: !route && Boolean(error),
    refetch,
  };
}
