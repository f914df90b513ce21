import { ORDER_SITE_RADIUS_KM } from '../../domain/orders/orderJobs.js';

const KM_PER_DEGREE = 111.195;
const STEPS_BY_SITE = {
  loading: { arrivalStatus: 'at_loading', departureStatus: 'loaded' },
  offloading: { arrivalStatus: 'at_offloading', departureStatus: 'delivered' },
};

/** The time of the first position away from the site between the two steps, or null. */
function getExitTimeSql(siteField) {
  const [latSql, lngSql] = ['lat', 'lng'].map((axis) => `(select (jobs.${siteField} ->> '${axis}')::float8)`);
  return `(
    select positions.at from positions
    where positions.job_id = jobs.id and positions.at > arrival.at and positions.at < departure.at
      and (positions.accuracy_m <= 200) is not false
      and ${KM_PER_DEGREE} * sqrt((positions.lat - ${latSql}) ^ 2 + ((positions.lng - ${lngSql}) * cosd(${latSql})) ^ 2)
        > ${ORDER_SITE_RADIUS_KM}
    order by positions.at limit 1
  )`;
}

/**
 * The SQL of the whole minutes that the outer `jobs` row stood at a site beyond the free time of the outer `rates`
 * row. It is 0 without both steps, so a load that was closed by the office has none at offloading.
 * @param {'loading' | 'offloading'} siteField
 */
export function getStandingMinutesSql(siteField) {
  const { arrivalStatus, departureStatus } = STEPS_BY_SITE[siteField];
  const freeTimeEndSql = `(
    greatest(arrival.at, (jobs.${siteField} ->> 'windowStart')::timestamptz)
      + coalesce(rates.free_site_minutes, 0) * interval '1 minute'
  )`;
  return `greatest(0, (
    select floor(extract(epoch from least(departure.at, ${getExitTimeSql(siteField)}) - ${freeTimeEndSql}) / 60)::integer
    from status_events as arrival, status_events as departure
    where rates.standing_rate_per_hour is not null
      and arrival.job_id = jobs.id and arrival.to_status = '${arrivalStatus}' and arrival.new_driver_id is null
      and departure.job_id = jobs.id and departure.to_status = '${departureStatus}' and departure.new_driver_id is null
      and arrival.site_distance_m <= ${ORDER_SITE_RADIUS_KM * 1000}
      and departure.at > ${freeTimeEndSql}
  ))`;
}
