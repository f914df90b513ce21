import { ORDER_SITE_RADIUS_KM } from '../../domain/orders/orderJobs.js';
import { MAX_ACCURACY_M, MAX_VEHICLE_SPEED_KMH } from '../../domain/tracking/outliers.js';
import { getDistanceKmSql } from '../geography/distance.js';

const STEPS_BY_SITE = {
  loading: { arrivalStatus: 'at_loading', departureStatus: 'loaded' },
  offloading: { arrivalStatus: 'at_offloading', departureStatus: 'delivered' },
};

/** The positions of the visit that are precise enough to show where the vehicle was. */
function getVisitPositionsSql(alias) {
  return `positions as ${alias}
    where ${alias}.job_id = jobs.id and ${alias}.at > arrival.at and ${alias}.at < departure.at
      and not ${alias}.is_ignored and (${alias}.accuracy_m <= ${MAX_ACCURACY_M}) is not false`;
}

/**
 * The time of the first position away from the site, or null. A position that the vehicle could not have reached
 * from its last one at the site is a GPS error.
 */
function getExitTimeSql(siteField) {
  const site = {
    lat: `(select (jobs.${siteField} ->> 'lat')::float8)`,
    lng: `(select (jobs.${siteField} ->> 'lng')::float8)`,
  };
  const outside = { lat: 'outside.lat', lng: 'outside.lng' };
  const inside = { lat: 'inside.lat', lng: 'inside.lng' };
  return `(
    select outside.at from ${getVisitPositionsSql('outside')}
      and ${getDistanceKmSql(outside, site)} > ${ORDER_SITE_RADIUS_KM}
      and (
        select ${getDistanceKmSql(outside, inside)} <= ${MAX_VEHICLE_SPEED_KMH} * date_part('epoch', outside.at - inside.at) / 3600
        from ${getVisitPositionsSql('inside')}
          and inside.at < outside.at and ${getDistanceKmSql(inside, site)} <= ${ORDER_SITE_RADIUS_KM}
        order by inside.at desc limit 1
      ) is not false
    order by outside.at limit 1
  )`;
}

/**
 * The SQL of the whole minutes that the outer `jobs` row stood at a site beyond the free time of the outer `rates`
 * row. It is 0 without both steps, so a manual delivery has none at offloading.
 * @param {'loading' | 'offloading'} siteField
 */
export function getStandingMinutesSql(siteField) {
  const { arrivalStatus, departureStatus } = STEPS_BY_SITE[siteField];
  const freeTimeEndSql = `(
    greatest(arrival.at, (jobs.${siteField} ->> 'windowStart')::timestamptz)
      + coalesce(rates.free_site_minutes, 0) * interval '1 minute'
  )`;
  const standingEndSql = `least(departure.at, arrival.site_exit_at, ${getExitTimeSql(siteField)})`;
  return `greatest(0, (
    select floor(extract(epoch from ${standingEndSql} - ${freeTimeEndSql}) / 60)::integer
    from status_events as arrival, status_events as departure
    where rates.standing_rate_per_hour is not null
      and arrival.job_id = jobs.id and arrival.to_status = '${arrivalStatus}' and arrival.new_driver_id is null
      and departure.job_id = jobs.id and departure.to_status = '${departureStatus}' and departure.new_driver_id is null
      and arrival.site_distance_m <= ${ORDER_SITE_RADIUS_KM * 1000}
      and departure.at > ${freeTimeEndSql}
  ))`;
}

/**
 * Stores the exit times that the positions of the jobs show, so that deleting them does not add standing time.
 * @param {{ jobId: string } | { driverId: string }} assignmentFilter Selects the jobs by their assignments.
 */
export async function storeSiteExitTimes(db, assignmentFilter) {
  const jobIds = db('jobAssignments').where(assignmentFilter).select('jobId');
  for (const [siteField, { arrivalStatus, departureStatus }] of Object.entries(STEPS_BY_SITE)) {
    await db.raw(
      `with exits as materialized (
        select arrival.id, ${getExitTimeSql(siteField)} as at
        from jobs, status_events as arrival, lateral (
          select coalesce(min(at), 'infinity') as at from status_events
          where job_id = jobs.id and to_status = :departureStatus and new_driver_id is null
        ) as departure
        where jobs.id in :jobIds
          and arrival.job_id = jobs.id and arrival.to_status = :arrivalStatus and arrival.new_driver_id is null
      )
      update status_events set site_exit_at = least(site_exit_at, exits.at)
      from exits where status_events.id = exits.id and exits.at is not null`,
      { jobIds, arrivalStatus, departureStatus },
    );
  }
}
