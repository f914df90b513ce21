import { queryVisibleJobs } from '../jobs/jobs.js';

const ARRIVAL_STATUS_BY_SITE_FIELD = { loading: 'at_loading', offloading: 'at_offloading' };
// Jobs do not arrive in the order of their creation, so more than the requested number are read.
const SCANNED_JOB_COUNT = 100;

/** Where drivers last recorded their arrival at the site with this `name` and pin, newest first. */
export function selectLatestArrivals(db, user, { name, lat, lng }, limit) {
  const queries = Object.entries(ARRIVAL_STATUS_BY_SITE_FIELD).map(([siteField, toStatus]) =>
    queryVisibleJobs(db, user)
      .join('statusEvents as events', 'events.jobId', 'jobs.id')
      .where({ toStatus, newDriverId: null })
      .whereNotNull('events.lat')
      .whereRaw("?? -> 'lat' = ? and ?? -> 'lng' = ?", [siteField, lat, siteField, lng])
      .whereRaw("to_search_key(?? ->> 'name') = to_search_key(?)", [siteField, name])
      .orderBy('jobs.createdAt', 'desc')
      .limit(SCANNED_JOB_COUNT)
      .select('events.lat', 'events.lng', 'events.at'),
  );
  return db
    .from(db.unionAll(queries, true).as('arrivals'))
    .orderBy('at', 'desc')
    .limit(limit)
    .select('lat', 'lng');
}
