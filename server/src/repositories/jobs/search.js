import { parseJobRef } from '../../domain/jobs/fields.js';
import { listJobIdsByTicket } from '../proofs/proofs.js';

// A shorter key has no trigram, so it would be compared with every job.
const MIN_INDEXED_KEY_LENGTH = 3;

/**
 * Returns a knex `where` callback for the jobs that match `searchText` by reference, driver, registration, town or ticket.
 * The drivers are resolved first, because the planner chooses the right index only for literal IDs.
 * @param {{ isOpenSegment: boolean }} options Open jobs are few enough to compare without an index.
 */
export async function buildSearchCondition(db, user, searchText, { isOpenSegment }) {
  const matchingDrivers = db('users')
    .where({ orgId: user.orgId, role: 'driver' })
    .whereRaw("to_search_key(name) like '%' || to_search_key(?) || '%'", [searchText])
    .select('id');
  if (user.transporterId) matchingDrivers.where({ transporterId: user.transporterId });
  const { searchKey, driverIds } = await db.first({
    searchKey: db.raw('to_search_key(?)', [searchText]),
    driverIds: db.raw('array?', [matchingDrivers]),
  });
  if (searchKey === '') return (condition) => condition.where(false);

  const ref = parseJobRef(searchKey);
  const ticketJobIds = await listJobIdsByTicket(db, user, searchText);
  return (condition) => {
    condition.where(false);
    if (driverIds.length > 0) condition.orWhereRaw('jobs.driver_id = any(?)', [driverIds]);
    if (ticketJobIds.length > 0) condition.orWhereRaw('jobs.id = any(?)', [ticketJobIds]);
    if (ref) condition.orWhere({ 'jobs.orgId': user.orgId, 'jobs.ref': ref });
    if (isOpenSegment || searchKey.length >= MIN_INDEXED_KEY_LENGTH) {
      condition.orWhereLike('jobs.searchText', `%${searchKey}%`);
    }
  };
}
