import { DUE_SITE_BY_STATUS, NO_SIGNAL_TIMEOUT_MS } from '../../domain/tracking/alerts.js';

const WINDOW_END_CASES = Object.entries(DUE_SITE_BY_STATUS).map(
  ([status, site]) => `when '${status}' then jobs.${site} ->> 'windowEnd'`,
);
const NEXT_WINDOW_END_SQL = `(case jobs.status ${WINDOW_END_CASES.join(' ')} end)::timestamptz`;

// The next window has ended, or the vehicle is moving and its ETA is past that window.
const IS_LATE_SQL = `(jobs.segment <> 'completed' and ${NEXT_WINDOW_END_SQL} < greatest(
  :currentTime, case when job_tracking.is_moving then job_tracking.eta_at end
))`;

// A job that has never reported counts from its acceptance or reassignment.
const LAST_SIGNAL_SQL = 'coalesce(job_tracking.position_at, job_tracking.started_at)';

const HAS_NO_SIGNAL_SQL = `(
  jobs.segment = 'in_progress' and ${LAST_SIGNAL_SQL} + interval '${NO_SIGNAL_TIMEOUT_MS} milliseconds' <= :currentTime
)`;

export const LAST_POSITION_SQL = `case when job_tracking.position_at is not null then json_build_object(
  'lat', job_tracking.lat,
  'lng', job_tracking.lng,
  'at', to_char(job_tracking.position_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
  'speedKmh', job_tracking.speed_kmh,
  'heading', job_tracking.heading
) end`;

/** The conditions and fields of this module need this join on a query of `jobs`. */
export function joinTracking(query) {
  return query.leftJoin('jobTracking', 'jobTracking.jobId', 'jobs.id');
}

export function filterLateJobs(query, currentTime) {
  return query.whereRaw(IS_LATE_SQL, { currentTime });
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

export function buildAlertFields(db, currentTime) {
  return {
    isLate: db.raw(`${IS_LATE_SQL} is true`, { currentTime }),
    noSignalSince: db.raw(`case when ${HAS_NO_SIGNAL_SQL} then ${LAST_SIGNAL_SQL} end`, { currentTime }),
  };
}

/** The contract's `TrackingState`, as an argument for `select`. */
export function buildTrackingFields(db, currentTime) {
  return {
    lastPosition: db.raw(LAST_POSITION_SQL),
    etaAt: 'jobTracking.etaAt',
    remainingKm: 'jobTracking.remainingKm',
    ...buildAlertFields(db, currentTime),
  };
}
