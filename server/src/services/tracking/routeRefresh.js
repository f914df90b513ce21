import pLimit from 'p-limit';
import { runAfterCommit } from '../../database/transactions.js';
import { UnavailableError } from '../../domain/errors.js';
import { isFinalStatus } from '../../domain/jobs/status.js';
import {
  getRouteRequest,
  hasSameSiteLocations,
  ROUTE_REFRESH_INTERVAL_MS,
} from '../../domain/tracking/routes.js';
import { encodeSimplifiedPolyline } from '../../domain/tracking/simplifiedPolyline.js';
import { lockJob } from '../../repositories/jobs/jobs.js';
import {
  claimRouteRequest,
  findJobPosition,
  listJobIdsDueForRoute,
  updateRoute,
} from '../../repositories/tracking/routes.js';
import { refreshTracking } from './state.js';

const REQUEST_CONCURRENCY = 4;
const MAX_FAILURE_COUNT = 4;
// The task starts every minute. Overlapping runs would occupy the workers that other tasks need.
const MAX_RUN_DURATION_MS = 50 * 1000;

function getRequestThreshold(currentTime) {
  return new Date(currentTime - ROUTE_REFRESH_INTERVAL_MS);
}

function buildRoute(legs, legSite, fetchedAt) {
  const polyline = encodeSimplifiedPolyline(legs.flatMap((leg) => leg.locations));
  if (!legSite) return { polyline, fetchedAt };

  const [{ distanceKm, durationSeconds }] = legs;
  return { polyline, fetchedAt, legSite, legDistanceKm: distanceKm, legDurationSeconds: durationSeconds };
}

/** The job may have ended, or been edited or reassigned, during the provider request. */
function isRouteObsolete(requestedJob, job) {
  return (
    isFinalStatus(job.status) ||
    job.driverId !== requestedJob.driverId ||
    !hasSameSiteLocations(job, requestedJob)
  );
}

async function refreshRoute({ db, clock, logger, routeProvider, eventPublisher }, jobId) {
  const requestedAt = clock.getCurrentTime();
  if (!(await claimRouteRequest(db, jobId, requestedAt, getRequestThreshold(requestedAt)))) return;

  const { job, lastPosition } = await findJobPosition(db, jobId);
  const { waypoints, legSite } = getRouteRequest({ ...job, lastPosition });
  const legs = await routeProvider.findRouteLegs(waypoints, (errorCode) =>
    logger.warn({ jobId, errorCode }, 'The route provider found no route'),
  );
  if (!legs) return;

  await db.transaction(async (transaction) => {
    if (isRouteObsolete(job, await lockJob(transaction, jobId))) return;

    await updateRoute(transaction, jobId, buildRoute(legs, legSite, requestedAt));
    await refreshTracking(transaction, jobId, clock.getCurrentTime());
    runAfterCommit(transaction, () => eventPublisher.publishPositionUpdated(jobId));
  });
}

/** Requests the routes that are due. While the provider is unavailable, the ETA formula applies. */
export async function refreshRoutes(dependencies) {
  const { db, clock, logger, routeProvider } = dependencies;
  if (!routeProvider) return;

  const startTime = clock.getCurrentTime();
  const jobIds = await listJobIdsDueForRoute(db, getRequestThreshold(startTime));
  let failureCount = 0;

  await pLimit(REQUEST_CONCURRENCY).map(jobIds, async (jobId) => {
    if (failureCount >= MAX_FAILURE_COUNT || clock.getCurrentTime() - startTime >= MAX_RUN_DURATION_MS) {
      return;
    }
    try {
      await refreshRoute(dependencies, jobId);
    } catch (error) {
      if (!(error instanceof UnavailableError)) throw error;
      failureCount += 1;
      logger.warn({ err: error }, 'Cannot reach the route provider (ROUTE_PROVIDER_URL)');
    }
  });
}
