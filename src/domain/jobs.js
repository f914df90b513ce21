import { getDistanceM } from '../utils/geography';

/** The driver's steps, in order. Each one moves a job to `status`. */
export const JOB_STEPS = [
  { status: 'accepted', icon: 'checkmark-circle' },
  { status: 'en_route_to_load', icon: 'navigate' },
  { status: 'at_loading', icon: 'flag' },
  { status: 'loaded', icon: 'checkmark-circle', requiredProofType: 'weighbridge_bill' },
  { status: 'en_route_to_offload', icon: 'navigate' },
  { status: 'at_offloading', icon: 'flag' },
  { status: 'delivered', icon: 'checkmark-done-circle', requiredProofType: 'offloading_receipt' },
];

export const OPEN_SEGMENTS = ['assigned', 'in_progress'];
export const JOB_SEGMENTS = [...OPEN_SEGMENTS, 'completed'];

export const JOB_FILTERS = [
  'problems',
  'declined',
  'long_stop',
  'off_route',
  'late',
  'no_signal',
  'long_wait',
  'rejected_proof',
  'weight_warning',
  'route_warning',
];

/** A step further than this from its site is queried with the driver and flagged for staff. */
export const MAX_STEP_DISTANCE_M = 5000;

/** The fields of a job whose driver has accepted it or taken it over. */
export const CONFIRMED_JOB_FIELDS = { isAwaitingTakeover: false, declinedAt: null, declineReason: null };

/** The number of steps that lead to `status`: 0 for `assigned` and `cancelled`, 7 for `delivered`. */
export function countCompletedSteps(status) {
  return JOB_STEPS.findIndex((step) => step.status === status) + 1;
}

export function hasReachedStatus(job, status) {
  return countCompletedSteps(job.status) >= countCompletedSteps(status);
}

export function isJobOpen(job) {
  return job.status !== 'delivered' && job.status !== 'cancelled';
}

/** Until the vehicle departs, a job can be edited, and reassigned to a driver of any transporter. */
export function isBeforeDeparture(job) {
  return job.status === 'assigned' || job.status === 'accepted';
}

export function getJobSegment(job) {
  if (job.status === 'assigned') return 'assigned';
  return isJobOpen(job) ? 'in_progress' : 'completed';
}

export function getNextStep(job) {
  return isJobOpen(job) ? JOB_STEPS[countCompletedSteps(job.status)] : null;
}

/** @returns {'loading' | 'offloading'} The site that the vehicle is at or will reach next. */
export function getCurrentSiteField(job) {
  if (job.isManuallyDelivered) return 'offloading';
  return countCompletedSteps(job.status) < countCompletedSteps('loaded') ? 'loading' : 'offloading';
}

export function isAtSite(job) {
  return job.status === 'at_loading' || job.status === 'at_offloading';
}

/** The job that is furthest along; the first of them on a tie. Undefined for an empty list. */
export function findLeadingJob(jobs) {
  const maxStepCount = Math.max(...jobs.map((job) => countCompletedSteps(job.status)));
  return jobs.find((job) => countCompletedSteps(job.status) === maxStepCount);
}

export function isDeclined(job) {
  return isJobOpen(job) && Boolean(job.declinedAt);
}

/** A job that an earlier release cached has no `isDriverActive`. */
export function hasInactiveDriver(job) {
  return isJobOpen(job) && job.isDriverActive === false;
}

export function isDelivered(job) {
  return job.status === 'delivered' || Boolean(job.isManuallyDelivered);
}

/** The most recent weight that applies to the job's status. */
export function getLoadWeightT(job) {
  return (isDelivered(job) && job.deliveredWeightT) || job.loadedWeightT || job.plannedWeightT;
}

/** How far the ETA is past the end of the next site's window. Negative within it, and NaN with no ETA. */
function getDelayMs(job) {
  return Date.parse(job.etaAt) - Date.parse(job[getCurrentSiteField(job)].windowEnd);
}

function hasCurrentEstimate(job) {
  return !job.noSignalSince && !job.etaOutdatedSince && !job.precedingJobRef;
}

/** False with no current ETA, and during a rest stop that moves the ETA past the window without making the job late. */
export function isOnTime(liveJob) {
  return !liveJob.isLate && hasCurrentEstimate(liveJob) && getDelayMs(liveJob) <= 0;
}

/** By how much a late job is expected to miss its window. Null when that is unknown or under a minute. */
export function getLatenessMs(liveJob) {
  const delayMs = getDelayMs(liveJob);
  return liveJob.isLate && hasCurrentEstimate(liveJob) && !isAtSite(liveJob) && delayMs >= 60_000
    ? delayMs
    : null;
}

export function canDeclineJob(job) {
  return (job.status === 'assigned' || Boolean(job.isAwaitingTakeover)) && !job.declinedAt;
}

export function isDistantStep(event) {
  return event.siteDistanceM > MAX_STEP_DISTANCE_M;
}

/** What a proof or issue form needs of its job. It is stored with the draft, which can outlive access to the job. */
export function toDraftJob({
  id,
  ref,
  status,
  plannedWeightT,
  loadedWeightT,
  vehicleReg,
  transporterName,
  transporterPhone,
  loading,
  offloading,
}) {
  return {
    id,
    ref,
    status,
    plannedWeightT,
    loadedWeightT,
    vehicleReg,
    transporterName,
    transporterPhone,
    loading: { town: loading.town },
    offloading: { town: offloading.town },
    proofs: [],
  };
}

/** `{ siteName, distanceM }` when an arrival or delivery at `position` is over MAX_STEP_DISTANCE_M from its site. */
export function findDistantSite(job, status, position) {
  const site = { at_loading: job.loading, at_offloading: job.offloading, delivered: job.offloading }[status];
  if (!site || typeof position?.lat !== 'number') return undefined;
  const distanceM = getDistanceM(position, site);
  return distanceM > MAX_STEP_DISTANCE_M ? { siteName: site.name, distanceM } : undefined;
}
