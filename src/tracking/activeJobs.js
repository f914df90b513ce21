import {
  findLeadingJob,
  getCurrentSiteField,
  getJobSegment,
  getNextStep,
  isAtSite,
  isJobOpen,
  JOB_SEGMENTS,
} from '../domain/jobs';
import { applyPendingWrites } from '../offline/queue/pendingWrites';
import { listCachedDetails, listCachedSegment } from '../queries/jobs';
import { getDistanceM, SITE_RADIUS_M } from '../utils/geography';

/** The confirmed jobs from `accepted` to `at_offloading` as the phone sees them: cached, with the queued steps applied. */
export function listActiveJobs(queryClient, queueItems) {
  const listedJobs = JOB_SEGMENTS.flatMap((segment) => listCachedSegment(queryClient, segment));
  const cachedJobs = [...listCachedDetails(queryClient), ...listedJobs];
  const jobIds = new Set(cachedJobs.filter(isJobOpen).map((job) => job.id));

  // A job's detail and its list row are refreshed separately. A status never moves back, so the later one holds.
  return [...jobIds]
    .map((jobId) => cachedJobs.filter((job) => job.id === jobId))
    .filter((copies) => copies.every(isJobOpen))
    .map((copies) =>
      applyPendingWrites({ events: [], proofs: [], issues: [], ...findLeadingJob(copies) }, queueItems),
    )
    .filter((job) => getJobSegment(job) === 'in_progress' && !job.isAwaitingTakeover);
}

/** The system may deliver a cached fix from before the driver accepted the job. */
export function isCapturedBeforeJob(position, job, currentTimeMs) {
  const acceptanceTimeMs = Date.parse(job.events.find((event) => event.to === 'accepted')?.at);
  // An acceptance after `currentTimeMs` was timed by a clock that has since changed, and cannot be compared.
  return acceptanceTimeMs <= currentTimeMs && Date.parse(position.at) < acceptanceTimeMs;
}

/** The job whose next step is to arrive at a site near `position`, or undefined. */
export function findArrivingJob(activeJobs, position) {
  if (!position || position.accuracyM > SITE_RADIUS_M) return undefined;
  return activeJobs.find(
    (job) =>
      isAtSite(getNextStep(job)) && getDistanceM(position, job[getCurrentSiteField(job)]) <= SITE_RADIUS_M,
  );
}
