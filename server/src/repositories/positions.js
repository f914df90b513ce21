import { isStaff } from '../domain/roles.js';

/** Oldest first. A driver receives only their own positions, also of a job that had another driver. */
export function listVisiblePositions(db, user, jobId, startTime) {
  return db('positions')
    .where(isStaff(user) ? { jobId } : { jobId, driverId: user.id })
    .where('at', '>=', startTime)
    .orderBy('at')
    .select('lat', 'lng', 'at', 'speedKmh', 'heading');
}
