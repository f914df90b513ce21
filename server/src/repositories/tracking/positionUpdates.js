import { buildLiveFields, joinTracking, toIsoStringSql } from './fields.js';

/** The contract's `PositionUpdate` of each job, with the IDs that decide who may see it. */
export function selectPositionUpdates(db, jobIds, currentTime) {
  return db('jobs')
    .modify(joinTracking)
    .whereRaw('jobs.id = any(?)', [jobIds])
    .select('jobs.id as jobId', 'jobs.orgId', 'jobs.transporterId', 'jobs.driverId', 'jobs.status')
    .select({
      ...buildLiveFields(db, currentTime),
      // Socket.IO would format each Date twice for each room.
      etaAt: db.raw(toIsoStringSql('job_tracking.eta_at')),
      etaEarliestAt: db.raw(toIsoStringSql('job_tracking.eta_earliest_at')),
      etaLatestAt: db.raw(toIsoStringSql('job_tracking.eta_latest_at')),
    });
}
