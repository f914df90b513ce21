import { getMarkerPosition } from '../../domain/tracking/track.js';
import { toEpochMsSql, toTimestampSql } from './positions.js';

// Both statements run for every position request, so they are named: each connection prepares them once.
// The subquery hides the number of IDs from the planner, which would otherwise plan each execution again.
// Instants are epoch milliseconds, and the result is one JSON value, because pg parses that faster than columns.
const FIND_TRACKING_SQL = `
  select json_object_agg(jobs.id, json_build_object(
    'job', json_build_object(
      'id', jobs.id,
      'orgId', jobs.org_id,
      'transporterId', jobs.transporter_id,
      'driverId', jobs.driver_id,
      'status', jobs.status,
      'statusChangedAt', ${toEpochMsSql('jobs.status_changed_at')},
      'loading', json_build_object('lat', jobs.loading -> 'lat', 'lng', jobs.loading -> 'lng'),
      'offloading', json_build_object('lat', jobs.offloading -> 'lat', 'lng', jobs.offloading -> 'lng')
    ),
    'version', coalesce(job_tracking.version, 0),
    'startedAt', ${toEpochMsSql('coalesce(job_tracking.started_at, jobs.updated_at)')},
    'positionAt', ${toEpochMsSql('job_tracking.position_at')},
    'track', job_tracking.track,
    'laneId', job_tracking.lane_id,
    'laneModelId', (select model_id from lanes where id = job_tracking.lane_id),
    'route', (
      select json_build_object(
        'polyline', polyline,
        'fetchedAt', ${toEpochMsSql('fetched_at')},
        'legSite', leg_site,
        'legDistanceKm', leg_distance_km,
        'legDurationSeconds', leg_duration_seconds
      )
      from job_routes
      where job_id = jobs.id and leg_site is not null
    ),
    'assignments', (
      select json_agg(json_build_object(
        'driverId', driver_id,
        'startedAt', ${toEpochMsSql('started_at')},
        'endedAt', ${toEpochMsSql('ended_at')},
        'endStatus', end_status,
        'isConfirmed', confirmed_at is not null
      ) order by sequence_number)
      from job_assignments
      where job_id = jobs.id
    )
  )) as tracking_by_job_id
  from jobs
  left join job_tracking on job_tracking.job_id = jobs.id
  where jobs.id = any(array(select unnest(?::uuid[])))`;

// Each column of job_tracking, with its value from a record of `toWriteRecord`.
const SAVED_COLUMNS = Object.entries({
  version: 'version',
  started_at: toTimestampSql('"startedAt"'),
  track: 'track',
  lane_id: '"laneId"',
  position_at: toTimestampSql('at'),
  lat: 'lat',
  lng: 'lng',
  speed_kmh: '"speedKmh"',
  heading: 'heading',
  is_approximate: '"isApproximate" is true',
  remaining_km: '"remainingKm"',
  eta_source: '"etaSource"',
  eta_at: toTimestampSql('"etaAt"'),
  eta_earliest_at: toTimestampSql('"etaEarliestAt"'),
  eta_latest_at: toTimestampSql('"etaLatestAt"'),
  eta_before_stop_at: toTimestampSql('"etaBeforeStopAt"'),
  is_moving: '"isMoving"',
});

