import { selectPage } from '../../database/pagination.js';
import { getOpenIssueColumn } from '../../domain/issues.js';
import { ALERT_KINDS } from '../../domain/tracking/alerts.js';
import { MAX_UNCLUSTERED_VEHICLE_COUNT } from '../../domain/tracking/vehicleMap.js';
import { selectUserName } from '../accounts/userNames.js';
import { queryVisibleJobs } from '../jobs/jobs.js';
import { buildSearchCondition } from '../jobs/search.js';
import {
  buildIsUnconfirmedSql,
  buildTrackingFields,
  IS_ALERT_CURRENT_SQL,
  IS_LATE_SQL,
  joinTracking,
  LAST_POSITION_SQL,
  LEADING_JOB_ORDER_SQL,
  NO_SIGNAL_SINCE_SQL,
} from './fields.js';

const REGISTRATION_SORT = { table: 'vehicles', field: 'vehicleReg', direction: 'asc', type: 'text' };

/** For each `VehicleFilter`, its condition on a row of `queryVehicles`. */
const FILTER_CONDITIONS = {
  issue: 'warnings.has_open_issue',
  ...Object.fromEntries(ALERT_KINDS.map((kind) => [kind, `warnings.has_${kind}`])),
  no_signal: 'no_signal_since is not null',
  late: 'warnings.is_late',
};

const ALERT_KINDS_JOIN_SQL = `left join (
  select job_id, array_agg(kind) as kinds
  from job_alerts join jobs on jobs.id = job_id
  where ${IS_ALERT_CURRENT_SQL}
  group by job_id
) as alerts on alerts.job_id = jobs.id`;

const WARNINGS_SQL = `
  select driver_id, bool_or(is_late) as is_late, bool_or(has_open_issue) as has_open_issue,
    ${ALERT_KINDS.map((kind) => `bool_or('${kind}' = any(alert_kinds)) as has_${kind}`).join(', ')},
    json_agg(json_build_object(
      'id', id, 'ref', ref, 'isLate', is_late, 'hasOpenIssue', has_open_issue, 'alertKinds', alert_kinds
    )) as warned_jobs
  from open_jobs
  where is_late or has_open_issue or alert_kinds <> '{}'
  group by driver_id`;

const LEADING_JOBS_SQL = `
  select distinct on (driver_id) * from open_jobs
  where status <> 'assigned'
  order by driver_id, ${LEADING_JOB_ORDER_SQL}`;

const IS_IN_BOUNDS_SQL = 'vehicles.lat between :south and :north and vehicles.lng between :west and :east';

/**
 * One row for each driver with a job in progress: `vehicles` is the job furthest along, and `warnings` covers all
 * their open jobs.
 * @param {string[]} [driverIds] All visible drivers when undefined.
 */
function queryVehicles(db, user, currentTime, driverIds) {
  const openJobs = queryVisibleJobs(db, user)
    .modify(joinTracking)
    .joinRaw(ALERT_KINDS_JOIN_SQL)
    .whereRaw("jobs.segment <> 'completed'")
    .select('jobs.id', 'ref', 'driverId', 'vehicleReg', 'status', 'pickupAt', 'lat', 'lng')
    .select({
      isLate: db.raw(`${IS_LATE_SQL} is true`, { currentTime }),
      noSignalSince: db.raw(NO_SIGNAL_SINCE_SQL, { currentTime }),
      hasOpenIssue: db.raw('?? is not null', [getOpenIssueColumn(user)]),
      alertKinds: db.raw("coalesce(alerts.kinds, '{}')"),
    });
  if (driverIds) openJobs.whereRaw('jobs.driver_id = any(?)', [driverIds]);

  return db
    .with('openJobs', openJobs)
    .with('vehicles', db.raw(LEADING_JOBS_SQL))
    .with('warnings', db.raw(WARNINGS_SQL))
    .from('vehicles')
    .leftJoin('warnings', 'warnings.driverId', 'vehicles.driverId');
}

