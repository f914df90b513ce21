import { getVisibilityFilter } from '../../domain/visibility.js';

// Reads one index entry for each job, however many positions it has.
const JOBS_WITH_POSITIONS_SQL = `
  with recursive tracked_jobs (id) as (
    (select job_id from positions order by job_id limit 1)
    union all
    select (select job_id from positions where job_id > tracked_jobs.id order by job_id limit 1)
    from tracked_jobs
    where id is not null
  )
  select id from tracked_jobs join jobs using (id)
  where segment = 'completed' and status_changed_at < ?`;

export function toEpochMsSql(timestampSql) {
  return `round(date_part('epoch', ${timestampSql}) * 1000)::bigint`;
}

export function toTimestampSql(epochMsSql) {
  return `to_timestamp(${epochMsSql} / 1000)`;
}

function getPositionColumns(db) {
  return [
    'driverId',
    'lat',
    'lng',
    'speedKmh',
    'heading',
    'accuracyM',
    db.raw(`${toEpochMsSql('at')} as at`),
  ];
}

/** Oldest first, with `at` in epoch milliseconds, and with outliers. */
export function listJobPositions(db, jobId, startTime = 0) {
  return db('positions')
    .where({ jobId, isIgnored: false })
    .where('at', '>=', new Date(startTime))
    .orderBy('positions.at')
    .select(getPositionColumns(db));
}

/** Of a job with several drivers, a user receives only the location data of those whom they may see. */
function selectVisibleDriverIds(db, user, jobId) {
  return db('jobAssignments')
    .join('users', 'users.id', 'driverId')
    .where({ jobId, ...getVisibilityFilter(user, 'users', { driverId: 'id' }) })
    .select('driverId');
}

export function listVisiblePositions(db, user, jobId, startTime) {
  return listJobPositions(db, jobId, startTime).whereIn('driverId', selectVisibleDriverIds(db, user, jobId));
}

/** Stores positions without changing the job's live state. Returns how many were new. */
export async function insertPositions(db, jobId, driverId, positions) {
  if (positions.length === 0) return 0;
  const rows = await db('positions')
    .insert(positions.map((position) => ({ ...position, at: new Date(position.at), jobId, driverId })))
    .onConflict()
    .ignore()
    .returning('at');
  return rows.length;
}

export async function listEndedJobIdsWithPositions(db, endThreshold) {
  const { rows } = await db.raw(JOBS_WITH_POSITIONS_SQL, [endThreshold]);
  return rows.map(({ id }) => id);
}

/** Returns the deleted positions, as `listJobPositions` would have. */
export async function deleteJobPositions(db, jobId) {
  const rows = await db('positions')
    .where({ jobId })
    .delete(['isIgnored', ...getPositionColumns(db)]);
  return rows.filter(({ isIgnored }) => !isIgnored).sort((first, second) => first.at - second.at);
}

export async function insertRetainedTrail(db, jobId, driverId, summary) {
  await db('retainedTrails').insert({ jobId, driverId, summary });
}

export async function hasRetainedTrail(db, jobId) {
  return Boolean(await db('retainedTrails').where({ jobId }).first('id'));
}

export function listVisibleRetainedTrails(db, user, jobId) {
  return db('retainedTrails')
    .where({ jobId })
    .whereIn('driverId', selectVisibleDriverIds(db, user, jobId))
    .pluck('summary');
}

/** Makes the deletion of a driver of the job wait, so that nothing derives from their positions after it. */
export async function lockJobDrivers(transaction, jobId) {
  await transaction('users')
    .whereIn('id', transaction('jobAssignments').where({ jobId }).select('driverId'))
    .forKeyShare()
    .select('id');
}

export async function deleteDriverPositions(db, driverId) {
  await db('positions').where({ driverId }).delete();
  await db('retainedTrails').where({ driverId }).delete();
}
