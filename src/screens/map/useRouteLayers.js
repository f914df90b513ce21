import { useMemo } from 'react';
import { useJobRoute } from '../../hooks/useLiveJob';
import { decodePolyline } from '../../utils/geography';
import { getCurrentSiteField, getJobSegment, isAtSite } from '../../utils/jobStatus';
import { useBreadcrumb } from './useBreadcrumb';

const SITE_FIELDS = ['loading', 'offloading'];
const EMPTY_LAYERS = { lines: [], markers: [], positions: [] };

function buildSiteMarker(job, siteField) {
  const { lat, lng, town } = job[siteField];
  return { id: siteField, kind: 'site', siteField, lat, lng, label: town };
}

/** The direct line through the sites, which starts at the truck once the breadcrumb shows the way so far. */
function listDirectPositions(job, truckPosition, breadcrumb) {
  const { loading, offloading } = job;
  if (!truckPosition || isAtSite(job)) return [loading, offloading];
  if (getCurrentSiteField(job) === 'loading') return [truckPosition, loading, offloading];
  return breadcrumb.length > 0 ? [truckPosition, offloading] : [loading, truckPosition, offloading];
}

// Memoised, so that another truck's position does not redraw them.
function useRouteLines(job, route, breadcrumb, truckPosition) {
  // A job's detail has the route line too, and a driver has that with no signal.
  const { routePolyline = '', isRouteEstimated = true } = route ?? job ?? {};
  const routePositions = useMemo(() => decodePolyline(routePolyline), [routePolyline]);
  const { status, loading, offloading } = job ?? {};

  return useMemo(() => {
    const directPositions = listDirectPositions({ status, loading, offloading }, truckPosition, breadcrumb);
    return [
      isRouteEstimated
        ? { id: 'estimate', kind: 'estimate', positions: directPositions }
        : { id: 'route', kind: 'route', positions: routePositions },
      { id: 'breadcrumb', kind: 'breadcrumb', positions: breadcrumb },
      { id: 'latest', kind: 'breadcrumb', positions: [breadcrumb.at(-1), truckPosition].filter(Boolean) },
    ].filter((line) => line.positions.length > 1);
  }, [isRouteEstimated, routePositions, breadcrumb, status, loading, offloading, truckPosition]);
}

/**
 * What the map draws for a live job, except its truck: `lines`, `markers`, and the `positions` to keep in view.
 * `truckPosition` is null unless the job is in progress.
 */
export function useRouteLayers(job) {
  const { route, error, refetch } = useJobRoute(job?.id);
  const truckPosition = job && getJobSegment(job) === 'in_progress' ? job.lastPosition : null;
  const { breadcrumb, recentPositions } = useBreadcrumb(job?.id, route);
  const lines = useRouteLines(job, route, breadcrumb, truckPosition);
  if (!job) return EMPTY_LAYERS;

  const dots = recentPositions.map(({ at, lat, lng }) => ({ id: at, kind: 'dot', lat, lng }));
  const linePositions = lines.flatMap((line) => line.positions);
  return {
    lines,
    markers: [...dots, ...SITE_FIELDS.map((siteField) => buildSiteMarker(job, siteField))],
    positions: [job.loading, job.offloading, truckPosition, ...linePositions].filter(Boolean),
    truckPosition,
    isRouteEstimated: lines.some((line) => line.kind === 'estimate'),
    hasLoadFailed: !route && Boolean(error),
    refetch,
  };
}