function toVehicle({ id, warnedJobs, ...fields }) {
  const jobs = warnedJobs ?? [];
  return {
    jobId: id,
    ...fields,
    isLate: jobs.some(({ isLate }) => isLate),
    hasOpenIssue: jobs.some(({ hasOpenIssue }) => hasOpenIssue),
    alertKinds: ALERT_KINDS.filter((kind) => jobs.some(({ alertKinds }) => alertKinds.includes(kind))),
    otherJobs: jobs.filter((job) => job.id !== id),
  };
}

/** The contract's `VehiclePage`. Without `limit`, one page holds every vehicle. */
export async function selectVehiclePage(db, user, criteria, currentTime) {
  const { driverIds, filter, bounds, hasPosition, cursor, limit = Number.MAX_SAFE_INTEGER - 1 } = criteria;
  const query = queryVehicles(db, user, currentTime, driverIds)
    .join('users as drivers', 'drivers.id', 'vehicles.driverId')
    .leftJoin('jobTracking', 'jobTracking.jobId', 'vehicles.id')
    .select(
      'vehicles.id',
      'ref as jobRef',
      'vehicles.driverId',
      'vehicles.vehicleReg',
      'status',
      'noSignalSince',
      'warnedJobs',
    )
    .select({
      driverName: selectUserName(db, user, 'drivers'),
      lastPosition: db.raw(LAST_POSITION_SQL),
      isPositionApproximate: db.raw('job_tracking.is_approximate is true'),
      isAwaitingTakeover: db.raw(buildIsUnconfirmedSql('vehicles.id')),
    });
  if (filter) query.whereRaw(FILTER_CONDITIONS[filter]);
  if (bounds) query.whereRaw(IS_IN_BOUNDS_SQL, bounds);
  if (hasPosition !== undefined) query.whereRaw('(vehicles.lat is not null) = ?', [hasPosition]);

  const { items, nextCursor } = await selectPage(query, REGISTRATION_SORT, { cursor, limit });
  return { items: items.map(toVehicle), nextCursor };
}

export async function listMatchingDriverIds(db, user, searchText) {
  const rows = await queryVisibleJobs(db, user)
    .where('jobs.segment', 'in_progress')
    .where(await buildSearchCondition(db, user, searchText, { isOpenSegment: true }))
    .distinct('jobs.driverId');
  return rows.map(({ driverId }) => driverId);
}

/**
 * Aggregates the whole fleet in one scan. Vehicles that match `filter` within `bounds` are grouped by grid cell.
 * The others, whose `rowIndex` is null, are grouped only by whether they match it.
 */
export function selectVehicleGroups(db, user, { filter, bounds, cellDegrees }, currentTime) {
  const isMatchSql = `(${FILTER_CONDITIONS[filter] ?? 'true'}) is true`;
  const buildCellIndex = (column) =>
    db.raw(`case when ${isMatchSql} and ${IS_IN_BOUNDS_SQL} then floor(${column} / :cellDegrees) end`, {
      ...bounds,
      cellDegrees,
    });
  const countEntries = Object.entries(FILTER_CONDITIONS).map(
    ([name, sql]) => `'${name}', count(*) filter (where ${sql})`,
  );

  return queryVehicles(db, user, currentTime)
    .select({
      isMatch: db.raw(isMatchSql),
      rowIndex: buildCellIndex('lat'),
      columnIndex: buildCellIndex('lng'),
      counts: db.raw(`json_build_object('all', count(*), ${countEntries.join(', ')})`),
      locatedCount: db.raw('count(lat)'),
      meanLat: db.raw('avg(lat)'),
      meanLng: db.raw('avg(lng)'),
      bounds: db.raw(
        "json_build_object('west', min(lng), 'south', min(lat), 'east', max(lng), 'north', max(lat))",
      ),
      driverIds: db.raw('case when count(*) <= ? then to_json(array_agg(vehicles.driver_id)) end', [
        MAX_UNCLUSTERED_VEHICLE_COUNT,
      ]),
    })
    .groupBy('isMatch', 'rowIndex', 'columnIndex');
}

/** The contract's `TrackingState`. The caller checks visibility. */
export function findTrackingState(db, jobId, currentTime) {
  return db('jobs').modify(joinTracking).where('jobs.id', jobId).first(buildTrackingFields(db, currentTime));
}
