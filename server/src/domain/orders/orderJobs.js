import { ConflictError, ValidationError } from '../errors.js';
import { getDistanceKm } from '../geography/geometry.js';
import { toSearchKey } from '../text.js';
import { findAllocation } from './fields.js';

/** Two locations this close are the same site. */
export const ORDER_SITE_RADIUS_KM = 2;

/** The field errors of a job whose cargo or sites are not those of `order`. */
export function listLoadMismatches(order, job) {
  const errors = ['loading', 'offloading']
    .filter((siteField) => getDistanceKm(job[siteField], order[siteField]) > ORDER_SITE_RADIUS_KM)
    .map((path) => ({ path, message: `must be within ${ORDER_SITE_RADIUS_KM} km of the order's site` }));
  if (toSearchKey(job.cargo) !== toSearchKey(order.cargo)) {
    errors.push({ path: 'cargo', message: `must be the order's cargo ("${order.cargo}")` });
  }
  return errors;
}

/** @param {string} transporterPath The request field that determines the job's transporter. */
export function assertJobFitsOrder(order, job, transporterPath) {
  const errors = listLoadMismatches(order, job);
  if (!findAllocation(order, job.transporterId)) {
    errors.push({
      path: transporterPath,
      message: `requires an allocation of order ${order.ref} for the job's transporter`,
    });
  }
  if (errors.length > 0) throw new ValidationError(...errors);
}

export function assertOrderOpen(order) {
  if (order.closedAt) throw new ConflictError('order_closed', `Order ${order.ref} is closed`);
}

/**
 * Why the driver of `job` cannot take the next load, or null.
 * @param {object | null} order The job's order, with the totals of all its allocations.
 */
export function getNextLoadErrorCode(job, order, hasOpenJob) {
  if (!job.deliveredAt) return 'job_not_delivered';
  const allocation = order && findAllocation(order, job.transporterId);
  if (!allocation?.canSelfAssign) return 'self_assignment_disabled';
  if (order.closedAt) return 'order_closed';
  if (hasOpenJob) return 'open_job_exists';
  const remainingWeightT = Math.min(allocation.remainingWeightT, order.remainingWeightT);
  return remainingWeightT < order.plannedWeightT ? 'order_filled' : null;
}

/** The load of `job`, with the order's weight and both windows moved so that loading starts at `currentTime`. */
export function buildNextLoad(job, order, currentTime) {
  const offsetMs = currentTime - new Date(job.loading.windowStart);
  const moveTime = (time) => new Date(Date.parse(time) + offsetMs).toISOString();
  const moveWindow = (site) => ({
    ...site,
    windowStart: moveTime(site.windowStart),
    windowEnd: moveTime(site.windowEnd),
  });
  return {
    cargo: job.cargo,
    plannedWeightT: order.plannedWeightT,
    loading: moveWindow(job.loading),
    offloading: moveWindow(job.offloading),
  };
}
