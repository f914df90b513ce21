import { useMemo } from 'react';
import { getCurrentSiteField, getJobSegment, isAtSite, isJobOpen } from '../domain/jobs';
import { formatStopDuration } from '../domain/map/stops';
import { decodePolyline } from '../utils/geography';
import { useJobRoute } from './useLiveJob';
import { useOwnTrack } from './useTracking';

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

/** A site's marker stands for its stops, and the vehicle's for the current one. */
function buildStopMarkers(stops) {
  return stops
    .filter(({ site, isOngoing }) => !site && !isOngoing)
    .map((stop) => {
      const { startedAt, lat, lng, isUnexpected } = stop;
      return {
        id: `stop ${startedAt}`,
        kind: 'stop',
        lat,
        lng,
        isUnexpected,
        label: formatStopDuration(stop),
      };
    });
}

/** The direct line through the sites, which starts at the vehicle once the breadcrumb shows the way so far. */
function listDirectPositions(job, vehiclePosition, breadcrumb) {
  const { loading, offloading } = job;
  if (!isJobOpen(job) && breadcrumb.length > 1) return [];
  if (!vehiclePosition || isAtSite(job)) return [loading, offloading];
  if (getCurrentSiteField(job) === 'loading') return [vehiclePosition, loading, offloading];
  return breadcrumb.length > 0 ? [vehiclePosition, offloading] : [loading, vehiclePosition, offloading];
}

// Memoised, so that another vehicle's position does not redraw them.
function useRouteLines(job, route, breadcrumb, vehiclePosition) {
  // A job's detail has the route line too, and a driver has that offline.
  const { routePolyline = '', isRouteEstimated = true } = route ?? job ?? {};
  const routePositions = useMemo(() => decodePolyline(routePolyline), [routePolyline]);
  const earlierPolylines = route?.earlierBreadcrumbPolylines;
  const earlierLines = useMemo(
    () =>
      (earlierPolylines ?? []).map((polyline, index) => ({
        id: `earlier ${index}`,
        kind: 'breadcrumb',
        positions: decodePolyline(polyline),
      })),
    [earlierPolylines],
  );
  const { status, loading, offloading, etaSource } = job ?? {};
  // After a reassignment the route has no position, and its breadcrumb is still the previous driver's.
  const isBreadcrumbCurrent = route?.lastPosition !== null && !job?.isPositionApproximate;

  return useMemo(() => {
    const trip = { status, loading, offloading };
    // A lane's line starts at the loading site.
    const hasUnroutedApproach =
      vehiclePosition && etaSource === 'formula' && getCurrentSiteField(trip) === 'loading';
    const approachPositions = hasUnroutedApproach ? [vehiclePosition, loading] : [];
    return [
      {
        id: 'estimate',
        kind: 'estimate',
        positions: isRouteEstimated
          ? listDirectPositions(trip, vehiclePosition, breadcrumb)
          : approachPositions,
      },
      { id: 'route', kind: 'route', positions: isRouteEstimated ? [] : routePositions },
      ...earlierLines,
      { id: 'breadcrumb', kind: 'breadcrumb', positions: breadcrumb },
      {
        id: 'latest',
        kind: 'breadcrumb',
        positions: [isBreadcrumbCurrent && breadcrumb.at(-1), vehiclePosition].filter(Boolean),
      },
    ].filter((line) => line.positions.length > 1);
  }, [
    isRouteEstimated,
    routePositions,
    earlierLines,
    breadcrumb,
    status,
    loading,
    offloading,
    etaSource,
    vehiclePosition,
    isBreadcrumbCurrent,
  ]);
}

/**
 * What the map draws for a live job, except its vehicle: `lines`, `markers`, and the `positions` to keep in view.
 * `vehiclePosition` is null unless the job is in progress.
 */
export function useRouteLayers(job, routeOptions) {
  const { route, error, refetch } = useJobRoute(job?.id, routeOptions);
  const vehiclePosition = job && getJobSegment(job) === 'in_progress' ? job.lastPosition : null;
  const { breadcrumb, recentPositions } = useBreadcrumb(job?.id, route);
  const lines = useRouteLines(job, route, breadcrumb, vehiclePosition);
  if (!job) return EMPTY_LAYERS;

  const dots = recentPositions.map(({ at, lat, lng }) => ({ id: at, kind: 'dot', lat, lng }));
  const stops = route?.stops ?? [];
  const markedStops = isJobOpen(job) ? stops.filter(({ isUnexpected }) => isUnexpected) : stops;
  const linePositions = lines.flatMap((line) => line.positions);
  return {
    lines,
    markers: [
      ...(vehiclePosition ? dots : []),
      ...buildStopMarkers(markedStops),
      ...SITE_FIELDS.map((siteField) => buildSiteMarker(job, siteField)),
    ],
    positions: [job.loading, job.offloading, vehiclePosition, ...linePositions].filter(Boolean),
    vehiclePosition,
    isRouteEstimated: lines.some((line) => line.kind === 'estimate'),
    laneTripCount: (route ?? job).laneTripCount ?? 0,
    stops,
    totals: route?.totals,
    hasLoadFailed: !route && Boolean(error),
    refetch,
  };
}
