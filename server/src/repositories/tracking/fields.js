import { ALERT_KINDS, DUE_SITE_BY_STATUS, NO_SIGNAL_TIMEOUT_MS } from '../../domain/tracking/alerts.js';

/** A vehicle that would miss its window at this speed is late, also during a stop. */
const BEST_CASE_SPEED_KMH = 80;

const WINDOW_END_CASES = Object.entries(DUE_SITE_BY_STATUS).map(
  ([status, site]) => `when '${status}' then jobs.${site} ->> 'windowEnd'`,
);
const NEXT_WINDOW_END_SQL = `(case jobs.status ${WINDOW_END_CASES.join(' ')} end)`;

export const IS_LATE_SQL = `(jobs.segment <> 'completed' and ${NEXT_WINDOW_END_SQL}::timestamptz < greatest(
  :currentTime,
  case
    when job_tracking.is_moving or job_tracking.eta_at < job_tracking.eta_before_stop_at then job_tracking.eta_at
    else job_tracking.eta_before_stop_at
  end,
  greatest(job_tracking.position_at, jobs.status_changed_at)
    + job_tracking.remaining_km / ${BEST_CASE_SPEED_KMH} * interval '1 hour'
))`;

// A job that has never reported counts from its acceptance or takeover.
const LAST_SIGNAL_SQL = 'coalesce(job_tracking.position_at, job_tracking.started_at)';

// Until its driver takes a job over, their phone shares no location for it.
export const HAS_NO_SIGNAL_SQL = `(
  jobs.segment = 'in_progress' and ${LAST_SIGNAL_SQL} + interval '${NO_SIGNAL_TIMEOUT_MS} milliseconds' <= :currentTime
  and not ${buildIsUnconfirmedSql('jobs.id')}
)`;

export const NO_SIGNAL_SINCE_SQL = `case when ${HAS_NO_SIGNAL_SQL} then ${LAST_SIGNAL_SQL} end`;

export const LAST_POSITION_SQL = `case when job_tracking.position_at is not null then json_build_object(
  'lat', job_tracking.lat,
  'lng', job_tracking.lng,
  'at', ${toIsoStringSql('job_tracking.position_at')},
  'speedKmh', job_tracking.speed_kmh,
  'heading', job_tracking.heading
) end`;

// A step ends an alert at once, before the task has deactivated it.
export const IS_ALERT_CURRENT_SQL = `job_alerts.is_active and ${buildAlertStatusSql('job_alerts')}`;

const ALERTS_SQL = `(
  select coalesce(json_agg(
    json_build_object('kind', kind, 'since', ${toIsoStringSql('job_alerts.started_at')}, 'town', town) order by kind
  ), '[]')
  from job_alerts
  where job_id = jobs.id and ${IS_ALERT_CURRENT_SQL}
)`;

/** Sorts a driver's jobs in progress so that the one which the vehicle is working on comes first. */
export const LEADING_JOB_ORDER_SQL = 'status desc, pickup_at, id';

const PRECEDING_JOB_REF_SQL = `case when jobs.segment = 'in_progress' then (
  select nullif(ref, jobs.ref) from jobs as driver_jobs
  where driver_id = jobs.driver_id and segment = 'in_progress'
  order by ${LEADING_JOB_ORDER_SQL} limit 1
) end`;

export function buildIsUnconfirmedSql(jobIdSql) {
  return `exists (select from job_assignments where job_id = ${jobIdSql} and ended_at is null and confirmed_at is null)`;
}

export function toIsoStringSql(timestampSql) {
  return `to_char(${timestampSql} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Whether the status of `jobs` allows the alert in `table`, which has the columns `kind` and `started_at`. */
export function buildAlertStatusSql(table) {
  return `case ${table}.kind
    when 'long_wait' then jobs.status in ('at_loading', 'at_offloading') and ${table}.started_at = jobs.status_changed_at
    else jobs.status in ('loaded', 'en_route_to_offload')
  end`;
}

/** @param {'long_stop' | 'off_route' | 'long_wait'} kind */
function buildHasAlertSql(kind) {
  return `exists (select from job_alerts where job_id = jobs.id and kind = '${kind}' and ${IS_ALERT_CURRENT_SQL})`;
}

/** One `JobFilter` for each kind of alert, by its name. */
export const ALERT_FILTERS = Object.fromEntries(
  ALERT_KINDS.map((kind) => [kind, (query) => query.whereRaw(buildHasAlertSql(kind))]),
);

/** The conditions and fields of this module need this join on a query of `jobs`. */
export function joinTracking(query) {
  return query.leftJoin('jobTracking', 'jobTracking.jobId', 'jobs.id');
}

/** As `joinTracking`, for a query on many open jobs. It scans an index of their rows, with no lookup for each job. */
export function joinLiveTracking(query) {
  return query.joinRaw(
    'left join job_tracking on job_tracking.job_id = jobs.id and not job_tracking.is_ended',
  );
}

export function filterLateJobs(query, currentTime) {
  return query.whereRaw(IS_LATE_SQL, { currentTime });
}

/**
 * `filterLateJobs` for the jobs that have no tracking row yet. `pickupAt`, the start of the window, narrows the index
 * scan, and the end is compared as an ISO string because parsing it costs as much as the scan.
 */
export function filterLateAssignedJobs(query, currentTime) {
  return query
    .where('jobs.segment', 'assigned')
    .where('jobs.pickupAt', '<', currentTime)
    .whereRaw(`${NEXT_WINDOW_END_SQL} collate "C" < ?`, [currentTime.toISOString()]);
}

export function filterNoSignalJobs(query, currentTime) {
  return query.whereRaw(HAS_NO_SIGNAL_SQL, { currentTime });
}

/** Aggregates that count the jobs of both filters above in one scan. */
export function buildAlertCounts(db, currentTime) {
  return {
    lateCount: db.raw(`count(*) filter (where ${IS_LATE_SQL})`, { currentTime }),
    noSignalCount: db.raw(`count(*) filter (where ${HAS_NO_SIGNAL_SQL})`, { currentTime }),
  };
}

/** The fields of the contract's `PositionUpdate`, as an argument for `select`. */
export function buildLiveFields(db, currentTime) {
  return {
    lastPosition: db.raw(LAST_POSITION_SQL),
    isPositionApproximate: db.raw('job_tracking.is_approximate is true'),
    etaAt: 'jobTracking.etaAt',
    etaSource: 'jobTracking.etaSource',
    etaEarliestAt: 'jobTracking.etaEarliestAt',
    etaLatestAt: 'jobTracking.etaLatestAt',
    remainingKm: 'jobTracking.remainingKm',
    isLate: db.raw(`${IS_LATE_SQL} is true`, { currentTime }),
    noSignalSince: db.raw(NO_SIGNAL_SINCE_SQL, { currentTime }),
    precedingJobRef: db.raw(PRECEDING_JOB_REF_SQL),
    trackVersion: db.raw('coalesce(job_tracking.version, 0)'),
  };
}

/** The contract's `TrackingState`, as an argument for `select`. */
export function buildTrackingFields(db, currentTime) {
  return {
    ...buildLiveFields(db, currentTime),
    alerts: db.raw(ALERTS_SQL),
  };
}
