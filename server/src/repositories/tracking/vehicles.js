import { orderRows, selectPage } from '../../database/pagination.js';
import { getOpenIssueColumn } from '../../domain/issues.js';
import { ALERT_KINDS } from '../../domain/tracking/alerts.js';
import { selectUserNameById } from '../accounts/userNames.js';
import { JOB_FILTERS } from '../jobs/filters.js';
import { queryVisibleJobs } from '../jobs/jobs.js';
import { buildSearchCondition } from '../jobs/search.js';
import {
  buildIsUnconfirmedSql,
  buildTrackingFields,
  filterLateAssignedJobs,
  HAS_NO_SIGNAL_SQL,
  IS_ALERT_CURRENT_SQL,
  IS_LATE_SQL,
  joinLiveTracking,
  joinTracking,
  LAST_POSITION_SQL,
  LEADING_JOB_ORDER_SQL,
  NO_SIGNAL_SINCE_SQL,
} from './fields.js';

const REGISTRATION_SORT = { table: 'vehicles', field: 'vehicleReg', direction: 'asc', type: 'text' };

const LEADING_JOBS_SQL = `
  select distinct on (driver_id) * from open_jobs
  where status <> 'assigned'
  order by driver_id, ${LEADING_JOB_ORDER_SQL}`;

const WARNINGS_SQL = `
  select driver_id, json_agg(json_build_object(
    'id', id, 'ref', ref, 'isLate', is_late, 'hasOpenIssue', has_open_issue, 'alertKinds', alert_kinds
  )) as warned_jobs
  from open_jobs
  where is_late or has_open_issue or alert_kinds <> '{}'
  group by driver_id`;

export const IS_IN_BOUNDS_SQL = 'lat between :south and :north and lng between :west and :east';

function queryOpenJobs(db, user) {
  return queryVisibleJobs(db, user).whereRaw("jobs.segment <> 'completed'");
}

/** One row of `vehicles` for each driver with a job in progress: the row of `openJobs` that is furthest along. */
function queryLeadingJobs(db, openJobs) {
  return db.with('openJobs', openJobs).with('vehicles', db.raw(LEADING_JOBS_SQL)).from('vehicles');
}

/**
 * Has only the columns that filter, sort and group vehicles, because it can cover a whole fleet.
 * @param {string[]} [driverIds] All visible drivers when undefined.
 */
export function queryVehicles(db, user, currentTime, driverIds) {
  const jobsInProgress = queryVisibleJobs(db, user)
    .modify(joinLiveTracking)
    .where('jobs.segment', 'in_progress')
    .select('jobs.id', 'driverId', 'vehicleReg', 'status', 'pickupAt', 'lat', 'lng')
    .select({
      isLate: db.raw(IS_LATE_SQL, { currentTime }),
      hasNoSignal: db.raw(HAS_NO_SIGNAL_SQL, { currentTime }),
    });
  if (driverIds) jobsInProgress.whereRaw('jobs.driver_id = any(?)', [driverIds]);
  return queryLeadingJobs(db, jobsInProgress);
}

/** For each `VehicleFilter`, its condition on a row of `queryVehicles`. Any open job of the driver can meet it. */
export function buildFilterConditions(db, user, currentTime) {
  const selectDriverIds = (filterJobs) =>
    queryOpenJobs(db, user).modify(filterJobs, currentTime, user).select('jobs.driverId');
  const buildCondition = (filterJobs) => db.raw('driver_id in ?', [selectDriverIds(filterJobs)]);
  return {
    issue: buildCondition(JOB_FILTERS.problems),
    ...Object.fromEntries(ALERT_KINDS.map((kind) => [kind, buildCondition(JOB_FILTERS[kind])])),
    no_signal: db.raw('has_no_signal'),
    late: db.raw('(driver_id in (select driver_id from open_jobs where is_late) or ?)', [
      buildCondition(filterLateAssignedJobs),
    ]),
  };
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

/** The contract's `Vehicle` for each of `driverIds` that has a job in progress, ordered by registration. */
export async function listVehiclesOfDrivers(db, user, driverIds, currentTime) {
  if (driverIds.length === 0) return [];
  const openJobs = queryOpenJobs(db, user)
    .modify(joinLiveTracking)
    .whereRaw('jobs.driver_id = any(?)', [driverIds])
    .select('jobs.id', 'ref', 'driverId', 'vehicleReg', 'status', 'pickupAt')
    .select({
      lastPosition: db.raw(LAST_POSITION_SQL),
      noSignalSince: db.raw(NO_SIGNAL_SINCE_SQL, { currentTime }),
      isPositionApproximate: db.raw('job_tracking.is_approximate is true'),
      isLate: db.raw(`${IS_LATE_SQL} is true`, { currentTime }),
      hasOpenIssue: db.raw('?? is not null', [getOpenIssueColumn(user)]),
      alertKinds: db.raw(
        `array(select kind from job_alerts where job_id = jobs.id and ${IS_ALERT_CURRENT_SQL})`,
      ),
    });
  const rows = await queryLeadingJobs(db, openJobs)
    .with('warnings', db.raw(WARNINGS_SQL))
    .leftJoin('warnings', 'warnings.driverId', 'vehicles.driverId')
    .modify(orderRows, REGISTRATION_SORT)
    .select('vehicles.id', 'ref as jobRef', 'vehicles.driverId', 'vehicleReg', 'status')
    .select('lastPosition', 'noSignalSince', 'isPositionApproximate', 'warnedJobs')
    .select({
      driverName: selectUserNameById(db, user, 'vehicles.driverId'),
      isAwaitingTakeover: db.raw(buildIsUnconfirmedSql('vehicles.id')),
    });
  return rows.map(toVehicle);
}

/** The contract's `VehiclePage`. Without `limit`, one page holds every vehicle. */
export async function selectVehiclePage(db, user, criteria, currentTime) {
  const { driverIds, filter, bounds, hasPosition, cursor, limit = Number.MAX_SAFE_INTEGER - 1 } = criteria;
  const query = queryVehicles(db, user, currentTime, driverIds).select('id', 'vehicleReg', 'driverId');
  if (filter) query.where(buildFilterConditions(db, user, currentTime)[filter]);
  if (bounds) query.whereRaw(IS_IN_BOUNDS_SQL, bounds);
  if (hasPosition !== undefined) query.whereRaw('(lat is not null) = ?', [hasPosition]);

  const { items, nextCursor } = await selectPage(query, REGISTRATION_SORT, { cursor, limit });
  const pageDriverIds = items.map(({ driverId }) => driverId);
  return { items: await listVehiclesOfDrivers(db, user, pageDriverIds, currentTime), nextCursor };
}

export async function listMatchingDriverIds(db, user, searchText) {
  const rows = await queryVisibleJobs(db, user)
    .where('jobs.segment', 'in_progress')
    .where(await buildSearchCondition(db, user, searchText, { isOpenSegment: true }))
    .distinct('jobs.driverId');
  return rows.map(({ driverId }) => driverId);
}

/** The contract's `TrackingState`. The caller checks visibility. */
export function findTrackingState(db, jobId, currentTime) {
  return db('jobs').modify(joinTracking).where('jobs.id', jobId).first(buildTrackingFields(db, currentTime));
}
