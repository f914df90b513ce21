import { orderRows, selectPage } from '../../database/pagination.js';
import { ALERT_KINDS } from '../../domain/tracking/alerts.js';
import { buildAlertCounts, buildTrackingFields, joinLiveTracking, joinTracking } from '../tracking/fields.js';
import { filterByIds, filterPeriod, JOB_FILTERS } from './filters.js';
import { queryVisibleJobs, selectVisibleJobs } from './jobs.js';
import { buildSearchCondition } from './search.js';

// The jobs of a batch have the same times.
const PICKUP_SORT = { table: 'jobs', field: 'pickupAt', tieBreakField: 'ref', direction: 'asc' };
export const NEWEST_FIRST_SORT = {
  table: 'jobs',
  field: 'statusChangedAt',
  tieBreakField: 'ref',
  direction: 'desc',
};
const OPEN_SEGMENTS = ['assigned', 'in_progress'];
const MAX_FILTER_COUNT = 1000;
const INDEXED_FILTERS = [
  'problems',
  'rejected_proof',
  'weight_warning',
  'route_warning',
  'declined',
  ...ALERT_KINDS,
];

function filterJobs(query, user, { segment, filter, ...criteria }, currentTime) {
  query.modify(filterByIds, criteria).modify(filterPeriod, 'jobs.pickupAt', user.timeZone, criteria);
  if (segment) query.where('jobs.segment', segment);
  if (filter) query.modify(JOB_FILTERS[filter], currentTime, user);
}

function getSort(segment) {
  return OPEN_SEGMENTS.includes(segment) ? PICKUP_SORT : NEWEST_FIRST_SORT;
}

/** Selects the items of the contract's `JobPage`. */
export function selectJobListItems(db, user, currentTime) {
  return selectVisibleJobs(db, user).modify(joinTracking).select(buildTrackingFields(db, currentTime));
}

/** Pages over the IDs first: without the other columns, a long scan for matches reads only an index. */
async function selectSearchPage(db, user, criteria, currentTime) {
  const sort = getSort(criteria.segment);
  const isOpenSegment = OPEN_SEGMENTS.includes(criteria.segment);
  const matches = queryVisibleJobs(db, user)
    .modify(joinTracking)
    .modify(filterJobs, user, criteria, currentTime)
    .where(await buildSearchCondition(db, user, criteria.query, { isOpenSegment }))
    .select('jobs.id', `jobs.${sort.field}`);
  const { items, nextCursor } = await selectPage(matches, sort, criteria);
  if (items.length === 0) return { items, nextCursor };

  const jobIds = items.map(({ id }) => id);
  const jobs = await selectJobListItems(db, user, currentTime)
    .whereIn('jobs.id', jobIds)
    .modify(orderRows, sort);
  return { items: jobs, nextCursor };
}

export function selectJobPage(db, user, criteria, currentTime) {
  if (criteria.query?.trim()) return selectSearchPage(db, user, criteria, currentTime);

  const query = selectJobListItems(db, user, currentTime).modify(filterJobs, user, criteria, currentTime);
  return selectPage(query, getSort(criteria.segment), criteria);
}

/** Completed jobs are not counted: their number is unbounded. */
export function countOpenJobs(db, user) {
  return queryVisibleJobs(db, user)
    .whereIn('segment', OPEN_SEGMENTS)
    .first({
      assignedCount: db.raw("count(*) filter (where segment = 'assigned')"),
      inProgressCount: db.raw("count(*) filter (where segment = 'in_progress')"),
    });
}

async function countIndexedFilters(db, user, segment) {
  const countQueries = INDEXED_FILTERS.map((filter) => {
    const matches = queryVisibleJobs(db, user)
      .modify(filterJobs, user, { segment, filter })
      .select('jobs.id')
      .limit(MAX_FILTER_COUNT);
    return db
      .from(matches.as('matches'))
      .select({ filter: db.raw('?::text', [filter]) })
      .count();
  });
  const rows = await db.unionAll(countQueries);
  return Object.fromEntries(rows.map(({ filter, count }) => [filter, count]));
}

/** These filters depend on the time, so no index holds their jobs. */
async function countAlertFilters(db, user, segment, currentTime) {
  const segments = OPEN_SEGMENTS.filter((openSegment) => !segment || openSegment === segment);
  const { lateCount, noSignalCount } = await queryVisibleJobs(db, user)
    .modify(joinLiveTracking)
    .whereIn('jobs.segment', segments)
    .first(buildAlertCounts(db, currentTime));
  return {
    late: Math.min(lateCount, MAX_FILTER_COUNT),
    no_signal: Math.min(noSignalCount, MAX_FILTER_COUNT),
  };
}

/** The number of jobs that each filter lists, by filter name, up to MAX_FILTER_COUNT. */
export async function countJobsByFilter(db, user, segment, currentTime) {
  const [indexedCounts, alertCounts] = await Promise.all([
    countIndexedFilters(db, user, segment),
    countAlertFilters(db, user, segment, currentTime),
  ]);
  return { ...indexedCounts, ...alertCounts };
}
