import {
  DEFAULT_FREE_SITE_MINUTES,
  LONG_STOP_MS,
  OFF_ROUTE_TIMEOUT_MS,
} from '../../domain/tracking/alerts.js';
import { buildAlertStatusSql } from './fields.js';
import { toTimestampSql } from './positions.js';

const FREE_SITE_MINUTES_SQL = `coalesce(
  (select free_site_minutes from order_allocations where (order_id, transporter_id) = (jobs.order_id, jobs.transporter_id)),
  ${DEFAULT_FREE_SITE_MINUTES}
)`;

const LAST_ACCEPTED_TIME_SQL = toTimestampSql("(fields.cluster ->> 'endedAt')::float8");

// A stop and a detour last as long as accepted positions show them, so a phone that goes offline raises neither.
// `offset 0` keeps the planner from parsing the track again for each use of a field. The order gives concurrent
// runs the same lock order.
const DUE_ALERTS_SQL = `
  select jobs.id as job_id, jobs.org_id, jobs.status, jobs.created_at, jobs.loading, jobs.offloading, fields.cluster,
    ${buildStepTimeSql('at_loading')} as loading_started_at, ${buildStepTimeSql('loaded')} as loaded_at,
    conditions.kind, conditions.started_at, conditions.started_at + conditions.timeout as due_at
  from jobs
  left join job_tracking on job_tracking.job_id = jobs.id
  cross join lateral (
    select track #> '{stopDetector,cluster}' as cluster, (track ->> 'offRouteSince')::float8 as off_route_since offset 0
  ) as fields
  cross join lateral (
    values
      (
        'long_stop',
        ${toTimestampSql("(fields.cluster ->> 'startedAt')::float8")},
        ${LAST_ACCEPTED_TIME_SQL},
        interval '${LONG_STOP_MS} milliseconds'
      ),
      (
        'off_route',
        ${toTimestampSql('fields.off_route_since')},
        ${LAST_ACCEPTED_TIME_SQL},
        interval '${OFF_ROUTE_TIMEOUT_MS} milliseconds'
      ),
      (
        'long_wait',
        jobs.status_changed_at,
        cast(:currentTime as timestamptz),
        ${FREE_SITE_MINUTES_SQL} * interval '1 minute'
      )
  ) as conditions (kind, started_at, observed_at, timeout)
  where jobs.segment = 'in_progress' and (cast(:orgId as uuid) is null or jobs.org_id = :orgId)
    and ${buildAlertStatusSql('conditions')}
    and conditions.started_at + conditions.timeout <= conditions.observed_at
  order by jobs.id, conditions.kind`;

function buildStepTimeSql(status) {
  return `(select at from status_events where job_id = jobs.id and to_status = '${status}' and new_driver_id is null)`;
}

/**
 * The conditions that have lasted long enough for an alert, wherever the vehicle stands. `orgId` may be null.
 * `cluster` is the stop detector's, which holds the last accepted position, and is null without one.
 */
export async function listDueAlerts(db, currentTime, orgId) {
  const { rows } = await db.raw(DUE_ALERTS_SQL, { currentTime, orgId });
  return rows;
}

export function listStoredAlerts(db, orgId) {
  return db('jobAlerts')
    .join('jobs', 'jobs.id', 'jobId')
    .where(orgId ? { orgId } : {})
    .select('jobId', 'kind', 'dueAt', 'isActive');
}

/** Stores new occurrences. Returns those that no concurrent run has stored. */
export function claimAlerts(db, alerts) {
  return db('jobAlerts')
    .insert(
      alerts.map(({ jobId, kind, startedAt, dueAt, town }) => ({
        jobId,
        kind,
        startedAt,
        dueAt,
        town,
        isActive: true,
      })),
    )
    .onConflict(['jobId', 'kind'])
    .merge()
    .whereRaw('job_alerts.due_at < excluded.started_at')
    .returning(['jobId', 'kind', 'startedAt', 'dueAt', 'town']);
}

/** The stored occurrences of the drivers' jobs in progress. `job` has the fields that decide the recipients. */
export async function listDriverAlerts(db, driverIds) {
  const rows = await db('jobAlerts')
    .join('jobs', 'jobs.id', 'jobId')
    .whereRaw("segment = 'in_progress' and driver_id = any(?)", [driverIds])
    .select('kind', 'startedAt', 'dueAt', 'orgId', 'transporterId', 'driverId', 'createdBy');
  return rows.map(({ kind, startedAt, dueAt, ...job }) => ({ kind, startedAt, dueAt, job }));
}

export async function setAlertsActive(db, alerts, isActive) {
  await db('jobAlerts')
    .whereRaw('(job_id, kind) in (select * from unnest(?::uuid[], ?::text[]))', [
      alerts.map(({ jobId }) => jobId),
      alerts.map(({ kind }) => kind),
    ])
    .update({ isActive });
}

export async function deleteLocationAlerts(db, jobId) {
  await db('jobAlerts').where({ jobId }).whereNot({ kind: 'long_wait' }).delete();
}

export async function deleteEndedJobAlerts(db) {
  await db('jobAlerts').whereRaw("(select segment from jobs where id = job_id) = 'completed'").delete();
}

export function listAlertedJobs(db, alerts) {
  return db('jobs').whereRaw('id = any(?)', [alerts.map(({ jobId }) => jobId)]);
}
