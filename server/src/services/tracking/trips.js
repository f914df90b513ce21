import { isFinalStatus } from '../../domain/jobs/status.js';
import { LONG_STOP_MS } from '../../domain/tracking/alerts.js';
import { classifyStop, getDurationMs } from '../../domain/tracking/stops.js';
import { getTripTotals, splitTrails, summarizeTrail } from '../../domain/tracking/trails.js';
import { getVisibleJob } from '../../repositories/jobs/jobs.js';
import { listVisiblePositions, listVisibleRetainedTrails } from '../../repositories/tracking/positions.js';
import { selectUsualStops } from '../../repositories/tracking/usualStops.js';
import { describeLocations } from '../geography.js';
import { getTrackingDetail } from './vehicles.js';

const HOUR_MS = 60 * 60 * 1000;
const BREADCRUMB_DURATION_MS = 12 * HOUR_MS;
// Limits the cost of polling the route of a job that was left open.
const MAX_OPEN_TRIP_DURATION_MS = 4 * 24 * HOUR_MS;
const RECENT_POSITION_COUNT = 20;

async function describeStops(db, job, stops, lastPosition) {
  if (stops.length === 0) return [];
  const [usualStops, locations] = await Promise.all([
    selectUsualStops(db, [job.orgId]),
    describeLocations(db, stops),
  ]);
  const isTracked = !isFinalStatus(job.status) && lastPosition?.driverId === job.driverId;

  return stops.map((stop, index) => {
    const { site, usualStop } = classifyStop(stop, job, usualStops);
    return {
      lat: Number(stop.lat.toFixed(5)),
      lng: Number(stop.lng.toFixed(5)),
      startedAt: new Date(stop.startedAt),
      endedAt: new Date(stop.endedAt),
      isOngoing: isTracked && stop.endedAt === lastPosition.at,
      isUnexpected: !site && !usualStop && getDurationMs(stop) >= LONG_STOP_MS,
      site,
      usualStop: usualStop && { id: usualStop.id, name: usualStop.name },
      location: locations[index],
    };
  });
}

/** The contract's `Trip` of a job that the user may see. Only the line of an open job is limited to 12 hours. */
export async function getJobTrip({ db, clock }, user, job) {
  const getStartTime = (durationMs) => (isFinalStatus(job.status) ? 0 : clock.getCurrentTime() - durationMs);
  const lineStartTime = getStartTime(BREADCRUMB_DURATION_MS);
  const isOnLine = ({ at }) => at >= lineStartTime;
  const [positions, retainedSummaries] = await Promise.all([
    listVisiblePositions(db, user, job.id, getStartTime(MAX_OPEN_TRIP_DURATION_MS)),
    listVisibleRetainedTrails(db, user, job.id),
  ]);

  const trails = splitTrails(positions);
  const lastTrail = trails.at(-1) ?? [];
  const summaries = [
    ...retainedSummaries,
    ...trails.map((trail) => summarizeTrail(trail, lineStartTime)),
  ].sort((first, second) => first.startedAt - second.startedAt);
  const polylines = summaries.map(({ polyline }) => polyline).filter(Boolean);

  return {
    breadcrumbPolyline: polylines.at(-1) ?? '',
    earlierBreadcrumbPolylines: polylines.slice(0, -1),
    recentPositions: lastTrail
      .slice(-RECENT_POSITION_COUNT)
      .filter(isOnLine)
      .map(({ lat, lng, at, speedKmh, heading }) => ({ lat, lng, at: new Date(at), speedKmh, heading })),
    positionCount: positions.filter(isOnLine).length,
    stops: await describeStops(
      db,
      job,
      summaries.flatMap(({ stops }) => stops),
      lastTrail.at(-1),
    ),
    totals: getTripTotals(summaries),
  };
}

/** The state is read first, so that `trackVersion` never claims positions that the trip lacks. */
export async function getJobRoute(dependencies, user, jobId) {
  const job = await getVisibleJob(dependencies.db, user, jobId);
  return { ...(await getTrackingDetail(dependencies, job)), ...(await getJobTrip(dependencies, user, job)) };
}
