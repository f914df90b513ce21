import { ConflictError } from '../errors.js';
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
