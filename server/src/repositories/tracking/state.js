import { SPEED_WINDOW_MS } from '../../domain/tracking/eta.js';
import { LAST_POSITION_SQL } from './fields.js';

// Both statements run for every position request, so they are named: each connection prepares them once.
// The subquery hides the number of IDs from the planner, which would otherwise plan each execution again.
// Instants inside the JSON values are epoch milliseconds.
const FIND_TRACKING_SQL = `
  select jobs.id, jobs.org_id, jobs.transporter_id, jobs.driver_id, jobs.status, jobs.status_changed_at,
    jobs.loading, jobs.offloading,
    coalesce(job_tracking.version, 0) as version,
    coalesce(job_tracking.started_at, jobs.updated_at) as started_at,
    ${LAST_POSITION_SQL} as last_position,
    (
      select coalesce(json_agg(array[date_part('epoch', at) * 1000, lat, lng, speed_kmh]), '[]')
      from positions
      where job_id = jobs.id and driver_id = jobs.driver_id
        and at >= job_tracking.position_at - interval '${SPEED_WINDOW_MS} milliseconds'
    ) as position_tuples,
    (
      select json_build_object(
        'polyline', polyline,
        'fetchedAt', date_part('epoch', fetched_at) * 1000,
        'legSite', leg_site,
        'legDistanceKm', leg_distance_km,
        'legDurationSeconds', leg_duration_seconds
      )
      from job_routes
      where job_id = jobs.id and leg_site is not null
    ) as route,
    (
      select json_agg(json_build_object(
        'driverId', driver_id,
        'startedAt', round(date_part('epoch', started_at) * 1000),
        'endedAt', round(date_part('epoch', ended_at) * 1000),
        'endStatus', end_status,
        'isConfirmed', confirmed_at is not null
      ) order by sequence_number)
      from job_assignments
      where job_id = jobs.id
    ) as assignments
  from jobs
  left join job_tracking on job_tracking.job_id = jobs.id
  where jobs.id = any(array(select unnest(?::uuid[])))`;

// The order gives concurrent statements the same lock order.
const SAVE_TRACKING_SQL = `
  with writes as (
    select * from jsonb_to_recordset(?) as writes (
      "jobId" uuid, "driverId" uuid, version integer, "startedAt" timestamptz, at timestamptz, lat float8,
      lng float8, "speedKmh" float8, heading float8, "remainingKm" float8, "etaAt" timestamptz,
      "isMoving" boolean, positions jsonb
    )
  ), saved as (
    insert into job_tracking
      (job_id, version, started_at, position_at, lat, lng, speed_kmh, heading, remaining_km, eta_at, is_moving)
    select "jobId", version, "startedAt", at, lat, lng, "speedKmh", heading, "remainingKm", "etaAt", "isMoving"
    from writes
    order by "jobId"
    on conflict (job_id) do update
      set (version, started_at, position_at, lat, lng, speed_kmh, heading, remaining_km, eta_at, is_moving) = (
        excluded.version, excluded.started_at, excluded.position_at, excluded.lat, excluded.lng,
        excluded.speed_kmh, excluded.heading, excluded.remaining_km, excluded.eta_at, excluded.is_moving
      )
      where job_tracking.version = excluded.version - 1
    returning job_id
  ), inserted as (
    insert into positions (job_id, driver_id, at, lat, lng, speed_kmh, heading, accuracy_m)
    select saved.job_id, writes."driverId", batch.*
    from saved
    join writes on writes."jobId" = saved.job_id
    cross join jsonb_to_recordset(writes.positions)
      as batch (at timestamptz, lat float8, lng float8, "speedKmh" float8, heading float8, "accuracyM" float8)
    on conflict do nothing
    returning job_id
  )
  select job_id, count(inserted.job_id) as inserted_count
  from saved
  left join inserted using (job_id)
  group by job_id`;

const NO_POSITION = { at: null, lat: null, lng: null, speedKmh: null, heading: null };

function toTracking({ version, startedAt, lastPosition, positionTuples, route, assignments, ...job }) {
  return {
    job,
    assignments,
    version,
    startedAt,
    route,
    lastPosition: lastPosition && { ...lastPosition, at: new Date(lastPosition.at) },
    recentPositions: positionTuples.map(([at, lat, lng, speedKmh]) => ({ at, lat, lng, speedKmh })),
  };
}

/**
 * For each ID, the job with its live state and all inputs of `estimateArrival`, or undefined. The caller checks
 * visibility.
 */
export async function findTrackingBatch(db, jobIds) {
  const { rows } = await db.raw(FIND_TRACKING_SQL, [jobIds]).options({ name: 'findTracking' });
  const trackingByJobId = new Map(rows.map((row) => [row.id, toTracking(row)]));
  return jobIds.map((jobId) => trackingByJobId.get(jobId.toLowerCase()));
}

export async function findTracking(db, jobId) {
  const [tracking] = await findTrackingBatch(db, [jobId]);
  return tracking;
}

function toWriteRecord({ tracking, estimate, positions }) {
  return {
    jobId: tracking.job.id,
    driverId: tracking.job.driverId,
    version: tracking.version + 1,
    startedAt: tracking.startedAt,
    ...(tracking.lastPosition ?? NO_POSITION),
    ...estimate,
    positions,
  };
}

/**
 * Each write stores a job's live state and inserts its `positions`, atomically. It has no effect when another
 * writer, also one earlier in `writes`, has changed the row since `tracking.version` was read.
 * @param {{ tracking: object, estimate: object, positions: object[] }[]} writes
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

/** Stores positions without changing the job's live state. Returns how many were new. */
export async function insertPositions(db, jobId, driverId, positions) {
  if (positions.length === 0) return 0;
  const rows = await db('positions')
    .insert(positions.map((position) => ({ ...position, jobId, driverId })))
    .onConflict()
    .ignore()
    .returning('at');
  return rows.length;
}