// A locked row is skipped, so that one job's transaction does not delay the other jobs of the statement.
const SAVE_TRACKING_SQL = `
  with writes as (
    select * from json_to_recordset(?) as writes (
      "jobId" uuid, "driverId" uuid, version integer, "startedAt" float8, track json, "laneId" uuid, at float8,
      lat float8, lng float8, "speedKmh" float8, heading float8, "isApproximate" boolean, "remainingKm" float8,
      "etaSource" text, "etaAt" float8, "etaEarliestAt" float8, "etaLatestAt" float8, "etaBeforeStopAt" float8,
      "isMoving" boolean, positions json, "isIgnored" boolean, "isCached" boolean, "laneModelId" uuid
    )
    where "isCached" is not true or "laneModelId" is not distinct from (select model_id from lanes where id = "laneId")
  ), saved as (
    insert into job_tracking (job_id, ${SAVED_COLUMNS.map(([column]) => column).join(', ')})
    select "jobId", ${SAVED_COLUMNS.map(([, value]) => value).join(', ')}
    from writes
    where version = 1 or (select true from job_tracking where job_id = "jobId" for no key update skip locked)
    on conflict (job_id) do update
      set ${SAVED_COLUMNS.map(([column]) => `${column} = excluded.${column}`).join(', ')}
      where job_tracking.version = excluded.version - 1
    returning job_id
  ), inserted as (
    insert into positions (job_id, driver_id, is_ignored, at, lat, lng, speed_kmh, heading, accuracy_m)
    select saved.job_id, writes."driverId", writes."isIgnored" is true, ${toTimestampSql('batch.at')},
      batch.lat, batch.lng, batch."speedKmh", batch.heading, batch."accuracyM"
    from saved
    join writes on writes."jobId" = saved.job_id
    cross join json_to_recordset(writes.positions)
      as batch (at float8, lat float8, lng float8, "speedKmh" float8, heading float8, "accuracyM" float8)
    on conflict do nothing
    returning job_id
  )
  select job_id, count(inserted.job_id) as inserted_count
  from saved
  left join inserted using (job_id)
  group by job_id`;

/** For each ID, the job with its stored live state, or undefined. The caller checks visibility. */
export async function findTrackingBatch(db, jobIds) {
  const { rows } = await db.raw(FIND_TRACKING_SQL, [jobIds]).options({ name: 'findTracking' });
  return jobIds.map((jobId) => rows[0].trackingByJobId?.[jobId.toLowerCase()]);
}

export async function lockTracking(transaction, jobId) {
  await transaction('jobTracking').where({ jobId }).forNoKeyUpdate().select('jobId');
}

/** Removes the row from the index that `joinLiveTracking` scans. */
export async function endTracking(transaction, jobId) {
  await transaction('jobTracking').where({ jobId }).update({ isEnded: true });
}

function toWriteRecord({
  tracking: { job, version, startedAt, track, laneId, laneModelId, isCached, estimate },
  positions,
  isIgnored,
}) {
  return {
    jobId: job.id,
    driverId: job.driverId,
    version: version + 1,
    startedAt: Number(startedAt),
    track,
    laneId,
    laneModelId,
    isCached,
    positions,
    isIgnored,
    ...getMarkerPosition(track),
    ...estimate,
  };
}

/**
 * Each write stores a job's live state and inserts its `positions`, atomically. It has no effect when another
 * writer, also one earlier in `writes`, has locked the row or changed it since `tracking.version` was read.
 * A rebuilt lane changes no version, so a write with `tracking.isCached` also requires the lane's current model.
 * @param {{ tracking: object, positions: object[], isIgnored?: boolean }[]} writes
 * @returns {Promise<{ isSaved: boolean, insertedCount: number }[]>} One result for each write.
 */
export async function saveTrackingBatch(db, writes) {
  const jobIds = writes.map(({ tracking }) => tracking.job.id);
  const isFirstOfJob = (index) => jobIds.indexOf(jobIds[index]) === index;
  const records = writes.filter((write, index) => isFirstOfJob(index)).map(toWriteRecord);

  const { rows } = await db
    .raw(SAVE_TRACKING_SQL, [JSON.stringify(records)])
    .options({ name: 'saveTracking' });
  const insertedCountByJobId = new Map(rows.map((row) => [row.jobId, row.insertedCount]));
  return jobIds.map((jobId, index) => {
    const isSaved = isFirstOfJob(index) && insertedCountByJobId.has(jobId);
    return { isSaved, insertedCount: isSaved ? insertedCountByJobId.get(jobId) : 0 };
  });
}

/** Removes the driver's location from the live state of their jobs, with the routes and alerts that derive from it. */
export async function clearDriverTracking(transaction, driverId) {
  const jobIds = transaction('jobs').where({ driverId }).select('id');
  await transaction('jobRoutes').whereIn('jobId', jobIds).delete();
  await transaction('jobAlerts').whereIn('jobId', jobIds).delete();
  const clearedColumns = SAVED_COLUMNS.filter(([column]) => !['version', 'started_at'].includes(column));
  await transaction('jobTracking')
    .whereIn('jobId', jobIds)
    .update({
      ...Object.fromEntries(clearedColumns.map(([column]) => [column, transaction.raw('default')])),
      version: transaction.raw('version + 1'),
    });
}
