import { MAX_AHEAD_MS, resolveDeviceTime } from '../deviceTime.js';
import { ConflictError, ValidationError } from '../errors.js';
import { getDistanceKm } from '../geography/geometry.js';
import { assertRole, STAFF_ROLES } from '../roles.js';

export const STATUS_ORDER = [
  'assigned',
  'accepted',
  'en_route_to_load',
  'at_loading',
  'loaded',
  'en_route_to_offload',
  'at_offloading',
  'delivered',
];

/** Staff are warned of a step that was recorded further than this from its site. */
export const MAX_STEP_DISTANCE_M = 5000;

const SITE_FIELD_BY_STATUS = {
  at_loading: 'loading',
  loaded: 'loading',
  at_offloading: 'offloading',
  delivered: 'offloading',
};
// Staff may enter a job from paper after its trip.
const MAX_DELIVERY_BACKDATING_MS = 24 * 60 * 60 * 1000;

export function isFinalStatus(status) {
  return status === 'delivered' || status === 'cancelled';
}

export function isBeforeDeparture(status) {
  return status === 'assigned' || status === 'accepted';
}

export function assertTransitionAllowed(job, user, targetStatus) {
  const isCancellation = targetStatus === 'cancelled';
  assertRole(user, isCancellation ? STAFF_ROLES : ['driver']);

  if (job.status === 'cancelled') {
    throw new ConflictError(
      'job_cancelled',
      `Cannot change status to "${targetStatus}": the job is cancelled`,
    );
  }
  const nextStatus = STATUS_ORDER[STATUS_ORDER.indexOf(job.status) + 1];
  const isAllowed = isCancellation ? !isFinalStatus(job.status) : targetStatus === nextStatus;
  if (!isAllowed) {
    throw new ConflictError(
      'invalid_transition',
      `Cannot change status from "${job.status}" to "${targetStatus}"`,
    );
  }
}

/** A step is never dated before its job was created, or before the previous step, whatever the phone's clock. */
export function getStepTime(job, deviceTime, receivedAt) {
  return new Date(Math.max(resolveDeviceTime(deviceTime, receivedAt), job.createdAt, job.statusChangedAt));
}

/** Null for a step with no location, and for one that is not taken at a site. */
export function getStepDistanceM(job, status, location) {
  const site = job[SITE_FIELD_BY_STATUS[status]];
  return site && location.lat !== null ? Math.round(getDistanceKm(location, site) * 1000) : null;
}

export function assertManualDeliveryAllowed(job, deliveredAt, currentTime) {
  if (job.status === 'delivered') {
    throw new ConflictError('job_delivered', `Job "${job.id}" already has status "delivered"`);
  }
  const earliestTime = new Date(job.createdAt - MAX_DELIVERY_BACKDATING_MS);
  if (!(deliveredAt >= earliestTime && deliveredAt - currentTime <= MAX_AHEAD_MS)) {
    throw new ValidationError({
      path: 'deliveredAt',
      message: `must be between ${earliestTime.toISOString()} and the current time`,
    });
  }
}
