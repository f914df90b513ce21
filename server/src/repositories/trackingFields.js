const NO_SIGNAL_TIMEOUT_MS = 10 * 60 * 1000;

// Null at the offloading site and afterwards, where no window is left to miss.
const NEXT_WINDOW_END_SQL = `(case
  when jobs.status < 'at_loading' then jobs.loading ->> 'windowEnd'
  when jobs.status < 'at_offloading' then jobs.offloading ->> 'windowEnd'
end)::timestamptz`;

const LAST_SIGNAL_SQL = 'coalesce(job_tracking.position_at, job_tracking.started_at)';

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

/** The next window has ended, or the vehicle is moving and its ETA is past that window. */
export function buildLateCondition(db, currentTime) {
  return db.raw(
    `(${NEXT_WINDOW_END_SQL} < greatest(?, case when job_tracking.is_moving then job_tracking.eta_at end)) is true`,
    [currentTime],
  );
}

/** A job that has never reported counts from its acceptance or reassignment. */
export function buildNoSignalCondition(db, currentTime) {
  return db.raw(`(jobs.segment = 'in_progress' and ${LAST_SIGNAL_SQL} <= ?)`, [
    new Date(currentTime - NO_SIGNAL_TIMEOUT_MS),
  ]);
}

export function buildAlertFields(db, currentTime) {
  return {
    isLate: buildLateCondition(db, currentTime),
    noSignalSince: db.raw(`case when ? then ${LAST_SIGNAL_SQL} end`, [
      buildNoSignalCondition(db, currentTime),
    ]),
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
