import { SPEED_WINDOW_MS } from '../domain/eta.js';
import { LAST_POSITION_SQL } from './trackingFields.js';

// Both statements run for every position request, so they are named: each connection prepares them once.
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
    ) as route
  from jobs
  left join job_tracking on job_tracking.job_id = jobs.id
  where jobs.id = ?`;

const SAVE_TRACKING_SQL = `
  with saved as (
    insert into job_tracking
      (job_id, version, started_at, position_at, lat, lng, speed_kmh, heading, remaining_km, eta_at, is_moving)
    values (:jobId, :version, :startedAt, :at, :lat, :lng, :speedKmh, :heading, :remainingKm, :etaAt, :isMoving)
    on conflict (job_id) do update
      set (version, started_at, position_at, lat, lng, speed_kmh, heading, remaining_km, eta_at, is_moving) = (
        excluded.version, excluded.started_at, excluded.position_at, excluded.lat, excluded.lng,
        excluded.speed_kmh, excluded.heading, excluded.remaining_km, excluded.eta_at, excluded.is_moving
      )
      where job_tracking.version = excluded.version - 1
    returning job_id
  ), inserted as (
    insert into positions (job_id, driver_id, at, lat, lng, speed_kmh, heading, accuracy_m)
    select saved.job_id, :driverId, batch.*
    from saved, json_to_recordset(:positions)
      as batch (at timestamptz, lat float8, lng float8, "speedKmh" float8, heading float8, "accuracyM" float8)
    on conflict do nothing
    returning 1
  )
  select exists (select from saved) as is_saved, (select count(*) from inserted) as inserted_count`;

const NO_POSITION = { at: null, lat: null, lng: null, speedKmh: null, heading: null };

/** A job with its live state and all inputs of `estimateArrival`. The caller checks visibility. */
export async function findTracking(db, jobId) {
  const { rows } = await db.raw(FIND_TRACKING_SQL, [jobId]).options({ name: 'findTracking' });
  if (rows.length === 0) return undefined;

  const { version, startedAt, lastPosition, positionTuples, route, ...job } = rows[0];
  return {
    job,
    version,
    startedAt,
    route,
    lastPosition: lastPosition && { ...lastPosition, at: new Date(lastPosition.at) },
    recentPositions: positionTuples.map(([at, lat, lng, speedKmh]) => ({ at, lat, lng, speedKmh })),
  };
}

/**
 * Writes the live state and inserts `positions`, atomically. Writes nothing when another writer has changed
 * the row since `findTracking` read `tracking.version`.
 * @returns {Promise<{ isSaved: boolean, insertedCount: number }>}
 */
export async function saveTracking(db, tracking, estimate, positions = []) {
  const bindings = {
    jobId: tracking.job.id,
    driverId: tracking.job.driverId,
    version: tracking.version + 1,
    startedAt: tracking.startedAt,
    ...(tracking.lastPosition ?? NO_POSITION),
    ...estimate,
    positions: JSON.stringify(positions),
  };
  const { rows } = await db.raw(SAVE_TRACKING_SQL, bindings).options({ name: 'saveTracking' });
  return rows[0];
}
